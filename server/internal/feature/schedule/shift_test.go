package schedule_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

type Object = servertest.Object

const wholeYearQuery = "?from=2027-01-01&to=2027-12-31"

func listShifts(s servertest.Scheduler) []schedule.Shift {
	return servertest.DecodeItems[schedule.Shift](s.Admin.Get(s.Path + "/shifts" + wholeYearQuery))
}

func listStarts(s servertest.Scheduler) []string {
	return lo.Map(listShifts(s), func(shift schedule.Shift, _ int) string { return shift.StartsAt.Format(time.RFC3339) })
}

func postSeries(s servertest.Scheduler, overrides Object, until string, weekdays ...int) servertest.Response {
	return s.Admin.Post(s.Path+"/shifts", Object{"shift": s.BuildShift(overrides), "repeat": Object{"weekdays": weekdays, "until": until}})
}

func startInNewYork(t *testing.T) servertest.Scheduler {
	s := servertest.StartScheduler(t)
	s.FacilityID = s.CreateFacility(Object{"state": "NY", "timeZone": "America/New_York"}).ID
	return s
}

func TestCreateShifts_ReadsTimesInTheFacilityTimeZone(t *testing.T) {
	s := startInNewYork(t)

	s.CreateShift(nil)

	assert.Equal(t, []string{"2027-01-11T07:00:00-05:00"}, listStarts(s))
}

func TestCreateShifts_UsesTheOrganizationTimeZoneWithoutAFacility(t *testing.T) {
	s := startInNewYork(t)

	s.Admin.Post(s.Path+"/shifts", Object{"shift": lo.OmitByKeys(s.BuildShift(nil), []string{"facilityId"})}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-11T07:00:00-06:00"}, listStarts(s))
}

func TestCreateShifts_MeasuresElapsedTimeAcrossDaylightSaving(t *testing.T) {
	s := startInNewYork(t)

	for date, expectedHours := range map[string]int{"2027-11-06": 13, "2027-03-13": 11, "2027-06-01": 12} {
		shift := s.CreateShift(Object{"date": date, "hours": servertest.BuildHours("call", "19:00", "07:00")})

		assert.Equal(t, expectedHours*60, shift.MinuteCount, date)
	}
}

func TestCreateShifts_NotifiesWithBothZonesAcrossDaylightSaving(t *testing.T) {
	s := startInNewYork(t)

	s.CreateShift(Object{"date": "2027-03-13", "hours": servertest.BuildHours("call", "19:00", "07:00")})

	expected := []string{"Lakeside Anesthesia: Sat, Mar 13, 7:00 PM EST to Sun 7:00 AM EDT at Mercy Regional."}
	assert.Equal(t, expected, s.ListNotificationBodies(s.Member.Client, "Added to your schedule"))
}

func TestCreateShifts_MovesASkippedLocalTimeForward(t *testing.T) {
	s := startInNewYork(t)

	s.CreateShift(Object{"date": "2027-03-14", "hours": servertest.BuildHours("regular", "02:30", "10:00")})

	assert.Equal(t, []string{"2027-03-14T03:30:00-04:00"}, listStarts(s))
}

func TestCreateShifts_RepeatsAtTheSameLocalTimeAcrossDaylightSaving(t *testing.T) {
	s := startInNewYork(t)

	postSeries(s, Object{"date": "2027-03-11"}, "2027-03-16", 1, 5).RequireSuccess()

	assert.Equal(t, []string{"2027-03-12T07:00:00-05:00", "2027-03-15T07:00:00-04:00"}, listStarts(s))
}

func TestCreateShifts_NamesTheOverlappingShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)

	refusal := s.PostShift(Object{"hours": servertest.BuildHours("call", "14:59", "07:00")}).AssertProblem(http.StatusConflict, "shift_overlap")

	assert.Equal(t, "Dana Whitfield already works Mon, Jan 11, 7:00 AM to 3:00 PM CST at Mercy Regional.", refusal.Detail)
}

func TestCreateShifts_AcceptsAnAdjacentShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)

	s.CreateShift(Object{"hours": servertest.BuildHours("call", "15:00", "07:00")})

	assert.Len(t, listShifts(s), 2)
}

func TestCreateShifts_SavesNothingOfASeriesThatOverlapsItself(t *testing.T) {
	s := servertest.StartScheduler(t)
	hours := lo.Assign(servertest.BuildHours("call", "07:00", "07:00"), Object{"extraDayCount": 1})

	postSeries(s, Object{"hours": hours}, "2027-01-12", 1, 2).AssertProblem(http.StatusConflict, "shift_overlap")

	assert.Empty(t, listShifts(s))
}

