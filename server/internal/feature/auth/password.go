package auth

import (
	"bytes"
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const (
	minPasswordLength = 8
	// passwordResetWindow is how long a code sign-in can replace the password without the current one.
	passwordResetWindow = 15 * time.Minute
)

var errWrongPassword = problem.New(http.StatusUnauthorized, "wrong_credentials", "That email and password don’t match.")

var passwordChangedEvent = account.SecurityEvent{
	AuditAction: "password.changed", Path: "/settings", Title: "You have a new password",
	Body: "Your other devices were signed out. If this wasn’t you, choose “I forgot my password” when you sign in.",
}

// getDummyHash is compared when there is no password, so that a refusal always takes as long.
var getDummyHash = sync.OnceValue(func() []byte {
	return lo.Must(secret.HashPassword(secret.GenerateToken(), "password", minPasswordLength))
})

func (h *handler) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	verified, err := h.verifyPassword(ctx, account.NormalizeEmail(request.Body.Email), request.Body.Password)
	if err != nil {
		return nil, err
	}
	var result firstStepResult
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		// A password change that commits during the comparison must not leave this session behind.
		user, err := tx.GetUserForUpdate(ctx, verified.ID)
		if err != nil {
			return err
		}
		if !bytes.Equal(user.PasswordHash, verified.PasswordHash) {
			return errWrongPassword
		}
		result, err = h.completeFirstStep(ctx, tx, user, signInByPassword, request.Body.DeviceName)
		return err
	})
	if result.challenge != nil {
		return LogIn202JSONResponse(*result.challenge), err
	}
	return LogIn200JSONResponse(result.session), err
}

func (h *handler) SetPassword(ctx context.Context, request SetPasswordRequestObject) (SetPasswordResponseObject, error) {
	// Validation comes first, so that a refused newPassword does not use up an emailed code.
	passwordHash, err := secret.HashPassword(request.Body.NewPassword, "newPassword", minPasswordLength)
	if err != nil {
		return nil, err
	}
	if err := h.authorizePasswordChange(ctx, *request.Body); err != nil {
		return nil, err
	}
	var session Session
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		session, err = h.replacePassword(ctx, tx, passwordHash)
		return err
	})
	return SetPassword200JSONResponse(session), err
}

// replacePassword ends every session of the caller and returns a new one for the same device.
func (h *handler) replacePassword(ctx context.Context, tx *db.Tx, passwordHash []byte) (Session, error) {
	user, err := tx.SetPasswordHash(ctx, db.SetPasswordHashParams{ID: authorization.GetUserID(ctx), PasswordHash: passwordHash})
	if err != nil {
		return Session{}, err
	}
	// The update locked the user. A change that committed before it has ended the caller's session, and must not be overwritten.
	currentSession, err := getCurrentSession(ctx, tx.Queries)
	if err != nil {
		return Session{}, err
	}
	if err := tx.DeleteUserSessions(ctx, user.ID); err != nil {
		return Session{}, err
	}
	if err := tx.DeleteAttemptsOfKind(ctx, db.DeleteAttemptsOfKindParams{Email: user.Email, Kind: passwordFailureThrottle.kind}); err != nil {
		return Session{}, err
	}
	if err := account.RecordSecurityEvent(ctx, tx, user.ID, passwordChangedEvent); err != nil {
		return Session{}, err
	}
	return h.startSession(ctx, tx, user, signInByPassword, currentSession.DeviceName)
}

func (h *handler) authorizePasswordChange(ctx context.Context, body SetPasswordJSONRequestBody) error {
	if body.CurrentPassword != nil {
		return h.verifyOwnPassword(ctx, *body.CurrentPassword, "currentPassword")
	}
	session, err := getCurrentSession(ctx, h.Database.Queries)
	if err != nil {
		return err
	}
	if body.Code == nil && session.SignInMethod == signInByCode && h.Clock.Now().Sub(session.CreatedAt) <= passwordResetWindow {
		return nil
	}
	return h.verifyIdentity(ctx, account.IdentityProof{ChallengeID: body.ChallengeID, Code: body.Code})
}

// verifyPassword compares outside any transaction, so that bcrypt holds no database connection.
func (h *handler) verifyPassword(ctx context.Context, email, password string) (db.User, error) {
	var attemptID uuid.UUID
	err := h.Database.Transact(ctx, func(tx *db.Tx) (err error) {
		attemptID, err = passwordFailureThrottle.reserveAttempt(ctx, tx, email)
		return err
	})
	if err != nil {
		return db.User{}, err
	}
	user, err := h.Database.GetUserByEmail(ctx, email)
	if err != nil && !db.IsNoRows(err) {
		return db.User{}, err
	}
	hash := user.PasswordHash
	if hash == nil {
		hash = getDummyHash()
	}
	if !secret.VerifyPassword(hash, password) {
		return db.User{}, errWrongPassword
	}
	return user, h.Database.DeleteAttempt(ctx, attemptID)
}
