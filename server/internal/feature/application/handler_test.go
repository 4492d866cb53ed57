package application_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/application"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

type (
	field  = samplefile.ApplicationField
	answer = application.ApplicationAnswer
)

func uploadForm(owner *servertest.Client, fields ...field) (path string) {
	return "/files/" + owner.UploadDocument("Mercy application.pdf", samplefile.BuildApplication("Application", fields...)).ID.String() + "/application"
}

func getApplication(owner *servertest.Client, path string) application.Application {
	return servertest.Decode[application.Application](owner.Get(path))
}

// buildAnswers answers a form with one text field.
func buildAnswers(textAnswer answer) servertest.Object {
	return servertest.Object{"answers": []answer{textAnswer, {Value: "Yes"}, {Value: "No"}, {Value: "Locum"}}}
}

func TestGetApplication_ProposesOnlyTheValueThatAFieldNames(t *testing.T) {
	owner := servertest.Start(t).CreateUserWith(servertest.Profile{Name: "Dr. Dana Lee Whitfield, CRNA", NPI: "1234567893"})
	owner.CreateCredential(servertest.Object{"category": "license", "title": "APRN license", "state": "CO", "number": "CO-1", "expiresOn": "2029-01-31"})
	owner.CreateCredential(servertest.Object{"category": "license", "title": "APRN license", "state": "TX", "number": "TX-1", "expiresOn": "2028-01-31"})
	owner.CreateCredential(servertest.Object{"title": "ACLS", "expiresOn": "2028-03-04"})
	owner.CreateCredential(servertest.Object{"title": "PALS", "expiresOn": "2026-03-04"})
	owner.PutRecord("/education", uuid.New(), servertest.Object{"institution": "Baylor", "degree": "DNP", "start": "2015-08-01", "end": "2018-05-12"}).RequireSuccess()
	owner.PutRecord("/work-history", uuid.New(), servertest.Object{"employer": "Lakeside", "title": "CRNA", "start": "2021-01-04"}).RequireSuccess()
	owner.PutRecord("/work-history", uuid.New(), servertest.Object{"employer": "St. Anne", "title": "CRNA", "start": "2018-07-01"}).RequireSuccess()

	for textField, expected := range map[field]string{
		{Name: "form[0].Page1[0].txtLastName[0]"}:                     "Whitfield",
		{Name: "Text1", Tooltip: "Applicant's first name"}:            "Dana",
		{Name: "Name (Last, First, Middle)"}:                          "Whitfield, Dana Lee",
		{Name: "f1_1", Caption: "3. NPI (10 digits). It is required"}: "1234567893",
		{Name: "State License #"}:                                     "TX-1",
		{Name: "License Number_2", Tooltip: "License Number"}:         "CO-1",
		{Name: "Colorado APRN license no."}:                           "CO-1",
		{Name: "ACLSExpDate"}:                                         "03/04/2028",
		{Name: "Name of school"}:                                      "Baylor",
		{Name: "graduation_date"}:                                     "05/12/2018",
		{Name: "Current employer"}:                                    "Lakeside",
		{Name: "Employer2"}:                                           "St. Anne",
		{Name: "PALS expiration"}:                                     "",
		{Name: "RN license number"}:                                   "",
		{Name: "Business name", Caption: "Name"}:                      "",
		{Name: "Name", Tooltip: "Emergency contact"}:                  "",
		{Name: "Name_2"}:                                              "",
	} {
		assert.Equal(t, expected, getApplication(owner, uploadForm(owner, textField)).Answers[0].Value, "%+v", textField)
	}
}

func TestGetApplication_LabelsEveryKindOfField(t *testing.T) {
	owner := servertest.Start(t).CreateUser()

	fields := getApplication(owner, uploadForm(owner, field{Name: "Text1"})).Fields

	assert.Equal(t, []string{"Field 1", "I attest that this application is complete", "Takes call", "Staff category"},
		lo.Map(fields, func(field application.ApplicationField, _ int) string { return field.Label }))
}

func TestGetApplication_LocatesAFieldFromTheTopLeft(t *testing.T) {
	owner := servertest.Start(t).CreateUser()

	actual := getApplication(owner, uploadForm(owner, field{Name: "Name"})).Fields[0].Position

	assert.InDeltaSlice(t, []float64{50.0 / 612, 100.0 / 792, 246.0 / 612, 22.0 / 792}, []float64{actual.Left, actual.Top, actual.Width, actual.Height}, 0.001)
}

