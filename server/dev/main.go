// Command dev is the development server: the production application with a fake mailbox and sample accounts.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"capnora.app/server/dev/seed"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/servertest/localapp"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a database and a storage directory that are removed at exit")
	shouldSeed := flag.Bool("seed", true, "add the sample accounts if they are missing")
	flag.Parse()
	if err := run(*isTemporary, *shouldSeed); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(isTemporary, shouldSeed bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	environment, err := loadEnvironment(ctx, isTemporary)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	instance, err := localapp.Start(ctx, localapp.Options{Logger: logger, Clock: clock.System{}, Environment: environment})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	if shouldSeed {
		if err := seed.CreateSampleData(ctx, instance); err != nil {
			return fmt.Errorf("create sample data: %w", err)
		}
	}
	mountMailbox(instance)
	instance.Router.Post("/dev/print", servePrintedPDF)
	fmt.Printf("API      %[1]s\nMailbox  %[1]s/dev/mail\nLogins   server/dev/README.md\n", instance.Config.PublicURL)
	return instance.Serve(ctx)
}
