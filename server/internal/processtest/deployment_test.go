package processtest

import (
	"context"
	"fmt"
	"log/slog"
	"net/mail"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/mail/mailtest"
	"capnora.app/server/internal/platform/postgres"
	"capnora.app/server/internal/platform/postgres/postgrestest"
	"capnora.app/server/internal/servertest/localapp"
)

// deployment is what outlives a server process: a database, a storage directory, keys and an SMTP server.
type deployment struct {
	t           *testing.T
	environment map[string]string
	pool        *pgxpool.Pool
	smtpServer  mailtest.SMTPServer
	// localApp runs inside the test and only arranges data. It is nil while the database is empty.
	localApp *localapp.Instance

	mutex      sync.Mutex
	recipients []string
}

// createDeployment marks the test as parallel and returns a migrated deployment.
func createDeployment(t *testing.T) *deployment {
	t.Parallel()
	created := buildDeployment(t, postgrestest.CreateTemporaryDatabase)
	created.startLocalApp()
	return created
}

func createEmptyDeployment(t *testing.T) *deployment {
	return buildDeployment(t, postgrestest.CreateEmptyDatabase)
}

func buildDeployment(t *testing.T, createDatabase func(context.Context) (string, func() error, error)) *deployment {
	databaseURL, dropDatabase, err := createDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, dropDatabase()) })
	d := &deployment{t: t}
	d.pool, err = postgres.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(d.pool.Close)
	d.smtpServer, err = mailtest.StartSMTPServer(t.Context(), d.recordMessage)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, d.smtpServer.Close()) })
	relay := d.smtpServer.Settings
	d.environment = lo.Assign(localapp.GenerateKeys(), map[string]string{
		"LISTEN_ADDRESS": "127.0.0.1:0", "PUBLIC_URL": "http://capnora.example", "DATABASE_URL": databaseURL,
		"STORAGE_DIRECTORY": t.TempDir(), "TMPDIR": t.TempDir(), "SHUTDOWN_TIMEOUT": "1h",
		"CONVERTER_PROCESSES": "1", "CONVERTER_CACHE_DIRECTORY": localapp.GetCacheDirectory(),
		"SMTP_HOST": relay.Host, "SMTP_PORT": strconv.Itoa(relay.Port), "SMTP_SECURITY": relay.Security, "SMTP_FROM": relay.From,
	})
	return d
}

func (d *deployment) startLocalApp() {
	instance, err := localapp.Start(d.t.Context(), localapp.Options{Logger: slog.New(slog.DiscardHandler), Clock: clock.System{}, Environment: d.environment})
	require.NoError(d.t, err)
	d.t.Cleanup(func() { assert.NoError(d.t, instance.Close()) })
	d.localApp = instance
}

func (d *deployment) recordMessage(content string) {
	header := lo.Must(mail.ReadMessage(strings.NewReader(content))).Header
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.recipients = append(d.recipients, lo.Must(mail.ParseAddress(header.Get("To"))).Address)
}

// listMailRecipients returns one address for each delivered message.
func (d *deployment) listMailRecipients() []string {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return slices.Clone(d.recipients)
}

func (d *deployment) listStoredFiles(namePattern string) []string {
	return lo.Must(filepath.Glob(filepath.Join(d.environment["STORAGE_DIRECTORY"], "*", namePattern)))
}

func (d *deployment) enqueueJobs(jobs ...river.JobArgs) {
	ctx := d.t.Context()
	require.NoError(d.t, d.localApp.Database.Transact(ctx, func(tx *db.Tx) error { return tx.EnqueueJobs(ctx, jobs...) }))
}

// waitForJobs returns when a server has completed every job. It skips the backoff of the jobs that have failed.
func (d *deployment) waitForJobs() {
	d.t.Helper()
	waitUntil(d.t, "every job is completed", func() bool {
		d.execSQL("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'retryable'")
		return d.countRows("river_job WHERE state <> 'completed'") == 0
	})
}

func (d *deployment) waitForJobFailure(kind string) {
	d.t.Helper()
	waitUntil(d.t, kind+" fails", func() bool { return d.countRows("river_job WHERE kind = $1 AND cardinality(errors) > 0", kind) > 0 })
}

// assertNoOrphans has a running server clean up as if hours had passed, and checks that rows and files then agree.
func (d *deployment) assertNoOrphans(expectedFileCount int) {
	d.t.Helper()
	d.waitForJobs()
	d.execSQL("UPDATE unreferenced_files SET delete_after = delete_after - interval '3 hours'")
	d.enqueueJobs(lo.Map(d.localApp.Registry.PeriodicJobs, func(job feature.PeriodicJob, _ int) river.JobArgs { return job.Args })...)
	d.waitForJobs()

	assert.Zero(d.t, d.countRows("unreferenced_files"))
	assert.Len(d.t, d.listStoredFiles("*"), expectedFileCount)
	assert.Equal(d.t, fmt.Sprintf("referenced files: %d, findings: 0\n", expectedFileCount), d.runSuccessfulCommand("verify"))
}
