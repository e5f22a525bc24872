package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"daymark/server/internal/config"
)

const (
	redisTimeout       = 2 * time.Second
	redisRetryInterval = 500 * time.Millisecond
	// relayQueueCapacity counts transactions, each with any number of events.
	relayQueueCapacity = 4096
)

// relayMessage is the JSON on the Pub/Sub channel.
type relayMessage struct {
	SenderID uuid.UUID      `json:"senderId"`
	Events   []encodedEvent `json:"events"`
}

// relay exchanges events with the other instances. Pub/Sub stores nothing, so each end handles its own
// outage: the publisher names the partners whose events it lost, and the subscriber closes all its sockets.
type relay struct {
	client      *redis.Client
	channelName string
	instanceID  uuid.UUID
	logger      *slog.Logger
	connections *registry
	queue       chan []encodedEvent

	lostMutex      sync.Mutex
	lostPartnerIDs map[uuid.UUID]struct{}
}

func newRelay(settings config.Config, logger *slog.Logger, connections *registry) (*relay, error) {
	databaseConfig, err := pgx.ParseConfig(settings.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	options, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, including its password.
		return nil, errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	options.DialTimeout, options.ReadTimeout, options.WriteTimeout = redisTimeout, redisTimeout, redisTimeout
	// The relay retries by itself, and a repeated PUBLISH could deliver an event twice.
	options.DialerRetries, options.MaxRetries = 1, -1
	return &relay{
		client: redis.NewClient(options),
		// Channels are global to a Redis server, which deployments with different databases may share.
		channelName:    "daymark:events:" + databaseConfig.Database,
		instanceID:     uuid.New(),
		logger:         logger,
		connections:    connections,
		queue:          make(chan []encodedEvent, relayQueueCapacity),
		lostPartnerIDs: map[uuid.UUID]struct{}{},
	}, nil
}

// start returns after the first attempt to subscribe, since a later subscription closes every socket.
func (r *relay) start(ctx context.Context, workers *sync.WaitGroup) {
	firstAttemptDone := make(chan struct{})
	workers.Go(func() { r.runSubscriber(ctx, sync.OnceFunc(func() { close(firstAttemptDone) })) })
	workers.Go(func() { r.runPublisher(ctx) })
	<-firstAttemptDone
}

// outageLog writes one line when an outage starts and one when it ends.
type outageLog struct {
	logger    *slog.Logger
	isFailing bool
}

func (l *outageLog) recordResult(err error) {
	switch {
	case err != nil && !l.isFailing:
		l.logger.Warn("Redis is unreachable; events do not pass between instances", "error", err)
	case err == nil && l.isFailing:
		l.logger.Info("Redis is reachable again")
	}
	l.isFailing = err != nil
}
