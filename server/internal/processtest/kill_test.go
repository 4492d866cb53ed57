package processtest

import (
	"bytes"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/reminder"
)

func TestKill_KeepsAnAcknowledgedUpload(t *testing.T) {
	d := createDeployment(t)
	account, server := d.createAccount(), d.startServer()
	documentID := server.createClient(account).uploadDocument(smallPDF)

	server.kill()

	assert.Equal(t, smallPDF, d.restartServer().createClient(account).downloadFile("/files/"+documentID.String()))
	d.assertNoOrphans(filesPerDocument)
}

func TestKill_WhileReceivingAnUploadLeavesNoFile(t *testing.T) {
	d := createDeployment(t)
	account, server := d.createAccount(), d.startServer()
	d.startPartialUpload(server.createClient(account), largePDF)

	server.kill()

	assert.Empty(t, d.restartServer().createClient(account).listIDs("/files"))
	d.assertNoOrphans(0)
}

func TestKill_BeforeAnUploadCommitsAllowsItsReplay(t *testing.T) {
	d := createDeployment(t)
	account, server, upload := d.createAccount(), d.startServer(), buildUpload(smallPDF)
	unblock := d.blockWrites("documents")
	status := server.createClient(account).startUpload(upload)
	d.waitUntilBlocked("CreateDocument", 1)

	server.kill()
	unblock()

	assert.Equal(t, noResponse, <-status)
	assert.Equal(t, http.StatusCreated, <-d.restartServer().createClient(account).startUpload(upload))
	d.assertNoOrphans(filesPerDocument)
}

func TestKill_DuringAConversionResumesItAtRestart(t *testing.T) {
	d := createDeployment(t)
	d.createLocalClient(d.createAccount()).uploadDocument(smallPDF)
	unblock := d.blockWrites("documents")
	server := d.startServer()
	d.waitUntilBlocked("SetDocumentRenditions", 1)

	server.kill()
	unblock()
	d.restartServer()

	d.assertNoOrphans(filesPerDocument)
	assert.Equal(t, "ready", queryValue[string](d, "SELECT processing_state FROM documents"))
}

func TestKill_DuringPacketBuildsDeliversNoTruncatedPacket(t *testing.T) {
	const clientCount = 4
	d := createDeployment(t)
	account := d.createAccount()
	pdfPath := d.createPacket(account)
	d.environment["RATE_LIMIT_PACKET_BUILDS"] = "1000000"
	server := d.startServer()
	var downloadCount atomic.Int32
	var clients sync.WaitGroup
	for range clientCount {
		clients.Go(func() {
			for owner := server.createClient(account); ; downloadCount.Add(1) {
				content, err := owner.Download(t.Context(), pdfPath)
				if err != nil {
					return
				}
				assert.True(t, bytes.HasSuffix(bytes.TrimSpace(content), []byte("%%EOF")))
			}
		})
	}
	waitUntil(t, "builds are in progress", func() bool { return downloadCount.Load() >= clientCount })

	server.kill()
	clients.Wait()

	d.restartServer().createClient(account).assertPacketIsComplete(pdfPath)
	d.assertNoOrphans(filesPerDocument)
}

func TestKill_DuringTheReminderJobSendsEachReminderOnce(t *testing.T) {
	d := createDeployment(t)
	expected := d.createDueReminders()
	d.enqueueJobs(reminder.SendDueArgs{})
	unblock := d.blockWrites("notifications")
	server := d.startServer()
	d.waitUntilBlocked("CreateNotifications", 1)

	server.kill()
	unblock()
	d.restartServer()
	d.waitForJobs()

	assert.ElementsMatch(t, expected, d.listMailRecipients())
}
