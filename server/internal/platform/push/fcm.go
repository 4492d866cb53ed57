package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"capnora.app/server/internal/platform/config"
)

const (
	messagingScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID names the notification channel that the app creates.
	androidChannelID = "default"
)

type fcmSender struct {
	url    string
	client *http.Client
}

type serviceAccount struct {
	ProjectID    string `json:"project_id"`
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURI     string `json:"token_uri"`
}

type fcmErrorDetail struct {
	ErrorCode       string
	FieldViolations []fcmFieldViolation
}

type fcmFieldViolation struct {
	Field string
}

func newFCMSender(settings config.FCM) (*fcmSender, error) {
	var account serviceAccount
	if err := json.Unmarshal([]byte(settings.ServiceAccount), &account); err != nil {
		return nil, fmt.Errorf("parse FCM_SERVICE_ACCOUNT_FILE: %w", err)
	}
	if slices.Contains([]string{account.ProjectID, account.ClientEmail, account.PrivateKey, account.TokenURI}, "") {
		return nil, errors.New("FCM_SERVICE_ACCOUNT_FILE lacks project_id, client_email, private_key or token_uri")
	}
	credentials := jwt.Config{
		Email: account.ClientEmail, PrivateKey: []byte(account.PrivateKey), PrivateKeyID: account.PrivateKeyID,
		TokenURL: account.TokenURI, Scopes: []string{messagingScope},
	}
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &fcmSender{url: settings.URL + "/v1/projects/" + account.ProjectID + "/messages:send", client: credentials.Client(ctx)}, nil
}

func (s *fcmSender) Send(ctx context.Context, deviceToken string, message Message) error {
	payload := map[string]any{"message": map[string]any{
		"token":        deviceToken,
		"notification": message.buildAlert(),
		"data":         message.Data,
		"android": map[string]any{
			"priority":     "HIGH",
			"ttl":          fmt.Sprintf("%.0fs", TimeToLive.Seconds()),
			"notification": map[string]string{"channel_id": androidChannelID, "tag": message.ID},
		},
	}}
	status, body, err := postJSON(ctx, s.client, s.url, http.Header{}, payload)
	if err != nil || status == http.StatusOK {
		return err
	}
	var refusal struct {
		Error struct{ Details []fcmErrorDetail }
	}
	if err := json.Unmarshal(body, &refusal); err != nil {
		return fmt.Errorf("decode FCM reply with status %d: %w", status, err)
	}
	if slices.ContainsFunc(refusal.Error.Details, fcmErrorDetail.rejectsToken) {
		return ErrInvalidToken
	}
	return fmt.Errorf("send message %s to FCM: status %d, details %+v", message.ID, status, refusal.Error.Details)
}

// rejectsToken tells a token's fault from a payload's, since FCM answers INVALID_ARGUMENT to both.
func (d fcmErrorDetail) rejectsToken() bool {
	return d.ErrorCode == "UNREGISTERED" || slices.Contains(d.FieldViolations, fcmFieldViolation{Field: "message.token"})
}
