// Package migrations embeds the schema migrations. They only go forward: a rollback is a restore from backup.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
