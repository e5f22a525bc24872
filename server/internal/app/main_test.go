// The tests of this package cover the server as a whole: isolation, faults and bad input.
package app_test

import (
	"flag"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

const (
	// waitTimeout only ends a test that would otherwise hang.
	waitTimeout  = 2 * time.Minute
	pollInterval = 20 * time.Millisecond
)

type jsonObject = map[string]any

// temporaryDirectory has a short path, as Unix sockets need.
var temporaryDirectory string

// TestMain sets rapid's defaults. The flags -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "20270301"))
	lo.Must0(flag.Set("rapid.checks", "10"))
	lo.Must0(flag.Set("rapid.nofailfile", "true"))
	temporaryDirectory = lo.Must(os.MkdirTemp("", "daymark"))
	defer os.RemoveAll(temporaryDirectory)
	m.Run()
}

// buildProductionBinary returns the path of cmd/server's binary.
var buildProductionBinary = sync.OnceValues(func() (string, error) {
	binaryPath := filepath.Join(temporaryDirectory, "server")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-ldflags=-s -w", "-o", binaryPath, "daymark/server/cmd/server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return binaryPath, nil
})

func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	ticker, deadline := time.NewTicker(pollInterval), time.Now().Add(waitTimeout)
	defer ticker.Stop()
	for !isSatisfied() {
		require.True(t, (<-ticker.C).Before(deadline), "timeout while waiting until %s", description)
	}
}

func countRows(t require.TestingT, server *testutil.Server, source string, arguments ...any) int {
	var rowCount int
	require.NoError(t, server.DB.Raw("SELECT count(*) FROM "+source, arguments...).Scan(&rowCount).Error)
	return rowCount
}

// requireConsistentSeats compares each session's booked_count with its bookings.
func requireConsistentSeats(t require.TestingT, server *testutil.Server) {
	require.Zero(t, countRows(t, server, `sessions WHERE booked_count > capacity OR booked_count <> (
		SELECT coalesce(sum(participants), 0) FROM bookings
		WHERE session_id = sessions.id AND status IN ('pending', 'confirmed', 'completed', 'no_show'))`))
}

// lockRows holds the locks of statement until unlock is called.
func lockRows(t *testing.T, server *testutil.Server, statement string, arguments ...any) (unlock func()) {
	t.Helper()
	tx := server.DB.Begin()
	unlock = func() { tx.Rollback() }
	t.Cleanup(unlock)
	require.NoError(t, tx.Exec(statement, arguments...).Error)
	return unlock
}

func waitForBlockedQueries(t *testing.T, server *testutil.Server, expectedCount int) {
	t.Helper()
	waitUntil(t, fmt.Sprintf("%d queries wait for a lock", expectedCount), func() bool {
		return countRows(t, server, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") == expectedCount
	})
}

// runInBackground delivers the result of operation, or the zero value if it fails the test.
func runInBackground[Result any](operation func() Result) <-chan Result {
	results := make(chan Result, 1)
	go func() {
		defer close(results)
		results <- operation()
	}()
	return results
}
