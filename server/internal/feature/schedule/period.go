package schedule

import (
	"slices"
	"time"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/problem"
)

const (
	daysPerWeek   = 7
	maxPeriodDays = 366
	// maxHorizonDays bounds how far from today, in either direction, anything can be scheduled.
	maxHorizonDays = 3 * maxPeriodDays
)

// Period is a range of dates that includes both ends.
type Period struct {
	From, To calendar.Date
}

// NewPeriod returns the period, or an error on toField when it is reversed or longer than a year.
func NewPeriod(from, to calendar.Date, toField string) (Period, error) {
	if to.Before(from) {
		return Period{}, problem.NewFieldError(toField, "Choose a date on or after "+from.FormatForDisplay()+".")
	}
	if to.DaysSince(from) >= maxPeriodDays {
		return Period{}, problem.NewFieldError(toField, "Choose a range of up to one year.")
	}
	return Period{From: from, To: to}, nil
}

// FormatForDisplay returns the period as users read it.
func (p Period) FormatForDisplay() string {
	return p.From.FormatForDisplay() + " to " + p.To.FormatForDisplay()
}

func (p Period) containsDate(date calendar.Date) bool {
	return !date.Before(p.From) && !date.After(p.To)
}

func (p Period) containsPeriod(other Period) bool {
	return p.containsDate(other.From) && p.containsDate(other.To)
}

func (p Period) listDates(weekdays Weekdays) (dates []calendar.Date) {
	for date := p.From; !date.After(p.To); date = date.AddDays(1) {
		if slices.Contains(weekdays, int(date.Time().Weekday())) {
			dates = append(dates, date)
		}
	}
	return dates
}

func checkHorizon(date calendar.Date, now time.Time, field string) error {
	if dayCount := date.DaysSince(calendar.GetDate(now, time.UTC)); max(dayCount, -dayCount) > maxHorizonDays {
		return problem.NewFieldError(field, "Choose a date within three years of today.")
	}
	return nil
}
