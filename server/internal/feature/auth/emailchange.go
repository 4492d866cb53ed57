package auth

import (
	"context"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/organization"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/problem"
)

type sendEmailChangeNoticeArgs struct {
	EmailChangeID uuid.UUID `json:"emailChangeId"`
}

func (sendEmailChangeNoticeArgs) Kind() string { return "send_email_change_notice" }

func (h *handler) RequestEmailChange(ctx context.Context, request RequestEmailChangeRequestObject) (RequestEmailChangeResponseObject, error) {
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	if account.NormalizeEmail(request.Body.NewEmail) == user.Email {
		return nil, problem.NewFieldError("newEmail", "That’s already your email address.")
	}
	if err := h.verifyIdentity(ctx, request.Body.Proof); err != nil {
		return nil, err
	}
	challenge, err := h.createChallenge(ctx, db.CreateChallengeParams{Purpose: purposeEmailChange, Email: request.Body.NewEmail, UserID: &user.ID})
	return RequestEmailChange202JSONResponse(challenge), err
}

func (h *handler) ConfirmEmailChange(ctx context.Context, request ConfirmEmailChangeRequestObject) (ConfirmEmailChangeResponseObject, error) {
	var user db.User
	answer := codeAnswer{purpose: purposeEmailChange, userID: authorization.GetUserID(ctx), challengeID: request.Body.ChallengeID, code: request.Body.Code}
	err := h.consumeCode(ctx, answer, func(tx *db.Tx, challenge db.CodeChallenge) (err error) {
		user, err = changeEmail(ctx, tx, answer.userID, challenge.Email)
		return err
	})
	return ConfirmEmailChange200JSONResponse(account.ConvertUser(user)), err
}

func changeEmail(ctx context.Context, tx *db.Tx, userID uuid.UUID, newEmail string) (db.User, error) {
	changeID := uuid.New()
	if err := tx.CreateEmailChange(ctx, db.CreateEmailChangeParams{ID: changeID, UserID: userID, NewEmail: newEmail, Now: tx.Now}); err != nil {
		return db.User{}, err
	}
	if err := organization.RetainInvitations(ctx, tx, userID); err != nil {
		return db.User{}, err
	}
	user, err := tx.SetEmailIfUnregistered(ctx, db.SetEmailIfUnregisteredParams{ID: userID, Email: newEmail})
	// Another account took the address after the code was sent.
	if db.IsNoRows(err) {
		return db.User{}, errCodeExpired
	}
	if err != nil {
		return db.User{}, err
	}
	if err := tx.EnqueueJobs(ctx, sendEmailChangeNoticeArgs{EmailChangeID: changeID}); err != nil {
		return db.User{}, err
	}
	return user, audit.RecordOwnAction(ctx, tx, userID, "email.changed", userID)
}

func (h *handler) sendEmailChangeNotice(ctx context.Context, args sendEmailChangeNoticeArgs) error {
	change, err := h.Database.GetEmailChange(ctx, args.EmailChangeID)
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return h.Mailer.Send(ctx, mail.Message{
		To: change.PreviousEmail, Subject: "Your Capnora email address changed", Heading: "Your email address changed",
		Paragraphs: []string{"Your Capnora account now uses " + change.NewEmail + ". Sign-in codes and reminders go there from now on."},
		Footnote:   "If this wasn’t you, open Settings in the app, change your password and change the address back.",
	})
}
