package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/schedule"
	"capnora.app/server/internal/servertest"
)

// startWithCertification returns a scheduler whose facility requires the member's approved ACLS.
func startWithCertification(t *testing.T, expiresOn string) servertest.Scheduler {
	s := servertest.StartScheduler(t)
	s.FacilityID = s.CreateFacility(Object{"requirementSetId": s.CreateRequirementSet(Object{}).ID}).ID
	s.Member.ShareCredential(Object{"expiresOn": expiresOn})
	s.ExecSQL("INSERT INTO credential_reviews SELECT member_id, version_id, compute_content_hash(version_id), 'approved', '', now() FROM shared_credentials")
	return s
}

func listRisks(s servertest.Scheduler) []schedule.ShiftRisk {
	return servertest.DecodeItems[schedule.ShiftRisk](s.Admin.Get(s.Path + "/shift-risks"))
}

func TestListShiftCandidates_JudgesEligibilityThroughTheLastDay(t *testing.T) {
	s := startWithCertification(t, "2027-01-15")

	for through, expected := range map[string]bool{"2027-01-15": true, "2027-01-16": false} {
		path := s.Path + "/shift-candidates?facilityId=" + s.FacilityID.String() + "&through=" + through
		candidates := servertest.DecodeItems[schedule.ShiftCandidate](s.Admin.Get(path))

		require.Len(t, candidates, 1)
		assert.Equal(t, expected, candidates[0].IsEligible, through)
	}
}

func TestCreateShifts_RejectsAnOvernightShiftPastAnExpiry(t *testing.T) {
	s := startWithCertification(t, "2027-01-11")

	refusal := s.PostShift(Object{"hours": servertest.BuildHours("call", "19:00", "07:00")}).AssertProblem(http.StatusConflict, "not_eligible")

	assert.Contains(t, refusal.Detail, "Dana Whitfield isn’t ready for Mercy Regional on Jan 12, 2027: ACLS.")
}

func TestCreateShifts_AcceptsAShiftThatEndsAtMidnightOnTheExpiryDate(t *testing.T) {
	s := startWithCertification(t, "2027-01-11")

	shift := s.CreateShift(Object{"hours": servertest.BuildHours("regular", "16:00", "00:00")})

	assert.Empty(t, shift.RiskReasons)
}

func TestCreateShifts_RejectsABlankOverride(t *testing.T) {
	s := startWithCertification(t, "2027-01-10")

	s.PostShift(Object{"overrideReason": "  "}).AssertProblem(http.StatusConflict, "not_eligible")
}

func TestCreateShifts_AuditsAnOverride(t *testing.T) {
	s := startWithCertification(t, "2027-01-10")

	s.CreateShift(Object{"overrideReason": "Renewal is booked"})

	expected := []string{"Mon, Jan 11, 7:00 AM to 3:00 PM CST at Mercy Regional. Reason: Renewal is booked"}
	assert.Equal(t, expected, s.ListAuditDetails("eligibility.overridden"))
}

func TestCreateShifts_IgnoresAnOverrideForAnEligibleMember(t *testing.T) {
	s := startWithCertification(t, "2028-01-01")

	shift := s.CreateShift(Object{"overrideReason": "Renewal is booked"})

	assert.Nil(t, shift.OverrideReason)
}

func TestUpdateShift_ShortensAShiftAtRiskWithoutAnOverride(t *testing.T) {
	s := startWithCertification(t, "2028-01-01")
	shift := s.CreateShift(nil)
	s.Member.UpdateSharing(Object{"shareConsent": false})

	s.Admin.Put(s.GetShiftPath(shift), s.BuildShift(Object{"hours": servertest.BuildHours("regular", "07:00", "11:00")})).RequireSuccess()

	assert.Equal(t, 240, s.GetShift(shift.ID).MinuteCount)
}

func TestUpdateShift_RejectsAMovePastAnExpiry(t *testing.T) {
	s := startWithCertification(t, "2027-01-11")

	s.Admin.Put(s.GetShiftPath(s.CreateShift(nil)), s.BuildShift(Object{"date": "2027-01-12"})).AssertProblem(http.StatusConflict, "not_eligible")
}

func TestUpdateShift_RejectsAReassignmentToAnIneligibleMember(t *testing.T) {
	s := startWithCertification(t, "2028-01-01")

	s.Admin.Put(s.GetShiftPath(s.CreateShift(nil)), s.BuildShift(Object{"memberId": s.AddMember().ID})).AssertProblem(http.StatusConflict, "not_eligible")
}

func TestListShiftRisks_CountsOnlyTheShiftsAfterAnExpiry(t *testing.T) {
	s := startWithCertification(t, "2027-01-12")
	postSeries(s, Object{"overrideReason": "Renewal is booked"}, "2027-01-15", 1, 2, 3, 4, 5).RequireSuccess()

	risks := listRisks(s)

	require.Len(t, risks, 1)
	assert.Equal(t, 3, risks[0].ShiftCount)
	assert.Equal(t, "2027-01-13", risks[0].FirstShift.Date.String())
}

func TestListShiftRisks_ShowsAWithdrawalToAdminAndMember(t *testing.T) {
	s := startWithCertification(t, "2028-01-01")
	s.CreateShift(nil)
	require.Empty(t, listRisks(s))

	s.Member.UpdateSharing(Object{"shareConsent": false})

	risks := listRisks(s)
	require.Len(t, risks, 1)
	assert.Equal(t, []string{"ACLS"}, risks[0].FirstShift.RiskReasons)
	assert.Equal(t, risks, servertest.DecodeItems[schedule.ShiftRisk](s.Member.Get("/shift-risks")))
}

func TestListShiftRisks_IncludesAFormerMembersShifts(t *testing.T) {
	s := servertest.StartScheduler(t)
	s.CreateShift(nil)

	s.Admin.Delete(s.Member.Path).RequireSuccess()

	assert.Equal(t, []string{"No longer a member"}, listRisks(s)[0].FirstShift.RiskReasons)
}

func TestListShiftRisks_OmitsAnEndedShift(t *testing.T) {
	s := startWithCertification(t, "2027-01-10")
	shift := s.CreateShift(Object{"overrideReason": "Renewal is booked"})

	s.Clock.Set(shift.EndsAt)

	assert.Empty(t, listRisks(s))
}
