package push_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/push"
	"capnora.app/server/internal/platform/push/pushtest"
	"capnora.app/server/internal/servertest"
)

var message = push.Message{ID: "entry-1", Title: "ACLS expires today", Body: "Renew it.", Data: map[string]string{"path": "/credentials/1"}}

type fixture struct {
	*pushtest.FakeService
	senders map[string]push.Sender
	clock   *servertest.FakeClock
}

func startSenders(t *testing.T) fixture {
	service, fakeClock := pushtest.Start(t), &servertest.FakeClock{}
	var settings config.Config
	require.NoError(t, env.ParseWithOptions(&settings.APNs, env.Options{Environment: service.Environment, Prefix: "APNS_"}))
	require.NoError(t, env.ParseWithOptions(&settings.FCM, env.Options{Environment: service.Environment, Prefix: "FCM_"}))
	senders, err := push.NewSenders(settings, fakeClock)
	require.NoError(t, err)
	return fixture{FakeService: service, senders: senders, clock: fakeClock}
}

func (f fixture) sendMessage(t *testing.T, platform string, message push.Message) pushtest.Request {
	require.NoError(t, f.senders[platform].Send(t.Context(), "0a1b2c", message))
	accepted := f.ListAccepted()
	return accepted[len(accepted)-1]
}

func TestAPNs_AddressesAnAlertToTheDeviceAndApp(t *testing.T) {
	request := startSenders(t).sendMessage(t, "ios", message)

	actual := []string{request.Path, request.Header.Get("Apns-Topic"), request.Header.Get("Apns-Push-Type")}
	assert.Equal(t, []string{"/3/device/0a1b2c", "app.capnora.mobile", "alert"}, actual)
}

func TestAPNs_EncodesThePayload(t *testing.T) {
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "ACLS expires today", "body": "Renew it."}, "sound": "default"},
		"body": {"path": "/credentials/1"}
	}`, startSenders(t).sendMessage(t, "ios", message).Body)
}

func TestAPNs_ReplacesItsProviderTokenBetween20And60Minutes(t *testing.T) {
	for age, isReplaced := range map[time.Duration]bool{20 * time.Minute: false, 59 * time.Minute: true} {
		f := startSenders(t)
		first := f.sendMessage(t, "ios", message).Header.Get("Authorization")
		f.clock.Advance(age)

		assert.Equal(t, isReplaced, f.sendMessage(t, "ios", message).Header.Get("Authorization") != first, age)
	}
}

func TestFCM_EncodesTheMessage(t *testing.T) {
	assert.JSONEq(t, `{"message": {
		"token": "0a1b2c",
		"notification": {"title": "ACLS expires today", "body": "Renew it."},
		"data": {"path": "/credentials/1"},
		"android": {"priority": "HIGH", "ttl": "259200s", "notification": {"channel_id": "default", "tag": "entry-1"}}
	}}`, startSenders(t).sendMessage(t, "android", message).Body)
}

func TestSend_KeepsLongTextWithinThePayloadLimit(t *testing.T) {
	longText := strings.Repeat("<", 5000)

	request := startSenders(t).sendMessage(t, "ios", push.Message{Title: longText, Body: longText})

	assert.Less(t, len(request.Body), 4096)
}

func TestSend_ClassifiesRefusals(t *testing.T) {
	for name, test := range map[string]struct {
		platform string
		refusal  pushtest.Refusal
		expected error
	}{
		"APNs Unregistered":    {"ios", pushtest.Refusal{Status: 410, Body: `{"reason": "Unregistered"}`}, push.ErrInvalidToken},
		"APNs BadDeviceToken":  {"ios", pushtest.Refusal{Status: 400, Body: `{"reason": "BadDeviceToken"}`}, push.ErrInvalidToken},
		"APNs TooManyRequests": {"ios", pushtest.Refusal{Status: 429}, push.ThrottledError{RetryAfter: time.Minute}},
		"FCM UNAVAILABLE":      {"android", pushtest.Refusal{Status: 503, RetryAfter: "120"}, push.ThrottledError{RetryAfter: 2 * time.Minute}},
		"FCM UNREGISTERED": {
			"android", pushtest.Refusal{Status: 404, Body: `{"error": {"details": [{"errorCode": "UNREGISTERED"}]}}`}, push.ErrInvalidToken,
		},
		"FCM malformed token": {
			"android", pushtest.Refusal{Status: 400, Body: `{"error": {"details": [{"fieldViolations": [{"field": "message.token"}]}]}}`}, push.ErrInvalidToken,
		},
	} {
		t.Run(name, func(t *testing.T) {
			f := startSenders(t)
			f.SetRefusal(&test.refusal)

			assert.Equal(t, test.expected, f.senders[test.platform].Send(t.Context(), "0a1b2c", message))
		})
	}
}

func TestFCM_DoesNotBlameTheTokenForAnInvalidPayload(t *testing.T) {
	f := startSenders(t)
	f.SetRefusal(&pushtest.Refusal{Status: http.StatusBadRequest, Body: `{"error": {"details": [{"errorCode": "INVALID_ARGUMENT"}]}}`})

	assert.ErrorContains(t, f.senders["android"].Send(t.Context(), "0a1b2c", message), "INVALID_ARGUMENT")
}

func TestNewSenders_NamesAMissingSetting(t *testing.T) {
	_, err := push.NewSenders(config.Config{APNs: config.APNs{Key: "key"}}, &servertest.FakeClock{})

	assert.ErrorContains(t, err, "APNS_KEY_ID")
}
