// Package metrics owns the server's Prometheus metrics. No label holds an id, a token or a person's data.
package metrics

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

type routePatternKey struct{}

// Registry holds the metrics of one instance.
type Registry struct {
	collectors *prometheus.Registry
}

// NewRegistry returns a Registry with the metrics of the process, of pool and of the job queue.
func NewRegistry(pool *pgxpool.Pool) Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), jobCollector{pool})
	registry.MustRegister(buildPoolCollectors(pool)...)
	return Registry{registry}
}

// InstrumentRouter returns router with its requests measured by route pattern.
func (r Registry) InstrumentRouter(router *chi.Mux) http.Handler {
	activeRequests := prometheus.NewGauge(prometheus.GaugeOpts{
		Name: "capnora_http_requests_in_flight", Help: "Requests in progress, including event streams.",
	})
	durations := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Name: "capnora_http_request_duration_seconds", Help: "Time from a request's headers to the end of its response.",
	}, []string{"method", "route", "code"})
	r.collectors.MustRegister(activeRequests, durations)
	routeLabel := promhttp.WithLabelFromCtx("route", func(ctx context.Context) string { return ctx.Value(routePatternKey{}).(string) })
	handler := promhttp.InstrumentHandlerInFlight(activeRequests, promhttp.InstrumentHandlerDuration(durations, router, routeLabel))
	return http.HandlerFunc(func(w http.ResponseWriter, request *http.Request) {
		pattern := router.Find(chi.NewRouteContext(), request.Method, request.URL.Path)
		handler.ServeHTTP(w, request.WithContext(context.WithValue(request.Context(), routePatternKey{}, pattern)))
	})
}

// BuildHandler returns the handler of GET /metrics. While the database is down, it omits only the job metrics.
func (r Registry) BuildHandler(logger *slog.Logger) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.collectors, promhttp.HandlerOpts{
		ErrorHandling: promhttp.ContinueOnError, ErrorLog: slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}))
	return mux
}
