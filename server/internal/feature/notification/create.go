package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
)

const (
	// KindReminder is the kind of an expiry reminder, which is emailed whenever no phone can show it.
	KindReminder = "reminder"
	// KindSecurity is always emailed, because whoever holds a session can turn the channels off.
	KindSecurity = "security"
)

// Entry is one Inbox entry for one user.
type Entry struct {
	UserID uuid.UUID
	// Kind is a snake_case name, such as "invitation". The app chooses the icon by it.
	Kind string
	// Title and Body appear on lock screens and in email, so they hold no credential number or message text.
	Title string
	Body  string
	// Path is the app's deep link to the related screen, such as "/credentials/{id}".
	Path string
	// OrganizationID lists the entry in that organization's admin workspace instead of the personal one.
	OrganizationID *uuid.UUID
	// SubjectID is the user, other than UserID, whom Title or Body names. The entry is purged with that user.
	SubjectID *uuid.UUID
	// SkipEmail is for a feature that sends an email of its own.
	SkipEmail bool
}

type storedEntry struct {
	Entry
	id uuid.UUID
}

// Create adds entries to their users' Inboxes and enqueues their delivery, in three queries for any number of entries.
// The entries of one call for one user share one email.
func Create(ctx context.Context, tx *db.Tx, entries ...Entry) error {
	if len(entries) == 0 {
		return nil
	}
	stored := lo.Map(entries, func(entry Entry, _ int) storedEntry { return storedEntry{Entry: entry, id: uuid.New()} })
	if err := insertEntries(ctx, tx, stored); err != nil {
		return fmt.Errorf("insert %d notifications of kind %s: %w", len(entries), entries[0].Kind, err)
	}
	entriesByUser := lo.GroupBy(stored, func(entry storedEntry) uuid.UUID { return entry.UserID })
	recipients, err := tx.ListNotificationRecipients(ctx, lo.Keys(entriesByUser))
	if err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, lo.FlatMap(recipients, func(recipient db.ListNotificationRecipientsRow, _ int) []river.JobArgs {
		return planDelivery(recipient, entriesByUser[recipient.ID])
	})...)
}

func insertEntries(ctx context.Context, tx *db.Tx, entries []storedEntry) error {
	params := db.CreateNotificationsParams{Now: tx.Now}
	for _, entry := range entries {
		params.Ids = append(params.Ids, entry.id)
		params.UserIds = append(params.UserIds, entry.UserID)
		params.OrganizationIds = append(params.OrganizationIds, lo.FromPtr(entry.OrganizationID))
		params.SubjectIds = append(params.SubjectIds, lo.FromPtr(entry.SubjectID))
		params.Kinds = append(params.Kinds, entry.Kind)
		params.Titles = append(params.Titles, entry.Title)
		params.Bodies = append(params.Bodies, entry.Body)
		params.Paths = append(params.Paths, entry.Path)
	}
	return tx.CreateNotifications(ctx, params)
}

func planDelivery(recipient db.ListNotificationRecipientsRow, entries []storedEntry) (jobs []river.JobArgs) {
	var emailedIDs []uuid.UUID
	for _, entry := range entries {
		channels := selectChannels(recipient, entry.Kind)
		if channels.Email && !entry.SkipEmail {
			emailedIDs = append(emailedIDs, entry.id)
		}
		if channels.Push {
			for _, sessionID := range recipient.PushSessionIds {
				jobs = append(jobs, sendPushArgs{NotificationID: entry.id, SessionID: sessionID})
			}
		}
	}
	if len(emailedIDs) > 0 {
		jobs = append(jobs, sendEmailArgs{NotificationIDs: emailedIDs})
	}
	return jobs
}
