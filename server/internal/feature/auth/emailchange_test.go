package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/servertest"
)

const newEmail = "dana.whitfield@example.com"

func startEmailChange(t *testing.T) (server *servertest.Server, user *servertest.Client, answer servertest.Object) {
	server = servertest.Start(t)
	user = server.CreateUserWith(servertest.Profile{Email: email, Password: password})
	return server, user, receiveCode(server, requestEmailChange(user, password))
}

func requestEmailChange(user *servertest.Client, password string) servertest.Response {
	return user.Post("/me/email/request", servertest.Object{"newEmail": newEmail, "proof": servertest.Object{"password": password}})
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

func TestEmailChange_InvalidatesACodeSentToThePreviousAddress(t *testing.T) {
	server, user, answer := startEmailChange(t)
	identityAnswer := receiveCode(server, user.Post("/me/identity-code", nil))

	user.Post("/me/email/verify", answer).RequireSuccess()

	user.Send(http.MethodDelete, "/me", identityAnswer).AssertProblem(http.StatusUnprocessableEntity, "code_expired")
}

func TestEmailChange_KeepsAPendingInvitation(t *testing.T) {
	server, user, answer := startEmailChange(t)
	invitee := server.CreateOrganization(nil).InviteUser(user, "member")

	user.Post("/me/email/verify", answer).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, user.Post(invitee.MembershipPath+"/accept", nil).Status)
}

func TestEmailChange_KeepsTheInvitationOfAFormerMember(t *testing.T) {
	server, user, answer := startEmailChange(t)
	organization := server.CreateOrganization(nil)
	user.Delete(organization.AddUser(user).MembershipPath).RequireSuccess()
	invitee := organization.InviteUser(user, "member")

	user.Post("/me/email/verify", answer).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, user.Post(invitee.MembershipPath+"/accept", nil).Status)
}

func TestEmailChange_DeliversAResentInvitationToTheInbox(t *testing.T) {
	server, user, answer := startEmailChange(t)
	organization := server.CreateOrganization(nil)
	invitee := organization.InviteUser(user, "member")
	user.Post("/me/email/verify", answer).RequireSuccess()
	server.Clock.Advance(time.Hour)

	organization.Admin.Post(invitee.Path+"/resend", nil).RequireSuccess()

	assert.Len(t, servertest.DecodeItems[servertest.Object](user.Get("/notifications")), 2)
}

func TestEmailChange_ShowsAnInvitingOrganizationNothingNew(t *testing.T) {
	server, user, answer := startEmailChange(t)
	organization := server.CreateOrganization(nil)
	organization.InviteUser(user, "member")
	invitationsPath := organization.Path + "/members?status=invited"
	expected := string(organization.Admin.Get(invitationsPath).RequireSuccess())

	user.Post("/me/email/verify", answer).RequireSuccess()

	assert.JSONEq(t, expected, string(organization.Admin.Get(invitationsPath).RequireSuccess()))
}
