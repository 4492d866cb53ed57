package notification

import (
	"html/template"
	"io"
	"net/http"

	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/mail"
)

const (
	appLinkPagePath = "/open"
	// appLinkPagePolicy allows the inline styles and the logo of the mail layout.
	appLinkPagePolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

// BuildEmailAction returns the button that leads from an email to the app's screen at path.
func BuildEmailAction(settings config.Config, path string) *mail.Action {
	return &mail.Action{Label: "Open in Capnora", URL: template.URL(settings.PublicURL + appLinkPagePath + "?path=" + path)}
}

// showAppLinkPage stands between an email and the app, because mail clients remove a capnora:// link.
// The contract restricts the characters of the path parameter.
func showAppLinkPage(w http.ResponseWriter, r *http.Request) error {
	page, err := mail.Message{
		Subject: "Open Capnora", Heading: "Continue in the app",
		Paragraphs: []string{"Capnora runs on your phone. If you’re at a computer, open the email on your phone instead."},
		Action:     &mail.Action{Label: "Open the app", URL: template.URL("capnora:/" + r.URL.Query().Get("path"))},
		Footnote:   "Nothing happened? Install Capnora, then sign in with the address that got the email.",
	}.RenderHTML()
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", appLinkPagePolicy)
	_, err = io.WriteString(w, page)
	return err
}
