package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/chat"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestExpiredThreadIsClosedBeforeAnyJobRuns(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	expiresAt := fixture.session.EndsAt.Add(chat.ThreadLifetime)
	fixture.server.SetTime(expiresAt)

	fixture.postAsTraveler(fixture.booking, newMessageInput("Hello")).RequireProblem(http.StatusConflict, openapi.ErrorCodeThreadClosed)

	thread := fixture.getThread()
	assert.Equal(t, &expiresAt, thread.ClosedAt)
	assert.Equal(t, new(openapi.ThreadCloseReasonExpired), thread.CloseReason)
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestThreadStaysOpenUntilItExpires(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.server.SetTime(fixture.session.EndsAt.Add(chat.ThreadLifetime - time.Second))

	fixture.server.RunJobs()

	assert.Nil(t, fixture.getThread().ClosedAt)
}

func TestParallelJobsCloseExpiredThreadOnce(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	expiresAt := fixture.session.EndsAt.Add(chat.ThreadLifetime)
	fixture.server.SetTime(expiresAt.Add(time.Hour))

	results := testutil.RunInParallel(2, func(int) error { return fixture.server.App.Services.Chat.CloseExpiredThreads(t.Context()) })

	assert.Equal(t, []error{nil, nil}, results)
	assert.Equal(t, &expiresAt, testutil.LoadRow[model.ChatThread](fixture.server, fixture.booking.ThreadID).ClosedAt)
	assert.Len(t, fixture.server.ListEvents(event.ThreadClosed), 1)
}

func TestJobClosesMoreThreadsThanOneBatch(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.copyBooking(t, 600)
	fixture.server.SetTime(fixture.session.EndsAt.Add(chat.ThreadLifetime))

	require.NoError(t, fixture.server.App.Services.Chat.CloseExpiredThreads(t.Context()))

	assert.Len(t, fixture.server.ListEvents(event.ThreadClosed), 601)
}
