package timeclock_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

// fallBackEve is the date before the clocks go from 02:00 back to 01:00.
const fallBackEve = "2027-11-06"

func createNightShift(s servertest.Scheduler, date string) schedule.Shift {
	return s.CreateShift(Object{"date": date, "hours": servertest.BuildHours("call", "19:00", "07:00")})
}

// buildNightCorrection returns 19:00 on fallBackEve to the repeated 01:30, with the given fields overridden.
func buildNightCorrection(overrides Object) Object {
	return lo.Assign(Object{"inDate": fallBackEve, "inTime": "19:00", "outDate": "2027-11-07", "outTime": "01:30"}, overrides)
}

func TestCorrectPunch_KeepsAnUneditedTimeInTheRepeatedHour(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := createNightShift(s, fallBackEve)
	punch := workShift(s, shift, 7*time.Hour+30*time.Minute)

	correctPunch(s, shift, buildNightCorrection(Object{"punchId": punch.ID, "inTime": "18:30"})).RequireSuccess()

	assert.Equal(t, 8*60, listPunches(s)[0].MinuteCount)
}

func TestCorrectPunch_UsesTheChosenOccurrenceOfARepeatedTime(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := createNightShift(s, fallBackEve)
	punch := workShift(s, shift, 13*time.Hour)

	for isAfterClockChange, expected := range map[bool]int{false: 390, true: 450} {
		correctPunch(s, shift, buildNightCorrection(Object{"punchId": punch.ID, "isOutAfterClockChange": isAfterClockChange})).RequireSuccess()

		assert.Equal(t, expected, listPunches(s)[0].MinuteCount)
	}
}

func TestCorrectPunch_IgnoresTheOccurrenceOfATimeThatDoesNotRepeat(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := createNightShift(s, fallBackEve)
	s.Clock.Set(shift.EndsAt)

	correctPunch(s, shift, buildNightCorrection(Object{"outTime": "02:00", "isInAfterClockChange": true, "isOutAfterClockChange": false})).RequireSuccess()

	assert.Equal(t, 8*60, listPunches(s)[0].MinuteCount)
}

func TestGetTimecard_ReturnsTheStartOfTheRepeatedHour(t *testing.T) {
	s := servertest.StartScheduler(t)

	actual := getTimecard(s, createNightShift(s, fallBackEve)).RepeatedHourStartsAt

	assert.Equal(t, "2027-11-07T01:00:00-06:00", actual.Format(time.RFC3339))
}

func TestGetTimecard_HasNoRepeatedHourOnOtherNights(t *testing.T) {
	s := servertest.StartScheduler(t)

	for _, date := range []string{"2027-03-13", "2027-11-03", "2027-11-09"} {
		assert.Nil(t, getTimecard(s, createNightShift(s, date)).RepeatedHourStartsAt, date)
	}
}

func TestClockOut_NamesBothZonesOfAPunchAcrossDaylightSaving(t *testing.T) {
	s := servertest.StartScheduler(t)

	actual := workShift(s, createNightShift(s, fallBackEve), 13*time.Hour)

	assert.Equal(t, new("CDT"), actual.StartZoneAbbreviation)
	assert.Equal(t, "CST", actual.ZoneAbbreviation)
}
