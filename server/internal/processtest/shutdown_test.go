package processtest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/reminder"
)

func TestShutdown_FinishesAnUploadInFlight(t *testing.T) {
	d := createDeployment(t)
	server := d.startServer()
	upload := d.startPartialUpload(server.createClient(d.createAccount()), largePDF)

	server.beginShutdown()
	upload.sendRemainder()

	assert.Equal(t, http.StatusCreated, <-upload.status)
	assert.Zero(t, server.waitForExit())
	d.restartServer()
	d.assertNoOrphans(filesPerDocument)
}

func TestShutdown_EndsEventStreams(t *testing.T) {
	d := createDeployment(t)
	server := d.startServer()
	readTopic := server.createClient(d.createAccount()).subscribeToEvents()

	server.beginShutdown()

	assert.Empty(t, readTopic())
	assert.Zero(t, server.waitForExit())
}

func TestShutdown_ClosesAStalledUploadAtTheTimeout(t *testing.T) {
	d := createDeployment(t)
	d.environment["SHUTDOWN_TIMEOUT"] = "100ms"
	server := d.startServer()
	d.startPartialUpload(server.createClient(d.createAccount()), largePDF)

	server.beginShutdown()

	assert.Zero(t, server.waitForExit())
	d.restartServer()
	d.assertNoOrphans(0)
}

func startWithStalledJob(t *testing.T) (*deployment, *serverProcess) {
	d := createDeployment(t)
	d.environment["SHUTDOWN_TIMEOUT"] = "100ms"
	d.createDueReminders()
	d.enqueueJobs(reminder.SendDueArgs{})
	d.blockWrites("notifications")
	server := d.startServer()
	d.waitUntilBlocked("CreateNotifications", 1)
	return d, server
}

func TestShutdown_ReleasesAStalledJobAtTheTimeout(t *testing.T) {
	d, server := startWithStalledJob(t)

	server.beginShutdown()

	assert.Zero(t, server.waitForExit())
	states := queryValue[[]string](d, "SELECT array_agg(state::text) FROM river_job WHERE kind = $1", reminder.SendDueArgs{}.Kind())
	assert.Subset(t, []string{"available", "retryable"}, states)
}

func TestShutdown_EndsWhenAJobsResultCannotBeStored(t *testing.T) {
	d, server := startWithStalledJob(t)
	d.blockWrites("river_job")

	server.beginShutdown()

	assert.Equal(t, 1, server.waitForExit())
}
