// Package mail owns outgoing email: its branded layout and SMTP delivery.
package mail

import (
	"context"
	_ "embed"
	"fmt"
	"html/template"
	"strings"

	"github.com/samber/lo"
)

//go:embed message.gohtml
var layoutSource string

var layout = template.Must(template.New("message").Parse(layoutSource))

// Sender delivers a message or returns an error; the calling job retries.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is the content of one email. Every field is plain text; empty fields are left out.
type Message struct {
	To         string
	Subject    string
	Heading    string
	Paragraphs []string
	// Code is shown large, for the reader to type.
	Code     string
	Rows     []Row
	Footnote string
}

// Row is one line of a list in a message.
type Row struct {
	Title  string
	Detail string
}

// RenderText returns the plain-text body.
func (m Message) RenderText() string {
	rows := lo.Map(m.Rows, func(row Row, _ int) string { return "- " + row.Title + ": " + row.Detail })
	blocks := []string{m.Heading, strings.Join(m.Paragraphs, "\n\n"), m.Code, strings.Join(rows, "\n"), m.Footnote, "Capnora"}
	return strings.Join(lo.Compact(blocks), "\n\n") + "\n"
}

// RenderHTML returns the branded body.
func (m Message) RenderHTML() (string, error) {
	var body strings.Builder
	if err := layout.Execute(&body, m); err != nil {
		return "", fmt.Errorf("render mail layout: %w", err)
	}
	return body.String(), nil
}
