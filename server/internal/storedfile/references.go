package storedfile

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"capnora.app/server/internal/platform/filestore"
)

// referenceQueryGenerator returns a query for every storage key in the schema. It finds the columns by their
// release_stored_files trigger, so a new table is covered without being listed here.
const referenceQueryGenerator = `
	SELECT string_agg(format('SELECT %I AS storage_key, %L AS qualified_name, %s AS sha256 FROM %s', column_name, qualified_name,
		CASE qualified_name WHEN 'documents.storage_key' THEN 'sha256' ELSE 'NULL::bytea' END, tgrelid::regclass), ' UNION ALL ')
	FROM pg_trigger,
		unnest(string_to_array(encode(tgargs, 'escape'), '\000')) AS column_name,
		concat(tgrelid::regclass, '.', column_name) AS qualified_name
	WHERE tgfoid = 'release_stored_files'::regproc AND column_name <> ''`

// reference is a row's use of a stored file.
type reference struct {
	Key uuid.UUID
	// Column is a qualified name, such as "documents.pdf_key".
	Column string
	// SHA256 is nil unless the row records the hash of the plaintext.
	SHA256 []byte
}

// CheckSettings fails when the directory or the storage key is evidently not the one that the database was used with.
// Uploads accepted in that state would be lost once the setting is corrected.
func (s *Store) CheckSettings(ctx context.Context) error {
	sample, err := s.listReferences(ctx, "WHERE storage_key IS NOT NULL LIMIT 20")
	if err != nil || len(sample) == 0 {
		return err
	}
	isEmpty, err := s.disk.IsEmpty()
	if err != nil {
		return err
	}
	if isEmpty {
		return errors.New("STORAGE_DIRECTORY is empty, although the database refers to stored files")
	}
	var mismatch error
	for _, sampled := range sample {
		file, err := s.disk.Open(sampled.Key)
		if err == nil {
			return file.Close()
		}
		if filestore.IsKeyMismatch(err) {
			mismatch = fmt.Errorf("STORAGE_KEY does not decrypt stored file %s", sampled.Key)
		}
	}
	return mismatch
}

// listReferences returns the references that clause selects. clause is constant SQL on the column storage_key.
func (s *Store) listReferences(ctx context.Context, clause string, arguments ...any) ([]reference, error) {
	var query string
	if err := s.database.Pool.QueryRow(ctx, referenceQueryGenerator).Scan(&query); err != nil {
		return nil, fmt.Errorf("find storage key columns: %w", err)
	}
	rows, err := s.database.Pool.Query(ctx, "SELECT * FROM ("+query+") AS file_references "+clause, arguments...)
	if err != nil {
		return nil, fmt.Errorf("list file references: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[reference])
}
