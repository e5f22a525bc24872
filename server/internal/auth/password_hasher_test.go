package auth

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/semaphore"
)

func TestUnknownAccountAlsoNeedsHashWorker(t *testing.T) {
	t.Parallel()
	hasher := &PasswordHasher{workers: semaphore.NewWeighted(0)}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	isMatch, err := hasher.verifyPassword(ctx, "", "any password")

	assert.False(t, isMatch)
	assert.ErrorContains(t, err, "no password hash worker")
}
