package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/servertest"
)

var traineeProfile = servertest.Profile{AccountType: "trainee", Profession: "srna"}

func TestGraduate_ChangesOnlyTheAccountType(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(traineeProfile)
	expected := servertest.Decode[account.User](user.Get("/me"))
	expected.AccountType = account.AccountTypeProvider

	assert.Equal(t, expected, servertest.Decode[account.User](user.Post("/me/graduation", nil)))
}

func TestGraduate_KeepsTheWallet(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(traineeProfile)
	user.CreateCredential(nil)

	user.Post("/me/graduation", nil).RequireSuccess()

	assert.Len(t, servertest.DecodeItems[any](user.Get("/credentials")), 1)
}

func TestGraduate_RefusesAnAdminAccount(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{AccountType: "admin"})

	user.Post("/me/graduation", nil).AssertProblem(http.StatusConflict, "not_trainee")
}
