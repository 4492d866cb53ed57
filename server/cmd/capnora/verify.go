package main

import (
	"context"
	"fmt"

	"github.com/caarlos0/env/v11"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/storedfile"
)

// verifyFiles prints one line for each finding, and fails if there is any.
func verifyFiles(ctx context.Context) error {
	var settings struct {
		StorageDirectory string `env:"STORAGE_DIRECTORY,notEmpty"`
		StorageKey       string `env:"STORAGE_KEY,notEmpty"`
	}
	if err := env.Parse(&settings); err != nil {
		return err
	}
	disk, err := filestore.New(settings.StorageDirectory, settings.StorageKey)
	if err != nil {
		return err
	}
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	database, err := db.NewStore(pool, clock.System{})
	if err != nil {
		return err
	}
	report, err := storedfile.NewStore(disk, database, clock.System{}).Verify(ctx)
	if err != nil {
		return err
	}
	for _, finding := range report.Findings {
		fmt.Printf("%s\t%s\t%s\n", finding.Kind, finding.Path, finding.Detail)
	}
	summary := fmt.Sprintf("referenced files: %d, findings: %d", report.ReferenceCount, len(report.Findings))
	if len(report.Findings) > 0 {
		return fmt.Errorf("verification failed; %s", summary)
	}
	fmt.Println(summary)
	return nil
}
