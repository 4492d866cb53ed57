package securitytest_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

func buildCodeRequest() servertest.Object {
	return servertest.Object{"email": uuid.NewString() + "@example.com"}
}

func requestCodeFrom(server *servertest.Server, forwardedAddress string) servertest.Response {
	client := server.NewClient("")
	client.Header.Set("X-Forwarded-For", forwardedAddress)
	return client.Post("/auth/code/request", buildCodeRequest())
}

func TestRateLimit_DefaultsAdmitTwoHundredCliniciansBehindOneAddress(t *testing.T) {
	// An empty setting takes its production default.
	client := servertest.StartWithEnvironment(t, map[string]string{"RATE_LIMIT_CODES": "", "RATE_LIMIT_SIGN_INS": ""}).NewClient("")

	for range 200 {
		challenge := servertest.Decode[servertest.Object](client.Post("/auth/code/request", buildCodeRequest()))
		challenge["code"] = "000000"
		client.Post("/auth/code/verify", challenge).AssertProblem(http.StatusUnprocessableEntity, "wrong_code")
	}
}

func TestRateLimit_RefusesUntilTheWindowEnds(t *testing.T) {
	server := servertest.StartWithEnvironment(t, map[string]string{"RATE_LIMIT_SIGN_INS": "1"})
	user := server.CreateUserWith(servertest.Profile{Password: "correct horse"})
	credentials := servertest.Object{"email": user.User.Email, "password": "correct horse"}
	user.Post("/auth/login", credentials).RequireSuccess()
	server.Clock.Advance(9 * time.Minute)

	refusal := user.Post("/auth/login", credentials)

	refusal.AssertProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", refusal.Header.Get("Retry-After"))
	server.Clock.Advance(time.Minute)
	user.Post("/auth/login", credentials).RequireSuccess()
}

func TestRateLimit_CountsEachUserSeparately(t *testing.T) {
	for setting, sendRequest := range map[string]func(servertest.Organization) servertest.Response{
		"RATE_LIMIT_INVITATIONS": func(organization servertest.Organization) servertest.Response {
			return organization.Admin.Post(organization.Path+"/invitations", servertest.Object{"emails": []string{"maya@example.com"}})
		},
		"RATE_LIMIT_UPLOADS": func(organization servertest.Organization) servertest.Response {
			return organization.Admin.Post("/files", buildUpload())
		},
		"RATE_LIMIT_PACKET_BUILDS": func(organization servertest.Organization) servertest.Response {
			credentialIDs := []uuid.UUID{organization.Admin.CreateCredential(nil).ID}
			return organization.Admin.Get(fmt.Sprintf("/packets/%s/pdf", organization.Admin.CreatePacket(servertest.Object{"credentialIds": credentialIDs}).ID))
		},
	} {
		t.Run(setting, func(t *testing.T) {
			server := servertest.StartWithEnvironment(t, map[string]string{setting: "1"})
			organization := server.CreateOrganization(nil)

			sendRequest(organization).RequireSuccess()

			sendRequest(organization).AssertProblem(http.StatusTooManyRequests, "rate_limited")
			sendRequest(server.CreateOrganization(nil)).RequireSuccess()
		})
	}
}

func TestRateLimit_IdentifiesTheNetworkAddress(t *testing.T) {
	for name, test := range map[string]struct {
		trustedProxies, firstAddress, secondAddress string
		expectedStatus                              int
	}{
		"two clients of a trusted proxy":  {"127.0.0.0/8", "203.0.113.1", "203.0.113.2", http.StatusAccepted},
		"one IPv6 subscriber":             {"127.0.0.0/8", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"a header without trusted proxy":  {"", "203.0.113.1", "203.0.113.2", http.StatusTooManyRequests},
		"a header from an untrusted peer": {"10.0.0.0/8", "203.0.113.1", "203.0.113.2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.StartWithEnvironment(t, map[string]string{"RATE_LIMIT_CODES": "1", "TRUSTED_PROXIES": test.trustedProxies})

			requestCodeFrom(server, test.firstAddress).RequireSuccess()

			assert.Equal(t, test.expectedStatus, requestCodeFrom(server, test.secondAddress).Status)
		})
	}
}

func TestRateLimit_IsSharedBetweenInstances(t *testing.T) {
	first := servertest.StartWithEnvironment(t, map[string]string{"RATE_LIMIT_CODES": "1"})
	second := lo.Must(localapp.Start(t.Context(), localapp.Options{Logger: slog.New(slog.DiscardHandler), Clock: first.Clock, Environment: first.Environment}))
	t.Cleanup(func() { require.NoError(t, second.Close()) })
	first.NewClient("").Post("/auth/code/request", buildCodeRequest()).RequireSuccess()

	response, err := apiclient.Client{HTTP: http.DefaultClient, BaseURL: second.URL}.Send(t.Context(), http.MethodPost, "/auth/code/request", buildCodeRequest())

	require.NoError(t, err)
	assert.Equal(t, http.StatusTooManyRequests, response.Status)
}
