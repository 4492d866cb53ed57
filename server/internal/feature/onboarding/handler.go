// Package onboarding owns onboarding plans, and each member's progress through one.
package onboarding

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/paging"
)

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	feature.AddPeriodicJob(registry, completionInterval, h.recordCompletions)
	registry.PersonalData.ExemptTables("Belongs to the organization.", "onboarding_plans", "onboarding_plan_forms", "onboarding_requests")
	registry.PersonalData.AddTables(personaldata.Table{
		Name: "onboardings", ExportCondition: organization.MemberExportCondition, DeletionException: "The organization keeps which plan it assigned.",
	})
}

func (h *handler) ListOrganizationOnboardings(ctx context.Context, request ListOrganizationOnboardingsRequestObject) (ListOrganizationOnboardingsResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.Onboarding, uuid.UUID]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.Onboarding) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.Onboarding, error) {
			return h.Database.ListOrganizationOnboardings(ctx, db.ListOrganizationOnboardingsParams{
				OrganizationID: request.ID, MemberID: request.Params.MemberID, AfterID: afterID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	items, err := h.loadSummaries(ctx, rows)
	return ListOrganizationOnboardings200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) ListOwnOnboardings(ctx context.Context, _ ListOwnOnboardingsRequestObject) (ListOwnOnboardingsResponseObject, error) {
	rows, err := h.Database.ListOnboardingsOfUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items, err := h.loadSummaries(ctx, rows)
	return ListOwnOnboardings200JSONResponse{Items: items}, err
}

func (h *handler) GetOnboarding(ctx context.Context, request GetOnboardingRequestObject) (GetOnboardingResponseObject, error) {
	var detail OnboardingDetail
	err := h.Database.ReadSnapshot(ctx, func(queries *db.Queries) error {
		row, member, err := getOnboardingWithMember(ctx, queries, request.ID)
		if err != nil {
			return err
		}
		if !isActive(member) || !authorization.IsCaller(ctx, member) {
			if _, err := authorization.RequireAdmin(ctx, queries, member.OrganizationID); err != nil {
				return err
			}
		}
		detail, err = loadDetail(ctx, queries, h.Clock.Now(), row)
		return err
	})
	return GetOnboarding200JSONResponse(detail), err
}

func (h *handler) DeleteOnboarding(ctx context.Context, request DeleteOnboardingRequestObject) (DeleteOnboardingResponseObject, error) {
	return DeleteOnboarding204Response{}, h.Database.Transact(ctx, func(tx *db.Tx) error {
		row, member, err := lockOnboardingAsAdmin(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		requestIDs, err := tx.ListExclusiveOnboardingRequestIDs(ctx, db.ListExclusiveOnboardingRequestIDsParams{ID: row.ID, MemberID: member.ID})
		if err != nil {
			return err
		}
		if err := memberrequest.CancelRequests(ctx, tx, requestIDs...); err != nil {
			return err
		}
		if err := tx.DeleteOnboarding(ctx, row.ID); err != nil {
			return err
		}
		return audit.RecordOrganizationEvents(ctx, tx, audit.Event{
			OrganizationID: member.OrganizationID, MemberID: member.ID, TargetID: row.ID,
			Action: "onboarding.removed", Summary: "Removed an onboarding", Detail: row.PlanName,
		})
	})
}

func (h *handler) loadSummaries(ctx context.Context, rows []db.Onboarding) ([]Onboarding, error) {
	evaluated, err := loadProgress(ctx, h.Database.Queries, h.Clock.Now(), rows...)
	return lo.Map(evaluated, func(current progress, _ int) Onboarding { return current.buildSummary() }), err
}

// loadDetail needs the snapshot in which row was read.
func loadDetail(ctx context.Context, queries *db.Queries, now time.Time, row db.Onboarding) (OnboardingDetail, error) {
	evaluated, err := loadProgress(ctx, queries, now, row)
	if err != nil {
		return OnboardingDetail{}, err
	}
	current := evaluated[0]
	requests, err := queries.ListOnboardingRequests(ctx, row.ID)
	detail := OnboardingDetail{Onboarding: current.buildSummary(), Requests: memberrequest.ConvertRequests(requests), BlockedSteps: current.listBlockedSteps()}
	if current.checklist != nil {
		detail.Checklist = new(requirement.ConvertChecklist(*current.checklist, current.results, current.today))
	}
	return detail, err
}

func lockOnboardingAsAdmin(ctx context.Context, tx *db.Tx, id uuid.UUID) (db.Onboarding, db.MemberRecord, error) {
	if err := tx.LockOnboarding(ctx, id); err != nil {
		return db.Onboarding{}, db.MemberRecord{}, err
	}
	row, member, err := getOnboardingWithMember(ctx, tx.Queries, id)
	if err == nil {
		_, err = authorization.RequireAdmin(ctx, tx.Queries, member.OrganizationID)
	}
	return row, member, err
}

func getOnboardingWithMember(ctx context.Context, queries *db.Queries, id uuid.UUID) (db.Onboarding, db.MemberRecord, error) {
	row, err := queries.GetOnboarding(ctx, id)
	if err != nil {
		return db.Onboarding{}, db.MemberRecord{}, err
	}
	member, err := queries.GetMember(ctx, row.MemberID)
	return row, member, err
}
