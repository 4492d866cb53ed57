package dataimport

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
)

const batchSize = 5000

func (h *handler) addEntries(ctx context.Context, row db.Import) error {
	progress := make(chan float64, 1)
	stopped := lo.Async0(func() { h.publishProgress(ctx, row.ID, progress) })
	defer func() { close(progress); <-stopped }()

	return h.transactOnImport(ctx, row.ID, func(tx *db.Tx, updated SpreadsheetImport) error {
		entries, err := loadNewEntries(ctx, tx, row)
		if err != nil {
			return err
		}
		batches := lo.Chunk(entries, batchSize)
		for index, batch := range batches {
			if err := importers[updated.Kind].insertEntries(ctx, tx, row, batch); err != nil {
				return fmt.Errorf("insert batch %d: %w", index, err)
			}
			select {
			case progress <- float64(index+1) / float64(len(batches)):
			default:
			}
		}
		updated.State, updated.Preview.NewCount, updated.Preview.InvitationCount = ImportStateDone, len(entries), lo.CountBy(entries, entry.isInvitation)
		if err := storeImport(ctx, tx.Queries, updated); err != nil {
			return err
		}
		if row.OrganizationID == nil {
			return audit.RecordOwnAction(ctx, tx, row.OwnerID, row.Kind+".imported", row.ID)
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: *row.OrganizationID, Action: "roster.imported", TargetID: row.ID, Summary: "Imported a roster", Detail: row.FileName,
		})
	})
}

// publishProgress writes outside the transaction, which never waits for it and so cannot exhaust the pool.
func (h *handler) publishProgress(ctx context.Context, importID uuid.UUID, fractions <-chan float64) {
	for fraction := range fractions {
		if err := h.Database.SetImportProgress(ctx, db.SetImportProgressParams{ID: importID, Progress: fraction}); err != nil {
			h.Logger.WarnContext(ctx, "set import progress", "import_id", importID, "error", err)
		}
	}
}

// loadNewEntries returns the entries that the preview showed as new and that are still missing.
func loadNewEntries(ctx context.Context, tx *db.Tx, row db.Import) (entries []entry, err error) {
	if err := lockDestination(ctx, tx, lo.FromPtrOr(row.OrganizationID, row.OwnerID)); err != nil {
		return nil, err
	}
	isExisting, err := importers[ImportKind(row.Kind)].loadMatcher(ctx, tx.Queries, row)
	if err != nil {
		return nil, err
	}
	entryRows, err := tx.ListValidImportEntries(ctx, row.ID)
	if err != nil {
		return nil, err
	}
	for _, entryRow := range entryRows {
		var decoded entry
		if err := json.Unmarshal(entryRow.Content, &decoded); err != nil {
			return nil, fmt.Errorf("decode entry of import %s: %w", row.ID, err)
		}
		if !isExisting(decoded) && ImportOutcome(entryRow.Outcome) == ImportOutcomeNew {
			entries = append(entries, decoded)
		}
	}
	return entries, nil
}

// lockDestination makes concurrent imports for one user or organization see each other's records.
func lockDestination(ctx context.Context, tx *db.Tx, destinationID uuid.UUID) error {
	return tx.AcquireLock(ctx, "import-destination:"+destinationID.String())
}
