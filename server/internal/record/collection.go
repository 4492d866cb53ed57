// Package record owns the write protocol of a user's own records: client-generated ids,
// last write wins by updatedAt, and tombstones.
package record

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

var (
	// ErrStaleWrite refuses a write that is older than the stored record.
	ErrStaleWrite = problem.New(http.StatusConflict, "stale_write", "This was changed more recently on another device.")
	errDeleted    = problem.New(http.StatusGone, "record_deleted", "This was deleted on another device.")
)

// Collection describes the table behind one /<collection>/{id} route.
type Collection[Row any] struct {
	// Name prefixes audit actions, as in "credential.saved".
	Name string
	// GetRow and DeleteRow are sqlc methods that take the id alone.
	GetRow      func(queries *db.Queries, ctx context.Context, id uuid.UUID) (Row, error)
	DeleteRow   func(queries *db.Queries, ctx context.Context, id uuid.UUID) error
	GetMetadata func(row Row) Metadata
}

// Metadata holds the columns that the protocol reads.
type Metadata struct {
	OwnerID   uuid.UUID
	UpdatedAt time.Time
}

// Write is one PUT.
type Write[Row any] struct {
	ID            uuid.UUID
	UpdatedAt     time.Time
	BaseUpdatedAt *time.Time
	// StoreRow upserts the record with the given metadata. previous is nil for a new record.
	StoreRow func(tx *db.Tx, metadata Metadata, previous *Row) error
}

// Get returns the caller's record.
func (c Collection[Row]) Get(ctx context.Context, queries *db.Queries, id uuid.UUID) (Row, error) {
	row, err := c.GetRow(queries, ctx, id)
	if err != nil {
		return row, err
	}
	if err := authorization.RequireOwner(ctx, c.GetMetadata(row).OwnerID); err != nil {
		return lo.Empty[Row](), err
	}
	return row, nil
}

// Put applies write in one transaction. overwritten is set when it replaced a change that the client never saw.
func (c Collection[Row]) Put(ctx context.Context, store *db.Store, write Write[Row]) (stored Row, overwritten *Row, err error) {
	userID := authorization.GetUserID(ctx)
	err = store.Transact(ctx, func(tx *db.Tx) error {
		previous, err := c.LockForWrite(ctx, tx, write.ID)
		if err != nil {
			return err
		}
		editedAt := write.UpdatedAt.Truncate(time.Millisecond)
		// Clamping keeps a device with a fast clock from blocking later edits.
		updatedAt := lo.Earliest(editedAt, tx.Now)
		isBaseOutdated := false
		if previous != nil {
			previousUpdatedAt := c.GetMetadata(*previous).UpdatedAt
			if editedAt.Before(previousUpdatedAt) {
				return ErrStaleWrite
			}
			isBaseOutdated = write.BaseUpdatedAt != nil && write.BaseUpdatedAt.Before(previousUpdatedAt)
			updatedAt = lo.Latest(updatedAt, previousUpdatedAt)
		}
		if err := write.StoreRow(tx, Metadata{OwnerID: userID, UpdatedAt: updatedAt}, previous); err != nil {
			return err
		}
		if stored, err = c.GetRow(tx.Queries, ctx, write.ID); err != nil {
			return err
		}
		if isBaseOutdated {
			if overwritten, err = c.resolveOverwritten(ctx, tx, write.ID, editedAt, *previous, stored); err != nil {
				return err
			}
		}
		return audit.RecordOwnAction(ctx, tx, userID, c.Name+".saved", write.ID)
	})
	return stored, overwritten, err
}

// Delete removes the caller's record, if it exists, and leaves a tombstone so that no replay restores it.
func (c Collection[Row]) Delete(ctx context.Context, store *db.Store, id uuid.UUID) error {
	userID := authorization.GetUserID(ctx)
	return store.Transact(ctx, func(tx *db.Tx) error {
		row, err := c.lockRow(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := tx.CreateTombstone(ctx, db.CreateTombstoneParams{OwnerID: userID, RecordID: id}); err != nil {
			return err
		}
		if row == nil {
			return nil
		}
		if err := c.DeleteRow(tx.Queries, ctx, id); err != nil {
			return err
		}
		if err := tx.DeleteOverwrittenRecord(ctx, db.DeleteOverwrittenRecordParams{OwnerID: userID, RecordID: id}); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, userID, c.Name+".deleted", id)
	})
}

// LockForWrite serializes writers of id and returns the caller's stored row, or nil when the id is unused.
// It refuses an id that the caller has deleted.
func (c Collection[Row]) LockForWrite(ctx context.Context, tx *db.Tx, id uuid.UUID) (*Row, error) {
	// The nil UUID is the start key of paging, so a record with that id would never be listed.
	if id == uuid.Nil {
		return nil, problem.NewFieldError("id", "This value isn’t valid.")
	}
	row, err := c.lockRow(ctx, tx, id)
	if err != nil || row != nil {
		return row, err
	}
	deletedIDs, err := tx.ListTombstones(ctx, db.ListTombstonesParams{OwnerID: authorization.GetUserID(ctx), RecordIds: []uuid.UUID{id}})
	if len(deletedIDs) > 0 {
		return nil, errDeleted
	}
	return nil, err
}

func (c Collection[Row]) lockRow(ctx context.Context, tx *db.Tx, id uuid.UUID) (*Row, error) {
	if err := tx.AcquireLock(ctx, "record:"+id.String()); err != nil {
		return nil, err
	}
	row, err := c.Get(ctx, tx.Queries, id)
	if db.IsNoRows(err) {
		return nil, nil
	}
	return &row, err
}
