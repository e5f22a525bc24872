package app

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	redislogging "github.com/redis/go-redis/v9/logging"

	"daymark/server/internal/config"
	"daymark/server/internal/mail"
)

// RunProcess is the body of an entry point: it completes dependencies from the environment and serves
// until SIGINT or SIGTERM. Each of customizers may change the instance before it listens.
// The result is the process's exit code.
func RunProcess(dependencies Dependencies, customizers ...func(instance *App)) int {
	dependencies.Logger = slog.New(slog.NewJSONHandler(os.Stdout, nil))
	// go-redis prints every failed dial. Its callers log the same errors, throttled.
	redislogging.Disable()
	if err := serveUntilSignal(dependencies, customizers); err != nil {
		dependencies.Logger.Error("server stopped", "error", err)
		return 1
	}
	return 0
}

func serveUntilSignal(dependencies Dependencies, customizers []func(instance *App)) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	if dependencies.Config, err = config.Load(); err != nil {
		return err
	}
	if dependencies.MailSender, err = mail.NewSMTPSender(dependencies.Config); err != nil {
		return err
	}
	instance, err := New(ctx, dependencies)
	if err != nil {
		return err
	}
	for _, customize := range customizers {
		customize(instance)
	}
	return errors.Join(instance.Run(ctx), instance.Close())
}
