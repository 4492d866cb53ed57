package document

import (
	"net/http"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
)

var errNoRendition = problem.New(http.StatusConflict, "no_rendition", "This file isn’t ready to download. If it stays that way, ask its owner for another copy.")

// SharedFiles serves documents to people other than their owner, and receives organizations' uploads. The caller authorizes.
type SharedFiles struct {
	handler handler
}

// NewSharedFiles returns a SharedFiles on the instance's file store.
func NewSharedFiles(dependencies feature.Dependencies) *SharedFiles {
	return &SharedFiles{handler{dependencies}}
}

// ServeDownload sends the original if anyone may have it, and otherwise the rendition, which has no location metadata.
func (s *SharedFiles) ServeDownload(w http.ResponseWriter, r *http.Request, row db.Document) error {
	if !row.OriginalShareable {
		if row.PdfKey == nil {
			return errNoRendition
		}
		row.StorageKey, row.MimeType = *row.PdfKey, pdf.MIMEType
	}
	return s.ServeOriginal(w, r, row)
}

// ServeOriginal sends the uploaded bytes, which only the document's owner or organization may have.
func (s *SharedFiles) ServeOriginal(w http.ResponseWriter, r *http.Request, row db.Document) error {
	return s.handler.serveOriginal(w, r, row)
}

// ServeThumbnail sends a small image of the first page.
func (s *SharedFiles) ServeThumbnail(w http.ResponseWriter, r *http.Request, row db.Document) error {
	return s.handler.serveThumbnail(w, r, row)
}

// ServePage sends the page that the pageNumber path parameter names.
func (s *SharedFiles) ServePage(w http.ResponseWriter, r *http.Request, row db.Document) error {
	return s.handler.servePage(w, r, row)
}

// ConvertSharedDocument is ConvertDocument without the owner's private tags.
func ConvertSharedDocument(row db.Document) Document {
	row.Tags = []string{}
	return ConvertDocument(row)
}
