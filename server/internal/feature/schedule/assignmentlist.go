package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/paging"
)

type assignmentKey struct {
	MemberID, ID uuid.UUID
}

func (h *handler) ListAssignments(ctx context.Context, request ListAssignmentsRequestObject) (ListAssignmentsResponseObject, error) {
	params := request.Params
	administered, err := h.requireFilters(ctx, request.ID, nil, params.MemberID)
	if err != nil {
		return nil, err
	}
	today, err := organization.GetToday(administered, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.AssignmentRecord, assignmentKey]{
		Cursor: params.Cursor,
		Limit:  params.Limit,
		GetKey: func(row db.AssignmentRecord) assignmentKey { return assignmentKey{MemberID: row.MemberID, ID: row.ID} },
		ListRows: func(after assignmentKey, rowLimit int) ([]db.AssignmentRecord, error) {
			return h.Database.ListFacilityAssignments(ctx, db.ListFacilityAssignmentsParams{
				OrganizationID: request.ID, Today: today, HasEnded: lo.FromPtr(params.HasEnded), MemberID: params.MemberID,
				AfterMemberID: after.MemberID, AfterID: after.ID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	items, err := h.assessAssignments(ctx, rows, today)
	return ListAssignments200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) ListOwnAssignments(ctx context.Context, _ ListOwnAssignmentsRequestObject) (ListOwnAssignmentsResponseObject, error) {
	caller := authorization.GetPrincipal(ctx)
	today := calendar.GetDate(h.Clock.Now(), caller.Location)
	rows, err := h.Database.ListOwnFacilityAssignments(ctx, db.ListOwnFacilityAssignmentsParams{UserID: caller.UserID, Today: today})
	if err != nil {
		return nil, err
	}
	items, err := h.assessAssignments(ctx, rows, today)
	return ListOwnAssignments200JSONResponse{Items: items}, err
}

func (h *handler) assessAssignments(ctx context.Context, rows []db.AssignmentRecord, today calendar.Date) ([]FacilityAssignment, error) {
	memberIDs := lo.FilterMap(rows, func(row db.AssignmentRecord, _ int) (uuid.UUID, bool) { return row.MemberID, !row.EndsOn.Before(today) })
	assessor, err := loadRiskAssessor(ctx, h.Database.Queries, h.Clock.Now(), memberIDs)
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row db.AssignmentRecord, _ int) FacilityAssignment {
		assignment := FacilityAssignment{
			ID: row.ID, OrganizationName: row.OrganizationName, MemberID: row.MemberID, MemberName: row.MemberName,
			FacilityID: row.FacilityID, FacilityName: row.FacilityName, Label: row.Label, StartsOn: row.StartsOn, EndsOn: row.EndsOn,
			IsRotation: row.IsRotation, RiskReasons: RiskReasons{}, OverrideReason: row.OverrideReason,
		}
		if !row.EndsOn.Before(today) {
			assignment.RiskReasons = assessor.listRiskReasons(row.MemberID, &row.FacilityID, row.EndsOn)
		}
		return assignment
	}), nil
}
