package document_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/samplefile"
)

var card = samplefile.BuildPDF("ACLS", 2)

func padCard(sizeBytes int) []byte {
	content := make([]byte, sizeBytes)
	copy(content, card)
	return content
}

func TestUploadDocument_KeepsTheOriginalBytes(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()

	uploaded := user.UploadDocument("card.pdf", card)
	server.RunJobs()

	assert.Equal(t, card, user.Get("/files/"+uploaded.ID.String()).RequireSuccess())
}

func TestUploadDocument_EncryptsTheFileOnDisk(t *testing.T) {
	server := servertest.Start(t)

	server.CreateUser().UploadDocument("card.pdf", card)

	stored, err := os.ReadFile(server.ListStoredFiles()[0])
	require.NoError(t, err)
	assert.NotContains(t, string(stored), "%PDF")
}

func TestUploadDocument_AcceptsExactlyTwentyMegabytes(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	assert.EqualValues(t, 20<<20, user.UploadDocument("scan.pdf", padCard(20<<20)).SizeBytes)
}

func TestUploadDocument_StoresNothingOverTwentyMegabytes(t *testing.T) {
	server := servertest.Start(t)

	response := server.CreateUser().Post("/files", apiclient.Upload{FileName: "scan.pdf", Content: padCard(20<<20 + 1)})

	assert.Contains(t, response.AssertProblem(http.StatusRequestEntityTooLarge, "file_too_large").Detail, "20 MB")
	assert.Empty(t, server.ListStoredFiles())
}

func TestUploadDocument_JudgesTheTypeByContent(t *testing.T) {
	server := servertest.Start(t)

	response := server.CreateUser().Post("/files", apiclient.Upload{FileName: "card.pdf", Content: []byte("<html>card</html>")})

	response.AssertProblem(http.StatusUnsupportedMediaType, "unsupported_file_type")
	assert.Empty(t, server.ListStoredFiles())
}

func TestUploadDocument_HoldsTheQuotaUnderConcurrentUploads(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	user.UploadDocument("archive.pdf", card)
	server.ExecSQL("UPDATE documents SET size_bytes = $1", 2<<30-2*len(card))

	actual := servertest.CountStatuses(10, func() servertest.Response {
		return user.Post("/files", apiclient.Upload{FileName: "card.pdf", Content: card})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusRequestEntityTooLarge: 8}, actual)
	assert.Len(t, server.ListStoredFiles(), 3)
}

func TestUploadDocument_StoresARepeatedUploadOnce(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	upload := apiclient.Upload{FileName: "card.pdf", Content: card, Fields: map[string]string{"id": uuid.NewString()}}
	expected := user.Post("/files", upload).RequireSuccess()

	assert.Equal(t, expected, user.Post("/files", upload).RequireSuccess())
	assert.Len(t, server.ListStoredFiles(), 1)
}

func TestUploadDocument_RefusesAnotherUsersID(t *testing.T) {
	server := servertest.Start(t)
	uploaded := server.CreateUser().UploadDocument("card.pdf", card)

	upload := apiclient.Upload{FileName: "card.pdf", Content: card, Fields: map[string]string{"id": uploaded.ID.String()}}

	server.CreateUser().Post("/files", upload).AssertNotFound()
}
