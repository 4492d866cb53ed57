package push

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
)

// APNs refuses a provider token that is older than an hour, or replaced within 20 minutes.
const providerTokenLifetime = 45 * time.Minute

type apnsSender struct {
	settings config.APNs
	key      *ecdsa.PrivateKey
	clock    clock.Clock
	client   *http.Client

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

func newAPNsSender(settings config.APNs, clock clock.Clock) (*apnsSender, error) {
	if settings.KeyID == "" || settings.TeamID == "" {
		return nil, errors.New("APNS_KEY_FILE is set without APNS_KEY_ID or APNS_TEAM_ID")
	}
	key, err := jwt.ParseECPrivateKeyFromPEM([]byte(settings.Key))
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	// APNs speaks only HTTP/2. Pings detect a long-lived connection that was dropped silently.
	transport := &http.Transport{Protocols: new(http.Protocols), HTTP2: &http.HTTP2Config{SendPingTimeout: time.Minute}}
	transport.Protocols.SetHTTP2(true)
	transport.Protocols.SetUnencryptedHTTP2(true)
	return &apnsSender{settings: settings, key: key, clock: clock, client: &http.Client{Transport: transport, Timeout: requestTimeout}}, nil
}

func (s *apnsSender) Send(ctx context.Context, deviceToken string, message Message) error {
	providerToken, err := s.getProviderToken()
	if err != nil {
		return err
	}
	header := http.Header{
		"Authorization":    {"bearer " + providerToken},
		"Apns-Topic":       {s.settings.Topic},
		"Apns-Push-Type":   {"alert"},
		"Apns-Collapse-Id": {message.ID},
		"Apns-Expiration":  {strconv.FormatInt(s.clock.Now().Add(TimeToLive).Unix(), 10)},
	}
	// expo-notifications reads a remote notification's data from the key "body".
	payload := map[string]any{"aps": map[string]any{"alert": message.buildAlert(), "sound": "default"}, "body": message.Data}
	status, body, err := postJSON(ctx, s.client, s.settings.URL+"/3/device/"+url.PathEscape(deviceToken), header, payload)
	if err != nil || status == http.StatusOK {
		return err
	}
	var refusal struct{ Reason string }
	if err := json.Unmarshal(body, &refusal); err != nil {
		return fmt.Errorf("decode APNs reply with status %d: %w", status, err)
	}
	if status == http.StatusGone || refusal.Reason == "BadDeviceToken" {
		return ErrInvalidToken
	}
	return fmt.Errorf("send message %s to APNs: status %d, reason %q", message.ID, status, refusal.Reason)
}

func (s *apnsSender) getProviderToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.clock.Now()
	if now.Sub(s.issuedAt) < providerTokenLifetime {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: s.settings.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.settings.KeyID
	signed, err := token.SignedString(s.key)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	s.providerToken, s.issuedAt = signed, now
	return signed, nil
}
