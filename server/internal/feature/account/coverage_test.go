package account_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/personaldata"
	"capnora.app/server/internal/servertest"
)

// schemaGraph defines the tables that refer to users through any foreign keys, and through cascading ones.
const schemaGraph = `
	WITH RECURSIVE
	referring (id) AS (
		SELECT 'users'::regclass::oid UNION SELECT conrelid FROM pg_constraint JOIN referring ON confrelid = id),
	purged (id) AS (
		SELECT 'users'::regclass::oid UNION SELECT conrelid FROM pg_constraint JOIN purged ON confrelid = id AND confdeltype = 'c') `

func queryNames(t *testing.T, server *servertest.Server, query string, arguments ...any) []string {
	t.Helper()
	rows, err := server.Database.Pool.Query(t.Context(), schemaGraph+query, arguments...)
	require.NoError(t, err)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return names
}

// listUncoveredTables returns the tables that refer to a user and have no declaration that satisfies isCovered.
func listUncoveredTables(t *testing.T, server *servertest.Server, isCovered func(personaldata.Table) bool) []string {
	t.Helper()
	names := queryNames(t, server, `
		SELECT id::regclass::text FROM referring
		UNION SELECT c.relname FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid
		WHERE c.relkind = 'r' AND a.attname ~ '(email|user_id|owner_id)$'`)
	return lo.Without(names, lo.FilterMap(server.Registry.PersonalData.Tables, func(table personaldata.Table, _ int) (string, bool) {
		return table.Name, isCovered(table)
	})...)
}

func isCoveredByExport(table personaldata.Table) bool {
	return table.ExportCondition != "" || table.ExportException != ""
}

func TestCoverage_ExportsOrExemptsEveryTableThatRefersToAUser(t *testing.T) {
	actual := listUncoveredTables(t, servertest.Start(t), isCoveredByExport)

	assert.Empty(t, actual, "declare these tables through registry.PersonalData in their feature's Register")
}

func TestCoverage_PurgesOrExemptsEveryTableThatRefersToAUser(t *testing.T) {
	server := servertest.Start(t)

	unexempted := listUncoveredTables(t, server, func(table personaldata.Table) bool { return table.DeletionException != "" })

	assert.Empty(t, lo.Without(unexempted, queryNames(t, server, "SELECT id::regclass::text FROM purged")...),
		"these tables need ON DELETE CASCADE from users or a DeletionException")
}

func TestCoverage_DetectsAnUndeclaredTable(t *testing.T) {
	server := servertest.Start(t)

	server.ExecSQL("CREATE TABLE credential_notes (credential_id uuid REFERENCES credentials ON DELETE CASCADE)")

	assert.Contains(t, listUncoveredTables(t, server, isCoveredByExport), "credential_notes")
}

func TestCoverage_HasNoForeignKeyThatBlocksAPurge(t *testing.T) {
	actual := queryNames(t, servertest.Start(t),
		"SELECT conname::text FROM pg_constraint JOIN purged ON confrelid = id WHERE confdeltype NOT IN ('c', 'n') AND NOT condeferred")

	assert.Empty(t, actual, "these foreign keys need ON DELETE CASCADE or SET NULL")
}

func TestCoverage_ExportsNoSecretColumn(t *testing.T) {
	server := servertest.Start(t)
	for _, table := range server.Registry.PersonalData.Tables {
		if table.ExportCondition == "" {
			continue
		}
		secretColumns := queryNames(t, server, `
			SELECT attname::text FROM pg_attribute
			WHERE attrelid = $1::text::regclass AND attname ~ '(password|code|token)_hash$|token$|secret'`, table.Name)

		assert.Empty(t, lo.Without(secretColumns, table.OmittedColumns...), "add these to the OmittedColumns of %s", table.Name)
	}
}

func TestCoverage_DeclaresEachTableOnce(t *testing.T) {
	tables := servertest.Start(t).Registry.PersonalData.Tables

	assert.Empty(t, lo.FindDuplicatesBy(tables, func(table personaldata.Table) string { return table.Name }))
}
