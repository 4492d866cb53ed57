package memberrequest_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

var uploadInput = object{"upload": object{"title": "TB screening", "category": "immunization"}}

func listTitles(response servertest.Response) []string {
	return lo.Map(servertest.DecodeItems[memberrequest.MemberRequest](response), func(request memberrequest.MemberRequest, _ int) string { return request.Title })
}

func (f fixture) createDocumentedCredential() uuid.UUID {
	return f.member.CreateCredential(object{"fileIds": []uuid.UUID{f.member.UploadDocument("card.pdf", samplefile.BuildPDF("Card", 1)).ID}}).ID
}

func (f fixture) countFollowUps(title string) int {
	f.server.RunPeriodicJobs()
	return strings.Count(f.server.DumpTable("notifications"), "Reminder: "+title)
}

func TestSend_NotifiesTheMember(t *testing.T) {
	f := startWithForm(t)

	actual := servertest.DecodeItems[notification.Notification](f.member.Get("/notifications"))[0]

	assert.Equal(t, "To sign: Health attestation", actual.Title)
	assert.Equal(t, f.requestPath, actual.Path)
}

func TestSend_SkipsAMemberWhoHasTheFormOpen(t *testing.T) {
	f := startWithForm(t)
	other := f.organization.AddMember()

	f.organization.Admin.Post(f.organization.Path+"/requests", object{"templateId": f.template.ID, "memberIds": []uuid.UUID{f.member.ID, other.ID}}).RequireSuccess()

	assert.Equal(t, []string{"Health attestation"}, listTitles(f.member.Get("/requests")))
	assert.Equal(t, []string{"Health attestation"}, listTitles(other.Get("/requests")))
}

func TestSend_RefusesAPastDueDate(t *testing.T) {
	f := startWithForm(t)
	input := lo.Assign(uploadInput, object{"memberIds": []uuid.UUID{f.member.ID}, "dueOn": servertest.StartDate.AddDays(-1)})

	f.organization.Admin.Post(f.organization.Path+"/requests", input).AssertFieldError("dueOn")
}

func TestSend_RefusesAnotherOrganizationsTemplateOrMember(t *testing.T) {
	f := startWithForm(t)
	other := f.server.CreateOrganization(nil)

	other.Admin.Post(other.Path+"/requests", object{"templateId": f.template.ID, "memberIds": []uuid.UUID{other.AddMember().ID}}).AssertNotFound()
	other.Admin.Post(other.Path+"/requests", lo.Assign(uploadInput, object{"memberIds": []uuid.UUID{f.member.ID}})).AssertNotFound()
}

func TestAdminRoutes_AreHiddenFromMembers(t *testing.T) {
	f := startWithForm(t)

	f.member.Get(f.organization.Path + "/requests").AssertNotFound()
	f.member.Get(f.organization.Path + "/request-counts").AssertNotFound()
	f.member.Post(f.organization.Path+"/requests", lo.Assign(uploadInput, object{"memberIds": []uuid.UUID{f.member.ID}})).AssertNotFound()
	f.member.Post(f.requestPath+"/cancel", nil).AssertNotFound()
}

func TestList_ShowsARequestOnceTheInvitationIsAccepted(t *testing.T) {
	f := startWithForm(t)
	invitee := f.organization.InviteUser(f.server.CreateUser(), "member")
	f.organization.SendRequest(invitee, uploadInput)
	require.Empty(t, listTitles(invitee.Get("/requests")))

	invitee.AcceptInvitation()

	assert.Equal(t, []string{"TB screening"}, listTitles(invitee.Get("/requests?state=open")))
}

func TestCounts_SeparateFormsAndOverdueRequests(t *testing.T) {
	f := startWithForm(t)
	f.organization.SendRequest(f.member, lo.Assign(uploadInput, object{"dueOn": servertest.StartDate}))
	f.server.Clock.Advance(24 * time.Hour)

	actual := servertest.Decode[memberrequest.MemberRequestCounts](f.organization.Admin.Get(f.organization.Path + "/request-counts"))

	assert.Equal(t, memberrequest.MemberRequestCounts{OpenCount: 2, OpenFormCount: 1, OverdueCount: 1}, actual)
}

func TestRemoval_EndsTheMembersOpenRequests(t *testing.T) {
	f := startWithForm(t)

	f.organization.Admin.Delete(f.member.Path).RequireSuccess()

	assert.Empty(t, listTitles(f.organization.Admin.Get(f.organization.Path+"/requests")))
	f.member.SubmitForm(f.requestPath, nil).AssertNotFound()
}

func TestCancel_RefusesALaterSubmission(t *testing.T) {
	f := startWithForm(t)

	f.organization.Admin.Post(f.requestPath+"/cancel", nil).RequireSuccess()

	f.member.SubmitForm(f.requestPath, nil).AssertProblem(http.StatusConflict, "request_cancelled")
}

