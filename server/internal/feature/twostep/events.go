package twostep

import "capnora.app/server/internal/feature/account"

const settingsPath = "/two-step"

var (
	enabledEvent = account.SecurityEvent{
		AuditAction: "two_step.enabled", Path: settingsPath,
		Title: "Two-step sign-in is on", Body: "Signing in now also takes a code from your authenticator app.",
	}
	disabledEvent = account.SecurityEvent{
		AuditAction: "two_step.disabled", Path: settingsPath,
		Title: "Two-step sign-in is off", Body: "If this wasn’t you, change your password and turn it back on.",
	}
	recoveryCodesReplacedEvent = account.SecurityEvent{
		AuditAction: "two_step.recovery_codes_replaced", Path: settingsPath,
		Title: "You have new recovery codes", Body: "Your previous recovery codes no longer work.",
	}
	recoveryCodeUsedEvent = account.SecurityEvent{
		AuditAction: "two_step.recovery_code_used", Path: settingsPath,
		Title: "A recovery code was used", Body: "If this wasn’t you, change your password and get new recovery codes.",
	}
	lockedEvent = account.SecurityEvent{
		AuditAction: "two_step.locked", Path: settingsPath,
		Title: "Too many wrong two-step codes", Body: "For an hour, only a recovery code works. If this wasn’t you, change your password.",
	}
)
