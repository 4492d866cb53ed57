package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/servertest"
)

func TestUpdateCurrentUser_KeepsOmittedFields(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{NPI: "1234567893"})
	expected := account.ConvertUser(user.User)
	expected.Name = "Nguyễn Łukasz"

	user.Patch("/me", servertest.Object{"name": " Nguyễn Łukasz "}).RequireSuccess()

	assert.Equal(t, expected, servertest.Decode[account.User](user.Get("/me")))
}

func TestUpdateCurrentUser_RemovesTheNPIWhenEmpty(t *testing.T) {
	user := servertest.Start(t).CreateUserWith(servertest.Profile{NPI: "1234567893"})

	assert.Nil(t, servertest.Decode[account.User](user.Patch("/me", servertest.Object{"npi": ""})).Npi)
}

func TestUpdateCurrentUser_AcceptsAnNPIWithAWrongCheckDigit(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	assert.Equal(t, "1234567890", *servertest.Decode[account.User](user.Patch("/me", servertest.Object{"npi": "1234567890"})).Npi)
}

func TestUpdateCurrentUser_NamesTheInvalidField(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	for field, value := range map[string]string{"npi": "123456789", "name": "  ", "homeState": "ZZ", "timeZone": "Mars/Olympus", "profession": "pilot"} {
		user.Patch("/me", servertest.Object{field: value}).AssertFieldError(field)
	}
}
