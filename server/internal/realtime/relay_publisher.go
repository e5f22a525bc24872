package realtime

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

func (r *relay) enqueueEvents(events []encodedEvent) {
	select {
	case r.queue <- events:
	default:
		r.recordLoss(events)
	}
}

// runPublisher publishes until ctx is cancelled, and then once more for what is still queued.
func (r *relay) runPublisher(ctx context.Context) {
	outage := outageLog{logger: r.logger.With("role", "publisher")}
	retryTicker := time.NewTicker(redisRetryInterval)
	defer retryTicker.Stop()
	for isRunning := true; isRunning; {
		var events []encodedEvent
		select {
		case events = <-r.queue:
		case <-retryTicker.C:
		case <-ctx.Done():
			isRunning = false
		}
		events = lo.Flatten([][]encodedEvent{r.takeLossEvents(), events, r.takeQueuedEvents()})
		if len(events) == 0 {
			continue
		}
		err := r.publishEvents(context.WithoutCancel(ctx), events)
		outage.recordResult(err)
		if err != nil {
			r.recordLoss(events)
		}
	}
}

func (r *relay) publishEvents(ctx context.Context, events []encodedEvent) error {
	content, err := json.Marshal(relayMessage{SenderID: r.instanceID, Events: events})
	if err != nil {
		return err
	}
	return r.client.Publish(ctx, r.channelName, content).Err()
}

func (r *relay) takeQueuedEvents() []encodedEvent {
	var events []encodedEvent
	for range len(r.queue) {
		events = append(events, <-r.queue...)
	}
	return events
}

func (r *relay) recordLoss(events []encodedEvent) {
	r.lostMutex.Lock()
	defer r.lostMutex.Unlock()
	for _, lost := range events {
		r.lostPartnerIDs[lost.PartnerID] = struct{}{}
	}
}

// takeLossEvents returns one eventsLost event for each partner recorded since the previous call.
func (r *relay) takeLossEvents() []encodedEvent {
	r.lostMutex.Lock()
	defer r.lostMutex.Unlock()
	events := lo.MapToSlice(r.lostPartnerIDs, func(partnerID uuid.UUID, _ struct{}) encodedEvent {
		return encodedEvent{PartnerID: partnerID, Name: eventsLost}
	})
	clear(r.lostPartnerIDs)
	return events
}
