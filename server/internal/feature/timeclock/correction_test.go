package timeclock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
)

func buildCorrection(overrides Object) Object {
	return lo.Assign(Object{"inDate": "2027-01-11", "inTime": "06:45", "outDate": "2027-01-11", "outTime": "14:00", "reason": "Phone was in my locker"}, overrides)
}

func correctPunch(s servertest.Scheduler, shift schedule.Shift, overrides Object) servertest.Response {
	return s.Admin.Post(s.GetShiftPath(shift)+"/corrections", buildCorrection(overrides))
}

// requestCorrection returns the route that decides the request, relative to the organization.
func requestCorrection(s servertest.Scheduler, shift schedule.Shift, overrides Object) string {
	s.Member.Post("/shifts/"+shift.ID.String()+"/correction-requests", buildCorrection(overrides)).RequireSuccess()
	return "/correction-requests/" + getTimecard(s, shift).Requests[0].ID.String() + "/decision"
}

func getTimecard(s servertest.Scheduler, shift schedule.Shift) timeclock.Timecard {
	return servertest.Decode[timeclock.Timecard](s.Member.Get("/shifts/" + shift.ID.String() + "/timecard"))
}

func startAfterMissedShift(t *testing.T) (servertest.Scheduler, schedule.Shift) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	s.Clock.Set(shift.EndsAt)
	return s, shift
}

func TestCorrectPunch_KeepsTheClockedTimesThroughTwoCorrections(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	original := workShift(s, shift, 8*time.Hour)

	correctPunch(s, shift, Object{"punchId": original.ID}).RequireSuccess()
	correctPunch(s, shift, Object{"punchId": original.ID, "inTime": "08:00"}).RequireSuccess()

	actual := listPunches(s)[0]
	assert.Equal(t, 360, actual.MinuteCount)
	assert.Equal(t, &original.InAt, actual.OriginalInAt)
	assert.Equal(t, original.OutAt, actual.OriginalOutAt)
}

func TestCorrectPunch_ClearsTheApproval(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	punch := workShift(s, shift, 8*time.Hour)
	require.Equal(t, 1, approveAll(s, nil).ApprovedCount)

	correctPunch(s, shift, Object{"punchId": punch.ID}).RequireSuccess()

	assert.False(t, listPunches(s)[0].Approved)
}

func TestCorrectPunch_RejectsAnOwnPunchWhileAnotherAdminExists(t *testing.T) {
	s := startAsSecondAdmin(t)
	shift := s.CreateShift(nil)

	correctPunch(s, shift, Object{"punchId": workShift(s, shift, 8*time.Hour).ID}).AssertProblem(http.StatusForbidden, "self_review")
}

func TestCorrectPunch_VoidsAPunchWithEqualTimes(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)

	correctPunch(s, shift, Object{"punchId": workShift(s, shift, time.Hour).ID, "outTime": "06:45"}).RequireSuccess()

	assert.Zero(t, listPunches(s)[0].MinuteCount)
}

func TestCorrectPunch_RejectsInvalidValues(t *testing.T) {
	s, shift := startAfterMissedShift(t)

	correctPunch(s, shift, Object{"reason": " "}).AssertFieldError("reason")
	correctPunch(s, shift, Object{"outTime": "06:00"}).AssertFieldError("outTime")
	correctPunch(s, shift, Object{"outTime": "15:01"}).AssertFieldError("outTime")
	correctPunch(s, shift, Object{"inDate": "2027-01-10"}).AssertFieldError("inDate")
}

func TestCorrectPunch_RejectsAnOverlapWithAnotherPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	punch := workShift(s, shift, time.Hour)
	s.ClockIn(shift, 2*time.Hour).RequireSuccess()
	s.Clock.Set(shift.EndsAt)

	correctPunch(s, shift, nil).AssertProblem(http.StatusConflict, "punch_overlap")
	correctPunch(s, shift, Object{"punchId": punch.ID}).AssertProblem(http.StatusConflict, "punch_overlap")
}

func TestCorrectPunch_HidesAPunchOfAnotherShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift, other := s.CreateShift(nil), s.CreateScheduler(s.CreateUser(), nil)
	otherPunch := workShift(other, other.CreateShift(nil), 8*time.Hour)

	correctPunch(s, shift, Object{"punchId": otherPunch.ID}).AssertNotFound()
}

func TestRequestCorrection_NotifiesAdminsWithTheMembersName(t *testing.T) {
	s, shift := startAfterMissedShift(t)

	requestCorrection(s, shift, nil)

	expected := []string{"Dana Whitfield: Mon, Jan 11, 6:45 AM to 2:00 PM CST."}
	assert.Equal(t, expected, s.ListNotificationBodies(s.Admin, "A time correction needs your answer"))
}

func TestRequestCorrection_RecordsNoTime(t *testing.T) {
	s, shift := startAfterMissedShift(t)

	requestCorrection(s, shift, nil)

	assert.Empty(t, listPunches(s))
}

func TestRequestCorrection_RejectsAnOverlapWithAnotherPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	workShift(s, shift, 8*time.Hour)

	s.Member.Post("/shifts/"+shift.ID.String()+"/correction-requests", buildCorrection(nil)).AssertProblem(http.StatusConflict, "punch_overlap")
}

func TestRequestCorrection_AcceptsAnOverlapWithAPunchThatAwaitsItsOwnCorrection(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	requestCorrection(s, shift, Object{"punchId": workShift(s, shift, 8*time.Hour).ID, "outTime": "10:00"})

	requestCorrection(s, shift, Object{"inTime": "12:00"})

	assert.Len(t, getTimecard(s, shift).Requests, 2)
}

func TestDecideCorrection_AddsTheMissedPunchOnce(t *testing.T) {
	s, shift := startAfterMissedShift(t)
	path := s.Path + requestCorrection(s, shift, nil)

	s.Admin.Post(path, Object{"isAccepted": true}).RequireSuccess()
	s.Admin.Post(path, Object{"isAccepted": true}).AssertProblem(http.StatusConflict, "already_decided")

	punches := listPunches(s)
	require.Len(t, punches, 1)
	assert.Equal(t, 435, punches[0].MinuteCount)
}

func TestDecideCorrection_ShowsTheMemberWhyItWasDeclined(t *testing.T) {
	s, shift := startAfterMissedShift(t)

	s.Admin.Post(s.Path+requestCorrection(s, shift, nil), Object{"isAccepted": false, "note": "You were off"}).RequireSuccess()

	timecard := getTimecard(s, shift)
	assert.Empty(t, timecard.Punches)
	assert.Equal(t, "You were off", *timecard.Requests[0].DecisionNote)
}

func TestDecideCorrection_RejectsAReplacedRequest(t *testing.T) {
	s, shift := startAfterMissedShift(t)
	path := s.Path + requestCorrection(s, shift, nil)

	requestCorrection(s, shift, Object{"inTime": "05:00"})

	s.Admin.Post(path, Object{"isAccepted": true}).AssertNotFound()
}

func TestDecideCorrection_RejectsAnyoneButTheOrganizationsAdmins(t *testing.T) {
	s, shift := startAfterMissedShift(t)
	path, other := requestCorrection(s, shift, nil), s.CreateOrganization(nil)

	s.Member.Post(s.Path+path, Object{"isAccepted": true}).AssertNotFound()
	other.Admin.Post(other.Path+path, Object{"isAccepted": true}).AssertNotFound()
}
