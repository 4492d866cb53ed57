package timeclock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
)

const wholeYearQuery = "?from=2027-01-01&to=2027-12-31"

func getBacklog(s servertest.Scheduler) timeclock.TimesheetBacklog {
	return servertest.Decode[timeclock.TimesheetBacklog](s.Admin.Get(s.Path + "/timesheet-backlog"))
}

func TestListTimesheets_SumsHoursByKindAndCountsFlags(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(nil), 17*time.Hour)
	workShift(s, s.CreateShift(Object{"date": "2027-01-13", "hours": servertest.BuildHours("call", "19:00", "07:00")}), 12*time.Hour)

	actual := servertest.DecodeItems[timeclock.TimesheetSummary](s.Admin.Get(s.Path + "/timesheets" + wholeYearQuery))

	assert.Equal(t, []timeclock.TimesheetSummary{{
		ID: s.Member.ID, Name: "Dana Whitfield", RegularMinuteCount: 17 * 60, CallMinuteCount: 12 * 60,
		ApprovableCount: 1, ReviewCount: 1, CanReview: true, UpdatedAt: s.Clock.Now(),
	}}, actual)
}

func TestGetTimesheetBacklog_CountsAnOpenPunchOnlyAfter16Hours(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()
	require.Zero(t, getBacklog(s).MemberCount)

	s.Clock.Advance(17 * time.Hour)

	assert.Equal(t, timeclock.TimesheetBacklog{MemberCount: 1, EarliestDate: &shift.Date, HasPunches: true}, getBacklog(s))
}

func TestTimesheets_AreHiddenFromAMember(t *testing.T) {
	s := servertest.StartScheduler(t)

	s.Member.Post(s.Path+"/timesheet-approvals", Object{"from": "2027-01-01", "to": "2027-12-31"}).AssertNotFound()
	for _, path := range []string{"/timesheets", "/timesheets/" + s.Member.ID.String(), "/timesheet-backlog", "/payroll.csv"} {
		s.Member.Get(s.Path + path + wholeYearQuery).AssertNotFound()
	}
}
