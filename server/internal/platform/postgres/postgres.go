// Package postgres owns the connection pool and schema migration.
package postgres

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"capnora.app/server/migrations"
)

// minDefaultPoolSize replaces pgx's 4, with which a small machine's cores idle while requests wait for a connection.
const minDefaultPoolSize = 8

// plannerSettings applies to every connection. A query over a large organization passes PostgreSQL's cost threshold for JIT,
// whose compilation takes longer than it saves. The default random_page_cost, 4, prefers scanning 20,000 rows to 100 index lookups.
const plannerSettings = "SET jit = off; SET random_page_cost = 1.1"

// Connect opens a pool and checks that the database answers.
func Connect(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = max(config.MaxConns, minDefaultPoolSize)
	}
	config.ConnConfig.RuntimeParams["application_name"] = "capnora-" + rand.Text()
	config.AfterConnect = func(ctx context.Context, connection *pgx.Conn) error {
		uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
		connection.TypeMap().RegisterType(uuidType)
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}})
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		_, err := connection.Exec(ctx, plannerSettings)
		return err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return pool, nil
}

// GetApplicationName returns the name under which pg_stat_activity lists the connections of pool, and of no other pool.
func GetApplicationName(pool *pgxpool.Pool) string {
	return pool.Config().ConnConfig.RuntimeParams["application_name"]
}

// Migrate brings River's tables and the application's schema to the newest version.
// Instances that start together take turns.
func Migrate(ctx context.Context, pool *pgxpool.Pool) (err error) {
	// River's migrator takes no lock. Closing this connection releases the one taken for it.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the migration lock: %w", err)
	}
	defer func() { err = errors.Join(err, lockConnection.Close(ctx)) }()
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended('migrations', 0))"); err != nil {
		return fmt.Errorf("acquire the migration lock: %w", err)
	}
	jobMigrator, err := rivermigrate.New(riverpgxv5.New(pool), nil)
	if err != nil {
		return fmt.Errorf("create job migrator: %w", err)
	}
	if _, err := jobMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate job tables: %w", err)
	}
	return migrateSchema(pool)
}

func migrateSchema(pool *pgxpool.Pool) (err error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	defer func() { err = errors.Join(err, driver.Close()) }()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create schema migrator: %w", err)
	}
	err = migrator.Up()
	if errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("migrate schema: the database was migrated by a newer release: %w", err)
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return nil
}
