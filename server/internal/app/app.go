// Package app wires the server. The production entry point, the dev entry point and the tests all build it.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/account"
	"daymark/server/internal/auth"
	"daymark/server/internal/booking"
	"daymark/server/internal/calendar"
	"daymark/server/internal/chat"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/earnings"
	"daymark/server/internal/home"
	"daymark/server/internal/httpapi"
	"daymark/server/internal/jobs"
	"daymark/server/internal/mail"
	"daymark/server/internal/metrics"
	"daymark/server/internal/notification"
	"daymark/server/internal/offering"
	"daymark/server/internal/partner"
	"daymark/server/internal/photo"
	"daymark/server/internal/realtime"
	"daymark/server/internal/session"
	"daymark/server/internal/settlement"
	"daymark/server/migrations"
)

// Dependencies are the outside effects that an entry point hands in.
type Dependencies struct {
	Config     config.Config
	Clock      database.Clock
	Logger     *slog.Logger
	MailSender mail.Sender
	// PasswordHashCost is bcrypt's cost; 0 means its default.
	PasswordHashCost int
	// AllowCrossOrigin accepts socket handshakes from a browser on another origin. Phones do not need it.
	AllowCrossOrigin bool
	// PreloadGeoData builds the place index at start, which takes seconds of CPU, instead of at the first search.
	PreloadGeoData bool
}

// App is one server instance.
type App struct {
	// Handler serves the API. An entry point may wrap it before Run.
	Handler http.Handler
	// Services are the instance's services, for tests and the load test.
	Services *httpapi.Server

	dependencies Dependencies
	pool         *sql.DB
	sockets      *realtime.Server
	jobs         []jobs.Job
}

// New connects to PostgreSQL, applies the pending migrations and builds the services.
func New(ctx context.Context, dependencies Dependencies) (*App, error) {
	settings := dependencies.Config
	store := &database.Store{Clock: dependencies.Clock}
	var err error
	if store.DB, err = database.Open(settings.DatabaseURL, store.GetNow); err != nil {
		return nil, err
	}
	pool, err := store.DB.DB()
	if err != nil {
		return nil, err
	}
	if err := migrations.Apply(ctx, pool); err != nil {
		return nil, err
	}

	rateLimiter, err := auth.NewRateLimiter(settings.AuthRateLimitPerMinute)
	if err != nil {
		return nil, err
	}

	authService := auth.NewService(store, settings.JWTSecret)
	authService.Hasher.Cost = dependencies.PasswordHashCost
	photos, err := photo.NewStore(settings.PhotoDirectory)
	if err != nil {
		return nil, err
	}

	notificationSettings := &notification.SettingsService{Store: store}
	calendarService := &calendar.Service{Store: store, PublicURL: settings.PublicURL}
	services := &httpapi.Server{
		Config:               settings,
		Logger:               dependencies.Logger,
		Metrics:              metrics.NewRegistry(pool),
		Store:                store,
		Auth:                 authService,
		RateLimiter:          rateLimiter,
		Accounts:             &account.Service{Store: store, Photos: photos, Calendar: calendarService, NotificationSettings: notificationSettings},
		Partners:             &partner.Service{Store: store},
		Mail:                 &mail.Service{Store: store, Auth: authService, Sender: dependencies.MailSender, Logger: dependencies.Logger, PublicURL: settings.PublicURL},
		NotificationSettings: notificationSettings,
		TravelerOutbox:       &notification.TravelerOutbox{Store: store},
		Bookings:             &booking.Service{Store: store},
		Chat:                 &chat.Service{Store: store},
		Offerings:            &offering.Service{Store: store, Photos: photos, Logger: dependencies.Logger},
		Photos:               photos,
		Sessions:             &session.Service{Store: store},
		Calendar:             calendarService,
		Home:                 &home.Service{Store: store},
		Earnings:             &earnings.Service{Store: store},
		Settlements:          &settlement.Service{Store: store},
	}
	router, err := httpapi.NewRouter(services)
	if err != nil {
		return nil, err
	}
	sockets, err := realtime.NewServer(realtime.Dependencies{
		Config: settings, Clock: dependencies.Clock, Logger: dependencies.Logger,
		Auth: services.Auth, Chat: services.Chat, AllowCrossOrigin: dependencies.AllowCrossOrigin,
	})
	if err != nil {
		return nil, err
	}
	store.Publisher = sockets
	router.GET("/socket.io/", gin.WrapH(sockets.Handler))

	return &App{
		Handler:      httpapi.CompressResponses(router),
		Services:     services,
		dependencies: dependencies,
		pool:         pool,
		sockets:      sockets,
		jobs:         observeJobs(listJobs(services), services.Metrics),
	}, nil
}

// RunJobs runs every job once and returns when nothing is due.
func (a *App) RunJobs(ctx context.Context) error {
	return jobs.RunAll(ctx, a.jobs)
}

// Close releases the instance's connections.
func (a *App) Close() error {
	return errors.Join(a.sockets.Close(), a.Services.RateLimiter.Close(), a.pool.Close())
}
