package processtest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/reminder"
)

func TestDatabaseDisconnect_LosesNoAcknowledgedWrite(t *testing.T) {
	const clientCount, writeCount = 4, 25
	d := createDeployment(t)
	owner := d.startServer().createClient(d.createAccount())
	unblock := d.blockWrites("audit_events")
	// Like the app's write queue, each client repeats a write after a server error.
	acknowledged := lo.Async(func() [][]uuid.UUID {
		return parallel.Times(clientCount, func(int) []uuid.UUID {
			return lo.Times(writeCount, func(int) uuid.UUID {
				id, status := uuid.New(), http.StatusInternalServerError
				for status >= http.StatusInternalServerError {
					status = owner.putCredential(id, nil)
				}
				assert.Equal(t, http.StatusOK, status)
				return id
			})
		})
	})
	d.waitUntilBlocked("CreateAuditEvent", 1)

	d.terminateServerConnections()
	unblock()
	waitUntil(t, "writes have resumed", func() bool { return d.countRows("credentials") > 0 })
	d.terminateServerConnections()

	expected := lo.Flatten(<-acknowledged)
	assert.ElementsMatch(t, expected, queryValue[[]uuid.UUID](d, "SELECT array_agg(id) FROM credential_records"))
}

func TestDatabaseDisconnect_BeforeAnUploadCommitsLeavesNoFile(t *testing.T) {
	d := createDeployment(t)
	owner := d.startServer().createClient(d.createAccount())
	d.waitForStartupJobs()
	unblock := d.blockWrites("documents")
	status := owner.startUpload(buildUpload(smallPDF))
	d.waitUntilBlocked("CreateDocument", 1)

	d.terminateServerConnections()
	unblock()

	assert.Equal(t, http.StatusInternalServerError, <-status)
	d.assertNoOrphans(0)
}

func TestDatabaseDisconnect_DuringTheReminderJobSendsEachReminderOnce(t *testing.T) {
	d := createDeployment(t)
	d.startServer()
	d.waitForStartupJobs()
	expected := d.createDueReminders()
	unblock := d.blockWrites("notifications")
	d.enqueueJobs(reminder.SendDueArgs{})
	d.waitUntilBlocked("CreateNotifications", 1)

	d.terminateServerConnections()
	unblock()
	d.waitForJobs()

	assert.ElementsMatch(t, expected, d.listMailRecipients())
}

func TestDatabaseDisconnect_EndsEventStreamsSoThatClientsRefetch(t *testing.T) {
	d := createDeployment(t)
	readTopic := d.startServer().createClient(d.createAccount()).subscribeToEvents()

	d.terminateServerConnections()

	assert.Empty(t, readTopic())
}

// waitForStartupJobs keeps a disconnect from losing the reply to a job fetch. River retries such a job after minutes.
func (d *deployment) waitForStartupJobs() {
	waitUntil(d.t, "the periodic jobs are inserted", func() bool { return d.countRows("river_job") > 0 })
	d.waitForJobs()
}
