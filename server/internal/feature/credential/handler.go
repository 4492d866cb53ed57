// Package credential owns the wallet: credentials, their versions and their status.
package credential

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/record"
)

var credentials = record.Collection[db.CredentialRecord]{
	Name:      "credential",
	GetRow:    (*db.Queries).GetCredential,
	DeleteRow: (*db.Queries).DeleteCredential,
	GetMetadata: func(row db.CredentialRecord) record.Metadata {
		return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
	},
}

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	declarePersonalData(&registry.PersonalData)
}

func (h *handler) ListCredentials(ctx context.Context, request ListCredentialsRequestObject) (ListCredentialsResponseObject, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.CredentialRecord, uuid.UUID]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.CredentialRecord) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.CredentialRecord, error) {
			return h.Database.ListCredentials(ctx, db.ListCredentialsParams{OwnerID: authorization.GetUserID(ctx), AfterID: afterID, RowLimit: rowLimit})
		},
	})
	if err != nil {
		return nil, err
	}
	return ListCredentials200JSONResponse{Items: ConvertCredentials(rows, h.getStatusBasis(ctx)), NextCursor: nextCursor}, nil
}

func (h *handler) GetCredential(ctx context.Context, request GetCredentialRequestObject) (GetCredentialResponseObject, error) {
	row, err := credentials.Get(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	return GetCredential200JSONResponse(ConvertCredential(row, h.getStatusBasis(ctx))), nil
}

func (h *handler) PutCredential(ctx context.Context, request PutCredentialRequestObject) (PutCredentialResponseObject, error) {
	input := *request.Body
	stored, overwritten, err := credentials.Put(ctx, h.Database, record.Write[db.CredentialRecord]{
		ID: request.ID, UpdatedAt: input.UpdatedAt, BaseUpdatedAt: input.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata, previous *db.CredentialRecord) error {
			return storeCredential(ctx, tx, request.ID, input, metadata, previous)
		},
	})
	if err != nil {
		return nil, err
	}
	basis := h.getStatusBasis(ctx)
	response := ConvertCredential(stored, basis)
	if overwritten != nil {
		response.OverwrittenRecord = new(ConvertCredential(*overwritten, basis))
	}
	return PutCredential200JSONResponse(response), nil
}

func (h *handler) DeleteCredential(ctx context.Context, request DeleteCredentialRequestObject) (DeleteCredentialResponseObject, error) {
	return DeleteCredential204Response{}, credentials.Delete(ctx, h.Database, request.ID)
}

func (h *handler) ListEarlierVersions(ctx context.Context, request ListEarlierVersionsRequestObject) (ListEarlierVersionsResponseObject, error) {
	if _, err := credentials.Get(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, err := h.Database.ListEarlierVersions(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return ListEarlierVersions200JSONResponse{Items: ConvertCredentials(rows, h.getStatusBasis(ctx))}, nil
}

func (h *handler) getStatusBasis(ctx context.Context) StatusBasis {
	principal := authorization.GetPrincipal(ctx)
	return StatusBasis{Today: calendar.GetDate(h.Clock.Now(), principal.Location), LeadTimeDays: principal.LeadTimeDays}
}
