package app

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"

	"capnora.app/server/internal/platform/metrics"
)

// startMetricsServer serves registry on METRICS_ADDRESS until the returned server is closed.
func (a *App) startMetricsServer(ctx context.Context, registry metrics.Registry) (io.Closer, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	server := a.buildHTTPServer(registry.BuildHandler(a.Logger))
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			a.Logger.ErrorContext(ctx, "metrics server failed", "error", err)
		}
	}()
	a.Logger.InfoContext(ctx, "metrics server started", "address", listener.Addr().String())
	return server, nil
}
