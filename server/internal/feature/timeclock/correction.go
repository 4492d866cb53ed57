package timeclock

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

// maxCorrectionDistance bounds how far outside its shift a corrected punch can lie, which catches a mistyped date.
const maxCorrectionDistance = 23 * time.Hour

var errPunchOverlap = problem.New(http.StatusConflict, "punch_overlap", "These times overlap another punch. Correct that one first.")

// correction gives a punch of shift new times, or adds a punch when punchID is nil.
type correction struct {
	shift       db.ShiftRecord
	punchID     *uuid.UUID
	inAt, outAt time.Time
	reason      string
}

// parseCorrection reads input's times in the shift's time zone and validates them.
func parseCorrection(ctx context.Context, tx *db.Tx, shift db.ShiftRecord, input CorrectionInput) (correction, error) {
	parsed := correction{shift: shift, punchID: input.PunchID, reason: strings.TrimSpace(input.Reason)}
	location, err := calendar.LoadLocation(shift.TimeZone)
	if err != nil {
		return parsed, err
	}
	var current db.PunchRecord
	if input.PunchID != nil {
		if current, err = tx.GetPunch(ctx, *input.PunchID); err != nil {
			return parsed, err
		}
		if current.ShiftID != shift.ID {
			return parsed, problem.ErrNotFound
		}
	}
	enteredIn := enteredTime{date: input.InDate, timeOfDay: input.InTime, isAfterClockChange: input.IsInAfterClockChange}
	if parsed.inAt, err = enteredIn.resolveInstant(location, &current.InAt); err != nil {
		return parsed, err
	}
	enteredOut := enteredTime{date: input.OutDate, timeOfDay: input.OutTime, isAfterClockChange: input.IsOutAfterClockChange}
	if parsed.outAt, err = enteredOut.resolveInstant(location, current.OutAt); err != nil {
		return parsed, err
	}
	return parsed, parsed.checkValues(tx.Now)
}

// checkValues accepts equal times for an existing punch, which is how a punch made by mistake is voided.
func (c correction) checkValues(now time.Time) error {
	const distanceMessage = "That’s too far from this shift. Check the date."
	switch {
	case c.reason == "":
		return problem.NewFieldError("reason", "Say why the times need to change.")
	case c.outAt.Before(c.inAt) || (c.punchID == nil && c.outAt.Equal(c.inAt)):
		return problem.NewFieldError("outTime", "Clock-out has to be after clock-in.")
	case c.outAt.After(now):
		return problem.NewFieldError("outTime", "Clock-out can’t be in the future.")
	case c.shift.StartsAt.Sub(c.inAt) > maxCorrectionDistance:
		return problem.NewFieldError("inDate", distanceMessage)
	case c.outAt.Sub(c.shift.EndsAt) > maxCorrectionDistance:
		return problem.NewFieldError("outDate", distanceMessage)
	default:
		return nil
	}
}

// checkOverlap refuses a request that writePunch would refuse on acceptance.
func (c correction) checkOverlap(ctx context.Context, tx *db.Tx) error {
	hasOverlap, err := tx.HasOverlappingPunch(ctx, db.HasOverlappingPunchParams{MemberID: c.shift.MemberID, PunchID: c.punchID, InAt: c.inAt, OutAt: c.outAt})
	if err == nil && hasOverlap {
		return errPunchOverlap
	}
	return err
}

func (c correction) writePunch(ctx context.Context, tx *db.Tx) error {
	if c.punchID != nil {
		err := tx.CorrectPunch(ctx, db.CorrectPunchParams{ID: *c.punchID, InAt: c.inAt, OutAt: c.outAt, Reason: c.reason, Now: tx.Now})
		if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ExclusionViolation {
			return errPunchOverlap
		}
		return err
	}
	params := buildPunch(c.shift, c.inAt, tx.Now)
	params.OutAt, params.CorrectionReason = &c.outAt, &c.reason
	rowCount, err := tx.CreatePunch(ctx, params)
	if err == nil && rowCount == 0 {
		return errPunchOverlap
	}
	return err
}

func (c correction) formatTimes() string {
	return schedule.FormatTimeRange(c.inAt, c.outAt)
}
