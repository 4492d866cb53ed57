package packet

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
)

const (
	pendingFileTimeout      = 25 * time.Second
	pendingFilePollInterval = 200 * time.Millisecond
	// buildOverheadBytes is what a build counts for besides its attachments, which bounds small builds too.
	buildOverheadBytes = 24 << 20
)

var errFilesPending = problem.New(http.StatusServiceUnavailable, "files_pending", "Some files are still being prepared. Try again in a minute.")

// Builder builds packets on request. Nothing is stored, so a packet cannot outlive the deletion of an item.
type Builder struct {
	feature.Dependencies
	// memoryBudget bounds the total input of concurrent builds.
	memoryBudget *semaphore.Weighted
}

// NewBuilder returns the Builder that all routes of one instance share.
func NewBuilder(dependencies feature.Dependencies) *Builder {
	return &Builder{Dependencies: dependencies, memoryBudget: semaphore.NewWeighted(maxPacketBytes + buildOverheadBytes)}
}

// FormatFileName returns the name of a download, such as "Dana Whitfield - ACLS.pdf".
func (c Contents) FormatFileName(title, extension string) string {
	return text.SanitizeFileName(c.Owner.Name+" - "+title) + extension
}

// LoadContents returns the packet as it is now. The caller authorizes.
func (b *Builder) LoadContents(ctx context.Context, packetID uuid.UUID) (contents Contents, err error) {
	err = b.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		contents, err = readContents(ctx, queries, packetID, b.Clock.Now())
		return err
	})
	return contents, err
}

// WaitForContents returns the packet once none of its files is pending.
func (b *Builder) WaitForContents(ctx context.Context, packetID uuid.UUID) (Contents, error) {
	timeout := time.After(pendingFileTimeout)
	for {
		contents, err := b.LoadContents(ctx, packetID)
		if err != nil || !contents.HasPendingFiles() {
			return contents, err
		}
		select {
		case <-ctx.Done():
			return Contents{}, ctx.Err()
		case <-timeout:
			return Contents{}, errFilesPending
		case <-time.After(pendingFilePollInterval):
		}
	}
}

// BuildPDF merges the pages of layout. A password that is not empty encrypts the result.
func (b *Builder) BuildPDF(ctx context.Context, layout Layout, password string) (*filestore.File, error) {
	if err := layout.contents.checkLimits(); err != nil {
		return nil, err
	}
	weight := layout.contents.sumRenditionBytes() + buildOverheadBytes
	if err := b.memoryBudget.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer b.memoryBudget.Release(weight)

	var parts []io.ReadSeeker
	options := pdf.MergeOptions{Password: password}
	if layout.cover != nil {
		cover, err := layout.cover.Encode()
		if err != nil {
			return nil, err
		}
		parts = append(parts, bytes.NewReader(cover))
		options.Bookmarks = append(options.Bookmarks, pdf.Bookmark{Title: "Contents", PageFrom: 1})
	}
	options.Bookmarks = append(options.Bookmarks, layout.bookmarks...)
	for _, current := range layout.placements {
		content, err := b.readPlacement(layout, current)
		if err != nil {
			return nil, err
		}
		parts = append(parts, bytes.NewReader(content))
	}
	return filestore.Spool(func(destination io.Writer) error { return pdf.Merge(ctx, destination, parts, options) })
}

func (b *Builder) readPlacement(layout Layout, current placement) ([]byte, error) {
	if current.attachment.PdfKey == nil {
		return drawNotice(layout, current)
	}
	return b.Files.ReadAll(*current.attachment.PdfKey)
}
