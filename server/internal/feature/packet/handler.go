// Package packet owns packets: fixed selections of credentials and documents, built from their current contents.
package packet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/record"
)

var packets = record.Collection[db.PacketRecord]{
	Name:      "packet",
	GetRow:    (*db.Queries).GetPacket,
	DeleteRow: (*db.Queries).DeletePacket,
	GetMetadata: func(row db.PacketRecord) record.Metadata {
		return record.Metadata{OwnerID: row.OwnerID, UpdatedAt: row.UpdatedAt}
	},
}

type handler struct {
	feature.Dependencies
	builder *Builder
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies, builder *Builder) {
	h := &handler{Dependencies: dependencies, builder: builder}
	mountRoutes(registry.Router, h)
	declarePersonalData(&registry.PersonalData)
	registry.Router.Get("/packets/{id}/pdf", httpserver.HandleErrors(h.downloadPDF))
	registry.Router.Get("/packets/{id}/pages/{pageNumber}", httpserver.HandleErrors(h.downloadPageImage))
}

func (h *handler) ListPackets(ctx context.Context, request ListPacketsRequestObject) (ListPacketsResponseObject, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.PacketRecord, uuid.UUID]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.PacketRecord) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.PacketRecord, error) {
			return h.Database.ListPackets(ctx, db.ListPacketsParams{OwnerID: authorization.GetUserID(ctx), AfterID: afterID, RowLimit: rowLimit})
		},
	})
	if err != nil {
		return nil, err
	}
	items := lo.Map(rows, func(row db.PacketRecord, _ int) Packet { return ConvertPacket(row, h.Clock.Now()) })
	return ListPackets200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *handler) GetPacket(ctx context.Context, request GetPacketRequestObject) (GetPacketResponseObject, error) {
	if err := RequireAccess(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	row, err := h.Database.GetPacket(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return GetPacket200JSONResponse(ConvertPacket(row, h.Clock.Now())), nil
}

func (h *handler) PutPacket(ctx context.Context, request PutPacketRequestObject) (PutPacketResponseObject, error) {
	input := *request.Body
	stored, overwritten, err := packets.Put(ctx, h.Database, record.Write[db.PacketRecord]{
		ID: request.ID, UpdatedAt: input.UpdatedAt, BaseUpdatedAt: input.BaseUpdatedAt,
		StoreRow: func(tx *db.Tx, metadata record.Metadata, previous *db.PacketRecord) error {
			// Admins can read such a packet, so an edit could show them what was never granted.
			if previous != nil && previous.OrganizationName != "" {
				return errOrganizationMade
			}
			return storePacket(ctx, tx, request.ID, input, metadata)
		},
	})
	if err != nil {
		return nil, err
	}
	response := ConvertPacket(stored, h.Clock.Now())
	if overwritten != nil {
		response.OverwrittenRecord = new(ConvertPacket(*overwritten, h.Clock.Now()))
	}
	return PutPacket200JSONResponse(response), nil
}

func (h *handler) DeletePacket(ctx context.Context, request DeletePacketRequestObject) (DeletePacketResponseObject, error) {
	return DeletePacket204Response{}, packets.Delete(ctx, h.Database, request.ID)
}

func (h *handler) GetPacketContents(ctx context.Context, request GetPacketContentsRequestObject) (GetPacketContentsResponseObject, error) {
	if err := RequireAccess(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	contents, err := h.builder.LoadContents(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	layout := ComputeLayout(contents)
	items := lo.Map(contents.Items, func(item Item, index int) PacketItem {
		return PacketItem{ID: item.ID, Title: item.Title, PageCount: item.CountPages(), FirstPageNumber: lo.EmptyableToPtr(layout.itemPageNumbers[index])}
	})
	return GetPacketContents200JSONResponse{
		Items: items, PageCount: layout.PageCount, SizeBytes: contents.sumRenditionBytes(), HasPendingFiles: contents.HasPendingFiles(),
	}, nil
}

// ConvertPacket returns the API form of a packet.
func ConvertPacket(row db.PacketRecord, now time.Time) Packet {
	return Packet{
		ID: row.ID, OwnerID: row.OwnerID, Name: row.Name, CredentialIds: row.CredentialIds, DocumentIds: row.DocumentIds,
		Sections:         convertStrings[PacketSection](row.Sections),
		RequirementSetID: row.RequirementSetID, OrganizationName: lo.EmptyableToPtr(row.OrganizationName),
		ActiveLinkCount: lo.CountBy(row.LinkExpiries, func(expiresAt time.Time) bool { return expiresAt.After(now) }),
		ViewCount:       row.ViewCount, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt,
	}
}
