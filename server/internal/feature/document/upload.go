package document

import (
	"bytes"
	"context"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/problem"
)

var errIDInUse = problem.New(http.StatusConflict, "id_in_use", "A different file was already uploaded in its place. Add this one again.")

func (h *handler) UploadDocument(ctx context.Context, request UploadDocumentRequestObject) (UploadDocumentResponseObject, error) {
	var row db.Document
	err := h.receiveUpload(ctx, request.Body, func(tx *db.Tx, id uuid.UUID, file NewFile) error {
		existing, err := documents.LockForWrite(ctx, tx, id)
		switch {
		case err != nil:
			return err
		case existing == nil:
			row, err = createDocument(ctx, tx, id, file)
			return err
		case bytes.Equal(existing.Sha256, file.Stored.SHA256):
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

// ReceiveUpload applies the limits of POST /files, and discards the file unless store retains it.
func (s *SharedFiles) ReceiveUpload(ctx context.Context, body *multipart.Reader, store func(tx *db.Tx, file NewFile) error) error {
	return s.handler.receiveUpload(ctx, body, func(tx *db.Tx, _ uuid.UUID, file NewFile) error { return store(tx, file) })
}

// DiscardUnlessRetained removes a file that no committed row refers to, as after a refused upload.
func (s *SharedFiles) DiscardUnlessRetained(ctx context.Context, file filestore.Info) {
	s.handler.discardUnlessRetained(ctx, file.Key)
}

// receiveUpload streams the file to disk, then calls store in a transaction. id is the client's, or else a new one.
func (h *handler) receiveUpload(ctx context.Context, body *multipart.Reader, store func(tx *db.Tx, id uuid.UUID, file NewFile) error) error {
	form := uploadForm{id: uuid.New()}
	defer func() { h.discardUnlessRetained(ctx, form.file.Key) }()
	if err := form.readParts(ctx, h.Files, body); err != nil {
		return err
	}
	return h.Database.Transact(ctx, func(tx *db.Tx) error { return store(tx, form.id, form.getNewFile()) })
}

// discardUnlessRetained only logs a failure, because the periodic job then removes the file.
func (h *handler) discardUnlessRetained(ctx context.Context, storageKey uuid.UUID) {
	if err := h.Files.Discard(context.WithoutCancel(ctx), storageKey); err != nil {
		h.Logger.WarnContext(ctx, "discard upload", "storage_key", storageKey, "error", err)
	}
}
