package document

import (
	"bytes"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/problem"
)

var imageDownload = httpserver.Download{ContentType: "image/jpeg"}

// ParsePageIndex returns the zero-based index of the pageNumber path parameter.
func ParsePageIndex(r *http.Request, pageCount int) (int, error) {
	pageNumber, err := strconv.Atoi(chi.URLParam(r, "pageNumber"))
	if err != nil || pageNumber < 1 || pageNumber > pageCount {
		return 0, problem.ErrNotFound
	}
	return pageNumber - 1, nil
}

// ServePageImage answers with one page as a JPEG.
func ServePageImage(w http.ResponseWriter, r *http.Request, pool *converter.Pool, page converter.PageRequest) error {
	encoded, err := pool.RenderPage(r.Context(), page)
	if err != nil {
		return err
	}
	return imageDownload.ServeGenerated(w, bytes.NewReader(encoded))
}

func (h *handler) downloadOriginal(w http.ResponseWriter, r *http.Request) error {
	row, err := h.getRequestedDocument(r)
	if err != nil {
		return err
	}
	return h.serveOriginal(w, r, row)
}

func (h *handler) serveOriginal(w http.ResponseWriter, r *http.Request, row db.Document) error {
	return h.serveFile(w, r, row.StorageKey, httpserver.Download{ContentType: row.MimeType, FileName: FormatFileName(row)})
}

func (h *handler) downloadThumbnail(w http.ResponseWriter, r *http.Request) error {
	row, err := h.getRequestedDocument(r)
	if err != nil {
		return err
	}
	return h.serveThumbnail(w, r, row)
}

func (h *handler) serveThumbnail(w http.ResponseWriter, r *http.Request, row db.Document) error {
	if row.ThumbnailKey == nil {
		return problem.ErrNotFound
	}
	return h.serveFile(w, r, *row.ThumbnailKey, imageDownload)
}

func (h *handler) downloadPageImage(w http.ResponseWriter, r *http.Request) error {
	row, err := h.getRequestedDocument(r)
	if err != nil {
		return err
	}
	return h.servePage(w, r, row)
}

func (h *handler) servePage(w http.ResponseWriter, r *http.Request, row db.Document) error {
	pageIndex, err := ParsePageIndex(r, row.PageCount)
	if err != nil {
		return err
	}
	content, err := h.Files.ReadAll(*row.PdfKey)
	if err != nil {
		return err
	}
	return ServePageImage(w, r, h.Converter, converter.PageRequest{PDF: content, PageIndex: pageIndex})
}

func (h *handler) getRequestedDocument(r *http.Request) (db.Document, error) {
	id, err := httpserver.ParsePathID(r, "id")
	if err != nil {
		return db.Document{}, err
	}
	return documents.Get(r.Context(), h.Database.Queries, id)
}

func (h *handler) serveFile(w http.ResponseWriter, r *http.Request, storageKey uuid.UUID, download httpserver.Download) error {
	file, err := h.Files.Open(storageKey)
	if err != nil {
		return err
	}
	defer file.Close()
	download.ServeStored(w, r, file)
	return nil
}
