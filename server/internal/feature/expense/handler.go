// Package expense owns mileage and expense entries, which are never shared.
package expense

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/record"
)

var entries = record.Resource[db.ExpenseEntry, db.ListExpenseEntriesParams, ExpenseEntry]{
	Collection: record.Collection[db.ExpenseEntry]{
		Name:      "expense",
		GetRow:    (*db.Queries).GetExpenseEntry,
		DeleteRow: (*db.Queries).DeleteExpenseEntry,
		GetMetadata: func(row db.ExpenseEntry) record.Metadata {
			return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
		},
	},
	ListRows:   (*db.Queries).ListExpenseEntries,
	GetID:      func(row db.ExpenseEntry) uuid.UUID { return row.ID },
	ConvertRow: convertExpenseEntry,
}

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.AddOwnedTables("expense_entries")
}

func (h *handler) ListExpenseEntries(ctx context.Context, request ListExpenseEntriesRequestObject) (ListExpenseEntriesResponseObject, error) {
	items, nextCursor, err := entries.ListItems(ctx, h.Database, request.Params.Cursor, request.Params.Limit)
	return ListExpenseEntries200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetExpenseEntry(ctx context.Context, request GetExpenseEntryRequestObject) (GetExpenseEntryResponseObject, error) {
	item, err := entries.GetItem(ctx, h.Database, request.ID)
	return GetExpenseEntry200JSONResponse(item), err
}

func (h *handler) PutExpenseEntry(ctx context.Context, request PutExpenseEntryRequestObject) (PutExpenseEntryResponseObject, error) {
	item, overwritten, err := entries.PutItem(ctx, h.Database, record.ItemWrite{
		ID: request.ID, UpdatedAt: request.Body.UpdatedAt, BaseUpdatedAt: request.Body.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata) error {
			return storeExpenseEntry(ctx, tx, request.ID, *request.Body, metadata)
		},
	})
	item.OverwrittenRecord = overwritten
	return PutExpenseEntry200JSONResponse(item), err
}

func (h *handler) DeleteExpenseEntry(ctx context.Context, request DeleteExpenseEntryRequestObject) (DeleteExpenseEntryResponseObject, error) {
	return DeleteExpenseEntry204Response{}, entries.Delete(ctx, h.Database, request.ID)
}
