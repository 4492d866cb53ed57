package httpserver

import (
	"encoding/json"
	"fmt"
	"net/http"
	"runtime/debug"

	"capnora.app/server/internal/platform/problem"
)

// HandleErrors adapts a plain handler that returns an error.
func HandleErrors(handler func(w http.ResponseWriter, r *http.Request) error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if err := handler(w, r); err != nil {
			WriteError(w, r, err)
		}
	}
}

// WriteError answers with the problem document for err.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	refusal := PrepareErrorResponse(w, r, err)
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(refusal.Status)
	if err := json.NewEncoder(w).Encode(refusal); err != nil {
		panic(http.ErrAbortHandler)
	}
}

// WriteMalformedRequest answers a request that generated code could not decode.
// It drops the decoder's error, which can quote submitted values.
func WriteMalformedRequest(w http.ResponseWriter, r *http.Request, _ error) {
	WriteError(w, r, problem.ErrMalformed)
}

// PrepareErrorResponse adds an unexpected error to the request log and returns what the client is told.
// When the response has begun it aborts the connection, so that a partial download never looks complete.
func PrepareErrorResponse(w http.ResponseWriter, r *http.Request, err error) *problem.Error {
	refusal := problem.Convert(err)
	state := getExchange(r)
	if refusal.Status == http.StatusInternalServerError {
		state.failure = err
	}
	if state.writer.Status() != 0 {
		panic(http.ErrAbortHandler)
	}
	w.Header().Del("Content-Disposition")
	w.Header().Del("Content-Length")
	return refusal
}

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			switch value := recover(); value {
			case nil:
			case http.ErrAbortHandler:
				panic(value)
			default:
				WriteError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
