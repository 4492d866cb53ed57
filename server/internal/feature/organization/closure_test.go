package organization_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

const discardQuery = "?discardsUnapprovedHours=true"

func addOpenPunch(s servertest.Scheduler, date string) {
	s.ClockIn(s.CreateShift(servertest.Object{"date": date}), 0).RequireSuccess()
}

func addClosedPunch(s servertest.Scheduler, date string) {
	addOpenPunch(s, date)
	s.Clock.Advance(8 * time.Hour)
	s.Member.Post("/timeclock/clock-out", nil).RequireSuccess()
}

func addApprovedPunch(s servertest.Scheduler, date string) {
	addClosedPunch(s, date)
	s.Admin.Post(s.Path+"/timesheet-approvals", servertest.Object{"from": date, "to": date}).RequireSuccess()
}

func addCorrectionRequest(s servertest.Scheduler, date string) {
	shift := s.CreateShift(servertest.Object{"date": date})
	s.Clock.Set(shift.EndsAt)
	body := servertest.Object{"inDate": date, "inTime": "07:00", "outDate": date, "outTime": "15:00", "reason": "Forgot"}
	s.Member.Post("/shifts/"+shift.ID.String()+"/correction-requests", body).RequireSuccess()
}

func getClosureSummary(s servertest.Scheduler) organization.ClosureSummary {
	return servertest.Decode[organization.ClosureSummary](s.Admin.Get(s.Path + "/closure-summary"))
}

func TestGetClosureSummary_CountsMembersShiftsAndFiles(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)
	s.Admin.Delete(s.GetShiftPath(s.CreateShift(servertest.Object{"date": "2027-01-12"}))).RequireSuccess()
	s.Admin.Post(s.Member.Path+"/files", apiclient.Upload{FileName: "contract.pdf", Content: samplefile.BuildPDF("Contract", 1)}).RequireSuccess()

	expected := organization.ClosureSummary{MemberCount: 1, UpcomingShiftCount: 1, FileCount: 1, PayrollYears: []organization.PayrollYear{}}
	assert.Equal(t, expected, getClosureSummary(s))
}

func TestGetClosureSummary_CountsApprovedPunchesByYear(t *testing.T) {
	s := servertest.StartScheduler(t)
	for _, date := range []string{"2027-01-11", "2027-12-31", "2028-01-01"} {
		addApprovedPunch(s, date)
	}
	addClosedPunch(s, "2028-01-02")

	assert.Equal(t, []organization.PayrollYear{{Year: 2028, PunchCount: 1}, {Year: 2027, PunchCount: 2}}, getClosureSummary(s).PayrollYears)
}

func TestGetClosureSummary_CountsEachKindOfUnapprovedHours(t *testing.T) {
	s := servertest.StartScheduler(t)
	addApprovedPunch(s, "2027-01-11")
	addCorrectionRequest(s, "2027-01-12")
	addClosedPunch(s, "2027-01-13")
	addClosedPunch(s, "2027-01-14")
	addOpenPunch(s, "2027-01-15")

	expected := organization.UnapprovedHours{
		OpenPunchCount: 1, ClosedPunchCount: 2, CorrectionRequestCount: 1, EarliestDate: calendar.NewDate(2027, time.January, 12),
	}
	assert.Equal(t, &expected, getClosureSummary(s).UnapprovedHours)
}

func TestCloseOrganization_RefusesWhileHoursAreUnapproved(t *testing.T) {
	t.Parallel()
	for name, addHours := range map[string]func(servertest.Scheduler, string){
		"open punch": addOpenPunch, "closed punch": addClosedPunch, "correction request": addCorrectionRequest,
	} {
		t.Run(name, func(t *testing.T) {
			s := servertest.StartScheduler(t)
			addHours(s, "2027-01-11")

			s.Admin.Delete(s.Path).AssertProblem(http.StatusConflict, "unapproved_hours")
		})
	}
}

func TestCloseOrganization_DeletesShiftsAndApprovedPunches(t *testing.T) {
	s := servertest.StartScheduler(t)
	addApprovedPunch(s, "2027-01-11")

	s.Admin.Delete(s.Path).RequireSuccess()

	assert.Equal(t, "[]", s.DumpTable("shifts"))
	assert.Equal(t, "[]", s.DumpTable("time_punches"))
}

func TestCloseOrganization_DiscardsUnapprovedHoursOnRequest(t *testing.T) {
	s := servertest.StartScheduler(t)
	addOpenPunch(s, "2027-01-11")

	s.Admin.Delete(s.Path + discardQuery).RequireSuccess()

	assert.Equal(t, "[]", s.DumpTable("time_punches"))
}

func TestCloseOrganization_NotifiesItsMembers(t *testing.T) {
	group := servertest.Start(t).CreateOrganization(nil)
	member := group.AddMember()

	group.Admin.Delete(group.Path).RequireSuccess()

	assert.Contains(t, string(member.Get("/notifications").RequireSuccess()), "Lakeside Anesthesia closed on Capnora")
}

func TestCloseOrganization_TellsAFormerMemberOfTheirDeletedPunches(t *testing.T) {
	s := servertest.StartScheduler(t)
	addApprovedPunch(s, "2027-01-11")
	addClosedPunch(s, "2027-01-12")
	s.Admin.Delete(s.Member.Path).RequireSuccess()

	s.Admin.Delete(s.Path + discardQuery).RequireSuccess()

	assert.Contains(t, string(s.Member.Get("/notifications").RequireSuccess()), "deleted your 2 time records (1 not approved)")
}

func TestCloseOrganization_DeletesItsAdminNotifications(t *testing.T) {
	server := servertest.Start(t)
	group := server.CreateOrganization(nil)
	member := group.AddMember()
	member.Post("/conversations/"+member.ID.String()+"/messages", servertest.Object{"id": uuid.New(), "body": "Hello"}).RequireSuccess()

	group.Admin.Delete(group.Path).RequireSuccess()

	assert.NotContains(t, server.DumpTable("notifications"), member.User.Name)
}
