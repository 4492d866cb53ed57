package metrics

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
)

const queryTimeout = 3 * time.Second

var (
	jobLabels           = []string{"kind", "state"}
	jobCountDescription = prometheus.NewDesc("capnora_jobs", "Unfinished and discarded jobs of all instances.", jobLabels, nil)
	jobAgeDescription   = prometheus.NewDesc("capnora_oldest_job_age_seconds", "Time since the oldest of those jobs was inserted.", jobLabels, nil)
)

func buildPoolCollectors(pool *pgxpool.Pool) []prometheus.Collector {
	return []prometheus.Collector{
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "capnora_database_connections_in_use", Help: "Acquired connections of the pool."},
			func() float64 { return float64(pool.Stat().AcquiredConns()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{Name: "capnora_database_connections_max", Help: "Maximum size of the pool."},
			func() float64 { return float64(pool.Stat().MaxConns()) }),
		prometheus.NewCounterFunc(prometheus.CounterOpts{Name: "capnora_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() }),
	}
}

// jobCollector queries the shared job table at each scrape.
type jobCollector struct {
	pool *pgxpool.Pool
}

func (jobCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- jobCountDescription
	descriptions <- jobAgeDescription
}

func (c jobCollector) Collect(samples chan<- prometheus.Metric) {
	if err := c.collectJobs(samples); err != nil {
		samples <- prometheus.NewInvalidMetric(jobCountDescription, err)
	}
}

func (c jobCollector) collectJobs(samples chan<- prometheus.Metric) error {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	rows, err := c.pool.Query(ctx, `
		SELECT kind, state::text, count(*)::float8, extract(epoch FROM now() - min(created_at))::float8 FROM river_job
		WHERE state IN ('available', 'running', 'retryable', 'discarded') GROUP BY kind, state`)
	if err != nil {
		return err
	}
	var kind, state string
	var jobCount, ageSeconds float64
	_, err = pgx.ForEachRow(rows, []any{&kind, &state, &jobCount, &ageSeconds}, func() error {
		samples <- prometheus.MustNewConstMetric(jobCountDescription, prometheus.GaugeValue, jobCount, kind, state)
		samples <- prometheus.MustNewConstMetric(jobAgeDescription, prometheus.GaugeValue, ageSeconds, kind, state)
		return nil
	})
	return err
}
