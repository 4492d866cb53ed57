// Package httpserver owns what every HTTP route shares: middleware, contract enforcement, errors and downloads.
package httpserver

import (
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/problem"
)

var errMethodNotAllowed = problem.New(http.StatusMethodNotAllowed, "method_not_allowed", "That action isn’t available here.")

// NewRouter returns a router without routes that logs requests, recovers from panics and sets the security headers.
func NewRouter(settings config.Config, logger *slog.Logger) *chi.Mux {
	router := chi.NewRouter()
	router.Use(
		resolveClientIP(settings.TrustedProxies),
		logRequests(logger),
		recoverPanics,
		middleware.GetHead,
		setSecurityHeaders(settings),
	)
	// The cors package treats an empty list as "every origin".
	if len(settings.CORSOrigins) > 0 {
		router.Use(cors.Handler(cors.Options{
			AllowedOrigins: settings.CORSOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodHead, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowedHeaders: []string{"*"},
			ExposedHeaders: []string{"Date", "Content-Disposition"},
			MaxAge:         3600,
		}))
	}
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, problem.ErrNotFound) })
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) { WriteError(w, r, errMethodNotAllowed) })
	return router
}

// resolveClientIP reads X-Forwarded-For only on connections from a trusted proxy.
func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(lo.Map(trustedProxies, func(prefix netip.Prefix, _ int) string { return prefix.String() })...)
}
