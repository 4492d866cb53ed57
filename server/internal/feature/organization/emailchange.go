package organization

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
)

// RetainInvitations keeps the invitations to the user's current address available to them. Call it before the address changes.
func RetainInvitations(ctx context.Context, tx *db.Tx, userID uuid.UUID) error {
	return tx.SetInviteeByEmail(ctx, userID)
}
