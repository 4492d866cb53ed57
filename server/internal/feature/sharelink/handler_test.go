package sharelink_test

import (
	"encoding/base64"
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/sharelink"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

var card = samplefile.BuildPDF("Card", 2)

type sharedPacket struct {
	server                         *servertest.Server
	sender, recipient              *servertest.Client
	credentialID, packetID, linkID uuid.UUID
	pagePath                       string
}

func shareAttachment(t *testing.T, content []byte, linkFields servertest.Object) sharedPacket {
	server := servertest.Start(t)
	shared := sharedPacket{server: server, sender: server.CreateUser(), recipient: server.NewClient("")}
	attachment := shared.sender.UploadDocument("scan", content)
	server.RunJobs()
	shared.credentialID = shared.sender.CreateCredential(servertest.Object{"fileIds": []uuid.UUID{attachment.ID}}).ID
	shared.packetID = shared.sender.CreatePacket(servertest.Object{"credentialIds": []uuid.UUID{shared.credentialID}}).ID
	shared.linkID, shared.pagePath = shared.sender.CreateShareLink(shared.packetID, linkFields)
	return shared
}

func (s sharedPacket) listDownloadPaths() []string {
	return []string{s.pagePath + "/packet.pdf", s.pagePath + "/packet.zip", s.pagePath + "/items/" + s.credentialID.String()}
}

func (s sharedPacket) listEventKinds() []sharelink.ShareLinkEventKind {
	events := servertest.DecodeItems[sharelink.ShareLinkEvent](s.sender.Get("/share-links/" + s.linkID.String() + "/events"))
	return lo.Map(events, func(event sharelink.ShareLinkEvent, _ int) sharelink.ShareLinkEventKind { return event.Kind })
}

func (s sharedPacket) assertUnavailable(t *testing.T) {
	expected := s.recipient.Get("/share/unknown")
	require.Contains(t, string(expected.Body), "This link is no longer available.")
	for _, path := range append(s.listDownloadPaths(), s.pagePath) {
		actual := s.recipient.Get(path)
		assert.Equal(t, http.StatusNotFound, actual.Status, path)
		assert.Equal(t, expected.Body, actual.Body, path)
	}
}

func TestCreateShareLink_StoresOnlyTheHashOfThirtyTwoRandomBytes(t *testing.T) {
	shared := shareAttachment(t, card, nil)
	token := path.Base(shared.pagePath)

	assert.Len(t, lo.Must(base64.RawURLEncoding.DecodeString(token)), 32)
	assert.NotContains(t, shared.server.DumpTable("share_links"), token)
}

func TestCreateShareLink_RefusesValuesOutsideTheLimits(t *testing.T) {
	sender := servertest.Start(t).CreateUser()
	path := "/packets/" + sender.CreatePacket(nil).ID.String() + "/share-links"

	sender.Post(path, servertest.Object{"expiresInDays": 0}).AssertFieldError("expiresInDays")
	sender.Post(path, servertest.Object{"expiresInDays": 91}).AssertFieldError("expiresInDays")
	sender.Post(path, servertest.Object{"expiresInDays": 7, "passcode": "12345"}).AssertFieldError("passcode")
}

func TestShareLinks_AreHiddenFromOtherUsers(t *testing.T) {
	shared := shareAttachment(t, card, nil)
	other, listPath := shared.server.CreateUser(), "/packets/"+shared.packetID.String()+"/share-links"

	other.Get(listPath).AssertNotFound()
	other.Post(listPath, servertest.Object{"expiresInDays": 7}).AssertNotFound()
	other.Get("/share-links/" + shared.linkID.String() + "/events").AssertNotFound()
	other.Delete("/share-links/" + shared.linkID.String()).AssertNotFound()
}

func TestSharePage_AgreesWithThePDF(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	assert.Contains(t, string(shared.recipient.Get(shared.pagePath).RequireSuccess()), "1 item · 3 pages")
	assert.Len(t, servertest.ExtractPageTexts(t, shared.recipient.Get(shared.pagePath+"/packet.pdf").RequireSuccess()), 3)
}

func TestSharePage_EscapesUserText(t *testing.T) {
	shared := shareAttachment(t, card, nil)
	shared.sender.PutCredential(shared.credentialID, servertest.Object{"title": "<script>alert(1)</script>"}).RequireSuccess()

	assert.NotContains(t, string(shared.recipient.Get(shared.pagePath).RequireSuccess()), "<script>")
}

func TestSharePage_IsUnavailableAfterRevocationEvenWhenUnlocked(t *testing.T) {
	shared := shareWithPasscode(t)
	shared.submitPasscode(passcode).RequireSuccess()

	shared.sender.Delete("/share-links/" + shared.linkID.String()).RequireSuccess()

	shared.assertUnavailable(t)
}

func TestSharePage_IsUnavailableAfterExpiry(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	shared.server.Clock.Advance(7 * 24 * time.Hour)

	shared.assertUnavailable(t)
}

func TestSharePage_IsUnavailableAfterThePacketIsDeleted(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	shared.sender.Delete("/packets/" + shared.packetID.String()).RequireSuccess()

	shared.assertUnavailable(t)
}

func TestDownloadSharedItem_RefusesACredentialOutsideThePacket(t *testing.T) {
	shared := shareAttachment(t, card, nil)
	private := shared.sender.CreateCredential(servertest.Object{"fileIds": []uuid.UUID{shared.sender.UploadDocument("private", card).ID}})

	assert.Equal(t, http.StatusNotFound, shared.recipient.Get(shared.pagePath+"/items/"+private.ID.String()).Status)
}

func TestDownloadSharedZIP_HoldsTheOriginalPDFUnderAReadableName(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	actual := servertest.ReadZIP(t, shared.recipient.Get(shared.pagePath+"/packet.zip").RequireSuccess())

	assert.Equal(t, map[string][]byte{"01 ACLS.pdf": card}, actual)
}

func TestDownloadSharedZIP_RefusesALinkRevokedWhileItWaited(t *testing.T) {
	shared := shareAttachment(t, card, nil)
	tx := lo.Must(shared.server.Database.Pool.Begin(t.Context()))
	lo.Must(tx.Exec(t.Context(), "LOCK TABLE documents"))
	response := lo.Async(func() servertest.Response { return shared.recipient.Get(shared.pagePath + "/packet.zip") })
	assert.Eventually(t, func() (isBlocked bool) {
		lo.Must0(tx.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid)))").Scan(&isBlocked))
		return isBlocked
	}, time.Minute, 10*time.Millisecond)

	lo.Must(tx.Exec(t.Context(), "UPDATE share_links SET revoked_at = created_at"))
	require.NoError(t, tx.Commit(t.Context()))

	assert.Equal(t, http.StatusNotFound, (<-response).Status)
}

