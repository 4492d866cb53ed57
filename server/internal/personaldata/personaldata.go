// Package personaldata owns the declarations by which each feature takes part in data export and account deletion.
//
// Rows are purged by foreign keys that cascade from users, and files by the release_stored_files trigger.
// A test compares the declarations with the database schema.
package personaldata

import (
	"context"

	"capnora.app/server/internal/db"
)

// Table says how one table that refers to users, directly or through other tables, is exported and deleted.
type Table struct {
	Name string
	// ExportCondition is an SQL condition that selects the rows of user $1, such as "owner_id = $1".
	ExportCondition string
	// OmittedColumns are left out of the export: secrets, storage keys and other people's data.
	OmittedColumns []string
	// FileQuery selects the storage key, file name and MIME type of each stored file to export for user $1.
	FileQuery string
	// ExportException says why the table has no ExportCondition.
	ExportException string
	// DeletionException says why rows outlive the user, in a table that no cascade from users reaches.
	DeletionException string
}

// DeletionHook runs in the transaction that deletes an account, before the purge. An error vetoes the deletion;
// a problem.Error tells the user why.
type DeletionHook func(ctx context.Context, tx *db.Tx, user db.User) error

// Registry collects the declarations of every feature.
type Registry struct {
	Tables        []Table
	DeletionHooks []DeletionHook
}

// AddTables declares tables.
func (r *Registry) AddTables(tables ...Table) {
	r.Tables = append(r.Tables, tables...)
}

// AddOwnedTables declares tables whose rows are exported whole to the user in their owner_id column.
func (r *Registry) AddOwnedTables(names ...string) {
	for _, name := range names {
		r.AddTables(Table{Name: name, ExportCondition: "owner_id = $1"})
	}
}

// ExemptTables declares tables that are neither exported nor deleted with a user, for the given reason.
func (r *Registry) ExemptTables(reason string, names ...string) {
	for _, name := range names {
		r.AddTables(Table{Name: name, ExportException: reason, DeletionException: reason})
	}
}

// AddDeletionHook registers hook.
func (r *Registry) AddDeletionHook(hook DeletionHook) {
	r.DeletionHooks = append(r.DeletionHooks, hook)
}
