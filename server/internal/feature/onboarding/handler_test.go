package onboarding_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/onboarding"
	"capnora.app/server/internal/servertest"
)

type object = servertest.Object

// fixture has a plan that needs an ACLS certification and the health attestation.
type fixture struct {
	servertest.Organization
	server *servertest.Server
	plan   onboarding.OnboardingPlan
}

func startWithPlan(t *testing.T) fixture {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	contents := object{"requirementSetId": organization.CreateRequirementSet(nil).ID, "templateIds": []uuid.UUID{organization.CreateFormTemplate(nil).ID}}
	return fixture{organization, server, servertest.Decode[onboarding.OnboardingPlan](putPlan(organization, uuid.New(), contents))}
}

func putPlan(organization servertest.Organization, id uuid.UUID, overrides object) servertest.Response {
	return organization.Admin.Put(organization.Path+"/onboarding-plans/"+id.String(), lo.Assign(object{"name": "New CRNA", "templateIds": []uuid.UUID{}}, overrides))
}

func (f fixture) assignPlan(member servertest.Member) []uuid.UUID {
	response := f.Admin.Post(f.Path+"/onboardings", object{"planId": f.plan.ID, "memberIds": []uuid.UUID{member.ID}})
	return servertest.Decode[onboarding.StartedOnboardings](response).OnboardingIds
}

func (f fixture) addHire() (member servertest.Member, onboardingPath string) {
	member = f.AddMember()
	return member, "/onboardings/" + f.assignPlan(member)[0].String()
}

func (f fixture) listPipeline() []onboarding.Onboarding {
	return servertest.DecodeItems[onboarding.Onboarding](f.Admin.Get(f.Path + "/onboardings"))
}

func listOpenRequests(member servertest.Member) []memberrequest.MemberRequest {
	return servertest.DecodeItems[memberrequest.MemberRequest](member.Get("/requests?state=open"))
}

func submitOpenForm(member servertest.Member) {
	member.SubmitForm("/requests/"+listOpenRequests(member)[0].ID.String(), nil).RequireSuccess()
}

func submitAllSteps(member servertest.Member) {
	submitOpenForm(member)
	member.ShareCredential(object{"expiresOn": servertest.StartDate.AddDays(10)})
}

func TestPutPlan_RefusesAnEmptyPlan(t *testing.T) {
	putPlan(servertest.Start(t).CreateOrganization(nil), uuid.New(), nil).AssertFieldError("templateIds")
}

func TestPutPlan_RefusesAnotherOrganizationsRecords(t *testing.T) {
	f := startWithPlan(t)
	other := f.server.CreateOrganization(nil)

	putPlan(other, uuid.New(), object{"templateIds": f.plan.TemplateIds}).AssertNotFound()
	putPlan(other, uuid.New(), object{"requirementSetId": f.plan.RequirementSetID}).AssertNotFound()
	putPlan(other, f.plan.ID, object{"requirementSetId": other.CreateRequirementSet(nil).ID}).AssertNotFound()
}

func TestPipeline_ShowsAnInviteeAsInvited(t *testing.T) {
	f := startWithPlan(t)

	f.assignPlan(f.InviteUser(f.server.CreateUser(), "member"))

	assert.Equal(t, onboarding.OnboardingStageInvited, f.listPipeline()[0].Stage)
}

func TestPipeline_CountsTheStepsInProgress(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()

	member.ShareCredential(nil)

	actual := f.listPipeline()[0]
	assert.Equal(t, onboarding.OnboardingStageInProgress, actual.Stage)
	assert.Equal(t, []int{2, 0, 1}, []int{actual.StepCount, actual.CompletedStepCount, actual.SubmittedStepCount})
}

func TestPipeline_IsInReviewWhenOnlyReviewsRemain(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()

	submitAllSteps(member)

	assert.Equal(t, onboarding.OnboardingStageInReview, f.listPipeline()[0].Stage)
}

func TestPipeline_ReturnsToInProgressAfterARejection(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	submitAllSteps(member)
	shared := f.GetCompliance(member).Credentials[0]

	f.Admin.Put(member.Path+"/reviews/"+shared.ID.String(), object{"decision": "rejected", "note": "Blurry", "reviewToken": shared.ReviewToken}).RequireSuccess()

	assert.Equal(t, onboarding.OnboardingStageInProgress, f.listPipeline()[0].Stage)
}

func TestPipeline_IsCompleteAfterTheLastApproval(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()

	submitAllSteps(member)
	f.ApproveCredentials(member)

	assert.Equal(t, onboarding.OnboardingStageComplete, f.listPipeline()[0].Stage)
}

func TestPipeline_StaysCompleteWhenACredentialLaterExpires(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	submitAllSteps(member)
	f.ApproveCredentials(member)
	f.server.RunPeriodicJobs()

	f.server.Clock.Advance(20 * 24 * time.Hour)

	assert.Equal(t, onboarding.OnboardingStageComplete, f.listPipeline()[0].Stage)
}

