package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

const (
	email    = "dana@example.com"
	password = "correct horse"
)

type challenge struct {
	server *servertest.Server
	id     uuid.UUID
	code   string
}

func startChallenge(server *servertest.Server, path string, body servertest.Object) challenge {
	reply := servertest.Decode[auth.Challenge](server.NewClient("").Post(path, body))
	server.RunJobs()
	return challenge{server: server, id: reply.ChallengeID, code: server.Mailbox.FindLatestCode()}
}

func signUp(server *servertest.Server, password string) challenge {
	return startChallenge(server, "/auth/signup", servertest.Object{"email": email, "password": password, "accountType": "trainee"})
}

func requestCode(server *servertest.Server) challenge {
	return startChallenge(server, "/auth/code/request", servertest.Object{"email": email})
}

func (c challenge) submitCode() servertest.Response {
	return c.server.NewClient("").Post("/auth/code/verify", servertest.Object{"challengeId": c.id, "code": c.code})
}

func (c challenge) submitWrongCodes(count int) map[int]int {
	c.code = lo.Ternary(c.code == "000000", "111111", "000000")
	return servertest.CountStatuses(count, c.submitCode)
}

func startWithAccount(t *testing.T) *servertest.Server {
	server := servertest.Start(t)
	server.CreateUserWith(servertest.Profile{Email: email, Password: password})
	return server
}

func TestSignUp_CreatesTheAccountWhenTheCodeIsVerified(t *testing.T) {
	server := servertest.Start(t)

	session := servertest.Decode[auth.Session](signUp(server, password).submitCode())

	user := servertest.Decode[account.User](server.NewClient(session.AccessToken).Get("/me"))
	assert.Equal(t, account.AccountTypeTrainee, user.AccountType)
}

func TestSignUp_CreatesNoAccountForAnUnprovenAddress(t *testing.T) {
	server := servertest.Start(t)

	signUp(server, password)

	logIn(server, password).AssertProblem(http.StatusUnauthorized, "wrong_credentials")
}

func TestSignUp_BindsThePasswordToItsOwnChallenge(t *testing.T) {
	server := servertest.Start(t)
	ownChallenge := signUp(server, password)
	signUp(server, "another person's password")

	ownChallenge.submitCode().RequireSuccess()

	assert.Equal(t, http.StatusOK, logIn(server, password).Status)
}

func TestSignUp_KeepsThePasswordOfAnExistingAccount(t *testing.T) {
	server := startWithAccount(t)

	signUp(server, "a different password").submitCode().RequireSuccess()

	assert.Equal(t, http.StatusOK, logIn(server, password).Status)
}

func TestSignUp_RefusesAPasswordOutsideTheLengthLimits(t *testing.T) {
	anonymous := servertest.Start(t).NewClient("")

	for _, invalid := range []string{"seven77", strings.Repeat("é", 37)} {
		anonymous.Post("/auth/signup", servertest.Object{"email": email, "password": invalid, "accountType": "provider"}).AssertFieldError("password")
	}
}

func TestRequestCode_AcceptsAnUnknownAddressWithoutSendingACode(t *testing.T) {
	assert.Empty(t, requestCode(servertest.Start(t)).code)
}

func TestRequestCode_LimitsMailToOneAddress(t *testing.T) {
	anonymous := servertest.Start(t).NewClient("")

	actual := servertest.CountStatuses(12, func() servertest.Response {
		return anonymous.Post("/auth/code/request", servertest.Object{"email": email})
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 10, http.StatusTooManyRequests: 2}, actual)
}

func TestVerifyCode_WorksOnce(t *testing.T) {
	issued := requestCode(startWithAccount(t))
	issued.submitCode().RequireSuccess()

	issued.submitCode().AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestVerifyCode_ExpiresAfterTenMinutes(t *testing.T) {
	server := startWithAccount(t)
	issued := requestCode(server)

	server.Clock.Advance(10 * time.Minute)

	issued.submitCode().AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestVerifyCode_GivesParallelGuessesFiveAttempts(t *testing.T) {
	actual := requestCode(startWithAccount(t)).submitWrongCodes(20)

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 15}, actual)
}

func TestVerifyCode_RefusesTheRightCodeAfterFiveFailures(t *testing.T) {
	issued := requestCode(startWithAccount(t))
	issued.submitWrongCodes(5)

	issued.submitCode().AssertProblem(http.StatusTooManyRequests, "code_locked")
}

func startWithTenWrongCodes(t *testing.T) *servertest.Server {
	server := startWithAccount(t)
	requestCode(server).submitWrongCodes(5)
	requestCode(server).submitWrongCodes(5)
	return server
}

func TestVerifyCode_PausesAfterTenFailuresInAnHour(t *testing.T) {
	server := startWithTenWrongCodes(t)
	server.Clock.Advance(59 * time.Minute)

	requestCode(server).submitCode().AssertProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestVerifyCode_ResumesAnHourAfterThePause(t *testing.T) {
	server := startWithTenWrongCodes(t)
	server.Clock.Advance(time.Hour)

	assert.Equal(t, http.StatusOK, requestCode(server).submitCode().Status)
}

func TestLogIn_WorksWhileCodeSignInIsPaused(t *testing.T) {
	assert.Equal(t, http.StatusOK, logIn(startWithTenWrongCodes(t), password).Status)
}
