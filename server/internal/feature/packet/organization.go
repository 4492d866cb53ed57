package packet

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/problem"
)

var (
	errOrganizationMade = problem.New(http.StatusConflict, "organization_packet", "An organization made this packet, so it can’t be edited. Build your own instead.")
	errNotPermitted     = problem.New(http.StatusConflict, "packets_not_allowed", "This organization may no longer send packets for you. Build your own instead.")
)

// RequireAccess returns problem.ErrNotFound unless the caller may read and share the packet:
// its owner, or an admin of the organization that made it, while the owner allows that.
func RequireAccess(ctx context.Context, queries *db.Queries, packetID uuid.UUID) error {
	row, err := queries.GetPacket(ctx, packetID)
	if err != nil || row.OwnerID == authorization.GetUserID(ctx) {
		return err
	}
	origin, err := queries.GetOrganizationPacket(ctx, packetID)
	if err != nil {
		return err
	}
	if !origin.IsPermitted {
		return problem.ErrNotFound
	}
	_, err = authorization.RequireAdmin(ctx, queries, origin.OrganizationID)
	return err
}

// SavePacket stores a packet whose selection the caller has already authorized.
func SavePacket(ctx context.Context, tx *db.Tx, row db.PacketRecord) error {
	err := tx.UpsertPacket(ctx, db.UpsertPacketParams{
		ID: row.ID, OwnerID: row.OwnerID, Name: row.Name, Sections: append([]string{}, row.Sections...), CreatedAt: tx.Now, UpdatedAt: tx.Now,
	})
	if err != nil {
		return err
	}
	return replaceSelection(ctx, tx, row.ID, row.CredentialIds, row.DocumentIds)
}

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

// lockPermission makes a concurrent withdrawal either refuse this transaction or revoke the link that it creates.
func lockPermission(ctx context.Context, tx *db.Tx, packetID uuid.UUID) error {
	origin, err := tx.GetOrganizationPacket(ctx, packetID)
	if err != nil {
		return err
	}
	if err := tx.LockMembership(ctx, origin.MemberID); err != nil {
		return err
	}
	if origin, err = tx.GetOrganizationPacket(ctx, packetID); err == nil && !origin.IsPermitted {
		return errNotPermitted
	}
	return err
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

// authorizeReading checks access, and logs event when the reader is not the packet's owner.
func (h *handler) authorizeReading(ctx context.Context, packetID uuid.UUID, event audit.Event) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err := tx.GetPacket(ctx, packetID)
		if err != nil || row.OwnerID == authorization.GetUserID(ctx) {
			return err
		}
		if err := RequireAccess(ctx, tx.Queries, packetID); err != nil {
			return err
		}
		event.TargetID = packetID
		return recordAction(ctx, tx, row, event)
	})
}
