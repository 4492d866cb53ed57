package organization

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/problem"
)

const minResendInterval = 5 * time.Minute

var errSentRecently = problem.New(http.StatusTooManyRequests, "sent_recently", "This invitation was just sent. Try again in a few minutes.")

// Invitations is the outcome of CreateInvitations.
type Invitations struct {
	// MembersByEmail has an entry for every requested address, normalized.
	MembersByEmail map[string]db.MemberRecord
	// CreatedIDs omits the addresses that were already invited or active.
	CreatedIDs []uuid.UUID
}

// CreateInvitations invites the addresses that are not yet invited or active, with a constant number of queries.
// The caller authorizes, and validates the addresses.
func CreateInvitations(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, emails []string, role MemberRole) (Invitations, error) {
	if err := Lock(ctx, tx, organizationID); err != nil {
		return Invitations{}, err
	}
	emails = lo.Uniq(lo.Map(emails, func(email string, _ int) string { return account.NormalizeEmail(email) }))
	existing, err := findMembersByEmail(ctx, tx.Queries, organizationID, emails)
	if err != nil {
		return Invitations{}, err
	}
	newEmails := lo.Without(emails, lo.Keys(existing)...)
	reinvitedIDs, err := tx.ReinviteFormerMembers(ctx, db.ReinviteFormerMembersParams{OrganizationID: organizationID, Emails: newEmails, Role: string(role), Now: tx.Now})
	if err != nil {
		return Invitations{}, err
	}
	createdIDs, err := tx.CreateInvitations(ctx, db.CreateInvitationsParams{OrganizationID: organizationID, Emails: newEmails, Role: string(role), Now: tx.Now})
	if err != nil {
		return Invitations{}, err
	}
	createdIDs = append(createdIDs, reinvitedIDs...)
	if err := enqueueInvitations(ctx, tx, organizationID, createdIDs...); err != nil {
		return Invitations{}, err
	}
	members, err := findMembersByEmail(ctx, tx.Queries, organizationID, emails)
	return Invitations{MembersByEmail: members, CreatedIDs: createdIDs}, err
}

func (h *handler) InviteMembers(ctx context.Context, request InviteMembersRequestObject) (InviteMembersResponseObject, error) {
	var invitations Invitations
	err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		invitations, err = CreateInvitations(ctx, tx, request.ID, request.Body.Emails, lo.FromPtrOr(request.Body.Role, MemberRoleMember))
		return err
	})
	memberIDs := lo.Map(request.Body.Emails, func(email string, _ int) uuid.UUID {
		return invitations.MembersByEmail[account.NormalizeEmail(email)].ID
	})
	return InviteMembers200JSONResponse{MemberIds: lo.Uniq(memberIDs), InvitedCount: len(invitations.CreatedIDs)}, err
}

func (h *handler) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	return ResendInvitation204Response{}, h.transactExclusively(ctx, request.ID, func(tx *db.Tx) error {
		member, err := authorization.RequireManagedMember(ctx, tx.Queries, request.ID, request.MemberID)
		switch {
		case err != nil:
			return err
		case MembershipStatus(member.Status) != MembershipStatusInvited:
			return problem.ErrNotFound
		case tx.Now.Sub(member.InvitedAt) < minResendInterval:
			return errSentRecently
		}
		if err := tx.SetInvitationTime(ctx, db.SetInvitationTimeParams{ID: member.ID, InvitedAt: tx.Now}); err != nil {
			return err
		}
		return enqueueInvitations(ctx, tx, request.ID, member.ID)
	})
}

// buildInvitationPath returns the app's deep link to an invitation.
func buildInvitationPath(memberID uuid.UUID) string {
	return "/memberships/" + memberID.String()
}

func findMembersByEmail(ctx context.Context, queries *db.Queries, organizationID uuid.UUID, emails []string) (map[string]db.MemberRecord, error) {
	members, err := queries.ListMembersByEmail(ctx, db.ListMembersByEmailParams{OrganizationID: organizationID, Emails: emails})
	return lo.KeyBy(members, func(member db.MemberRecord) string { return member.Email }), err
}

func enqueueInvitations(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, memberIDs ...uuid.UUID) error {
	jobs := lo.Map(memberIDs, func(id uuid.UUID, _ int) river.JobArgs { return sendInvitationArgs{MemberID: id} })
	if err := tx.EnqueueJobs(ctx, jobs...); err != nil {
		return err
	}
	invitees, err := tx.ListRegisteredInvitees(ctx, memberIDs)
	if err != nil {
		return err
	}
	err = notification.Create(ctx, tx, lo.Map(invitees, func(invitee db.ListRegisteredInviteesRow, _ int) notification.Entry {
		return notification.Entry{
			UserID: invitee.UserID, Kind: "invitation", Title: invitee.OrganizationName + " invited you",
			Body: "Nothing is shared until you accept and choose what it sees.", Path: buildInvitationPath(invitee.ID), SkipEmail: true,
		}
	})...)
	if err != nil {
		return err
	}
	return audit.RecordOrganizationEvents(ctx, tx, lo.Map(memberIDs, func(id uuid.UUID, _ int) audit.Event {
		return audit.Event{OrganizationID: organizationID, MemberID: id, Action: "invitation.sent", Summary: "Sent an invitation"}
	})...)
}
