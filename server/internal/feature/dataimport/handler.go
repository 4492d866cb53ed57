// Package dataimport owns spreadsheet imports: a job reads the file into a preview, and another adds what the user confirms.
package dataimport

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
)

const exportException = "A working copy of a file that the user uploaded, deleted after a day."

var errWrongState = problem.New(http.StatusConflict, "import_not_ready", "This import is being worked on or has finished. Check it and try again.")

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	feature.AddJob(registry, h.advanceImport)
	feature.AddPeriodicJob(registry, time.Hour, h.deleteExpiredImports)
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "imports", ExportException: exportException},
		personaldata.Table{Name: "import_entries", ExportException: exportException},
		personaldata.Table{
			Name: "imported_credentials", ExportCondition: organization.MemberExportCondition,
			DeletionException: "A trigger deletes the rows when the membership ends. Those of an open invitation are the organization's.",
		},
	)
}

func (h *handler) GetImport(ctx context.Context, request GetImportRequestObject) (GetImportResponseObject, error) {
	row, err := getOwnedImport(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	return GetImport200JSONResponse(convertImport(row)), nil
}

func (h *handler) DeleteImport(ctx context.Context, request DeleteImportRequestObject) (DeleteImportResponseObject, error) {
	return DeleteImport204Response{}, h.transactOnImport(ctx, request.ID, func(tx *db.Tx, current SpreadsheetImport) error {
		if current.State == ImportStateImporting {
			return errWrongState
		}
		return tx.DeleteImport(ctx, request.ID)
	})
}

func (h *handler) PutImportSettings(ctx context.Context, request PutImportSettingsRequestObject) (PutImportSettingsResponseObject, error) {
	var updated SpreadsheetImport
	err := h.transactOnImport(ctx, request.ID, func(tx *db.Tx, current SpreadsheetImport) error {
		if current.State != ImportStateReady && current.State != ImportStateFailed {
			return errWrongState
		}
		if err := checkMappings(request.Body.Mappings, current.Fields); err != nil {
			return err
		}
		updated = current
		updated.State, updated.Settings = ImportStateReading, *request.Body
		return startStep(ctx, tx, updated)
	})
	return PutImportSettings202JSONResponse(updated), err
}

func (h *handler) CommitImport(ctx context.Context, request CommitImportRequestObject) (CommitImportResponseObject, error) {
	var updated SpreadsheetImport
	err := h.transactOnImport(ctx, request.ID, func(tx *db.Tx, current SpreadsheetImport) error {
		updated = current
		if current.State == ImportStateImporting || current.State == ImportStateDone {
			return nil
		}
		if current.State != ImportStateReady || current.Preview.Message != nil {
			return errWrongState
		}
		updated.State = ImportStateImporting
		return startStep(ctx, tx, updated)
	})
	return CommitImport202JSONResponse(updated), err
}

func (h *handler) ListImportEntries(ctx context.Context, request ListImportEntriesRequestObject) (ListImportEntriesResponseObject, error) {
	if _, err := getOwnedImport(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ListImportEntriesRow, int]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.ListImportEntriesRow) int { return row.Position },
		ListRows: func(afterPosition, rowLimit int) ([]db.ListImportEntriesRow, error) {
			return h.Database.ListImportEntries(ctx, db.ListImportEntriesParams{
				ImportID: request.ID, Outcome: string(request.Params.Outcome), AfterPosition: afterPosition, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.ListImportEntriesRow, _ int) ImportEntry {
		return ImportEntry{ID: row.Position, RowNumber: row.RowNumber, Title: row.Title, Detail: row.Detail}
	})
	return ListImportEntries200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// transactOnImport serializes changes with an advisory lock, since a row lock would block progress updates.
func (h *handler) transactOnImport(ctx context.Context, id uuid.UUID, operation func(tx *db.Tx, current SpreadsheetImport) error) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.AcquireLock(ctx, "import:"+id.String()); err != nil {
			return err
		}
		row, err := getOwnedImport(ctx, tx.Queries, id)
		if err != nil {
			return err
		}
		return operation(tx, convertImport(row))
	})
}

// getOwnedImport also requires that the uploader of a roster is still an admin.
func getOwnedImport(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Import, error) {
	row, err := queries.GetImport(ctx, id)
	if err == nil {
		err = authorization.RequireOwner(ctx, row.OwnerID)
	}
	if err == nil && row.OrganizationID != nil {
		_, err = authorization.RequireAdmin(ctx, queries, *row.OrganizationID)
	}
	return row, err
}

func storeImport(ctx context.Context, queries *db.Queries, updated SpreadsheetImport) error {
	return queries.UpdateImport(ctx, db.UpdateImportParams{
		ID: updated.ID, State: string(updated.State), Settings: lo.Must(json.Marshal(updated.Settings)), Preview: lo.Must(json.Marshal(updated.Preview)),
	})
}

func convertImport(row db.Import) SpreadsheetImport {
	converted := SpreadsheetImport{ID: row.ID, Kind: ImportKind(row.Kind), FileName: row.FileName, State: ImportState(row.State), Progress: row.Progress}
	converted.Fields = lo.Map(importers[converted.Kind].fields, func(field field, _ int) ImportField {
		return ImportField{Key: field.key, Label: field.label, BelongsToCredential: isCredentialDetail(field.key)}
	})
	lo.Must0(json.Unmarshal(row.Settings, &converted.Settings))
	lo.Must0(json.Unmarshal(row.Preview, &converted.Preview))
	return converted
}
