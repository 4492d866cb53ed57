package seed

import (
	"net/http"
	"time"

	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/reminder"
	"capnora.app/server/internal/servertest/localapp"
)

const (
	reminderHistoryDays = 65
	unreadHistoryDays   = 10
	// centralMorningOffset is 8 AM in Chicago in winter, and 9 AM in summer, as a time of day in UTC.
	centralMorningOffset = 14 * time.Hour
)

// createReminderHistory fills the sample Inboxes by running the reminder job for each past morning.
func (s *seeder) createReminderHistory() {
	for _, account := range []localapp.Account{s.accounts[providerEmail], s.accounts[traineeEmail]} {
		firstDay := s.today.AddDays(-reminderHistoryDays)
		lo.Must(s.instance.Database.Pool.Exec(s.ctx, "UPDATE credentials SET updated_at = $1 WHERE owner_id = $2", firstDay.Time(), account.ID))
		lo.Must(s.instance.Database.Pool.Exec(s.ctx, "UPDATE sessions SET device_name = 'iPad Air' WHERE user_id = $1", account.ID))
		for day := firstDay; day.Before(s.today); day = day.AddDays(1) {
			lo.Must0(s.instance.Database.Transact(s.ctx, func(tx *db.Tx) error {
				tx.Now = day.Time().Add(centralMorningOffset)
				return reminder.SendToOwners(s.ctx, tx, account.ID)
			}))
			if s.today.DaysSince(day) == unreadHistoryDays {
				s.sendRequest(account, http.MethodPost, "/notifications/read", nil)
			}
		}
	}
}
