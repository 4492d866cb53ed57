// Package feature defines what every feature package receives from the composition root.
package feature

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/riverqueue/river"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/push"
	"capnora.app/server/internal/storedfile"
)

// ConversionQueue holds the jobs that use the converter, so that they cannot delay mail.
const ConversionQueue = "conversion"

// Dependencies are the services that handlers and jobs use.
type Dependencies struct {
	Config    config.Config
	Logger    *slog.Logger
	Clock     clock.Clock
	Database  *db.Store
	Files     *storedfile.Store
	Converter *converter.Pool
	Mailer    mail.Sender
	// PushSenders has an entry for each platform that the operator has configured.
	PushSenders map[string]push.Sender
}

// Registry collects a feature's routes and jobs.
type Registry struct {
	// Router enforces the contract on every route that is added to it.
	Router       chi.Router
	Workers      *river.Workers
	PeriodicJobs []PeriodicJob
	PersonalData personaldata.Registry
	// ShutdownHooks end the responses that would otherwise stay open, when the server stops accepting connections.
	ShutdownHooks []func()
}

// PeriodicJob runs at startup and then at every Interval. Its schedule restarts with the leader,
// so it must query for the rows that are due.
type PeriodicJob struct {
	Interval time.Duration
	Args     river.JobArgs
}

// AddJob registers the function that runs jobs with arguments of type Args. An error retries the job.
func AddJob[Args river.JobArgs](registry *Registry, run func(ctx context.Context, args Args) error) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return run(ctx, job.Args)
	}))
}

// AddPeriodicJob registers run and schedules it with zero arguments.
func AddPeriodicJob[Args river.JobArgs](registry *Registry, interval time.Duration, run func(ctx context.Context, args Args) error) {
	AddJob(registry, run)
	var args Args
	registry.PeriodicJobs = append(registry.PeriodicJobs, PeriodicJob{Interval: interval, Args: args})
}
