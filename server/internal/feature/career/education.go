package career

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

var education = record.Resource[db.EducationEntry, db.ListEducationParams, Education]{
	Collection: record.Collection[db.EducationEntry]{
		Name:      "education",
		GetRow:    (*db.Queries).GetEducation,
		DeleteRow: (*db.Queries).DeleteEducation,
		GetMetadata: func(row db.EducationEntry) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListEducation,
	GetID:      func(row db.EducationEntry) uuid.UUID { return row.ID },
	ConvertRow: convertEducation,
}

func (h *handler) ListEducation(ctx context.Context, request ListEducationRequestObject) (ListEducationResponseObject, error) {
	items, nextCursor, err := education.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListEducation200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetEducation(ctx context.Context, request GetEducationRequestObject) (GetEducationResponseObject, error) {
	item, err := education.GetItem(ctx, h.Database, request.ID)
	return GetEducation200JSONResponse(item), err
}

func (h *handler) PutEducation(ctx context.Context, request PutEducationRequestObject) (PutEducationResponseObject, error) {
	item, overwritten, err := education.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeEducation(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutEducation200JSONResponse(item), err
}

func (h *handler) DeleteEducation(ctx context.Context, request DeleteEducationRequestObject) (DeleteEducationResponseObject, error) {
	return DeleteEducation204Response{}, education.Delete(ctx, h.Database, request.ID)
}

func storeEducation(ctx context.Context, tx *db.Tx, id uuid.UUID, input EducationInput, metadata record.Metadata) error {
	if err := checkPeriod(input.Start, input.End); err != nil {
		return err
	}
	return tx.UpsertEducation(ctx, db.UpsertEducationParams{
		ID: id, OwnerID: metadata.OwnerID, Institution: strings.TrimSpace(input.Institution), Degree: strings.TrimSpace(input.Degree),
		StartsOn: input.Start, EndsOn: input.End, Notes: text.TrimOptional(input.Notes), UpdatedAt: metadata.UpdatedAt,
	})
}

func convertEducation(row db.EducationEntry) Education {
	return Education{
		ID: row.ID, OwnerID: row.OwnerID, Institution: row.Institution, Degree: row.Degree, Start: row.StartsOn, End: row.EndsOn,
		Notes: row.Notes, UpdatedAt: row.UpdatedAt,
	}
}
