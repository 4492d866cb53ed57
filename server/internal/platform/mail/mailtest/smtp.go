package mailtest

import (
	"context"
	"io"
	"net"

	"github.com/emersion/go-smtp"

	"capnora.app/server/internal/platform/config"
)

// SMTPServer is a relay on a loopback port, without TLS or authentication.
type SMTPServer struct {
	io.Closer
	Settings config.SMTP
}

type smtpSession struct {
	onMessage func(content string)
}

// StartSMTPServer returns a relay that passes the raw content of each message to onMessage.
func StartSMTPServer(ctx context.Context, onMessage func(content string)) (SMTPServer, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return SMTPServer{}, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{onMessage}, nil }))
	go func() { _ = server.Serve(listener) }()
	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "hello@capnora.example"}
	return SMTPServer{Closer: server, Settings: settings}, nil
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.onMessage(string(content))
	return err
}
