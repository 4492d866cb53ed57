// Package push owns delivery to phones, straight to APNs and FCM.
package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"time"

	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/text"
)

// TimeToLive is how long a message waits for a phone that is offline.
const TimeToLive = 3 * 24 * time.Hour

const (
	requestTimeout = 30 * time.Second
	// minRetryDelay is the least that FCM allows after QUOTA_EXCEEDED.
	minRetryDelay = time.Minute
	maxReplyBytes = 64 << 10
	// These lengths keep a payload under the 4,096 bytes of both services, even when every character is escaped.
	maxTitleLength = 240
	maxBodyLength  = 300
)

// ErrInvalidToken means that no message will reach the device token again.
var ErrInvalidToken = errors.New("device token is not registered")

// ThrottledError means that the service asked for the message to be sent later.
type ThrottledError struct {
	RetryAfter time.Duration
}

func (e ThrottledError) Error() string {
	return fmt.Sprintf("push service is throttling: retry after %s", e.RetryAfter)
}

// Message is one visible notification.
type Message struct {
	// ID makes a repeated delivery replace the first on the phone.
	ID    string
	Title string
	Body  string
	// Data reaches the app when the user taps the notification.
	Data map[string]string
}

// Sender delivers to the devices of one platform.
type Sender interface {
	Send(ctx context.Context, deviceToken string, message Message) error
}

// NewSenders returns a Sender for each configured platform, keyed "ios" or "android".
func NewSenders(settings config.Config, clock clock.Clock) (senders map[string]Sender, err error) {
	senders = map[string]Sender{}
	if settings.APNs.Key != "" {
		if senders["ios"], err = newAPNsSender(settings.APNs, clock); err != nil {
			return nil, err
		}
	}
	if settings.FCM.ServiceAccount != "" {
		if senders["android"], err = newFCMSender(settings.FCM); err != nil {
			return nil, err
		}
	}
	return senders, nil
}

func (m Message) buildAlert() map[string]string {
	return map[string]string{"title": text.Truncate(m.Title, maxTitleLength), "body": text.Truncate(m.Body, maxBodyLength)}
}

// postJSON returns the reply, or a ThrottledError for the statuses by which both services ask for a delay.
func postJSON(ctx context.Context, client *http.Client, url string, header http.Header, payload any) (status int, body []byte, err error) {
	content, err := json.Marshal(payload)
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(content))
	if err != nil {
		return 0, nil, err
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")
	response, err := client.Do(request)
	if err != nil {
		// The outer error quotes the URL, which holds the device token for APNs.
		return 0, nil, fmt.Errorf("post to %s: %w", request.URL.Host, errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusTooManyRequests || response.StatusCode == http.StatusServiceUnavailable {
		return 0, nil, ThrottledError{RetryAfter: parseRetryAfter(response.Header)}
	}
	body, err = io.ReadAll(io.LimitReader(response.Body, maxReplyBytes))
	return response.StatusCode, body, err
}

func parseRetryAfter(header http.Header) time.Duration {
	seconds, err := strconv.Atoi(header.Get("Retry-After"))
	if err != nil {
		return minRetryDelay
	}
	return max(time.Duration(seconds)*time.Second, minRetryDelay)
}
