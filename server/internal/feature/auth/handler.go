// Package auth owns sign-up, sign-in, passwords and sessions.
package auth

import (
	"context"
	"errors"
	"time"

	"capnora.app/server/internal/feature"
)

// attemptRetention covers a throttle's window and the pause that follows it.
const attemptRetention = 3 * time.Hour

type handler struct {
	feature.Dependencies
}

type deleteExpiredRowsArgs struct{}

func (deleteExpiredRowsArgs) Kind() string { return "delete_expired_auth_rows" }

// Register adds the feature's routes and jobs.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	h := &handler{dependencies}
	mountRoutes(registry.Router, h)
	feature.AddJob(registry, h.sendCode)
	feature.AddJob(registry, h.sendEmailChangeNotice)
	feature.AddPeriodicJob(registry, time.Hour, h.deleteExpiredRows)
	declarePersonalData(&registry.PersonalData)
}

func (h *handler) deleteExpiredRows(ctx context.Context, _ deleteExpiredRowsArgs) error {
	now := h.Clock.Now()
	return errors.Join(
		h.Database.DeleteExpiredChallenges(ctx, now),
		h.Database.DeleteExpiredPendingSignIns(ctx, now),
		h.Database.DeleteExpiredSessions(ctx, now.Add(-refreshTokenLifetime)),
		h.Database.DeleteAttemptsBefore(ctx, now.Add(-attemptRetention)),
	)
}
