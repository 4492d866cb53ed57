package career

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

var resumes = record.Resource[db.Resume, db.ListResumesParams, Resume]{
	Collection: record.Collection[db.Resume]{
		Name:      "resume",
		GetRow:    (*db.Queries).GetResume,
		DeleteRow: (*db.Queries).DeleteResume,
		GetMetadata: func(row db.Resume) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListResumes,
	GetID:      func(row db.Resume) uuid.UUID { return row.ID },
	ConvertRow: convertResume,
}

func (h *handler) ListResumes(ctx context.Context, request ListResumesRequestObject) (ListResumesResponseObject, error) {
	items, nextCursor, err := resumes.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListResumes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetResume(ctx context.Context, request GetResumeRequestObject) (GetResumeResponseObject, error) {
	item, err := resumes.GetItem(ctx, h.Database, request.ID)
	return GetResume200JSONResponse(item), err
}

func (h *handler) PutResume(ctx context.Context, request PutResumeRequestObject) (PutResumeResponseObject, error) {
	item, overwritten, err := resumes.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeResume(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutResume200JSONResponse(item), err
}

func (h *handler) DeleteResume(ctx context.Context, request DeleteResumeRequestObject) (DeleteResumeResponseObject, error) {
	return DeleteResume204Response{}, resumes.Delete(ctx, h.Database, request.ID)
}

func storeResume(ctx context.Context, tx *db.Tx, id uuid.UUID, input ResumeInput, metadata record.Metadata) error {
	return tx.UpsertResume(ctx, db.UpsertResumeParams{
		ID: id, OwnerID: metadata.OwnerID, Headline: text.TrimOptional(input.Headline), Summary: text.TrimOptional(input.Summary),
		Phone: text.TrimOptional(input.Phone), Location: text.TrimOptional(input.Location), Skills: text.TrimOptional(input.Skills),
		UpdatedAt: metadata.UpdatedAt,
	})
}

func convertResume(row db.Resume) Resume {
	return Resume{
		ID: row.ID, OwnerID: row.OwnerID, Headline: row.Headline, Summary: row.Summary, Phone: row.Phone,
		Location: row.Location, Skills: row.Skills, UpdatedAt: row.UpdatedAt,
	}
}
