package app_test

import (
	"crypto/rand"
	"net/http"
	"net/url"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// deployment runs the production binary with a Redis and an SMTP server of its own. The embedded Server
// shares its database and secrets; it stores fixtures, and its clients call the instance started last.
type deployment struct {
	*testutil.Server
	t               *testing.T
	environment     map[string]string
	databaseProxy   *testutil.TCPProxy
	smtpProxy       *testutil.TCPProxy
	emails          <-chan string
	redisSocketPath string
}

// sale is a session that is on sale with instant confirmation, and within its check-in window.
type sale struct {
	partner  testutil.Partner
	consumer *testutil.Client
	offering model.Offering
	session  model.Session
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	server := testutil.NewServer(t)
	server.SetTime(time.Now())
	smtpURL, emails := startSMTPServer(t)
	d := &deployment{
		Server: server, t: t, emails: emails, redisSocketPath: filepath.Join(temporaryDirectory, rand.Text()),
		databaseProxy: testutil.NewTCPProxy(t, server.Config.DatabaseURL), smtpProxy: testutil.NewTCPProxy(t, smtpURL),
	}
	d.environment = map[string]string{
		"DATABASE_URL": d.databaseProxy.URL, "REDIS_URL": "unix://" + d.redisSocketPath, "HTTP_ADDR": "127.0.0.1:0",
		"PUBLIC_URL": server.Config.PublicURL, "JWT_SECRET": server.Config.JWTSecret, "REQUEST_TIMEOUT": "50s",
		"CONSUMER_API_KEY": server.Config.ConsumerAPIKey, "BACK_OFFICE_API_KEY": server.Config.BackOfficeAPIKey,
		"PHOTO_DIRECTORY": server.Config.PhotoDirectory, "MAIL_FROM": server.Config.MailFrom,
		"SMTP_HOST": "127.0.0.1", "SMTP_PORT": lo.Must(url.Parse(d.smtpProxy.URL)).Port(), "SMTP_TLS": "none",
	}
	return d
}

// startRedis starts an empty Redis.
func (d *deployment) startRedis() *process {
	d.t.Helper()
	redis := startProcess(d.t, exec.Command("redis-server", "--port", "0", "--unixsocket", d.redisSocketPath, "--save", "", "--dir", d.t.TempDir()))
	redis.waitForOutput("(?i)ready to accept connections")
	return redis
}

// startInstance runs the production binary as the last argument of launcher, if there is one.
func (d *deployment) startInstance(launcher ...string) *process {
	d.t.Helper()
	instance := startProductionBinary(d.t, d.environment, launcher...)
	d.URL = waitForListener(instance, "HTTP_ADDR")
	return instance
}

func startProductionBinary(t *testing.T, environment map[string]string, launcher ...string) *process {
	t.Helper()
	binaryPath, err := buildProductionBinary()
	require.NoError(t, err)
	launcher = append(launcher, binaryPath)
	command := exec.Command(launcher[0], launcher[1:]...)
	command.Env = lo.MapToSlice(environment, func(name, value string) string { return name + "=" + value })
	return startProcess(t, command)
}

func waitForListener(instance *process, variableName string) (baseURL string) {
	instance.t.Helper()
	return "http://" + instance.waitForOutput(`"listening","variable":"` + variableName + `","address":"([^"]+)"`)[1]
}

func createSale(server *testutil.Server) sale {
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner, func(offering *model.Offering) { offering.InstantConfirmation = true })
	session := server.CreateSession(offering, server.Clock.Now().Add(time.Hour), func(session *model.Session) { session.Capacity = 1000 })
	return sale{partner: partner, consumer: server.NewConsumerClient(), offering: offering, session: session}
}

func newBookingInput(sessionID uuid.UUID, participantCount int) openapi.ConsumerBookingInput {
	return openapi.ConsumerBookingInput{
		ID: uuid.New(), SessionID: sessionID, TravelerID: "traveler-1", TravelerFirstName: "Amara", Participants: participantCount,
		Currency: "EUR", TotalMinor: 5000 * int64(participantCount), FeeMinor: new(733 * int64(participantCount)),
	}
}

func (s sale) sendBooking() testutil.Response {
	return s.consumer.Post("/consumer/bookings", newBookingInput(s.session.ID, 2))
}

func (s sale) createBooking() openapi.ConsumerBooking {
	return testutil.DecodeJSON[openapi.ConsumerBooking](s.sendBooking(), http.StatusCreated)
}

func (s sale) requireCheckIn(t *testing.T, booking openapi.ConsumerBooking) {
	t.Helper()
	response := s.partner.Post("/checkin", jsonObject{"qrToken": booking.QrToken})
	require.Equal(t, openapi.CheckInResultCheckedIn, testutil.DecodeJSON[openapi.CheckInResponse](response, http.StatusOK).Result)
}

func (s sale) sendMessage(booking openapi.ConsumerBooking, text string) testutil.Response {
	return s.consumer.Post("/consumer/threads/"+booking.ThreadID.String()+"/messages", openapi.MessageInput{ID: uuid.New(), Text: text})
}

// requireCoreOperations books, checks in and sends a message.
func (s sale) requireCoreOperations(t *testing.T) {
	t.Helper()
	booking := s.createBooking()
	s.requireCheckIn(t, booking)
	s.sendMessage(booking, "Hello").RequireStatus(http.StatusOK)
}

func (d *deployment) requestResetEmail(address string) {
	d.t.Helper()
	d.NewClient(nil).Post("/auth/forgot", jsonObject{"email": address}).RequireStatus(http.StatusAccepted)
}

// waitForEmails returns the e-mails received by the time that the queue is empty.
func (d *deployment) waitForEmails() []string {
	d.t.Helper()
	waitUntil(d.t, "queued_emails is empty", func() bool { return countRows(d.t, d.Server, "queued_emails") == 0 })
	return lo.Times(len(d.emails), func(int) string { return <-d.emails })
}
