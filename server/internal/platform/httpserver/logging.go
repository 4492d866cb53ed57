package httpserver

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

type exchangeKey struct{}

// exchange is the per-request state that WriteError shares with the request log.
type exchange struct {
	writer  middleware.WrapResponseWriter
	failure error
}

// logRequests logs the route pattern and never the URL, which can hold a share token.
func logRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startedAt := time.Now()
			state := &exchange{writer: middleware.NewWrapResponseWriter(w, r.ProtoMajor)}
			ctx := context.WithValue(r.Context(), exchangeKey{}, state)
			defer func() {
				level := slog.LevelInfo
				attributes := []slog.Attr{
					slog.String("method", r.Method),
					slog.String("route", chi.RouteContext(ctx).RoutePattern()),
					slog.Int("status", state.writer.Status()),
					slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
				}
				if state.failure != nil && ctx.Err() == nil {
					level = slog.LevelError
					attributes = append(attributes, slog.String("error", state.failure.Error()))
				}
				logger.LogAttrs(ctx, level, "request", attributes...)
			}()
			next.ServeHTTP(state.writer, r.WithContext(ctx))
		})
	}
}

func getExchange(r *http.Request) *exchange {
	return r.Context().Value(exchangeKey{}).(*exchange)
}
