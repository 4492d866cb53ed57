// Package postgrestest creates databases for development, tests and benchmarks on the server that DATABASE_URL names.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"capnora.app/server/internal/platform/postgres"
	"capnora.app/server/migrations"
)

// GetDatabaseURL returns DATABASE_URL, or a database on the local server.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///capnora_dev")
}

// CreateDatabaseIfMissing creates the database that GetDatabaseURL names.
func CreateDatabaseIfMissing(ctx context.Context) error {
	return useServer(ctx, func(server databaseServer) error {
		return server.createIfMissing(ctx, strings.TrimPrefix(server.address.Path, "/"))
	})
}

// CreateTemporaryDatabase returns the URL of a new, migrated database and the function that drops it.
func CreateTemporaryDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	return createWithRandomName(ctx, func(server databaseServer, name string) error {
		templateName, err := server.prepareTemplate(ctx)
		if err != nil {
			return err
		}
		_, err = server.connection.Exec(ctx, "CREATE DATABASE "+name+" TEMPLATE "+templateName)
		return err
	})
}

// CreateEmptyDatabase is CreateTemporaryDatabase without the migrations.
func CreateEmptyDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	return createWithRandomName(ctx, func(server databaseServer, name string) error { return server.createIfMissing(ctx, name) })
}

func createWithRandomName(ctx context.Context, create func(server databaseServer, name string) error) (databaseURL string, drop func() error, err error) {
	name := "capnora_temp_" + strings.ToLower(rand.Text())
	err = useServer(ctx, func(server databaseServer) error {
		databaseURL = server.getURL(name)
		return create(server, name)
	})
	drop = func() error {
		ctx := context.WithoutCancel(ctx)
		return useServer(ctx, func(server databaseServer) error {
			_, err := server.connection.Exec(ctx, "DROP DATABASE "+name+" WITH (FORCE)")
			return err
		})
	}
	return databaseURL, drop, err
}

type databaseServer struct {
	address    url.URL
	connection *pgx.Conn
}

func useServer(ctx context.Context, operation func(server databaseServer) error) error {
	address, err := url.Parse(GetDatabaseURL())
	if err != nil {
		return errors.New("DATABASE_URL is not a postgres:// URL")
	}
	server := databaseServer{address: *address}
	// Unlike pgx's own parser, the pool's accepts parameters such as pool_max_conns.
	config, err := pgxpool.ParseConfig(server.getURL("postgres"))
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if server.connection, err = pgx.ConnectConfig(ctx, config.ConnConfig); err != nil {
		return fmt.Errorf("PostgreSQL is not reachable; start it or set DATABASE_URL (%s)", strings.Join(strings.Fields(err.Error()), " "))
	}
	return errors.Join(operation(server), server.connection.Close(ctx))
}

func (s databaseServer) getURL(databaseName string) string {
	s.address.Path = "/" + databaseName
	return s.address.String()
}

func (s databaseServer) hasDatabase(ctx context.Context, name string) (exists bool, err error) {
	err = s.connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

func (s databaseServer) createIfMissing(ctx context.Context, name string) error {
	exists, err := s.hasDatabase(ctx, name)
	if err == nil && !exists {
		_, err = s.connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
	}
	return err
}

// prepareTemplate migrates once per set of migration files. A template gets its name only when it is complete.
func (s databaseServer) prepareTemplate(ctx context.Context) (string, error) {
	name := "capnora_template_" + hashMigrations()
	if exists, err := s.hasDatabase(ctx, name); err != nil || exists {
		return name, err
	}
	if _, err := s.connection.Exec(ctx, "SELECT pg_advisory_lock(hashtextextended($1, 0))", name); err != nil {
		return "", err
	}
	if exists, err := s.hasDatabase(ctx, name); err != nil || exists {
		return name, err
	}
	draftName := name + "_draft"
	if _, err := s.connection.Exec(ctx, "DROP DATABASE IF EXISTS "+draftName); err != nil {
		return "", err
	}
	if err := s.createIfMissing(ctx, draftName); err != nil {
		return "", err
	}
	pool, err := postgres.Connect(ctx, s.getURL(draftName))
	if err != nil {
		return "", err
	}
	err = postgres.Migrate(ctx, pool)
	pool.Close()
	if err == nil {
		_, err = s.connection.Exec(ctx, "ALTER DATABASE "+draftName+" RENAME TO "+name)
	}
	return name, err
}

func hashMigrations() string {
	hash := sha256.New()
	for _, name := range lo.Must(fs.Glob(migrations.Files, "*.sql")) {
		hash.Write(lo.Must(migrations.Files.ReadFile(name)))
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}
