// Package authorization owns the identity of the caller and the checks of what the caller may use.
package authorization

import (
	"context"
	"time"

	"github.com/google/uuid"
)

type principalKey struct{}

// Principal is the authenticated caller.
type Principal struct {
	UserID       uuid.UUID
	SessionID    uuid.UUID
	Location     *time.Location
	LeadTimeDays int
}

// WithPrincipal returns a context that identifies the caller.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller. It panics in an operation that opted out of authentication.
func GetPrincipal(ctx context.Context) Principal {
	return ctx.Value(principalKey{}).(Principal)
}

// GetUserID returns the caller's id.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetPrincipal(ctx).UserID
}
