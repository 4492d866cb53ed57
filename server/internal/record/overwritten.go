package record

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
)

// resolveOverwritten returns the other device's change that a write with an outdated base replaced, or nil if there
// is none. It stores that change, because a replay after a lost reply finds only its own first attempt in previous.
func (c Collection[Row]) resolveOverwritten(ctx context.Context, tx *db.Tx, id uuid.UUID, editedAt time.Time, previous, stored Row) (*Row, error) {
	metadata := c.GetMetadata(stored)
	overwritten := new(Row)
	content, err := tx.GetOverwrittenRecord(ctx, db.GetOverwrittenRecordParams{
		OwnerID: metadata.OwnerID, RecordID: id, WriteEditedAt: editedAt, WriteUpdatedAt: c.GetMetadata(previous).UpdatedAt,
	})
	switch {
	case err == nil:
		err = json.Unmarshal(content, overwritten)
	// Equal times alone do not identify a replay, since two devices can send the same updatedAt.
	case db.IsNoRows(err) && reflect.DeepEqual(previous, stored):
		return nil, nil
	case db.IsNoRows(err):
		overwritten = &previous
		content, err = json.Marshal(previous)
	}
	if err != nil {
		return nil, fmt.Errorf("resolve overwritten %s %s: %w", c.Name, id, err)
	}
	return overwritten, tx.UpsertOverwrittenRecord(ctx, db.UpsertOverwrittenRecordParams{
		OwnerID: metadata.OwnerID, RecordID: id, WriteEditedAt: editedAt, WriteUpdatedAt: metadata.UpdatedAt, Content: content,
	})
}
