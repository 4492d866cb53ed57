package processtest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

const password = "violet kettle orbit"

// startTwoServers returns the account's client of each server.
func (d *deployment) startTwoServers(account localapp.Account) (first, second client) {
	return d.startServer().createClient(account), d.startServer().createClient(account)
}

func TestTwoInstances_ShareSessions(t *testing.T) {
	d := createDeployment(t)
	account := d.createAccountWith(localapp.Profile{Password: password})
	first, second := d.startTwoServers(localapp.Account{})
	session := callAPI[struct{ AccessToken string }](first, http.MethodPost, "/auth/login", apiclient.Object{"email": account.Email, "password": password})
	first.AccessToken, second.AccessToken = session.AccessToken, session.AccessToken

	callAPI[any](second, http.MethodPost, "/auth/logout", nil)

	assert.Equal(t, http.StatusUnauthorized, first.getStatus(http.MethodGet, "/me", nil))
}

func TestTwoInstances_ShareLockouts(t *testing.T) {
	const maxPasswordFailures = 10
	d := createDeployment(t)
	account := d.createAccountWith(localapp.Profile{Password: password})
	first, second := d.startTwoServers(localapp.Account{})
	logIn := func(caller client, submittedPassword string) (status int) {
		return caller.getStatus(http.MethodPost, "/auth/login", apiclient.Object{"email": account.Email, "password": submittedPassword})
	}

	for range maxPasswordFailures / 2 {
		require.Equal(t, http.StatusUnauthorized, logIn(first, "wrong password"))
		require.Equal(t, http.StatusUnauthorized, logIn(second, "wrong password"))
	}

	assert.Equal(t, http.StatusTooManyRequests, logIn(first, password))
	assert.Equal(t, http.StatusTooManyRequests, logIn(second, password))
}

func TestTwoInstances_ShareLiveEvents(t *testing.T) {
	d := createDeployment(t)
	invitee, organizationPath := d.createAccount(), "/organizations/"+uuid.NewString()
	readTopic := d.startServer().createClient(invitee).subscribeToEvents()
	admin := d.startServer().createClient(d.createAccountWith(localapp.Profile{AccountType: "admin"}))
	callAPI[any](admin, http.MethodPut, organizationPath, apiclient.Object{"name": "Lakeside Anesthesia", "type": "group", "timeZone": "America/Chicago"})

	callAPI[any](admin, http.MethodPost, organizationPath+"/invitations", apiclient.Object{"emails": []string{invitee.Email}, "role": "member"})

	assert.Equal(t, "notifications", readTopic())
}

func TestTwoInstances_ShareFiles(t *testing.T) {
	d := createDeployment(t)
	first, second := d.startTwoServers(d.createAccount())

	documentID := first.uploadDocument(smallPDF)

	assert.Equal(t, smallPDF, second.downloadFile("/files/"+documentID.String()))
}

func TestTwoInstances_ShareJobs(t *testing.T) {
	d := createDeployment(t)
	account, first := d.createAccount(), d.startServer()
	d.startServer()
	d.smtpServer.SetAvailable(false)
	first.createClient(account).requestCode(account.Email)

	first.beginShutdown()
	first.waitForExit()
	d.smtpServer.SetAvailable(true)
	d.waitForJobs()

	assert.Equal(t, []string{account.Email}, d.listMailRecipients())
}

func TestTwoInstances_SendEachReminderOnce(t *testing.T) {
	// More than one instance has workers for, so that both run the job at the same time.
	const jobCount = 12
	d := createDeployment(t)
	expected := d.createDueReminders()
	unblock := d.blockWrites("reminders")
	d.startTwoServers(localapp.Account{})
	d.enqueueJobs(lo.Times(jobCount, func(int) river.JobArgs { return reminder.SendDueArgs{} })...)
	d.waitUntilBlocked("CreateReminders", 2)

	unblock()
	d.waitForJobs()

	assert.ElementsMatch(t, expected, d.listMailRecipients())
}

func TestTwoInstances_StartupLeavesTheJobsOfALiveInstanceRunning(t *testing.T) {
	d := createDeployment(t)
	d.createDueReminders()
	d.enqueueJobs(reminder.SendDueArgs{})
	unblock := d.blockWrites("reminders")
	d.startServer()
	d.waitUntilBlocked("CreateReminders", 1)

	d.startServer()
	unblock()
	d.waitForJobs()

	assert.Equal(t, 1, queryValue[int](d, "SELECT max(attempt) FROM river_job WHERE kind = $1", reminder.SendDueArgs{}.Kind()))
}
