package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const (
	refreshTokenLifetime = 90 * 24 * time.Hour
	signInByCode         = "code"
	signInByPassword     = "password"
)

// IssueSession signs user in without proof. It serves seeds, benchmarks and tests, and no route calls it.
func IssueSession(ctx context.Context, dependencies feature.Dependencies, user db.User) (session Session, err error) {
	h := handler{dependencies}
	err = h.Database.Transact(ctx, func(tx *db.Tx) error {
		session, err = h.startSession(ctx, tx, user, signInByPassword, nil)
		return err
	})
	return session, err
}

func (h *handler) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	now, refreshToken := h.Clock.Now(), secret.GenerateToken()
	row, err := h.Database.RotateRefreshToken(ctx, db.RotateRefreshTokenParams{
		PresentedHash: secret.HashToken(request.Body.RefreshToken), NewHash: secret.HashToken(refreshToken),
		Now: now, RefreshedAfter: now.Add(-refreshTokenLifetime),
	})
	if db.IsNoRows(err) {
		return nil, problem.ErrUnauthenticated
	}
	if err != nil {
		return nil, err
	}
	user, err := h.Database.GetUser(ctx, row.UserID)
	if err != nil {
		return nil, err
	}
	session, err := h.buildSession(row, user, refreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h *handler) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Database.DeleteSession(ctx, authorization.GetPrincipal(ctx).SessionID)
}

func getCurrentSession(ctx context.Context, queries *db.Queries) (db.Session, error) {
	session, err := queries.GetSession(ctx, authorization.GetPrincipal(ctx).SessionID)
	if db.IsNoRows(err) {
		return db.Session{}, problem.ErrUnauthenticated
	}
	return session, err
}

func (h *handler) startSession(ctx context.Context, tx *db.Tx, user db.User, signInMethod string, deviceName *string) (Session, error) {
	refreshToken := secret.GenerateToken()
	row, err := tx.CreateSession(ctx, db.CreateSessionParams{
		ID: uuid.New(), UserID: user.ID, SignInMethod: signInMethod, DeviceName: deviceName, RefreshTokenHash: secret.HashToken(refreshToken), Now: tx.Now,
	})
	if err != nil {
		return Session{}, err
	}
	if err := audit.RecordOwnAction(ctx, tx, user.ID, "session.started", row.ID); err != nil {
		return Session{}, err
	}
	return h.buildSession(row, user, refreshToken)
}

func (h *handler) buildSession(row db.Session, user db.User, refreshToken string) (Session, error) {
	accessToken, err := h.signAccessToken(row)
	return Session{AccessToken: accessToken, RefreshToken: refreshToken, User: account.ConvertUser(user)}, err
}
