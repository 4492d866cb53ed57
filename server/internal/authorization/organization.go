package authorization

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

var (
	errSelfReview      = problem.New(http.StatusForbidden, "self_review", "Another admin has to review your own records.")
	errTwoStepRequired = problem.New(http.StatusForbidden, "two_step_required", "This organization requires two-step sign-in. Turn it on in Settings.")
)

// RequireAdmin returns the organization, or a not-found error unless the caller is one of its admins.
// It also enforces the organization's policy on two-step sign-in.
func RequireAdmin(ctx context.Context, queries *db.Queries, organizationID uuid.UUID) (db.Organization, error) {
	organization, err := queries.GetAdministeredOrganization(ctx, db.GetAdministeredOrganizationParams{ID: organizationID, UserID: GetUserID(ctx)})
	if err != nil || !organization.RequiresTwoStep {
		return organization, err
	}
	hasTwoStep, err := queries.IsTwoStepEnabled(ctx, GetUserID(ctx))
	if err == nil && !hasTwoStep {
		return db.Organization{}, errTwoStepRequired
	}
	return organization, err
}

// RequireMember returns the caller's active membership of the organization, in either role.
func RequireMember(ctx context.Context, queries *db.Queries, organizationID uuid.UUID) (db.MemberRecord, error) {
	return queries.GetActiveMember(ctx, db.GetActiveMemberParams{OrganizationID: organizationID, UserID: GetUserID(ctx)})
}

// RequireOwnMembership returns the membership if it is active and the caller's.
func RequireOwnMembership(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (db.MemberRecord, error) {
	member, err := queries.GetMember(ctx, memberID)
	if err == nil && (member.Status != "active" || !IsCaller(ctx, member)) {
		return db.MemberRecord{}, problem.ErrNotFound
	}
	return member, err
}

// RequireManagedMember returns a member, in any status, of an organization that the caller administers.
func RequireManagedMember(ctx context.Context, queries *db.Queries, organizationID, memberID uuid.UUID) (db.MemberRecord, error) {
	if _, err := RequireAdmin(ctx, queries, organizationID); err != nil {
		return db.MemberRecord{}, err
	}
	member, err := queries.GetMember(ctx, memberID)
	if err == nil && member.OrganizationID != organizationID {
		return db.MemberRecord{}, problem.ErrNotFound
	}
	return member, err
}

// ResolveMembers checks member ids from a request body: each must be invited to or active in the organization.
// It does not check the caller.
func ResolveMembers(ctx context.Context, queries *db.Queries, organizationID uuid.UUID, memberIDs []uuid.UUID) ([]db.MemberRecord, error) {
	members, err := queries.ListMembersByID(ctx, db.ListMembersByIDParams{OrganizationID: organizationID, Ids: memberIDs})
	if err != nil {
		return nil, err
	}
	if lo.CountBy(members, func(member db.MemberRecord) bool { return member.Status != "removed" }) != len(lo.Uniq(memberIDs)) {
		return nil, problem.ErrNotFound
	}
	return members, nil
}

// CanReview reports whether the calling admin may review member's records: their own only as the sole admin.
func CanReview(ctx context.Context, queries *db.Queries, member db.MemberRecord) (bool, error) {
	if !IsCaller(ctx, member) {
		return true, nil
	}
	adminIDs, err := queries.ListAdminUserIDs(ctx, member.OrganizationID)
	return len(adminIDs) == 1, err
}

// RequireReviewer refuses the request unless CanReview.
func RequireReviewer(ctx context.Context, queries *db.Queries, member db.MemberRecord) error {
	canReview, err := CanReview(ctx, queries, member)
	if err == nil && !canReview {
		return errSelfReview
	}
	return err
}

// IsCaller reports whether member is the caller's own membership.
func IsCaller(ctx context.Context, member db.MemberRecord) bool {
	return lo.FromPtr(member.UserID) == GetUserID(ctx)
}
