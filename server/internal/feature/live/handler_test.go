package live_test

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

const (
	// streamTimeout only bounds a failing test.
	streamTimeout = time.Minute
	listenerQuery = "FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN live_events'"
)

type stream struct {
	t     *testing.T
	lines *bufio.Scanner
}

// openStream returns a subscribed stream whose first event has been read.
func openStream(t *testing.T, client apiclient.Client) stream {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, client.BaseURL+"/events", nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+client.AccessToken)
	response, err := (&http.Client{Timeout: streamTimeout, Transport: &http.Transport{}}).Do(request)
	require.NoError(t, err)
	t.Cleanup(func() { response.Body.Close() })
	opened := stream{t: t, lines: bufio.NewScanner(response.Body)}
	require.Equal(t, "all", opened.readTopic())
	return opened
}

// readTopic returns the data of the next event, or "" when the server has ended the stream.
func (s stream) readTopic() string {
	s.t.Helper()
	for s.lines.Scan() {
		if topic, isEvent := strings.CutPrefix(s.lines.Text(), "data: "); isEvent {
			return topic
		}
	}
	require.NoError(s.t, s.lines.Err())
	return ""
}

func signIn(t *testing.T, server *servertest.Server, user *servertest.Client) apiclient.Client {
	t.Helper()
	client, err := server.SignIn(t.Context(), user.User)
	require.NoError(t, err)
	return client
}

func createNotifications(t *testing.T, server *servertest.Server, userIDs ...uuid.UUID) {
	t.Helper()
	entries := lo.Map(userIDs, func(id uuid.UUID, _ int) notification.Entry {
		return notification.Entry{UserID: id, Kind: "packet", SkipEmail: true}
	})
	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error { return notification.Create(t.Context(), tx, entries...) }))
}

func sendMessage(member servertest.Member) {
	member.Post("/conversations/"+member.ID.String()+"/messages", servertest.Object{"id": uuid.New(), "body": "Hello"}).RequireSuccess()
}

func TestStream_NeedsASession(t *testing.T) {
	servertest.Start(t).NewClient("").Get("/events").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestStream_ReportsAMessageToTheOtherSide(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	member := organization.AddMember()
	events := openStream(t, signIn(t, server, organization.Admin))

	sendMessage(member)

	assert.Equal(t, "messages", events.readTopic())
}

func TestStream_OmitsOtherMembersEvents(t *testing.T) {
	server := servertest.Start(t)
	organization := server.CreateOrganization(nil)
	sender, other := organization.AddMember(), organization.AddMember()
	events := openStream(t, signIn(t, server, other.Client))

	sendMessage(sender)
	createNotifications(t, server, other.User.ID)

	assert.Equal(t, "notifications", events.readTopic())
}

func TestStream_ReachesTheLastOfThousandsOfRecipients(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	events := openStream(t, signIn(t, server, user))

	server.ExecSQL("SELECT publish_live_event('messages', $1)", append(lo.Times(2100, func(int) uuid.UUID { return uuid.New() }), user.User.ID))

	assert.Equal(t, "messages", events.readTopic())
}

func TestStream_ReceivesANotificationFromAnotherInstance(t *testing.T) {
	server := servertest.Start(t)
	second, err := localapp.Start(t.Context(), localapp.Options{Logger: server.Logger, Clock: server.Clock, Environment: server.Environment})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, second.Close()) })
	user := server.CreateUser()
	client := signIn(t, server, user)
	client.BaseURL = second.URL
	events := openStream(t, client)

	createNotifications(t, server, user.User.ID)

	assert.Equal(t, "notifications", events.readTopic())
}

func TestStream_EndsOnlyWithItsOwnSession(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	phone := signIn(t, server, user)
	phoneEvents, tabletEvents := openStream(t, phone), openStream(t, signIn(t, server, user))

	server.NewClient(phone.AccessToken).Post("/auth/logout", nil).RequireSuccess()
	createNotifications(t, server, user.User.ID)

	assert.Empty(t, phoneEvents.readTopic())
	assert.Equal(t, "notifications", tabletEvents.readTopic())
}

func TestStream_EndsTheOldestPastTheLimitOfOneUser(t *testing.T) {
	server := servertest.Start(t)
	client := signIn(t, server, server.CreateUser())

	streams := lo.Times(17, func(int) stream { return openStream(t, client) })

	assert.Empty(t, streams[0].readTopic())
}

func TestStreams_ShareOneDatabaseConnection(t *testing.T) {
	server := servertest.Start(t)

	lo.Times(5, func(int) stream { return openStream(t, signIn(t, server, server.CreateUser())) })

	assert.JSONEq(t, `[{"count": 1}]`, server.DumpTable("(SELECT count(*) "+listenerQuery+")"))
}

func TestStream_EndsWithALostDatabaseConnectionAndCanBeReopened(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	client := signIn(t, server, user)
	interrupted := openStream(t, client)

	server.ExecSQL("SELECT pg_terminate_backend(pid) " + listenerQuery)

	require.Empty(t, interrupted.readTopic())
	reopened := openStream(t, client)
	createNotifications(t, server, user.User.ID)
	assert.Equal(t, "notifications", reopened.readTopic())
}

func TestShutdown_EndsOpenStreamsInsteadOfTimingOut(t *testing.T) {
	server := servertest.Start(t)
	listener := lo.Must(new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0"))
	server.Config.ListenAddress = listener.Addr().String()
	client := signIn(t, server, server.CreateUser())
	client.BaseURL = "http://" + server.Config.ListenAddress
	require.NoError(t, listener.Close())
	ctx, stopServer := context.WithCancel(t.Context())
	defer stopServer()
	serveResult := lo.Async(func() error { return server.Serve(ctx) })
	require.Eventually(t, func() bool {
		_, err := client.Download(ctx, "/healthz")
		return err == nil
	}, streamTimeout, 10*time.Millisecond)
	events := openStream(t, client)

	stopServer()

	require.NoError(t, <-serveResult)
	assert.Empty(t, events.readTopic())
}
