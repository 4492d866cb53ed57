package securitytest_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/pquerna/otp/totp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
)

// issuedSecrets holds the fields in which replies carry secrets.
type issuedSecrets struct {
	ChallengeID, AccessToken, RefreshToken, TwoStepToken, Secret string
	Codes                                                        []string
}

// runAsAuthorizedCallers requires every case to succeed for a caller of its audience, and returns every secret that was exchanged.
func (f *fixture) runAsAuthorizedCallers(t testing.TB) []string {
	secrets := []string{password, passcode, f.values["feedToken"], f.values["passcodeToken"], f.values["orgToken"]}
	for _, request := range listCases() {
		response := f.sendRequest(f.startSession(t, f.getAuthorizedClient(request.audience)), request.requestLine, request.body)
		require.NoError(t, response.CheckSuccess(), request.requestLine)
		f.durations = append(f.durations, response.Duration)
		if request.requestLine == ownershipTransfer.requestLine {
			f.Admin = f.secondAdmin.Client
		}
		if !strings.HasPrefix(request.requestLine, http.MethodGet) {
			secrets = append(secrets, f.followReply(t, response)...)
		}
	}
	return lo.Compact(secrets)
}

// followReply does what a user would before the next request: it waits for accepted work and reads their email and authenticator.
func (f *fixture) followReply(t testing.TB, response servertest.Response) (secrets []string) {
	var issued issuedSecrets
	if response.Header.Get("Content-Type") == "application/json" {
		require.NoError(t, json.Unmarshal(response.Body, &issued))
	}
	if response.Status == http.StatusAccepted {
		f.RunJobs()
	}
	f.Clock.Advance(30 * time.Second)
	values := map[string]string{"refreshToken": issued.RefreshToken, "twoStepToken": issued.TwoStepToken, "authenticatorSecret": issued.Secret}
	if issued.ChallengeID != "" {
		f.values["challengeId"], values["emailedCode"] = issued.ChallengeID, f.Mailbox.FindLatestCode()
	}
	if secret := lo.CoalesceOrEmpty(issued.Secret, f.values["authenticatorSecret"]); secret != "" {
		values["authenticatorCode"] = lo.Must(totp.GenerateCode(secret, f.Clock.Now()))
	}
	f.values = lo.Assign(f.values, lo.OmitByValues(values, []string{""}))
	return append(append(lo.Values(values), issued.AccessToken), issued.Codes...)
}

func (f *fixture) getAuthorizedClient(audience audience) *servertest.Client {
	switch {
	case !audience.needsSession():
		return f.NewClient("")
	case audience == admin || audience == consentedAdmin || audience == ownerOrConsentedAdmin:
		return f.Admin
	default:
		return f.Member.Client
	}
}

// startSession signs client's user in again, because some cases end sessions.
func (f *fixture) startSession(t testing.TB, client *servertest.Client) *servertest.Client {
	if client.User.ID == uuid.Nil {
		return client
	}
	return f.NewClient(lo.Must(f.SignIn(t.Context(), client.User)).AccessToken)
}

// dumpDatabase returns the rows of each table as text. It omits the counters, which refused requests also increment.
func dumpDatabase(t *testing.T, server *servertest.Server) map[string]string {
	const query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limit_counters'"
	tables, err := pgx.CollectRows(lo.Must(server.Database.Pool.Query(t.Context(), query)), pgx.RowTo[string])
	require.NoError(t, err)
	return lo.Associate(tables, func(table string) (string, string) { return table, server.DumpTable(table) })
}

// A request that succeeds for one caller is well-formed, so the matrix's refusals of it are about the caller.
func TestAuthorization_EveryCaseSucceedsForItsAudience(t *testing.T) {
	createFixture(servertest.Start(t)).runAsAuthorizedCallers(t)
}
