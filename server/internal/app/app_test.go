package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/api"
	"capnora.app/server/internal/servertest"
)

func TestRouter_ServesExactlyTheOperationsOfTheContract(t *testing.T) {
	server := servertest.Start(t)
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var expected, actual []string
	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			expected = append(expected, method+" "+path)
		}
	}

	require.NoError(t, chi.Walk(server.Router, func(method, route string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		actual = append(actual, method+" "+route)
		return nil
	}))

	assert.ElementsMatch(t, expected, actual)
}

func TestRouter_AuthenticatesBeforeValidating(t *testing.T) {
	anonymous := servertest.Start(t).NewClient("")

	anonymous.Put("/credentials/not-a-uuid", servertest.Object{}).AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRouter_RefusesOversizedJSONBody(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	response := user.PutCredential(uuid.New(), servertest.Object{"title": strings.Repeat("a", 1<<20)})

	response.AssertProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestRouter_DoesNotEchoAnInvalidValue(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	response := user.Patch("/me", servertest.Object{"npi": "secret-value"})

	response.AssertFieldError("npi")
	assert.NotContains(t, string(response.Body), "secret-value")
}

func TestRouter_RefusesTextWithNUL(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.PutCredential(uuid.New(), servertest.Object{"title": "A\x00B"}).AssertProblem(http.StatusUnprocessableEntity, "invalid_text")
}

func TestRouter_AllowsNoCrossOriginAccessByDefault(t *testing.T) {
	anonymous := servertest.Start(t).NewClient("")
	anonymous.Header.Set("Origin", "https://other.example")

	assert.Empty(t, anonymous.Get("/healthz").Header.Get("Access-Control-Allow-Origin"))
}

func TestReadiness_FailsWithoutTheDatabase(t *testing.T) {
	server := servertest.Start(t)
	server.Database.Pool.Close()

	server.NewClient("").Get("/readyz").AssertProblem(http.StatusServiceUnavailable, "not_ready")
}
