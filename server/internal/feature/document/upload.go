package document

import (
	"bytes"
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/storedfile"
)

const quotaBytes = 2 << 30

var (
	errQuotaExceeded = problem.New(http.StatusRequestEntityTooLarge, "quota_exceeded",
		"This file would put you over your 2 GB of storage. Delete documents you no longer need.")
	errIDInUse = problem.New(http.StatusConflict, "id_in_use", "A different file was already uploaded in its place. Add this one again.")
)

func (h *handler) UploadDocument(ctx context.Context, request UploadDocumentRequestObject) (UploadDocumentResponseObject, error) {
	form := uploadForm{id: uuid.New()}
	defer h.discardUpload(ctx, &form)
	if err := form.readParts(ctx, h.Files, request.Body); err != nil {
		return nil, err
	}
	var row db.Document
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		existing, err := documents.LockForWrite(ctx, tx, form.id)
		switch {
		case err != nil:
			return err
		case existing == nil:
			row, err = createDocument(ctx, tx, form)
			return err
		case bytes.Equal(existing.Sha256, form.file.SHA256):
			row = *existing
			return nil
		default:
			return errIDInUse
		}
	})
	if err != nil {
		return nil, err
	}
	return UploadDocument201JSONResponse(ConvertDocument(row)), nil
}

func createDocument(ctx context.Context, tx *db.Tx, form uploadForm) (db.Document, error) {
	ownerID := authorization.GetUserID(ctx)
	if err := reserveQuota(ctx, tx, ownerID, form.file.SizeBytes); err != nil {
		return db.Document{}, err
	}
	if err := storedfile.Retain(ctx, tx, form.file.Key); err != nil {
		return db.Document{}, err
	}
	if err := audit.RecordOwnAction(ctx, tx, ownerID, "document.uploaded", form.id); err != nil {
		return db.Document{}, err
	}
	if err := tx.EnqueueJobs(ctx, processDocumentArgs{DocumentID: form.id}); err != nil {
		return db.Document{}, err
	}
	return tx.CreateDocument(ctx, db.CreateDocumentParams{
		ID: form.id, OwnerID: ownerID, Name: form.getDocumentName(), MimeType: form.mimeType,
		SizeBytes: form.file.SizeBytes, Sha256: form.file.SHA256, StorageKey: form.file.Key, Now: tx.Now,
	})
}

// discardUpload leaves nothing of a refused or repeated upload on disk. After a failure, the periodic job removes the file.
func (h *handler) discardUpload(ctx context.Context, form *uploadForm) {
	if err := h.Files.Discard(context.WithoutCancel(ctx), form.file.Key); err != nil {
		h.Logger.WarnContext(ctx, "discard upload", "storage_key", form.file.Key, "error", err)
	}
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
