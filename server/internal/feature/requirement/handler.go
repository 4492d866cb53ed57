// Package requirement owns requirement sets and checklists, and the one rule that matches credentials to them.
package requirement

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/problem"
)

const maxSetCount = 500

var errTooManySets = problem.New(http.StatusUnprocessableEntity, "too_many_sets", "An organization can have up to 500 requirement sets.")

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
	registry.PersonalData.ExemptTables("Belongs to the organization.", "requirement_sets", "requirement_items")
	const retentionReason = "The organization's decision about a membership that no longer names anyone."
	registry.PersonalData.AddTables(
		personaldata.Table{Name: "checklists", ExportCondition: organization.MemberExportCondition, DeletionException: retentionReason},
		personaldata.Table{Name: "requirement_waivers", ExportCondition: organization.MemberExportCondition, DeletionException: "Deleted when the membership ends."},
		personaldata.Table{Name: "requirement_selections", ExportCondition: organization.MemberExportCondition},
	)
}

func (h *handler) ListRequirementSets(ctx context.Context, request ListRequirementSetsRequestObject) (ListRequirementSetsResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	policy, err := LoadPolicy(ctx, h.Database.Queries, request.ID)
	items := lo.Map(policy.Sets, func(set Source, _ int) RequirementSet { return policy.convertSet(set) })
	return ListRequirementSets200JSONResponse{Items: items}, err
}

func (h *handler) PutRequirementSet(ctx context.Context, request PutRequirementSetRequestObject) (PutRequirementSetResponseObject, error) {
	if len(lo.FindDuplicatesBy(request.Body.Items, func(item RequirementItem) uuid.UUID { return item.ID })) > 0 {
		return nil, problem.NewFieldError("items", "An item appears twice.")
	}
	var stored RequirementSet
	err := h.changePolicy(ctx, request.ID, func(tx *db.Tx, policy Policy) error {
		previous, exists := policy.sourcesByID[request.SetID]
		if !exists && len(policy.Sets) >= maxSetCount {
			return errTooManySets
		}
		set, err := tx.UpsertRequirementSet(ctx, db.UpsertRequirementSetParams{ID: request.SetID, OrganizationID: request.ID, Name: strings.TrimSpace(request.Body.Name)})
		if err != nil {
			return err
		}
		if err := replaceItems(ctx, tx, set.ID, previous.Items, request.Body.Items); err != nil {
			return err
		}
		if policy, err = LoadPolicy(ctx, tx.Queries, request.ID); err != nil {
			return err
		}
		stored = policy.convertSet(policy.sourcesByID[set.ID])
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "requirement_set.saved", TargetID: set.ID, Summary: "Saved a requirement set", Detail: set.Name,
		})
	})
	return PutRequirementSet200JSONResponse(stored), err
}

func (h *handler) DeleteRequirementSet(ctx context.Context, request DeleteRequirementSetRequestObject) (DeleteRequirementSetResponseObject, error) {
	return DeleteRequirementSet204Response{}, h.changePolicy(ctx, request.ID, func(tx *db.Tx, policy Policy) error {
		// A facility that silently lost its set would show everyone as ready.
		if facilities := policy.listFacilitiesUsing(request.SetID); len(facilities) > 0 {
			return problem.New(http.StatusConflict, "set_in_use", facilities[0].Name+" uses this set. Give it another one first.")
		}
		// An onboarding that silently lost its set would complete without any credential.
		planNames, err := tx.ListPlanNamesUsingRequirementSet(ctx, db.ListPlanNamesUsingRequirementSetParams{OrganizationID: request.ID, RequirementSetID: request.SetID})
		if err != nil {
			return err
		}
		if len(planNames) > 0 {
			return problem.New(http.StatusConflict, "set_in_use", "The plan "+planNames[0]+" uses this set. Edit the plan and finish or remove its onboardings first.")
		}
		set, err := tx.DeleteRequirementSet(ctx, db.DeleteRequirementSetParams{ID: request.SetID, OrganizationID: request.ID})
		if err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: request.ID, Action: "requirement_set.deleted", TargetID: set.ID, Summary: "Deleted a requirement set", Detail: set.Name,
		})
	})
}

// changePolicy runs an admin's change while no other transaction can change the organization's requirements.
func (h *handler) changePolicy(ctx context.Context, organizationID uuid.UUID, change func(tx *db.Tx, policy Policy) error) error {
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := authorization.RequireAdmin(ctx, tx.Queries, organizationID); err != nil {
			return err
		}
		if err := organization.Lock(ctx, tx, organizationID); err != nil {
			return err
		}
		policy, err := LoadPolicy(ctx, tx.Queries, organizationID)
		if err != nil {
			return err
		}
		return change(tx, policy)
	})
}

// replaceItems recreates an item that now names another credential, which drops its waivers and selections.
func replaceItems(ctx context.Context, tx *db.Tx, setID uuid.UUID, previous []Item, items []RequirementItem) error {
	previousKinds := lo.SliceToMap(previous, func(item Item) (uuid.UUID, credentialKind) { return item.ID, item.kind })
	retainedIDs := lo.FilterMap(items, func(item RequirementItem, _ int) (uuid.UUID, bool) {
		return item.ID, previousKinds[item.ID] == identifyKind(string(item.Category), item.TitleMatch)
	})
	if err := tx.DeleteOtherRequirementItems(ctx, db.DeleteOtherRequirementItemsParams{RequirementSetID: setID, RetainedIds: retainedIDs}); err != nil {
		return err
	}
	encoded, err := json.Marshal(items)
	if err != nil {
		return err
	}
	rowCount, err := tx.UpsertRequirementItems(ctx, db.UpsertRequirementItemsParams{RequirementSetID: setID, Items: encoded})
	if err == nil && int(rowCount) != len(items) {
		return problem.ErrNotFound
	}
	return err
}

func (p Policy) listFacilitiesUsing(setID uuid.UUID) []Source {
	return lo.Filter(p.Facilities, func(facility Source, _ int) bool {
		return facility.RequirementSetID != nil && *facility.RequirementSetID == setID
	})
}
