package memberrequest_test

import (
	"image"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/form"
	"capnora.app/server/internal/feature/memberrequest"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

const password = "correct horse"

type object = servertest.Object

// fixture is a member with an open request for the health attestation.
type fixture struct {
	server       *servertest.Server
	organization servertest.Organization
	member       servertest.Member
	template     form.FormTemplate
	requestPath  string
}

func startWithForm(t *testing.T) fixture {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	member, template := organization.AddUser(server.CreateUserWith(servertest.Profile{Password: password})), organization.CreateFormTemplate(nil)
	return fixture{server, organization, member, template, organization.SendRequest(member, object{"templateId": template.ID})}
}

// signForm returns the path of the signed PDF.
func (f fixture) signForm() string {
	detail := servertest.Decode[memberrequest.MemberRequestDetail](f.member.SubmitForm(f.requestPath, nil))
	f.server.RunJobs()
	return f.requestPath + "/files/" + detail.Submission.Document.ID.String() + "/download"
}

func getDetail(caller *servertest.Client, requestPath string) memberrequest.MemberRequestDetail {
	return servertest.Decode[memberrequest.MemberRequestDetail](caller.Get(requestPath))
}

func TestSubmit_RefusesAnUnsignedForm(t *testing.T) {
	f := startWithForm(t)

	f.member.Post(f.requestPath+"/submission", object{"values": servertest.BuildFormValues(nil)}).AssertFieldError("signature")

	assert.Equal(t, memberrequest.FormSubmissionStateAssigned, getDetail(f.organization.Admin, f.requestPath).Submission.State)
}

func TestSubmit_RefusesABlankSignatureAndStoresNothing(t *testing.T) {
	f := startWithForm(t)

	f.member.SubmitForm(f.requestPath, object{"signaturePng": samplefile.EncodePNG(image.NewNRGBA(image.Rect(0, 0, 600, 200)))}).AssertFieldError("signature")

	assert.Empty(t, f.server.ListStoredFiles())
}

func TestSubmit_RefusesAnOversizedSignature(t *testing.T) {
	f := startWithForm(t)

	f.member.SubmitForm(f.requestPath, object{"signaturePng": make([]byte, 600_000)}).AssertFieldError("signaturePng")
}

func TestSubmit_RefusesAMissingRequiredValue(t *testing.T) {
	f := startWithForm(t)

	f.member.SubmitForm(f.requestPath, object{"values": servertest.BuildFormValues(object{"name": " "})}).AssertFieldError("values.name")
}

func TestSubmit_RefusesTextWithNUL(t *testing.T) {
	f := startWithForm(t)

	f.member.SubmitForm(f.requestPath, object{"values": servertest.BuildFormValues(object{"notes": "a\x00b"})}).AssertProblem(http.StatusUnprocessableEntity, "invalid_text")
}

func TestSubmit_IsOnlyForTheRecipient(t *testing.T) {
	f := startWithForm(t)

	f.organization.Admin.SubmitForm(f.requestPath, nil).AssertNotFound()
	f.organization.AddMember().SubmitForm(f.requestPath, nil).AssertNotFound()
}

func TestSubmit_ShowsTheSignedAnswersToTheAdmin(t *testing.T) {
	f := startWithForm(t)

	f.member.SubmitForm(f.requestPath, nil).RequireSuccess()

	actual := getDetail(f.organization.Admin, f.requestPath).Submission
	assert.Equal(t, memberrequest.FormSubmissionStateSigned, actual.State)
	assert.Equal(t, servertest.BuildFormValues(object{"notes": ""}), lo.FromPtr(actual.Values))
}

func TestSubmit_PrintsTheAnswersAndTheSigningRecord(t *testing.T) {
	f := startWithForm(t)

	actual := strings.Join(servertest.ExtractPageTexts(t, f.member.Get(f.signForm()).RequireSuccess()), "\n")

	for _, expected := range []string{
		"Required before your first shift.", "Dana M. Whitfield", "Oct 12, 2026", f.member.User.Email, "Jan 9, 2027 at 18:00:00 UTC", "127.0.0.1",
		"By signing, you agree to sign electronically.", *getDetail(f.member.Client, f.requestPath).Submission.Sha256,
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestSubmit_DatesThePDFInTheSignersTimeZone(t *testing.T) {
	f := startWithForm(t)
	f.server.Clock.Set(time.Date(2027, time.January, 10, 3, 0, 0, 0, time.UTC))

	actual := servertest.ExtractPageTexts(t, f.member.Get(f.signForm()).RequireSuccess())[0]

	assert.Contains(t, actual, "Signed Jan 9, 2027")
}

func TestSubmit_SignsOnceWhenSentConcurrently(t *testing.T) {
	f := startWithForm(t)

	statuses := servertest.CountStatuses(6, func() servertest.Response { return f.member.SubmitForm(f.requestPath, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, statuses)
	assert.Len(t, f.server.ListStoredFiles(), 2, "one PDF and one signature")
	assert.Equal(t, 1, strings.Count(f.server.DumpTable("notifications"), "signed a form"))
}

func TestSubmit_KeepsTheFirstAnswersWhenRepeated(t *testing.T) {
	f := startWithForm(t)
	expected := f.member.SubmitForm(f.requestPath, nil).RequireSuccess()

	actual := f.member.SubmitForm(f.requestPath, object{"values": servertest.BuildFormValues(object{"name": "Someone else"})}).RequireSuccess()

	assert.JSONEq(t, string(expected), string(actual))
}

func TestAssignedForm_IgnoresALaterEditOfItsTemplate(t *testing.T) {
	f := startWithForm(t)

	f.organization.PutFormTemplate(f.template.ID, object{"fields": f.template.Fields[:1]}).RequireSuccess()

	assert.Equal(t, f.template.Fields, getDetail(f.member.Client, f.requestPath).Submission.Form.Fields)
}

func TestSignedPDF_IsTheSameForBothSidesAndInTheVault(t *testing.T) {
	f := startWithForm(t)
	pdfPath := f.signForm()

	expected := f.member.Get(pdfPath).RequireSuccess()

	assert.Equal(t, expected, f.organization.Admin.Get(pdfPath).RequireSuccess())
	assert.Equal(t, expected, f.organization.Admin.Get(strings.Replace(pdfPath, f.requestPath, f.organization.Path, 1)).RequireSuccess())
}

func TestSignedPDF_IsHiddenFromEveryoneElse(t *testing.T) {
	f := startWithForm(t)
	pdfPath := f.signForm()

	f.organization.AddMember().Get(pdfPath).AssertNotFound()
	f.server.CreateOrganization(nil).Admin.Get(pdfPath).AssertNotFound()
}

func TestSignedPDF_StaysAvailableToAFormerMember(t *testing.T) {
	f := startWithForm(t)
	pdfPath := f.signForm()

	f.member.Delete(f.member.MembershipPath).RequireSuccess()

	assert.Equal(t, http.StatusOK, f.member.Get(pdfPath).Status)
}

func TestSignedPDF_StaysByteForByteTheSame(t *testing.T) {
	for name, applyChange := range map[string]func(t *testing.T, f fixture){
		"after the template is edited": func(_ *testing.T, f fixture) {
			f.organization.PutFormTemplate(f.template.ID, object{"title": "Revised", "fields": f.template.Fields[:1]}).RequireSuccess()
		},
		"after the template is deleted": func(_ *testing.T, f fixture) {
			f.organization.Admin.Delete(f.organization.Path + "/form-templates/" + f.template.ID.String()).RequireSuccess()
		},
		"after the signer's account is purged": func(t *testing.T, f fixture) {
			f.member.Send(http.MethodDelete, "/me", object{"password": password}).RequireSuccess()
			f.server.Clock.Advance(30 * 24 * time.Hour)
			f.server.RunPeriodicJobs()
			require.NotContains(t, f.server.DumpTable("users"), f.member.User.ID.String())
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithForm(t)
			pdfPath := f.signForm()
			expected := f.organization.Admin.Get(pdfPath).RequireSuccess()

			applyChange(t, f)
			f.server.RunPeriodicJobs()

			assert.Equal(t, expected, f.organization.Admin.Get(pdfPath).RequireSuccess())
		})
	}
}

func TestCloseOrganization_RemovesThePurgedSignersFormsFromDisk(t *testing.T) {
	f := startWithForm(t)
	f.signForm()
	f.member.Send(http.MethodDelete, "/me", object{"password": password}).RequireSuccess()
	f.server.Clock.Advance(30 * 24 * time.Hour)
	f.server.RunPeriodicJobs()

	f.organization.Admin.Delete(f.organization.Path).RequireSuccess()
	f.server.RunPeriodicJobs()

	assert.Empty(t, f.server.ListStoredFiles())
}

func TestSignedPDF_MovesToTheSignersDocumentsWhenTheOrganizationCloses(t *testing.T) {
	f := startWithForm(t)
	expected := f.organization.Admin.Get(f.signForm()).RequireSuccess()

	f.organization.Admin.Delete(f.organization.Path).RequireSuccess()
	f.server.RunPeriodicJobs()

	documents := servertest.DecodeItems[struct{ ID string }](f.member.Get("/files"))
	require.Len(t, documents, 1)
	assert.Equal(t, expected, f.member.Get("/files/"+documents[0].ID).RequireSuccess())
}

func TestRemoveMember_LeavesNoOpenRequestForALaterInvitation(t *testing.T) {
	f := startWithForm(t)

	f.organization.Admin.Delete(f.member.Path).RequireSuccess()

	assert.Equal(t, "[]", f.server.DumpTable("member_requests"))
}
