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

type twoStepAccount struct {
	servertest.FakeAuthenticator
	server *servertest.Server
	user   *servertest.Client
}

func startWithTwoStep(t *testing.T) twoStepAccount {
	server := servertest.Start(t)
	user := server.CreateUserWith(servertest.Profile{Email: email, Password: password})
	return twoStepAccount{FakeAuthenticator: user.EnableTwoStep(password), server: server, user: user}
}

func (a twoStepAccount) submitPassword() servertest.Response {
	return a.server.NewClient("").Post("/auth/login", servertest.Object{"email": email, "password": password})
}

func (a twoStepAccount) submitSecondStep(firstStep servertest.Response, code string) servertest.Response {
	token := servertest.Decode[auth.TwoStepChallenge](firstStep).TwoStepToken
	return a.server.NewClient("").Post("/auth/two-step/verify", servertest.Object{"twoStepToken": token, "code": code})
}

func TestFirstStep_StartsNoSessionOnEitherPath(t *testing.T) {
	account := startWithTwoStep(t)

	for _, firstStep := range []servertest.Response{account.submitPassword(), requestCode(account.server).submitCode()} {
		assert.Equal(t, http.StatusAccepted, firstStep.Status)
	}

	assert.Len(t, servertest.DecodeItems[auth.DeviceSession](account.user.Get("/me/sessions")), 1)
}

func TestSecondStep_CompletesAPasswordSignIn(t *testing.T) {
	account := startWithTwoStep(t)

	session := servertest.Decode[auth.Session](account.submitSecondStep(account.submitPassword(), account.GetCode()))

	account.server.NewClient(session.AccessToken).Get("/me").RequireSuccess()
}

func TestSecondStep_AllowsAPasswordResetAfterAnEmailedCode(t *testing.T) {
	account := startWithTwoStep(t)

	session := servertest.Decode[auth.Session](account.submitSecondStep(requestCode(account.server).submitCode(), account.GetCode()))

	account.server.NewClient(session.AccessToken).Put("/me/password", servertest.Object{"newPassword": "battery staple"}).RequireSuccess()
}

func TestSecondStep_AcceptsACodeOnceAmongParallelRequests(t *testing.T) {
	account := startWithTwoStep(t)

	for _, code := range []string{account.GetCode(), account.RecoveryCodes[0]} {
		actual := servertest.CountStatuses(3, func() servertest.Response { return account.submitSecondStep(account.submitPassword(), code) })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 2}, actual)
	}
}

func TestSecondStep_IgnoresTheCaseAndSeparatorsOfARecoveryCode(t *testing.T) {
	account := startWithTwoStep(t)
	typedCode := strings.ToLower(strings.ReplaceAll(account.RecoveryCodes[0], "-", " "))

	account.submitSecondStep(account.submitPassword(), typedCode).RequireSuccess()
}

func TestSecondStep_RejectsACodeTwoTimeStepsOld(t *testing.T) {
	account := startWithTwoStep(t)
	code := account.GetCode()

	account.server.Clock.Advance(time.Minute)

	account.submitSecondStep(account.submitPassword(), code).AssertProblem(http.StatusUnprocessableEntity, "wrong_code")
}

func startWithLockedSecondStep(t *testing.T) twoStepAccount {
	account := startWithTwoStep(t)
	firstStep := account.submitPassword()
	servertest.CountStatuses(10, func() servertest.Response { return account.submitSecondStep(firstStep, "wrong") })
	return account
}

func TestSecondStep_RefusesTheRightCodeAfterTenWrongOnes(t *testing.T) {
	account := startWithLockedSecondStep(t)
	account.server.Clock.Advance(59 * time.Minute)

	account.submitSecondStep(account.submitPassword(), account.GetCode()).AssertProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestSecondStep_UnlocksAfterAnHour(t *testing.T) {
	account := startWithLockedSecondStep(t)
	account.server.Clock.Advance(time.Hour)

	assert.Equal(t, http.StatusOK, account.submitSecondStep(account.submitPassword(), account.GetCode()).Status)
}

func TestSecondStep_AcceptsARecoveryCodeWhileLocked(t *testing.T) {
	account := startWithLockedSecondStep(t)

	assert.Equal(t, http.StatusOK, account.submitSecondStep(account.submitPassword(), account.RecoveryCodes[0]).Status)
}

func TestSecondStep_RejectsAFirstStepThatHasEnded(t *testing.T) {
	for name, endFirstStep := range map[string]func(twoStepAccount, servertest.Response){
		"expired": func(account twoStepAccount, _ servertest.Response) { account.server.Clock.Advance(10 * time.Minute) },
		"completed": func(account twoStepAccount, firstStep servertest.Response) {
			account.submitSecondStep(firstStep, account.RecoveryCodes[0]).RequireSuccess()
		},
		"password changed": func(account twoStepAccount, _ servertest.Response) {
			account.user.Put("/me/password", servertest.Object{"currentPassword": password, "newPassword": "battery staple"}).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			account := startWithTwoStep(t)
			firstStep := account.submitPassword()

			endFirstStep(account, firstStep)

			account.submitSecondStep(firstStep, account.GetCode()).AssertProblem(http.StatusUnprocessableEntity, "sign_in_expired")
		})
	}
}
