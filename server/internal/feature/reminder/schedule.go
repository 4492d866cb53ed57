package reminder

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/calendar"
)

const (
	// Reminders are due at sendHour in the owner's time zone. A late one waits for the next morning from quietHour on.
	sendHour  = 8
	quietHour = 21
	// catchUpDays is how long after expiry a missed reminder is still sent.
	catchUpDays = 30
)

var standardThresholds = []int{90, 60, 30, 7, 0}

// schedule holds what decides the reminders of one credential. A threshold is a number of days before its expiry.
type schedule struct {
	db.ListReminderSchedulesRow
	location *time.Location
}

func loadSchedules(ctx context.Context, queries *db.Queries, params db.ListReminderSchedulesParams) ([]schedule, error) {
	rows, err := queries.ListReminderSchedules(ctx, params)
	if err != nil {
		return nil, err
	}
	return lo.MapErr(rows, func(row db.ListReminderSchedulesRow, _ int) (schedule, error) {
		location, err := calendar.LoadLocation(row.TimeZone)
		return schedule{ListReminderSchedulesRow: row, location: location}, err
	})
}

// findDueThreshold returns the most urgent threshold that is due, so that an outage ends in one reminder.
func (s schedule) findDueThreshold(now time.Time) (threshold int, isDue bool) {
	if hour := now.In(s.location).Hour(); hour < sendHour || hour >= quietHour {
		return 0, false
	}
	daysLeft := s.countDaysLeft(now)
	due := lo.Filter(s.listPendingThresholds(), func(threshold, _ int) bool { return threshold >= daysLeft })
	return lo.Min(due), len(due) > 0
}

// listUpcomingThresholds returns the pending thresholds that fall today or later.
func (s schedule) listUpcomingThresholds(now time.Time) []int {
	daysLeft := s.countDaysLeft(now)
	return lo.Filter(s.listPendingThresholds(), func(threshold, _ int) bool { return threshold <= daysLeft })
}

// listPendingThresholds omits the thresholds that were sent or superseded, and those already past when they were set.
func (s schedule) listPendingThresholds() []int {
	maxThreshold := s.countDaysLeft(s.UpdatedAt)
	// A sent reminder proves that this expiry date was in effect, whatever has been edited since.
	if len(s.SentDaysBefore) > 0 {
		maxThreshold = slices.Min(s.SentDaysBefore) - 1
	}
	extraThresholds := lo.Filter(s.ExtraDaysBefore, func(threshold, _ int) bool { return threshold <= s.countDaysLeft(*s.SettingsUpdatedAt) })
	return lo.Filter(lo.Union(standardThresholds, extraThresholds), func(threshold, _ int) bool { return threshold <= maxThreshold })
}

func (s schedule) countDaysLeft(instant time.Time) int {
	return s.ExpiresOn.DaysSince(calendar.GetDate(instant, s.location))
}

func (s schedule) computeSendTime(threshold int) time.Time {
	year, month, day := s.ExpiresOn.AddDays(-threshold).Time().Date()
	return time.Date(year, month, day, sendHour, 0, 0, 0, s.location).UTC()
}
