package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/config"
	"daymark/server/internal/mail"
)

var sampleMessage = mail.Message{To: "kai@example.test", Subject: "New request from 민준", Text: "Zoë code=AB", HTML: "<p>Zoë</p>"}

type smtpSession struct {
	recipientError error
	received       chan []byte
}

func (smtpSession) Reset()                                 {}
func (smtpSession) Logout() error                          { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error   { return nil }
func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientError }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.received <- content
	return err
}

// startSMTPServer starts a loopback server without TLS, and returns a sender for it and the received messages.
func startSMTPServer(t *testing.T, tlsSetting string, recipientError error) (*mail.SMTPSender, <-chan []byte) {
	t.Helper()
	session := smtpSession{recipientError: recipientError, received: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := mail.NewSMTPSender(config.Config{
		SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, SMTPTLS: tlsSetting, MailFrom: "Daymark <no-reply@daymark.test>",
	})
	require.NoError(t, err)
	return sender, session.received
}

func TestSMTPSenderDeliversTextAndHTML(t *testing.T) {
	t.Parallel()
	sender, received := startSMTPServer(t, "none", nil)

	require.NoError(t, sender.Send(t.Context(), sampleMessage))

	email := lo.Must(netmail.ReadMessage(bytes.NewReader(<-received)))
	_, parameters := lo.Must2(mime.ParseMediaType(email.Header.Get("Content-Type")))
	parts := multipart.NewReader(email.Body, parameters["boundary"])
	readPart := func() string { return string(lo.Must(io.ReadAll(lo.Must(parts.NextPart())))) }
	assert.Equal(t, sampleMessage, mail.Message{
		To:      lo.Must(email.Header.AddressList("To"))[0].Address,
		Subject: lo.Must(new(mime.WordDecoder).DecodeHeader(email.Header.Get("Subject"))),
		Text:    readPart(),
		HTML:    readPart(),
	})
}

func TestSMTPSenderRefusesPlaintextWhenTLSIsRequired(t *testing.T) {
	t.Parallel()
	sender, received := startSMTPServer(t, "required", nil)

	assert.ErrorContains(t, sender.Send(t.Context(), sampleMessage), "STARTTLS")
	assert.Empty(t, received)
}

func TestSMTPSenderReportsPermanentRejection(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "none", &smtp.SMTPError{Code: 550, Message: "no such mailbox"})

	assert.ErrorIs(t, sender.Send(t.Context(), sampleMessage), mail.ErrRecipientRejected)
}

func TestSMTPSenderLeavesTemporaryRejectionRetryable(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "none", &smtp.SMTPError{Code: 451, Message: "try later"})

	err := sender.Send(t.Context(), sampleMessage)

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestNewSMTPSenderRejectsInvalidFromAddress(t *testing.T) {
	t.Parallel()

	_, err := mail.NewSMTPSender(config.Config{SMTPHost: "127.0.0.1", SMTPPort: 25, MailFrom: "Daymark"})

	assert.ErrorContains(t, err, "MAIL_FROM")
}
