package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/mail"
)

const emailFootnote = "Open the Capnora app for details. You can choose what we send you under Settings."

// deliveryOptions rank deliveries below other jobs, so that a morning's reminders cannot delay a sign-in code.
var deliveryOptions = river.InsertOpts{Priority: 3}

type sendEmailArgs struct {
	NotificationIDs []uuid.UUID `json:"notificationIds"`
}

func (sendEmailArgs) Kind() string                 { return "send_notification_email" }
func (sendEmailArgs) InsertOpts() river.InsertOpts { return deliveryOptions }

func (h *handler) sendEmail(ctx context.Context, args sendEmailArgs) error {
	rows, err := h.Database.ListNotificationsForEmail(ctx, args.NotificationIDs)
	if err != nil || len(rows) == 0 {
		return err
	}
	return h.Mailer.Send(ctx, buildEmail(rows))
}

// buildEmail takes at least one row, all of one user.
func buildEmail(rows []db.ListNotificationsForEmailRow) mail.Message {
	first := rows[0]
	if len(rows) == 1 {
		return mail.Message{To: first.Email, Subject: first.Title, Heading: first.Title, Paragraphs: []string{first.Body}, Footnote: emailFootnote}
	}
	subject := fmt.Sprintf("%d updates in your Capnora Inbox", len(rows))
	if lo.EveryBy(rows, func(row db.ListNotificationsForEmailRow) bool { return row.Kind == KindReminder }) {
		subject = fmt.Sprintf("%d credentials need renewing", len(rows))
	}
	return mail.Message{
		To: first.Email, Subject: subject, Heading: subject, Footnote: emailFootnote,
		Rows: lo.Map(rows, func(row db.ListNotificationsForEmailRow, _ int) mail.Row {
			return mail.Row{Title: row.Title, Detail: row.Body}
		}),
	}
}
