package record

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/paging"
)

// PageParams matches the parameters that sqlc generates for a query of one owner's rows in id order.
type PageParams interface {
	~struct {
		OwnerID  uuid.UUID
		AfterID  uuid.UUID
		RowLimit int
	}
}

// Resource is a Collection whose API form, Item, depends on nothing but the row.
type Resource[Row any, Params PageParams, Item any] struct {
	Collection[Row]
	ListRows   func(queries *db.Queries, ctx context.Context, params Params) ([]Row, error)
	GetID      func(row Row) uuid.UUID
	ConvertRow func(row Row) Item
}

// ItemWrite is a Write that replaces the whole row without reading the previous one.
type ItemWrite struct {
	ID            uuid.UUID
	UpdatedAt     time.Time
	BaseUpdatedAt *time.Time
	StoreRow      func(tx *db.Tx, metadata Metadata) error
}

// ConvertRows applies ConvertRow to each row.
func (r Resource[Row, Params, Item]) ConvertRows(rows []Row) []Item {
	return lo.Map(rows, func(row Row, _ int) Item { return r.ConvertRow(row) })
}

// ListItems returns one page of the caller's records.
func (r Resource[Row, Params, Item]) ListItems(ctx context.Context, store *db.Store, cursor *string, limit *int) (items []Item, nextCursor *string, err error) {
	return r.ListItemsOfOwner(ctx, store, authorization.GetUserID(ctx), cursor, limit)
}

// ListItemsOfOwner returns one page of ownerID's records. The caller authorizes.
func (r Resource[Row, Params, Item]) ListItemsOfOwner(ctx context.Context, store *db.Store, ownerID uuid.UUID, cursor *string, limit *int) (items []Item, nextCursor *string, err error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[Row, uuid.UUID]{
		Cursor: cursor,
		Limit:  limit,
		GetKey: r.GetID,
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]Row, error) {
			return r.ListRows(store.Queries, ctx, Params{OwnerID: ownerID, AfterID: afterID, RowLimit: rowLimit})
		},
	})
	return r.ConvertRows(rows), nextCursor, err
}

// GetItem is Collection.Get in API form.
func (r Resource[Row, Params, Item]) GetItem(ctx context.Context, store *db.Store, id uuid.UUID) (item Item, err error) {
	row, err := r.Get(ctx, store.Queries, id)
	if err != nil {
		return item, err
	}
	return r.ConvertRow(row), nil
}

// PutItem is Collection.Put in API form.
func (r Resource[Row, Params, Item]) PutItem(ctx context.Context, store *db.Store, write ItemWrite) (stored Item, overwritten *Item, err error) {
	storedRow, overwrittenRow, err := r.Put(ctx, store, Write[Row]{
		ID: write.ID, UpdatedAt: write.UpdatedAt, BaseUpdatedAt: write.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata Metadata, _ *Row) error { return write.StoreRow(tx, metadata) },
	})
	if err != nil {
		return stored, nil, err
	}
	if overwrittenRow != nil {
		overwritten = new(r.ConvertRow(*overwrittenRow))
	}
	return r.ConvertRow(storedRow), overwritten, nil
}
