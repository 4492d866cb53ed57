package document_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

type processedDocument struct {
	document.Document
	server *servertest.Server
	owner  *servertest.Client
	path   string
}

func processDocument(t *testing.T, content []byte) processedDocument {
	server := servertest.Start(t)
	owner := server.CreateUser()
	owner.UploadDocument("card.pdf", content)
	server.RunJobs()
	processed := servertest.DecodeItems[document.Document](owner.Get("/files"))[0]
	return processedDocument{Document: processed, server: server, owner: owner, path: "/files/" + processed.ID.String()}
}

func TestProcessDocument_CountsThePages(t *testing.T) {
	assert.Equal(t, 2, processDocument(t, card).PageCount)
}

func TestProcessDocument_ExplainsATruncatedPDF(t *testing.T) {
	actual := processDocument(t, card[:len(card)/2])

	assert.Equal(t, document.ProcessingStateFailed, actual.ProcessingState)
	assert.Contains(t, *actual.ProcessingMessage, "damaged")
}

func TestProcessDocument_FlagsAPasswordProtectedPDF(t *testing.T) {
	actual := processDocument(t, samplefile.EncryptPDF(card, "open-sesame"))

	assert.Equal(t, document.ProcessingStatePasswordProtected, actual.ProcessingState)
}

func TestUnlockDocument_MakesTheDocumentReady(t *testing.T) {
	locked := processDocument(t, samplefile.EncryptPDF(card, "open-sesame"))

	actual := servertest.Decode[document.Document](locked.owner.Post(locked.path+"/unlock", servertest.Object{"password": "open-sesame"}))

	assert.Equal(t, document.ProcessingStateReady, actual.ProcessingState)
}

func TestUnlockDocument_RefusesAWrongPassword(t *testing.T) {
	locked := processDocument(t, samplefile.EncryptPDF(card, "open-sesame"))

	locked.owner.Post(locked.path+"/unlock", servertest.Object{"password": "guess"}).AssertFieldError("password")
}

func TestDownloadPageImage_RendersAJPEG(t *testing.T) {
	processed := processDocument(t, card)

	header, err := jpeg.DecodeConfig(bytes.NewReader(processed.owner.Get(processed.path + "/pages/2").RequireSuccess()))

	require.NoError(t, err)
	assert.Equal(t, 2000, header.Height)
}

func TestDownloadPageImage_RefusesAPagePastTheEnd(t *testing.T) {
	processed := processDocument(t, card)

	processed.owner.Get(processed.path + "/pages/3").AssertNotFound()
}

func TestDownloadDocument_ServesARange(t *testing.T) {
	processed := processDocument(t, card)
	processed.owner.Header.Set("Range", "bytes=10-19")

	assert.Equal(t, card[10:20], processed.owner.Get(processed.path).RequireSuccess())
}

func TestDownloadDocument_SanitizesTheFileName(t *testing.T) {
	processed := processDocument(t, card)
	processed.owner.Patch(processed.path, servertest.Object{"name": `../my "card".exe`}).RequireSuccess()

	assert.Equal(t, `attachment; filename="my card .exe.pdf"`, processed.owner.Get(processed.path).Header.Get("Content-Disposition"))
}

func TestDocuments_AreHiddenFromOtherUsers(t *testing.T) {
	processed := processDocument(t, card)
	other := processed.server.CreateUser()

	assert.Empty(t, servertest.DecodeItems[document.Document](other.Get("/files")))
	for _, suffix := range []string{"", "/thumbnail", "/pages/1", "/references"} {
		other.Get(processed.path + suffix).AssertNotFound()
	}
	other.Patch(processed.path, servertest.Object{"name": "Mine"}).AssertNotFound()
	other.Post(processed.path+"/unlock", servertest.Object{"password": "guess"}).AssertNotFound()
	other.Delete(processed.path).AssertNotFound()
}

func TestListDocumentReferences_NamesCredentialsAndTheirPackets(t *testing.T) {
	processed := processDocument(t, card)
	credential := processed.owner.CreateCredential(servertest.Object{"fileIds": []uuid.UUID{processed.ID}})
	packet := processed.owner.CreatePacket(servertest.Object{"credentialIds": []uuid.UUID{credential.ID}})
	expected := []document.DocumentReference{{Kind: "credential", ID: credential.ID, Name: "ACLS"}, {Kind: "packet", ID: packet.ID, Name: packet.Name}}

	assert.Equal(t, expected, servertest.DecodeItems[document.DocumentReference](processed.owner.Get(processed.path+"/references")))
}

func TestDeleteDocument_RemovesTheOriginalAndItsRenditionsFromDisk(t *testing.T) {
	processed := processDocument(t, card)

	require.Equal(t, http.StatusNoContent, processed.owner.Delete(processed.path).Status)
	processed.server.RunPeriodicJobs()

	assert.Empty(t, processed.server.ListStoredFiles())
}
