// Package filestore owns files on disk, each encrypted with age.
package filestore

import (
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"filippo.io/age"
	"github.com/google/uuid"
)

const partialSuffix = ".partial"

// Store is a directory of immutable files named by storage key.
type Store struct {
	directory string
	identity  *age.X25519Identity
}

// Info describes a stored file's plaintext.
type Info struct {
	Key       uuid.UUID
	SizeBytes int64
	SHA256    []byte
}

// File is seekable plaintext.
type File struct {
	*io.SectionReader
	io.Closer
}

// New returns a Store in directory, creating it if needed. storageKey is an age X25519 identity.
func New(directory, storageKey string) (*Store, error) {
	identity, err := age.ParseX25519Identity(storageKey)
	if err != nil {
		return nil, errors.New("STORAGE_KEY is not an age X25519 identity (AGE-SECRET-KEY-1…)")
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	return &Store{directory: directory, identity: identity}, nil
}

// Write stores content under key durably. After an error, nothing remains on disk.
func (s *Store) Write(key uuid.UUID, content io.Reader) (Info, error) {
	hash := sha256.New()
	sizeBytes, err := s.writeAtomically(s.GetPath(key), io.TeeReader(content, hash))
	if err != nil {
		return Info{}, errors.Join(fmt.Errorf("write file %s: %w", key, err), s.Delete(key))
	}
	return Info{Key: key, SizeBytes: sizeBytes, SHA256: hash.Sum(nil)}, nil
}

// Open returns the plaintext of key.
func (s *Store) Open(key uuid.UUID) (*File, error) {
	file, err := os.Open(s.GetPath(key))
	if err != nil {
		return nil, err
	}
	return openPlaintext(file, s.identity)
}

// ReadAll returns the whole plaintext of key.
func (s *Store) ReadAll(key uuid.UUID) ([]byte, error) {
	file, err := s.Open(key)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	content := make([]byte, file.Size())
	if _, err := io.ReadFull(file, content); err != nil {
		return nil, fmt.Errorf("read file %s: %w", key, err)
	}
	return content, nil
}

// Delete removes key and any interrupted write of it. A missing file is not an error.
func (s *Store) Delete(key uuid.UUID) error {
	return errors.Join(os.RemoveAll(s.GetPath(key)), os.RemoveAll(s.GetPath(key)+partialSuffix))
}

// GetPath returns where the ciphertext of key is kept.
func (s *Store) GetPath(key uuid.UUID) string {
	name := key.String()
	return filepath.Join(s.directory, name[:2], name)
}

func (s *Store) writeAtomically(path string, content io.Reader) (int64, error) {
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return 0, err
	}
	file, err := os.OpenFile(path+partialSuffix, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, err
	}
	var sizeBytes int64
	err = writeCiphertext(file, s.identity, func(plaintext io.Writer) (err error) {
		sizeBytes, err = io.Copy(plaintext, content)
		return err
	})
	if err := errors.Join(err, file.Sync(), file.Close()); err != nil {
		return 0, err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return 0, err
	}
	return sizeBytes, errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
