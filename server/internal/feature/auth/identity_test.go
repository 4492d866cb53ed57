package auth_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/servertest"
)

// receiveCode returns the challengeId of response with the code that was emailed for it.
func receiveCode(server *servertest.Server, response servertest.Response) servertest.Object {
	challengeID := servertest.Decode[auth.Challenge](response).ChallengeID
	server.RunJobs()
	return servertest.Object{"challengeId": challengeID, "code": server.Mailbox.FindLatestCode()}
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

func TestIdentityCode_SurvivesARefusedNewPassword(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	answer := receiveCode(server, user.Post("/me/identity-code", nil))
	user.Put("/me/password", lo.Assign(answer, servertest.Object{"newPassword": "short"})).AssertFieldError("newPassword")

	response := user.Put("/me/password", lo.Assign(answer, servertest.Object{"newPassword": password}))

	assert.Equal(t, http.StatusOK, response.Status)
}
