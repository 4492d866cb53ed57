package certificate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

var license = samplefile.BuildCertificate(samplefile.Certificate{
	Title: "Registered Nurse", Issuer: "Ohio Board of Nursing", Details: []string{"License No. RN.004471", "Expires October 31, 2027"},
})

func uploadCertificate(owner *servertest.Client, content []byte) (suggestionPath string) {
	return "/files/" + owner.UploadDocument("card.pdf", content).ID.String() + "/suggestion"
}

func TestGetCredentialSuggestion_ReadsTheTextLayer(t *testing.T) {
	owner := servertest.Start(t).CreateUser()

	actual := owner.Get(uploadCertificate(owner, license)).RequireSuccess()

	assert.JSONEq(t, `{"category": "license", "title": "RN license", "number": "RN.004471", "state": "OH",
		"issuer": "Ohio Board of Nursing", "expiresOn": "2027-10-31"}`, string(actual))
}

func TestGetCredentialSuggestion_IsEmptyForAnUnreadablePDF(t *testing.T) {
	owner := servertest.Start(t).CreateUser()

	for _, content := range [][]byte{license[:300], samplefile.EncryptPDF(license, "secret")} {
		assert.JSONEq(t, `{}`, string(owner.Get(uploadCertificate(owner, content)).RequireSuccess()))
	}
}

func TestGetCredentialSuggestion_HidesAnotherUsersDocument(t *testing.T) {
	server := servertest.Start(t)

	server.CreateUser().Get(uploadCertificate(server.CreateUser(), license)).AssertNotFound()
}
