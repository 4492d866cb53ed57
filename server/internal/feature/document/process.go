package document

import (
	"bytes"
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/storedfile"
)

type processDocumentArgs struct {
	DocumentID uuid.UUID `json:"documentId"`
}

func (processDocumentArgs) Kind() string { return "process_document" }

func (processDocumentArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: feature.ConversionQueue}
}

func (h *handler) processDocument(ctx context.Context, args processDocumentArgs) error {
	row, err := h.Database.GetDocument(ctx, args.DocumentID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return h.createRenditions(ctx, row, "")
}

// UnlockDocument converts within the request, because a job would have to store the password.
func (h *handler) UnlockDocument(ctx context.Context, request UnlockDocumentRequestObject) (UnlockDocumentResponseObject, error) {
	row, err := documents.Get(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	if ProcessingState(row.ProcessingState) != ProcessingStatePasswordProtected {
		return UnlockDocument200JSONResponse(ConvertDocument(row)), nil
	}
	// A long PDF can outlast the app's request timeout; finishing anyway lets the retry succeed at once.
	if err := h.createRenditions(context.WithoutCancel(ctx), row, request.Body.Password); err != nil {
		return nil, err
	}
	if row, err = h.Database.GetDocument(ctx, row.ID); err != nil {
		return nil, err
	}
	if ProcessingState(row.ProcessingState) == ProcessingStatePasswordProtected {
		return nil, problem.NewFieldError("password", "That password didn’t open the PDF.")
	}
	return UnlockDocument200JSONResponse(ConvertDocument(row)), nil
}

func (h *handler) createRenditions(ctx context.Context, row db.Document, password string) error {
	content, err := h.Files.ReadAll(row.StorageKey)
	if err != nil {
		return err
	}
	renditions, err := h.Converter.CreateRenditions(ctx, converter.Source{Content: content, MIMEType: row.MimeType, Password: password})
	if err != nil {
		return err
	}
	if renditions.Rejection == "" {
		return h.storeRenditions(ctx, row.ID, renditions)
	}
	h.Logger.InfoContext(ctx, "document rejected", "document_id", row.ID, "rejection", renditions.Rejection, "cause", renditions.Cause)
	return h.Database.SetDocumentRejection(ctx, db.SetDocumentRejectionParams{
		ID: row.ID, ProcessingState: string(rejectionOutcomes[renditions.Rejection].state),
		Rejection: new(string(renditions.Rejection)), OriginalShareable: renditions.OriginalShareable,
	})
}

func (h *handler) storeRenditions(ctx context.Context, documentID uuid.UUID, renditions converter.Renditions) error {
	pdfFile, err := h.Files.Create(ctx, bytes.NewReader(renditions.PDF))
	if err != nil {
		return err
	}
	thumbnailFile, err := h.Files.Create(ctx, bytes.NewReader(renditions.Thumbnail))
	if err != nil {
		return err
	}
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		rowCount, err := tx.SetDocumentRenditions(ctx, db.SetDocumentRenditionsParams{
			ID: documentID, PageCount: renditions.PageCount, PdfKey: &pdfFile.Key, PdfSizeBytes: pdfFile.SizeBytes,
			ThumbnailKey: &thumbnailFile.Key, OriginalShareable: renditions.OriginalShareable,
		})
		// No row means that the document was deleted or processed meanwhile, and the new files stay unreferenced.
		if err != nil || rowCount == 0 {
			return err
		}
		return storedfile.Retain(ctx, tx, pdfFile.Key, thumbnailFile.Key)
	})
}
