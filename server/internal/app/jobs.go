package app

import (
	"daymark/server/internal/httpapi"
	"daymark/server/internal/jobs"
)

// listJobs returns the periodic jobs. In this order, one pass finishes the work that earlier jobs queue.
func listJobs(_ *httpapi.Server) []jobs.Job {
	return []jobs.Job{}
}
