package timeclock

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/problem"
)

// previewWindow is how long before its start the timeclock shows a shift.
const previewWindow = 24 * time.Hour

var (
	errAlreadyClockedIn = problem.New(http.StatusConflict, "already_clocked_in", "You’re already clocked in. Clock out first.")
	errNoOpenPunch      = problem.New(http.StatusConflict, "no_open_punch", "You aren’t clocked in.")
)

func (h *handler) GetTimeclock(ctx context.Context, _ GetTimeclockRequestObject) (GetTimeclockResponseObject, error) {
	now := h.Clock.Now()
	openPunch, rows, err := h.loadCurrentShifts(ctx, now)
	if err != nil {
		return nil, err
	}
	shifts, err := schedule.AssessShifts(ctx, h.Database.Queries, now, rows...)
	return GetTimeclock200JSONResponse{ServerTime: now, OpenPunch: openPunch, Shifts: shifts}, err
}

func (h *handler) ClockIn(ctx context.Context, request ClockInRequestObject) (ClockInResponseObject, error) {
	punch, err := h.recordPunch(ctx, "punch.opened", func(tx *db.Tx) (uuid.UUID, error) {
		shift, err := lockOwnShift(ctx, tx, request.ID)
		if err != nil {
			return uuid.Nil, err
		}
		_, err = authorization.RequireOwnMembership(ctx, tx.Queries, shift.MemberID)
		if err := cmp.Or(err, checkClockInWindow(shift, tx.Now)); err != nil {
			return uuid.Nil, err
		}
		params := buildPunch(shift, tx.Now.Truncate(time.Minute), tx.Now)
		rowCount, err := tx.CreatePunch(ctx, params)
		if err == nil && rowCount == 0 {
			return uuid.Nil, errAlreadyClockedIn
		}
		return params.ID, err
	})
	return ClockIn201JSONResponse(punch), err
}

// ClockOut checks neither the shift nor the membership, so that an open punch can always be closed.
func (h *handler) ClockOut(ctx context.Context, _ ClockOutRequestObject) (ClockOutResponseObject, error) {
	punch, err := h.recordPunch(ctx, "punch.closed", func(tx *db.Tx) (uuid.UUID, error) {
		punchID, err := tx.ClosePunch(ctx, db.ClosePunchParams{UserID: authorization.GetUserID(ctx), OutAt: tx.Now.Truncate(time.Minute), Now: tx.Now})
		if db.IsNoRows(err) {
			return uuid.Nil, errNoOpenPunch
		}
		return punchID, err
	})
	return ClockOut200JSONResponse(punch), err
}

// recordPunch runs writePunch in a transaction, audits it as action, and returns the punch that it wrote.
func (h *handler) recordPunch(ctx context.Context, action string, writePunch func(tx *db.Tx) (uuid.UUID, error)) (TimePunch, error) {
	var row db.PunchRecord
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		punchID, err := writePunch(tx)
		if err != nil {
			return err
		}
		if row, err = tx.GetPunch(ctx, punchID); err != nil {
			return err
		}
		return audit.RecordOwnAction(ctx, tx, authorization.GetUserID(ctx), action, punchID)
	})
	if err != nil {
		return TimePunch{}, err
	}
	return convertPunch(row, h.Clock.Now())
}

// loadCurrentShifts returns the caller's open punch with its shift, or else the shifts in the preview window.
func (h *handler) loadCurrentShifts(ctx context.Context, now time.Time) (*TimePunch, []db.ShiftRecord, error) {
	userID := authorization.GetUserID(ctx)
	row, err := h.Database.GetOpenPunch(ctx, userID)
	if db.IsNoRows(err) {
		shifts, err := h.Database.ListClockableShifts(ctx, db.ListClockableShiftsParams{UserID: userID, Now: now, LatestStart: now.Add(previewWindow)})
		return nil, shifts, err
	}
	if err != nil {
		return nil, nil, err
	}
	shift, err := h.Database.GetShift(ctx, row.ShiftID)
	if err != nil {
		return nil, nil, err
	}
	punch, err := convertPunch(row, now)
	return &punch, []db.ShiftRecord{shift}, err
}

// lockOwnShift returns a shift of the caller that can take punches.
func lockOwnShift(ctx context.Context, tx *db.Tx, shiftID uuid.UUID) (db.ShiftRecord, error) {
	if _, err := tx.LockShift(ctx, shiftID); err != nil {
		return db.ShiftRecord{}, err
	}
	shift, err := schedule.RequireVisibleShift(ctx, tx.Queries, shiftID)
	if err != nil {
		return shift, err
	}
	if shift.UserID == nil || *shift.UserID != authorization.GetUserID(ctx) {
		return shift, problem.ErrNotFound
	}
	return shift, checkPunchable(shift)
}

func buildPunch(shift db.ShiftRecord, inAt, now time.Time) db.CreatePunchParams {
	return db.CreatePunchParams{
		ID: uuid.New(), ShiftID: shift.ID, OrganizationID: shift.OrganizationID, MemberID: shift.MemberID, UserID: shift.UserID, InAt: inAt, UpdatedAt: now,
	}
}
