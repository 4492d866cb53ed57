package dataimport

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/spreadsheet"
)

const retentionPeriod = 24 * time.Hour

var readErrorMessages = map[spreadsheet.ReadCause]string{
	spreadsheet.CauseEmpty:          "This sheet is empty.",
	spreadsheet.CauseEncoding:       "This file isn’t UTF-8 text, so names could be misread. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).",
	spreadsheet.CauseUnclosedQuote:  "A quotation mark opens and never closes. Remove it or add its pair.",
	spreadsheet.CauseLegacyWorkbook: "This is an older Excel file, or it has a password. Save it as an .xlsx file without one.",
	spreadsheet.CauseUnknownFormat:  "This isn’t a CSV or Excel (.xlsx) file, or it is damaged. Save it again in one of those formats.",
	spreadsheet.CauseTooManyRows:    "This file is over the limit of 100,000 rows. Split it and import the parts.",
	spreadsheet.CauseTooManyColumns: "This file is over the limit of 200 columns. Remove the ones you don’t need.",
	spreadsheet.CauseTooComplex:     "This file is too large to read. Save only the columns you need as a CSV file.",
}

type advanceImportArgs struct {
	ImportID uuid.UUID `json:"importId"`
}

func (advanceImportArgs) Kind() string { return "advance_import" }

func (advanceImportArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: feature.ConversionQueue}
}

type deleteExpiredImportsArgs struct{}

func (deleteExpiredImportsArgs) Kind() string { return "delete_expired_imports" }

func (h *handler) deleteExpiredImports(ctx context.Context, _ deleteExpiredImportsArgs) error {
	return h.Database.DeleteImportsCreatedBefore(ctx, h.Clock.Now().Add(-retentionPeriod))
}

func startStep(ctx context.Context, tx *db.Tx, updated SpreadsheetImport) error {
	if err := storeImport(ctx, tx.Queries, updated); err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, advanceImportArgs{ImportID: updated.ID})
}

// advanceImport acts as the uploader. The user is waiting, so a failure is reported instead of retried, except at shutdown.
func (h *handler) advanceImport(ctx context.Context, args advanceImportArgs) error {
	row, err := h.Database.GetImport(ctx, args.ImportID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	ctx = authorization.WithPrincipal(ctx, authorization.Principal{UserID: row.OwnerID})
	switch ImportState(row.State) {
	case ImportStateReading:
		err = h.readFile(ctx, row)
	case ImportStateImporting:
		err = h.addEntries(ctx, row)
	default:
		return nil
	}
	if err == nil || errors.Is(ctx.Err(), context.Canceled) {
		return err
	}
	failed := convertImport(row)
	failed.State, failed.Preview.Message = ImportStateFailed, new(h.describeFailure(ctx, row.ID, err))
	return storeImport(context.WithoutCancel(ctx), h.Database.Queries, failed)
}

func (h *handler) describeFailure(ctx context.Context, importID uuid.UUID, err error) string {
	readError, isReadError := errors.AsType[*spreadsheet.ReadError](err)
	if !isReadError {
		h.Logger.ErrorContext(ctx, "import failed", "import_id", importID, "error", err)
		return "Something went wrong on our side, and nothing was imported. Try again in a moment."
	}
	if readError.RowNumber > 0 {
		return fmt.Sprintf("Row %d: %s", readError.RowNumber, readErrorMessages[readError.Cause])
	}
	return readErrorMessages[readError.Cause]
}

// getUserDate returns the current date in the time zone of userID.
func (h *handler) getUserDate(ctx context.Context, userID uuid.UUID) (calendar.Date, error) {
	user, err := h.Database.GetUser(ctx, userID)
	if err != nil {
		return calendar.Date{}, err
	}
	location, err := calendar.LoadLocation(user.TimeZone)
	if err != nil {
		return calendar.Date{}, err
	}
	return calendar.GetDate(h.Clock.Now(), location), nil
}

func (h *handler) readFile(ctx context.Context, row db.Import) error {
	updated := convertImport(row)
	content, err := h.Files.ReadAll(row.StorageKey)
	if err != nil {
		return err
	}
	table, err := h.Converter.ReadSpreadsheet(ctx, converter.SpreadsheetRequest{Content: content, SheetName: updated.Settings.SheetName})
	if err != nil {
		return err
	}
	today, err := h.getUserDate(ctx, row.OwnerID)
	if err != nil {
		return err
	}
	importer := importers[updated.Kind]
	parsed, err := importer.parseTable(table, updated.Settings, today)
	if err != nil {
		return err
	}
	isExisting, err := importer.loadMatcher(ctx, h.Database.Queries, row)
	if err != nil {
		return err
	}
	updated.State, updated.Settings, updated.Preview = ImportStateReady, parsed.settings, parsed.preview
	entryRows := lo.Map(parsed.entries, func(entry entry, index int) db.CopyImportEntriesParams {
		outcome := entry.classify(isExisting)
		updated.Preview.countEntry(entry, outcome)
		return db.CopyImportEntriesParams{
			ImportID: row.ID, Outcome: string(outcome), Position: index + 1, RowNumber: entry.rowNumber,
			Title: entry.title, Detail: entry.detail, Content: lo.Must(json.Marshal(entry)),
		}
	})
	return h.transactOnImport(ctx, row.ID, func(tx *db.Tx, _ SpreadsheetImport) error {
		if err := tx.DeleteImportEntries(ctx, row.ID); err != nil {
			return err
		}
		if _, err := tx.CopyImportEntries(ctx, entryRows); err != nil {
			return err
		}
		return storeImport(ctx, tx.Queries, updated)
	})
}
