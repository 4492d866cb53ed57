package schedule_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

func copyWeek(s servertest.Scheduler, overrides Object) schedule.WeekCopyResult {
	body := lo.Assign(Object{"sourceStart": "2027-01-10", "targetStart": "2027-01-17"}, overrides)
	return servertest.Decode[schedule.WeekCopyResult](s.Admin.Post(s.Path+"/week-copies", body))
}

func TestCopyWeek_KeepsLocalTimesAcrossDaylightSaving(t *testing.T) {
	s := startInNewYork(t)
	s.CreateShift(Object{"date": "2027-03-08"})

	copyWeek(s, Object{"sourceStart": "2027-03-07", "targetStart": "2027-03-14"})

	assert.Equal(t, []string{"2027-03-08T07:00:00-05:00", "2027-03-15T07:00:00-04:00"}, listStarts(s))
}

func TestCopyWeek_KeepsTheLengthOfAWeekendCall(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(Object{"date": "2027-01-15", "hours": lo.Assign(servertest.BuildHours("call", "15:00", "07:00"), Object{"extraDayCount": 2})})

	copyWeek(s, nil)

	assert.Equal(t, 64*60, listShifts(s)[1].MinuteCount)
}

func TestCopyWeek_AddsNothingOnAReplay(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)
	copyWeek(s, nil)

	assert.Equal(t, schedule.WeekCopyResult{ExistingCount: 1, Conflicts: []schedule.ShiftConflict{}}, copyWeek(s, nil))
}

func TestCopyWeek_NamesAnOverlapAndCopiesTheRest(t *testing.T) {
	s := servertest.StartScheduler(t)
	postSeries(s, nil, "2027-01-12", 1, 2).RequireSuccess()
	s.CreateShift(Object{"date": "2027-01-18", "hours": servertest.BuildHours("regular", "09:00", "17:00")})

	actual := copyWeek(s, nil)

	conflict := schedule.ShiftConflict{Code: "shift_overlap", Detail: "Dana Whitfield already works Mon, Jan 18, 9:00 AM to 5:00 PM CST at Mercy Regional."}
	assert.Equal(t, schedule.WeekCopyResult{CreatedCount: 1, ConflictCount: 1, Conflicts: []schedule.ShiftConflict{conflict}}, actual)
}

func TestCopyWeek_DoesNotCarryOverAnOverride(t *testing.T) {
	s := startWithCertification(t, "2027-01-10")
	s.CreateShift(Object{"overrideReason": "Renewal is booked"})

	actual := copyWeek(s, nil)

	assert.Equal(t, 1, actual.IneligibleCount)
	assert.Len(t, listShifts(s), 1)
}

func TestCopyWeek_AuditsAnOverride(t *testing.T) {
	s := startWithCertification(t, "2027-01-15")
	s.CreateShift(nil)

	actual := copyWeek(s, Object{"overrideReason": "Renewal is booked"})

	assert.Equal(t, 1, actual.CreatedCount)
	assert.Len(t, s.ListAuditDetails("eligibility.overridden"), 1)
}

func TestCopyWeek_SkipsAFormerMemberEvenWithAnOverride(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)
	s.Admin.Delete(s.Member.Path).RequireSuccess()

	actual := copyWeek(s, Object{"overrideReason": "Short staffed"})

	assert.Equal(t, []schedule.ShiftConflict{{Code: "not_member", Detail: "Dana Whitfield isn’t an active member."}}, actual.Conflicts)
}

func TestCopyWeek_NamesFacilitiesInDateOrder(t *testing.T) {
	s := servertest.StartScheduler(t)
	for index, name := range []string{"North", "East", "South", "West", "Central"} {
		s.CreateShift(Object{"date": fmt.Sprintf("2027-01-%d", 11+index), "facilityId": s.CreateFacility(Object{"name": name}).ID})
	}

	copyWeek(s, nil)

	assert.Contains(t, lo.LastOrEmpty(s.ListAuditDetails("shift.created")), " at North, East, South, West, Central")
}
