package document

import (
	"bufio"
	"cmp"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/platform/text"
	"capnora.app/server/internal/storedfile"
)

const (
	maxFileBytes   = 20 << 20
	maxFieldBytes  = 4 << 10
	maxNameLength  = 200
	detectionBytes = 3 << 10
)

var (
	errFileTooLarge    = problem.New(http.StatusRequestEntityTooLarge, "file_too_large", "This file is over the 20 MB limit.")
	errUnsupportedType = problem.New(http.StatusUnsupportedMediaType, "unsupported_file_type", "This file isn’t a PDF, JPEG, PNG or HEIC.")
	errOneFileRequired = problem.NewFieldError("file", "Choose one file to upload.")
)

// uploadForm is a multipart upload whose file is on disk and not yet retained. Its parts can come in any order.
type uploadForm struct {
	id       uuid.UUID
	name     string
	fileName string
	mimeType string
	file     filestore.Info
}

func (f *uploadForm) readParts(ctx context.Context, files *storedfile.Store, reader *multipart.Reader) error {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return problem.ErrMalformed
		}
		if part.FormName() == "file" {
			err = f.readFile(ctx, files, part)
		} else {
			err = f.readField(part)
		}
		if err != nil {
			return err
		}
	}
	if f.file.Key == uuid.Nil {
		return errOneFileRequired
	}
	return nil
}

func (f *uploadForm) readField(part *multipart.Part) error {
	value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
	if err != nil {
		return problem.ErrMalformed
	}
	switch part.FormName() {
	case "name":
		f.name = string(value)
	case "id":
		if f.id, err = uuid.ParseBytes(value); err != nil {
			return problem.NewFieldError("id", "This value isn’t valid.")
		}
	}
	return nil
}

func (f *uploadForm) readFile(ctx context.Context, files *storedfile.Store, part *multipart.Part) error {
	if f.file.Key != uuid.Nil {
		return errOneFileRequired
	}
	content := bufio.NewReader(http.MaxBytesReader(nil, part, maxFileBytes))
	head, err := content.Peek(detectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return problem.ErrMalformed
	}
	f.fileName, f.mimeType = part.FileName(), mimetype.Detect(head).String()
	if _, isAccepted := fileExtensions[f.mimeType]; !isAccepted {
		return errUnsupportedType
	}
	f.file, err = files.Create(ctx, content)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errFileTooLarge
	}
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return problem.ErrMalformed
	}
	return err
}

func (f *uploadForm) getNewFile() NewFile {
	return NewFile{Name: cleanName(cmp.Or(f.name, f.fileName), f.mimeType), MIMEType: f.mimeType, Stored: f.file}
}

// cleanName returns one line of at most maxNameLength characters that is not blank.
func cleanName(name, mimeType string) string {
	return cmp.Or(text.Truncate(strings.Join(strings.Fields(name), " "), maxNameLength), "Document"+fileExtensions[mimeType])
}
