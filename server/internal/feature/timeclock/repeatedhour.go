package timeclock

import (
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/platform/calendar"
)

// enteredTime is a local time as a user entered it.
type enteredTime struct {
	date      calendar.Date
	timeOfDay schedule.TimeOfDay
	// isAfterClockChange selects an occurrence of a time in the hour that repeats when daylight saving ends.
	isAfterClockChange *bool
}

// resolveInstant returns the entered time in location. Without isAfterClockChange, a repeated time that equals the
// local time of current keeps that instant.
func (e enteredTime) resolveInstant(location *time.Location, current *time.Time) (time.Time, error) {
	instant, err := schedule.ResolveLocalTime(e.date, e.timeOfDay, location)
	preferred := localizeTime(current, location)
	if e.isAfterClockChange != nil {
		preferred = new(instant.Add(lo.Ternary(*e.isAfterClockChange, time.Hour, -time.Hour)))
	}
	if preferred != nil && preferred.Format(time.DateTime) == instant.Format(time.DateTime) {
		return *preferred, err
	}
	return instant, err
}

// findRepeatedHour returns the instant at which the clocks go back, or nil when no correction of shift can reach one.
func findRepeatedHour(shift db.ShiftRecord) (*time.Time, error) {
	location, err := calendar.LoadLocation(shift.TimeZone)
	if err != nil {
		return nil, err
	}
	const searchDistance = maxCorrectionDistance + time.Hour
	earliest := shift.StartsAt.Add(-searchDistance).In(location)
	_, transition := earliest.ZoneBounds()
	_, earliestOffset := earliest.Zone()
	_, latestOffset := shift.EndsAt.Add(searchDistance).In(location).Zone()
	return lo.Ternary(latestOffset < earliestOffset, &transition, nil), nil
}
