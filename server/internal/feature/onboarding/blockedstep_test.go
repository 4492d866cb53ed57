package onboarding_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/onboarding"
	"capnora.app/server/internal/servertest"
)

func (f fixture) cancelForm(member servertest.Member) (requestID uuid.UUID) {
	requestID = listOpenRequests(member)[0].ID
	f.Admin.Post("/requests/"+requestID.String()+"/cancel", nil).RequireSuccess()
	return requestID
}

func (f fixture) removeChecklist(member servertest.Member) {
	f.Admin.Delete(f.Path + "/checklists/" + f.GetCompliance(member).Checklists[0].ID.String()).RequireSuccess()
}

func (f fixture) completeChecklist(member servertest.Member) {
	member.ShareCredential(nil)
	f.ApproveCredentials(member)
}

func (f fixture) waiveStep(onboardingPath string, stepID uuid.UUID) servertest.Response {
	return f.Admin.Delete(onboardingPath + "/blocked-steps/" + stepID.String())
}

// getDetail first runs the job that would make a completion permanent.
func (f fixture) getDetail(onboardingPath string) onboarding.OnboardingDetail {
	f.server.RunPeriodicJobs()
	return servertest.Decode[onboarding.OnboardingDetail](f.Admin.Get(onboardingPath))
}

func TestCancelledForm_BlocksCompletion(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	f.completeChecklist(member)

	requestID := f.cancelForm(member)

	actual := f.getDetail(onboardingPath)
	assert.Equal(t, onboarding.OnboardingStageInReview, actual.Onboarding.Stage)
	assert.Equal(t, []onboarding.BlockedOnboardingStep{
		{ID: requestID, Title: "Health attestation", Reason: onboarding.BlockedStepReasonFormCancelled, TemplateID: &f.plan.TemplateIds[0]},
	}, actual.BlockedSteps)
}

func TestCancelledForm_IsReplacedByTheNextRequestForIt(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	f.completeChecklist(member)
	f.cancelForm(member)

	member.SubmitForm(f.SendRequest(member, object{"templateId": f.plan.TemplateIds[0]}), nil).RequireSuccess()

	assert.Equal(t, onboarding.OnboardingStageComplete, f.getDetail(onboardingPath).Onboarding.Stage)
}

func TestSignedForm_IsNotReplacedByALaterRequestForIt(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	submitOpenForm(member)

	f.SendRequest(member, object{"templateId": f.plan.TemplateIds[0]})

	assert.Equal(t, 1, f.getDetail(onboardingPath).Onboarding.CompletedStepCount)
}

func TestRemovedChecklist_BlocksCompletion(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	submitOpenForm(member)

	f.removeChecklist(member)

	actual := f.getDetail(onboardingPath)
	assert.Equal(t, onboarding.OnboardingStageInReview, actual.Onboarding.Stage)
	assert.Equal(t, onboarding.BlockedStepReasonChecklistRemoved, actual.BlockedSteps[0].Reason)
}

func TestRemovedChecklist_CountsAgainOnceReassigned(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	submitOpenForm(member)
	f.removeChecklist(member)

	f.AssignChecklist(member, *f.plan.RequirementSetID)

	assert.Equal(t, onboarding.OnboardingStageInProgress, f.getDetail(onboardingPath).Onboarding.Stage)
}

func TestRemovedChecklist_StillProtectsItsSetFromDeletion(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	f.Admin.Delete(f.Path + "/onboarding-plans/" + f.plan.ID.String()).RequireSuccess()

	f.removeChecklist(member)

	f.Admin.Delete(f.Path+"/requirement-sets/"+f.plan.RequirementSetID.String()).AssertProblem(http.StatusConflict, "set_in_use")
}

func TestRemovedChecklist_DoesNotReopenARecordedCompletion(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	submitOpenForm(member)
	f.completeChecklist(member)
	f.server.RunPeriodicJobs()

	f.removeChecklist(member)

	assert.Equal(t, onboarding.OnboardingStageComplete, f.getDetail(onboardingPath).Onboarding.Stage)
}

func TestChecklistForAnotherProfession_BlocksCompletion(t *testing.T) {
	f := startWithPlan(t)
	set := f.CreateRequirementSet(object{"professions": []string{"resident"}})
	putPlan(f.Organization, f.plan.ID, object{"requirementSetId": set.ID}).RequireSuccess()

	_, onboardingPath := f.addHire()

	actual := f.getDetail(onboardingPath)
	assert.Equal(t, onboarding.OnboardingStageInReview, actual.Onboarding.Stage)
	assert.Equal(t, onboarding.BlockedStepReasonChecklistEmpty, actual.BlockedSteps[0].Reason)
}

func TestWaiveStep_CompletesWithoutACancelledForm(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	f.completeChecklist(member)

	f.waiveStep(onboardingPath, f.cancelForm(member)).RequireSuccess()

	assert.Equal(t, onboarding.OnboardingStageComplete, f.getDetail(onboardingPath).Onboarding.Stage)
}

func TestWaiveStep_CompletesWithoutARemovedChecklist(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	submitOpenForm(member)
	f.removeChecklist(member)

	f.waiveStep(onboardingPath, *f.plan.RequirementSetID).RequireSuccess()

	assert.Equal(t, onboarding.OnboardingStageComplete, f.getDetail(onboardingPath).Onboarding.Stage)
}

func TestWaiveStep_RefusesAnOpenForm(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()

	f.waiveStep(onboardingPath, listOpenRequests(member)[0].ID).AssertNotFound()
}

func TestWaiveStep_RefusesTheOnlyStep(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	f.removeChecklist(member)
	f.waiveStep(onboardingPath, *f.plan.RequirementSetID).RequireSuccess()

	f.waiveStep(onboardingPath, f.cancelForm(member)).AssertProblem(http.StatusConflict, "only_step")
}
