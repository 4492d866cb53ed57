package auth

import (
	"context"
	"net/http"
	"time"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/twostep"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const pendingSignInLifetime = 10 * time.Minute

var errSignInExpired = problem.New(http.StatusUnprocessableEntity, "sign_in_expired", "This sign-in has timed out. Go back and start again.")

// firstStepResult holds a challenge for a user with two-step sign-in, and a session for any other.
type firstStepResult struct {
	session   Session
	challenge *TwoStepChallenge
}

// completeFirstStep needs the row of user locked, so that turning on two-step sign-in cannot overlook the new session.
func (h *handler) completeFirstStep(ctx context.Context, tx *db.Tx, user db.User, signInMethod string, deviceName *string) (firstStepResult, error) {
	needsSecondStep, err := tx.IsTwoStepEnabled(ctx, user.ID)
	if err != nil {
		return firstStepResult{}, err
	}
	if !needsSecondStep {
		session, err := h.startSession(ctx, tx, user, signInMethod, deviceName)
		return firstStepResult{session: session}, err
	}
	token := secret.GenerateToken()
	return firstStepResult{challenge: &TwoStepChallenge{TwoStepToken: token}}, tx.CreatePendingSignIn(ctx, db.CreatePendingSignInParams{
		TokenHash: secret.HashToken(token), UserID: user.ID, SignInMethod: signInMethod, DeviceName: deviceName, ExpiresAt: tx.Now.Add(pendingSignInLifetime),
	})
}

func (h *handler) VerifySecondStep(ctx context.Context, request VerifySecondStepRequestObject) (VerifySecondStepResponseObject, error) {
	pending, err := h.Database.GetPendingSignIn(ctx, db.GetPendingSignInParams{TokenHash: secret.HashToken(request.Body.TwoStepToken), Now: h.Clock.Now()})
	if db.IsNoRows(err) {
		return nil, errSignInExpired
	}
	if err != nil {
		return nil, err
	}
	var session Session
	err = twostep.ConsumeCode(ctx, h.Dependencies, pending.UserID, request.Body.Code, func(tx *db.Tx) error {
		// The lock orders this transaction with a password change, which deletes pending sign-ins and sessions.
		user, err := tx.GetUserForUpdate(ctx, pending.UserID)
		if err != nil {
			return err
		}
		rowCount, err := tx.DeletePendingSignIn(ctx, pending.TokenHash)
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return errSignInExpired
		}
		session, err = h.startSession(ctx, tx, user, pending.SignInMethod, pending.DeviceName)
		return err
	})
	return VerifySecondStep200JSONResponse(session), err
}
