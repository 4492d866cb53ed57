package notification

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/mail"
)

const (
	inboxPath        = "/inbox"
	emailFootnote    = "You can choose what we send you in the app, under Settings."
	securityFootnote = "We always email you about changes to how you sign in."
)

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
	return h.Mailer.Send(ctx, h.buildEmail(rows))
}

// buildEmail takes at least one row, all of one user.
func (h *handler) buildEmail(rows []db.ListNotificationsForEmailRow) mail.Message {
	first := rows[0]
	if len(rows) == 1 {
		return mail.Message{
			To: first.Email, Subject: first.Title, Eyebrow: first.OrganizationName, Heading: first.Title, Paragraphs: []string{first.Body},
			Action:   BuildEmailAction(h.Config, cmp.Or(first.Path, inboxPath)),
			Footnote: lo.Ternary(first.Kind == KindSecurity, securityFootnote, emailFootnote),
		}
	}
	subject := fmt.Sprintf("%d updates in your Capnora Inbox", len(rows))
	if lo.EveryBy(rows, func(row db.ListNotificationsForEmailRow) bool { return row.Kind == KindReminder }) {
		subject = fmt.Sprintf("%d credentials need renewing", len(rows))
	}
	return mail.Message{
		To: first.Email, Subject: subject, Heading: subject, Action: BuildEmailAction(h.Config, inboxPath), Footnote: emailFootnote,
		Rows: lo.Map(rows, func(row db.ListNotificationsForEmailRow, _ int) mail.Row {
			return mail.Row{Title: strings.Join(lo.Compact([]string{row.OrganizationName, row.Title}), " · "), Detail: row.Body}
		}),
	}
}