func TestCreateShifts_AcceptsOneOfConcurrentOverlappingRequests(t *testing.T) {
	s := servertest.StartScheduler(t)

	actual := servertest.CountStatuses(10, func() servertest.Response { return s.PostShift(nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, actual)
}

func TestCreateShifts_NotifiesOncePerSeries(t *testing.T) {
	s := servertest.StartScheduler(t)

	postSeries(s, nil, "2027-01-22", 1, 3, 5).RequireSuccess()

	expected := []string{"Lakeside Anesthesia: 6 shifts from Jan 11, 2027 to Jan 22, 2027 at Mercy Regional."}
	assert.Equal(t, expected, s.ListNotificationBodies(s.Member.Client, "Added to your schedule"))
}

func TestCreateShifts_RejectsInvalidDates(t *testing.T) {
	s := servertest.StartScheduler(t)

	s.PostShift(Object{"date": "2072-01-11"}).AssertFieldError("date")
	postSeries(s, nil, "2027-01-10", 1).AssertFieldError("until")
	postSeries(s, nil, "2028-02-01", 1).AssertFieldError("until")
	postSeries(s, nil, "2027-01-12", 5).AssertFieldError("weekdays")
}

func TestSchedule_HidesAnotherOrganizationsRecords(t *testing.T) {
	s := servertest.StartScheduler(t)
	other := s.CreateScheduler(s.CreateUser(), nil)
	otherShift := other.CreateShift(nil)

	s.PostShift(Object{"memberId": other.Member.ID}).AssertNotFound()
	s.PostShift(Object{"facilityId": other.FacilityID}).AssertNotFound()
	s.Admin.Get("/shifts/" + otherShift.ID.String()).AssertNotFound()
	s.Admin.Put(s.GetShiftPath(otherShift), s.BuildShift(nil)).AssertNotFound()
	s.Admin.Delete(s.GetShiftPath(otherShift)).AssertNotFound()
	s.Admin.Get(s.Path + "/shifts" + wholeYearQuery + "&memberId=" + other.Member.ID.String()).AssertNotFound()
}

func TestSchedule_HidesAdminRoutesFromAMember(t *testing.T) {
	s := servertest.StartScheduler(t)

	s.Member.Post(s.Path+"/shifts", Object{"shift": s.BuildShift(nil)}).AssertNotFound()
	for _, path := range []string{"/shifts" + wholeYearQuery, "/attendance", "/shift-risks", "/assignments", "/shift-candidates?through=2027-01-11"} {
		s.Member.Get(s.Path + path).AssertNotFound()
	}
}

func TestUpdateShift_NotifiesBothMembersOfAReassignment(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift, replacement := s.CreateShift(nil), s.AddMember()

	s.Admin.Put(s.GetShiftPath(shift), s.BuildShift(Object{"memberId": replacement.ID})).RequireSuccess()

	assert.Len(t, s.ListNotificationBodies(s.Member.Client, "Taken off your schedule"), 1)
	assert.Len(t, s.ListNotificationBodies(replacement.Client, "Added to your schedule"), 1)
}

func TestUpdateShift_NotifiesWithThePreviousTimes(t *testing.T) {
	s := servertest.StartScheduler(t)

	s.Admin.Put(s.GetShiftPath(s.CreateShift(nil)), s.BuildShift(Object{"date": "2027-01-12"})).RequireSuccess()

	expected := "Lakeside Anesthesia: Tue, Jan 12, 7:00 AM to 3:00 PM CST at Mercy Regional. It was Mon, Jan 11, 7:00 AM to 3:00 PM CST at Mercy Regional."
	assert.Equal(t, []string{expected}, s.ListNotificationBodies(s.Member.Client, "Your shift changed"))
}

func TestUpdateShift_ChangesTheKindOfAFormerMembersWorkedShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()
	s.Admin.Delete(s.Member.Path).RequireSuccess()

	s.Admin.Put(s.GetShiftPath(shift), s.BuildShift(Object{"hours": servertest.BuildHours("call", "07:00", "15:00")})).RequireSuccess()

	assert.Equal(t, schedule.ShiftKindCall, s.GetShift(shift.ID).Kind)
}

func TestUpdateShift_ExtendsAShiftInProgress(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()

	s.Admin.Put(s.GetShiftPath(shift), s.BuildShift(Object{"hours": servertest.BuildHours("regular", "07:00", "17:00")})).RequireSuccess()

	assert.Equal(t, 600, s.GetShift(shift.ID).MinuteCount)
}

func TestUpdateShift_RejectsReassigningAWorkedShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()

	s.Admin.Put(s.GetShiftPath(shift), s.BuildShift(Object{"memberId": s.AddMember().ID})).AssertProblem(http.StatusConflict, "shift_worked")
}

func TestUpdateShift_RejectsChangingTheKindOfApprovedHours(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()
	s.Member.Post("/timeclock/clock-out", nil).RequireSuccess()
	s.Admin.Post(s.Path+"/timesheet-approvals", Object{"from": shift.Date, "to": shift.Date}).RequireSuccess()

	edited := s.BuildShift(Object{"hours": servertest.BuildHours("call", "07:00", "15:00")})

	s.Admin.Put(s.GetShiftPath(shift), edited).AssertProblem(http.StatusConflict, "shift_approved")
}

func TestCancelShift_RejectsAWorkedShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.ClockIn(shift, 0).RequireSuccess()

	s.Admin.Delete(s.GetShiftPath(shift)).AssertProblem(http.StatusConflict, "shift_worked")
}

func TestCancelShift_CancelsTheRestOfASeries(t *testing.T) {
	s := servertest.StartScheduler(t)
	postSeries(s, nil, "2027-01-13", 1, 2, 3).RequireSuccess()

	s.Admin.Delete(s.GetShiftPath(listShifts(s)[1]) + "?includesLater=true").RequireSuccess()

	assert.Equal(t, []string{"2027-01-11T07:00:00-06:00"}, listStarts(s))
}
