package personaldata

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"capnora.app/server/internal/platform/text"
)

type exportedFile struct {
	storageKey  uuid.UUID
	archivePath string
}

// MeasureFiles returns the number and the total size of the files in the user's export.
func (e *Exporter) MeasureFiles(ctx context.Context, userID uuid.UUID) (fileCount int, sizeBytes int64, err error) {
	files, err := e.listFiles(ctx, userID)
	if err != nil {
		return 0, 0, err
	}
	for _, file := range files {
		content, err := e.files.Open(file.storageKey)
		if err != nil {
			return 0, 0, err
		}
		sizeBytes += content.Size()
		content.Close()
	}
	return len(files), sizeBytes, nil
}

func (e *Exporter) listFiles(ctx context.Context, userID uuid.UUID) (files []exportedFile, err error) {
	for _, table := range e.registry.Tables {
		if table.FileQuery == "" {
			continue
		}
		rows, err := e.database.Pool.Query(ctx, table.FileQuery, userID)
		if err != nil {
			return nil, fmt.Errorf("run FileQuery of table %s: %w", table.Name, err)
		}
		var storageKey uuid.UUID
		var name, mimeType string
		_, err = pgx.ForEachRow(rows, []any{&storageKey, &name, &mimeType}, func() error {
			files = append(files, exportedFile{storageKey: storageKey, archivePath: "files/" + table.Name + "/" + formatFileName(storageKey, name, mimeType)})
			return nil
		})
		if err != nil {
			return nil, fmt.Errorf("read FileQuery of table %s: %w", table.Name, err)
		}
	}
	return files, nil
}

// formatFileName adds the start of storageKey, which tells files of one name apart and leads back to the record.
func formatFileName(storageKey uuid.UUID, name, mimeType string) string {
	var extension string
	if fileType := mimetype.Lookup(mimeType); fileType != nil {
		extension = fileType.Extension()
	}
	return fmt.Sprintf("%s (%.8s)%s", text.SanitizeFileName(strings.TrimSuffix(name, extension)), storageKey, extension)
}

func (e *Exporter) copyFile(archive *zip.Writer, file exportedFile) error {
	content, err := e.files.Open(file.storageKey)
	if err != nil {
		return err
	}
	defer content.Close()
	// PDFs and photos are already compressed.
	entry, err := e.createEntry(archive, file.archivePath, zip.Store)
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}
