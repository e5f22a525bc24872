package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// sendDuringChange executes statement in a transaction, and commits it once the request is waiting for its locks.
func sendDuringChange(t *testing.T, server *testutil.Server, statement string, sendRequest func() testutil.Response) testutil.Response {
	t.Helper()
	change := server.DB.Begin()
	defer change.Rollback()
	require.NoError(t, change.Exec(statement).Error)
	responses := make(chan testutil.Response, 1)
	go func() {
		defer close(responses)
		responses <- sendRequest()
	}()
	require.Eventually(t, func() bool {
		var blockedCount int64
		err := server.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount > 0
	}, time.Minute, 5*time.Millisecond)
	require.NoError(t, change.Commit().Error)
	return <-responses
}
