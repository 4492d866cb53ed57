package credential_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/catalog"
	"capnora.app/server/internal/feature/credential"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

func getCredential(user *servertest.Client, id uuid.UUID) credential.Credential {
	return servertest.Decode[credential.Credential](user.Get("/credentials/" + id.String()))
}

func listEarlierVersions(user *servertest.Client, id uuid.UUID) []credential.Credential {
	return servertest.DecodeItems[credential.Credential](user.Get("/credentials/" + id.String() + "/versions"))
}

func uploadCard(user *servertest.Client) uuid.UUID {
	return user.UploadDocument("card.pdf", samplefile.BuildPDF("ACLS", 1)).ID
}

func TestListCatalogEntries_ReturnsTheWholeCatalog(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	assert.Equal(t, catalog.Entries, servertest.DecodeItems[catalog.CatalogEntry](user.Get("/catalog")))
}

func TestListCredentials_PagesThroughEveryRecordOnce(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	expected := []credential.Credential{user.CreateCredential(nil), user.CreateCredential(nil), user.CreateCredential(nil)}

	first := servertest.Decode[credential.ListCredentials200JSONResponse](user.Get("/credentials?limit=2"))
	second := servertest.Decode[credential.ListCredentials200JSONResponse](user.Get("/credentials?limit=2&cursor=" + *first.NextCursor))

	assert.ElementsMatch(t, expected, append(first.Items, second.Items...))
	assert.Nil(t, second.NextCursor)
}

func TestCredentials_AreHiddenFromOtherUsers(t *testing.T) {
	server := servertest.Start(t)
	created, other := server.CreateUser().CreateCredential(nil), server.CreateUser()
	path := "/credentials/" + created.ID.String()

	assert.Empty(t, servertest.DecodeItems[credential.Credential](other.Get("/credentials")))
	other.Get(path).AssertNotFound()
	other.Get(path + "/versions").AssertNotFound()
	other.PutCredential(created.ID, nil).AssertNotFound()
	other.Delete(path).AssertNotFound()
}

func TestPutCredential_RefusesAnotherUsersDocument(t *testing.T) {
	server := servertest.Start(t)
	documentID := uploadCard(server.CreateUser())

	server.CreateUser().PutCredential(uuid.New(), servertest.Object{"fileIds": []uuid.UUID{documentID}}).AssertNotFound()
}

func TestPutCredential_RefusesAnotherUsersVersionID(t *testing.T) {
	server := servertest.Start(t)
	created := server.CreateUser().CreateCredential(nil)

	server.CreateUser().PutCredential(uuid.New(), servertest.Object{"versionId": created.VersionID}).AssertNotFound()
}

func TestPutCredential_KeepsTheOrderOfAttachments(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	expected := []uuid.UUID{uploadCard(user), uploadCard(user), uploadCard(user)}

	assert.Equal(t, expected, user.CreateCredential(servertest.Object{"fileIds": expected}).FileIds)
}

func TestPutCredential_OmitsADocumentDeletedBeforeTheWriteArrived(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	keptID, deletedID := uploadCard(user), uploadCard(user)
	user.Delete("/files/" + deletedID.String()).RequireSuccess()

	actual := user.CreateCredential(servertest.Object{"fileIds": []uuid.UUID{deletedID, keptID}})

	assert.Equal(t, []uuid.UUID{keptID}, actual.FileIds)
}

func TestPutCredential_RefusesAnExpiryBeforeTheIssueDate(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutCredential(uuid.New(), servertest.Object{"issuedOn": "2026-04-01", "expiresOn": "2026-03-31"}).AssertFieldError("expiresOn")
}

func TestPutCredential_RefusesADateThatDoesNotExist(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutCredential(uuid.New(), servertest.Object{"expiresOn": "2027-02-30"}).AssertFieldError("expiresOn")
}

func TestPutCredential_RefusesAnOlderWrite(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	created := user.CreateCredential(nil)

	response := user.PutCredential(created.ID, servertest.Object{"updatedAt": created.UpdatedAt.Add(-time.Millisecond)})

	response.AssertProblem(http.StatusConflict, "stale_write")
}

func TestPutCredential_ClampsAFutureEditTimeToNow(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	actual := user.CreateCredential(servertest.Object{"updatedAt": servertest.StartTime.Add(2 * time.Hour)})

	assert.Equal(t, servertest.StartTime, actual.UpdatedAt)
}

func TestPutCredential_ReturnsTheUnseenChangeThatItOverwrote(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	base := user.CreateCredential(nil)
	server.Clock.Advance(time.Second)
	expected := servertest.Decode[credential.Credential](user.PutCredential(base.ID, servertest.Object{"number": "from the tablet"}))
	server.Clock.Advance(time.Second)

	actual := servertest.Decode[credential.Credential](user.PutCredential(base.ID, servertest.Object{"baseUpdatedAt": base.UpdatedAt}))

	assert.Equal(t, &expected, actual.OverwrittenRecord)
}

func TestPutCredential_AnswersAReplayLikeTheFirstWrite(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	base := user.CreateCredential(nil)
	server.Clock.Advance(time.Second)
	renewal := servertest.Object{"versionId": uuid.New(), "baseUpdatedAt": base.UpdatedAt}
	expected := user.PutCredential(base.ID, renewal).RequireSuccess()

	assert.JSONEq(t, string(expected), string(user.PutCredential(base.ID, renewal).Body))
}

func TestPutCredential_KeepsTheEarlierValuesAndFilesOnRenewal(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	expected := user.CreateCredential(servertest.Object{"expiresOn": "2027-01-31", "fileIds": []uuid.UUID{uploadCard(user)}})

	user.PutCredential(expected.ID, servertest.Object{"versionId": uuid.New(), "expiresOn": "2029-01-31"}).RequireSuccess()

	assert.Equal(t, []credential.Credential{expected}, listEarlierVersions(user, expected.ID))
}

func TestPutCredential_CreatesNoVersionOnEdit(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	created := user.CreateCredential(nil)

	user.PutCredential(created.ID, servertest.Object{"versionId": created.VersionID, "number": "42"}).RequireSuccess()

	require.Equal(t, "42", *getCredential(user, created.ID).Number)
	assert.Empty(t, listEarlierVersions(user, created.ID))
}

func TestPutCredential_RefusesAnEditOfAnEarlierVersion(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	created := user.CreateCredential(nil)
	user.PutCredential(created.ID, servertest.Object{"versionId": uuid.New()}).RequireSuccess()

	user.PutCredential(created.ID, servertest.Object{"versionId": created.VersionID}).AssertProblem(http.StatusConflict, "stale_write")
}

func TestDeleteCredential_IsNotUndoneByAReplay(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	created := user.CreateCredential(nil)
	user.Delete("/credentials/" + created.ID.String()).RequireSuccess()

	user.PutCredential(created.ID, nil).AssertProblem(http.StatusGone, "record_deleted")
}

func TestDeleteCredential_IsIdempotent(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	path := "/credentials/" + user.CreateCredential(nil).ID.String()
	user.Delete(path).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, user.Delete(path).Status)
}

func TestDeleteCredential_KeepsItsDocuments(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	documentID := uploadCard(user)
	created := user.CreateCredential(servertest.Object{"fileIds": []uuid.UUID{documentID}})

	user.Delete("/credentials/" + created.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusOK, user.Get("/files/"+documentID.String()).Status)
}
