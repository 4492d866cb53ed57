package auth_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

const newEmail = "dana.whitfield@example.com"

// receiveCode returns the challengeId of response with the code that was emailed for it.
func receiveCode(server *servertest.Server, response servertest.Response) servertest.Object {
	challengeID := servertest.Decode[auth.Challenge](response).ChallengeID
	server.RunJobs()
	return servertest.Object{"challengeId": challengeID, "code": server.Mailbox.ListMessages()[0].Code}
}

func startEmailChange(t *testing.T) (server *servertest.Server, user *servertest.Client, answer servertest.Object) {
	server = startWithAccount(t)
	user = useSession(server, logIn(server, password))
	return server, user, receiveCode(server, requestEmailChange(user, password))
}

func requestEmailChange(user *servertest.Client, password string) servertest.Response {
	return user.Post("/me/email/request", servertest.Object{"newEmail": newEmail, "proof": servertest.Object{"password": password}})
}

func TestIdentityCode_SetsAFirstPassword(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUserWith(servertest.Profile{Email: email})
	answer := receiveCode(server, user.Post("/me/identity-code", nil))

	user.Put("/me/password", lo.Assign(answer, servertest.Object{"newPassword": password})).RequireSuccess()

	assert.Equal(t, http.StatusOK, logIn(server, password).Status)
}

func TestIdentityCode_ConfirmsDeletion(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()

	response := user.Send(http.MethodDelete, "/me", receiveCode(server, user.Post("/me/identity-code", nil)))

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestIdentityCode_ServesNoOtherUser(t *testing.T) {
	server := servertest.Start(t)
	answer := receiveCode(server, server.CreateUser().Post("/me/identity-code", nil))

	server.CreateUser().Send(http.MethodDelete, "/me", answer).AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestIdentityCode_DoesNotSignIn(t *testing.T) {
	server := servertest.Start(t)
	answer := receiveCode(server, server.CreateUser().Post("/me/identity-code", nil))

	server.NewClient("").Post("/auth/code/verify", answer).AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestEmailChange_NeedsThePassword(t *testing.T) {
	server := startWithAccount(t)

	requestEmailChange(useSession(server, logIn(server, password)), "wrong").AssertFieldError("password")
}

func TestEmailChange_WaitsForTheCode(t *testing.T) {
	_, user, _ := startEmailChange(t)

	assert.Equal(t, email, servertest.Decode[account.User](user.Get("/me")).Email)
}

func TestEmailChange_SendsTheCodeToTheNewAddress(t *testing.T) {
	server, _, _ := startEmailChange(t)

	assert.Equal(t, newEmail, server.Mailbox.ListMessages()[0].To)
}

func TestEmailChange_TakesEffectWithTheCode(t *testing.T) {
	_, user, answer := startEmailChange(t)

	assert.Equal(t, newEmail, servertest.Decode[account.User](user.Post("/me/email/verify", answer)).Email)
}

func TestEmailChange_TellsThePreviousAddress(t *testing.T) {
	server, user, answer := startEmailChange(t)

	user.Post("/me/email/verify", answer).RequireSuccess()
	server.RunJobs()

	assert.Equal(t, email, server.Mailbox.ListMessages()[0].To)
}

func TestEmailChange_SendsNoCodeToARegisteredAddress(t *testing.T) {
	server := startWithAccount(t)
	server.CreateUserWith(servertest.Profile{Email: newEmail})

	answer := receiveCode(server, requestEmailChange(useSession(server, logIn(server, password)), password))

	assert.Empty(t, answer["code"])
}

func TestEmailChange_RefusesAnAddressThatWasRegisteredMeanwhile(t *testing.T) {
	server, user, answer := startEmailChange(t)
	server.CreateUserWith(servertest.Profile{Email: newEmail})

	user.Post("/me/email/verify", answer).AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}
