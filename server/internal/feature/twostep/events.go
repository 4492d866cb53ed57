package twostep

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
)

// securityEvent is a change that the account's owner is told about, in case someone else made it.
type securityEvent struct {
	action string
	title  string
	body   string
}

var (
	enabledEvent = securityEvent{
		"two_step.enabled", "Two-step sign-in is on", "Signing in now also takes a code from your authenticator app.",
	}
	disabledEvent = securityEvent{
		"two_step.disabled", "Two-step sign-in is off", "If this wasn’t you, change your password and turn it back on.",
	}
	recoveryCodesReplacedEvent = securityEvent{
		"two_step.recovery_codes_replaced", "You have new recovery codes", "Your previous recovery codes no longer work.",
	}
	recoveryCodeUsedEvent = securityEvent{
		"two_step.recovery_code_used", "A recovery code was used", "If this wasn’t you, change your password and get new recovery codes.",
	}
	lockedEvent = securityEvent{
		"two_step.locked", "Too many wrong two-step codes", "We paused new tries for an hour. If this wasn’t you, change your password.",
	}
)

func recordEvent(ctx context.Context, tx *db.Tx, userID uuid.UUID, event securityEvent) error {
	if err := audit.RecordOwnAction(ctx, tx, userID, event.action, userID); err != nil {
		return err
	}
	return notification.Create(ctx, tx, notification.Entry{UserID: userID, Kind: "security", Title: event.title, Body: event.body, Path: "/two-step"})
}
