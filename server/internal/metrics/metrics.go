// Package metrics serves Prometheus metrics and Go profiles, for an address that only operators reach.
package metrics

import (
	"database/sql"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Registry holds one instance's metrics.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	jobDuration     *prometheus.HistogramVec
}

// NewRegistry returns the request and job metrics together with those of the process and of pool.
func NewRegistry(pool *sql.DB) *Registry {
	metrics := &Registry{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "daymark_http_request_duration_seconds", Help: "Duration of HTTP requests by route template.",
		}, []string{"method", "route", "status"}),
		jobDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "daymark_job_duration_seconds", Help: "Duration of job runs.",
		}, []string{"name", "failed"}),
	}
	metrics.registry.MustRegister(
		metrics.requestDuration, metrics.jobDuration, collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), collectors.NewDBStatsCollector(pool, "daymark"),
	)
	return metrics
}

// ObserveRequest records one request. route is empty when no route matched.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	if route == "" {
		// A client chooses the method, and must not be able to create label values.
		method = ""
	}
	r.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveJob records one run of a job.
func (r *Registry) ObserveJob(name string, err error, duration time.Duration) {
	r.jobDuration.WithLabelValues(name, strconv.FormatBool(err != nil)).Observe(duration.Seconds())
}

// NewHandler serves /metrics and /debug/pprof/.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/", pprof.Index)
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}
