package packet

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

var (
	viewEvent     = audit.Event{Action: "packet.viewed", Summary: "Opened a packet"}
	downloadEvent = audit.Event{Action: "packet.downloaded", Summary: "Downloaded a packet"}
)

// RecordLinkCreation audits a new link. When an admin made it, the packet's owner is told.
func RecordLinkCreation(ctx context.Context, tx *db.Tx, packetID, linkID uuid.UUID) error {
	row, err := tx.GetPacket(ctx, packetID)
	if err != nil {
		return err
	}
	if row.OrganizationName != "" {
		if err := lockPermission(ctx, tx, packetID); err != nil {
			return err
		}
	}
	if err := recordAction(ctx, tx, row, audit.Event{Action: "share_link.created", TargetID: linkID, Summary: "Created a packet link"}); err != nil {
		return err
	}
	if row.OwnerID == authorization.GetUserID(ctx) {
		return nil
	}
	return notification.Create(ctx, tx, notification.Entry{
		UserID: row.OwnerID, Kind: "packet_sent", Title: row.OrganizationName + " shared your packet",
		Body: row.Name + ". You can see each visit and revoke the link.", Path: "/packets/" + packetID.String(),
	})
}

// RecordLinkRevocation audits the revocation of a link.
func RecordLinkRevocation(ctx context.Context, tx *db.Tx, row db.PacketRecord, linkID uuid.UUID) error {
	return recordAction(ctx, tx, row, audit.Event{Action: "share_link.revoked", TargetID: linkID, Summary: "Revoked a packet link"})
}

// recordAction logs event for the organization that made the packet, or else as the caller's own action.
func recordAction(ctx context.Context, tx *db.Tx, row db.PacketRecord, event audit.Event) error {
	if row.OrganizationName == "" {
		return audit.RecordOwnAction(ctx, tx, row.OwnerID, event.Action, event.TargetID)
	}
	origin, err := tx.GetOrganizationPacket(ctx, row.ID)
	if err != nil {
		return err
	}
	event.OrganizationID, event.MemberID, event.Detail = origin.OrganizationID, origin.MemberID, row.Name
	if event.Action == viewEvent.Action {
		return audit.RecordView(ctx, tx, event)
	}
	return audit.RecordOrganizationEvents(ctx, tx, event)
}
