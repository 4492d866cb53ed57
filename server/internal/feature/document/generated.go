package document

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/pdf"
)

// GetOwnedDocument returns the caller's document.
func GetOwnedDocument(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Document, error) {
	return documents.Get(ctx, queries, id)
}

// StoreGeneratedPDF adds a PDF that the server made to the caller's documents, as if they had uploaded it.
func StoreGeneratedPDF(ctx context.Context, dependencies feature.Dependencies, name string, content []byte) (row db.Document, err error) {
	file, err := dependencies.Files.Create(ctx, bytes.NewReader(content))
	if err != nil {
		return db.Document{}, err
	}
	err = dependencies.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err = createDocument(ctx, tx, uploadForm{id: uuid.New(), name: name, mimeType: pdf.MIMEType, file: file})
		return err
	})
	return row, err
}
