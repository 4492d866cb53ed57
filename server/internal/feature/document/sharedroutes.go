package document

import (
	"context"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/platform/httpserver"
)

// ServeFunc answers with one form of a document.
type ServeFunc func(w http.ResponseWriter, r *http.Request, row db.Document) error

// ResolveFunc returns document fileID if it belongs to record id and the caller may open it.
type ResolveFunc func(ctx context.Context, id, fileID uuid.UUID) (db.Document, error)

// MountRoutes adds the download, thumbnail and page routes under pattern, which has the parameters {id} and {fileId}.
func (s *SharedFiles) MountRoutes(router chi.Router, pattern string, resolveDocument ResolveFunc, serveDownload ServeFunc) {
	for suffix, serve := range map[string]ServeFunc{"/download": serveDownload, "/thumbnail": s.ServeThumbnail, "/pages/{pageNumber}": s.ServePage} {
		router.Get(pattern+suffix, httpserver.HandleErrors(func(w http.ResponseWriter, r *http.Request) error {
			id, err := httpserver.ParsePathID(r, "id")
			if err != nil {
				return err
			}
			fileID, err := httpserver.ParsePathID(r, "fileId")
			if err != nil {
				return err
			}
			row, err := resolveDocument(r.Context(), id, fileID)
			if err != nil {
				return err
			}
			return serve(w, r, row)
		}))
	}
}
