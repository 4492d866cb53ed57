package timeclock_test

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/timeclock"
	"capnora.app/server/internal/servertest"
)

const wholeYearQuery = "?from=2027-01-01&to=2027-12-31"

func approveAll(s servertest.Scheduler, overrides Object) timeclock.TimesheetApprovalResult {
	body := lo.Assign(Object{"from": "2027-01-01", "to": "2027-12-31"}, overrides)
	return servertest.Decode[timeclock.TimesheetApprovalResult](s.Admin.Post(s.Path+"/timesheet-approvals", body))
}

func approvePunch(s servertest.Scheduler, punch timeclock.TimePunch) servertest.Response {
	return s.Admin.Post(s.Path+"/punches/"+punch.ID.String()+"/approval", Object{"baseUpdatedAt": punch.UpdatedAt})
}

func getBacklog(s servertest.Scheduler) timeclock.TimesheetBacklog {
	return servertest.Decode[timeclock.TimesheetBacklog](s.Admin.Get(s.Path + "/timesheet-backlog"))
}

// downloadPayroll returns the rows keyed by column name. The last one is the total.
func downloadPayroll(t *testing.T, s servertest.Scheduler, query string) []map[string]string {
	content := bytes.TrimPrefix(s.Admin.Get(s.Path+"/payroll.csv"+query).RequireSuccess(), []byte("\uFEFF"))
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return lo.Map(rows[1:], func(row []string, _ int) map[string]string {
		return lo.SliceToMap(lo.Zip2(rows[0], row), lo.Unpack2)
	})
}

// startAsSecondAdmin returns a scheduler whose Admin and Member are one user, who is not the only admin.
func startAsSecondAdmin(t *testing.T) servertest.Scheduler {
	s := servertest.StartScheduler(t)
	s.Member = s.AddAdmin()
	s.Admin = s.Member.Client
	return s
}

func startAfterAccountDeletion(t *testing.T) servertest.Scheduler {
	server := servertest.Start(t)
	s := server.CreateScheduler(server.CreateUserWith(servertest.Profile{Password: "correct horse"}), nil)
	workShift(s, s.CreateShift(nil), 8*time.Hour)
	approveAll(s, nil)
	s.Member.Send(http.MethodDelete, "/me", Object{"password": "correct horse"}).RequireSuccess()
	return s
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

func TestPayroll_TotalEqualsTheApprovedPunchesToTheMinute(t *testing.T) {
	s := servertest.StartScheduler(t)
	for _, date := range []string{"2027-01-11", "2027-01-12", "2027-01-13"} {
		workShift(s, s.CreateShift(Object{"date": date}), 8*time.Hour+time.Minute+40*time.Second)
	}
	workShift(s, s.CreateShift(Object{"date": "2027-01-14", "hours": servertest.BuildHours("call", "19:00", "07:00")}), 727*time.Minute)
	approveAll(s, nil)
	workShift(s, s.CreateShift(Object{"date": "2027-01-18"}), 8*time.Hour)

	rows := downloadPayroll(t, s, wholeYearQuery)

	require.Len(t, rows, 5)
	assert.Subset(t, rows[4], map[string]string{"Member": "Total", "Regular minutes": "1443", "Regular hours": "24.05", "Call minutes": "727"})
}

func TestPayroll_ReportsElapsedHoursAndFacilityTimesAcrossDaylightSaving(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.FacilityID = s.CreateFacility(Object{"timeZone": "America/New_York"}).ID
	for _, date := range []string{"2027-03-13", "2027-11-06"} {
		shift := s.CreateShift(Object{"date": date, "hours": servertest.BuildHours("call", "19:00", "07:00")})
		workShift(s, shift, shift.EndsAt.Sub(shift.StartsAt))
	}
	approveAll(s, nil)

	rows := downloadPayroll(t, s, wholeYearQuery)

	assert.Subset(t, rows[0], map[string]string{"Clock in": "2027-03-13 19:00", "Clock out": "2027-03-14 07:00", "Call hours": "11.00"})
	assert.Subset(t, rows[1], map[string]string{"Clock in": "2027-11-06 19:00", "Clock out": "2027-11-07 07:00", "Call hours": "13.00"})
}

func TestPayroll_CountsAnOvernightShiftInThePeriodThatItStarts(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(Object{"date": "2027-01-16", "hours": servertest.BuildHours("regular", "23:00", "07:00")}), 8*time.Hour)
	approveAll(s, nil)

	assert.Equal(t, "480", downloadPayroll(t, s, "?from=2027-01-10&to=2027-01-16")[0]["Regular minutes"])
	assert.Equal(t, "0", downloadPayroll(t, s, "?from=2027-01-17&to=2027-01-23")[0]["Regular minutes"])
}

func TestPayroll_KeepsAFormulaAsText(t *testing.T) {
	s := servertest.StartScheduler(t)
	workShift(s, s.CreateShift(Object{"facilityId": s.CreateFacility(Object{"name": "=1+1"}).ID}), time.Hour)
	approveAll(s, nil)

	assert.Equal(t, "'=1+1", downloadPayroll(t, s, wholeYearQuery)[0]["Facility"])
}

func TestDeleteAccount_TellsAdminsToExportPayroll(t *testing.T) {
	s := startAfterAccountDeletion(t)

	assert.Len(t, s.ListNotificationBodies(s.Admin, "Export payroll now"), 1)
	assert.Equal(t, "Dana Whitfield", downloadPayroll(t, s, wholeYearQuery)[0]["Member"])
}

func TestPurgeAccount_KeepsHoursWithoutTheName(t *testing.T) {
	s := startAfterAccountDeletion(t)

	s.Clock.Advance(30 * 24 * time.Hour)
	s.RunPeriodicJobs()

	assert.Subset(t, downloadPayroll(t, s, wholeYearQuery)[0], map[string]string{"Member": "Former member", "Email": "", "Regular minutes": "480"})
}
