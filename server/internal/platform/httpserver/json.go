package httpserver

import (
	stdjson "encoding/json"
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// responseCodec encodes with go-json, since encoding is a fifth of a list request's time with encoding/json.
// Request bodies are still decoded by the standard library.
type responseCodec struct {
	runtime.StdJSONCodec
}

func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// MarshalWrite implements runtime.StreamingJSONCodec.
func (responseCodec) MarshalWrite(w io.Writer, value any) error {
	return json.NewEncoder(w).Encode(value)
}

// UnmarshalRead implements runtime.StreamingJSONCodec.
func (responseCodec) UnmarshalRead(r io.Reader, value any) error {
	return stdjson.NewDecoder(r).Decode(value)
}
