package jobs

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/url"
	"os"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const receiveTimeout = time.Minute

var redisURL = cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")

// signal holds at most one pending notification.
type signal chan struct{}

func (s signal) notify() {
	select {
	case s <- struct{}{}:
	default:
	}
}

func (s signal) wait(t *testing.T) {
	t.Helper()
	select {
	case <-s:
	case <-time.After(receiveTimeout):
		require.FailNow(t, "no signal within receiveTimeout")
	}
}

// Write notifies when a log line reports a failed enqueue.
func (s signal) Write(line []byte) (int, error) {
	if bytes.Contains(line, []byte("job enqueue on REDIS_URL failed")) {
		s.notify()
	}
	return len(line), nil
}

func newSignallingJob(name string, finish func(ctx context.Context) error) (Job, signal) {
	started := make(signal, 1)
	return Job{Name: name, Interval: time.Second, Run: func(ctx context.Context) error {
		started.notify()
		return finish(ctx)
	}}, started
}

func returnNil(context.Context) error { return nil }

// startRunner runs jobs on a queue of their own until the test ends, and returns the queue's name.
func startRunner(t *testing.T, runnerRedisURL string, logOutput io.Writer, jobs ...Job) string {
	t.Helper()
	runner := Runner{RedisURL: runnerRedisURL, QueueName: "test:" + uuid.NewString(), Jobs: jobs, Logger: slog.New(slog.NewTextHandler(logOutput, nil))}
	result := make(chan error)
	go func() { result <- runner.Run(t.Context()) }()
	t.Cleanup(func() {
		assert.NoError(t, <-result)
		deleteQueue(t, runner.QueueName)
	})
	return runner.QueueName
}

func deleteQueue(t *testing.T, queueName string) {
	t.Helper()
	ctx, client := context.Background(), redis.NewClient(lo.Must(redis.ParseURL(redisURL)))
	defer client.Close()
	require.NoError(t, client.Eval(ctx, `
		for _, key in ipairs(redis.call('KEYS', 'asynq:{' .. ARGV[1] .. '}:*')) do redis.call('DEL', key) end
		return redis.call('SREM', 'asynq:queues', ARGV[1])`, nil, queueName).Err())
}

// startRedisProxy returns the URL of a proxy that closes each connection until isAvailable is set.
func startRedisProxy(t *testing.T, isAvailable *atomic.Bool) string {
	t.Helper()
	listener := lo.Must(net.Listen("tcp", "127.0.0.1:0"))
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go forwardConnection(connection, isAvailable.Load())
		}
	}()
	proxyURL := lo.Must(url.Parse(redisURL))
	proxyURL.Host = listener.Addr().String()
	return proxyURL.String()
}

func forwardConnection(connection net.Conn, isAvailable bool) {
	defer connection.Close()
	if !isAvailable {
		return
	}
	upstream := lo.Must(net.Dial("tcp", lo.Must(redis.ParseURL(redisURL)).Addr))
	defer upstream.Close()
	go func() { _, _ = io.Copy(connection, upstream) }()
	_, _ = io.Copy(upstream, connection)
}

func TestFailedJobRunsAgain(t *testing.T) {
	t.Parallel()
	job, started := newSignallingJob("failing", func(context.Context) error { return errors.New("scan failed") })

	startRunner(t, redisURL, io.Discard, job)

	started.wait(t)
	started.wait(t)
}

func TestBlockedJobDoesNotDelayOtherJobs(t *testing.T) {
	t.Parallel()
	blockedJob, blockedStarted := newSignallingJob("blocked", func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})
	otherJob, otherStarted := newSignallingJob("other", returnNil)

	startRunner(t, redisURL, io.Discard, blockedJob, otherJob)

	blockedStarted.wait(t)
	for range 4 {
		otherStarted.wait(t)
	}
	assert.Empty(t, blockedStarted)
}

func TestJobsStartWhenRedisBecomesAvailable(t *testing.T) {
	t.Parallel()
	var isAvailable atomic.Bool
	job, started := newSignallingJob("scan", returnNil)
	enqueueFailed := make(signal, 1)
	startRunner(t, startRedisProxy(t, &isAvailable), enqueueFailed, job)
	enqueueFailed.wait(t)

	isAvailable.Store(true)

	started.wait(t)
}

func TestJobsContinueAfterRedisLosesQueue(t *testing.T) {
	t.Parallel()
	job, started := newSignallingJob("scan", returnNil)
	queueName := startRunner(t, redisURL, io.Discard, job)
	started.wait(t)

	deleteQueue(t, queueName)

	started.wait(t)
	started.wait(t)
}

func TestRunRejectsInvalidURLWithoutQuotingIt(t *testing.T) {
	t.Parallel()

	err := (&Runner{RedisURL: "redis://:secret@host:port"}).Run(t.Context())

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "secret")
}

func TestRepeatedQueueErrorsAreLoggedOnce(t *testing.T) {
	t.Parallel()
	var output strings.Builder
	logger := newQueueLogger(t.Context(), slog.New(slog.NewTextHandler(&output, nil)))

	for range 100 {
		logger.logEnqueueError(asynq.ErrServerClosed)
		logger.Error("dequeue failed")
	}

	assert.Equal(t, 2, strings.Count(output.String(), "\n"))
}
