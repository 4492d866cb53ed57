package schedule_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/requirement"
	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

const assignmentPath = "/assignments/0b8f6c1e-52d4-4c0a-9b1f-7d3e5a6c8f20"

// buildAssignment returns a FacilityAssignmentInput with a shift on each of its two Mondays.
func buildAssignment(s servertest.Scheduler, overrides Object) Object {
	return lo.Assign(Object{
		"memberId": s.Member.ID, "facilityId": s.FacilityID, "startsOn": "2027-01-11", "endsOn": "2027-01-22",
		"shifts": Object{"weekdays": []int{1}, "hours": servertest.BuildHours("regular", "07:00", "15:00")},
	}, overrides)
}

func putAssignment(s servertest.Scheduler, overrides Object) servertest.Response {
	return s.Admin.Put(s.Path+assignmentPath, buildAssignment(s, overrides))
}

func listDates(s servertest.Scheduler) []string {
	return lo.Map(listShifts(s), func(shift schedule.Shift, _ int) string { return shift.Date.String() })
}

func TestPutAssignment_NotifiesOnceForItAndItsShifts(t *testing.T) {
	s := servertest.StartScheduler(t)

	putAssignment(s, nil).RequireSuccess()

	expected := []string{"Lakeside Anesthesia: Jan 11, 2027 to Jan 22, 2027 at Mercy Regional, with 2 new shifts."}
	assert.Equal(t, expected, s.ListNotificationBodies(s.Member.Client, "Assignment added"))
	assert.Empty(t, s.ListNotificationBodies(s.Member.Client, "Added to your schedule"))
}

func TestPutAssignment_GeneratesShiftsOnlyOnAddedDates(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()

	putAssignment(s, Object{"endsOn": "2027-01-29"}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-11", "2027-01-18", "2027-01-25"}, listDates(s))
}

func TestPutAssignment_CancelsShiftsOnRemovedDates(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()

	putAssignment(s, Object{"endsOn": "2027-01-15"}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-11"}, listDates(s))
}

func TestPutAssignment_GeneratesFutureShiftsWhileItHasNone(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.Admin.Put(s.Path+assignmentPath, lo.OmitByKeys(buildAssignment(s, nil), []string{"shifts"})).RequireSuccess()
	s.Clock.Set(servertest.StartTime.AddDate(0, 0, 4))

	putAssignment(s, nil).RequireSuccess()

	assert.Equal(t, []string{"2027-01-18"}, listDates(s))
}

func TestPutAssignment_ShortensAFormerMembersAssignment(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()
	s.Admin.Delete(s.Member.Path).RequireSuccess()

	putAssignment(s, Object{"endsOn": "2027-01-15"}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-11"}, listDates(s))
}

func TestPutAssignment_RequiresEligibilityForAnExtension(t *testing.T) {
	s := startWithCertification(t, "2027-01-22")
	putAssignment(s, nil).RequireSuccess()

	putAssignment(s, Object{"endsOn": "2027-01-23"}).AssertProblem(http.StatusConflict, "not_eligible")
}

func TestPutAssignment_RequiresEligibilityThroughTheLastDay(t *testing.T) {
	s := startWithCertification(t, "2027-01-21")

	putAssignment(s, nil).AssertProblem(http.StatusConflict, "not_eligible")
}

func TestPutAssignment_AuditsAnOverride(t *testing.T) {
	s := startWithCertification(t, "2027-01-21")

	putAssignment(s, Object{"overrideReason": "Renewal is booked"}).RequireSuccess()

	assert.Len(t, s.ListAuditDetails("eligibility.overridden"), 1)
}

func TestPutAssignment_AssignsTheFacilityChecklist(t *testing.T) {
	s := startWithCertification(t, "2028-01-01")

	putAssignment(s, Object{"assignsChecklist": true}).RequireSuccess()

	checklists := servertest.DecodeItems[requirement.OwnRequirements](s.Member.Get("/requirements"))[0].Checklists
	require.Len(t, checklists, 1)
	assert.Equal(t, s.FacilityID, checklists[0].Source.ID)
	assert.Equal(t, "2027-01-11", checklists[0].DueOn.String())
}

func TestPutAssignment_HidesAnotherOrganizationsAssignment(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()

	putAssignment(s.CreateScheduler(s.CreateUser(), nil), nil).AssertNotFound()
}

func TestDeleteAssignment_KeepsShiftsThatHaveStarted(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()
	s.Clock.Set(listShifts(s)[0].StartsAt)

	s.Admin.Delete(s.Path + assignmentPath).RequireSuccess()

	assert.Equal(t, []string{"2027-01-11"}, listDates(s))
}

func TestListOwnAssignments_MarksAProgramsAsRotations(t *testing.T) {
	server := servertest.Start(t)
	s := server.CreateScheduler(server.CreateUser(), Object{"type": "program"})
	putAssignment(s, nil).RequireSuccess()

	actual := servertest.DecodeItems[schedule.FacilityAssignment](s.Member.Get("/assignments"))

	require.Len(t, actual, 1)
	assert.True(t, actual[0].IsRotation)
}

func TestListAssignments_SeparatesEndedOnes(t *testing.T) {
	s := servertest.StartScheduler(t)
	putAssignment(s, nil).RequireSuccess()

	s.Clock.Set(servertest.StartTime.AddDate(0, 0, 14))

	assert.Empty(t, servertest.DecodeItems[schedule.FacilityAssignment](s.Admin.Get(s.Path+"/assignments")))
	assert.Len(t, servertest.DecodeItems[schedule.FacilityAssignment](s.Admin.Get(s.Path+"/assignments?hasEnded=true")), 1)
}
