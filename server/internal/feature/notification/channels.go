package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
)

// Channels says how an entry reaches its user besides the Inbox.
type Channels struct {
	Email bool
	// Push is also true for a phone that schedules its reminders locally.
	Push bool
}

// LoadChannels returns the channels that would deliver an entry of kind to userID now.
func LoadChannels(ctx context.Context, queries *db.Queries, userID uuid.UUID, kind string) (Channels, error) {
	recipient, err := loadRecipient(ctx, queries, userID)
	return selectChannels(recipient, kind), err
}

func (h *handler) GetNotificationSettings(ctx context.Context, _ GetNotificationSettingsRequestObject) (GetNotificationSettingsResponseObject, error) {
	recipient, err := loadRecipient(ctx, h.Database.Queries, authorization.GetUserID(ctx))
	return GetNotificationSettings200JSONResponse{EmailEnabled: recipient.EmailEnabled, PushEnabled: recipient.PushEnabled}, err
}

func (h *handler) PutNotificationSettings(ctx context.Context, request PutNotificationSettingsRequestObject) (PutNotificationSettingsResponseObject, error) {
	return PutNotificationSettings204Response{}, h.Database.UpsertNotificationSettings(ctx, db.UpsertNotificationSettingsParams{
		UserID: authorization.GetUserID(ctx), EmailEnabled: request.Body.EmailEnabled, PushEnabled: request.Body.PushEnabled,
	})
}

func loadRecipient(ctx context.Context, queries *db.Queries, userID uuid.UUID) (db.ListNotificationRecipientsRow, error) {
	recipients, err := queries.ListNotificationRecipients(ctx, []uuid.UUID{userID})
	return lo.FirstOrEmpty(recipients), err
}

func selectChannels(recipient db.ListNotificationRecipientsRow, kind string) Channels {
	canPush := recipient.PushEnabled && recipient.HasDevice
	return Channels{Email: recipient.EmailEnabled || kind == KindSecurity || (kind == KindReminder && !canPush), Push: canPush}
}
