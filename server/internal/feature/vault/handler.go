// Package vault owns admins' access to documents: those that members share, and the organization's own files about them.
package vault

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
)

var errNotDeletable = problem.New(http.StatusConflict, "not_deletable", "Only files that your organization uploaded can be deleted.")

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

type handler struct {
	feature.Dependencies
	sharedFiles *document.SharedFiles
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{Dependencies: dependencies, sharedFiles: document.NewSharedFiles(dependencies)}
	mountRoutes(registry.Router, h)
	registry.Router.Get("/organizations/{id}/files/{fileId}/download", httpserver.HandleErrors(h.downloadFile))
	registry.Router.Get("/organizations/{id}/files/{fileId}/thumbnail", httpserver.HandleErrors(h.downloadThumbnail))
	registry.Router.Get("/organizations/{id}/files/{fileId}/pages/{pageNumber}", httpserver.HandleErrors(h.downloadPageImage))
	registry.PersonalData.ExemptTables("The organization's own files.", "member_files")
}

func (h *handler) ListVaultEntries(ctx context.Context, request ListVaultEntriesRequestObject) (ListVaultEntriesResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	params := request.Params
	patterns := lo.Map(strings.Fields(lo.FromPtr(params.Search)), func(word string, _ int) string { return "%" + likeEscaper.Replace(word) + "%" })
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ListVaultEntriesRow, organization.NameKey]{
		Cursor: params.Cursor,
		Limit:  params.Limit,
		GetKey: func(row db.ListVaultEntriesRow) organization.NameKey {
			return organization.NameKey{Name: row.MemberName, ID: row.Document.ID}
		},
		ListRows: func(after organization.NameKey, rowLimit int) ([]db.ListVaultEntriesRow, error) {
			return h.Database.ListVaultEntries(ctx, db.ListVaultEntriesParams{
				OrganizationID: request.ID, MemberID: params.MemberID, Kind: (*string)(params.Kind), SearchPatterns: patterns,
				AfterName: after.Name, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.ListVaultEntriesRow, _ int) VaultEntry { return convertEntry(db.GetVaultEntryRow(row)) })
	return ListVaultEntries200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetVaultEntry(ctx context.Context, request GetVaultEntryRequestObject) (GetVaultEntryResponseObject, error) {
	row, err := requireEntry(ctx, h.Database.Queries, request.ID, request.FileID)
	return GetVaultEntry200JSONResponse(convertEntry(row)), err
}

func (h *handler) DeleteMemberFile(ctx context.Context, request DeleteMemberFileRequestObject) (DeleteMemberFileResponseObject, error) {
	return DeleteMemberFile204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err := requireEntry(ctx, tx.Queries, request.ID, request.FileID)
		if err != nil {
			return err
		}
		if VaultEntryKind(row.Kind) != VaultEntryKindOrganizationFile {
			return errNotDeletable
		}
		if err := tx.DeleteDocument(ctx, row.Document.ID); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, buildEvent(row, "document.deleted", "Deleted a file"))
	})
}

func requireEntry(ctx context.Context, queries *db.Queries, organizationID, documentID uuid.UUID) (db.GetVaultEntryRow, error) {
	if _, err := authorization.RequireAdmin(ctx, queries, organizationID); err != nil {
		return db.GetVaultEntryRow{}, err
	}
	return queries.GetVaultEntry(ctx, db.GetVaultEntryParams{OrganizationID: organizationID, DocumentID: documentID})
}

func buildEvent(row db.GetVaultEntryRow, action, summary string) audit.Event {
	event := audit.Event{
		OrganizationID: row.OrganizationID, MemberID: row.MemberID, TargetID: row.Document.ID, Action: action, Summary: summary, Detail: row.Document.Name,
	}
	if VaultEntryKind(row.Kind) == VaultEntryKindCredential {
		event.CredentialID = row.RecordID
	}
	return event
}

func convertEntry(row db.GetVaultEntryRow) VaultEntry {
	return VaultEntry{
		ID: row.Document.ID, Kind: VaultEntryKind(row.Kind), MemberID: row.MemberID, MemberName: row.MemberName,
		CredentialTitle: lo.EmptyableToPtr(row.CredentialTitle), Document: document.ConvertSharedDocument(row.Document),
	}
}
