// Command checkfiles uploads every file of a directory to a temporary server, prints what became of each,
// and saves the packet that a recipient would download.
package main

import (
	"context"
	"errors"
	"fmt"
	"log"
	"log/slog"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/feature/sharelink"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/servertest/apiclient"
	"capnora.app/server/internal/servertest/localapp"
)

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: checkfiles INPUT_DIRECTORY OUTPUT_DIRECTORY")
	}
	if err := run(context.Background(), os.Args[1], os.Args[2]); err != nil {
		log.Fatal(err)
	}
}

func run(ctx context.Context, inputDirectory, outputDirectory string) (err error) {
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	instance, err := localapp.Start(ctx, localapp.Options{Logger: logger, Clock: clock.System{}})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	account, err := instance.CreateAccount(ctx, localapp.Profile{Name: "Nguyễn Łukasz", NPI: "1234567893"})
	if err != nil {
		return err
	}
	documentIDs, err := uploadDirectory(ctx, account.Client, inputDirectory)
	if err != nil {
		return err
	}
	if err := instance.RunJobs(ctx); err != nil {
		return err
	}
	if err := printResults(ctx, instance, documentIDs); err != nil {
		return err
	}
	return savePacket(ctx, account.Client, documentIDs, outputDirectory)
}

func uploadDirectory(ctx context.Context, client apiclient.Client, directory string) (documentIDs []uuid.UUID, err error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, err
	}
	for _, entry := range entries {
		if entry.IsDir() {
			continue
		}
		content, err := os.ReadFile(filepath.Join(directory, entry.Name()))
		if err != nil {
			return nil, err
		}
		uploaded, err := apiclient.Call[document.Document](ctx, client, http.MethodPost, "/files", apiclient.Upload{FileName: entry.Name(), Content: content})
		if err != nil {
			fmt.Printf("%s was refused: %v", entry.Name(), err)
			continue
		}
		documentIDs = append(documentIDs, uploaded.ID)
	}
	return documentIDs, nil
}

func printResults(ctx context.Context, instance *localapp.Instance, documentIDs []uuid.UUID) error {
	table := tabwriter.NewWriter(os.Stdout, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "FILE\tSTATE\tPAGES\tORIGINAL IN ZIP\tMESSAGE")
	for _, id := range documentIDs {
		row, err := instance.Database.GetDocument(ctx, id)
		if err != nil {
			return err
		}
		message := lo.FromPtr(document.ConvertDocument(row).ProcessingMessage)
		fmt.Fprintf(table, "%s\t%s\t%d\t%t\t%s\n", row.Name, row.ProcessingState, row.PageCount, row.OriginalShareable, message)
	}
	return table.Flush()
}

func savePacket(ctx context.Context, client apiclient.Client, documentIDs []uuid.UUID, outputDirectory string) error {
	packetPath := "/packets/" + uuid.NewString()
	body := apiclient.Object{"name": "File check", "documentIds": documentIDs, "updatedAt": clock.System{}.Now()}
	if _, err := apiclient.Call[any](ctx, client, http.MethodPut, packetPath, body); err != nil {
		return err
	}
	link, err := apiclient.Call[sharelink.CreatedShareLink](ctx, client, http.MethodPost, packetPath+"/share-links", apiclient.Object{"expiresInDays": 1})
	if err != nil {
		return err
	}
	if err := os.MkdirAll(outputDirectory, 0o700); err != nil {
		return err
	}
	for _, name := range []string{"packet.pdf", "packet.zip"} {
		content, err := client.Download(ctx, strings.TrimPrefix(link.URL, client.BaseURL)+"/"+name)
		if err != nil {
			return err
		}
		if err := os.WriteFile(filepath.Join(outputDirectory, name), content, 0o600); err != nil {
			return err
		}
		fmt.Println("Saved", filepath.Join(outputDirectory, name))
	}
	return nil
}
