package processtest

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"capnora.app/server/internal/feature/reminder"
)

func TestSMTPOutage_DeliversASignInCodeAfterRecovery(t *testing.T) {
	d := createDeployment(t)
	account := d.createAccount()
	d.smtpServer.SetAvailable(false)
	d.startServer().createClient(account).requestCode(account.Email)
	d.waitForJobFailure("send_code")

	d.smtpServer.SetAvailable(true)
	d.waitForJobs()

	assert.Equal(t, []string{account.Email}, d.listMailRecipients())
}

func TestSMTPOutage_DeliversEachReminderOnceAfterRecovery(t *testing.T) {
	d := createDeployment(t)
	expected := d.createDueReminders()
	d.enqueueJobs(reminder.SendDueArgs{})
	d.smtpServer.SetAvailable(false)
	d.startServer()
	d.waitForJobFailure("send_notification_email")

	d.smtpServer.SetAvailable(true)
	d.waitForJobs()

	assert.ElementsMatch(t, expected, d.listMailRecipients())
}
