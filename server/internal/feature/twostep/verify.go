package twostep

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const (
	maxFailureCount = 10
	lockDuration    = time.Hour
)

var (
	errWrongCode      = problem.New(http.StatusUnprocessableEntity, "wrong_code", "That code isn’t right, or it’s been used already. Try the next one.")
	errLocked         = problem.New(http.StatusTooManyRequests, "too_many_attempts", "Too many wrong codes. Try again in an hour, or use a recovery code.")
	errNotEnabled     = problem.New(http.StatusConflict, "two_step_off", "Two-step sign-in is off for this account. Go back and start again.")
	errAlreadyEnabled = problem.New(http.StatusConflict, "two_step_on", "Two-step sign-in is already on.")
)

// codeAnswer is an attempt at the second step. isSetup selects an authenticator that is not yet enabled.
type codeAnswer struct {
	userID  uuid.UUID
	code    string
	isSetup bool
}

// ConsumeCode runs onVerified in the transaction that uses up an authenticator code or a recovery code of userID.
func ConsumeCode(ctx context.Context, dependencies feature.Dependencies, userID uuid.UUID, code string, onVerified func(tx *db.Tx) error) error {
	return (&handler{Dependencies: dependencies}).consumeCode(ctx, codeAnswer{userID: userID, code: code}, onVerified)
}

// consumeCode commits the failure count of a wrong code. The row lock serializes parallel attempts.
func (h *handler) consumeCode(ctx context.Context, answer codeAnswer, onVerified func(tx *db.Tx) error) error {
	isCorrect := false
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		authenticator, err := lockAuthenticator(ctx, tx, answer)
		if err != nil {
			return err
		}
		previousCodeCount := len(authenticator.RecoveryCodeHashes)
		if isCorrect, err = h.applyAttempt(&authenticator, answer.code, tx.Now); err != nil {
			return err
		}
		err = tx.UpdateAuthenticator(ctx, db.UpdateAuthenticatorParams{
			UserID: answer.userID, LastUsedStep: authenticator.LastUsedStep, RecoveryCodeHashes: authenticator.RecoveryCodeHashes,
			FailureCount: authenticator.FailureCount, LockedUntil: authenticator.LockedUntil,
		})
		switch {
		case err != nil:
			return err
		case isLocked(authenticator, tx.Now):
			return account.RecordSecurityEvent(ctx, tx, answer.userID, lockedEvent)
		case !isCorrect:
			return audit.RecordOwnAction(ctx, tx, answer.userID, "two_step.failed", answer.userID)
		case len(authenticator.RecoveryCodeHashes) < previousCodeCount:
			if err := account.RecordSecurityEvent(ctx, tx, answer.userID, recoveryCodeUsedEvent); err != nil {
				return err
			}
		}
		return onVerified(tx)
	})
	if err == nil && !isCorrect {
		return errWrongCode
	}
	return err
}

func lockAuthenticator(ctx context.Context, tx *db.Tx, answer codeAnswer) (db.Authenticator, error) {
	authenticator, err := tx.GetAuthenticatorForUpdate(ctx, answer.userID)
	switch isEnabled := authenticator.EnabledAt != nil; {
	case db.IsNoRows(err):
		return db.Authenticator{}, errNotEnabled
	case err != nil:
		return db.Authenticator{}, err
	case isEnabled && answer.isSetup:
		return db.Authenticator{}, errAlreadyEnabled
	case !isEnabled && !answer.isSetup:
		return db.Authenticator{}, errNotEnabled
	}
	return authenticator, nil
}

// applyAttempt changes authenticator to its state after an attempt with code.
// A recovery code is too long to guess, so it ends a lockout. Otherwise whoever knows the password could keep the owner out.
func (h *handler) applyAttempt(authenticator *db.Authenticator, code string, now time.Time) (isCorrect bool, err error) {
	totpSecret, err := secret.Decrypt(h.Config.StorageKey, authenticator.UserID.String(), authenticator.EncryptedSecret)
	if err != nil {
		return false, fmt.Errorf("decrypt the authenticator secret of user %s: %w", authenticator.UserID, err)
	}
	step, isAuthenticatorCode := findTimeStep(totpSecret, code, now, authenticator.LastUsedStep)
	recoveryIndex := slices.Index(authenticator.RecoveryCodeHashes, hashRecoveryCode(h.Config.StorageKey, authenticator.UserID, code))
	switch {
	case recoveryIndex >= 0:
		authenticator.RecoveryCodeHashes = slices.Delete(authenticator.RecoveryCodeHashes, recoveryIndex, recoveryIndex+1)
	case isLocked(*authenticator, now):
		return false, errLocked
	case isAuthenticatorCode:
		authenticator.LastUsedStep = step
	default:
		authenticator.FailureCount++
		if authenticator.FailureCount%maxFailureCount == 0 {
			authenticator.LockedUntil = new(now.Add(lockDuration))
		}
		return false, nil
	}
	authenticator.FailureCount, authenticator.LockedUntil = 0, nil
	return true, nil
}

func isLocked(authenticator db.Authenticator, now time.Time) bool {
	return authenticator.LockedUntil != nil && now.Before(*authenticator.LockedUntil)
}
