package mailtest

import (
	"context"
	"io"
	"net"
	"sync/atomic"

	"github.com/emersion/go-smtp"

	"capnora.app/server/internal/platform/config"
)

// SMTPServer is a relay on a loopback port, without TLS or authentication.
type SMTPServer struct {
	io.Closer
	Settings      config.SMTP
	isUnavailable *atomic.Bool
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
	var isUnavailable atomic.Bool
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if isUnavailable.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "Service not available"}
		}
		return smtpSession{onMessage}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	settings := config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: "none", From: "hello@capnora.example"}
	return SMTPServer{Closer: server, Settings: settings, isUnavailable: &isUnavailable}, nil
}

// SetAvailable starts or ends an outage, during which the relay keeps its port and refuses every session.
func (s SMTPServer) SetAvailable(isAvailable bool) {
	s.isUnavailable.Store(!isAvailable)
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
