package dataimport_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/feature/dataimport"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

const (
	credentialsFile = "Credential,Number,State,Expires\nRN license,007741,TX,2028-03-04\n"
	caseHeader      = "Date,Procedure,Anesthesia,ASA,Age\n"
	caseRow         = "1/4/2027,Colonoscopy,MAC,2,54\n"
)

// upload is an import that has been read.
type upload struct {
	server *servertest.Server
	client *servertest.Client
	path   string
}

func uploadFile(server *servertest.Server, client *servertest.Client, query, content string) upload {
	created := servertest.Decode[dataimport.SpreadsheetImport](client.Post("/imports?"+query, apiclient.Upload{FileName: "file.csv", Content: []byte(content)}))
	server.RunJobs()
	return upload{server: server, client: client, path: "/imports/" + created.ID.String()}
}

func uploadAsNewUser(t *testing.T, kind, content string) upload {
	server := servertest.Start(t)
	return uploadFile(server, server.CreateUser(), "kind="+kind, content)
}

func (u upload) getPreview() dataimport.ImportPreview {
	return servertest.Decode[dataimport.SpreadsheetImport](u.client.Get(u.path)).Preview
}

func (u upload) putSettings(settings servertest.Object) {
	u.client.Put(u.path+"/settings", settings).RequireSuccess()
	u.server.RunJobs()
}

func (u upload) commitImport() dataimport.ImportPreview {
	u.client.Post(u.path+"/commit", nil).RequireSuccess()
	u.server.RunJobs()
	return u.getPreview()
}

func (u upload) listEntries(outcome string) []string {
	entries := servertest.DecodeItems[dataimport.ImportEntry](u.client.Get(u.path + "/entries?outcome=" + outcome))
	return lo.Map(entries, func(entry dataimport.ImportEntry, _ int) string {
		return fmt.Sprintf("%d %s: %s", entry.RowNumber, entry.Title, entry.Detail)
	})
}

func listCredentials(client *servertest.Client) []credential.Credential {
	return servertest.DecodeItems[credential.Credential](client.Get("/credentials"))
}

func TestCreateImport_SeparatesNewExistingAndInvalidRows(t *testing.T) {
	server := servertest.Start(t)
	owner := server.CreateUser()
	owner.CreateCredential(servertest.Object{"title": "ACLS card", "expiresOn": "2028-02-29"})

	file := uploadFile(server, owner, "kind=credentials", credentialsFile+"acls,55,,02/2028\n\nBLS,,,soon\n")

	assert.Equal(t, []string{"2 RN license · TX: Expires Mar 4, 2028 · 007741"}, file.listEntries("new"))
	assert.Equal(t, []string{"3 ACLS: Expires Feb 29, 2028 · 55"}, file.listEntries("existing"))
	assert.Equal(t, []string{"5 BLS: Expires: “soon” isn’t a date. Write it as month/day/year."}, file.listEntries("invalid"))
}

func TestCreateImport_SavesNothingBeforeCommit(t *testing.T) {
	assert.Empty(t, listCredentials(uploadAsNewUser(t, "credentials", credentialsFile).client))
}

