package app

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"daymark/server/internal/geo"
	"daymark/server/internal/jobs"
)

const (
	// writeTimeout exceeds the largest REQUEST_TIMEOUT, and lets a photo arrive on a weak signal.
	writeTimeout    = time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 30 * time.Second
)

// Run serves and runs the jobs until ctx is cancelled, then finishes the requests in flight.
func (a *App) Run(ctx context.Context) error {
	settings := a.dependencies.Config
	group, ctx := errgroup.WithContext(ctx)
	if a.dependencies.PreloadGeoData {
		group.Go(geo.LoadData)
	}
	group.Go(func() error { return a.serveHTTP(ctx, "HTTP_ADDR", settings.HTTPAddr, a.Handler) })
	if settings.MetricsAddr != "" {
		group.Go(func() error {
			return a.serveHTTP(ctx, "METRICS_ADDR", settings.MetricsAddr, a.Services.Metrics.NewHandler())
		})
	}
	group.Go(func() error { return a.runJobQueue(ctx) })
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, variableName, address string, handler http.Handler) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variableName, err)
	}
	// A WebSocket upgrade clears these timeouts, and httpapi extends them for uploads and exports.
	server := &http.Server{
		Handler: handler, ReadTimeout: a.dependencies.Config.RequestTimeout, WriteTimeout: writeTimeout, IdleTimeout: idleTimeout,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger := a.dependencies.Logger.With("variable", variableName, "address", listener.Addr().String())
	logger.Info("listening")

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", variableName, err)
	case <-ctx.Done():
		logger.Info("shutting down")
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}

// runJobQueue names the queue after the database, so that deployments can share a Redis.
func (a *App) runJobQueue(ctx context.Context) error {
	database, err := pgx.ParseConfig(a.dependencies.Config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	runner := jobs.Runner{
		RedisURL:  a.dependencies.Config.RedisURL,
		QueueName: "daymark:" + cmp.Or(database.Database, database.User),
		Jobs:      a.jobs,
		Logger:    a.dependencies.Logger,
	}
	return runner.Run(ctx)
}
