// Package localapp assembles the server with fakes in place of outside services, for development, tests and benchmarks.
package localapp

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"

	"filippo.io/age"
	"github.com/samber/lo"

	"capnora.app/server/internal/app"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/mail/mailtest"
	"capnora.app/server/internal/platform/postgres"
	"capnora.app/server/internal/platform/postgres/postgrestest"
	"capnora.app/server/internal/platform/secret"
)

// A test binary has no main function of its own in which to become a converter process.
func init() {
	converter.ServeIfChild()
}

// GetConverter returns the pool that every Instance of this process shares. Its children exit with the process.
var GetConverter = sync.OnceValue(func() *converter.Pool {
	return lo.Must(converter.NewPool(converter.Options{ProcessCount: 2, CacheDirectory: GetCacheDirectory()}))
})

// Options configures an Instance.
type Options struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// Environment overrides settings. Without DATABASE_URL or STORAGE_DIRECTORY, Close removes the temporary one used instead.
	Environment map[string]string
}

// Instance is an App that answers on a loopback port. It runs no jobs until asked to.
type Instance struct {
	*app.App
	URL         string
	Mailbox     *mailtest.InMemoryMailbox
	Environment map[string]string
	cleanups    []func() error
}

// Start returns a migrated Instance.
func Start(ctx context.Context, options Options) (*Instance, error) {
	listener := httptest.NewUnstartedServer(nil)
	instance := &Instance{URL: "http://" + listener.Listener.Addr().String(), Mailbox: &mailtest.InMemoryMailbox{}}
	if err := instance.assemble(ctx, options); err != nil {
		listener.Close()
		return nil, errors.Join(err, instance.Close())
	}
	listener.Config.Handler = instance.Router
	listener.Start()
	instance.cleanups = append(instance.cleanups, func() error {
		listener.CloseClientConnections()
		listener.Close()
		return nil
	})
	return instance, nil
}

// Close stops the instance and removes its temporary data.
func (i *Instance) Close() (err error) {
	for _, cleanup := range slices.Backward(i.cleanups) {
		err = errors.Join(err, cleanup())
	}
	return err
}

// GenerateKeys returns new values for the secret settings.
func GenerateKeys() map[string]string {
	return map[string]string{"STORAGE_KEY": lo.Must(age.GenerateX25519Identity()).String(), "SIGNING_KEY": secret.GenerateToken()}
}

// GetCacheDirectory returns where compiled PDFium code is kept between runs.
func GetCacheDirectory() string {
	return filepath.Join(lo.Must(os.UserCacheDir()), "capnora")
}

func (i *Instance) assemble(ctx context.Context, options Options) error {
	if err := i.prepareEnvironment(ctx, options.Environment); err != nil {
		return err
	}
	settings, err := config.Load(i.Environment)
	if err != nil {
		return err
	}
	pool, err := postgres.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	i.cleanups = append(i.cleanups, func() error { pool.Close(); return nil })
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	i.App, err = app.New(app.Options{
		Config: settings, Logger: options.Logger, Pool: pool, Converter: GetConverter(), Clock: options.Clock, Mailer: i.Mailbox,
	})
	return err
}

func (i *Instance) prepareEnvironment(ctx context.Context, overrides map[string]string) error {
	i.Environment = map[string]string{
		"PUBLIC_URL": i.URL,
		// Required by config.Load. Mail goes to Mailbox.
		"SMTP_HOST": "127.0.0.1",
		"SMTP_FROM": "capnora@example.com",
	}
	// Seeds, tests and benchmarks send every request from one address.
	for _, name := range []string{"SIGN_INS", "CODES", "SHARED_DOWNLOADS", "INVITATIONS", "UPLOADS", "PACKET_BUILDS"} {
		i.Environment["RATE_LIMIT_"+name] = "1000000"
	}
	maps.Copy(i.Environment, GenerateKeys())
	maps.Copy(i.Environment, overrides)
	if i.Environment["DATABASE_URL"] == "" {
		databaseURL, dropDatabase, err := postgrestest.CreateTemporaryDatabase(ctx)
		if err != nil {
			return err
		}
		i.Environment["DATABASE_URL"] = databaseURL
		i.cleanups = append(i.cleanups, dropDatabase)
	}
	if i.Environment["STORAGE_DIRECTORY"] == "" {
		directory, err := os.MkdirTemp("", "capnora-storage-")
		if err != nil {
			return err
		}
		i.Environment["STORAGE_DIRECTORY"] = directory
		i.cleanups = append(i.cleanups, func() error { return os.RemoveAll(directory) })
	}
	return nil
}
