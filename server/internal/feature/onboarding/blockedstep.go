package onboarding

import (
	"context"
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/platform/problem"
)

var errOnlyStep = problem.New(http.StatusConflict, "only_step", "This is the only step. Remove the onboarding instead.")

// listBlockedSteps returns the steps that the member cannot do. They count as unfinished until an admin restores
// or waives them, so that cancelling a form or removing a checklist never completes an onboarding.
func (p progress) listBlockedSteps() []BlockedOnboardingStep {
	steps := []BlockedOnboardingStep{}
	if p.row.CompletedAt != nil {
		return steps
	}
	if p.requirementSet != nil && len(p.results) == 0 {
		reason := lo.Ternary(p.checklist == nil, BlockedStepReasonChecklistRemoved, BlockedStepReasonChecklistEmpty)
		steps = append(steps, BlockedOnboardingStep{ID: p.requirementSet.ID, Title: p.requirementSet.Name, Reason: reason})
	}
	for _, form := range p.listForms(memberrequest.MemberRequestStateCancelled) {
		steps = append(steps, BlockedOnboardingStep{ID: form.RequestID, Title: form.Title, Reason: BlockedStepReasonFormCancelled, TemplateID: form.TemplateID})
	}
	return steps
}

func (h *handler) WaiveOnboardingStep(ctx context.Context, request WaiveOnboardingStepRequestObject) (WaiveOnboardingStepResponseObject, error) {
	return WaiveOnboardingStep204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, member, err := lockOnboardingAsAdmin(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		evaluated, err := loadProgress(ctx, tx.Queries, tx.Now, row)
		if err != nil {
			return err
		}
		current := evaluated[0]
		step, isBlocked := lo.Find(current.listBlockedSteps(), func(step BlockedOnboardingStep) bool { return step.ID == request.StepID })
		switch {
		case !isBlocked:
			return problem.ErrNotFound
		case current.buildSummary().StepCount == 1:
			return errOnlyStep
		case step.Reason == BlockedStepReasonFormCancelled:
			err = tx.DeleteOnboardingRequest(ctx, db.DeleteOnboardingRequestParams{OnboardingID: row.ID, RequestID: step.ID})
		default:
			err = tx.ClearOnboardingRequirementSet(ctx, row.ID)
		}
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: member.OrganizationID, MemberID: member.ID, TargetID: row.ID,
			Action: "onboarding.step_waived", Summary: "Waived an onboarding step", Detail: step.Title,
		})
	})
}
