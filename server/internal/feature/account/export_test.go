package account_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

var certificate = samplefile.BuildCertificate(samplefile.Certificate{Title: "ACLS"})

func downloadExport(t *testing.T, user *servertest.Client, directory string) map[string][]byte {
	t.Helper()
	entries := servertest.ReadZIP(t, user.Get("/me/export").RequireSuccess())
	return lo.PickBy(entries, func(name string, _ []byte) bool { return strings.HasPrefix(name, directory) })
}

func TestExport_HoldsRecordsAsJSON(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.CreateCredential(servertest.Object{"title": `BLS "provider"`})
	user.CreateCredential(servertest.Object{"title": "PALS"})

	var actual []struct{ Title string }
	require.NoError(t, json.Unmarshal(downloadExport(t, user, "records/")["records/credential_versions.json"], &actual))

	assert.ElementsMatch(t, []struct{ Title string }{{`BLS "provider"`}, {"PALS"}}, actual)
}

func TestExport_HoldsEachOriginalOfTwoFilesWithOneName(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	other := samplefile.BuildCertificate(samplefile.Certificate{Title: "BLS"})
	user.UploadDocument("card.pdf", certificate)
	user.UploadDocument("card.pdf", other)

	assert.ElementsMatch(t, [][]byte{certificate, other}, lo.Values(downloadExport(t, user, "files/")))
}

func TestExport_KeepsAFileNameInsideItsDirectory(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.Patch("/files/"+user.UploadDocument("card.pdf", certificate).ID.String(), servertest.Object{"name": "../../card.pdf"}).RequireSuccess()

	assert.Regexp(t, `^files/documents/card \(\w{8}\)\.pdf$`, lo.Keys(downloadExport(t, user, "files/"))[0])
}

func TestExport_HoldsNothingOfAnotherUser(t *testing.T) {
	server := servertest.Start(t)
	other := server.CreateUser()
	documentID := other.UploadDocument("card.pdf", certificate).ID
	credentialID := other.CreateCredential(servertest.Object{"fileIds": []any{documentID}}).ID
	linkID, _ := other.CreateShareLink(other.CreatePacket(servertest.Object{"credentialIds": []any{credentialID}}).ID, nil)

	actual := string(lo.Flatten(lo.Values(downloadExport(t, server.CreateUser(), ""))))

	assert.NotRegexp(t, strings.Join([]string{other.User.ID.String(), documentID.String(), credentialID.String(), linkID.String(), "%PDF"}, "|"), actual)
}

func TestExport_LeavesNoFileOnTheServer(t *testing.T) {
	server := servertest.Start(t)

	server.CreateUser().Get("/me/export").RequireSuccess()

	assert.Empty(t, server.ListStoredFiles())
}

func TestExport_ServesMoreRequestsAtOnceThanThePoolHasConnections(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	requestCount := 3 * int(server.Database.Pool.Config().MaxConns)

	actual := servertest.CountStatuses(requestCount, func() servertest.Response { return user.Get("/me/export") })

	assert.Equal(t, map[int]int{http.StatusOK: requestCount}, actual)
}

func TestExportSummary_MeasuresTheOriginals(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.UploadDocument("card.pdf", certificate)

	actual := servertest.Decode[account.ExportSummary](user.Get("/me/export/summary"))

	assert.Equal(t, account.ExportSummary{FileCount: 1, FileSizeBytes: int64(len(certificate))}, actual)
}
