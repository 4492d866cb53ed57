package main

import (
	"encoding/json"
	"fmt"
	"html/template"
	"net/http"

	"github.com/samber/lo"

	"capnora.app/server/internal/platform/httpserver"
	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/servertest/localapp"
)

const shownMessageCount = 50

var mailboxPage = template.Must(template.New("mailbox").Parse(`<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Development mailbox</title>
<body style="max-width:640px;margin:24px auto;font-family:system-ui">
<h1>Development mailbox</h1>
{{range .}}
<p><strong>{{.Subject}}</strong> to {{.To}}</p>
<iframe title="{{.Subject}}" sandbox srcdoc="{{.RenderHTML}}" style="width:100%;height:480px;border:0"></iframe>
{{else}}<p>No mail yet.</p>{{end}}`))

// mountMailbox prints each emailed code and serves the fake mailbox.
func mountMailbox(instance *localapp.Instance) {
	instance.Mailbox.OnMessage = func(message mail.Message) {
		if message.Code != "" {
			fmt.Printf("Code for %s: %s\n", message.To, message.Code)
		}
	}
	instance.Router.Get("/dev/mail", httpserver.HandleErrors(func(w http.ResponseWriter, _ *http.Request) error {
		w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; img-src data:")
		return mailboxPage.Execute(w, lo.Slice(instance.Mailbox.ListMessages(), 0, shownMessageCount))
	}))
	instance.Router.Get("/dev/mail.json", httpserver.HandleErrors(func(w http.ResponseWriter, _ *http.Request) error {
		w.Header().Set("Content-Type", "application/json")
		return json.NewEncoder(w).Encode(lo.Map(instance.Mailbox.ListMessages(), func(message mail.Message, _ int) map[string]string {
			return map[string]string{"to": message.To, "subject": message.Subject, "text": message.RenderText(), "html": lo.Must(message.RenderHTML())}
		}))
	}))
}
