package organization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

// NotifyOtherAdmins adds entry to the organization's Inbox for each admin but the caller.
func NotifyOtherAdmins(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, entry notification.Entry) error {
	adminIDs, err := tx.ListAdminUserIDs(ctx, organizationID)
	if err != nil {
		return err
	}
	entry.OrganizationID = &organizationID
	return notification.Create(ctx, tx, lo.Map(lo.Without(adminIDs, authorization.GetUserID(ctx)), func(adminID uuid.UUID, _ int) notification.Entry {
		entry.UserID = adminID
		return entry
	})...)
}
