package notification

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/push"
)

type sendPushArgs struct {
	NotificationID uuid.UUID `json:"notificationId"`
	SessionID      uuid.UUID `json:"sessionId"`
}

func (sendPushArgs) Kind() string                 { return "send_notification_push" }
func (sendPushArgs) InsertOpts() river.InsertOpts { return deliveryOptions }

func (h *handler) sendPush(ctx context.Context, args sendPushArgs) error {
	delivery, err := h.Database.GetPushDelivery(ctx, db.GetPushDeliveryParams{
		NotificationID: args.NotificationID, SessionID: args.SessionID, CreatedAfter: h.Clock.Now().Add(-push.TimeToLive),
	})
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	sender, isConfigured := h.PushSenders[delivery.Platform]
	if !isConfigured {
		return h.unregisterDevice(ctx, delivery)
	}
	err = sender.Send(ctx, *delivery.Token, buildPushMessage(delivery.Notification))
	if errors.Is(err, push.ErrInvalidToken) {
		return h.unregisterDevice(ctx, delivery)
	}
	if throttled, ok := errors.AsType[push.ThrottledError](err); ok {
		return river.JobSnooze(throttled.RetryAfter)
	}
	return err
}

// unregisterDevice removes a device that cannot be reached, and emails a reminder that it was the only channel for.
func (h *handler) unregisterDevice(ctx context.Context, delivery db.GetPushDeliveryRow) error {
	entry := delivery.Notification
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if err := tx.AcquireLock(ctx, "push_devices:"+entry.UserID.String()); err != nil {
			return err
		}
		before, err := LoadChannels(ctx, tx.Queries, entry.UserID, entry.Kind)
		if err != nil {
			return err
		}
		if err := tx.DeletePushDeviceByToken(ctx, delivery.Token); err != nil {
			return err
		}
		after, err := LoadChannels(ctx, tx.Queries, entry.UserID, entry.Kind)
		if err != nil || before.Email || !after.Email {
			return err
		}
		ids, err := tx.ListSimultaneousNotificationIDs(ctx, db.ListSimultaneousNotificationIDsParams{
			UserID: entry.UserID, Kind: entry.Kind, CreatedAt: entry.CreatedAt,
		})
		if err != nil {
			return err
		}
		return tx.EnqueueJobs(ctx, sendEmailArgs{NotificationIDs: ids})
	})
}

func buildPushMessage(entry db.Notification) push.Message {
	data := map[string]string{"notificationId": entry.ID.String(), "path": entry.Path}
	if entry.OrganizationID != nil {
		data["organizationId"] = entry.OrganizationID.String()
	}
	return push.Message{ID: entry.ID.String(), Title: entry.Title, Body: entry.Body, Data: data}
}
