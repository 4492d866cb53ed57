package packet

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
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
