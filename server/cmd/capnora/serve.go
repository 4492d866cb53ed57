package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"capnora.app/server/internal/app"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/postgres"
)

func runServer(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	pool, err := postgres.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(ctx, pool); err != nil {
		return err
	}
	converterPool, err := converter.NewPool(converter.Options{
		ProcessCount: settings.ConverterProcesses, CacheDirectory: settings.ConverterCacheDirectory,
	})
	if err != nil {
		return err
	}
	defer converterPool.Close()
	server, err := app.New(app.Options{
		Converter: converterPool,
		Config:    settings,
		Logger:    slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		Pool:      pool,
		Clock:     clock.System{},
		Mailer:    mail.SMTPSender{Settings: settings.SMTP},
	})
	if err != nil {
		return err
	}
	if err := server.Files.CheckSettings(ctx); err != nil {
		return err
	}
	if !settings.HasTLSTermination() {
		server.Logger.WarnContext(ctx, "serving plain HTTP; a deployment needs TLS_CERTIFICATE_FILE, or a TLS proxy named in TRUSTED_PROXIES")
	}
	return server.Serve(ctx)
}
