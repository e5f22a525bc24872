package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	gomail "github.com/wneessen/go-mail"

	"daymark/server/internal/config"
)

const (
	smtpTimeout     = 20 * time.Second
	implicitTLSPort = 465
	// minPermanentReplyCode is where SMTP's permanent failures begin.
	minPermanentReplyCode = 500
)

// SMTPSender delivers each message over a connection of its own.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates the mail settings. It does not connect.
func NewSMTPSender(settings config.Config) (*SMTPSender, error) {
	if _, err := netmail.ParseAddress(settings.MailFrom); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(settings.SMTPPort), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch {
	case settings.SMTPTLS == "none":
		options, authType = append(options, gomail.WithTLSPolicy(gomail.NoTLS)), gomail.SMTPAuthPlainNoEnc
	case settings.SMTPPort == implicitTLSPort:
		options = append(options, gomail.WithSSL())
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.SMTPUsername != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(settings.SMTPUsername), gomail.WithPassword(settings.SMTPPassword))
	}
	client, err := gomail.NewClient(settings.SMTPHost, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_HOST: %w", err)
	}
	return &SMTPSender{client: client, from: settings.MailFrom}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg()
	if err := errors.Join(email.From(s.from), email.To(message.To)); err != nil {
		return fmt.Errorf("%w: %w", ErrRecipientRejected, err)
	}
	email.Subject(message.Subject)
	email.SetGenHeader("Auto-Submitted", "auto-generated")
	email.SetBodyString(gomail.TypeTextPlain, message.Text)
	email.AddAlternativeString(gomail.TypeTextHTML, message.HTML)

	err := s.client.DialAndSendWithContext(ctx, email)
	if email.IsDelivered() {
		// Retrying after a failed RSET or QUIT would deliver a duplicate.
		return nil
	}
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode {
		return fmt.Errorf("%w with SMTP reply code %d", ErrRecipientRejected, sendError.ErrorCode())
	}
	return err
}
