package vault

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
)

const quotaBytes = 20 << 30

var errQuotaExceeded = problem.New(http.StatusRequestEntityTooLarge, "quota_exceeded",
	"This file would put your organization over its 20 GB of storage. Delete files you no longer need.")

func (h *handler) UploadMemberFile(ctx context.Context, request UploadMemberFileRequestObject) (UploadMemberFileResponseObject, error) {
	if _, err := authorization.RequireManagedMember(ctx, h.Database.Queries, request.ID, request.MemberID); err != nil {
		return nil, err
	}
	var row db.GetVaultEntryRow
	err := h.sharedFiles.ReceiveUpload(ctx, request.Body, func(tx *db.Tx, file document.NewFile) error {
		if err := reserveQuota(ctx, tx, request.ID, file.Stored.SizeBytes); err != nil {
			return err
		}
		created, err := document.CreateOrganizationDocument(ctx, tx, request.ID, file)
		if err != nil {
			return err
		}
		err = tx.CreateMemberFile(ctx, db.CreateMemberFileParams{DocumentID: created.ID, MemberID: request.MemberID, Kind: string(VaultEntryKindOrganizationFile)})
		if err != nil {
			return err
		}
		if row, err = requireEntry(ctx, tx.Queries, request.ID, created.ID); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, buildEvent(row, "document.uploaded", "Added a file"))
	})
	return UploadMemberFile201JSONResponse(convertEntry(row)), err
}

func (h *handler) downloadFile(w http.ResponseWriter, r *http.Request) error {
	row, err := h.openDocument(r, func(tx *db.Tx, entry db.GetVaultEntryRow) error {
		return audit.RecordOrganizationEvents(r.Context(), tx, buildEvent(entry, "document.downloaded", "Downloaded a document"))
	})
	if err != nil {
		return err
	}
	if row.OrganizationID != nil {
		return h.sharedFiles.ServeOriginal(w, r, row)
	}
	return h.sharedFiles.ServeDownload(w, r, row)
}

func (h *handler) downloadPageImage(w http.ResponseWriter, r *http.Request) error {
	row, err := h.openDocument(r, func(tx *db.Tx, entry db.GetVaultEntryRow) error {
		return audit.RecordView(r.Context(), tx, buildEvent(entry, "document.viewed", "Opened a document"))
	})
	if err != nil {
		return err
	}
	return h.sharedFiles.ServePage(w, r, row)
}

// downloadThumbnail records no view, since scrolling through a list opens nothing.
func (h *handler) downloadThumbnail(w http.ResponseWriter, r *http.Request) error {
	entry, err := getRequestedEntry(r, h.Database.Queries)
	if err != nil {
		return err
	}
	return h.sharedFiles.ServeThumbnail(w, r, entry.Document)
}

// openDocument checks access and runs recordAccess in one transaction, before any byte is sent.
func (h *handler) openDocument(r *http.Request, recordAccess func(tx *db.Tx, entry db.GetVaultEntryRow) error) (db.Document, error) {
	var entry db.GetVaultEntryRow
	err := h.Database.Transact(r.Context(), func(tx *db.Tx) (err error) {
		if entry, err = getRequestedEntry(r, tx.Queries); err != nil {
			return err
		}
		return recordAccess(tx, entry)
	})
	return entry.Document, err
}

func getRequestedEntry(r *http.Request, queries *db.Queries) (db.GetVaultEntryRow, error) {
	organizationID, err := httpserver.ParsePathID(r, "id")
	if err != nil {
		return db.GetVaultEntryRow{}, err
	}
	documentID, err := httpserver.ParsePathID(r, "fileId")
	if err != nil {
		return db.GetVaultEntryRow{}, err
	}
	return requireEntry(r.Context(), queries, organizationID, documentID)
}

func reserveQuota(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, sizeBytes int64) error {
	if err := organization.Lock(ctx, tx, organizationID); err != nil {
		return err
	}
	usedBytes, err := tx.SumOrganizationDocumentBytes(ctx, organizationID)
	if err == nil && usedBytes+sizeBytes > quotaBytes {
		return errQuotaExceeded
	}
	return err
}
