package auth

import (
	"context"
	"errors"
	"time"

	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"
)

const (
	// addressLimitFactor allows for several people behind one client address.
	addressLimitFactor = 10
	bucketIdleTimeout  = 2 * time.Minute
)

// RateLimiter limits attempts on one instance, per client address and per pair of client address and
// subject. A limit per subject alone would let anyone lock an account out.
// It runs on the system clock, since go-limiter accepts no other.
type RateLimiter struct {
	addressBuckets limiter.Store
	pairBuckets    limiter.Store
}

// NewRateLimiter returns a limiter that allows attemptsPerMinute per pair. The caller closes it.
func NewRateLimiter(attemptsPerMinute int) (*RateLimiter, error) {
	addressBuckets, err := newBucketStore(attemptsPerMinute * addressLimitFactor)
	if err != nil {
		return nil, err
	}
	pairBuckets, err := newBucketStore(attemptsPerMinute)
	return &RateLimiter{addressBuckets: addressBuckets, pairBuckets: pairBuckets}, err
}

func newBucketStore(attemptsPerMinute int) (limiter.Store, error) {
	return memorystore.New(&memorystore.Config{
		Tokens: uint64(attemptsPerMinute), Interval: time.Minute, SweepInterval: time.Minute, SweepMinTTL: bucketIdleTimeout,
	})
}

// RecordAttempt counts one attempt. It returns 0 if the attempt is allowed, otherwise the time until the next one is.
func (l *RateLimiter) RecordAttempt(ctx context.Context, clientAddress, subject string) (time.Duration, error) {
	// The address is checked first, which bounds the number of pair buckets that one client can allocate.
	retryAfter, err := takeToken(ctx, l.addressBuckets, clientAddress)
	if err != nil || retryAfter > 0 {
		return retryAfter, err
	}
	return takeToken(ctx, l.pairBuckets, clientAddress+" "+subject)
}

func takeToken(ctx context.Context, buckets limiter.Store, key string) (time.Duration, error) {
	_, _, resetUnixNanoseconds, isAllowed, err := buckets.Take(ctx, key)
	if err != nil || isAllowed {
		return 0, err
	}
	return max(time.Second, time.Until(time.Unix(0, int64(resetUnixNanoseconds)))), nil
}

// Close stops the goroutines that delete idle buckets.
func (l *RateLimiter) Close() error {
	return errors.Join(l.addressBuckets.Close(context.Background()), l.pairBuckets.Close(context.Background()))
}
