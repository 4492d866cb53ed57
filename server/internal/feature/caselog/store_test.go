package caselog_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/caselog"
	"capnora.app/server/internal/servertest"
)

func TestPutCaseLog_RefusesAnInvalidField(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	invalidValues := servertest.Object{
		"asaClass": 7, "hours": 48.01, "date": "2027-02-30", "procedureType": " ", "role": "Two\nlines", "ageBand": "adult",
		"techniques": []string{"spinal", "spinal"},
	}

	for field, value := range invalidValues {
		user.PutCase(servertest.Object{field: value}).AssertFieldError(field)
	}
}

func TestInsertCases_AddsEveryCaseToTheOwnersLog(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	inputs := slices.Repeat([]caselog.CaseLogInput{{
		Date: servertest.StartDate, ProcedureType: "Eye", AnesthesiaType: "mac", AsaClass: 2, AgeBand: "years_2", Role: "Primary",
	}}, 150)

	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error {
		return caselog.InsertCases(t.Context(), tx, user.User.ID, inputs)
	}))

	assert.Len(t, servertest.DecodeItems[caselog.CaseLog](user.Get("/case-logs")), 150)
}
