package organization

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/paging"
	"capnora.app/server/internal/platform/problem"
)

var (
	errOwnerRequired = problem.New(http.StatusConflict, "owner_required", "The owner has to transfer ownership or close the organization first.")
	errNotJoined     = problem.New(http.StatusConflict, "not_joined", "This person isn’t an active member.")
)

// roleChanges holds the text of the audit event and of the member's notification, by new role.
var roleChanges = map[MemberRole]struct{ summary, titlePrefix, body string }{
	MemberRoleAdmin:  {"Gave admin access", "You’re now an admin of ", "Switch to its workspace at the top of More."},
	MemberRoleMember: {"Removed admin access", "You’re no longer an admin of ", "You’re still a member, and what you share hasn’t changed."},
}

// NameKey is the paging key of a list in member name order.
type NameKey struct {
	Name string
	ID   uuid.UUID
}

func (h *handler) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	params := request.Params
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.MemberRecord, NameKey]{
		Cursor: params.Cursor,
		Limit:  params.Limit,
		GetKey: func(row db.MemberRecord) NameKey { return NameKey{Name: row.Name, ID: row.ID} },
		ListRows: func(after NameKey, rowLimit int) ([]db.MemberRecord, error) {
			return h.Database.ListMembers(ctx, db.ListMembersParams{
				OrganizationID: request.ID, Status: string(lo.FromPtrOr(params.Status, MembershipStatusActive)), Role: (*string)(params.Role),
				Search: strings.TrimSpace(lo.FromPtr(params.Search)), AfterName: after.Name, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	})
	items := lo.Map(rows, func(row db.MemberRecord, _ int) Member { return ConvertMember(row) })
	return ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) UpdateMember(ctx context.Context, request UpdateMemberRequestObject) (UpdateMemberResponseObject, error) {
	return UpdateMember204Response{}, h.changeMember(ctx, request.ID, request.MemberID, func(tx *db.Tx, member db.MemberRecord) error {
		if MembershipStatus(member.Status) != MembershipStatusActive {
			return errNotJoined
		}
		if MemberRole(member.Role) == request.Body.Role {
			return nil
		}
		if err := tx.SetMemberRole(ctx, db.SetMemberRoleParams{ID: member.ID, Role: string(request.Body.Role)}); err != nil {
			return err
		}
		change := roleChanges[request.Body.Role]
		entry := notification.Entry{Kind: "member_role", Title: change.titlePrefix + member.OrganizationName, Body: change.body, Path: "/memberships"}
		if err := NotifyMembers(ctx, tx, entry, member); err != nil {
			return err
		}
		return recordMemberEvent(ctx, tx, member, "member.role_changed", change.summary)
	})
}

func (h *handler) TransferOwnership(ctx context.Context, request TransferOwnershipRequestObject) (TransferOwnershipResponseObject, error) {
	return TransferOwnership204Response{}, h.changeMember(ctx, request.ID, request.Body.MemberID, func(tx *db.Tx, member db.MemberRecord) error {
		owner, err := requireOwner(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if MembershipStatus(member.Status) != MembershipStatusActive {
			return errNotJoined
		}
		if err := tx.SetMemberRole(ctx, db.SetMemberRoleParams{ID: owner.ID, Role: string(MemberRoleAdmin)}); err != nil {
			return err
		}
		if err := tx.SetMemberRole(ctx, db.SetMemberRoleParams{ID: member.ID, Role: string(MemberRoleAdmin), IsOwner: true}); err != nil {
			return err
		}
		entry := notification.Entry{
			Kind: "member_owner", Title: "You now own " + member.OrganizationName, Body: owner.Name + " transferred it to you.",
			Path: "/memberships", SubjectID: owner.UserID,
		}
		if err := NotifyMembers(ctx, tx, entry, member); err != nil {
			return err
		}
		return recordMemberEvent(ctx, tx, member, "organization.transferred", "Transferred ownership")
	})
}

func (h *handler) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	return RemoveMember204Response{}, h.changeMember(ctx, request.ID, request.MemberID, func(tx *db.Tx, member db.MemberRecord) error {
		switch MembershipStatus(member.Status) {
		case MembershipStatusInvited:
			return endMembership(ctx, tx, member, "invitation.canceled", "Canceled an invitation")
		case MembershipStatusActive:
			entry := notification.Entry{Kind: "member_removed", Title: "You’re no longer in " + member.OrganizationName, Body: "It can’t see your credentials anymore.", Path: "/memberships"}
			if err := NotifyMembers(ctx, tx, entry, member); err != nil {
				return err
			}
			return endMembership(ctx, tx, member, "member.removed", "Removed a member")
		default:
			return nil
		}
	})
}

// changeMember runs an admin's change to a member other than the owner.
func (h *handler) changeMember(ctx context.Context, organizationID, memberID uuid.UUID, change func(tx *db.Tx, member db.MemberRecord) error) error {
	return h.transactExclusively(ctx, organizationID, func(tx *db.Tx) error {
		member, err := authorization.RequireManagedMember(ctx, tx.Queries, organizationID, memberID)
		if err != nil {
			return err
		}
		if member.IsOwner {
			return errOwnerRequired
		}
		return change(tx, member)
	})
}

// endMembership ends all sharing. It deletes a membership that was never accepted, and keeps any other as removed.
func endMembership(ctx context.Context, tx *db.Tx, member db.MemberRecord, action, summary string) error {
	if err := recordMemberEvent(ctx, tx, member, action, summary); err != nil {
		return err
	}
	if member.JoinedAt == nil {
		return tx.DeleteMembership(ctx, member.ID)
	}
	if err := tx.EndMembership(ctx, member.ID); err != nil {
		return err
	}
	return tx.RevokeUnpermittedLinks(ctx, db.RevokeUnpermittedLinksParams{MemberID: member.ID, Now: tx.Now})
}

func recordMemberEvent(ctx context.Context, tx *db.Tx, member db.MemberRecord, action, summary string) error {
	return audit.RecordOrganizationEvents(ctx, tx, audit.Event{OrganizationID: member.OrganizationID, MemberID: member.ID, Action: action, Summary: summary})
}
