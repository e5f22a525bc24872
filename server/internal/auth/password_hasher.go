package auth

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

const (
	coresPerHashWorker = 4
	// hashQueueTimeout is below the app's request timeout of 15 s.
	hashQueueTimeout = 10 * time.Second
)

// passwordHasher runs bcrypt on a fraction of the cores, so that a flood of sign-ins delays only sign-ins.
// Its methods may block for hashQueueTimeout: never call them inside a transaction.
type passwordHasher struct {
	workers *semaphore.Weighted
}

func newPasswordHasher() *passwordHasher {
	return &passwordHasher{workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/coresPerHashWorker)))}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.acquireWorker(ctx); err != nil {
		return "", err
	}
	defer h.workers.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// verifyPassword reports whether password matches hash. An empty hash matches nothing at the same cost,
// so the response time does not reveal whether an account exists.
func (h *passwordHasher) verifyPassword(ctx context.Context, hash, password string) (bool, error) {
	if hash == "" {
		_, err := h.hashPassword(ctx, password)
		return false, err
	}
	if err := h.acquireWorker(ctx); err != nil {
		return false, err
	}
	defer h.workers.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}

func (h *passwordHasher) acquireWorker(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return apperror.New(openapi.ErrorCodeUnavailable, "no password hash worker became available within %s", hashQueueTimeout)
	}
	return nil
}
