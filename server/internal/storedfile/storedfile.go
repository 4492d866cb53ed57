// Package storedfile keeps the file store consistent with the database.
//
// A file is listed in unreferenced_files before it is written. The transaction that stores its key calls Retain,
// and the release_stored_files trigger lists it again when that row is deleted. Whatever stays listed is removed,
// so neither a crash nor a cascading deletion leaves an orphan.
package storedfile

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/filestore"
)

// retainTimeout exceeds the duration of the slowest upload.
const retainTimeout = 2 * time.Hour

// Store reads and writes files that rows refer to.
type Store struct {
	disk     *filestore.Store
	database *db.Store
	clock    clock.Clock
}

// NewStore returns a Store on disk.
func NewStore(disk *filestore.Store, database *db.Store, clock clock.Clock) *Store {
	return &Store{disk: disk, database: database, clock: clock}
}

// Create writes content under a new key. Call it before the transaction that calls Retain.
func (s *Store) Create(ctx context.Context, content io.Reader) (filestore.Info, error) {
	key := uuid.New()
	err := s.database.CreateUnreferencedFile(ctx, db.CreateUnreferencedFileParams{StorageKey: key, DeleteAfter: s.clock.Now().Add(retainTimeout)})
	if err != nil {
		return filestore.Info{}, fmt.Errorf("register file %s: %w", key, err)
	}
	return s.disk.Write(key, content)
}

// Retain marks keys as referenced by a row of the same transaction.
func Retain(ctx context.Context, tx *db.Tx, keys ...uuid.UUID) error {
	rowCount, err := tx.DeleteUnreferencedFiles(ctx, keys)
	if err != nil {
		return err
	}
	if int(rowCount) != len(keys) {
		return fmt.Errorf("retain files %v: only %d are awaiting a reference", keys, rowCount)
	}
	return nil
}

// Discard removes the file unless it has been retained.
func (s *Store) Discard(ctx context.Context, key uuid.UUID) error {
	return s.database.Transact(ctx, func(tx *db.Tx) error {
		rowCount, err := tx.DeleteUnreferencedFiles(ctx, []uuid.UUID{key})
		if err != nil || rowCount == 0 {
			return err
		}
		return s.disk.Delete(key)
	})
}

// DiscardUnreferenced removes every file that is due for deletion.
func (s *Store) DiscardUnreferenced(ctx context.Context) error {
	for {
		keys, err := s.database.ListDueUnreferencedFiles(ctx, s.clock.Now())
		if err != nil || len(keys) == 0 {
			return err
		}
		for _, key := range keys {
			if err := s.Discard(ctx, key); err != nil {
				return err
			}
		}
	}
}

// Open returns the seekable plaintext of key.
func (s *Store) Open(key uuid.UUID) (*filestore.File, error) {
	return s.disk.Open(key)
}

// ReadAll returns the whole plaintext of key.
func (s *Store) ReadAll(key uuid.UUID) ([]byte, error) {
	return s.disk.ReadAll(key)
}
