package app_test

import (
	"net/http"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestDatabaseOutageIsUnavailableAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	for name, startOutage := range map[string]func(proxy *testutil.TCPProxy) (endOutage func()){
		"closed connections": func(proxy *testutil.TCPProxy) func() {
			proxy.Disable()
			return proxy.Enable
		},
		"no response": (*testutil.TCPProxy).Pause,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			d.environment["REQUEST_TIMEOUT"] = "4s"
			d.startInstance()
			onSale, anonymous := createSale(d.Server), d.NewClient(nil)
			tokens := d.CreateTokens(*onSale.partner.AuthUserID)
			partner := d.NewBearerClient(tokens.AccessToken)
			requests := []func() testutil.Response{
				func() testutil.Response { return anonymous.Get("/readyz") },
				func() testutil.Response { return partner.Get("/home") },
				func() testutil.Response { return partner.Get("/account/export") },
				func() testutil.Response {
					return anonymous.Post("/auth/refresh", jsonObject{"refreshToken": tokens.RefreshToken})
				},
				onSale.sendBooking,
			}

			endOutage := startOutage(d.databaseProxy)
			for _, response := range testutil.RunInParallel(len(requests), func(index int) testutil.Response { return requests[index]() }) {
				response.RequireProblem(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
			}
			anonymous.Get("/healthz").RequireStatus(http.StatusNoContent)
			endOutage()

			waitUntil(t, "/readyz succeeds", func() bool { return anonymous.Get("/readyz").Status == http.StatusOK })
			assert.Zero(t, countRows(t, d.Server, "bookings"))
			for _, sendRequest := range requests {
				response := sendRequest()
				assert.Less(t, response.Status, http.StatusMultipleChoices, "%s", response.Body)
			}
		})
	}
}

func TestConnectionLostInTransactionIsUnavailable(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startInstance()
	onSale := createSale(d.Server)
	lockRows(t, d.Server, "SELECT FROM sessions FOR NO KEY UPDATE")
	responses := runInBackground(func() testutil.Response {
		return onSale.partner.Patch("/sessions/"+onSale.session.ID.String(), jsonObject{"capacity": 5})
	})
	waitForBlockedQueries(t, d.Server, 1)

	d.databaseProxy.Disable()

	assert.Equal(t, http.StatusServiceUnavailable, (<-responses).Status)
}

// requireServiceWithoutRedis also queues one e-mail.
func requireServiceWithoutRedis(t *testing.T, d *deployment) {
	t.Helper()
	onSale := createSale(d.Server)
	require.NoError(t, d.DB.Exec("UPDATE partners SET notify_new_bookings = false").Error)
	socket := d.ConnectSocket(onSale.partner)
	onSale.requireCoreOperations(t)
	testutil.WaitForEvent[jsonObject](socket, event.MessageNew)
	d.NewClient(nil).Get("/readyz").RequireStatus(http.StatusOK)
	d.requestResetEmail(onSale.partner.Email)
}

func TestRedisOutageAtStartDelaysOnlyJobs(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startInstance()

	requireServiceWithoutRedis(t, d)
	d.startRedis()

	assert.Len(t, d.waitForEmails(), 1)
}

func TestLaterRedisOutageDelaysOnlyJobs(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	redisServer := d.startRedis()
	d.startInstance()
	d.requestResetEmail(d.CreatePartner().Email)
	require.Len(t, d.waitForEmails(), 1)

	redisServer.kill()
	requireServiceWithoutRedis(t, d)
	d.startRedis()

	assert.Len(t, d.waitForEmails(), 1)
}

func TestEmptiedRedisLosesNoEmail(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startRedis()
	d.startInstance()
	partner := d.CreatePartner()
	d.requestResetEmail(partner.Email)
	require.Len(t, d.waitForEmails(), 1)
	client := redis.NewClient(&redis.Options{Network: "unix", Addr: d.redisSocketPath})
	defer client.Close()

	d.requestResetEmail(partner.Email)
	require.NoError(t, client.FlushAll(t.Context()).Err())
	d.requestResetEmail(partner.Email)

	assert.Len(t, d.waitForEmails(), 2)
}

func TestSMTPOutageDelaysOnlyEmail(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startRedis()
	instance := d.startInstance()
	d.smtpProxy.Disable()

	d.requestResetEmail(d.CreatePartner().Email)
	instance.waitForOutput("e-mail delivery failed")
	d.smtpProxy.Enable()

	assert.Len(t, d.waitForEmails(), 1)
}

func TestSlowSMTPServerDelaysNoRequest(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.startRedis()
	d.startInstance()
	onSale := createSale(d.Server)
	resume := d.smtpProxy.Pause()
	d.requestResetEmail(onSale.partner.Email)
	waitUntil(t, "the delivery has begun", func() bool { return countRows(t, d.Server, "queued_emails WHERE attempt_count > 0") == 1 })

	d.requestResetEmail(onSale.partner.Email)
	onSale.requireCoreOperations(t)
	expectedEmailCount := countRows(t, d.Server, "queued_emails")
	require.Empty(t, d.emails)
	resume()

	assert.Len(t, d.waitForEmails(), expectedEmailCount)
}

func TestTwoProcessesSendEachEmailOnce(t *testing.T) {
	t.Parallel()
	const emailCount = 10
	d := newDeployment(t)
	d.startRedis()
	d.startInstance()
	d.startInstance()

	for range emailCount {
		d.requestResetEmail(d.CreatePartner().Email)
	}

	assert.Len(t, d.waitForEmails(), emailCount)
}

func TestDisconnectedClientIsNotLoggedAsServerError(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	instance := d.startInstance()
	onSale := createSale(d.Server)
	lockRows(t, d.Server, "SELECT FROM offerings FOR NO KEY UPDATE")
	connection := openConnection(t, d.URL)
	connection.sendPostHeader("/offerings/"+onSale.offering.ID.String()+"/pause", signInPartner(d.Server, onSale.partner), 0)
	waitForBlockedQueries(t, d.Server, 1)

	require.NoError(t, connection.connection.Close())

	line := instance.waitForOutput(`.*"route":"/offerings/:id/pause".*\n`)[0]
	assert.Contains(t, line, `"level":"INFO"`)
	assert.Contains(t, line, `"status":499`)
}
