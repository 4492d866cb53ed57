package schedule

import (
	"fmt"
	"net/http"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const (
	// TimeOfDayLayout formats a TimeOfDay.
	TimeOfDayLayout = "15:04"
	// maxEndDayOffset is the most days by which ShiftHours can put the end after the start.
	maxEndDayOffset = 3
)

// ResolveLocalTime returns the instant at which clocks in location show timeOfDay on date.
// A time that daylight saving skips moves forward by the gap, so 02:30 becomes 03:30.
func ResolveLocalTime(date calendar.Date, timeOfDay TimeOfDay, location *time.Location) (time.Time, error) {
	requested, err := time.Parse(time.DateOnly+" "+TimeOfDayLayout, date.String()+" "+timeOfDay)
	if err != nil {
		return time.Time{}, fmt.Errorf("resolve local time: %w", err)
	}
	instant := time.Date(requested.Year(), requested.Month(), requested.Day(), requested.Hour(), requested.Minute(), 0, 0, location)
	_, offsetSeconds := instant.Zone()
	gap := requested.Sub(instant) - time.Duration(offsetSeconds)*time.Second
	return instant.Add(max(gap, 0)), nil
}

// FormatTimeRange returns text such as "Mon, Jan 11, 7:00 PM to Tue 7:00 AM CST", in the location of its arguments.
// The start has its own zone abbreviation when the clocks change before the end.
func FormatTimeRange(start, end time.Time) string {
	startZone, _ := GetZoneAbbreviations(start, end)
	startLayout := lo.Ternary(startZone == nil, "Mon, Jan 2, 3:04 PM", "Mon, Jan 2, 3:04 PM MST")
	endLayout := lo.Ternary(start.YearDay() == end.YearDay(), "3:04 PM MST", "Mon 3:04 PM MST")
	return start.Format(startLayout) + " to " + end.Format(endLayout)
}

// GetZoneAbbreviations returns the abbreviations of two instants in one location. startZone is nil when they are equal.
func GetZoneAbbreviations(start, end time.Time) (startZone *string, endZone string) {
	startZone, endZone = new(start.Format("MST")), end.Format("MST")
	if *startZone == endZone {
		return nil, endZone
	}
	return startZone, endZone
}

// applyHours returns shift at the given local hours on date, in shift.TimeZone.
func applyHours(shift db.Shift, date calendar.Date, hours ShiftHours) (db.Shift, error) {
	location, err := calendar.LoadLocation(shift.TimeZone)
	if err != nil {
		return shift, err
	}
	if shift.StartsAt, err = ResolveLocalTime(date, hours.StartTime, location); err != nil {
		return shift, err
	}
	if shift.EndsAt, err = ResolveLocalTime(date.AddDays(getEndDayOffset(hours)), hours.EndTime, location); err != nil {
		return shift, err
	}
	if !shift.EndsAt.After(shift.StartsAt) {
		return shift, problem.New(http.StatusUnprocessableEntity, "skipped_time", "The clocks skip those hours on "+date.FormatForDisplay()+". Choose other times.")
	}
	// A shift that ends at midnight does not touch the next day.
	shift.Kind, shift.StartsOn, shift.EndsOn = string(hours.Kind), date, calendar.GetDate(shift.EndsAt.Add(-time.Second), location)
	return shift, nil
}

// extractHours is the inverse of applyHours.
func extractHours(shift db.Shift) (ShiftHours, error) {
	start, end, err := getLocalTimes(shift)
	hours := ShiftHours{Kind: ShiftKind(shift.Kind), StartTime: start.Format(TimeOfDayLayout), EndTime: end.Format(TimeOfDayLayout)}
	hours.ExtraDayCount = new(calendar.NewDate(end.Date()).DaysSince(shift.StartsOn) - getEndDayOffset(hours))
	return hours, err
}

func getEndDayOffset(hours ShiftHours) int {
	return lo.Ternary(hours.EndTime > hours.StartTime, 0, 1) + lo.FromPtr(hours.ExtraDayCount)
}

func getLocalTimes(shift db.Shift) (start, end time.Time, err error) {
	location, err := calendar.LoadLocation(shift.TimeZone)
	if err != nil {
		return start, end, err
	}
	return shift.StartsAt.In(location), shift.EndsAt.In(location), nil
}
