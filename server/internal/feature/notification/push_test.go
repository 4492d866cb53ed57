package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/push/pushtest"
	"capnora.app/server/internal/servertest"
)

var unregisteredRefusal = &pushtest.Refusal{Status: http.StatusGone, Body: `{"reason": "Unregistered"}`}

// pushFixture has one user with a registered iPhone.
type pushFixture struct {
	server  *servertest.Server
	service *pushtest.FakeService
	user    *servertest.Client
}

func startWithPhone(t *testing.T) pushFixture {
	service := pushtest.Start(t)
	server := servertest.StartWithEnvironment(t, service.Environment)
	user := server.CreateUser()
	registerPhone(user)
	return pushFixture{server: server, service: service, user: user}
}

func (f pushFixture) sendReminder(t *testing.T) {
	createEntries(t, f.server, buildEntry(f.user, "ACLS expires today"))
}

func registerPhone(user *servertest.Client) {
	user.Put("/me/push-device", servertest.Object{"platform": "ios", "token": "0a1b2c"}).RequireSuccess()
}

func setChannels(user *servertest.Client, channels notification.Channels) {
	user.Put("/me/notification-settings", servertest.Object{"emailEnabled": channels.Email, "pushEnabled": channels.Push}).RequireSuccess()
}

func getRegistration(user *servertest.Client) notification.PushRegistration {
	return servertest.Decode[notification.PushRegistration](user.Get("/me/push-device"))
}

func TestRegistration_SupportsNoPlatformByDefault(t *testing.T) {
	assert.Empty(t, getRegistration(servertest.Start(t).CreateUser()).SupportedPlatforms)
}

func TestRegistration_RefusesATokenWithASlash(t *testing.T) {
	user := servertest.Start(t).CreateUser()

	user.Put("/me/push-device", servertest.Object{"platform": "ios", "token": "0a/1b"}).AssertFieldError("token")
}

func TestPush_CarriesThePathToOpen(t *testing.T) {
	fixture := startWithPhone(t)

	fixture.sendReminder(t)

	require.Len(t, fixture.service.ListAccepted(), 1)
	assert.Contains(t, fixture.service.ListAccepted()[0].Body, `"path":"/credentials/1"`)
}

func TestPush_Stops(t *testing.T) {
	for name, arrange := range map[string]func(pushFixture){
		"after sign-out":                   func(f pushFixture) { f.user.Post("/auth/logout", nil).RequireSuccess() },
		"when push is off":                 func(f pushFixture) { setChannels(f.user, notification.Channels{Email: true}) },
		"when the permission is withdrawn": func(f pushFixture) { f.user.Delete("/me/push-device").RequireSuccess() },
		"when another user has the phone":  func(f pushFixture) { registerPhone(f.server.CreateUser()) },
		"when the phone schedules locally": func(f pushFixture) {
			f.user.Put("/me/push-device", servertest.Object{"platform": "ios"}).RequireSuccess()
		},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := startWithPhone(t)
			arrange(fixture)

			fixture.sendReminder(t)

			assert.Empty(t, fixture.service.ListAccepted())
		})
	}
}

func TestPush_DropsAnInvalidToken(t *testing.T) {
	fixture := startWithPhone(t)
	fixture.service.SetRefusal(unregisteredRefusal)

	fixture.sendReminder(t)

	assert.Nil(t, getRegistration(fixture.user).Device)
}

func TestPush_ReplacesEmailWhenEmailIsOff(t *testing.T) {
	fixture := startWithPhone(t)
	setChannels(fixture.user, notification.Channels{Push: true})

	fixture.sendReminder(t)

	assert.Empty(t, fixture.server.Mailbox.ListMessages())
}

func TestPush_FallsBackToOneEmailWhenTheOnlyTokenIsInvalid(t *testing.T) {
	fixture := startWithPhone(t)
	setChannels(fixture.user, notification.Channels{Push: true})
	fixture.service.SetRefusal(unregisteredRefusal)

	createEntries(t, fixture.server, buildEntry(fixture.user, "ACLS expires today"), buildEntry(fixture.user, "BLS expires today"))

	require.Len(t, fixture.server.Mailbox.ListMessages(), 1)
	assert.Len(t, fixture.server.Mailbox.ListMessages()[0].Rows, 2)
}

func TestPush_RetriesAfterThrottling(t *testing.T) {
	fixture := startWithPhone(t)
	fixture.service.SetRefusal(&pushtest.Refusal{Status: http.StatusTooManyRequests, Body: `{"reason": "TooManyRequests"}`})
	fixture.sendReminder(t)
	fixture.service.SetRefusal(nil)

	fixture.server.ExecSQL("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE state = 'scheduled'")
	fixture.server.RunJobs()

	assert.Len(t, fixture.service.ListAccepted(), 1)
}
