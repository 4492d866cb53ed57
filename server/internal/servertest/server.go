// Package servertest runs the whole server for one test, on its own database and storage directory.
package servertest

import (
	"io/fs"
	"log/slog"
	"net/http"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/servertest/localapp"
)

// Every test starts at StartTime, which is on StartDate in all of the contiguous United States.
var (
	StartTime = time.Date(2027, time.January, 9, 18, 0, 0, 0, time.UTC)
	StartDate = calendar.NewDate(2027, time.January, 9)
)

// FakeClock moves only when told to.
type FakeClock struct {
	unixMilliseconds atomic.Int64
}

// Now implements clock.Clock.
func (c *FakeClock) Now() time.Time { return time.UnixMilli(c.unixMilliseconds.Load()).UTC() }

// Set moves the clock to instant.
func (c *FakeClock) Set(instant time.Time) { c.unixMilliseconds.Store(instant.UnixMilli()) }

// Advance moves the clock forward.
func (c *FakeClock) Advance(duration time.Duration) { c.unixMilliseconds.Add(duration.Milliseconds()) }

// Server is a running server. Jobs run only in RunJobs and RunPeriodicJobs.
type Server struct {
	*localapp.Instance
	Clock *FakeClock
	// transport is shared by all clients, since a connection for each would exhaust the file descriptors in a long run.
	transport *http.Transport
	t         testing.TB
}

// Start marks the test as parallel and returns a Server that is removed when the test ends.
func Start(t *testing.T) *Server {
	t.Helper()
	return StartWithEnvironment(t, nil)
}

// StartWithEnvironment is Start with some settings overridden.
func StartWithEnvironment(t *testing.T, environment map[string]string) *Server {
	t.Helper()
	return StartWithLogger(t, slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})), environment)
}

// StartWithLogger is StartWithEnvironment for a test that reads the log.
func StartWithLogger(t *testing.T, logger *slog.Logger, environment map[string]string) *Server {
	t.Helper()
	t.Parallel()
	return startServer(t, logger, environment)
}

// StartForBenchmark is StartWithEnvironment for a benchmark, which cannot be marked as parallel.
func StartForBenchmark(b *testing.B, environment map[string]string) *Server {
	b.Helper()
	return startServer(b, slog.New(slog.DiscardHandler), environment)
}

func startServer(t testing.TB, logger *slog.Logger, environment map[string]string) *Server {
	t.Helper()
	fakeClock := &FakeClock{}
	fakeClock.Set(StartTime)
	instance, err := localapp.Start(t.Context(), localapp.Options{Logger: logger, Clock: fakeClock, Environment: environment})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, instance.Close()) })
	transport := &http.Transport{}
	t.Cleanup(transport.CloseIdleConnections)
	return &Server{Instance: instance, Clock: fakeClock, transport: transport, t: t}
}

// RunJobs works until no job is left. A job that fails fails the test.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.Instance.RunJobs(s.t.Context()))
}

// RunPeriodicJobs runs every periodic job once, and the jobs that they insert.
func (s *Server) RunPeriodicJobs() {
	s.t.Helper()
	jobs := lo.Map(s.Registry.PeriodicJobs, func(job feature.PeriodicJob, _ int) river.JobArgs { return job.Args })
	require.NoError(s.t, s.Database.Transact(s.t.Context(), func(tx *db.Tx) error { return tx.EnqueueJobs(s.t.Context(), jobs...) }))
	s.RunJobs()
}

// ExecSQL arranges a state that the API cannot reach in reasonable time.
func (s *Server) ExecSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Database.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// DumpTable returns every row of a table as JSON text.
func (s *Server) DumpTable(name string) (dump string) {
	s.t.Helper()
	require.NoError(s.t, s.Database.Pool.QueryRow(s.t.Context(), "SELECT coalesce(json_agg(t), '[]')::text FROM "+name+" t").Scan(&dump))
	return dump
}

// ListStoredFiles returns the path of every file in the storage directory.
func (s *Server) ListStoredFiles() (paths []string) {
	s.t.Helper()
	require.NoError(s.t, filepath.WalkDir(s.Config.StorageDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}
