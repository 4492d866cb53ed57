package packet

import (
	"archive/zip"
	"fmt"
	"io"

	"capnora.app/server/internal/platform/text"
)

// WriteZIP streams one PDF per attachment. A shareable original is sent unchanged, which keeps its digital
// signature valid. Every other file is sent as its rendition, which has no location metadata.
func (b *Builder) WriteZIP(destination io.Writer, layout Layout) error {
	archive := zip.NewWriter(destination)
	for index, current := range layout.placements {
		entry, err := archive.CreateHeader(&zip.FileHeader{
			Name:     fmt.Sprintf("%02d %s.pdf", index+1, text.SanitizeFileName(current.itemTitle)),
			Method:   zip.Store,
			Modified: current.attachment.UploadedAt,
		})
		if err != nil {
			return err
		}
		if err := b.writeEntry(entry, layout, current); err != nil {
			return fmt.Errorf("write document %s to ZIP: %w", current.attachment.ID, err)
		}
	}
	return archive.Close()
}

func (b *Builder) writeEntry(entry io.Writer, layout Layout, current placement) error {
	storageKey := current.attachment.PdfKey
	if current.attachment.OriginalShareable {
		storageKey = &current.attachment.StorageKey
	}
	if storageKey == nil {
		notice, err := drawNotice(layout, current)
		if err != nil {
			return err
		}
		_, err = entry.Write(notice)
		return err
	}
	file, err := b.Files.Open(*storageKey)
	if err != nil {
		return err
	}
	defer file.Close()
	_, err = io.Copy(entry, file)
	return err
}
