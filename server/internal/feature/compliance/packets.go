package compliance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/platform/paging"
)

type packetKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

func (h *handler) ListMemberPackets(ctx context.Context, request ListMemberPacketsRequestObject) (ListMemberPacketsResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ListOrganizationPacketsRow, packetKey]{
		Cursor:   request.Params.Cursor,
		Limit:    request.Params.Limit,
		StartKey: packetKey{CreatedAt: now.AddDate(1, 0, 0)},
		GetKey: func(row db.ListOrganizationPacketsRow) packetKey {
			return packetKey{CreatedAt: row.PacketRecord.CreatedAt, ID: row.PacketRecord.ID}
		},
		ListRows: func(before packetKey, rowLimit int) ([]db.ListOrganizationPacketsRow, error) {
			return h.Database.ListOrganizationPackets(ctx, db.ListOrganizationPacketsParams{
				OrganizationID: request.ID, BeforeTime: before.CreatedAt, BeforeID: before.ID, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.ListOrganizationPacketsRow, _ int) MemberPacket {
		return MemberPacket{ID: row.PacketRecord.ID, MemberID: row.MemberID, MemberName: row.MemberName, Packet: packet.ConvertPacket(row.PacketRecord, now)}
	})
	return ListMemberPackets200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) DeleteMemberPacket(ctx context.Context, request DeleteMemberPacketRequestObject) (DeleteMemberPacketResponseObject, error) {
	return DeleteMemberPacket204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		origin, err := tx.GetOrganizationPacket(ctx, request.PacketID)
		if err != nil {
			return err
		}
		if _, err := authorization.RequireManagedMember(ctx, tx.Queries, request.ID, origin.MemberID); err != nil {
			return err
		}
		if err := tx.DeletePacket(ctx, origin.PacketID); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, MemberID: origin.MemberID, TargetID: origin.PacketID, Action: "packet.deleted", Summary: "Deleted a packet",
		})
	})
}
