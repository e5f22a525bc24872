package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
)

// Client calls the API with one credential. Every response is validated against openapi.yaml.
type Client struct {
	t         testing.TB
	baseURL   string
	getHeader func() http.Header
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client that sends header with each request; nil is anonymous.
func (s *Server) NewClient(header http.Header) *Client {
	return &Client{t: s.t, baseURL: s.URL, getHeader: func() http.Header { return header }}
}

// NewBearerClient returns a client that sends accessToken.
func (s *Server) NewBearerClient(accessToken string) *Client {
	return s.NewClient(http.Header{"Authorization": {"Bearer " + accessToken}})
}

// NewConsumerClient returns the consumer backend's client.
func (s *Server) NewConsumerClient() *Client {
	return s.NewClient(http.Header{"X-Api-Key": {s.Config.ConsumerAPIKey}})
}

// NewBackOfficeClient returns the back office's client.
func (s *Server) NewBackOfficeClient() *Client {
	return s.NewClient(http.Header{"X-Api-Key": {s.Config.BackOfficeAPIKey}})
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request; a nil body sends none.
func (c *Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends body as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.SendBytes(method, path, "application/json", content)
}

// SendBytes sends content unchanged.
func (c *Client) SendBytes(method, path, contentType string, content []byte) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(content))
	require.NoError(c.t, err)
	for name, values := range c.getHeader() {
		request.Header[name] = values
	}
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: c.t}
	require.NoError(c.t, validateResponse(request, response), "%s %s", method, path)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with expectedStatus and expectedCode.
func (r Response) RequireProblem(expectedStatus int, expectedCode openapi.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, DecodeJSON[openapi.Problem](r, expectedStatus).Code)
}

// RequireFieldErrors fails the test unless the response is a 422 with exactly expectedCodes, keyed by field.
func (r Response) RequireFieldErrors(expectedCodes map[string]openapi.FieldErrorCode) {
	r.t.Helper()
	problem := DecodeJSON[openapi.Problem](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, problem.Errors)
	actualCodes := map[string]openapi.FieldErrorCode{}
	for _, field := range *problem.Errors {
		actualCodes[field.Field] = field.Code
	}
	require.Equal(r.t, expectedCodes, actualCodes)
}

// DecodeJSON requires expectedStatus and returns the decoded body.
func DecodeJSON[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
