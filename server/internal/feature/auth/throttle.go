package auth

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/problem"
)

// throttle pauses an action for one email address, for window, after limit attempts within window.
type throttle struct {
	kind    string
	limit   int
	window  time.Duration
	message string
}

var (
	codeRequestThrottle = throttle{
		kind: "code_request", limit: 10, window: 15 * time.Minute,
		message: "We’ve sent several codes already. Check your email, or try again in 15 minutes.",
	}
	codeFailureThrottle = throttle{
		kind: "code_failure", limit: 10, window: time.Hour,
		message: "Too many wrong codes. Try again in an hour, or sign in with your password.",
	}
	passwordFailureThrottle = throttle{
		kind: "password_failure", limit: 10, window: 15 * time.Minute,
		message: "Too many wrong passwords. Try again in 15 minutes, or sign in with an emailed code.",
	}
)

// reserveAttempt counts an attempt before it is made, so that parallel requests cannot exceed the limit.
// The caller deletes the returned attempt if it should not count.
func (t throttle) reserveAttempt(ctx context.Context, tx *db.Tx, email string) (attemptID uuid.UUID, err error) {
	if err := tx.AcquireLock(ctx, "auth:"+email); err != nil {
		return uuid.Nil, err
	}
	times, err := tx.ListLatestAttemptTimes(ctx, db.ListLatestAttemptTimesParams{Email: email, Kind: t.kind, RowLimit: t.limit})
	if err != nil {
		return uuid.Nil, err
	}
	if len(times) == t.limit && times[0].Sub(times[t.limit-1]) < t.window && tx.Now.Sub(times[0]) < t.window {
		return uuid.Nil, problem.New(http.StatusTooManyRequests, "too_many_attempts", t.message)
	}
	attemptID = uuid.New()
	return attemptID, tx.CreateAttempt(ctx, db.CreateAttemptParams{ID: attemptID, Email: email, Kind: t.kind, OccurredAt: tx.Now})
}
