package app

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/postgres"
)

const (
	jobTimeout         = 5 * time.Minute
	defaultWorkerCount = 10
	// resultSaveTimeout is how long shutdown waits for the database to store the results of jobs that have ended.
	resultSaveTimeout = 3 * time.Second
)

// BuildWorkerConfig returns the configuration of a River client that runs every registered job.
func (a *App) BuildWorkerConfig() *river.Config {
	return &river.Config{
		Logger:               a.Logger,
		Workers:              a.Registry.Workers,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: jobTimeout + time.Minute,
		SoftStopTimeout:      a.getSoftStopTimeout(),
		FetchCooldown:        10 * time.Millisecond,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: defaultWorkerCount},
			// While one job reads or stores files, another uses the converter process.
			feature.ConversionQueue: {MaxWorkers: 2 * int(a.Config.ConverterProcesses)},
		},
		PeriodicJobs: lo.Map(a.Registry.PeriodicJobs, func(job feature.PeriodicJob, _ int) *river.PeriodicJob {
			buildJob := func() (river.JobArgs, *river.InsertOpts) { return job.Args, nil }
			return river.NewPeriodicJob(river.PeriodicInterval(job.Interval), buildJob, &river.PeriodicJobOpts{RunOnStart: true})
		}),
	}
}

// startWorkers returns a client that works until its Stop is called, even after ctx is canceled.
func (a *App) startWorkers(ctx context.Context) (*river.Client[pgx.Tx], error) {
	if err := a.requeueAbandonedJobs(ctx); err != nil {
		return nil, err
	}
	workerConfig := a.BuildWorkerConfig()
	workerConfig.ID = postgres.GetApplicationName(a.Database.Pool)
	workers, err := river.NewClient(riverpgxv5.New(a.Database.Pool), workerConfig)
	if err != nil {
		return nil, err
	}
	return workers, workers.Start(context.WithoutCancel(ctx))
}

// stopWorkers bounds the wait, since River retries storing a job's result for as long as the database is unavailable.
// A job whose result is not stored runs again.
func (a *App) stopWorkers(ctx context.Context, workers *river.Client[pgx.Tx]) error {
	timeout := a.getSoftStopTimeout() + resultSaveTimeout
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	if err := workers.Stop(ctx); err != nil {
		return fmt.Errorf("stop job workers within %s: %w", timeout, err)
	}
	return nil
}

// getSoftStopTimeout returns how long running jobs may continue once the workers are stopping.
func (a *App) getSoftStopTimeout() time.Duration {
	return a.Config.ShutdownTimeout / 4
}

// requeueAbandonedJobs releases the running jobs of instances that have no database connection. River would wait
// for RescueStuckJobsAfter, and until then a half-converted file blocks every packet that contains it.
func (a *App) requeueAbandonedJobs(ctx context.Context) error {
	result, err := a.Database.Pool.Exec(ctx, `
		UPDATE river_job SET state = 'available'
		WHERE state = 'running' AND attempt < max_attempts AND NOT EXISTS (
			SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = attempted_by[cardinality(attempted_by)])`)
	if err != nil {
		return fmt.Errorf("requeue abandoned jobs: %w", err)
	}
	if result.RowsAffected() > 0 {
		a.Logger.WarnContext(ctx, "requeued the jobs of a stopped instance", "job_count", result.RowsAffected())
	}
	return nil
}
