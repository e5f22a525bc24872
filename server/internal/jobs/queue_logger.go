package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/time/rate"
)

const errorLogInterval = time.Minute

// queueLogger is asynq's logger. An unreachable Redis fails several operations a second, so it logs
// one failed enqueue and one other error per errorLogInterval, and none once shutdown has begun.
type queueLogger struct {
	ctx             context.Context
	logger          *slog.Logger
	enqueueThrottle rate.Sometimes
	errorThrottle   rate.Sometimes
}

func newQueueLogger(ctx context.Context, logger *slog.Logger) *queueLogger {
	return &queueLogger{
		ctx:             ctx,
		logger:          logger,
		enqueueThrottle: rate.Sometimes{Interval: errorLogInterval},
		errorThrottle:   rate.Sometimes{Interval: errorLogInterval},
	}
}

func (l *queueLogger) logEnqueueError(err error) {
	l.logThrottled(&l.enqueueThrottle, "job enqueue on REDIS_URL failed", err.Error())
}

func (l *queueLogger) logThrottled(throttle *rate.Sometimes, message, detail string) {
	if l.ctx.Err() == nil {
		throttle.Do(func() { l.logger.Error(message, "error", detail) })
	}
}

func (l *queueLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l *queueLogger) Info(arguments ...any)  { l.Debug(arguments...) }
func (l *queueLogger) Warn(arguments ...any)  { l.Error(arguments...) }
func (l *queueLogger) Fatal(arguments ...any) { l.Error(arguments...) }

func (l *queueLogger) Error(arguments ...any) {
	l.logThrottled(&l.errorThrottle, "job queue on REDIS_URL failed", fmt.Sprint(arguments...))
}
