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

func changeTypeToProgram(s servertest.Scheduler) {
	s.Admin.Put(s.Path, Object{"name": "Lakeside Anesthesia", "type": "program", "timeZone": "America/Chicago"}).RequireSuccess()
}

func TestChangeToProgram_RejectsClockInToAShiftWithoutRecordedTime(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	changeTypeToProgram(s)

	s.ClockIn(shift, 0).AssertProblem(http.StatusConflict, "no_timeclock")
}

func TestChangeToProgram_KeepsTheAttendanceOfAnOpenPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.ClockIn(s.CreateShift(nil), 0).RequireSuccess()

	changeTypeToProgram(s)

	assert.Equal(t, new(schedule.AttendanceClockedIn), getTimeclock(s).Shifts[0].Attendance)
}

func TestChangeToProgram_AcceptsClockOut(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.ClockIn(s.CreateShift(nil), 0).RequireSuccess()
	changeTypeToProgram(s)
	s.Clock.Advance(time.Hour)

	assert.Equal(t, 60, servertest.Decode[timeclock.TimePunch](clockOut(s)).MinuteCount)
}

func TestChangeToProgram_AcceptsACorrectionOfAnExistingPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	punch := workShift(s, shift, 8*time.Hour)
	changeTypeToProgram(s)

	s.Admin.Post(s.Path+requestCorrection(s, shift, Object{"punchId": punch.ID}), Object{"isAccepted": true}).RequireSuccess()

	assert.Equal(t, 435, listPunches(s)[0].MinuteCount)
}

func TestChangeToProgram_AcceptsADecisionOnAPendingMissedPunch(t *testing.T) {
	s, shift := startAfterMissedShift(t)
	path := s.Path + requestCorrection(s, shift, nil)
	changeTypeToProgram(s)

	s.Admin.Post(path, Object{"isAccepted": true}).RequireSuccess()

	assert.Len(t, listPunches(s), 1)
}

func TestChangeToProgram_ExportsAPunchThatIsApprovedAfterwards(t *testing.T) {
	s := servertest.StartScheduler(t)
	punch := workShift(s, s.CreateShift(nil), 8*time.Hour)
	changeTypeToProgram(s)

	approvePunch(s, punch).RequireSuccess()

	assert.Equal(t, "480", downloadPayroll(t, s, wholeYearQuery)[0]["Regular minutes"])
}

func TestGetTimesheetBacklog_ReportsApprovedPunches(t *testing.T) {
	s := servertest.StartScheduler(t)
	require.False(t, getBacklog(s).HasPunches)

	workShift(s, s.CreateShift(nil), 8*time.Hour)
	approveAll(s, nil)

	assert.Equal(t, timeclock.TimesheetBacklog{HasPunches: true}, getBacklog(s))
}
