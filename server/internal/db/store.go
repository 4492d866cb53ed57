// Package db owns database access: the queries that sqlc generates, and transactions that also insert jobs.
package db

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"capnora.app/server/internal/platform/clock"
)

// Store runs single queries on the pool and opens transactions.
type Store struct {
	*Queries
	Pool  *pgxpool.Pool
	clock clock.Clock
	jobs  *river.Client[pgx.Tx]
}

// Tx runs queries and inserts jobs in one transaction.
type Tx struct {
	*Queries
	// Now is the time at which the transaction began.
	Now  time.Time
	tx   pgx.Tx
	jobs *river.Client[pgx.Tx]
}

// NewStore returns a Store on pool.
func NewStore(pool *pgxpool.Pool, clock clock.Clock) (*Store, error) {
	jobs, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create job inserter: %w", err)
	}
	return &Store{Queries: newQueries(pool), Pool: pool, clock: clock, jobs: jobs}, nil
}

// Transact commits when operation returns nil and rolls back otherwise.
// operation must not query through the Store: waiting for a second connection can exhaust the pool.
func (s *Store) Transact(ctx context.Context, operation func(tx *Tx) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		return operation(&Tx{Queries: newQueries(tx), Now: s.clock.Now(), tx: tx, jobs: s.jobs})
	})
}

// ReadSnapshot runs read-only queries that all see the database at one instant.
func (s *Store) ReadSnapshot(ctx context.Context, operation func(queries *Queries) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, s.Pool, options, func(tx pgx.Tx) error { return operation(newQueries(tx)) })
}

// EnqueueJobs inserts jobs that become visible at commit. Arguments are stored as plain JSON, so they hold ids only.
func (t *Tx) EnqueueJobs(ctx context.Context, jobs ...river.JobArgs) error {
	if len(jobs) == 0 {
		return nil
	}
	params := make([]river.InsertManyParams, len(jobs))
	for index, args := range jobs {
		params[index].Args = args
	}
	if _, err := t.jobs.InsertManyTx(ctx, t.tx, params); err != nil {
		return fmt.Errorf("enqueue %d jobs of kind %s: %w", len(jobs), jobs[0].Kind(), err)
	}
	return nil
}

// IsNoRows reports whether a query for one row found none.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}
