package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/paging"
)

func (h *handler) ListShiftRisks(ctx context.Context, request ListShiftRisksRequestObject) (ListShiftRisksResponseObject, error) {
	if _, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID); err != nil {
		return nil, err
	}
	members, nextCursor, err := paging.LoadPage(paging.Query[db.MemberRecord, uuid.UUID]{
		Cursor: request.Params.Cursor,
		Limit:  request.Params.Limit,
		GetKey: func(row db.MemberRecord) uuid.UUID { return row.ID },
		ListRows: func(afterID uuid.UUID, rowLimit int) ([]db.MemberRecord, error) {
			return h.Database.ListMembersWithFutureShifts(ctx, db.ListMembersWithFutureShiftsParams{
				OrganizationID: request.ID, Now: h.Clock.Now(), AfterID: afterID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	items, err := h.findRisks(ctx, members)
	return ListShiftRisks200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) ListOwnShiftRisks(ctx context.Context, _ ListOwnShiftRisksRequestObject) (ListOwnShiftRisksResponseObject, error) {
	members, err := h.Database.ListActiveMembersOfUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	items, err := h.findRisks(ctx, members)
	return ListOwnShiftRisks200JSONResponse{Items: items}, err
}

// findRisks reads the shifts of only those members who are not eligible on their last scheduled date at a facility,
// since eligibility on that date implies it on every earlier one.
func (h *handler) findRisks(ctx context.Context, members []db.MemberRecord) ([]ShiftRisk, error) {
	now := h.Clock.Now()
	memberIDs := lo.Map(members, func(member db.MemberRecord, _ int) uuid.UUID { return member.ID })
	lastDates, err := h.Database.ListLastScheduledDates(ctx, db.ListLastScheduledDatesParams{MemberIds: memberIDs, Now: now})
	if err != nil || len(lastDates) == 0 {
		return []ShiftRisk{}, err
	}
	assessor, err := loadRiskAssessor(ctx, h.Database.Queries, now, memberIDs)
	if err != nil {
		return nil, err
	}
	affectedIDs := lo.FilterMap(lastDates, func(row db.ListLastScheduledDatesRow, _ int) (uuid.UUID, bool) {
		return row.MemberID, len(assessor.listRiskReasons(row.MemberID, row.FacilityID, row.LastDate)) > 0
	})
	rows, err := h.Database.ListFutureShifts(ctx, db.ListFutureShiftsParams{MemberIds: affectedIDs, Now: now})
	if err != nil {
		return nil, err
	}
	shifts, err := assessor.convertShifts(rows, now)
	return groupRisks(shifts), err
}

func groupRisks(shifts []Shift) []ShiftRisk {
	atRisk := lo.Filter(shifts, func(shift Shift, _ int) bool { return len(shift.RiskReasons) > 0 })
	groups := lo.PartitionBy(atRisk, func(shift Shift) [2]uuid.UUID { return [2]uuid.UUID{shift.MemberID, lo.FromPtr(shift.FacilityID)} })
	return lo.Map(groups, func(group []Shift, _ int) ShiftRisk { return ShiftRisk{FirstShift: group[0], ShiftCount: len(group)} })
}
