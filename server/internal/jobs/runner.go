package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	jobTimeout        = 30 * time.Minute
	queuePollInterval = 500 * time.Millisecond
	redisDialTimeout  = 2 * time.Second
	shutdownTimeout   = 3 * time.Second
)

// Runner schedules jobs and runs them. Every instance runs one.
type Runner struct {
	RedisURL string
	// QueueName is equal for the instances of one deployment, and differs between deployments.
	QueueName string
	Jobs      []Job
	Logger    *slog.Logger
}

// Run works until ctx is cancelled. While Redis is unreachable no job runs, and Run keeps retrying.
func (r *Runner) Run(ctx context.Context) error {
	options, err := redis.ParseURL(r.RedisURL)
	if err != nil {
		// The parser's error quotes the URL, including its password.
		return errors.New("REDIS_URL is not a valid redis:// or rediss:// URL")
	}
	options.DialTimeout, options.DialerRetries = redisDialTimeout, 1
	client := redis.NewClient(options)

	logger := newQueueLogger(ctx, r.Logger)
	scheduler, err := r.newScheduler(client, logger)
	if err != nil {
		return errors.Join(err, client.Close())
	}
	worker := asynq.NewServerFromRedisClient(client, asynq.Config{
		// Each job occupies at most one worker, so a slow job cannot delay the others.
		Concurrency:       len(r.Jobs) + 1,
		Queues:            map[string]int{r.QueueName: 1},
		TaskCheckInterval: queuePollInterval,
		ShutdownTimeout:   shutdownTimeout,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			r.Logger.Error("task failed", "job", task.Type(), "error", err)
		}),
		Logger: logger,
	})
	handlers := asynq.NewServeMux()
	for _, job := range r.Jobs {
		handlers.Handle(job.Name, r.newHandler(ctx, job))
	}
	if err = errors.Join(worker.Start(handlers), scheduler.Start()); err == nil {
		<-ctx.Done()
	}
	stopQueue(scheduler, worker, client)
	return err
}

// stopQueue waits at most shutdownTimeout, because asynq's clean-up retries each command while Redis is
// unreachable. The client is closed last: asynq's subscriber does not handle a closed client.
func stopQueue(scheduler *asynq.Scheduler, worker *asynq.Server, client *redis.Client) {
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		defer client.Close()
		var group sync.WaitGroup
		group.Go(scheduler.Shutdown)
		group.Go(worker.Shutdown)
		group.Wait()
	}()
	select {
	case <-stopped:
	case <-time.After(shutdownTimeout):
	}
}

func (r *Runner) newScheduler(client *redis.Client, logger *queueLogger) (*asynq.Scheduler, error) {
	scheduler := asynq.NewSchedulerFromRedisClient(client, &asynq.SchedulerOpts{
		Logger: logger,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				logger.logEnqueueError(err)
			}
		},
	})
	for _, job := range r.Jobs {
		// The next interval is the retry.
		_, err := scheduler.Register("@every "+job.Interval.String(), asynq.NewTask(job.Name, nil),
			asynq.Queue(r.QueueName), asynq.Unique(job.Interval), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if err != nil {
			return nil, fmt.Errorf("register job %s: %w", job.Name, err)
		}
	}
	return scheduler, nil
}

// newHandler runs job under ctx instead of the task's context, so that shutdown cancels the job and
// asynq still waits for it to return.
func (r *Runner) newHandler(ctx context.Context, job Job) asynq.HandlerFunc {
	var running sync.Mutex
	return func(context.Context, *asynq.Task) error {
		if !running.TryLock() {
			return nil
		}
		defer running.Unlock()
		jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
		defer cancel()
		// A returned error would make asynq archive a task that holds nothing to inspect.
		if err := job.Run(jobCtx); err != nil && ctx.Err() == nil {
			r.Logger.Error("job failed", "job", job.Name, "error", err)
		}
		return nil
	}
}
