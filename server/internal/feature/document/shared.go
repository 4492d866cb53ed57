package document

import (
	"context"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature"
	"capnora.app/server/internal/platform/filestore"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
	"capnora.app/server/internal/storedfile"
)

var errNoRendition = problem.New(http.StatusConflict, "no_rendition", "This file isn’t ready to download. If it stays that way, ask its owner for another copy.")

// SharedFiles serves documents to people other than their owner, and receives organizations' uploads. The caller authorizes.
type SharedFiles struct {
	handler handler
}

// NewFile is content that is in the file store and has not been retained yet.
type NewFile struct {
	Name     string
	MIMEType string
	Stored   filestore.Info
}

// NewSharedFiles returns a SharedFiles on the instance's file store.
func NewSharedFiles(dependencies feature.Dependencies) *SharedFiles {
	return &SharedFiles{handler{dependencies}}
}

// CreateOrganizationDocument stores a document that belongs to an organization, and queues its renditions.
func CreateOrganizationDocument(ctx context.Context, tx *db.Tx, organizationID uuid.UUID, file NewFile) (db.Document, error) {
	if err := storedfile.Retain(ctx, tx, file.Stored.Key); err != nil {
		return db.Document{}, err
	}
	row, err := tx.CreateOrganizationDocument(ctx, db.CreateOrganizationDocumentParams{
		OrganizationID: organizationID, Name: file.Name, MimeType: file.MIMEType, SizeBytes: file.Stored.SizeBytes,
		Sha256: file.Stored.SHA256, StorageKey: file.Stored.Key, Now: tx.Now,
	})
	if err != nil {
		return db.Document{}, err
	}
	return row, tx.EnqueueJobs(ctx, processDocumentArgs{DocumentID: row.ID})
}

// ReceiveUpload applies the limits of POST /files, and discards the file unless store retains it.
func (s *SharedFiles) ReceiveUpload(ctx context.Context, body *multipart.Reader, store func(tx *db.Tx, file NewFile) error) error {
	var form uploadForm
	defer s.handler.discardUpload(ctx, &form)
	if err := form.readParts(ctx, s.handler.Files, body); err != nil {
		return err
	}
	return s.handler.Database.Transact(ctx, func(tx *db.Tx) error {
		return store(tx, NewFile{Name: form.getDocumentName(), MIMEType: form.mimeType, Stored: form.file})
	})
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
