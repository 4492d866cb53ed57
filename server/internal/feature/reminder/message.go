package reminder

import (
	"fmt"

	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/text"
)

// buildEntry words the reminder for the day on which daysLeft days remain. It never includes the credential's number.
func (s schedule) buildEntry(daysLeft int) notification.Entry {
	name := s.Title
	if s.State != nil {
		name += " (" + *s.State + ")"
	}
	body := fmt.Sprintf("Renew by %s, then add the new copy to your wallet.", s.ExpiresOn.FormatForDisplay())
	if daysLeft <= 0 {
		body = "Already renewed? Add the new copy so that your packets stay current."
	}
	return notification.Entry{
		UserID: s.OwnerID, Kind: notification.KindReminder, Title: name + " " + describeExpiry(daysLeft), Body: body,
		Path: "/credentials/" + s.CredentialID.String(),
	}
}

func describeExpiry(daysLeft int) string {
	switch {
	case daysLeft < 0:
		return "expired " + text.FormatCount(-daysLeft, "day") + " ago"
	case daysLeft == 0:
		return "expires today"
	default:
		return "expires in " + text.FormatCount(daysLeft, "day")
	}
}
