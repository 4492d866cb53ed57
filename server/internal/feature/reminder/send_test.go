package reminder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/servertest"
)

// getChicagoTime returns an hour of the day that is dayIndex days after the start of the test.
func getChicagoTime(dayIndex, hour int) time.Time {
	year, month, day := servertest.StartDate.AddDays(dayIndex).Time().Date()
	return time.Date(year, month, day, hour, 0, 0, 0, lo.Must(calendar.LoadLocation("America/Chicago")))
}

// runJobsAt returns the subjects of the emails that the run sends.
func runJobsAt(server *servertest.Server, dayIndex, hour int) []string {
	earlierCount := len(server.Mailbox.ListMessages())
	server.Clock.Set(getChicagoTime(dayIndex, hour))
	server.RunPeriodicJobs()
	return lo.Map(lo.DropRight(server.Mailbox.ListMessages(), earlierCount), func(message mail.Message, _ int) string { return message.Subject })
}

func TestSend_DependsOnTheOwnersTime(t *testing.T) {
	for name, test := range map[string]struct {
		dayIndex, hour int
		expected       []string
	}{
		"nothing for a threshold that was past at creation": {1, 8, nil},
		"nothing before the morning":                        {15, 7, nil},
		"the threshold in the morning":                      {15, 8, []string{"ACLS expires in 30 days"}},
		"nothing late at night":                             {15, 21, nil},
		"only the most urgent of two missed thresholds":     {40, 8, []string{"ACLS expires in 5 days"}},
		"a missed expiry day":                               {47, 8, []string{"ACLS expired 2 days ago"}},
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			server.CreateUser().CreateCredential(buildExpiry(45))

			assert.ElementsMatch(t, test.expected, runJobsAt(server, test.dayIndex, test.hour))
		})
	}
}

func TestSend_UsesTheMorningOfATimeZoneAheadOfUTC(t *testing.T) {
	server := servertest.Start(t)
	server.CreateUserWith(servertest.Profile{TimeZone: "Pacific/Guam"}).CreateCredential(buildExpiry(100))

	assert.Equal(t, []string{"ACLS expires in 90 days"}, runJobsAt(server, 9, 16))
}

func TestSend_CombinesRemindersThatAreDueTogether(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	user.CreateCredential(buildExpiry(31))
	user.CreateCredential(buildExpiry(8))

	assert.Equal(t, []string{"2 credentials need renewing"}, runJobsAt(server, 1, 8))
}

func TestSend_OmitsTheCredentialNumber(t *testing.T) {
	server := servertest.Start(t)
	server.CreateUser().CreateCredential(lo.Assign(buildExpiry(31), servertest.Object{"number": "AP1048213"}))

	assert.Len(t, runJobsAt(server, 1, 8), 1)

	assert.NotContains(t, server.DumpTable("notifications"), "AP1048213")
}

func TestSend_SkipsAnArchivedCredential(t *testing.T) {
	server := servertest.Start(t)
	server.CreateUser().CreateCredential(lo.Assign(buildExpiry(31), servertest.Object{"archived": true}))

	assert.Empty(t, runJobsAt(server, 1, 8))
}

func TestSend_SkipsADeletedAccount(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUserWith(servertest.Profile{Password: "correct horse"})
	user.CreateCredential(buildExpiry(31))
	user.Send(http.MethodDelete, "/me", servertest.Object{"password": "correct horse"}).RequireSuccess()

	assert.Equal(t, []string{"Your Capnora account is deleted"}, runJobsAt(server, 1, 8))
}

func TestSend_ReachesOtherUsersWhenOneFails(t *testing.T) {
	server := servertest.Start(t)
	failingUser, otherUser := server.CreateUser(), server.CreateUser()
	failingUser.CreateCredential(buildExpiry(31))
	otherUser.CreateCredential(buildExpiry(31))
	server.ExecSQL("UPDATE users SET time_zone = 'Unknown/Zone' WHERE id = $1", failingUser.User.ID)
	server.Clock.Set(getChicagoTime(1, 8))
	require.NoError(t, server.Database.Transact(t.Context(), func(tx *db.Tx) error { return tx.EnqueueJobs(t.Context(), reminder.SendDueArgs{}) }))

	err := server.Instance.RunJobs(t.Context())

	require.ErrorContains(t, err, failingUser.User.ID.String())
	assert.Contains(t, server.DumpTable("notifications"), otherUser.User.ID.String())
}

func TestSend_HonorsAnExtraThresholdBefore90Days(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	user.CreateCredential(buildExpiry(181))
	putExtraThresholds(user, 180).RequireSuccess()

	assert.Equal(t, []string{"ACLS expires in 180 days"}, runJobsAt(server, 1, 8))
}

func TestSend_SkipsAnExtraThresholdThatWasPastWhenAdded(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	user.CreateCredential(buildExpiry(181))
	server.Clock.Set(getChicagoTime(10, 12))
	putExtraThresholds(user, 180).RequireSuccess()

	assert.Empty(t, runJobsAt(server, 11, 8))
}

func TestSend_CatchesUpAfterAnEditDuringAnOutage(t *testing.T) {
	server := servertest.Start(t)
	user := server.CreateUser()
	id := user.CreateCredential(buildExpiry(31)).ID
	runJobsAt(server, 1, 8)
	server.Clock.Set(getChicagoTime(25, 12))
	user.PutCredential(id, lo.Assign(buildExpiry(31), servertest.Object{"issuer": "AHA"})).RequireSuccess()

	assert.Equal(t, []string{"ACLS expires in 5 days"}, runJobsAt(server, 26, 8))
}