func TestGetApplication_SaysThatAPDFHasNoFields(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	scan := owner.UploadDocument("scan.pdf", samplefile.BuildPDF("Application", 1))

	refusal := owner.Get("/files/"+scan.ID.String()+"/application").AssertProblem(http.StatusUnprocessableEntity, "form_not_fillable")

	assert.Contains(t, refusal.Detail, "no fields")
}

func TestFillApplication_ShowsEveryAnswerInAPacket(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateUser()
	path := uploadForm(owner, field{Name: "Address"})

	filled := servertest.Decode[document.Document](owner.Post(path, buildAnswers(answer{Value: "12 Nguyễn (rear) \\ O’Neil St"})))

	server.RunJobs()
	packet := owner.CreatePacket(servertest.Object{"documentIds": []uuid.UUID{filled.ID}})
	pageText := lo.LastOrEmpty(servertest.ExtractPageTexts(t, owner.Get("/packets/"+packet.ID.String()+"/pdf").RequireSuccess()))
	assert.Contains(t, pageText, "12 Nguyễn (rear) \\ O’Neil St")
	assert.Contains(t, pageText, "Locum")
	assert.Equal(t, 2, strings.Count(pageText, "X"))
}

func TestFillApplication_RefusesTextThatWouldNotBeVisible(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	path := uploadForm(owner, field{Name: "Address"})

	for _, value := range []string{strings.Repeat("long ", 40), "東京"} {
		owner.Post(path, buildAnswers(answer{Value: value})).AssertFieldError("answers.0")
	}
}

func TestFillApplication_RefusesAnUnknownOption(t *testing.T) {
	owner := servertest.Start(t).CreateUser()

	owner.Post(uploadForm(owner), servertest.Object{"answers": []answer{{}, {Value: "Maybe"}, {}}}).AssertFieldError("answers.1")
}

func TestSaveApplicationAnswers_AppliesToAnotherCopyOfTheForm(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	owner.Put(uploadForm(owner, field{Name: "Address"}), buildAnswers(answer{Value: "12 Elm St"})).RequireSuccess()

	assert.Equal(t, "12 Elm St", getApplication(owner, uploadForm(owner, field{Name: "Address"})).Answers[0].Value)
}

func TestSaveApplicationAnswers_DoesNotApplyToAFormWithTheSameFieldNames(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	owner.Put(uploadForm(owner, field{Name: "Text1", Caption: "SSN"}), buildAnswers(answer{Value: "000-12-3456"})).RequireSuccess()

	assert.Empty(t, getApplication(owner, uploadForm(owner, field{Name: "Text1", Caption: "Badge text"})).Answers[0].Value)
}

func TestSaveApplicationAnswers_DoesNotApplyToAnotherUser(t *testing.T) {
	server := servertest.Start(t)
	owner, other := server.CreateUser(), server.CreateUser()
	owner.Put(uploadForm(owner, field{Name: "Address"}), buildAnswers(answer{Value: "12 Elm St"})).RequireSuccess()

	assert.Empty(t, getApplication(other, uploadForm(other, field{Name: "Address"})).Answers[0].Value)
}

func TestSaveApplicationAnswers_MappingFollowsARenewal(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	card := owner.CreateCredential(servertest.Object{"expiresOn": "2027-02-28"})
	path := uploadForm(owner, field{Name: "Text1"})
	owner.Put(path, buildAnswers(answer{SourceKey: new(card.ID.String() + ".expiresOn")})).RequireSuccess()

	owner.PutCredential(card.ID, servertest.Object{"versionId": uuid.New(), "expiresOn": "2029-02-28"}).RequireSuccess()

	assert.Equal(t, "02/28/2029", getApplication(owner, path).Answers[0].Value)
}

func TestDeleteApplicationAnswers_RemovesTheAnswers(t *testing.T) {
	owner := servertest.Start(t).CreateUser()
	path := uploadForm(owner, field{Name: "Address"})
	owner.Put(path, buildAnswers(answer{Value: "12 Elm St"})).RequireSuccess()

	owner.Delete(path).RequireSuccess()

	assert.Empty(t, getApplication(owner, path).Answers[0].Value)
}

func TestApplication_HidesAnotherUsersDocument(t *testing.T) {
	server := servertest.Start(t)
	path, other := uploadForm(server.CreateUser(), field{Name: "Address"}), server.CreateUser()

	for _, method := range []string{http.MethodGet, http.MethodPut, http.MethodPost, http.MethodDelete} {
		other.Send(method, path, buildAnswers(answer{})).AssertNotFound()
	}
}
