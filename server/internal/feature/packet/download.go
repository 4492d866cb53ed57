package packet

import (
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/audit"
	"capnora.app/server/internal/feature/document"
	"capnora.app/server/internal/platform/converter"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/pdf"
)

func (h *handler) downloadPDF(w http.ResponseWriter, r *http.Request) error {
	contents, err := h.loadRequestedContents(r, downloadEvent)
	if err != nil {
		return err
	}
	file, err := h.builder.BuildPDF(r.Context(), ComputeLayout(contents), r.Header.Get("Capnora-Pdf-Password"))
	if err != nil {
		return err
	}
	defer file.Close()
	return httpserver.Download{ContentType: pdf.MIMEType, FileName: contents.FormatFileName(contents.Name, ".pdf")}.ServeGenerated(w, file)
}

// downloadPageImage renders from the one part that holds the page, without merging the packet.
func (h *handler) downloadPageImage(w http.ResponseWriter, r *http.Request) error {
	contents, err := h.loadRequestedContents(r, viewEvent)
	if err != nil {
		return err
	}
	layout := ComputeLayout(contents)
	pageIndex, err := document.ParsePageIndex(r, layout.PageCount)
	if err != nil {
		return err
	}
	page := converter.PageRequest{PageIndex: pageIndex}
	current, _, isAttachment := lo.FindLastIndexOf(layout.placements, func(candidate placement) bool { return candidate.firstPageNumber <= pageIndex+1 })
	if isAttachment {
		page.PageIndex -= current.firstPageNumber - 1
		page.PDF, err = h.builder.readPlacement(layout, current)
	} else {
		page.PDF, err = layout.cover.Encode()
	}
	if err != nil {
		return err
	}
	return document.ServePageImage(w, r, h.Converter, page)
}

func (h *handler) loadRequestedContents(r *http.Request, event audit.Event) (Contents, error) {
	id, err := httpserver.ParsePathID(r, "id")
	if err != nil {
		return Contents{}, err
	}
	if err := h.authorizeReading(r.Context(), id, event); err != nil {
		return Contents{}, err
	}
	return h.builder.WaitForContents(r.Context(), id)
}
