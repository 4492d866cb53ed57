package timeclock

import (
	"net/http"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const (
	// overlongThreshold is the longest that a punch can be open without a flag.
	overlongThreshold = 16 * time.Hour
	// overrunTolerance is how long after its shift a punch can end and still be inside it.
	overrunTolerance = 30 * time.Minute
)

var (
	errNoTimeclock = problem.New(http.StatusConflict, "no_timeclock", "Training programs don’t use the timeclock.")
	errShiftEnded  = problem.New(http.StatusConflict, "shift_ended", "This shift has ended. If you worked it, request a correction.")
)

func checkPunchable(shift db.ShiftRecord) error {
	if !shift.HasTimeclock {
		return errNoTimeclock
	}
	if shift.IsCancelled {
		return schedule.ErrShiftCancelled
	}
	return nil
}

func checkClockInWindow(shift db.ShiftRecord, now time.Time) error {
	if !now.Before(shift.EndsAt) {
		return errShiftEnded
	}
	opensAt := shift.StartsAt.Add(-schedule.ClockInLeadTime)
	if !now.Before(opensAt) {
		return nil
	}
	location, err := calendar.LoadLocation(shift.TimeZone)
	if err != nil {
		return err
	}
	return problem.New(http.StatusConflict, "too_early", "Clock-in opens "+opensAt.In(location).Format("Jan 2 at 3:04 PM MST")+".")
}

func countMinutes(punch db.PunchRecord) int {
	return int(lo.FromPtrOr(punch.OutAt, punch.InAt).Sub(punch.InAt).Minutes())
}

// splitMinutes returns the punch's minutes under its shift's kind, and 0 for the other kind.
func splitMinutes(punch db.PunchRecord) (regularMinutes, callMinutes int) {
	if schedule.ShiftKind(punch.Kind) == schedule.ShiftKindCall {
		return 0, countMinutes(punch)
	}
	return countMinutes(punch), 0
}

func isOverlong(punch db.PunchRecord, now time.Time) bool {
	return lo.FromPtrOr(punch.OutAt, now).Sub(punch.InAt) > overlongThreshold
}

func isWithinShift(punch db.PunchRecord, now time.Time) bool {
	return punch.StartsAt.Sub(punch.InAt) <= schedule.ClockInLeadTime && lo.FromPtrOr(punch.OutAt, now).Sub(punch.EndsAt) <= overrunTolerance
}

// needsReview reports whether an admin has to look at the punch by itself.
func needsReview(punch db.PunchRecord, now time.Time) bool {
	return punch.HasPendingRequest || (!punch.Approved && isOverlong(punch, now) && !isWithinShift(punch, now))
}

func awaitsApproval(punch db.PunchRecord) bool {
	return punch.OutAt != nil && !punch.Approved
}

func hasChangedSince(punch db.PunchRecord, baseUpdatedAt *time.Time) bool {
	return baseUpdatedAt != nil && punch.UpdatedAt.After(*baseUpdatedAt)
}
