// Package jobs runs the periodic work through asynq.
//
// Each job is an idempotent scan for due rows in PostgreSQL, so a task carries no payload, may run
// twice, and may be lost with Redis.
package jobs

import (
	"context"
	"fmt"
	"time"
)

// Job is one periodic scan.
type Job struct {
	Name     string
	Interval time.Duration
	// Run processes every due row before it returns.
	Run func(ctx context.Context) error
}

// RunAll runs each job once, in order, without Redis.
func RunAll(ctx context.Context, jobs []Job) error {
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("run job %s: %w", job.Name, err)
		}
	}
	return nil
}
