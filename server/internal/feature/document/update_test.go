package document_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/servertest"
)

func uploadCard(t *testing.T) (server *servertest.Server, owner *servertest.Client, path string) {
	server = servertest.Start(t)
	owner = server.CreateUser()
	return server, owner, "/files/" + owner.UploadDocument("card.pdf", card).ID.String()
}

func TestUpdateDocument_MergesTagsThatDifferOnlyInCase(t *testing.T) {
	_, owner, path := uploadCard(t)

	actual := servertest.Decode[document.Document](owner.Patch(path, servertest.Object{"tags": []string{" Texas", "texas", "2027"}}))

	assert.Equal(t, []string{"Texas", "2027"}, actual.Tags)
}

func TestUpdateDocument_RefusesAnOlderEdit(t *testing.T) {
	server, owner, path := uploadCard(t)
	server.Clock.Advance(time.Minute)
	owner.Patch(path, servertest.Object{"name": "From the tablet"}).RequireSuccess()

	response := owner.Patch(path, servertest.Object{"name": "From the phone", "updatedAt": servertest.StartTime.Add(time.Second)})

	response.AssertProblem(http.StatusConflict, "stale_write")
}

func TestUpdateDocument_ReturnsTheUnseenEditThatItOverwrote(t *testing.T) {
	server, owner, path := uploadCard(t)
	server.Clock.Advance(time.Second)
	expected := servertest.Decode[document.Document](owner.Patch(path, servertest.Object{"name": "From the tablet"}))
	server.Clock.Advance(time.Second)

	actual := servertest.Decode[document.Document](owner.Patch(path, servertest.Object{"name": "From the phone", "baseUpdatedAt": servertest.StartTime}))

	assert.Equal(t, &expected, actual.OverwrittenRecord)
}

func TestUpdateDocument_DoesNotConflictWithLaterProcessing(t *testing.T) {
	server, owner, path := uploadCard(t)
	edit := servertest.Object{"name": "ACLS", "updatedAt": servertest.StartTime.Add(time.Second), "baseUpdatedAt": servertest.StartTime}
	server.Clock.Advance(time.Minute)
	server.RunJobs()

	actual := servertest.Decode[document.Document](owner.Patch(path, edit))

	assert.Nil(t, actual.OverwrittenRecord)
}

func TestUpdateDocument_ReportsADeletedDocument(t *testing.T) {
	_, owner, path := uploadCard(t)
	owner.Delete(path).RequireSuccess()

	owner.Patch(path, servertest.Object{"name": "ACLS"}).AssertProblem(http.StatusGone, "record_deleted")
}
