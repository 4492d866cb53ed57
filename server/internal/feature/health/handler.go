// Package health owns the liveness and readiness checks.
package health

import (
	"context"
	"net/http"
	"time"

	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/problem"
)

const readinessTimeout = 2 * time.Second

type handler struct {
	feature.Dependencies
}

// Register adds the feature's routes.
func Register(registry *feature.Registry, dependencies feature.Dependencies) {
	mountRoutes(registry.Router, &handler{dependencies})
}

func (h *handler) CheckLiveness(context.Context, CheckLivenessRequestObject) (CheckLivenessResponseObject, error) {
	return CheckLiveness204Response{}, nil
}

func (h *handler) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Database.Pool.Ping(ctx); err != nil {
		h.Logger.ErrorContext(ctx, "readiness check failed", "error", err)
		return nil, problem.New(http.StatusServiceUnavailable, "not_ready", "Capnora is unavailable. Try again in a moment.")
	}
	return CheckReadiness204Response{}, nil
}
