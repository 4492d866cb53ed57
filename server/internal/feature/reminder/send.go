package reminder

import (
	"context"
	"fmt"
	"slices"
	"time"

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
	utcDate := calendar.GetDate(h.Clock.Now(), time.UTC)
	candidateIDs, err := h.Database.ListReminderCandidateIDs(ctx, db.ListReminderCandidateIDsParams{
		StandardDaysBefore: standardThresholds, EarliestExpiry: utcDate.AddDays(-catchUpDays),
		// No time zone is more than a day ahead of UTC.
		DueBy: utcDate.AddDays(1),
	})
	if err != nil {
		return err
	}
	var failures []error
	for ownerIDs := range slices.Chunk(candidateIDs, ownerBatchSize) {
		failures = append(failures, h.sendBatch(ctx, ownerIDs)...)
	}
	if len(failures) > 0 {
		return fmt.Errorf("send reminders: %d of %d users failed, first: %w", len(failures), len(candidateIDs), failures[0])
	}
	return nil
}

// sendBatch returns an error for each user who fails. After a failed transaction it retries the users one at a time,
// so that one user's failure does not withhold the reminders of the others.
func (h *handler) sendBatch(ctx context.Context, ownerIDs []uuid.UUID) (failures []error) {
	sendInTransaction := func(ownerIDs ...uuid.UUID) error {
		return h.Database.Transact(ctx, func(tx *db.Tx) error { return SendToOwners(ctx, tx, ownerIDs...) })
	}
	if sendInTransaction(ownerIDs...) == nil {
		return nil
	}
	for _, ownerID := range ownerIDs {
		if err := sendInTransaction(ownerID); err != nil {
			failures = append(failures, fmt.Errorf("user %s: %w", ownerID, err))
		}
	}
	return failures
}

// SendToOwners sends the reminders that are due at tx.Now to the users in ownerIDs.
func SendToOwners(ctx context.Context, tx *db.Tx, ownerIDs ...uuid.UUID) error {
	schedules, err := loadSchedules(ctx, tx.Queries, db.ListReminderSchedulesParams{
		OwnerIds: ownerIDs, EarliestExpiry: calendar.GetDate(tx.Now, time.UTC).AddDays(-catchUpDays),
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
