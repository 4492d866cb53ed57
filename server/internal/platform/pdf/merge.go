package pdf

import (
	"context"
	"fmt"
	"io"

	"github.com/pdfcpu/pdfcpu/pkg/api"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu"
	"github.com/pdfcpu/pdfcpu/pkg/pdfcpu/model"
)

const aesKeyBits = 256

// Bookmark is an outline entry. PageFrom starts at 1.
type Bookmark = pdfcpu.Bookmark

// MergeOptions holds what Merge adds to the pages.
type MergeOptions struct {
	Bookmarks []Bookmark
	// Password, unless empty, is needed to open the result.
	Password string
}

// Merge writes the pages of parts in order. Each part must come from Normalize, PlaceImage or a Canvas.
func Merge(ctx context.Context, destination io.Writer, parts []io.ReadSeeker, options MergeOptions) error {
	merged, err := readPart(ctx, parts[0])
	if err != nil {
		return fmt.Errorf("read part 0: %w", err)
	}
	merged.EnsureVersionForWriting()
	for index := 1; index < len(parts); index++ {
		part, err := readPart(ctx, parts[index])
		if err != nil {
			return fmt.Errorf("read part %d: %w", index, err)
		}
		if err := pdfcpu.MergeXRefTables(ctx, "", part, merged, false, false); err != nil {
			return fmt.Errorf("append part %d: %w", index, err)
		}
	}
	if len(options.Bookmarks) > 0 {
		if err := pdfcpu.AddBookmarks(ctx, merged, options.Bookmarks, true); err != nil {
			return fmt.Errorf("add %d bookmarks: %w", len(options.Bookmarks), err)
		}
	}
	if options.Password != "" {
		merged.Cmd = model.ENCRYPT
		merged.UserPW, merged.OwnerPW = options.Password, options.Password
		merged.EncryptUsingAES, merged.EncryptKeyLength = true, aesKeyBits
		merged.Permissions = model.PermissionsAll
	}
	if err := api.WriteContext(ctx, merged, destination); err != nil {
		return fmt.Errorf("write merged PDF: %w", err)
	}
	return nil
}

// readPart skips pdfcpu's validation, which refuses harmless deviations that every viewer accepts.
func readPart(ctx context.Context, content io.ReadSeeker) (*model.Context, error) {
	configuration := model.NewStatelessConfiguration()
	configuration.Cmd = model.MERGECREATE
	configuration.CreateBookmarks = false
	part, err := api.ReadContext(ctx, content, configuration)
	if err != nil {
		return nil, err
	}
	return part, part.EnsurePageCount()
}
