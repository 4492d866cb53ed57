// Package caselog owns logged cases and their totals.
package caselog

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/record"
)

var caseLogs = record.Resource[db.CaseLog, db.ListCaseLogsParams, CaseLog]{
	Collection: record.Collection[db.CaseLog]{
		Name:      "case_log",
		GetRow:    (*db.Queries).GetCaseLog,
		DeleteRow: (*db.Queries).DeleteCaseLog,
		GetMetadata: func(row db.CaseLog) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListCaseLogs,
	GetID:      func(row db.CaseLog) uuid.UUID { return row.ID },
	ConvertRow: convertCaseLog,
}

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddOwnedTables("case_logs")
}

func (h *handler) ListCaseLogs(ctx context.Context, request ListCaseLogsRequestObject) (ListCaseLogsResponseObject, error) {
	items, nextCursor, err := caseLogs.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListCaseLogs200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetCaseLog(ctx context.Context, request GetCaseLogRequestObject) (GetCaseLogResponseObject, error) {
	item, err := caseLogs.GetItem(ctx, h.Database, request.ID)
	return GetCaseLog200JSONResponse(item), err
}

func (h *handler) PutCaseLog(ctx context.Context, request PutCaseLogRequestObject) (PutCaseLogResponseObject, error) {
	item, overwritten, err := caseLogs.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeCaseLog(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutCaseLog200JSONResponse(item), err
}

func (h *handler) DeleteCaseLog(ctx context.Context, request DeleteCaseLogRequestObject) (DeleteCaseLogResponseObject, error) {
	return DeleteCaseLog204Response{}, caseLogs.Delete(ctx, h.Database, request.ID)
}

func (h *handler) GetCaseTotals(ctx context.Context, _ GetCaseTotalsRequestObject) (GetCaseTotalsResponseObject, error) {
	rows, err := h.Database.ListAllCaseLogs(ctx, authorization.GetUserID(ctx))
	return GetCaseTotals200JSONResponse(ComputeTotals(rows)), err
}
