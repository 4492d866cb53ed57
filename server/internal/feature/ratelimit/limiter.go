// Package ratelimit owns the limits on how often one user or network address may call a costly operation.
// Its counters are in PostgreSQL, so instances share them.
package ratelimit

import (
	"context"
	"math"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"capnora.app/server/internal/authorization"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/secret"
)

const (
	window = 10 * time.Minute
	// ipv6PrefixLength groups the addresses of one subscriber.
	ipv6PrefixLength = 64
)

var errRateLimited = problem.New(http.StatusTooManyRequests, "rate_limited", "That’s a lot of requests at once. Try again in a few minutes.")

type deleteExpiredCountersArgs struct{}

func (deleteExpiredCountersArgs) Kind() string { return "delete_expired_rate_limit_counters" }

// Register adds the job that deletes expired counters.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	feature.AddPeriodicJob(registry, time.Hour, func(ctx context.Context, _ deleteExpiredCountersArgs) error {
		return dependencies.Database.DeleteExpiredRateLimitCounters(ctx, dependencies.Clock.Now())
	})
}

// EnforceLimits answers 429 to a request over its limit. It must run after httpserver.EnforceContract.
func EnforceLimits(contract *openapi3.T, dependencies feature.Dependencies) func(http.Handler) http.Handler {
	limitsByOperationID := map[string]limit{}
	for _, limit := range listLimits(dependencies.Config.RateLimits) {
		for _, operationID := range limit.operationIDs {
			limitsByOperationID[operationID] = limit
		}
	}
	return func(next http.Handler) http.Handler {
		return httpserver.HandleErrors(func(w http.ResponseWriter, r *http.Request) error {
			route, err := httpserver.FindRoute(contract, r.Method, chi.RouteContext(r.Context()).RoutePattern())
			if err != nil {
				return err
			}
			if limit, isLimited := limitsByOperationID[route.Operation.OperationID]; isLimited {
				if err := limit.countRequest(w, r, dependencies); err != nil {
					return err
				}
			}
			next.ServeHTTP(w, r)
			return nil
		})
	}
}

func (l limit) countRequest(w http.ResponseWriter, r *http.Request, dependencies feature.Dependencies) error {
	now := dependencies.Clock.Now()
	counter, err := dependencies.Database.IncrementRateLimitCounter(r.Context(), db.IncrementRateLimitCounterParams{
		KeyHash: secret.ComputeMAC(dependencies.Config.SigningKey, "rate limit", l.name, l.identifyCaller(r.Context())),
		Now:     now, WindowEndsAt: now.Add(window),
	})
	if err != nil || counter.RequestCount <= l.maxRequestCount {
		return err
	}
	w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(counter.WindowEndsAt.Sub(now).Seconds()))))
	return errRateLimited
}

func (l limit) identifyCaller(ctx context.Context) string {
	if l.isPerUser {
		return authorization.GetUserID(ctx).String()
	}
	address := middleware.GetClientIPAddr(ctx).Unmap()
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return address.String()
}
