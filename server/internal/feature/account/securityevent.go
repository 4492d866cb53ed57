package account

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

// SecurityEvent is a change that the account's owner is told about, in case someone else made it.
type SecurityEvent struct {
	AuditAction string
	Title       string
	Body        string
	// Path is the deep link to the setting concerned.
	Path string
}

// RecordSecurityEvent audits event and notifies the user.
func RecordSecurityEvent(ctx context.Context, tx *db.Tx, userID uuid.UUID, event SecurityEvent) error {
	if err := audit.RecordOwnAction(ctx, tx, userID, event.AuditAction, userID); err != nil {
		return err
	}
	return notification.Create(ctx, tx, notification.Entry{
		UserID: userID, Kind: notification.KindSecurity, Title: event.Title, Body: event.Body, Path: event.Path,
	})
}
