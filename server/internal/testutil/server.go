package testutil

import (
	"cmp"
	"log/slog"
	"net/http/httptest"
	"os"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"daymark/server/internal/app"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
)

// StartTime is where every test's clock starts: a Monday, 09:00 in Madrid.
var StartTime = time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC)

// RedisURL is the Redis server that tests use.
var RedisURL = cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")

// Server is the application under test, listening on loopback. Its jobs run only through RunJobs.
type Server struct {
	App    *app.App
	URL    string
	Config config.Config
	DB     *gorm.DB
	Clock  *clockwork.FakeClock

	t            testing.TB
	recorder     *eventRecorder
	mailRecorder *mailRecorder
	dependencies app.Dependencies
	stop         func() error
}

// NewServer starts the application. Each of options may change its dependencies first.
func NewServer(t testing.TB, options ...func(dependencies *app.Dependencies)) *Server {
	t.Helper()
	clock := clockwork.NewFakeClockAt(StartTime)
	sentMail := &mailRecorder{}
	dependencies := app.Dependencies{
		Config: config.Config{
			DatabaseURL:            CreateDatabase(t),
			RedisURL:               RedisURL,
			RequestTimeout:         2 * time.Minute,
			PublicURL:              "https://api.daymark.test",
			JWTSecret:              "test-jwt-secret-of-at-least-32-bytes",
			ConsumerAPIKey:         "test-consumer-api-key",
			BackOfficeAPIKey:       "test-back-office-api-key",
			PhotoDirectory:         t.TempDir(),
			MailFrom:               "Daymark <no-reply@daymark.test>",
			AuthRateLimitPerMinute: 1000,
		},
		Clock:            clock,
		MailSender:       sentMail,
		PasswordHashCost: bcrypt.MinCost,
		Logger:           slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	return startServer(t, clock, sentMail, dependencies, options)
}

// StartInstance starts one more instance with this one's database, clock and configuration.
func (s *Server) StartInstance(options ...func(dependencies *app.Dependencies)) *Server {
	s.t.Helper()
	return startServer(s.t, s.Clock, s.mailRecorder, s.dependencies, options)
}

// Stop shuts the instance down before the test ends.
func (s *Server) Stop() {
	s.t.Helper()
	require.NoError(s.t, s.stop())
}

func startServer(
	t testing.TB, clock *clockwork.FakeClock, sentMail *mailRecorder, dependencies app.Dependencies, options []func(*app.Dependencies),
) *Server {
	t.Helper()
	for _, applyOption := range options {
		applyOption(&dependencies)
	}
	instance, err := app.New(t.Context(), dependencies)
	require.NoError(t, err)
	store := instance.Services.Store
	recorder := &eventRecorder{next: store.Publisher}
	store.Publisher = recorder

	httpServer := httptest.NewServer(instance.Handler)
	server := &Server{
		App: instance, URL: httpServer.URL, Config: dependencies.Config, DB: store.DB, Clock: clock,
		t: t, recorder: recorder, mailRecorder: sentMail, dependencies: dependencies,
		stop: sync.OnceValue(func() error {
			httpServer.Close()
			return instance.Close()
		}),
	}
	t.Cleanup(server.Stop)
	return server
}

// SetTime moves the clock to now.
func (s *Server) SetTime(now time.Time) {
	s.Clock.Advance(now.Sub(s.Clock.Now()))
}

// RunJobs runs every job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunJobs(s.t.Context()))
}

// ListEvents returns the events with the given name that have been published so far.
func (s *Server) ListEvents(name event.Name) []event.Event {
	s.recorder.mutex.Lock()
	defer s.recorder.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.recorder.events), func(published event.Event) bool { return published.Name != name })
}

type eventRecorder struct {
	next   database.Publisher
	mutex  sync.Mutex
	events []event.Event
}

func (r *eventRecorder) Publish(events []event.Event) {
	r.mutex.Lock()
	r.events = append(r.events, events...)
	r.mutex.Unlock()
	r.next.Publish(events)
}

// RunInParallel calls operation callCount times at once and returns the results by index.
func RunInParallel[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() {
			<-start
			results[index] = operation(index)
		})
	}
	close(start)
	group.Wait()
	return results
}
