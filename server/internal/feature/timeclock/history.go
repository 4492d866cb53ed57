package timeclock

import (
	"context"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/paging"
)

type punchKey struct {
	InAt time.Time
	ID   uuid.UUID
}

func (h *handler) ListOwnPunches(ctx context.Context, request ListOwnPunchesRequestObject) (ListOwnPunchesResponseObject, error) {
	now, params := h.Clock.Now(), request.Params
	rows, nextCursor, err := paging.LoadPage(paging.Query[db.PunchRecord, punchKey]{
		Cursor:   params.Cursor,
		Limit:    params.Limit,
		StartKey: punchKey{InAt: now, ID: uuid.Max},
		GetKey:   func(row db.PunchRecord) punchKey { return punchKey{InAt: row.InAt, ID: row.ID} },
		ListRows: func(before punchKey, rowLimit int) ([]db.PunchRecord, error) {
			return h.Database.ListOwnPunches(ctx, db.ListOwnPunchesParams{
				UserID: authorization.GetUserID(ctx), FromDate: params.From, ToDate: params.To, BeforeInAt: before.InAt, BeforeID: before.ID, RowLimit: rowLimit,
			})
		},
	})
	if err != nil {
		return nil, err
	}
	items, err := convertPunches(rows, now)
	return ListOwnPunches200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *handler) GetTimecard(ctx context.Context, request GetTimecardRequestObject) (GetTimecardResponseObject, error) {
	shift, err := schedule.RequireVisibleShift(ctx, h.Database.Queries, request.ID)
	if err != nil {
		return nil, err
	}
	punches, err := h.Database.ListShiftPunches(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	requests, err := h.Database.ListShiftCorrectionRequests(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	timecard, err := convertTimecard(punches, requests, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	timecard.RepeatedHourStartsAt, err = findRepeatedHour(shift)
	return GetTimecard200JSONResponse(timecard), err
}
