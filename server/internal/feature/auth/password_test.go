package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

func logIn(server *servertest.Server, password string) servertest.Response {
	return server.NewClient("").Post("/auth/login", servertest.Object{"email": email, "password": password})
}

func useSession(server *servertest.Server, response servertest.Response) *servertest.Client {
	return server.NewClient(servertest.Decode[auth.Session](response).AccessToken)
}

func TestLogIn_IgnoresTheCaseOfTheAddress(t *testing.T) {
	response := startWithAccount(t).NewClient("").Post("/auth/login", servertest.Object{"email": "Dana@Example.com", "password": password})

	assert.Equal(t, email, servertest.Decode[auth.Session](response).User.Email)
}

func TestLogIn_AnswersAnUnknownAddressLikeAWrongPassword(t *testing.T) {
	server := startWithAccount(t)

	unknown := server.NewClient("").Post("/auth/login", servertest.Object{"email": "nobody@example.com", "password": password})

	assert.Equal(t, logIn(server, "wrong password").Body, unknown.Body)
}

func TestLogIn_RefusesExtraBytesAfterALongestPassword(t *testing.T) {
	server := servertest.Start(t)
	server.CreateUserWith(servertest.Profile{Email: email, Password: strings.Repeat("a", 72)})

	logIn(server, strings.Repeat("a", 73)).AssertProblem(http.StatusUnauthorized, "wrong_credentials")
}

func TestLogIn_GivesParallelGuessesTenAttempts(t *testing.T) {
	server := startWithAccount(t)

	actual := servertest.CountStatuses(14, func() servertest.Response { return logIn(server, "wrong password") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 4}, actual)
}

func TestSetPassword_ReplacesAForgottenPasswordAfterACodeSignIn(t *testing.T) {
	server := startWithAccount(t)
	user := useSession(server, requestCode(server).submitCode())

	user.Put("/me/password", servertest.Object{"newPassword": "a new password"}).RequireSuccess()

	assert.Equal(t, http.StatusOK, logIn(server, "a new password").Status)
}

func TestSetPassword_NeedsProofFifteenMinutesAfterACodeSignIn(t *testing.T) {
	server := startWithAccount(t)
	session := servertest.Decode[auth.Session](requestCode(server).submitCode())
	server.Clock.Advance(15*time.Minute + time.Second)
	user := useSession(server, refreshSession(server, session))

	user.Put("/me/password", servertest.Object{"newPassword": "a new password"}).AssertProblem(http.StatusForbidden, "reauthentication_required")
}

func TestSetPassword_EndsThePauseAfterWrongPasswords(t *testing.T) {
	server := startWithAccount(t)
	servertest.CountStatuses(10, func() servertest.Response { return logIn(server, "wrong password") })

	useSession(server, requestCode(server).submitCode()).Put("/me/password", servertest.Object{"newPassword": "a new password"}).RequireSuccess()

	assert.Equal(t, http.StatusOK, logIn(server, "a new password").Status)
}

func TestSetPassword_AppliesOneOfParallelChanges(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{Password: password})

	actual := servertest.CountStatuses(3, func() servertest.Response {
		return user.Put("/me/password", servertest.Object{"newPassword": "a new password", "currentPassword": password})
	})

	assert.Equal(t, 1, actual[http.StatusOK])
}

func TestSetPassword_EmailsTheOwner(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUserWith(servertest.Profile{Password: password})

	user.Put("/me/password", servertest.Object{"newPassword": "a new password", "currentPassword": password}).RequireSuccess()
	server.RunJobs()

	assert.Equal(t, "You have a new password", server.Mailbox.ListMessages()[0].Subject)
}

func TestSetPassword_NeedsTheCurrentPasswordInAPasswordSession(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.Put("/me/password", servertest.Object{"newPassword": "a new password"}).AssertProblem(http.StatusForbidden, "reauthentication_required")
}

func TestSetPassword_RefusesAWrongCurrentPassword(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{Password: password})

	user.Put("/me/password", servertest.Object{"newPassword": "a new password", "currentPassword": "wrong"}).AssertFieldError("currentPassword")
}

func TestSetPassword_EndsOtherSessionsAtOnce(t *testing.T) {
	server := startWithAccount(t)
	phone, tablet := useSession(server, logIn(server, password)), useSession(server, logIn(server, password))

	phone.Put("/me/password", servertest.Object{"newPassword": "a new password", "currentPassword": password}).RequireSuccess()

	tablet.Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}
