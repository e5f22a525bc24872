package session_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestJobCompletesOnlyEndedOpenSessions(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	ended, inProgress, cancelled := fixture.addSession(-2), fixture.addSession(-1), fixture.addSession(-5, markCancelled)

	fixture.RunJobs()

	assert.Equal(t, openapi.SessionStatusCompleted, fixture.loadSession(ended).Status)
	assert.Equal(t, openapi.SessionStatusOpen, fixture.loadSession(inProgress).Status)
	assert.Equal(t, openapi.SessionStatusCancelled, fixture.loadSession(cancelled).Status)
}

func TestParallelJobsCompleteSeveralBatches(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.createDailySessions("10:00")
	fixture.createDailySessions("15:00")
	fixture.SetTime(testutil.StartTime.AddDate(5, 0, 0))

	errs := testutil.RunInParallel(2, func(int) error { return fixture.App.Services.Sessions.CompleteEndedSessions(t.Context()) })

	assert.Equal(t, []error{nil, nil}, errs)
	statusCounts := lo.CountValuesBy(testutil.ListRows[model.Session](fixture.Server), func(session model.Session) openapi.SessionStatus {
		return session.Status
	})
	assert.Equal(t, map[openapi.SessionStatus]int{openapi.SessionStatusCompleted: 1200}, statusCounts)
}
