package organization

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/problem"
)

var errAlreadyMember = problem.New(http.StatusConflict, "already_member", "You already belong to this organization, so you can decline this invitation.")

// endUserMemberships ends all of a user's sharing when their account is deleted. It refuses while they own an organization.
func endUserMemberships(ctx context.Context, tx *db.Tx, user db.User) error {
	rows, err := tx.ListUserMemberships(ctx, user.ID)
	if err != nil {
		return err
	}
	for _, row := range rows {
		member, err := lockMember(ctx, tx, row.Membership)
		if err != nil {
			return err
		}
		if member.IsOwner {
			return problem.New(errOwnerRequired.Status, errOwnerRequired.Code, "You own "+member.OrganizationName+". Transfer ownership or close it first.")
		}
		if err := leaveOrganization(ctx, tx, member); err != nil {
			return err
		}
	}
	return tx.ClearInviteEmails(ctx, user.ID)
}

func (h *handler) ListMemberships(ctx context.Context, _ ListMembershipsRequestObject) (ListMembershipsResponseObject, error) {
	rows, err := h.Database.ListUserMemberships(ctx, authorization.GetUserID(ctx))
	items := lo.Map(rows, func(row db.ListUserMembershipsRow, _ int) Membership { return convertMembership(row) })
	return ListMemberships200JSONResponse{Items: items}, err
}

func (h *handler) AcceptInvitation(ctx context.Context, request AcceptInvitationRequestObject) (AcceptInvitationResponseObject, error) {
	return AcceptInvitation204Response{}, h.changeOwnMembership(ctx, request.ID, func(tx *db.Tx, member db.MemberRecord) error {
		if MembershipStatus(member.Status) == MembershipStatusActive {
			return nil
		}
		if _, err := authorization.RequireMember(ctx, tx.Queries, member.OrganizationID); err == nil {
			return errAlreadyMember
		} else if !db.IsNoRows(err) {
			return err
		}
		if err := tx.AcceptInvitation(ctx, db.AcceptInvitationParams{ID: member.ID, UserID: authorization.GetUserID(ctx), Now: tx.Now}); err != nil {
			return err
		}
		return recordMemberEvent(ctx, tx, member, "invitation.accepted", "Joined the organization")
	})
}

func (h *handler) EndMembership(ctx context.Context, request EndMembershipRequestObject) (EndMembershipResponseObject, error) {
	return EndMembership204Response{}, h.changeOwnMembership(ctx, request.ID, func(tx *db.Tx, member db.MemberRecord) error {
		if member.IsOwner {
			return errOwnerRequired
		}
		entry := buildDepartureNotification(member)
		entry.SubjectID = new(authorization.GetUserID(ctx))
		if err := NotifyOtherAdmins(ctx, tx, member.OrganizationID, entry); err != nil {
			return err
		}
		return leaveOrganization(ctx, tx, member)
	})
}

// buildDepartureNotification names a declined invitation by its address, which is all that the admins know of it.
func buildDepartureNotification(member db.MemberRecord) notification.Entry {
	organizationPath := "/organizations/" + member.OrganizationID.String()
	if MembershipStatus(member.Status) == MembershipStatusInvited {
		return notification.Entry{
			Kind: "invitation_declined", Title: member.Email + " declined your invitation", Body: "You can invite them again from the roster.",
			Path: organizationPath + "/roster",
		}
	}
	return notification.Entry{
		Kind: "member_left", Title: member.Name + " left " + member.OrganizationName, Body: "Their credentials are no longer shared. Check anything you scheduled for them.",
		Path: organizationPath + "/members/" + member.ID.String(),
	}
}

// changeOwnMembership runs change on one of the caller's memberships or invitations, and marks the invitation as read.
func (h *handler) changeOwnMembership(ctx context.Context, memberID uuid.UUID, change func(tx *db.Tx, member db.MemberRecord) error) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, err := findOwnMembership(ctx, tx.Queries, memberID)
		if err != nil {
			return err
		}
		member, err := lockMember(ctx, tx, row.Membership)
		if err != nil {
			return err
		}
		if MembershipStatus(member.Status) == MembershipStatusRemoved {
			return problem.ErrNotFound
		}
		if err := change(tx, member); err != nil {
			return err
		}
		return notification.MarkPathRead(ctx, tx, buildInvitationPath(memberID))
	})
}

func findOwnMembership(ctx context.Context, queries *db.Queries, memberID uuid.UUID) (db.ListUserMembershipsRow, error) {
	rows, err := queries.ListUserMemberships(ctx, authorization.GetUserID(ctx))
	row, exists := lo.Find(rows, func(row db.ListUserMembershipsRow) bool { return row.Membership.ID == memberID })
	if err == nil && !exists {
		return row, problem.ErrNotFound
	}
	return row, err
}

// lockMember returns the membership as it is once no admin can change it.
func lockMember(ctx context.Context, tx *db.Tx, membership db.Membership) (db.MemberRecord, error) {
	if err := Lock(ctx, tx, membership.OrganizationID); err != nil {
		return db.MemberRecord{}, err
	}
	return tx.GetMember(ctx, membership.ID)
}

func leaveOrganization(ctx context.Context, tx *db.Tx, member db.MemberRecord) error {
	if MembershipStatus(member.Status) == MembershipStatusInvited {
		return endMembership(ctx, tx, member, "invitation.declined", "Declined an invitation")
	}
	return endMembership(ctx, tx, member, "member.left", "Left the organization")
}
