package app_test

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

type smtpSession struct {
	emails chan<- string
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.emails <- string(content)
	return err
}

func startSMTPServer(t *testing.T) (serverURL string, received <-chan string) {
	t.Helper()
	emails := make(chan string, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{emails: emails}, nil }))
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return "smtp://" + listener.Addr().String(), emails
}

func newBearerHeader(accessToken string) http.Header {
	return http.Header{"Authorization": {"Bearer " + accessToken}}
}

func newAPIKeyHeader(key string) http.Header {
	return http.Header{"X-Api-Key": {key}}
}

func signInPartner(server *testutil.Server, partner testutil.Partner) http.Header {
	return newBearerHeader(server.CreateTokens(*partner.AuthUserID).AccessToken)
}

// postJSON returns a failed connection as an error, where testutil.Client would fail the test.
// It decodes a successful response into result, unless that is nil.
func postJSON(ctx context.Context, requestURL string, header http.Header, body, result any) error {
	request := lo.Must(http.NewRequestWithContext(ctx, http.MethodPost, requestURL, bytes.NewReader(lo.Must(json.Marshal(body)))))
	request.Header = lo.Assign(header)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	switch {
	case response.StatusCode >= http.StatusBadRequest:
		return fmt.Errorf("status %d: %s", response.StatusCode, content)
	case err != nil || result == nil:
		return err
	default:
		return json.Unmarshal(content, result)
	}
}

// rawConnection sends a request in parts.
type rawConnection struct {
	t          *testing.T
	connection net.Conn
}

func openConnection(t *testing.T, baseURL string) rawConnection {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(baseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	return rawConnection{t: t, connection: connection}
}

func (c rawConnection) sendText(text string) {
	c.t.Helper()
	_, err := io.WriteString(c.connection, text)
	require.NoError(c.t, err)
}

func (c rawConnection) sendPostHeader(path string, header http.Header, contentLength int) {
	c.t.Helper()
	var fields strings.Builder
	require.NoError(c.t, header.Write(&fields))
	c.sendText(fmt.Sprintf("POST %s HTTP/1.1\r\nHost: daymark.test\r\nContent-Length: %d\r\n%s\r\n", path, contentLength, fields.String()))
}

func (c rawConnection) readStatus() int {
	c.t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(c.connection), nil)
	require.NoError(c.t, err)
	defer response.Body.Close()
	return response.StatusCode
}

// readUntilClosed returns what the server sent before it closed the connection.
func (c rawConnection) readUntilClosed() string {
	c.t.Helper()
	content, err := io.ReadAll(c.connection)
	require.NoError(c.t, err)
	return string(content)
}

const (
	uploadContentType = "multipart/form-data; boundary=boundary"
	uploadPrefix      = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.jpg\"\r\n\r\n"
	uploadSuffix      = "\r\n--boundary--\r\n"
)

var smallUploadBody = uploadPrefix + string(testutil.CreateJPEG(64, 48)) + uploadSuffix

// startUpload sends an upload's header, and leaves the body to the caller.
func startUpload(t *testing.T, server *testutil.Server, onSale sale, contentLength int) rawConnection {
	t.Helper()
	header := signInPartner(server, onSale.partner)
	header.Set("Content-Type", uploadContentType)
	connection := openConnection(t, server.URL)
	connection.sendPostHeader("/offerings/"+onSale.offering.ID.String()+"/photos", header, contentLength)
	return connection
}
