package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/mail"
	"capnora.app/server/internal/platform/mail/mailtest"
)

func startSMTPServer(t *testing.T, security string) (mail.SMTPSender, <-chan string) {
	received := make(chan string, 1)
	server, err := mailtest.StartSMTPServer(t.Context(), func(content string) { received <- content })
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	server.Settings.Security = security
	return mail.SMTPSender{Settings: server.Settings}, received
}

func TestSend_DeliversTextAndHTMLParts(t *testing.T) {
	sender, received := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "dana@example.com", Subject: "Code", Code: "123456"}))

	assert.Regexp(t, `(?s)text/plain.*123456.*text/html`, <-received)
}

func TestSend_EmbedsTheLogoThatTheHTMLRefersTo(t *testing.T) {
	sender, received := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "dana@example.com"}))

	const softLineBreak = "=\r\n"
	assert.Regexp(t, `(?is)"cid:capnora\.png".*Content-ID: <capnora\.png>`, strings.ReplaceAll(<-received, softLineBreak, ""))
}

func TestSend_KeepsALineBreakInTheSubjectFromAddingAHeader(t *testing.T) {
	sender, received := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "dana@example.com", Subject: "Hi\r\nBcc: other@example.com"}))

	headers, _, _ := strings.Cut(<-received, "\r\n\r\n")
	assert.NotContains(t, headers, "\nBcc:")
}

func TestSend_RefusesARelayWithoutTLSByDefault(t *testing.T) {
	sender, _ := startSMTPServer(t, "starttls")

	assert.ErrorContains(t, sender.Send(t.Context(), mail.Message{To: "dana@example.com"}), "STARTTLS")
}

func TestRenderHTML_EscapesText(t *testing.T) {
	actual, err := mail.Message{Heading: "<b>ACLS</b>"}.RenderHTML()

	require.NoError(t, err)
	assert.Contains(t, actual, "&lt;b&gt;ACLS")
}
