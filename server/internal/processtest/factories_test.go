package processtest

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
	"capnora.app/server/internal/servertest/samplefile"
)

const (
	// filesPerDocument counts the original, the normalized PDF and the thumbnail.
	filesPerDocument = 3
	documentTitle    = "Board certificate"
)

var (
	smallPDF = samplefile.BuildPDF(documentTitle, 1)
	// largePDF exceeds the buffers between a client and the disk, and has several encrypted chunks.
	largePDF = samplefile.BuildPDFWithEmbeddedFile(strings.Repeat("x", 200<<10))
)

// buildUpload sets an id, as the app does, so that sending the result twice is a replay.
func buildUpload(content []byte) apiclient.Upload {
	return apiclient.Upload{FileName: "scan.pdf", Content: content, Fields: map[string]string{"id": uuid.NewString()}}
}

func (d *deployment) createAccount() localapp.Account {
	return d.createAccountWith(localapp.Profile{})
}

func (d *deployment) createAccountWith(profile localapp.Profile) localapp.Account {
	account, err := d.localApp.CreateAccount(d.t.Context(), profile)
	require.NoError(d.t, err)
	return account
}

// createLocalClient returns a client of localApp, for arranging data while no server process runs.
func (d *deployment) createLocalClient(account localapp.Account) client {
	return client{t: d.t, Client: account.Client}
}

// createPacket returns the path of the PDF of a packet that holds smallPDF, already converted.
func (d *deployment) createPacket(account localapp.Account) (pdfPath string) {
	owner, path := d.createLocalClient(account), "/packets/"+uuid.NewString()
	callAPI[any](owner, http.MethodPut, path, apiclient.Object{
		"name": "Mercy Regional", "documentIds": []uuid.UUID{owner.uploadDocument(smallPDF)}, "updatedAt": time.Now(),
	})
	require.NoError(d.t, d.localApp.RunJobs(d.t.Context()))
	return path + "/pdf"
}

// assertPacketIsComplete checks that the packet at pdfPath ends with smallPDF.
func (c client) assertPacketIsComplete(pdfPath string) {
	c.t.Helper()
	assert.Contains(c.t, lo.LastOrEmpty(servertest.ExtractPageTexts(c.t, c.downloadFile(pdfPath))), documentTitle)
}

// createDueReminders returns the addresses of five users for whom it is noon, 30 days before an expiry.
func (d *deployment) createDueReminders() (emails []string) {
	now := time.Now().UTC()
	// The sign in an Etc/GMT name is the opposite of its UTC offset.
	profile := localapp.Profile{TimeZone: fmt.Sprintf("Etc/GMT%+d", now.Hour()-12)}
	return lo.Times(5, func(int) string {
		account := d.createAccountWith(profile)
		status := d.createLocalClient(account).putCredential(uuid.New(), apiclient.Object{"expiresOn": calendar.NewDate(now.Date()).AddDays(30)})
		require.Equal(d.t, http.StatusOK, status)
		return account.Email
	})
}
