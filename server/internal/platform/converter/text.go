package converter

import (
	"context"
	"errors"
	"net/rpc"
	"strings"

	"capnora.app/server/internal/platform/text"
)

// maxTextLength, in characters, covers the first pages of a document.
const maxTextLength = 20_000

// ExtractText returns the beginning of a PDF's text layer.
func (p *Pool) ExtractText(ctx context.Context, content []byte) (extracted string, err error) {
	err = p.call(ctx, "ExtractText", content, &extracted)
	return extracted, err
}

// ExtractText is the child's side of Pool.ExtractText.
func (s *Service) ExtractText(content []byte, extracted *string) error {
	pageTexts, err := s.engine.ExtractText(content, "")
	*extracted = text.Truncate(strings.Join(pageTexts, "\n"), maxTextLength)
	return err
}

// IsFileError reports whether a call failed because of its file, so that repeating it would fail again.
func IsFileError(err error) bool {
	_, isServiceError := errors.AsType[rpc.ServerError](err)
	return isServiceError || errors.Is(err, errChildAborted)
}
