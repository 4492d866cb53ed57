package mail_test

import (
	"io"
	"net"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"capnora.app/server/internal/platform/config"
	"capnora.app/server/internal/platform/mail"
)

type fakeSMTPSession struct {
	received chan string
}

func (fakeSMTPSession) Reset()                               {}
func (fakeSMTPSession) Logout() error                        { return nil }
func (fakeSMTPSession) Mail(string, *smtp.MailOptions) error { return nil }
func (fakeSMTPSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s fakeSMTPSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- string(content)
	return err
}

func startSMTPServer(t *testing.T, security string) (mail.SMTPSender, <-chan string) {
	session := fakeSMTPSession{received: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "hello@capnora.example"}
	return mail.SMTPSender{Settings: settings}, session.received
}

func TestSend_DeliversTextAndHTMLParts(t *testing.T) {
	sender, received := startSMTPServer(t, "none")

	require.NoError(t, sender.Send(t.Context(), mail.Message{To: "dana@example.com", Subject: "Code", Code: "123456"}))

	assert.Regexp(t, `(?s)text/plain.*123456.*text/html`, <-received)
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
