package caselog_test

import (
	"strconv"
	"testing"

	"github.com/samber/lo"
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

func TestInsertCases_AddsEveryCaseInOrder(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	expected := lo.Times(150, strconv.Itoa)
	inputs := lo.Map(expected, func(procedureType string, _ int) caselog.CaseLogInput {
		return caselog.CaseLogInput{
			Date: servertest.StartDate, ProcedureType: procedureType, AnesthesiaType: "mac", AsaClass: 2, AgeBand: "years_2", Role: "Primary",
		}
	})

	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error {
		return caselog.InsertCases(t.Context(), tx, user.User.ID, inputs)
	}))

	cases := servertest.DecodeItems[caselog.CaseLog](user.Get("/case-logs"))
	assert.Equal(t, expected, lo.Map(cases, func(caseLog caselog.CaseLog, _ int) string { return caseLog.ProcedureType }))
}
