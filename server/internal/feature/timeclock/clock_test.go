package timeclock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
)

type Object = servertest.Object

func clockOut(s servertest.Scheduler) servertest.Response {
	return s.Member.Post("/timeclock/clock-out", nil)
}

// workShift clocks in at the shift's start and out after duration.
func workShift(s servertest.Scheduler, shift schedule.Shift, duration time.Duration) timeclock.TimePunch {
	s.ClockIn(shift, 0).RequireSuccess()
	s.Clock.Advance(duration)
	return servertest.Decode[timeclock.TimePunch](clockOut(s))
}

func listPunches(s servertest.Scheduler) []timeclock.TimePunch {
	return servertest.DecodeItems[timeclock.TimePunch](s.Member.Get("/punches"))
}

func getTimeclock(s servertest.Scheduler) timeclock.Timeclock {
	return servertest.Decode[timeclock.Timeclock](s.Member.Get("/timeclock"))
}

func TestClockIn_Rejects31MinutesEarly(t *testing.T) {
	s := servertest.StartScheduler(t)

	refusal := s.ClockIn(s.CreateShift(nil), -31*time.Minute).AssertProblem(http.StatusConflict, "too_early")

	assert.Equal(t, "Clock-in opens Jan 11 at 6:30 AM CST.", refusal.Detail)
}

func TestClockIn_Accepts30MinutesEarly(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)

	s.ClockIn(shift, -30*time.Minute).RequireSuccess()

	assert.Equal(t, schedule.ShiftStateActive, s.GetShift(shift.ID).State)
}

func TestClockIn_RejectsAnEndedShift(t *testing.T) {
	s := servertest.StartScheduler(t)

	s.ClockIn(s.CreateShift(nil), 8*time.Hour).AssertProblem(http.StatusConflict, "shift_ended")
}

func TestClockIn_RejectsACancelledShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.Admin.Delete(s.GetShiftPath(shift)).RequireSuccess()

	s.ClockIn(shift, 0).AssertProblem(http.StatusConflict, "shift_cancelled")
}

func TestClockIn_RejectsAProgramShift(t *testing.T) {
	server := servertest.Start(t)
	s := server.CreateScheduler(server.CreateUser(), Object{"type": "program"})

	s.ClockIn(s.CreateShift(nil), 0).AssertProblem(http.StatusConflict, "no_timeclock")
}

func TestClockIn_RejectsAnyoneButTheMember(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(Object{"memberId": s.AddMember().ID})

	s.ClockIn(shift, 0).AssertNotFound()
	s.Admin.Post("/shifts/"+shift.ID.String()+"/clock-in", nil).AssertNotFound()
}

func TestClockIn_RejectsAFormerMember(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	workShift(s, shift, time.Hour)
	s.Admin.Delete(s.Member.Path).RequireSuccess()

	s.ClockIn(shift, 2*time.Hour).AssertNotFound()
}

func TestClockIn_LeavesOneOpenPunchAfter50ConcurrentRequests(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)

	actual := servertest.CountStatuses(50, func() servertest.Response { return s.ClockIn(shift, -10*time.Minute) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 49}, actual)
	assert.Equal(t, []timeclock.TimePunch{*getTimeclock(s).OpenPunch}, listPunches(s))
}

func TestClockIn_RejectsSecondOpenPunchInAnotherOrganization(t *testing.T) {
	s := servertest.StartScheduler(t)
	otherShift := s.CreateScheduler(s.Member.Client, nil).CreateShift(nil)
	s.ClockIn(s.CreateShift(nil), 0).RequireSuccess()

	s.ClockIn(otherShift, time.Minute).AssertProblem(http.StatusConflict, "already_clocked_in")
}

func TestClockIn_AcceptsAReturnToTheSameShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	workShift(s, shift, time.Hour)

	s.ClockIn(shift, time.Hour).RequireSuccess()

	assert.Len(t, listPunches(s), 2)
}

func TestClockIn_IgnoresTheClientsTime(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.Clock.Set(shift.StartsAt.Add(20 * time.Minute))
	s.Member.Header.Set("Date", shift.StartsAt.UTC().Format(http.TimeFormat))

	s.Member.Post("/shifts/"+shift.ID.String()+"/clock-in", Object{"inAt": shift.StartsAt}).RequireSuccess()

	assert.Equal(t, 20, s.GetShift(shift.ID).LateMinuteCount)
}

func TestClockOut_RejectsWithoutAnOpenPunch(t *testing.T) {
	s := servertest.StartScheduler(t)

	clockOut(s).AssertProblem(http.StatusConflict, "no_open_punch")
}

func TestClockOut_ClosesAPunchAfterTheMembershipEnds(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.ClockIn(s.CreateShift(nil), 0).RequireSuccess()
	s.Admin.Delete(s.Member.Path).RequireSuccess()
	s.Clock.Advance(30 * time.Hour)

	assert.Equal(t, 30*60, servertest.Decode[timeclock.TimePunch](clockOut(s)).MinuteCount)
}

func TestGetTimeclock_FlagsAPunchAfter16HoursAndLeavesItOpen(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.ClockIn(s.CreateShift(nil), 0).RequireSuccess()
	s.Clock.Advance(16 * time.Hour)
	require.False(t, getTimeclock(s).OpenPunch.IsOverlong)

	s.Clock.Advance(time.Second)
	s.RunPeriodicJobs()

	punch := getTimeclock(s).OpenPunch
	assert.True(t, punch.IsOverlong)
	assert.True(t, punch.NeedsReview)
}

func TestGetTimeclock_ShowsWhenTheNextShiftOpens(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(Object{"date": "2027-01-10"})
	s.CreateShift(nil)

	shifts := getTimeclock(s).Shifts

	require.Len(t, shifts, 1)
	assert.Equal(t, "2027-01-10T06:30:00-06:00", shifts[0].ClockInOpensAt.Format(time.RFC3339))
}
