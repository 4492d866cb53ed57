package reminder

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/notification"
	"capnora.app/server/internal/platform/calendar"
)

// ownerBatchSize is the number of users in one transaction. A user is never split, so their reminders share an email.
const ownerBatchSize = 500

// SendDueArgs is the periodic job that sends every reminder that is due. Concurrent runs send each one once.
type SendDueArgs struct{}

// Kind implements river.JobArgs.
func (SendDueArgs) Kind() string { return "send_due_reminders" }

func (h *handler) sendDueReminders(ctx context.Context, _ SendDueArgs) error {
	var lastOwnerID uuid.UUID
	for {
		ownerIDs, err := h.Database.ListActiveUserIDs(ctx, db.ListActiveUserIDsParams{AfterID: lastOwnerID, RowLimit: ownerBatchSize})
		if err != nil || len(ownerIDs) == 0 {
			return err
		}
		lastOwnerID = ownerIDs[len(ownerIDs)-1]
		if err := h.Database.Transact(ctx, func(tx *db.Tx) error { return SendToOwners(ctx, tx, ownerIDs[0], lastOwnerID) }); err != nil {
			return err
		}
	}
}

// SendToOwners sends the reminders that are due at tx.Now to the users in an inclusive range of ids.
func SendToOwners(ctx context.Context, tx *db.Tx, firstOwnerID, lastOwnerID uuid.UUID) error {
	utcDate := calendar.NewDate(tx.Now.Date())
	schedules, err := loadSchedules(ctx, tx.Queries, db.ListReminderSchedulesParams{
		FirstOwnerID: firstOwnerID, LastOwnerID: lastOwnerID, EarliestExpiry: utcDate.AddDays(-catchUpDays),
		// No time zone is more than a day ahead of UTC.
		DueBy: new(utcDate.AddDays(1)),
	})
	if err != nil {
		return err
	}
	params := db.CreateRemindersParams{Now: tx.Now}
	entries := map[uuid.UUID]notification.Entry{}
	for _, current := range schedules {
		if threshold, isDue := current.findDueThreshold(tx.Now); isDue {
			params.CredentialIds = append(params.CredentialIds, current.CredentialID)
			params.ExpiryDates = append(params.ExpiryDates, current.ExpiresOn)
			params.DaysBefore = append(params.DaysBefore, threshold)
			entries[current.CredentialID] = current.buildEntry(current.countDaysLeft(tx.Now))
		}
	}
	insertedIDs, err := tx.CreateReminders(ctx, params)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, lo.Map(insertedIDs, func(id uuid.UUID, _ int) notification.Entry { return entries[id] })...)
}
