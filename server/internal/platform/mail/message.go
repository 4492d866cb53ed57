// Package mail owns outgoing email: its branded layout and SMTP delivery.
package mail

import (
	"context"
	_ "embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"strings"

	"github.com/samber/lo"
)

var (
	//go:embed message.gohtml
	layoutSource string
	//go:embed logo.png
	logoPNG []byte

	layout = template.Must(template.New("message").Parse(layoutSource))
)

// Sender delivers a message or returns an error; the calling job retries.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is the content of one email. Every field is plain text; empty fields are left out.
type Message struct {
	To      string
	Subject string
	// Eyebrow is a line above the heading, such as the name of an organization.
	Eyebrow    string
	Heading    string
	Paragraphs []string
	// Code is shown large, for the reader to type.
	Code     string
	Rows     []Row
	Action   *Action
	Footnote string
}

// Row is one line of a list in a message.
type Row struct {
	Title  string
	Detail string
}

// Action is the button of a message. Its URL is not sanitized, so it must hold no unvalidated input.
type Action struct {
	Label string
	URL   template.URL
}

// RenderText returns the plain-text body.
func (m Message) RenderText() string {
	rows := lo.Map(m.Rows, func(row Row, _ int) string { return "- " + row.Title + ": " + row.Detail })
	var link string
	if m.Action != nil {
		link = m.Action.Label + ": " + string(m.Action.URL)
	}
	blocks := []string{m.Eyebrow, m.Heading, strings.Join(m.Paragraphs, "\n\n"), m.Code, strings.Join(rows, "\n"), link, m.Footnote, "Capnora"}
	return strings.Join(lo.Compact(blocks), "\n\n") + "\n"
}

// RenderHTML returns the branded body as a self-contained page.
func (m Message) RenderHTML() (string, error) {
	return m.renderLayout(template.URL("data:image/png;base64," + base64.StdEncoding.EncodeToString(logoPNG)))
}

func (m Message) renderLayout(logoURL template.URL) (string, error) {
	data := struct {
		Message
		LogoURL template.URL
	}{m, logoURL}
	var body strings.Builder
	if err := layout.Execute(&body, data); err != nil {
		return "", fmt.Errorf("render mail layout: %w", err)
	}
	return body.String(), nil
}
