package auth

import (
	"context"
	"errors"
	"net/http"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/platform/problem"
)

var errProofRequired = problem.New(http.StatusForbidden, "reauthentication_required", "Enter your current password, or use an emailed code.")

// NewIdentityVerifier returns the check that guards changes to the account itself.
func NewIdentityVerifier(dependencies feature.Dependencies) account.IdentityVerifier {
	return (&handler{dependencies}).verifyIdentity
}

func (h *handler) RequestIdentityCode(ctx context.Context, _ RequestIdentityCodeRequestObject) (RequestIdentityCodeResponseObject, error) {
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	challenge, err := h.createChallenge(ctx, db.CreateChallengeParams{Purpose: purposeIdentity, Email: user.Email, UserID: &user.ID})
	return RequestIdentityCode202JSONResponse(challenge), err
}

func (h *handler) verifyIdentity(ctx context.Context, proof account.IdentityProof) error {
	switch {
	case proof.Password != nil:
		return h.verifyOwnPassword(ctx, *proof.Password, "password")
	case proof.ChallengeID != nil && proof.Code != nil:
		answer := codeAnswer{purpose: purposeIdentity, userID: authorization.GetUserID(ctx), challengeID: *proof.ChallengeID, code: *proof.Code}
		return h.verifyIdentityCode(ctx, answer)
	default:
		return errProofRequired
	}
}

// verifyIdentityCode refuses a code that was sent to an address that the account no longer has.
func (h *handler) verifyIdentityCode(ctx context.Context, answer codeAnswer) error {
	return h.consumeCode(ctx, answer, func(tx *db.Tx, challenge db.CodeChallenge) error {
		user, err := tx.GetUser(ctx, answer.userID)
		if err == nil && user.Email != challenge.Email {
			return errCodeExpired
		}
		return err
	})
}

// verifyOwnPassword reports a wrong password on field. A 401 would make the app refresh its session.
func (h *handler) verifyOwnPassword(ctx context.Context, password, field string) error {
	user, err := h.Database.GetUser(ctx, authorization.GetUserID(ctx))
	if err != nil {
		return err
	}
	_, err = h.verifyPassword(ctx, user.Email, password)
	if errors.Is(err, errWrongPassword) {
		return problem.NewFieldError(field, "That isn’t your current password.")
	}
	return err
}
