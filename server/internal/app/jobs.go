package app

import (
	"context"
	"time"

	"github.com/samber/lo"

	"daymark/server/internal/httpapi"
	"daymark/server/internal/jobs"
	"daymark/server/internal/metrics"
)

// listJobs returns the periodic jobs. In this order, one pass finishes the work that earlier jobs queue.
func listJobs(services *httpapi.Server) []jobs.Job {
	return []jobs.Job{
		{Name: "decline_expired_requests", Interval: time.Minute, Run: services.Bookings.DeclineExpiredRequests},
		{Name: "warn_about_expiring_requests", Interval: time.Minute, Run: services.Bookings.WarnAboutExpiringRequests},
		{Name: "complete_checked_in_bookings", Interval: time.Minute, Run: services.Bookings.CompleteCheckedInBookings},
		{Name: "mark_no_shows", Interval: time.Minute, Run: services.Bookings.MarkNoShows},
		{Name: "close_expired_threads", Interval: time.Minute, Run: services.Chat.CloseExpiredThreads},
		{Name: "complete_ended_sessions", Interval: time.Minute, Run: services.Sessions.CompleteEndedSessions},
		{Name: "erase_due_accounts", Interval: 10 * time.Minute, Run: services.Accounts.EraseDueAccounts},
		{Name: "delete_unreferenced_photo_files", Interval: 10 * time.Minute, Run: services.Offerings.DeleteUnreferencedFiles},
		{Name: "delete_expired_credentials", Interval: 10 * time.Minute, Run: services.Auth.DeleteExpiredCredentials},
		{Name: "process_settlement_runs", Interval: 10 * time.Second, Run: services.Settlements.ProcessRuns},
		{Name: "send_queued_emails", Interval: 2 * time.Second, Run: services.Mail.SendQueuedEmails},
	}
}

// observeJobs returns jobs that record the duration and outcome of each run.
func observeJobs(plainJobs []jobs.Job, registry *metrics.Registry) []jobs.Job {
	return lo.Map(plainJobs, func(job jobs.Job, _ int) jobs.Job {
		return jobs.Job{Name: job.Name, Interval: job.Interval, Run: func(ctx context.Context) error {
			startedAt := time.Now()
			err := job.Run(ctx)
			registry.ObserveJob(job.Name, err, time.Since(startedAt))
			return err
		}}
	})
}
