package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"capnora.app/server/internal/platform/metrics"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 20 MB upload finish at 100 kbit/s.
	readTimeout = 30 * time.Minute
	idleTimeout = 2 * time.Minute
)

// Serve runs the HTTP server and the job workers until ctx is canceled. It then stops accepting
// connections, lets requests finish, and lets jobs finish, in that order.
func (a *App) Serve(ctx context.Context) error {
	server := a.buildHTTPServer(a.Router)
	for _, hook := range a.Registry.ShutdownHooks {
		server.RegisterOnShutdown(hook)
	}
	if a.Config.MetricsAddress != "" {
		registry := metrics.NewRegistry(a.Database.Pool)
		server.Handler = registry.InstrumentRouter(a.Router)
		metricsServer, err := a.startMetricsServer(ctx, registry)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	workers, err := a.startWorkers(ctx)
	if err != nil {
		return errors.Join(fmt.Errorf("start job workers: %w", err), listener.Close())
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- a.acceptConnections(server, listener) }()
	a.Logger.InfoContext(ctx, "server started", "address", listener.Addr().String())

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	ctx = context.WithoutCancel(ctx)
	a.Logger.InfoContext(ctx, "server stopping")
	return errors.Join(err, a.drainRequests(ctx, server), a.stopWorkers(ctx, workers))
}

func (a *App) buildHTTPServer(handler http.Handler) *http.Server {
	return &http.Server{
		Handler: handler, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout,
		ErrorLog: slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
}

// drainRequests closes the connections that outlast SHUTDOWN_TIMEOUT, which cancels their requests.
func (a *App) drainRequests(ctx context.Context, server *http.Server) error {
	ctx, cancel := context.WithTimeout(ctx, a.Config.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	a.Logger.WarnContext(ctx, "closing requests that exceeded SHUTDOWN_TIMEOUT", "timeout", a.Config.ShutdownTimeout.String())
	return server.Close()
}
