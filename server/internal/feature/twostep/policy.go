package twostep

import (
	"context"
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

var errCallerNotEnrolled = problem.New(http.StatusConflict, "two_step_off", "Turn on two-step sign-in for your own account first.")

func (h *handler) GetTwoStepPolicy(ctx context.Context, request GetTwoStepPolicyRequestObject) (GetTwoStepPolicyResponseObject, error) {
	organization, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	rows, err := h.Database.ListAdminTwoStepStates(ctx, request.ID)
	admins := lo.Map(rows, func(row db.ListAdminTwoStepStatesRow, _ int) AdminTwoStepState {
		return AdminTwoStepState{ID: row.ID, Name: row.Name, IsEnabled: row.IsEnabled}
	})
	return GetTwoStepPolicy200JSONResponse{IsRequired: organization.RequiresTwoStep, Admins: admins}, err
}

func (h *handler) PutTwoStepPolicy(ctx context.Context, request PutTwoStepPolicyRequestObject) (PutTwoStepPolicyResponseObject, error) {
	isRequired := request.Body.IsRequired
	return PutTwoStepPolicy204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		isEnrolled, err := tx.IsTwoStepEnabled(ctx, authorization.GetUserID(ctx))
		if err != nil {
			return err
		}
		if isRequired && !isEnrolled {
			return errCallerNotEnrolled
		}
		if err := tx.SetTwoStepRequirement(ctx, db.SetTwoStepRequirementParams{ID: request.ID, RequiresTwoStep: isRequired}); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "organization.two_step_policy_changed",
			Summary: lo.Ternary(isRequired, "Required two-step sign-in of admins", "Made two-step sign-in optional"),
		})
	})
}
