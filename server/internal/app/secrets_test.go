package app_test

import (
	"io"
	"mime/quotedprintable"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestProductionBinaryRefusesInvalidSecrets(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	for _, invalid := range []struct{ variableName, value string }{
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "hunter2" + strings.Repeat("x", 24)},
		{"CONSUMER_API_KEY", ""},
		{"CONSUMER_API_KEY", "hunter2"},
		{"BACK_OFFICE_API_KEY", ""},
		{"BACK_OFFICE_API_KEY", "hunter2"},
		{"BACK_OFFICE_API_KEY", d.Config.ConsumerAPIKey},
		{"DATABASE_URL", "postgres://daymark:hunter2@127.0.0.1:port/daymark"},
		{"REDIS_URL", "redis://:hunter2@127.0.0.1:port"},
	} {
		environment := lo.OmitByValues(lo.Assign(d.environment, map[string]string{invalid.variableName: invalid.value}), []string{""})

		instance := startProductionBinary(t, environment)

		assert.Equal(t, 1, instance.waitForExitCode(), invalid)
		assert.Contains(t, instance.getOutput(), invalid.variableName)
		assert.NotContains(t, instance.getOutput(), "hunter2")
	}
}

func TestProductionBinaryHasNoDevOrMetricsRoute(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startInstance()

	for _, path := range []string{"/dev/clock", "/dev/jobs/run"} {
		assert.ErrorContains(t, postJSON(t.Context(), d.URL+path, nil, jsonObject{"now": testutil.StartTime}, nil), "status 404")
	}
	for _, path := range []string{"/metrics", "/debug/pprof/"} {
		connection := openConnection(t, d.URL)
		connection.sendText("GET " + path + " HTTP/1.1\r\nHost: daymark.test\r\n\r\n")
		assert.Equal(t, http.StatusNotFound, connection.readStatus(), path)
	}
}

func TestLogsHoldNoSecretOrMessageText(t *testing.T) {
	t.Parallel()
	const email, password, messageText = "kai@example.test", "private-password", "private-message"
	d := newDeployment(t)
	d.startRedis()
	instance := d.startInstance()
	onSale, anonymous := createSale(d.Server), d.NewClient(nil)
	credentials := jsonObject{"email": email, "password": password}
	tokens := testutil.DecodeJSON[openapi.TokenPair](anonymous.Post("/auth/signup", credentials), http.StatusCreated)
	d.requestResetEmail(email)
	_, emailBody, _ := strings.Cut(d.waitForEmails()[0], "\r\n\r\n")
	emailText, _ := io.ReadAll(quotedprintable.NewReader(strings.NewReader(emailBody)))
	resetCode := regexp.MustCompile(`reset\?code=([\w-]+)`).FindStringSubmatch(string(emailText))[1]
	booking, socket := onSale.createBooking(), d.ConnectSocket(onSale.partner)
	feed := testutil.DecodeJSON[struct{ URL string }](onSale.partner.Post("/calendar-feed", nil), http.StatusOK)
	feedPath := lo.Must(url.Parse(feed.URL)).Path
	sendSecrets := func() []int {
		socket.EmitWithAck("message:send", jsonObject{"threadId": booking.ThreadID, "id": uuid.New(), "text": messageText})
		return lo.Map([]testutil.Response{
			anonymous.Post("/auth/login", credentials),
			anonymous.Post("/auth/refresh", jsonObject{"refreshToken": tokens.RefreshToken}),
			d.NewBearerClient(tokens.AccessToken).Get("/account"),
			anonymous.Get("/auth/reset?code=" + resetCode),
			anonymous.Post("/auth/reset", jsonObject{"code": resetCode, "password": password}),
			anonymous.Get(feedPath),
			onSale.partner.Post("/checkin", jsonObject{"qrToken": booking.QrToken}),
			onSale.partner.Get("/bookings?q=" + messageText),
			onSale.sendMessage(booking, messageText),
		}, func(response testutil.Response, _ int) int { return response.Status })
	}

	require.ElementsMatch(t, []int{http.StatusOK, http.StatusNoContent}, lo.Uniq(sendSecrets()))
	d.databaseProxy.Disable()
	require.Equal(t, []int{http.StatusServiceUnavailable}, lo.Uniq(sendSecrets()))
	require.NoError(t, instance.command.Process.Signal(syscall.SIGTERM))
	instance.waitForExitCode()

	require.Contains(t, instance.getOutput(), `"route":"/auth/reset"`)
	for _, secret := range []string{
		email, password, messageText, tokens.AccessToken, tokens.RefreshToken, resetCode, feedPath, booking.QrToken,
		d.Config.JWTSecret, d.Config.ConsumerAPIKey, d.databaseProxy.URL,
	} {
		assert.NotContains(t, instance.getOutput(), secret)
	}
}
