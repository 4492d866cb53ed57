package personaldata

import (
	"archive/zip"
	"context"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// stageRecords writes a ZIP of the user's rows to the encrypted file store and returns its storage key.
func (e *Exporter) stageRecords(ctx context.Context, userID uuid.UUID) (uuid.UUID, error) {
	if err := e.stagingSlots.Acquire(ctx, 1); err != nil {
		return uuid.Nil, err
	}
	defer e.stagingSlots.Release(1)
	reader, writer := io.Pipe()
	go func() { writer.CloseWithError(e.writeRecords(ctx, writer, userID)) }()
	staged, err := e.files.Create(ctx, reader)
	// Unblocks writeRecords if the store stopped reading.
	reader.CloseWithError(err)
	return staged.Key, err
}

func (e *Exporter) writeRecords(ctx context.Context, destination io.Writer, userID uuid.UUID) error {
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, e.database.Pool, snapshot, func(tx pgx.Tx) error {
		archive := zip.NewWriter(destination)
		for _, table := range e.registry.Tables {
			if table.ExportCondition == "" {
				continue
			}
			entry, err := e.createEntry(archive, "records/"+table.Name+".json", zip.Deflate)
			if err != nil {
				return err
			}
			if err := writeRows(ctx, tx, entry, table, userID); err != nil {
				return fmt.Errorf("export table %s for user %s: %w", table.Name, userID, err)
			}
		}
		return archive.Close()
	})
}

// writeRows writes a JSON array with one row on each line.
func writeRows(ctx context.Context, tx pgx.Tx, destination io.Writer, table Table, userID uuid.UUID) error {
	if _, err := io.WriteString(destination, "["); err != nil {
		return err
	}
	query := fmt.Sprintf("SELECT (to_jsonb(%[1]s.*) - coalesce($2::text[], '{}'))::text FROM %[1]s WHERE %[2]s", table.Name, table.ExportCondition)
	rows, err := tx.Query(ctx, query, userID, table.OmittedColumns)
	if err != nil {
		return err
	}
	var row, separator string
	_, err = pgx.ForEachRow(rows, []any{&row}, func() error {
		_, err := io.WriteString(destination, separator+"\n  "+row)
		separator = ","
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(destination, "\n]\n")
	return err
}

func (e *Exporter) copyStagedRecords(archive *zip.Writer, storageKey uuid.UUID) error {
	content, err := e.files.Open(storageKey)
	if err != nil {
		return err
	}
	defer content.Close()
	staged, err := zip.NewReader(content, content.Size())
	if err != nil {
		return err
	}
	for _, entry := range staged.File {
		if err := archive.Copy(entry); err != nil {
			return err
		}
	}
	return nil
}
