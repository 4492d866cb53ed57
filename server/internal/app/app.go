// Package app is the composition root: it connects the platform services to the features and runs them.
package app

import (
	"log/slog"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"capnora.app/server/api"
	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/feature/auth"
	"capnora.app/server/internal/feature/ratelimit"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/push"
	"capnora.app/server/internal/storedfile"
)

// Options holds what an entry point chooses.
type Options struct {
	Config config.Config
	Logger *slog.Logger
	// Pool is connected to a migrated database.
	Pool      *pgxpool.Pool
	Converter *converter.Pool
	Clock     clock.Clock
	Mailer    mail.Sender
}

// App is one instance of the server.
type App struct {
	feature.Dependencies
	Router   *chi.Mux
	Registry *feature.Registry
}

// New assembles an App. It starts nothing.
func New(options Options) (*App, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	dependencies, err := createDependencies(options)
	if err != nil {
		return nil, err
	}
	router := httpserver.NewRouter(options.Config, options.Logger)
	registry := &feature.Registry{
		Router:  router.With(httpserver.EnforceContract(contract, auth.NewAuthenticator(dependencies)), ratelimit.EnforceLimits(contract, dependencies)),
		Workers: river.NewWorkers(),
	}
	registerFeatures(registry, dependencies)
	return &App{Dependencies: dependencies, Router: router, Registry: registry}, nil
}

func createDependencies(options Options) (feature.Dependencies, error) {
	database, err := db.NewStore(options.Pool, options.Clock)
	if err != nil {
		return feature.Dependencies{}, err
	}
	disk, err := filestore.New(options.Config.StorageDirectory, options.Config.StorageKey)
	if err != nil {
		return feature.Dependencies{}, err
	}
	pushSenders, err := push.NewSenders(options.Config, options.Clock)
	if err != nil {
		return feature.Dependencies{}, err
	}
	return feature.Dependencies{
		Config: options.Config, Logger: options.Logger, Clock: options.Clock, Mailer: options.Mailer, PushSenders: pushSenders,
		Database: database, Files: storedfile.NewStore(disk, database, options.Clock), Converter: options.Converter,
	}, nil
}
