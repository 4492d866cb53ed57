package requirement

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/calendar"
)

// CreateChecklists assigns source to invited or active members of its organization, with a constant number of queries.
// For a member who already has it, only a given dueOn changes. It returns the members whose checklist changed.
// The caller authorizes.
func CreateChecklists(ctx context.Context, tx *db.Tx, source Source, members []db.MemberRecord, dueOn *calendar.Date) ([]db.MemberRecord, error) {
	membersByID := lo.KeyBy(members, func(member db.MemberRecord) uuid.UUID { return member.ID })
	params := db.UpsertChecklistsParams{MemberIds: lo.Keys(membersByID), FacilityID: source.FacilityID, DueOn: dueOn, Now: tx.Now}
	if source.FacilityID == nil {
		params.RequirementSetID = source.RequirementSetID
	}
	changed, err := tx.UpsertChecklists(ctx, params)
	if err != nil {
		return nil, err
	}
	changedMembers := lo.Map(changed, func(checklist db.Checklist, _ int) db.MemberRecord { return membersByID[checklist.MemberID] })
	return changedMembers, audit.RecordOrganizationEvents(ctx, tx, lo.Map(changed, func(checklist db.Checklist, _ int) audit.Event {
		return audit.Event{
			OrganizationID: source.OrganizationID, MemberID: checklist.MemberID, TargetID: checklist.ID,
			Action: "checklist.assigned", Summary: "Assigned a checklist", Detail: source.Name,
		}
	})...)
}

// AssignChecklist is CreateChecklists followed by a notification to each active member whose checklist changed.
func AssignChecklist(ctx context.Context, tx *db.Tx, source Source, members []db.MemberRecord, dueOn *calendar.Date) error {
	recipients, err := CreateChecklists(ctx, tx, source, members, dueOn)
	if err != nil || len(recipients) == 0 {
		return err
	}
	entry := notification.Entry{
		Kind: "request_checklist", Title: "Checklist: " + source.Name, Body: "See what " + recipients[0].OrganizationName + " needs from you.", Path: "/requirements",
	}
	if dueOn != nil {
		entry.Body += " It’s due " + dueOn.FormatForDisplay() + "."
	}
	return organization.NotifyMembers(ctx, tx, entry, recipients...)
}

func (h *handler) AssignChecklists(ctx context.Context, request AssignChecklistsRequestObject) (AssignChecklistsResponseObject, error) {
	input := request.Body
	return AssignChecklists204Response{}, h.changePolicy(ctx, request.ID, func(tx *db.Tx, policy Policy) error {
		source, err := policy.FindSource(GetSourceID(input.FacilityID, input.RequirementSetID))
		if err != nil {
			return err
		}
		members, err := authorization.ResolveMembers(ctx, tx.Queries, request.ID, input.MemberIds)
		if err != nil {
			return err
		}
		return AssignChecklist(ctx, tx, source, members, input.DueOn)
	})
}

func (h *handler) DeleteChecklist(ctx context.Context, request DeleteChecklistRequestObject) (DeleteChecklistResponseObject, error) {
	return DeleteChecklist204Response{}, h.changePolicy(ctx, request.ID, func(tx *db.Tx, policy Policy) error {
		deleted, err := tx.DeleteChecklist(ctx, db.DeleteChecklistParams{ID: request.ChecklistID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, MemberID: deleted.MemberID, TargetID: request.ChecklistID,
			Action: "checklist.removed", Summary: "Removed a checklist", Detail: policy.sourcesByID[deleted.SourceID].Name,
		})
	})
}
