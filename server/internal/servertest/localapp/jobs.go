package localapp

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const jobPollInterval = 20 * time.Millisecond

// RunJobs works until no job is left, including jobs that other jobs insert. It returns the error of a job that fails.
func (i *Instance) RunJobs(ctx context.Context) error {
	workerConfig := i.BuildWorkerConfig()
	workerConfig.PeriodicJobs, workerConfig.TestOnly, workerConfig.PollOnly = nil, true, true
	workerConfig.FetchPollInterval = jobPollInterval
	workers, err := river.NewClient(riverpgxv5.New(i.Database.Pool), workerConfig)
	if err != nil {
		return err
	}
	failures, unsubscribe := workers.Subscribe(river.EventKindJobFailed)
	defer unsubscribe()
	if err := workers.Start(ctx); err != nil {
		return err
	}
	return errors.Join(i.waitUntilIdle(ctx, failures), workers.Stop(ctx))
}

func (i *Instance) waitUntilIdle(ctx context.Context, failures <-chan *river.Event) error {
	for {
		var hasJobs bool
		err := i.Database.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM river_job WHERE state IN ('available', 'running', 'retryable'))").Scan(&hasJobs)
		if err != nil || !hasJobs {
			return err
		}
		select {
		case failure := <-failures:
			return fmt.Errorf("job %s failed: %s", failure.Job.Kind, failure.Job.Errors[len(failure.Job.Errors)-1].Error)
		case <-time.After(jobPollInterval):
		}
	}
}
