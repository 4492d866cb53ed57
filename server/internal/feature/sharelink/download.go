package sharelink

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/samber/lo"

	"capnora.app/server/internal/db"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/pdf"
	"capnora.app/server/internal/platform/problem"
)

// linkEvent is a view or a download that the sender will see.
type linkEvent struct {
	link      db.ShareLink
	kind      ShareLinkEventKind
	itemTitle *string
}

func (h *handler) downloadPDF(w http.ResponseWriter, r *http.Request) error {
	link, contents, err := h.loadSharedContents(r)
	if err != nil {
		return err
	}
	download := httpserver.Download{ContentType: pdf.MIMEType, FileName: contents.FormatFileName(contents.Name, ".pdf")}
	return h.servePDF(w, r, packet.ComputeLayout(contents), download, linkEvent{link: link, kind: ShareLinkEventKindPdfDownload})
}

func (h *handler) downloadItem(w http.ResponseWriter, r *http.Request) error {
	link, contents, err := h.loadSharedContents(r)
	if err != nil {
		return err
	}
	item, isSelected := lo.Find(contents.Items, func(item packet.Item) bool { return item.ID.String() == chi.URLParam(r, "id") })
	if !isSelected || len(item.Attachments) == 0 {
		return problem.ErrNotFound
	}
	download := httpserver.Download{ContentType: pdf.MIMEType, FileName: contents.FormatFileName(item.Title, ".pdf"), Inline: true}
	event := linkEvent{link: link, kind: ShareLinkEventKindItemDownload, itemTitle: &item.Title}
	return h.servePDF(w, r, packet.ComputeItemLayout(contents, item), download, event)
}

func (h *handler) downloadZIP(w http.ResponseWriter, r *http.Request) error {
	link, contents, err := h.loadSharedContents(r)
	if err != nil {
		return err
	}
	if err := h.admitDownload(r, linkEvent{link: link, kind: ShareLinkEventKindZipDownload}); err != nil {
		return err
	}
	httpserver.Download{ContentType: "application/zip", FileName: contents.FormatFileName(contents.Name, ".zip")}.SetHeaders(w)
	return h.builder.WriteZIP(w, packet.ComputeLayout(contents))
}

func (h *handler) loadSharedContents(r *http.Request) (db.ShareLink, packet.Contents, error) {
	link, err := h.authorizeRecipient(r)
	if err != nil {
		return db.ShareLink{}, packet.Contents{}, err
	}
	contents, err := h.builder.WaitForContents(r.Context(), link.PacketID)
	return link, contents, err
}

func (h *handler) servePDF(w http.ResponseWriter, r *http.Request, layout packet.Layout, download httpserver.Download, event linkEvent) error {
	file, err := h.builder.BuildPDF(r.Context(), layout, "")
	if err != nil {
		return err
	}
	defer file.Close()
	if err := h.admitDownload(r, event); err != nil {
		return err
	}
	return download.ServeGenerated(w, file)
}

// admitDownload checks the link again, since it can be revoked while a request waits for pending files or other builds.
func (h *handler) admitDownload(r *http.Request, event linkEvent) error {
	if _, err := h.getActiveLink(r); err != nil {
		return err
	}
	return h.recordEvent(r, event)
}

// recordEvent ignores HEAD, which mail scanners send.
func (h *handler) recordEvent(r *http.Request, event linkEvent) error {
	if r.Method == http.MethodHead {
		return nil
	}
	ctx := r.Context()
	return h.Database.Transact(ctx, func(tx *db.Tx) error {
		if event.kind == ShareLinkEventKindView {
			if err := tx.IncrementShareLinkViews(ctx, event.link.ID); err != nil {
				return err
			}
		}
		return tx.CreateShareLinkEvent(ctx, db.CreateShareLinkEventParams{
			ShareLinkID: event.link.ID, Kind: string(event.kind), ItemTitle: event.itemTitle, OccurredAt: tx.Now,
		})
	})
}