func TestCompletion_NotifiesTheAdminOnce(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	submitAllSteps(member)
	f.ApproveCredentials(member)

	f.server.RunPeriodicJobs()
	f.server.RunPeriodicJobs()

	assert.Equal(t, 1, strings.Count(f.server.DumpTable("notifications"), "Dana Whitfield completed onboarding"))
}

func TestOnboarding_HidesCredentialsOnceConsentIsWithdrawn(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	shared := member.ShareCredential(nil)

	member.UpdateSharing(object{"shareConsent": false})

	assert.NotContains(t, string(f.Admin.Get(onboardingPath).RequireSuccess()), shared.ID.String())
}

func TestOnboarding_IsHiddenFromOtherMembers(t *testing.T) {
	f := startWithPlan(t)
	_, onboardingPath := f.addHire()
	other := f.AddMember()

	other.Get(onboardingPath).AssertNotFound()
	other.Get(f.Path + "/onboardings").AssertNotFound()
	other.Get(f.Path + "/onboarding-plans").AssertNotFound()
}

func TestOnboarding_SurvivesTheDeletionOfItsPlan(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	expected := member.Get(onboardingPath).RequireSuccess()

	f.Admin.Delete(f.Path + "/onboarding-plans/" + f.plan.ID.String()).RequireSuccess()

	assert.JSONEq(t, string(expected), string(member.Get(onboardingPath).RequireSuccess()))
}

func TestStart_DoesNotAssignAPlanTwice(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	submitAllSteps(member)

	assert.Empty(t, f.assignPlan(member))
	assert.Empty(t, listOpenRequests(member))
}

func TestStart_CountsAFormThatWasAlreadyOpen(t *testing.T) {
	f := startWithPlan(t)
	member := f.AddMember()
	requestPath := f.SendRequest(member, object{"templateId": f.plan.TemplateIds[0]})
	f.assignPlan(member)

	member.SubmitForm(requestPath, nil).RequireSuccess()

	assert.Equal(t, 1, f.listPipeline()[0].CompletedStepCount)
}

func TestDelete_CancelsTheOpenForms(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()

	f.Admin.Delete(onboardingPath).RequireSuccess()

	assert.Empty(t, listOpenRequests(member))
}

func TestDelete_KeepsAFormThatAnotherOnboardingNeeds(t *testing.T) {
	f := startWithPlan(t)
	member, onboardingPath := f.addHire()
	f.plan = servertest.Decode[onboarding.OnboardingPlan](putPlan(f.Organization, uuid.New(), object{"templateIds": f.plan.TemplateIds}))
	f.assignPlan(member)

	f.Admin.Delete(onboardingPath).RequireSuccess()

	assert.Len(t, listOpenRequests(member), 1)
}

func TestDelete_IsNotForTheMember(t *testing.T) {
	member, onboardingPath := startWithPlan(t).addHire()

	member.Delete(onboardingPath).AssertNotFound()
}

func TestCloseOrganization_RemovesItsOnboardings(t *testing.T) {
	f := startWithPlan(t)
	member, _ := f.addHire()
	submitAllSteps(member)

	f.Admin.Delete(f.Path).RequireSuccess()

	assert.Equal(t, "[]", f.server.DumpTable("onboardings"))
}

func TestDeleteRequirementSet_RefusesTheSetOfAPlan(t *testing.T) {
	f := startWithPlan(t)

	f.Admin.Delete(f.Path+"/requirement-sets/"+f.plan.RequirementSetID.String()).AssertProblem(http.StatusConflict, "set_in_use")
}

func TestDeleteRequirementSet_WaitsForUnfinishedOnboardings(t *testing.T) {
	f := startWithPlan(t)
	setPath := f.Path + "/requirement-sets/" + f.plan.RequirementSetID.String()
	_, onboardingPath := f.addHire()
	f.Admin.Delete(f.Path + "/onboarding-plans/" + f.plan.ID.String()).RequireSuccess()

	f.Admin.Delete(setPath).AssertProblem(http.StatusConflict, "set_in_use")
	f.Admin.Delete(onboardingPath).RequireSuccess()
	f.Admin.Delete(setPath).RequireSuccess()
}

func TestPurge_RemovesTheMembersNameFromAdminNotifications(t *testing.T) {
	f := startWithPlan(t)
	member := f.AddUser(f.server.CreateUserWith(servertest.Profile{Name: "Priya Raman", Password: "correct horse"}))
	f.assignPlan(member)
	submitAllSteps(member)
	member.Post("/conversations/"+member.ID.String()+"/messages", object{"id": uuid.New(), "body": "All sent."}).RequireSuccess()
	f.ApproveCredentials(member)
	f.server.RunPeriodicJobs()
	assert.Equal(t, 3, strings.Count(f.server.DumpTable("notifications"), "Priya Raman"))

	member.Send(http.MethodDelete, "/me", object{"password": "correct horse"}).RequireSuccess()
	f.server.Clock.Advance(30 * 24 * time.Hour)
	f.server.RunPeriodicJobs()

	assert.NotContains(t, f.server.DumpTable("notifications"), "Priya Raman")
}
