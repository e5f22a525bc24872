package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"os"
	"time"

	"github.com/redis/go-redis/v9"
)

// subscriberIdleTimeout is how long the subscription may be silent before it is checked with a PING.
const subscriberIdleTimeout = 5 * time.Second

// runSubscriber keeps a subscription until ctx is cancelled. It calls onAttempt with each attempt's outcome known.
func (r *relay) runSubscriber(ctx context.Context, onAttempt func()) {
	outage := outageLog{logger: r.logger.With("role", "subscriber")}
	for {
		err := r.receiveEvents(ctx, func() {
			// Any socket that is open now may have missed another instance's events.
			r.connections.closeAll()
			outage.recordResult(nil)
			onAttempt()
		})
		if ctx.Err() != nil {
			return
		}
		outage.recordResult(err)
		onAttempt()
		select {
		case <-ctx.Done():
			return
		case <-time.After(redisRetryInterval):
		}
	}
}

// receiveEvents delivers the other instances' events until the subscription fails.
func (r *relay) receiveEvents(ctx context.Context, onSubscribed func()) error {
	subscription := r.client.Subscribe(ctx)
	defer subscription.Close()
	// A blocked read ignores ctx; closing the subscription ends it.
	stopClosing := context.AfterFunc(ctx, func() { _ = subscription.Close() })
	defer stopClosing()
	if err := subscription.Subscribe(ctx, r.channelName); err != nil {
		return err
	}
	for {
		reply, err := receiveReply(ctx, subscription)
		if err != nil {
			return err
		}
		switch reply := reply.(type) {
		case *redis.Subscription:
			onSubscribed()
		case *redis.Message:
			var message relayMessage
			if err := json.Unmarshal([]byte(reply.Payload), &message); err != nil {
				return err
			}
			if message.SenderID != r.instanceID {
				r.connections.deliverEvents(message.Events)
			}
		}
	}
}

// receiveReply fails when Redis stops answering without closing the connection.
func receiveReply(ctx context.Context, subscription *redis.PubSub) (any, error) {
	reply, err := subscription.ReceiveTimeout(ctx, subscriberIdleTimeout)
	if !errors.Is(err, os.ErrDeadlineExceeded) {
		return reply, err
	}
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, redisTimeout)
}
