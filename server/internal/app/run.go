package app

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"daymark/server/internal/geo"
	"daymark/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 30 * time.Second
)

// Run serves and runs the jobs until ctx is cancelled, then finishes the requests in flight.
func (a *App) Run(ctx context.Context) error {
	server := &http.Server{
		Addr:              a.dependencies.Config.HTTPAddr,
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(geo.LoadData)
	group.Go(func() error {
		a.dependencies.Logger.Info("listening", "address", server.Addr)
		if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("listen on HTTP_ADDR: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	group.Go(func() error { return a.runJobQueue(ctx) })
	return group.Wait()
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
