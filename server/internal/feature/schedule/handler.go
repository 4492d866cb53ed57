// Package schedule owns shifts, facility assignments and the calendar feed, and checks them against facility eligibility.
package schedule

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/httpserver"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	registry.Router.Get("/calendar/{token}/shifts.ics", httpserver.HandleErrors(h.downloadFeed))
	const retentionReason = "The organization keeps its schedule, without the member's name."
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "shifts", ExportCondition: organization.MemberExportCondition, DeletionException: retentionReason},
		personaldata.Table{Name: "facility_assignments", ExportCondition: organization.MemberExportCondition, DeletionException: retentionReason},
		personaldata.Table{Name: "calendar_feeds", ExportCondition: "owner_id = $1", OmittedColumns: []string{"token_hash"}},
	)
	registry.PersonalData.AddDeletionHook(func(ctx context.Context, tx *db.Tx, user db.User) error { return tx.DeleteCalendarFeed(ctx, user.ID) })
}

// TransactAsAdmin runs an admin's change while no other admin can change the organization or its schedule.
func TransactAsAdmin(ctx context.Context, store *db.Store, organizationID uuid.UUID, change func(tx *db.Tx, administered db.Organization) error) error {
	return store.Transact(ctx, func(tx *db.Tx) error {
		administered, err := authorization.RequireAdmin(ctx, tx.Queries, organizationID)
		if err != nil {
			return err
		}
		if err := organization.Lock(ctx, tx, organizationID); err != nil {
			return err
		}
		return change(tx, administered)
	})
}

// RequireVisibleShift returns a shift to the admins of its organization and to its member.
// A former member still sees the shifts that they worked.
func RequireVisibleShift(ctx context.Context, queries *db.Queries, shiftID uuid.UUID) (db.ShiftRecord, error) {
	shift, err := queries.GetShift(ctx, shiftID)
	if err != nil {
		return shift, err
	}
	isOwn := shift.UserID != nil && *shift.UserID == authorization.GetUserID(ctx)
	if isOwn && (isActive(shift.MemberStatus) || shift.HasPunch) {
		return shift, nil
	}
	_, err = authorization.RequireAdmin(ctx, queries, shift.OrganizationID)
	return shift, err
}

func isActive(membershipStatus string) bool {
	return organization.MembershipStatus(membershipStatus) == organization.MembershipStatusActive
}
