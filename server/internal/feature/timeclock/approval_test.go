package timeclock_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
)

func approveAll(s servertest.Scheduler, overrides Object) timeclock.TimesheetApprovalResult {
	body := lo.Assign(Object{"from": "2027-01-01", "to": "2027-12-31"}, overrides)
	return servertest.Decode[timeclock.TimesheetApprovalResult](s.Admin.Post(s.Path+"/timesheet-approvals", body))
}

func approvePunch(s servertest.Scheduler, punch timeclock.TimePunch) servertest.Response {
	return s.Admin.Post(s.Path+"/punches/"+punch.ID.String()+"/approval", Object{"baseUpdatedAt": punch.UpdatedAt})
}

// startAsSecondAdmin returns a scheduler whose Admin and Member are one user, who is not the only admin.
func startAsSecondAdmin(t *testing.T) servertest.Scheduler {
	s := servertest.StartScheduler(t)
	s.Member = s.AddAdmin()
	s.Admin = s.Member.Client
	return s
}

func TestApproveTimesheets_IncludesAFlaggedPunchInsideA24HourCall(t *testing.T) {
	s := servertest.StartScheduler(t)
	punch := workShift(s, s.CreateShift(Object{"hours": servertest.BuildHours("call", "07:00", "07:00")}), 24*time.Hour+10*time.Minute)
	require.True(t, punch.IsOverlong)

	assert.Equal(t, timeclock.TimesheetApprovalResult{ApprovedCount: 1}, approveAll(s, nil))
}

func TestApproveTimesheets_SkipsAFlaggedPunchOutsideItsShift(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(nil), 17*time.Hour)

	assert.Equal(t, timeclock.TimesheetApprovalResult{SkippedCount: 1}, approveAll(s, nil))
}

func TestApproveTimesheets_SkipsAPunchWithAPendingRequest(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	requestCorrection(s, shift, Object{"punchId": workShift(s, shift, 8*time.Hour).ID})

	assert.Equal(t, timeclock.TimesheetApprovalResult{SkippedCount: 1}, approveAll(s, nil))
}

func TestApproveTimesheets_SkipsAPunchThatTheAdminHasNotSeen(t *testing.T) {
	s := servertest.StartScheduler(t)
	seen := workShift(s, s.CreateShift(nil), 8*time.Hour)
	workShift(s, s.CreateShift(Object{"date": "2027-01-12"}), 8*time.Hour)

	assert.Equal(t, timeclock.TimesheetApprovalResult{ApprovedCount: 1, SkippedCount: 1}, approveAll(s, Object{"baseUpdatedAt": seen.UpdatedAt}))
}

func TestApproveTimesheets_LimitsItselfToTheGivenMember(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(nil), 8*time.Hour)

	assert.Zero(t, approveAll(s, Object{"memberId": s.AddMember().ID}))
}

func TestApproveTimesheets_SkipsOwnPunchesWhileAnotherAdminExists(t *testing.T) {
	s := startAsSecondAdmin(t)
	workShift(s, s.CreateShift(nil), 8*time.Hour)

	assert.Equal(t, timeclock.TimesheetApprovalResult{SkippedCount: 1}, approveAll(s, nil))
}

func TestApprovePunch_RejectsAnOwnPunchWhileAnotherAdminExists(t *testing.T) {
	s := startAsSecondAdmin(t)

	approvePunch(s, workShift(s, s.CreateShift(nil), 8*time.Hour)).AssertProblem(http.StatusForbidden, "self_review")
}

func TestApprovePunch_RejectsAPunchThatChangedAfterItLoaded(t *testing.T) {
	s := servertest.StartScheduler(t)
	shift := s.CreateShift(nil)
	loaded := workShift(s, shift, 8*time.Hour)
	s.Clock.Advance(time.Minute)
	correctPunch(s, shift, Object{"punchId": loaded.ID}).RequireSuccess()

	approvePunch(s, loaded).AssertProblem(http.StatusConflict, "punch_changed")
}

func TestApprovePunch_ApprovesAFlaggedPunch(t *testing.T) {
	s := servertest.StartScheduler(t)

	approvePunch(s, workShift(s, s.CreateShift(nil), 17*time.Hour)).RequireSuccess()

	assert.True(t, listPunches(s)[0].Approved)
}

func TestApprovePunch_RejectsAnOpenPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	punch := servertest.Decode[timeclock.TimePunch](s.ClockIn(s.CreateShift(nil), 0))

	approvePunch(s, punch).AssertProblem(http.StatusConflict, "punch_open")
}

func TestApprovePunch_HidesAnotherOrganizationsPunch(t *testing.T) {
	s := servertest.StartScheduler(t)
	punch := workShift(s, s.CreateShift(nil), 8*time.Hour)

	approvePunch(s.CreateScheduler(s.CreateUser(), nil), punch).AssertNotFound()
}
