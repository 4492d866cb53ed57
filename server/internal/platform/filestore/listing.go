package filestore

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"filippo.io/age"
	"github.com/google/uuid"
)

// Entry is a complete or partial file on disk.
type Entry struct {
	Path string
	Key  uuid.UUID
}

// ListEntries returns the files whose key starts with keyPrefix. It omits names that are not storage keys.
func (s *Store) ListEntries(keyPrefix byte) ([]Entry, error) {
	directory := filepath.Dir(s.GetPath(uuid.UUID{keyPrefix}))
	files, err := os.ReadDir(directory)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("list stored files: %w", err)
	}
	var entries []Entry
	for _, file := range files {
		if key, err := uuid.Parse(strings.TrimSuffix(file.Name(), partialSuffix)); err == nil {
			entries = append(entries, Entry{Path: filepath.Join(directory, file.Name()), Key: key})
		}
	}
	return entries, nil
}

// IsEmpty reports whether the directory has no entry at all, like the mount point of an unmounted volume.
func (s *Store) IsEmpty() (bool, error) {
	entries, err := os.ReadDir(s.directory)
	return len(entries) == 0, err
}

// IsKeyMismatch reports whether Open failed because the file was encrypted with another storage key.
func IsKeyMismatch(err error) bool {
	_, isMismatch := errors.AsType[*age.NoIdentityMatchError](err)
	return isMismatch
}
