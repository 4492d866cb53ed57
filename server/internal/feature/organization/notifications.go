package organization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

// NotifyMembers sends entry to the personal Inbox of each member who is active.
func NotifyMembers(ctx context.Context, tx *db.Tx, entry notification.Entry, members ...db.MemberRecord) error {
	return notification.Create(ctx, tx, lo.FilterMap(members, func(member db.MemberRecord, _ int) (notification.Entry, bool) {
		entry.UserID = lo.FromPtr(member.UserID)
		return entry, MembershipStatus(member.Status) == MembershipStatusActive
	})...)
}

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
