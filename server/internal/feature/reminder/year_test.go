package reminder_test

import (
	"context"
	"fmt"
	netmail "net/mail"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivertype"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/app"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/mail/mailtest"
	"capnora.app/server/internal/platform/push/pushtest"
	"capnora.app/server/internal/servertest"
)

const pollInterval = 5 * time.Millisecond

// startWorker runs another instance of the server, which takes one job at a time from the same database.
// It counts the jobs that succeed, since River records their completion only after a delay.
func startWorker(t *testing.T, server *servertest.Server, mailer mail.Sender, finishedCount *atomic.Int64) {
	countJob := river.HookWorkEndFunc(func(_ context.Context, _ *rivertype.JobRow, err error) error {
		if assert.NoError(t, err) {
			finishedCount.Add(1)
		}
		return err
	})
	instance, err := app.New(app.Options{Config: server.Config, Logger: server.Logger, Pool: server.Database.Pool, Clock: server.Clock, Mailer: mailer})
	require.NoError(t, err)
	worker, err := river.NewClient(riverpgxv5.New(server.Database.Pool), &river.Config{
		Logger: server.Logger, Workers: instance.Registry.Workers, Queues: map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 1}},
		TestOnly: true, PollOnly: true, FetchCooldown: pollInterval, FetchPollInterval: pollInterval, Hooks: []rivertype.Hook{countJob},
	})
	require.NoError(t, err)
	ctx := context.WithoutCancel(t.Context())
	require.NoError(t, worker.Start(ctx))
	t.Cleanup(func() { assert.NoError(t, worker.Stop(ctx)) })
}

// runOnBothWorkers enqueues the periodic job twice and waits until no job is left.
func runOnBothWorkers(t *testing.T, server *servertest.Server, finishedCount *atomic.Int64) {
	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error {
		return tx.EnqueueJobs(t.Context(), reminder.SendDueArgs{}, reminder.SendDueArgs{})
	}))
	require.Eventually(t, func() (isIdle bool) {
		row := server.Database.Pool.QueryRow(t.Context(), "SELECT count(*) = $1 FROM river_job", finishedCount.Load())
		return row.Scan(&isIdle) == nil && isIdle
	}, time.Minute, pollInterval)
}

func TestSimulatedYear_SendsEachThresholdOnceOnEachChannel(t *testing.T) {
	const firstOutageDay, lastOutageDay, renewalDay = 39, 41, 95
	pushService := pushtest.Start(t)
	server := servertest.StartWithEnvironment(t, pushService.Environment)
	deliveries := make(chan string, 1000)
	relay, err := mailtest.StartSMTPServer(t.Context(), func(content string) {
		subject := lo.Must(netmail.ReadMessage(strings.NewReader(content))).Header.Get("Subject")
		deliveries <- fmt.Sprintf("%s: %s", server.Clock.Now().Format("Jan 2"), subject)
	})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, relay.Close()) })
	var finishedCount atomic.Int64
	startWorker(t, server, mail.SMTPSender{Settings: relay.Settings}, &finishedCount)
	startWorker(t, server, mail.SMTPSender{Settings: relay.Settings}, &finishedCount)
	user := server.CreateUser()
	user.Put("/me/push-device", servertest.Object{"platform": "android", "token": "0a1b2c"}).RequireSuccess()
	id := user.CreateCredential(buildExpiry(100)).ID

	for dayIndex := 1; dayIndex <= 365; dayIndex++ {
		server.Clock.Set(getChicagoTime(dayIndex, 8))
		if dayIndex == renewalDay {
			user.PutCredential(id, lo.Assign(buildExpiry(300), servertest.Object{"versionId": uuid.New()})).RequireSuccess()
		}
		if dayIndex < firstOutageDay || dayIndex > lastOutageDay {
			runOnBothWorkers(t, server, &finishedCount)
		}
	}

	close(deliveries)
	expected := []string{
		"Jan 19: ACLS expires in 90 days",
		"Feb 20: ACLS expires in 58 days",
		"Mar 20: ACLS expires in 30 days",
		"Apr 12: ACLS expires in 7 days",
		"Aug 7: ACLS expires in 90 days",
		"Sep 6: ACLS expires in 60 days",
		"Oct 6: ACLS expires in 30 days",
		"Oct 29: ACLS expires in 7 days",
		"Nov 5: ACLS expires today",
	}
	assert.Equal(t, expected, lo.ChannelToSlice(deliveries))
	assert.Len(t, pushService.ListAccepted(), len(expected))
}
