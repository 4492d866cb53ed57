package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
)

const accessTokenLifetime = 15 * time.Minute

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID     uuid.UUID `json:"sid"`
	RotationCount int       `json:"rot"`
}

// NewAuthenticator returns the check that every protected route runs.
func NewAuthenticator(dependencies feature.Dependencies) httpserver.Authenticator {
	return (&handler{dependencies}).authenticate
}

// authenticate reads the session on every request, so that ending it takes effect at once.
func (h *handler) authenticate(ctx context.Context, accessToken string) (context.Context, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return []byte(h.Config.SigningKey), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(h.Clock.Now))
	if err != nil {
		return nil, problem.ErrUnauthenticated
	}
	row, err := h.Database.GetPrincipal(ctx, claims.SessionID)
	if db.IsNoRows(err) {
		return nil, problem.ErrUnauthenticated
	}
	if err != nil {
		return nil, err
	}
	// Use of the newest access token proves that the reply to the last refresh arrived.
	if row.HasPreviousToken && claims.RotationCount == row.RotationCount {
		err := h.Database.ClearPreviousRefreshToken(ctx, db.ClearPreviousRefreshTokenParams{ID: claims.SessionID, RotationCount: row.RotationCount})
		if err != nil {
			return nil, err
		}
	}
	location, err := calendar.LoadLocation(row.TimeZone)
	if err != nil {
		return nil, err
	}
	return authorization.WithPrincipal(ctx, authorization.Principal{
		UserID: row.UserID, SessionID: claims.SessionID, Location: location, LeadTimeDays: row.LeadTimeDays,
	}), nil
}

func (h *handler) signAccessToken(session db.Session) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject: session.UserID.String(), ExpiresAt: jwt.NewNumericDate(h.Clock.Now().Add(accessTokenLifetime)),
		},
		SessionID: session.ID, RotationCount: session.RotationCount,
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(h.Config.SigningKey))
}
