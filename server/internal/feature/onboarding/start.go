package onboarding

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/platform/problem"
)

var errPlanEmptied = problem.NewFieldError("planId", "This plan’s forms and requirements were deleted. Edit the plan first.")

func (h *handler) StartOnboardings(ctx context.Context, request StartOnboardingsRequestObject) (StartOnboardingsResponseObject, error) {
	input := request.Body
	onboardingIDs := []uuid.UUID{}
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		batch, err := memberrequest.PrepareBatch(ctx, tx, request.ID, input.MemberIds, input.DueOn)
		if err != nil {
			return err
		}
		plan, err := tx.GetOnboardingPlan(ctx, db.GetOnboardingPlanParams{ID: input.PlanID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		startedMemberIDs, err := tx.ListMemberIDsWithPlan(ctx, db.ListMemberIDsWithPlanParams{PlanID: plan.ID, MemberIds: input.MemberIds})
		if err != nil {
			return err
		}
		if batch.Members = lo.WithoutBy(batch.Members, getMemberID, startedMemberIDs...); len(batch.Members) == 0 {
			return nil
		}
		if err := assignPlanContents(ctx, tx, plan, batch); err != nil {
			return err
		}
		onboardingIDs, err = createOnboardings(ctx, tx, plan, batch)
		return err
	})
	return StartOnboardings200JSONResponse{OnboardingIds: onboardingIDs}, err
}

func assignPlanContents(ctx context.Context, tx *db.Tx, plan db.OnboardingPlanRecord, batch memberrequest.Batch) error {
	if plan.RequirementSetID == nil && len(plan.TemplateIds) == 0 {
		return errPlanEmptied
	}
	templates, err := form.ResolveTemplates(ctx, tx, plan.OrganizationID, plan.TemplateIds...)
	if err != nil {
		return err
	}
	for _, template := range templates {
		if _, err := memberrequest.AssignForm(ctx, tx, batch, template); err != nil {
			return err
		}
	}
	if plan.RequirementSetID == nil {
		return nil
	}
	policy, err := requirement.LoadPolicy(ctx, tx.Queries, plan.OrganizationID)
	if err != nil {
		return err
	}
	source, err := policy.FindSource(*plan.RequirementSetID)
	if err != nil {
		return err
	}
	_, err = requirement.CreateChecklists(ctx, tx, source, batch.Members, batch.DueOn)
	return err
}

// createOnboardings links each member's open forms, including those assigned before the plan.
func createOnboardings(ctx context.Context, tx *db.Tx, plan db.OnboardingPlanRecord, batch memberrequest.Batch) ([]uuid.UUID, error) {
	membersByID := lo.KeyBy(batch.Members, getMemberID)
	created, err := tx.CreateOnboardings(ctx, db.CreateOnboardingsParams{PlanID: plan.ID, MemberIds: lo.Keys(membersByID), DueOn: batch.DueOn, Now: tx.Now})
	if err != nil {
		return nil, err
	}
	var ids []uuid.UUID
	var entries []notification.Entry
	var events []audit.Event
	for _, row := range created {
		ids = append(ids, row.ID)
		events = append(events, audit.Event{
			OrganizationID: plan.OrganizationID, MemberID: row.MemberID, TargetID: row.ID,
			Action: "onboarding.started", Summary: "Started onboarding", Detail: plan.Name,
		})
		if member := membersByID[row.MemberID]; isActive(member) {
			entries = append(entries, notification.Entry{
				UserID: *member.UserID, Kind: "request_onboarding", Title: "Get started with " + member.OrganizationName,
				Body: "Everything for " + plan.Name + " is in one checklist.", Path: formatMemberPath(row.ID),
			})
		}
	}
	if err := tx.LinkOpenFormRequests(ctx, db.LinkOpenFormRequestsParams{Ids: ids, TemplateIds: plan.TemplateIds}); err != nil {
		return nil, err
	}
	if err := notification.Create(ctx, tx, entries...); err != nil {
		return nil, err
	}
	return ids, audit.RecordOrganizationEvents(ctx, tx, events...)
}
