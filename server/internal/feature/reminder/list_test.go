package reminder_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/servertest"
)

func buildExpiry(dayCount int) servertest.Object {
	return servertest.Object{"expiresOn": servertest.StartDate.AddDays(dayCount)}
}

func listReminders(user *servertest.Client, query string) []reminder.Reminder {
	return servertest.DecodeItems[reminder.Reminder](user.Get("/reminders" + query))
}

func listSendDates(user *servertest.Client, credentialID uuid.UUID) []string {
	return lo.Map(listReminders(user, "?credentialId="+credentialID.String()), func(item reminder.Reminder, _ int) string { return item.SendOn.String() })
}

func putExtraThresholds(user *servertest.Client, thresholds ...int) servertest.Response {
	return user.Put("/me/reminder-settings", servertest.Object{"extraDaysBefore": thresholds})
}

func TestList_SkipsThresholdsThatArePast(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	actual := listSendDates(user, user.CreateCredential(buildExpiry(45)).ID)

	assert.Equal(t, []string{"2027-01-24", "2027-02-16", "2027-02-23"}, actual)
}

func TestList_FollowsAnEditedExpiryDate(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	id := user.CreateCredential(buildExpiry(45)).ID

	user.PutCredential(id, buildExpiry(10)).RequireSuccess()

	assert.Equal(t, []string{"2027-01-12", "2027-01-19"}, listSendDates(user, id))
}

func TestList_AddsEachExtraThresholdOnce(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	putExtraThresholds(user, 1, 7).RequireSuccess()

	assert.Equal(t, []string{"2027-01-12", "2027-01-18", "2027-01-19"}, listSendDates(user, user.CreateCredential(buildExpiry(10)).ID))
}

func TestList_IsEmptyForACredentialThatNeverExpires(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	assert.Empty(t, listSendDates(user, user.CreateCredential(nil).ID))
}

func TestList_KeepsTheMorningAcrossDaylightSavingTime(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.CreateCredential(servertest.Object{"expiresOn": "2027-03-14"})

	assert.Equal(t, time.Date(2027, time.March, 14, 13, 0, 0, 0, time.UTC), lo.LastOrEmpty(listReminders(user, "")).SendAt)
}

func TestList_OffersPushRemindersToAPhoneThatSchedulesLocally(t *testing.T) {
	user := servertest.Start(t).CreateUser()
	user.CreateCredential(buildExpiry(45))
	user.Put("/me/push-device", servertest.Object{"platform": "ios"}).RequireSuccess()

	actual := lo.Map(listReminders(user, "?channel=push&limit=2"), func(item reminder.Reminder, _ int) string { return item.Title })

	assert.Equal(t, []string{"ACLS expires in 30 days", "ACLS expires in 7 days"}, actual)
}

func TestList_HidesAnotherUsersCredential(t *testing.T) {
	server := servertest.Start(t)
	id := server.CreateUser().CreateCredential(buildExpiry(45)).ID

	server.CreateUser().Get("/reminders?credentialId=" + id.String()).AssertNotFound()
}

func TestSettings_RefuseAThresholdOverAYear(t *testing.T) {
	putExtraThresholds(servertest.Start(t).CreateUser(), 366).AssertFieldError("extraDaysBefore.0")
}
