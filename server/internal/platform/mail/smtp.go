package mail

import (
	"bytes"
	"context"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"capnora.app/server/internal/platform/config"
)

// logoFileName is also the Content-ID of the logo, which is embedded because mail clients block data URLs and remote images.
const logoFileName = "capnora.png"

// SMTPSender delivers each message over its own SMTP connection.
type SMTPSender struct {
	Settings config.SMTP
}

// Send implements Sender.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return fmt.Errorf("build mail: %w", err)
	}
	client, err := gomail.NewClient(s.Settings.Host, s.getClientOptions()...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, mimeMessage); err != nil {
		return fmt.Errorf("send mail through %s:%d: %w", s.Settings.Host, s.Settings.Port, err)
	}
	return nil
}

func (s SMTPSender) buildMIMEMessage(message Message) (*gomail.Msg, error) {
	html, err := message.renderLayout("cid:" + logoFileName)
	if err != nil {
		return nil, err
	}
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := mimeMessage.From(s.Settings.From); err != nil {
		return nil, err
	}
	if err := mimeMessage.To(message.To); err != nil {
		return nil, err
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.RenderText())
	mimeMessage.AddAlternativeString(gomail.TypeTextHTML, html)
	return mimeMessage, mimeMessage.EmbedReader(logoFileName, bytes.NewReader(logoPNG))
}

func (s SMTPSender) getClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.Settings.Port)}
	switch s.Settings.Security {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if s.Settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(s.Settings.Username), gomail.WithPassword(s.Settings.Password))
	}
	return options
}
