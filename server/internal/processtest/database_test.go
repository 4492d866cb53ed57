package processtest

import (
	"context"
	"sync"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/postgres"
)

// serverConnections selects the connections of this deployment's server processes. $1 is listTestApplicationNames.
const serverConnections = `pg_stat_activity
	WHERE datname = current_database() AND backend_type = 'client backend' AND application_name <> ALL ($1)`

func (d *deployment) listTestApplicationNames() []string {
	return []string{postgres.GetApplicationName(d.pool), postgres.GetApplicationName(d.localApp.Database.Pool)}
}

func (d *deployment) execSQL(statement string, arguments ...any) {
	d.t.Helper()
	_, err := d.pool.Exec(d.t.Context(), statement, arguments...)
	require.NoError(d.t, err)
}

func queryValue[Value any](d *deployment, query string, arguments ...any) (value Value) {
	d.t.Helper()
	require.NoError(d.t, d.pool.QueryRow(d.t.Context(), query, arguments...).Scan(&value))
	return value
}

// countRows takes the part of a query after FROM.
func (d *deployment) countRows(source string, arguments ...any) int {
	d.t.Helper()
	return queryValue[int](d, "SELECT count(*) FROM "+source, arguments...)
}

// blockWrites makes every write to the table wait until unblock is called.
func (d *deployment) blockWrites(tableName string) (unblock func()) {
	tx, err := d.pool.Begin(d.t.Context())
	require.NoError(d.t, err)
	unblock = sync.OnceFunc(func() { assert.NoError(d.t, tx.Rollback(context.Background())) })
	d.t.Cleanup(unblock)
	_, err = tx.Exec(d.t.Context(), "LOCK TABLE "+tableName+" IN SHARE MODE")
	require.NoError(d.t, err)
	return unblock
}

// waitUntilBlocked returns when serverCount processes are waiting for a lock in the sqlc query called queryName.
func (d *deployment) waitUntilBlocked(queryName string, serverCount int) {
	d.t.Helper()
	const query = "SELECT count(DISTINCT application_name) FROM " + serverConnections + " AND wait_event_type = 'Lock' AND query LIKE $2"
	waitUntil(d.t, queryName+" is blocked", func() bool {
		return queryValue[int](d, query, d.listTestApplicationNames(), "-- name: "+queryName+" %") == serverCount
	})
}

// terminateServerConnections returns when the connections that the server processes had at its start are gone.
func (d *deployment) terminateServerConnections() {
	processIDs := queryValue[[]int](d, "SELECT array_agg(pid) FROM "+serverConnections, d.listTestApplicationNames())
	require.NotEmpty(d.t, processIDs)
	d.execSQL("SELECT pg_terminate_backend(pid) FROM unnest($1::integer[]) AS pid", processIDs)
	waitUntil(d.t, "the connections are closed", func() bool { return d.countRows("pg_stat_activity WHERE pid = ANY ($1)", processIDs) == 0 })
}

// restartServer starts a server once PostgreSQL has noticed that the previous one is gone.
func (d *deployment) restartServer() *serverProcess {
	waitUntil(d.t, "no server is connected", func() bool { return d.countRows(serverConnections, d.listTestApplicationNames()) == 0 })
	return d.startServer()
}
