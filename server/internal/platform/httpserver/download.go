package httpserver

import (
	"io"
	"mime"
	"net/http"
	"strconv"
	"time"
)

// SizedReader is content of a known length, such as a *bytes.Reader.
type SizedReader interface {
	io.Reader
	Size() int64
}

// Download describes a response that is a file.
type Download struct {
	ContentType string
	// FileName is the name to save under. Without it the response has no Content-Disposition.
	FileName string
	// Inline lets a browser display the file instead of saving it.
	Inline bool
}

// SetHeaders prepares a response whose body the caller streams.
func (d Download) SetHeaders(w http.ResponseWriter) {
	w.Header().Set("Content-Type", d.ContentType)
	if d.FileName == "" {
		return
	}
	disposition := "attachment"
	if d.Inline {
		disposition = "inline"
		w.Header().Set("Content-Security-Policy", inlineContentSecurityPolicy)
	}
	w.Header().Set("Content-Disposition", mime.FormatMediaType(disposition, map[string]string{"filename": d.FileName}))
}

// ServeStored sends immutable content and honors Range requests.
func (d Download) ServeStored(w http.ResponseWriter, r *http.Request, content io.ReadSeeker) {
	d.SetHeaders(w)
	http.ServeContent(w, r, "", time.Time{}, content)
}

// ServeGenerated sends content that was built for this request. It ignores Range, because two builds can differ.
func (d Download) ServeGenerated(w http.ResponseWriter, content SizedReader) error {
	d.SetHeaders(w)
	w.Header().Set("Content-Length", strconv.FormatInt(content.Size(), 10))
	_, err := io.Copy(w, content)
	return err
}
