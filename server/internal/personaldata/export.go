package personaldata

import (
	"archive/zip"
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/clock"
	"capnora.app/server/internal/storedfile"
)

const readme = `Your Capnora data

records/  Everything that Capnora keeps about you, with one JSON file for each kind of record.
files/    Every file, exactly as it was uploaded. The characters in parentheses
          are the start of the storage_key in that file's record.

Times carry their offset from UTC. Money is in cents.
`

// Exporter writes everything that a Registry declares about one user.
type Exporter struct {
	registry *Registry
	database *db.Store
	files    *storedfile.Store
	clock    clock.Clock
	// stagingSlots admits one export at a time to the step that needs two database connections.
	stagingSlots *semaphore.Weighted
}

// NewExporter returns an Exporter that also covers the tables declared after the call.
func NewExporter(registry *Registry, database *db.Store, files *storedfile.Store, clock clock.Clock) *Exporter {
	return &Exporter{registry: registry, database: database, files: files, clock: clock, stagingSlots: semaphore.NewWeighted(1)}
}

// WriteArchive streams a ZIP of the user's records and original files. It holds no row or file content in memory,
// and no database connection while it waits for destination.
func (e *Exporter) WriteArchive(ctx context.Context, destination io.Writer, userID uuid.UUID) (err error) {
	recordsKey, err := e.stageRecords(ctx, userID)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, e.files.Discard(context.WithoutCancel(ctx), recordsKey)) }()
	files, err := e.listFiles(ctx, userID)
	if err != nil {
		return err
	}
	archive := zip.NewWriter(destination)
	if err := e.writeReadme(archive); err != nil {
		return err
	}
	if err := e.copyStagedRecords(archive, recordsKey); err != nil {
		return err
	}
	for _, file := range files {
		if err := e.copyFile(archive, file); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (e *Exporter) writeReadme(archive *zip.Writer) error {
	entry, err := e.createEntry(archive, "README.txt", zip.Deflate)
	if err != nil {
		return err
	}
	_, err = io.WriteString(entry, readme)
	return err
}

func (e *Exporter) createEntry(archive *zip.Writer, name string, method uint16) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: e.clock.Now()})
}
