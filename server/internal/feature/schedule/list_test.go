package schedule_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

func TestListShifts_ContinuesFromACursor(t *testing.T) {
	s := servertest.StartScheduler(t)
	postSeries(s, nil, "2027-01-13", 1, 2, 3).RequireSuccess()
	path := s.Path + "/shifts" + wholeYearQuery + "&limit=2"

	first := servertest.Decode[schedule.ShiftPage](s.Admin.Get(path))
	second := servertest.DecodeItems[schedule.Shift](s.Admin.Get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, listShifts(s), append(first.Items, second...))
}

func TestListOwnShifts_SpansOrganizations(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(Object{"memberId": s.AddMember().ID})
	expected := []schedule.Shift{s.CreateShift(nil), s.CreateScheduler(s.Member.Client, nil).CreateShift(nil)}

	assert.ElementsMatch(t, expected, servertest.DecodeItems[schedule.Shift](s.Member.Get("/shifts"+wholeYearQuery)))
}

func TestListAttendance_IncludesAShiftInProgressOnAnotherDate(t *testing.T) {
	for timeZone, testCase := range map[string]struct{ startTime, endTime, organizationDate string }{
		"Pacific/Honolulu": {startTime: "21:00", endTime: "23:30", organizationDate: "2027-01-12"},
		"America/New_York": {startTime: "00:00", endTime: "08:00", organizationDate: "2027-01-10"},
	} {
		t.Run(timeZone, func(t *testing.T) {
			s := servertest.StartScheduler(t)
			s.FacilityID = s.CreateFacility(Object{"timeZone": timeZone}).ID
			shift := s.CreateShift(Object{"hours": servertest.BuildHours("regular", testCase.startTime, testCase.endTime)})
			s.Clock.Set(shift.StartsAt.Add(30 * time.Minute))

			actual := servertest.Decode[schedule.AttendancePage](s.Admin.Get(s.Path + "/attendance"))

			assert.Equal(t, testCase.organizationDate, actual.Date.String())
			assert.Len(t, actual.Items, 1)
		})
	}
}

func TestListAttendance_SaysWhoIsScheduledClockedInAndLate(t *testing.T) {
	s := servertest.StartScheduler(t)
	overnight := s.CreateShift(Object{"date": "2027-01-10", "hours": servertest.BuildHours("call", "19:00", "09:00")})
	late := s.CreateShift(Object{"memberId": s.AddMember().ID})
	evening := s.CreateShift(Object{"hours": servertest.BuildHours("regular", "19:00", "23:00")})
	s.CreateShift(Object{"date": "2027-01-12"})
	s.ClockIn(overnight, 0).RequireSuccess()
	s.Clock.Set(late.StartsAt.Add(6 * time.Minute))

	shifts := servertest.DecodeItems[schedule.Shift](s.Admin.Get(s.Path + "/attendance"))

	actual := lo.SliceToMap(shifts, func(shift schedule.Shift) (string, any) { return string(*shift.Attendance), shift.ID })
	assert.Len(t, shifts, 3)
	assert.Equal(t, Object{"clocked_in": overnight.ID, "late": late.ID, "upcoming": evening.ID}, actual)
}
