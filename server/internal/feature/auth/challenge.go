package auth

import (
	"context"
	"crypto/hmac"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeFailures = 5
)

// The purposes of a challenge. Its code serves no other.
const (
	purposeSignIn      = "sign_in"
	purposeIdentity    = "identity"
	purposeEmailChange = "email_change"
)

// codeAnswer is an attempt at a challenge. userID is the caller, or zero for a sign-in.
type codeAnswer struct {
	purpose     string
	userID      uuid.UUID
	challengeID uuid.UUID
	code        string
}

var (
	errWrongCode   = problem.New(http.StatusUnprocessableEntity, "wrong_code", "That code isn’t right. Check it and try again.")
	errCodeExpired = problem.New(http.StatusUnprocessableEntity, "code_expired", "That code has expired. Ask for a new one.")
	errCodeLocked  = problem.New(http.StatusTooManyRequests, "code_locked", "Too many wrong codes. Ask for a new one.")
)

func (h *handler) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	params := db.CreateChallengeParams{Purpose: purposeSignIn, Email: request.Body.Email, AccountType: new(string(request.Body.AccountType))}
	if request.Body.Password != nil {
		var err error
		if params.PasswordHash, err = secret.HashPassword(*request.Body.Password, "password", minPasswordLength); err != nil {
			return nil, err
		}
	}
	challenge, err := h.createChallenge(ctx, params)
	return SignUp202JSONResponse(challenge), err
}

func (h *handler) RequestCode(ctx context.Context, request RequestCodeRequestObject) (RequestCodeResponseObject, error) {
	challenge, err := h.createChallenge(ctx, db.CreateChallengeParams{Purpose: purposeSignIn, Email: request.Body.Email})
	return RequestCode202JSONResponse(challenge), err
}

func (h *handler) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	var result firstStepResult
	answer := codeAnswer{purpose: purposeSignIn, challengeID: request.Body.ChallengeID, code: request.Body.Code}
	err := h.consumeCode(ctx, answer, func(tx *db.Tx, challenge db.CodeChallenge) error {
		user, err := lockOrCreateUser(ctx, tx, challenge)
		if err != nil {
			return err
		}
		result, err = h.completeFirstStep(ctx, tx, user, signInByCode, request.Body.DeviceName)
		return err
	})
	if result.challenge != nil {
		return VerifyCode202JSONResponse(*result.challenge), err
	}
	return VerifyCode200JSONResponse(result.session), err
}

// createChallenge never looks the address up, so neither its reply nor its duration reveals a registration.
func (h *handler) createChallenge(ctx context.Context, params db.CreateChallengeParams) (Challenge, error) {
	params.ID = uuid.New()
	params.Email = account.NormalizeEmail(params.Email)
	params.ExpiresAt = h.Clock.Now().Add(codeLifetime)
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		if _, err := codeRequestThrottle.reserveAttempt(ctx, tx, params.Email); err != nil {
			return err
		}
		if err := tx.CreateChallenge(ctx, params); err != nil {
			return err
		}
		return tx.EnqueueJobs(ctx, sendCodeArgs{ChallengeID: params.ID})
	})
	return Challenge{ChallengeID: params.ID}, err
}

// consumeCode runs onVerified in the transaction that ends the challenge. A wrong code commits the failure count.
func (h *handler) consumeCode(ctx context.Context, answer codeAnswer, onVerified func(*db.Tx, db.CodeChallenge) error) error {
	isCorrect := false
	err := h.Database.Transact(ctx, func(tx *db.Tx) error {
		challenge, err := tx.GetChallengeForUpdate(ctx, db.GetChallengeForUpdateParams{ID: answer.challengeID, Now: tx.Now})
		switch {
		case db.IsNoRows(err):
			return errCodeExpired
		case err != nil:
			return err
		case challenge.Purpose != answer.purpose || lo.FromPtr(challenge.UserID) != answer.userID:
			return errCodeExpired
		case challenge.FailureCount >= maxCodeFailures:
			return errCodeLocked
		}
		attemptID, err := codeFailureThrottle.reserveAttempt(ctx, tx, challenge.Email)
		if err != nil {
			return err
		}
		if isCorrect = hmac.Equal(challenge.CodeHash, h.hashCode(challenge.ID, answer.code)); !isCorrect {
			return tx.IncrementChallengeFailures(ctx, challenge.ID)
		}
		if err := tx.DeleteAttempt(ctx, attemptID); err != nil {
			return err
		}
		if err := tx.DeleteChallenge(ctx, challenge.ID); err != nil {
			return err
		}
		return onVerified(tx, challenge)
	})
	if err == nil && !isCorrect {
		return errWrongCode
	}
	return err
}

// hashCode is keyed, because a plain hash of six digits can be reversed by trying them all.
func (h *handler) hashCode(challengeID uuid.UUID, code string) []byte {
	return secret.ComputeMAC(h.Config.SigningKey, "code", challengeID.String(), code)
}

// lockOrCreateUser leaves an existing account unchanged: a sign-up for its address is only a sign-in.
func lockOrCreateUser(ctx context.Context, tx *db.Tx, challenge db.CodeChallenge) (db.User, error) {
	user, err := tx.GetUserByEmail(ctx, challenge.Email)
	if err == nil {
		return tx.GetUserForUpdate(ctx, user.ID)
	}
	if !db.IsNoRows(err) {
		return db.User{}, err
	}
	if challenge.AccountType == nil {
		return db.User{}, errCodeExpired
	}
	return tx.CreateUser(ctx, db.CreateUserParams{
		ID: uuid.New(), Email: challenge.Email, PasswordHash: challenge.PasswordHash, AccountType: *challenge.AccountType, CreatedAt: tx.Now,
	})
}