func TestDownloads_CarryNoPhotoLocation(t *testing.T) {
	shared := shareAttachment(t, samplefile.AddEXIF(samplefile.BuildPhoto(64, 48), 1), nil)

	for _, path := range shared.listDownloadPaths() {
		content := string(shared.recipient.Get(path).RequireSuccess())
		require.Contains(t, content, "DCTDecode", path)
		assert.NotContains(t, content, string(samplefile.GPSLatitude), path)
	}
}

func TestDownloads_CarryNoEmbeddedFile(t *testing.T) {
	shared := shareAttachment(t, samplefile.BuildPDFWithEmbeddedFile("private notes"), nil)

	for _, path := range shared.listDownloadPaths() {
		assert.NotContains(t, string(shared.recipient.Get(path).RequireSuccess()), "/Filespec", path)
	}
}

func TestListShareLinkEvents_ShowsEachViewAndDownloadNewestFirst(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	shared.recipient.Get(shared.pagePath).RequireSuccess()
	for _, path := range shared.listDownloadPaths() {
		shared.recipient.Get(path).RequireSuccess()
	}

	assert.Equal(t, []sharelink.ShareLinkEventKind{"item_download", "zip_download", "pdf_download", "view"}, shared.listEventKinds())
}

func TestListShareLinkEvents_IgnoresHEAD(t *testing.T) {
	shared := shareAttachment(t, card, nil)

	shared.recipient.Send(http.MethodHead, shared.pagePath, nil).RequireSuccess()

	assert.Empty(t, shared.listEventKinds())
}
