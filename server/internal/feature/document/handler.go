// Package document owns uploaded files, their metadata and their renditions.
package document

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

var documents = record.Collection[db.Document]{
	Name:      "document",
	GetRow:    (*db.Queries).GetDocument,
	DeleteRow: (*db.Queries).DeleteDocument,
	GetMetadata: func(row db.Document) record.Metadata {
		return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
	},
}

type handler struct {
	feature.Dependencies
}

type discardFilesArgs struct{}

func (discardFilesArgs) Kind() string { return "discard_unreferenced_files" }

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	declarePersonalData(&registry.PersonalData)
	registry.Router.Get("/files/{id}", httpserver.HandleErrors(h.downloadOriginal))
	registry.Router.Get("/files/{id}/thumbnail", httpserver.HandleErrors(h.downloadThumbnail))
	registry.Router.Get("/files/{id}/pages/{pageNumber}", httpserver.HandleErrors(h.downloadPageImage))
	feature.AddJob(registry, h.processDocument)
	feature.AddPeriodicJob(registry, 5*time.Minute, func(ctx context.Context, _ discardFilesArgs) error {
		return h.Files.DiscardUnreferenced(ctx)
	})
}

// GetOwnedDocument returns the caller's document.
func GetOwnedDocument(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Document, error) {
	return documents.Get(ctx, queries, id)
}

func (h *handler) ListDocuments(ctx context.Context, request ListDocumentsRequestObject) (ListDocumentsResponseObject, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.Document, uuid.UUID]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.Document) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.Document, error) {
			return h.Database.ListDocuments(ctx, db.ListDocumentsParams{OwnerID: authorization.GetUserID(ctx), AfterID: afterID, RowLimit: rowLimit})
		},
	})
	if err != nil {
		return nil, err
	}
	items := lo.Map(rows, func(row db.Document, _ int) Document { return ConvertDocument(row) })
	return ListDocuments200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *handler) UpdateDocument(ctx context.Context, request UpdateDocumentRequestObject) (UpdateDocumentResponseObject, error) {
	patch := *request.Body
	stored, overwritten, err := documents.Put(ctx, h.Database, record.Write[db.Document]{
		ID: request.ID, UpdatedAt: lo.FromPtrOr(patch.UpdatedAt, h.Clock.Now()), BaseUpdatedAt: patch.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata, previous *db.Document) error {
			// Only an upload creates a document.
			if previous == nil {
				return problem.ErrNotFound
			}
			return tx.UpdateDocument(ctx, db.UpdateDocumentParams{
				ID: request.ID, Name: text.TrimOptional(patch.Name), Tags: normalizeTags(patch.Tags), UpdatedAt: metadata.UpdatedAt,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	response := ConvertDocument(stored)
	if overwritten != nil {
		response.OverwrittenRecord = new(ConvertDocument(*overwritten))
	}
	return UpdateDocument200JSONResponse(response), nil
}

func (h *handler) DeleteDocument(ctx context.Context, request DeleteDocumentRequestObject) (DeleteDocumentResponseObject, error) {
	return DeleteDocument204Response{}, documents.Delete(ctx, h.Database, request.ID)
}

func (h *handler) ListDocumentReferences(ctx context.Context, request ListDocumentReferencesRequestObject) (ListDocumentReferencesResponseObject, error) {
	if _, err := documents.Get(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, err := h.Database.ListDocumentReferences(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	items := lo.Map(rows, func(row db.ListDocumentReferencesRow, _ int) DocumentReference {
		return DocumentReference{Kind: DocumentReferenceKind(row.Kind), ID: row.ID, Name: row.Name}
	})
	return ListDocumentReferences200JSONResponse{Items: items}, nil
}

// normalizeTags merges tags that differ only in case. It keeps nil, which leaves the stored tags unchanged.
func normalizeTags(tags []string) []string {
	if tags == nil {
		return nil
	}
	return lo.UniqBy(lo.Map(tags, func(tag string, _ int) string { return strings.TrimSpace(tag) }), strings.ToLower)
}
