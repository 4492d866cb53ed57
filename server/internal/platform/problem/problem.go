// Package problem owns the one error type that reaches clients, and its RFC 9457 form.
package problem

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// Error is a refusal. Detail and FieldErrors are shown to users, so they are written in users' words.
type Error struct {
	Status      int               `json:"status"`
	Code        string            `json:"code"`
	Title       string            `json:"title"`
	Detail      string            `json:"detail"`
	FieldErrors map[string]string `json:"fieldErrors,omitempty"`
}

// Errors that any operation can return.
var (
	// ErrNotFound also answers for another user's record, so that a reply does not reveal its existence.
	ErrNotFound        = New(http.StatusNotFound, "not_found", "We couldn’t find that. It may have been deleted.")
	ErrUnauthenticated = New(http.StatusUnauthorized, "unauthenticated", "Your session has ended. Sign in again.")
	ErrMalformed       = New(http.StatusBadRequest, "malformed_request", "We couldn’t read that request. Try again.")
	errInvalidText     = New(http.StatusUnprocessableEntity, "invalid_text", "The text contains a character that can’t be saved.")
	errInternal        = New(http.StatusInternalServerError, "internal_error", "Something went wrong on our side. Try again in a moment.")
)

// New returns an Error with a stable code.
func New(status int, code, detail string) *Error {
	return &Error{Status: status, Code: code, Title: http.StatusText(status), Detail: detail}
}

// NewFieldError returns a validation failure for one request field.
func NewFieldError(field, message string) *Error {
	err := New(http.StatusUnprocessableEntity, "validation_failed", message)
	err.FieldErrors = map[string]string{field: message}
	return err
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s (status %d)", e.Code, e.Status)
}

// Convert maps any error to the Error that the client receives. A query that found no row is ErrNotFound.
func Convert(err error) *Error {
	if refusal, ok := errors.AsType[*Error](err); ok {
		return refusal
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrNotFound
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return New(http.StatusRequestEntityTooLarge, "request_too_large", fmt.Sprintf("The request is over the %d MB limit.", tooLarge.Limit>>20))
	}
	// PostgreSQL refuses NUL and invalid UTF-8 in text and jsonb.
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(pgError.Code == pgerrcode.CharacterNotInRepertoire || pgError.Code == pgerrcode.UntranslatableCharacter) {
		return errInvalidText
	}
	return errInternal
}
