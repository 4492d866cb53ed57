package main

import (
	"context"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"

	"capnora.app/server/internal/platform/postgres"
)

func migrateDatabase(ctx context.Context) error {
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(ctx, pool)
}

// connectDatabase reads DATABASE_URL alone, so that a maintenance command needs none of the other secrets.
func connectDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	var settings struct {
		DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	}
	if err := env.Parse(&settings); err != nil {
		return nil, err
	}
	return postgres.Connect(ctx, settings.DatabaseURL)
}
