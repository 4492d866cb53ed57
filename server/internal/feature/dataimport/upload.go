package dataimport

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/storedfile"
)

const (
	maxFileBytes = 20 << 20
	// maxImportCount bounds a user's stored imports, which do not count toward the storage quota.
	maxImportCount = 10
)

var errFileTooLarge = problem.New(http.StatusRequestEntityTooLarge, "file_too_large", "This file is over the 20 MB limit. Split it and import the parts.")

func (h *handler) CreateImport(ctx context.Context, request CreateImportRequestObject) (CreateImportResponseObject, error) {
	params, ownerID := request.Params, authorization.GetUserID(ctx)
	if (params.Kind == ImportKindRoster) != (params.OrganizationID != nil) {
		return nil, problem.NewFieldError("organizationId", "Only a roster is imported into an organization, and it needs one.")
	}
	if params.OrganizationID != nil {
		if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, *params.OrganizationID); err != nil {
			return nil, err
		}
	}
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, problem.NewFieldError("file", "Choose one file to import.")
	}
	file, err := h.Files.Create(ctx, http.MaxBytesReader(nil, part, maxFileBytes))
	switch _, isTooLarge := errors.AsType[*http.MaxBytesError](err); {
	case isTooLarge:
		return nil, errFileTooLarge
	case errors.Is(err, io.ErrUnexpectedEOF):
		return nil, problem.ErrMalformed
	case err != nil:
		return nil, err
	}
	var row db.Import
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.DeleteSurplusImports(ctx, db.DeleteSurplusImportsParams{OwnerID: ownerID, KeptCount: maxImportCount - 1}); err != nil {
			return err
		}
		if err := storedfile.Retain(ctx, tx, file.Key); err != nil {
			return err
		}
		row, err = tx.CreateImport(ctx, db.CreateImportParams{
			ID: uuid.New(), OwnerID: ownerID, OrganizationID: params.OrganizationID, Kind: string(params.Kind), StorageKey: file.Key, CreatedAt: tx.Now,
			FileName: text.Truncate(text.CleanLine(*cmp.Or(params.Name, new(part.FileName()))), maxNameLength),
		})
		if err != nil {
			return err
		}
		return tx.EnqueueJobs(ctx, advanceImportArgs{ImportID: row.ID})
	})
	if err != nil {
		return nil, err
	}
	return CreateImport202JSONResponse(convertImport(row)), nil
}
