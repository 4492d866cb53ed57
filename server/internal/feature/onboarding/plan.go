package onboarding

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/problem"
)

const maxPlanCount = 200

var (
	errEmptyPlan    = problem.NewFieldError("templateIds", "A plan needs a requirement set or at least one form.")
	errTooManyPlans = problem.New(http.StatusConflict, "too_many_plans",
		fmt.Sprintf("An organization can have %d plans. Delete one you no longer use.", maxPlanCount))
)

func (h *handler) ListOnboardingPlans(ctx context.Context, request ListOnboardingPlansRequestObject) (ListOnboardingPlansResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, err := h.Database.ListOnboardingPlans(ctx, request.ID)
	return ListOnboardingPlans200JSONResponse{Items: lo.Map(rows, func(row db.OnboardingPlanRecord, _ int) OnboardingPlan {
		return OnboardingPlan{ID: row.ID, Name: row.Name, RequirementSetID: row.RequirementSetID, TemplateIds: row.TemplateIds}
	})}, err
}

func (h *handler) PutOnboardingPlan(ctx context.Context, request PutOnboardingPlanRequestObject) (PutOnboardingPlanResponseObject, error) {
	input := request.Body
	plan := OnboardingPlan{ID: request.PlanID, Name: strings.TrimSpace(input.Name), RequirementSetID: input.RequirementSetID, TemplateIds: input.TemplateIds}
	return PutOnboardingPlan200JSONResponse(plan), h.changePlans(ctx, request.ID, func(tx *db.Tx) error {
		if err := checkPlanContents(ctx, tx, request.ID, plan); err != nil {
			return err
		}
		if err := storePlan(ctx, tx, request.ID, plan); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, TargetID: plan.ID, Action: "onboarding_plan.saved", Summary: "Saved an onboarding plan", Detail: plan.Name,
		})
	})
}

func (h *handler) DeleteOnboardingPlan(ctx context.Context, request DeleteOnboardingPlanRequestObject) (DeleteOnboardingPlanResponseObject, error) {
	return DeleteOnboardingPlan204Response{}, h.changePlans(ctx, request.ID, func(tx *db.Tx) error {
		name, err := tx.DeleteOnboardingPlan(ctx, db.DeleteOnboardingPlanParams{ID: request.PlanID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, TargetID: request.PlanID, Action: "onboarding_plan.deleted", Summary: "Deleted an onboarding plan", Detail: name,
		})
	})
}

// changePlans runs change for an admin, under the organization's lock.
func (h *handler) changePlans(ctx context.Context, organizationID uuid.UUID, change func(tx *db.Tx) error) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, organizationID); err != nil {
			return err
		}
		if err := organization.Lock(ctx, tx, organizationID); err != nil {
			return err
		}
		return change(tx)
	})
}

func checkPlanContents(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, plan OnboardingPlan) error {
	if plan.RequirementSetID != nil {
		if _, err := tx.GetRequirementSet(ctx, db.GetRequirementSetParams{ID: *plan.RequirementSetID, OrganizationID: organizationID}); err != nil {
			return err
		}
	} else if len(plan.TemplateIds) == 0 {
		return errEmptyPlan
	}
	_, err := form.ResolveTemplates(ctx, tx, organizationID, plan.TemplateIds...)
	return err
}

func storePlan(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, plan OnboardingPlan) error {
	params := db.UpsertOnboardingPlanParams{ID: plan.ID, OrganizationID: organizationID, Name: plan.Name, RequirementSetID: plan.RequirementSetID}
	if _, err := tx.UpsertOnboardingPlan(ctx, params); err != nil {
		return err
	}
	if planCount, err := tx.CountOnboardingPlans(ctx, organizationID); err != nil {
		return err
	} else if planCount > maxPlanCount {
		return errTooManyPlans
	}
	if err := tx.DeleteOnboardingPlanForms(ctx, plan.ID); err != nil {
		return err
	}
	return tx.CreateOnboardingPlanForms(ctx, db.CreateOnboardingPlanFormsParams{PlanID: plan.ID, TemplateIds: plan.TemplateIds})
}
