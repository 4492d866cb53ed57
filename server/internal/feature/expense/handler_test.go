package expense_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/expense"
	"capnora.app/server/internal/servertest"
	"capnora.app/server/internal/servertest/samplefile"
)

func putTrip(user *servertest.Client, overrides servertest.Object) servertest.Response {
	defaults := servertest.Object{"date": "2026-12-31", "kind": "mileage", "miles": 120, "ratePerMileCents": 67, "taxCategory": "Car"}
	return user.PutRecord("/expenses", uuid.New(), lo.Assign(defaults, overrides))
}

func createTrip(user *servertest.Client, overrides servertest.Object) expense.ExpenseEntry {
	return servertest.Decode[expense.ExpenseEntry](putTrip(user, overrides))
}

func uploadReceipt(user *servertest.Client) uuid.UUID {
	return user.UploadDocument("receipt.pdf", samplefile.BuildPDF("Receipt", 1)).ID
}

func TestMileageAmount_MatchesTheSharedVectors(t *testing.T) {
	var vectors []struct {
		Miles, RatePerMileCents float64
		ExpectedCents           int
	}
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/mileage.json")), &vectors))
	user := servertest.Start(t).CreateUser()

	for _, vector := range vectors {
		actual := createTrip(user, servertest.Object{"miles": vector.Miles, "ratePerMileCents": vector.RatePerMileCents})
		assert.Equal(t, vector.ExpectedCents, actual.AmountCents, "%+v", vector)
	}
}

func TestMileageAmount_IgnoresTheAmountInTheRequest(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	assert.Equal(t, 8040, createTrip(user, servertest.Object{"amountCents": 1}).AmountCents)
}

func TestMileage_RefusesMoreDecimalsThanItStores(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	putTrip(user, servertest.Object{"ratePerMileCents": 0.67}).AssertFieldError("ratePerMileCents")
	putTrip(user, servertest.Object{"miles": 1.005}).AssertFieldError("miles")
}

func TestMileage_HasNoDefaultRate(t *testing.T) {
	fields := servertest.Object{"date": "2027-01-04", "kind": "mileage", "miles": 120, "taxCategory": "Car"}

	servertest.Start(t).CreateUser().PutRecord("/expenses", uuid.New(), fields).AssertFieldError("ratePerMileCents")
}

func TestExpense_RequiresAnAmount(t *testing.T) {
	putTrip(servertest.Start(t).CreateUser(), servertest.Object{"kind": "expense"}).AssertFieldError("amountCents")
}

func TestDate_StaysOnDecember31InEveryTimeZone(t *testing.T) {
	server := servertest.Start(t)

	for _, timeZone := range []string{"Pacific/Pago_Pago", "America/Los_Angeles", "Pacific/Guam", "Pacific/Kiritimati"} {
		user := server.CreateUserWith(servertest.Profile{TimeZone: timeZone})
		assert.Equal(t, "2026-12-31", createTrip(user, nil).Date.String(), timeZone)
	}
}

func TestReceipt_MustBelongToTheCaller(t *testing.T) {
	server := servertest.Start(t)

	putTrip(server.CreateUser(), servertest.Object{"receiptFileId": uploadReceipt(server.CreateUser())}).AssertNotFound()
}

func TestReceipt_IsListedAmongTheDocumentsReferences(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	trip := createTrip(user, servertest.Object{"receiptFileId": uploadReceipt(user), "purpose": "Call shift"})

	actual := servertest.DecodeItems[document.DocumentReference](user.Get("/files/" + trip.ReceiptFileID.String() + "/references"))

	assert.Equal(t, []document.DocumentReference{{Kind: "expense", ID: trip.ID, Name: "Call shift"}}, actual)
}

func TestReceipt_CanBeDeletedWithoutLosingTheEntry(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	trip := createTrip(user, servertest.Object{"receiptFileId": uploadReceipt(user)})

	user.Delete("/files/" + trip.ReceiptFileID.String()).RequireSuccess()

	assert.Nil(t, servertest.Decode[expense.ExpenseEntry](user.Get("/expenses/"+trip.ID.String())).ReceiptFileID)
}
