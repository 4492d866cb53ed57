package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/paging"
)

// shiftKey holds the columns by which any list of shifts is ordered.
type shiftKey struct {
	MemberID uuid.UUID
	StartsAt time.Time
	ID       uuid.UUID
}

func (h *handler) GetShift(ctx context.Context, request GetShiftRequestObject) (GetShiftResponseObject, error) {
	row, err := RequireVisibleShift(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	shifts, err := AssessShifts(ctx, h.Database.Queries, h.Clock.Now(), row)
	if err != nil {
		return nil, err
	}
	return GetShift200JSONResponse(shifts[0]), nil
}

func (h *handler) ListShifts(ctx context.Context, request ListShiftsRequestObject) (ListShiftsResponseObject, error) {
	params := request.Params
	if _, err := h.requireFilters(ctx, request.ID, params.FacilityID, params.MemberID); err != nil {
		return nil, err
	}
	period, err := NewPeriod(params.From, params.To, "to")
	if err != nil {
		return nil, err
	}
	page, err := h.loadShiftPage(ctx, params.Cursor, params.Limit, func(after shiftKey, rowLimit int) ([]db.ShiftRecord, error) {
		return h.Database.ListShifts(ctx, db.ListShiftsParams{
			OrganizationID: request.ID, FromDate: period.From, ToDate: period.To, FacilityID: params.FacilityID, MemberID: params.MemberID,
			AfterMemberID: after.MemberID, AfterStartsAt: after.StartsAt, RowLimit: rowLimit,
		})
	})
	return ListShifts200JSONResponse(page), err
}

func (h *handler) ListOwnShifts(ctx context.Context, request ListOwnShiftsRequestObject) (ListOwnShiftsResponseObject, error) {
	period, err := NewPeriod(request.Params.From, request.Params.To, "to")
	if err != nil {
		return nil, err
	}
	page, err := h.loadShiftPage(ctx, request.Params.Cursor, request.Params.Limit, func(after shiftKey, rowLimit int) ([]db.ShiftRecord, error) {
		return h.Database.ListOwnShifts(ctx, db.ListOwnShiftsParams{
			UserID: authorization.GetUserID(ctx), FromDate: period.From, ToDate: period.To, AfterStartsAt: after.StartsAt, AfterID: after.ID, RowLimit: rowLimit,
		})
	})
	return ListOwnShifts200JSONResponse(page), err
}

func (h *handler) ListAttendance(ctx context.Context, request ListAttendanceRequestObject) (ListAttendanceResponseObject, error) {
	administered, err := authorization.RequireAdmin(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	now := h.Clock.Now()
	today, err := organization.GetToday(administered, now)
	if err != nil {
		return nil, err
	}
	page, err := h.loadShiftPage(ctx, request.Params.Cursor, request.Params.Limit, func(after shiftKey, rowLimit int) ([]db.ShiftRecord, error) {
		return h.Database.ListAttendance(ctx, db.ListAttendanceParams{
			OrganizationID: request.ID, Now: now, Today: today, EarliestStart: today.AddDays(-maxEndDayOffset - 1), LatestStart: today.AddDays(1),
			AfterID: after.ID, RowLimit: rowLimit,
		})
	})
	return ListAttendance200JSONResponse{Date: today, Items: page.Items, NextCursor: page.NextCursor}, err
}

func (h *handler) loadShiftPage(ctx context.Context, cursor *string, limit *int, listRows func(shiftKey, int) ([]db.ShiftRecord, error)) (ShiftPage, error) {
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.ShiftRecord, shiftKey]{
		Cursor: cursor, Limit: limit, ListRows: listRows,
		GetKey: func(row db.ShiftRecord) shiftKey {
			return shiftKey{MemberID: row.MemberID, StartsAt: row.StartsAt, ID: row.ID}
		},
	})
	if err != nil {
		return ShiftPage{}, err
	}
	items, err := AssessShifts(ctx, h.Database.Queries, h.Clock.Now(), rows...)
	return ShiftPage{Items: items, NextCursor: nextCursor}, err
}

// requireFilters checks that the caller administers the organization and that each given id belongs to it.
func (h *handler) requireFilters(ctx context.Context, organizationID uuid.UUID, facilityID, memberID *uuid.UUID) (db.Organization, error) {
	administered, err := authorization.RequireAdmin(ctx, h.Database.Queries, organizationID)
	if err == nil && facilityID != nil {
		_, err = h.Database.GetFacility(ctx, db.GetFacilityParams{ID: *facilityID, OrganizationID: organizationID})
	}
	if err == nil && memberID != nil {
		_, err = authorization.RequireManagedMember(ctx, h.Database.Queries, organizationID, *memberID)
	}
	return administered, err
}
