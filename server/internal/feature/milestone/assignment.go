package milestone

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
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/problem"
)

var (
	errNotProgram = problem.New(http.StatusConflict, "not_a_program", "Only a training program can assign milestones.")
	errNotJoined  = problem.NewFieldError("memberIds", "A trainee has to accept the invitation before you can assign a milestone.")
)

func (h *handler) AssignMilestone(ctx context.Context, request AssignMilestoneRequestObject) (AssignMilestoneResponseObject, error) {
	input := *request.Body
	input.Title = strings.TrimSpace(input.Title)
	return AssignMilestone204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		program, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID)
		if err != nil {
			return err
		}
		if organization.OrganizationType(program.Type) != organization.OrganizationTypeProgram {
			return errNotProgram
		}
		members, err := authorization.ResolveMembers(ctx, tx.Queries, program.ID, input.MemberIds)
		if err != nil {
			return err
		}
		recipients, err := createAssignedMilestones(ctx, tx, program, input, members)
		if err != nil {
			return err
		}
		return announceAssignment(ctx, tx, program, input, recipients)
	})
}

// createAssignedMilestones returns the members who did not have the milestone yet.
func createAssignedMilestones(ctx context.Context, tx *db.Tx, program db.Organization, input MilestoneAssignment, members []db.MemberRecord) ([]db.MemberRecord, error) {
	params := db.CreateAssignedMilestonesParams{Title: input.Title, DueOn: input.DueOn, AssignedBy: program.Name, UpdatedAt: tx.Now}
	// The ids derive from the assignment's, so that a repeated request creates nothing.
	membersByMilestoneID := lo.KeyBy(members, func(member db.MemberRecord) uuid.UUID { return uuid.NewSHA1(input.ID, member.ID[:]) })
	for milestoneID, member := range membersByMilestoneID {
		if organization.MembershipStatus(member.Status) != organization.MembershipStatusActive {
			return nil, errNotJoined
		}
		params.Ids = append(params.Ids, milestoneID)
		params.OwnerIds = append(params.OwnerIds, lo.FromPtr(member.UserID))
	}
	createdIDs, err := tx.CreateAssignedMilestones(ctx, params)
	return lo.Map(createdIDs, func(id uuid.UUID, _ int) db.MemberRecord { return membersByMilestoneID[id] }), err
}

func announceAssignment(ctx context.Context, tx *db.Tx, program db.Organization, input MilestoneAssignment, recipients []db.MemberRecord) error {
	events := lo.Map(recipients, func(member db.MemberRecord, _ int) audit.Event {
		return audit.Event{
			OrganizationID: program.ID, MemberID: member.ID, Action: "milestone.assigned", TargetID: input.ID,
			Summary: "Assigned a milestone", Detail: input.Title,
		}
	})
	if err := audit.RecordOrganizationEvents(ctx, tx, events...); err != nil {
		return err
	}
	entry := notification.Entry{Kind: "milestone_assigned", Title: program.Name + " assigned a milestone", Body: input.Title, Path: "/milestones"}
	if input.DueOn != nil {
		entry.Body += " · Due " + input.DueOn.FormatForDisplay()
	}
	return organization.NotifyMembers(ctx, tx, entry, recipients...)
}
