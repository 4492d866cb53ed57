package credential

import (
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/calendar"
)

// StatusBasis holds what a status depends on besides the expiry date.
type StatusBasis struct {
	// Today is the date in the owner's time zone.
	Today        calendar.Date
	LeadTimeDays int
}

// ComputeStatus returns expiring from LeadTimeDays before expiresOn through that day.
// The app's copy of this rule is checked against the same testdata/status.json.
func ComputeStatus(expiresOn *calendar.Date, basis StatusBasis) apitypes.CredentialStatus {
	switch {
	case expiresOn == nil || expiresOn.DaysSince(basis.Today) > basis.LeadTimeDays:
		return apitypes.CredentialStatusValid
	case expiresOn.Before(basis.Today):
		return apitypes.CredentialStatusExpired
	default:
		return apitypes.CredentialStatusExpiring
	}
}
