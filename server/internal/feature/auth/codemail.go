package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/mail"
)

const unrequestedFootnote = "If you didn’t ask for this, you can ignore this email."

type sendCodeArgs struct {
	ChallengeID uuid.UUID `json:"challengeId"`
}

func (sendCodeArgs) Kind() string { return "send_code" }

// sendCode generates the code here rather than in the request, so that it is never stored as a job argument.
func (h *handler) sendCode(ctx context.Context, args sendCodeArgs) error {
	challenge, err := h.Database.GetChallengeForUpdate(ctx, db.GetChallengeForUpdateParams{ID: args.ChallengeID, Now: h.Clock.Now()})
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	_, err = h.Database.GetUserByEmail(ctx, challenge.Email)
	if err != nil && !db.IsNoRows(err) {
		return err
	}
	isRegistered, isSignUp := err == nil, challenge.AccountType != nil
	if !isRegistered && !isSignUp {
		return h.Mailer.Send(ctx, buildNoAccountMessage(challenge.Email))
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code for challenge %s: %w", challenge.ID, err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := h.Database.SetChallengeCodeHash(ctx, db.SetChallengeCodeHashParams{ID: challenge.ID, CodeHash: h.hashCode(challenge.ID, code)}); err != nil {
		return err
	}
	return h.Mailer.Send(ctx, buildCodeMessage(challenge.Email, code, isRegistered && isSignUp))
}

func buildCodeMessage(email, code string, isRepeatedSignUp bool) mail.Message {
	paragraphs := []string{"Enter this code in the Capnora app. It works for 10 minutes."}
	if isRepeatedSignUp {
		paragraphs = append(paragraphs, "You already have an account, so this code signs you in to it. Your password hasn’t changed.")
	}
	return mail.Message{
		To: email, Subject: "Your Capnora code", Heading: "Here’s your code", Paragraphs: paragraphs, Code: code, Footnote: unrequestedFootnote,
	}
}

func buildNoAccountMessage(email string) mail.Message {
	return mail.Message{
		To: email, Subject: "Signing in to Capnora", Heading: "We couldn’t find your account",
		Paragraphs: []string{"No Capnora account uses this address. Try another address, or choose Create an account in the app."},
		Footnote:   unrequestedFootnote,
	}
}
