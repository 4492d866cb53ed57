package career

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/record"
)

var workHistory = record.Resource[db.WorkHistoryEntry, db.ListWorkHistoryParams, WorkHistory]{
	Collection: record.Collection[db.WorkHistoryEntry]{
		Name:      "work_history",
		GetRow:    (*db.Queries).GetWorkHistory,
		DeleteRow: (*db.Queries).DeleteWorkHistory,
		GetMetadata: func(row db.WorkHistoryEntry) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListWorkHistory,
	GetID:      func(row db.WorkHistoryEntry) uuid.UUID { return row.ID },
	ConvertRow: convertWorkHistory,
}

func (h *handler) ListWorkHistory(ctx context.Context, request ListWorkHistoryRequestObject) (ListWorkHistoryResponseObject, error) {
	items, nextCursor, err := workHistory.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListWorkHistory200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetWorkHistory(ctx context.Context, request GetWorkHistoryRequestObject) (GetWorkHistoryResponseObject, error) {
	item, err := workHistory.GetItem(ctx, h.Database, request.ID)
	return GetWorkHistory200JSONResponse(item), err
}

func (h *handler) PutWorkHistory(ctx context.Context, request PutWorkHistoryRequestObject) (PutWorkHistoryResponseObject, error) {
	item, overwritten, err := workHistory.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeWorkHistory(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutWorkHistory200JSONResponse(item), err
}

func (h *handler) DeleteWorkHistory(ctx context.Context, request DeleteWorkHistoryRequestObject) (DeleteWorkHistoryResponseObject, error) {
	return DeleteWorkHistory204Response{}, workHistory.Delete(ctx, h.Database, request.ID)
}

func storeWorkHistory(ctx context.Context, tx *db.Tx, id uuid.UUID, input WorkHistoryInput, metadata record.Metadata) error {
	employer := text.TrimOptional(input.Employer)
	if employer == nil && !input.IsBreak {
		return problem.NewFieldError("employer", "Enter the employer.")
	}
	if err := checkPeriod(input.Start, input.End); err != nil {
		return err
	}
	return tx.UpsertWorkHistory(ctx, db.UpsertWorkHistoryParams{
		ID: id, OwnerID: metadata.OwnerID, Employer: employer, Title: strings.TrimSpace(input.Title), StartsOn: input.Start,
		EndsOn: input.End, Notes: text.TrimOptional(input.Notes), IsBreak: input.IsBreak, UpdatedAt: metadata.UpdatedAt,
	})
}

func convertWorkHistory(row db.WorkHistoryEntry) WorkHistory {
	return WorkHistory{
		ID: row.ID, OwnerID: row.OwnerID, Employer: row.Employer, Title: row.Title, Start: row.StartsOn, End: row.EndsOn,
		Notes: row.Notes, IsBreak: row.IsBreak, UpdatedAt: row.UpdatedAt,
	}
}