func TestCreateImport_RefusesAFileOver20MB(t *testing.T) {
	response := servertest.Start(t).CreateUser().Post("/imports?kind=credentials", apiclient.Upload{FileName: "a.csv", Content: make([]byte, 20<<20+1)})

	response.AssertProblem(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestCreateImport_RefusesOneRowOverTheLimit(t *testing.T) {
	assert.Contains(t, *uploadAsNewUser(t, "credentials", "Title\n"+strings.Repeat("MMR\n", 100_001)).getPreview().Message, "100,000 rows")
}

func TestCreateImport_NamesAnEncodingThatItCannotRead(t *testing.T) {
	assert.Contains(t, *uploadAsNewUser(t, "credentials", "Title\nPe\xF1a\n").getPreview().Message, "Row 2: This file isn’t UTF-8")
}

func TestCommitImport_AddsTheCredential(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", credentialsFile)

	file.commitImport()

	added := listCredentials(file.client)[0]
	assert.Equal(t, []string{"license", "RN license", "007741", "TX", "2028-03-04"},
		[]string{string(added.Category), added.Title, *added.Number, *added.State, added.ExpiresOn.String()})
}

func TestCommitImport_AddsNothingThatAnotherImportAddedSinceThePreview(t *testing.T) {
	first := uploadAsNewUser(t, "credentials", credentialsFile)
	second := uploadFile(first.server, first.client, "kind=credentials", credentialsFile)
	first.commitImport()

	second.commitImport()

	assert.Len(t, listCredentials(first.client), 1)
}

func TestCommitImport_DoesNotRestoreARenewedTerm(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", credentialsFile)
	file.commitImport()
	file.client.PutCredential(listCredentials(file.client)[0].ID, servertest.Object{"versionId": uuid.New(), "expiresOn": "2030-03-04"}).RequireSuccess()

	assert.Zero(t, uploadFile(file.server, file.client, "kind=credentials", credentialsFile).commitImport().NewCount)
}

func TestCommitImport_AddsOnlyTheSurplusOfEqualCases(t *testing.T) {
	file := uploadAsNewUser(t, "case_log", caseHeader+strings.Repeat(caseRow, 2))
	file.commitImport()

	uploadFile(file.server, file.client, "kind=case_log", caseHeader+strings.Repeat(caseRow, 3)).commitImport()

	assert.Len(t, servertest.DecodeItems[any](file.client.Get("/case-logs")), 3)
}

func TestCommitImport_KeepsNothingWhenTheLastBatchFails(t *testing.T) {
	file := uploadAsNewUser(t, "case_log", caseHeader+strings.Repeat(caseRow, 5000)+"1/5/2027,Refused,MAC,2,54\n")
	file.server.ExecSQL("ALTER TABLE case_logs ADD CHECK (procedure_type <> 'Refused')")

	assert.Contains(t, *file.commitImport().Message, "nothing was imported")
	assert.Equal(t, "[]", file.server.DumpTable("case_logs"))
}

func TestCommitImport_WaitsForTheDateOrder(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", "Title,Expires\nBLS,04/03/2028\nACLS,31/01/2028\n")

	file.client.Post(file.path+"/commit", nil).AssertProblem(http.StatusConflict, "import_not_ready")
}

func TestPutImportSettings_AppliesTheDateOrder(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", "Title,Expires\nBLS,04/03/2028\n")

	file.putSettings(servertest.Object{"dateOrder": "day_first"})

	assert.Equal(t, []string{"2 BLS: Expires Mar 4, 2028"}, file.listEntries("new"))
}

func TestPutImportSettings_RemapsColumns(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", "What,When\nBLS,3/4/2028\n")

	file.putSettings(servertest.Object{"mappings": []dataimport.ImportMapping{{Field: "title"}, {Field: "expiresOn"}}})

	assert.Equal(t, []string{"2 BLS: Expires Mar 4, 2028"}, file.listEntries("new"))
}

func TestPutImportSettings_SelectsASheet(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", string(samplefile.BuildWorkbook([][]any{{"Title"}, {"MMR"}}, [][]any{{"Title"}, {"Diploma"}})))

	file.putSettings(servertest.Object{"sheetName": "Sheet2"})

	assert.Equal(t, []string{"2 Diploma: Does not expire"}, file.listEntries("new"))
}

func TestPutImportSettings_RefusesTwoColumnsForOneField(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", credentialsFile)

	file.client.Put(file.path+"/settings", servertest.Object{"mappings": []dataimport.ImportMapping{{Field: "title"}, {Field: "title"}}}).AssertFieldError("mappings")
}

func TestImport_IsHiddenFromAnotherUser(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", credentialsFile)
	other := file.server.CreateUser()

	other.Get(file.path).AssertNotFound()
	other.Get(file.path + "/entries?outcome=new").AssertNotFound()
	other.Put(file.path+"/settings", servertest.Object{}).AssertNotFound()
	other.Post(file.path+"/commit", nil).AssertNotFound()
	other.Delete(file.path).AssertNotFound()
}

func TestImport_IsDeletedAfterADay(t *testing.T) {
	file := uploadAsNewUser(t, "credentials", credentialsFile)
	file.server.Clock.Advance(25 * time.Hour)

	file.server.RunPeriodicJobs()

	file.client.Get(file.path).AssertNotFound()
}
