package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout lets a 20 MB upload finish at 100 kbit/s.
	readTimeout        = 30 * time.Minute
	idleTimeout        = 2 * time.Minute
	shutdownTimeout    = 20 * time.Second
	jobTimeout         = 5 * time.Minute
	defaultWorkerCount = 10
)

// Serve runs the HTTP server and the job workers until ctx is canceled. It then stops accepting
// connections, lets requests finish, and lets jobs finish, in that order.
func (a *App) Serve(ctx context.Context) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	workers, err := river.NewClient(riverpgxv5.New(a.Database.Pool), a.BuildWorkerConfig())
	if err == nil {
		err = workers.Start(context.WithoutCancel(ctx))
	}
	if err != nil {
		return errors.Join(fmt.Errorf("start job workers: %w", err), listener.Close())
	}
	server := &http.Server{
		Handler: a.Router, ReadHeaderTimeout: readHeaderTimeout, ReadTimeout: readTimeout, IdleTimeout: idleTimeout,
		ErrorLog: slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	for _, hook := range a.Registry.ShutdownHooks {
		server.RegisterOnShutdown(hook)
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- a.acceptConnections(server, listener) }()
	a.Logger.InfoContext(ctx, "server started", "address", listener.Addr().String())

	select {
	case err = <-serveErrors:
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(err, server.Shutdown(shutdownContext), workers.Stop(shutdownContext))
}

// BuildWorkerConfig returns the configuration of a River client that runs every registered job.
func (a *App) BuildWorkerConfig() *river.Config {
	return &river.Config{
		Logger:               a.Logger,
		Workers:              a.Registry.Workers,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: jobTimeout + time.Minute,
		FetchCooldown:        10 * time.Millisecond,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault:      {MaxWorkers: defaultWorkerCount},
			feature.ConversionQueue: {MaxWorkers: int(a.Config.ConverterProcesses)},
		},
		PeriodicJobs: lo.Map(a.Registry.PeriodicJobs, func(job feature.PeriodicJob, _ int) *river.PeriodicJob {
			buildJob := func() (river.JobArgs, *river.InsertOpts) { return job.Args, nil }
			return river.NewPeriodicJob(river.PeriodicInterval(job.Interval), buildJob, &river.PeriodicJobOpts{RunOnStart: true})
		}),
	}
}
