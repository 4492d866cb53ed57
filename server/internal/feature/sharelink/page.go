package sharelink

import (
	"bytes"
	"cmp"
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"errors"
	"fmt"
	"html/template"
	"net/http"

	"github.com/go-chi/chi/v5"

	"capnora.app/server/internal/feature/account"
	"capnora.app/server/internal/feature/packet"
	"capnora.app/server/internal/platform/apitypes"
	"capnora.app/server/internal/platform/brand"
	"capnora.app/server/internal/platform/calendar"
	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/text"
)

var (
	//go:embed templates/*.gohtml
	templateFiles embed.FS
	//go:embed templates/page.css
	stylesheet template.CSS

	pageTemplate = template.Must(template.New("page.gohtml").Funcs(template.FuncMap{
		"getStylesheet":  func() template.CSS { return stylesheet },
		"formatName":     account.FormatProfessionalName,
		"formatCount":    text.FormatCount,
		"getStatusLabel": func(status apitypes.CredentialStatus) string { return apitypes.StatusLabels[status] },
	}).ParseFS(templateFiles, "templates/*.gohtml"))

	stylesheetHash        = sha256.Sum256([]byte(stylesheet))
	contentSecurityPolicy = "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(stylesheetHash[:]) +
		"'; font-src 'self'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

// pageState selects what page.gohtml shows.
type pageState string

const (
	stateContents    pageState = "contents"
	statePasscode    pageState = "passcode"
	stateLocked      pageState = "locked"
	stateUnavailable pageState = "unavailable"
	stateFailed      pageState = "failed"
)

var statesByStatus = map[int]pageState{
	http.StatusForbidden: statePasscode, http.StatusTooManyRequests: stateLocked, http.StatusNotFound: stateUnavailable,
}

type pageData struct {
	State    pageState
	PagePath string
	Message  string
	// The remaining fields are set only in stateContents.
	Contents       packet.Contents
	Summary        string
	UpdatedOn      calendar.Date
	AvailableUntil calendar.Date
}

func (h *handler) showPage(w http.ResponseWriter, r *http.Request) error {
	link, err := h.authorizeRecipient(r)
	if errors.Is(err, errPasscodeRequired) {
		return renderPage(w, http.StatusOK, pageData{State: statePasscode, PagePath: getPagePath(r)})
	}
	if err != nil {
		return err
	}
	contents, err := h.builder.LoadContents(r.Context(), link.PacketID)
	if err != nil {
		return err
	}
	if err := h.recordEvent(r, linkEvent{link: link, kind: ShareLinkEventKindView}); err != nil {
		return err
	}
	return renderPage(w, http.StatusOK, pageData{
		State: stateContents, PagePath: getPagePath(r), Contents: contents, Summary: formatSummary(contents),
		UpdatedOn: calendar.GetDate(contents.UpdatedAt, contents.Location), AvailableUntil: calendar.GetDate(link.ExpiresAt, contents.Location),
	})
}

func formatSummary(contents packet.Contents) string {
	summary := text.FormatCount(len(contents.Items)+len(contents.RecordSections), "item")
	if contents.HasPendingFiles() {
		return summary
	}
	return summary + " · " + text.FormatCount(packet.ComputeLayout(contents).PageCount, "page")
}

// handlePageErrors answers an error with a page, since the recipient is a person with a browser.
func handlePageErrors(serve func(w http.ResponseWriter, r *http.Request) error) http.HandlerFunc {
	return httpserver.HandleErrors(func(w http.ResponseWriter, r *http.Request) error {
		err := serve(w, r)
		if err == nil {
			return nil
		}
		refusal := httpserver.PrepareErrorResponse(w, r, err)
		state := cmp.Or(statesByStatus[refusal.Status], stateFailed)
		return renderPage(w, refusal.Status, pageData{State: state, PagePath: getPagePath(r), Message: refusal.Detail})
	})
}

func renderPage(w http.ResponseWriter, status int, data pageData) error {
	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, data); err != nil {
		return fmt.Errorf("render share page in state %s: %w", data.State, err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	w.WriteHeader(status)
	_, err := body.WriteTo(w)
	return err
}

func serveFont(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=604800")
	http.ServeFileFS(w, r, brand.Fonts, "fonts/"+chi.URLParam(r, "name"))
}
