// Command capnora is the production server and its maintenance commands. It reads its settings from the environment.
package main

import (
	"cmp"
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"capnora.app/server/internal/platform/converter"
)

const usage = `Usage: capnora [COMMAND]

  serve    Migrate the database, then serve requests and run jobs (the default)
  migrate  Migrate the database and exit
  verify   Check every stored file against the database

Settings are read from the environment.`

var commands = map[string]func(ctx context.Context) error{
	"serve": runServer, "migrate": migrateDatabase, "verify": verifyFiles,
	"help": printUsage, "--help": printUsage, "-h": printUsage,
}

func main() {
	converter.ServeIfChild()
	configureGarbageCollector()
	name := cmp.Or(strings.Join(os.Args[1:], " "), "serve")
	command, isKnown := commands[name]
	if !isKnown {
		fmt.Fprintf(os.Stderr, "capnora: unknown command %q\n\n%s\n", name, usage)
		os.Exit(2)
	}
	if err := runUntilSignal(command); err != nil {
		fmt.Fprintln(os.Stderr, "capnora:", err)
		os.Exit(1)
	}
}

func runUntilSignal(command func(ctx context.Context) error) error {
	ctx, stop := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stop()
	return command(ctx)
}

func printUsage(context.Context) error {
	_, err := fmt.Println(usage)
	return err
}
