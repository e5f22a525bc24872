package auth

import (
	"context"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

const coresPerHashWorker = 4

// PasswordHasher runs bcrypt on a fraction of the cores, so that a flood of sign-ins delays only sign-ins.
// Its methods may block until the request's deadline: never call them inside a transaction.
type PasswordHasher struct {
	// Cost is bcrypt's cost; 0 means its default.
	Cost    int
	workers *semaphore.Weighted
}

func newPasswordHasher() *PasswordHasher {
	return &PasswordHasher{workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/coresPerHashWorker)))}
}

func (h *PasswordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.acquireWorker(ctx); err != nil {
		return "", err
	}
	defer h.workers.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.Cost)
	return string(hash), err
}

// verifyPassword reports whether password matches hash. An empty hash matches nothing at the same cost,
// so the response time does not reveal whether an account exists.
func (h *PasswordHasher) verifyPassword(ctx context.Context, hash, password string) (bool, error) {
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

func (h *PasswordHasher) acquireWorker(ctx context.Context) error {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("no password hash worker became available: %w", err)
	}
	return nil
}
