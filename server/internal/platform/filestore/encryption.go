package filestore

import (
	"errors"
	"fmt"
	"io"
	"os"

	"filippo.io/age"
)

// Spool returns what write produces as a temporary file, so that a slow download holds no memory.
// The file has no name and a key of its own; nothing is recoverable after Close or a crash.
func Spool(write func(plaintext io.Writer) error) (*File, error) {
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return nil, fmt.Errorf("generate spool key: %w", err)
	}
	file, err := os.CreateTemp("", "capnora-spool-")
	if err != nil {
		return nil, err
	}
	if err := errors.Join(os.Remove(file.Name()), writeCiphertext(file, identity, write)); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return openPlaintext(file, identity)
}

func writeCiphertext(file *os.File, identity *age.X25519Identity, write func(plaintext io.Writer) error) error {
	encryptor, err := age.Encrypt(file, identity.Recipient())
	if err != nil {
		return err
	}
	if err := write(encryptor); err != nil {
		return err
	}
	return encryptor.Close()
}

// openPlaintext takes ownership of file and closes it on failure.
func openPlaintext(file *os.File, identity *age.X25519Identity) (*File, error) {
	stat, err := file.Stat()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	plaintext, sizeBytes, err := age.DecryptReaderAt(file, stat.Size(), identity)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt %s: %w", file.Name(), err), file.Close())
	}
	return &File{SectionReader: io.NewSectionReader(plaintext, 0, sizeBytes), Closer: file}, nil
}
