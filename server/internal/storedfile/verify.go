package storedfile

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"math"

	"github.com/samber/lo"
)

// FindingKind says how a file and the database disagree.
type FindingKind string

// A missing or corrupt file has a row that refers to it. An orphaned file has none, and no cleanup will remove it.
const (
	FindingMissing  FindingKind = "missing"
	FindingCorrupt  FindingKind = "corrupt"
	FindingOrphaned FindingKind = "orphaned"
)

// Finding is one inconsistency.
type Finding struct {
	Kind   FindingKind
	Path   string
	Detail string
}

// Report is the result of Verify.
type Report struct {
	ReferenceCount int
	Findings       []Finding
}

// Verify decrypts every referenced file and looks for files that the database does not know. It changes nothing, and
// servers may be running. It handles the keys of one first byte at a time, which bounds its memory.
func (s *Store) Verify(ctx context.Context) (Report, error) {
	var total Report
	for keyPrefix := range math.MaxUint8 + 1 {
		report, err := s.verifyKeyPrefix(ctx, keyPrefix)
		if err != nil {
			return Report{}, err
		}
		total.ReferenceCount += report.ReferenceCount
		if len(report.Findings) == 0 {
			continue
		}
		// A file that is retained or deleted during one pass looks inconsistent in that pass only.
		repeated, err := s.verifyKeyPrefix(ctx, keyPrefix)
		if err != nil {
			return Report{}, err
		}
		total.Findings = append(total.Findings, lo.Intersect(report.Findings, repeated.Findings)...)
	}
	return total, nil
}

func (s *Store) verifyKeyPrefix(ctx context.Context, keyPrefix int) (Report, error) {
	entries, err := s.disk.ListEntries(byte(keyPrefix))
	if err != nil {
		return Report{}, err
	}
	references, err := s.listReferences(ctx, "WHERE get_byte(uuid_send(storage_key), 0) = $1", keyPrefix)
	if err != nil {
		return Report{}, err
	}
	// Read after the references, so that a key that is released in between is in at least one of the two lists.
	unreferencedKeys, err := s.database.ListUnreferencedFilesByPrefix(ctx, keyPrefix)
	if err != nil {
		return Report{}, err
	}
	report, knownKeys := Report{ReferenceCount: len(references)}, lo.Keyify(unreferencedKeys)
	for _, current := range references {
		if err := ctx.Err(); err != nil {
			return Report{}, err
		}
		knownKeys[current.Key] = struct{}{}
		switch err := s.checkContent(current); {
		case errors.Is(err, fs.ErrNotExist):
			report.Findings = append(report.Findings, Finding{FindingMissing, s.disk.GetPath(current.Key), current.Column})
		case err != nil:
			report.Findings = append(report.Findings, Finding{FindingCorrupt, s.disk.GetPath(current.Key), current.Column + ": " + err.Error()})
		}
	}
	for _, entry := range entries {
		if !lo.HasKey(knownKeys, entry.Key) {
			report.Findings = append(report.Findings, Finding{FindingOrphaned, entry.Path, "no row refers to it"})
		}
	}
	return report, nil
}

// checkContent reads to the end, since age authenticates a file chunk by chunk.
func (s *Store) checkContent(expected reference) error {
	file, err := s.disk.Open(expected.Key)
	if err != nil {
		return err
	}
	defer file.Close()
	hash := sha256.New()
	if _, err := io.Copy(hash, file); err != nil {
		return err
	}
	if actual := hash.Sum(nil); expected.SHA256 != nil && !bytes.Equal(actual, expected.SHA256) {
		return fmt.Errorf("SHA-256 is %x, expected %x", actual, expected.SHA256)
	}
	return nil
}
