package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/redis/go-redis/v9"
)

const connectionErrorDelay = 250 * time.Millisecond

// backoffHook delays each command's connection error. asynq repeats a failed dequeue without a pause,
// which would occupy a core while Redis is unreachable.
type backoffHook struct{}

func (backoffHook) DialHook(next redis.DialHook) redis.DialHook { return next }

func (backoffHook) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return next
}

func (backoffHook) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		err := next(ctx, command)
		if _, isReply := errors.AsType[redis.Error](err); err != nil && !isReply {
			time.Sleep(connectionErrorDelay)
		}
		return err
	}
}
