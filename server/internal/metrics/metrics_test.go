package metrics_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/testutil"
)

func scrapeMetrics(server *testutil.Server) string {
	recorder := httptest.NewRecorder()
	server.App.Services.Metrics.NewHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestRequestsAreCountedByRouteTemplate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.CreatePartner().Get("/bookings/" + uuid.NewString())

	assert.Contains(t, scrapeMetrics(server), `daymark_http_request_duration_seconds_count{method="GET",route="/bookings/:id",status="404"} 1`)
}

func TestJobRunsAreCounted(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	server.RunJobs()

	assert.Contains(t, scrapeMetrics(server), `daymark_job_duration_seconds_count{failed="false",name="mark_no_shows"} 1`)
}
