package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/mail"
)

const (
	unrequestedFootnote = "If you didn’t ask for this, you can ignore this email."
	// Only a signed-in device can request an identity code.
	unrequestedIdentityFootnote = "If you didn’t ask for this, someone else is signed in to your account. Change your password in Settings to sign them out."
)

var codeInstructions = map[string]string{
	purposeSignIn:      "Enter this code in the Capnora app.",
	purposeIdentity:    "Enter this code in the Capnora app to confirm that you are changing or deleting your account.",
	purposeEmailChange: "Enter this code in the Capnora app to make this your account’s email address.",
}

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
	if challenge.Purpose == purposeSignIn && !isRegistered && !isSignUp {
		return h.Mailer.Send(ctx, buildNoAccountMessage(challenge.Email))
	}
	if challenge.Purpose == purposeEmailChange && isRegistered {
		return h.Mailer.Send(ctx, buildAddressInUseMessage(challenge.Email))
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code for challenge %s: %w", challenge.ID, err)
	}
	code := fmt.Sprintf("%06d", number)
	if err := h.Database.SetChallengeCodeHash(ctx, db.SetChallengeCodeHashParams{ID: challenge.ID, CodeHash: h.hashCode(challenge.ID, code)}); err != nil {
		return err
	}
	return h.Mailer.Send(ctx, buildCodeMessage(challenge, code, isRegistered && isSignUp))
}

func buildCodeMessage(challenge db.CodeChallenge, code string, isRepeatedSignUp bool) mail.Message {
	paragraphs := []string{codeInstructions[challenge.Purpose] + " It works for 10 minutes."}
	if isRepeatedSignUp {
		paragraphs = append(paragraphs, "You already have an account, so this code signs you in to it. Your password hasn’t changed.")
	}
	return mail.Message{
		To: challenge.Email, Subject: "Your Capnora code", Heading: "Here’s your code", Paragraphs: paragraphs, Code: code,
		Footnote: "Never share this code. " + lo.Ternary(challenge.Purpose == purposeIdentity, unrequestedIdentityFootnote, unrequestedFootnote),
	}
}

func buildAddressInUseMessage(email string) mail.Message {
	return mail.Message{
		To: email, Subject: "Changing your Capnora email address", Heading: "This address already has an account",
		Paragraphs: []string{"Two Capnora accounts can’t share an address. Choose another one, or sign in with this one instead."},
		Footnote:   unrequestedFootnote,
	}
}

func buildNoAccountMessage(email string) mail.Message {
	return mail.Message{
		To: email, Subject: "Signing in to Capnora", Heading: "We couldn’t find your account",
		Paragraphs: []string{"No Capnora account uses this address. Try another address, or choose “Create an account” in the app."},
		Footnote:   unrequestedFootnote,
	}
}
