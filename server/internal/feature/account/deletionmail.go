package account

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/mail"
)

type sendDeletionNoticeArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (sendDeletionNoticeArgs) Kind() string { return "send_deletion_notice" }

// enqueueDeletionNotice copies the address, which the deletion removes from the user's row.
func enqueueDeletionNotice(ctx context.Context, tx *db.Tx, user db.User) error {
	if err := tx.CreateDeletionNotice(ctx, db.CreateDeletionNoticeParams{UserID: user.ID, Email: user.Email}); err != nil {
		return err
	}
	return tx.EnqueueJobs(ctx, sendDeletionNoticeArgs{UserID: user.ID})
}

func (h *handler) sendDeletionNotice(ctx context.Context, args sendDeletionNoticeArgs) error {
	email, err := h.Database.GetDeletionNoticeEmail(ctx, args.UserID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	err = h.Mailer.Send(ctx, mail.Message{
		To: email, Subject: "Your Capnora account is deleted", Heading: "Your account is deleted",
		Paragraphs: []string{
			"Your devices are signed out, your links no longer open, and no organization can see your credentials.",
			"Your records and files will be erased within 30 days. Organizations keep the forms you signed, your shifts and your timesheets.",
		},
		Footnote: "You can create a new account with this address at any time.",
	})
	if err != nil {
		return err
	}
	return h.Database.DeleteDeletionNotice(ctx, args.UserID)
}