func TestCancel_RefusesASignedForm(t *testing.T) {
	f := startWithForm(t)
	f.member.SubmitForm(f.requestPath, nil).RequireSuccess()

	f.organization.Admin.Post(f.requestPath+"/cancel", nil).AssertProblem(http.StatusConflict, "request_completed")
}

func TestAnswer_SharesTheCredentialAndCompletesTheRequest(t *testing.T) {
	f := startWithForm(t)
	requestPath, credentialID := f.organization.SendRequest(f.member, uploadInput), f.createDocumentedCredential()

	f.member.Post(requestPath+"/answer", object{"credentialId": credentialID}).RequireSuccess()

	assert.Contains(t, f.server.DumpTable("shared_credentials"), credentialID.String())
	assert.Equal(t, memberrequest.MemberRequestStateCompleted, getDetail(f.organization.Admin, requestPath).Request.State)
}

func TestAnswer_NamesTheCredentialToTheAdmin(t *testing.T) {
	f := startWithForm(t)
	requestPath, credentialID := f.organization.SendRequest(f.member, uploadInput), f.createDocumentedCredential()

	f.member.Post(requestPath+"/answer", object{"credentialId": credentialID}).RequireSuccess()

	expected := &memberrequest.SentCredential{ID: credentialID, Title: "ACLS", ReviewState: memberrequest.SentCredentialReviewStateSubmitted}
	assert.Equal(t, expected, getDetail(f.organization.Admin, requestPath).Credential)
}

func TestAnswer_IsHiddenOnceConsentIsWithdrawn(t *testing.T) {
	f := startWithForm(t)
	requestPath := f.organization.SendRequest(f.member, uploadInput)
	f.member.Post(requestPath+"/answer", object{"credentialId": f.createDocumentedCredential()}).RequireSuccess()

	f.member.UpdateSharing(object{"shareConsent": false})

	assert.Nil(t, getDetail(f.organization.Admin, requestPath).Credential)
}

func TestAnswer_NeverTurnsConsentOnWithoutConfirmation(t *testing.T) {
	f := startWithForm(t)
	f.member.UpdateSharing(object{"shareConsent": false})

	response := f.member.Post(f.organization.SendRequest(f.member, uploadInput)+"/answer", object{"credentialId": f.createDocumentedCredential()})

	response.AssertProblem(http.StatusConflict, "consent_required")
}

func TestAnswer_TurnsConsentOnWhenConfirmed(t *testing.T) {
	f := startWithForm(t)
	f.member.UpdateSharing(object{"shareConsent": false})
	credentialID := f.createDocumentedCredential()

	f.member.Post(f.organization.SendRequest(f.member, uploadInput)+"/answer", object{"credentialId": credentialID, "turnsOnConsent": true}).RequireSuccess()

	assert.Contains(t, f.server.DumpTable("shared_credentials"), credentialID.String())
}

func TestAnswer_RefusesACredentialWithoutADocument(t *testing.T) {
	f := startWithForm(t)

	f.member.Post(f.organization.SendRequest(f.member, uploadInput)+"/answer", object{"credentialId": f.member.CreateCredential(nil).ID}).AssertFieldError("credentialId")
}

func TestAnswer_RefusesAnotherUsersCredential(t *testing.T) {
	f := startWithForm(t)
	other := f.organization.AddMember()

	other.Post(f.organization.SendRequest(other, uploadInput)+"/answer", object{"credentialId": f.createDocumentedCredential()}).AssertNotFound()
}

func TestAnswer_CannotCompleteAForm(t *testing.T) {
	f := startWithForm(t)

	f.member.Post(f.requestPath+"/answer", object{"credentialId": f.createDocumentedCredential()}).AssertProblem(http.StatusConflict, "wrong_request_kind")
}

func TestFollowUps_ArriveBeforeOnAndAfterTheDueDate(t *testing.T) {
	f := startWithForm(t)
	f.organization.SendRequest(f.member, lo.Assign(uploadInput, object{"dueOn": servertest.StartDate.AddDays(4)}))

	actual := lo.Times(14, func(dayIndex int) int {
		f.server.Clock.Set(servertest.StartTime.AddDate(0, 0, dayIndex))
		return f.countFollowUps("TB screening")
	})

	assert.Equal(t, []int{0, 1, 1, 1, 2, 2, 2, 3, 3, 3, 3, 4, 4, 4}, actual)
}

func TestFollowUps_SendOneReminderAfterAnOutage(t *testing.T) {
	f := startWithForm(t)

	f.server.Clock.Advance(20 * 24 * time.Hour)
	f.server.RunPeriodicJobs()

	assert.Equal(t, 1, f.countFollowUps("Health attestation"))
}

func TestFollowUps_StopWhenTheRequestIsCancelled(t *testing.T) {
	f := startWithForm(t)

	f.organization.Admin.Post(f.requestPath+"/cancel", nil).RequireSuccess()
	f.server.Clock.Advance(8 * 24 * time.Hour)

	assert.Zero(t, f.countFollowUps("Health attestation"))
}
