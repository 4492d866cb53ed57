package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

func startWithSession(t *testing.T) (*servertest.Server, auth.Session) {
	server := startWithAccount(t)
	return server, servertest.Decode[auth.Session](logIn(server, password))
}

func refreshSession(server *servertest.Server, session auth.Session) servertest.Response {
	return server.NewClient("").Post("/auth/refresh", servertest.Object{"refreshToken": session.RefreshToken})
}

func TestAccessToken_ExpiresAfterFifteenMinutes(t *testing.T) {
	server, session := startWithSession(t)

	server.Clock.Advance(15 * time.Minute)

	server.NewClient(session.AccessToken).Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshSession_CanBeRetriedAfterALostReply(t *testing.T) {
	server, session := startWithSession(t)
	refreshSession(server, session).RequireSuccess()

	user := useSession(server, refreshSession(server, session))

	assert.Equal(t, http.StatusOK, user.Get("/me").Status)
}

func TestRefreshSession_RefusesTheOldTokenOnceTheNewOnesAreUsed(t *testing.T) {
	server, session := startWithSession(t)
	useSession(server, refreshSession(server, session)).Get("/me").RequireSuccess()

	refreshSession(server, session).AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshSession_RefusesATokenUnusedForNinetyDays(t *testing.T) {
	server, session := startWithSession(t)

	server.Clock.Advance(90 * 24 * time.Hour)

	refreshSession(server, session).AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestLogOut_EndsBothTokensAtOnce(t *testing.T) {
	server, session := startWithSession(t)
	user := server.NewClient(session.AccessToken)

	user.Post("/auth/logout", nil).RequireSuccess()

	user.Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
	refreshSession(server, session).AssertProblem(http.StatusUnauthorized, "unauthenticated")
}
