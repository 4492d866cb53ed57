package document

import (
	"bytes"
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/storedfile"
)

const quotaBytes = 2 << 30

var errQuotaExceeded = problem.New(http.StatusRequestEntityTooLarge, "quota_exceeded",
	"This file would put you over your 2 GB of storage. Delete documents you no longer need.")

// NewFile is content that is in the file store and has not been retained yet.
type NewFile struct {
	Name     string
	MIMEType string
	Stored   filestore.Info
}

// StoreGeneratedPDF adds a PDF that the server made to the caller's documents, as if they had uploaded it.
func StoreGeneratedPDF(ctx context.Context, dependencies feature.Dependencies, name string, content []byte) (row db.Document, err error) {
	stored, err := dependencies.Files.Create(ctx, bytes.NewReader(content))
	if err != nil {
		return db.Document{}, err
	}
	err = dependencies.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err = createDocument(ctx, tx, uuid.New(), NewFile{Name: cleanName(name, pdf.MIMEType), MIMEType: pdf.MIMEType, Stored: stored})
		return err
	})
	return row, err
}

// CreateOrganizationDocument stores a document that belongs to an organization, and queues its renditions.
func CreateOrganizationDocument(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, file NewFile) (db.Document, error) {
	row, err := tx.CreateOrganizationDocument(ctx, db.CreateOrganizationDocumentParams{
		OrganizationID: organizationID, Name: file.Name, MimeType: file.MIMEType, SizeBytes: file.Stored.SizeBytes,
		Sha256: file.Stored.SHA256, StorageKey: file.Stored.Key, Now: tx.Now,
	})
	if err != nil {
		return db.Document{}, err
	}
	return row, retainAndProcess(ctx, tx, row)
}

func createDocument(ctx context.Context, tx *db.Tx, id uuid.UUID, file NewFile) (db.Document, error) {
	ownerID := authorization.GetUserID(ctx)
	if err := reserveQuota(ctx, tx, ownerID, file.Stored.SizeBytes); err != nil {
		return db.Document{}, err
	}
	row, err := tx.CreateDocument(ctx, db.CreateDocumentParams{
		ID: id, OwnerID: ownerID, Name: file.Name, MimeType: file.MIMEType, SizeBytes: file.Stored.SizeBytes,
		Sha256: file.Stored.SHA256, StorageKey: file.Stored.Key, Now: tx.Now,
	})
	if err != nil {
		return db.Document{}, err
	}
	if err := retainAndProcess(ctx, tx, row); err != nil {
		return db.Document{}, err
	}
	return row, audit.RecordOwnAction(ctx, tx, ownerID, "document.uploaded", id)
}

// retainAndProcess keeps a new document's file on disk and queues its renditions.
func retainAndProcess(ctx context.Context, tx *db.Tx, row db.Document) error {
	if err := storedfile.Retain(ctx, tx, row.StorageKey); err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, processDocumentArgs{DocumentID: row.ID})
}

// reserveQuota holds a lock until commit, so that concurrent uploads see each other's sizes.
func reserveQuota(ctx context.Context, tx *db.Tx, ownerID uuid.UUID, sizeBytes int64) error {
	if err := tx.AcquireLock(ctx, "quota:"+ownerID.String()); err != nil {
		return err
	}
	usedBytes, err := tx.SumDocumentBytes(ctx, ownerID)
	if err == nil && usedBytes+sizeBytes > quotaBytes {
		return errQuotaExceeded
	}
	return err
}
