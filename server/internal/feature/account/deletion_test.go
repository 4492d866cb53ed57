package account_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/servertest"
)

const (
	password   = "correct horse"
	purgeDelay = 14 * 24 * time.Hour
)

func startWithUser(t *testing.T) (*servertest.Server, *servertest.Client) {
	server := servertest.Start(t)
	return server, server.CreateUserWith(servertest.Profile{Password: password})
}

func deleteAccount(user *servertest.Client) servertest.Response {
	return user.Send(http.MethodDelete, "/me", servertest.Object{"password": password})
}

func TestDelete_NeedsAPasswordOrACode(t *testing.T) {
	_, user := startWithUser(t)

	user.Send(http.MethodDelete, "/me", servertest.Object{}).AssertProblem(http.StatusForbidden, "reauthentication_required")
}

func TestDelete_RefusesAWrongPassword(t *testing.T) {
	_, user := startWithUser(t)

	user.Send(http.MethodDelete, "/me", servertest.Object{"password": "wrong"}).AssertFieldError("password")
}

func TestDelete_EndsAccessAtOnce(t *testing.T) {
	_, user := startWithUser(t)

	deleteAccount(user).RequireSuccess()

	user.Get("/me").AssertProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestDelete_EndsPasswordSignIn(t *testing.T) {
	server, user := startWithUser(t)

	deleteAccount(user).RequireSuccess()

	server.NewClient("").Post("/auth/login", servertest.Object{"email": user.User.Email, "password": password}).
		AssertProblem(http.StatusUnauthorized, "wrong_credentials")
}

func TestDelete_FreesTheAddressForANewAccount(t *testing.T) {
	server, user := startWithUser(t)
	user.CreateCredential(nil)
	deleteAccount(user).RequireSuccess()

	successor := server.CreateUserWith(servertest.Profile{Email: user.User.Email})

	assert.Empty(t, servertest.DecodeItems[any](successor.Get("/credentials")))
}

func TestDelete_RevokesLinksAtOnce(t *testing.T) {
	server, user := startWithUser(t)
	_, pagePath := user.CreateShareLink(user.CreatePacket(nil).ID, nil)

	deleteAccount(user).RequireSuccess()

	assert.Contains(t, string(server.NewClient("").Get(pagePath).Body), "no longer available")
}

func TestDelete_SendsOneConfirmationForParallelRequests(t *testing.T) {
	server, user := startWithUser(t)

	servertest.CountStatuses(2, func() servertest.Response { return deleteAccount(user) })
	server.RunJobs()

	messages := server.Mailbox.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, user.User.Email, messages[0].To)
}

func TestDelete_KeepsNoAddressAfterTheConfirmation(t *testing.T) {
	server, user := startWithUser(t)

	deleteAccount(user).RequireSuccess()
	server.RunJobs()

	assert.NotContains(t, server.DumpTable("users")+server.DumpTable("deletion_notices"), user.User.Email)
}

func TestDelete_ChangesNothingWhenAHookVetoes(t *testing.T) {
	server, user := startWithUser(t)
	server.Registry.PersonalData.AddDeletionHook(func(context.Context, *db.Tx, db.User) error {
		return problem.New(http.StatusConflict, "vetoed", "Not yet.")
	})

	deleteAccount(user).AssertProblem(http.StatusConflict, "vetoed")

	user.Get("/me").RequireSuccess()
}

func TestPurge_RemovesTheRows(t *testing.T) {
	server, user := startWithUser(t)
	user.CreateShareLink(user.CreatePacket(servertest.Object{"credentialIds": []any{user.CreateCredential(nil).ID}}).ID, nil)
	deleteAccount(user).RequireSuccess()
	server.Clock.Advance(purgeDelay)

	server.RunPeriodicJobs()

	for _, table := range server.Registry.PersonalData.Tables {
		assert.Equal(t, "[]", server.DumpTable(table.Name), table.Name)
	}
}

func TestPurge_RemovesOriginalsAndRenditions(t *testing.T) {
	server, user := startWithUser(t)
	user.UploadDocument("card.pdf", certificate)
	server.RunJobs()
	deleteAccount(user).RequireSuccess()
	server.Clock.Advance(purgeDelay)

	server.RunPeriodicJobs()

	assert.Empty(t, server.ListStoredFiles())
}

func TestPurge_KeepsOtherUsersFiles(t *testing.T) {
	server, user := startWithUser(t)
	other := server.CreateUser()
	documentID := other.UploadDocument("card.pdf", certificate).ID
	deleteAccount(user).RequireSuccess()
	server.Clock.Advance(purgeDelay)

	server.RunPeriodicJobs()

	assert.Equal(t, certificate, other.Get("/files/"+documentID.String()).RequireSuccess())
}
