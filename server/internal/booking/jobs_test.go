package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// runJobsAt runs the jobs three times in parallel, as several instances would.
func (f sessionFixture) runJobsAt(t *testing.T, now time.Time) {
	t.Helper()
	f.server.SetTime(now)
	for _, err := range testutil.RunInParallel(3, func(int) error { return f.server.App.RunJobs(t.Context()) }) {
		require.NoError(t, err)
	}
}

func TestJobChangesStatusOnceWhenDue(t *testing.T) {
	t.Parallel()
	cases := []struct {
		source, target      openapi.BookingStatus
		options             []func(booking *model.Booking)
		dueAt               time.Time
		expectedBookedCount int
	}{
		{source: pending, target: declined, dueAt: responseDeadlineAt},
		{source: confirmed, target: completed, options: []func(*model.Booking){setCheckedIn}, dueAt: endsAt, expectedBookedCount: 2},
		{source: confirmed, target: noShow, dueAt: endsAt.Add(2 * time.Hour), expectedBookedCount: 2},
	}
	for _, testCase := range cases {
		t.Run(string(testCase.target), func(t *testing.T) {
			t.Parallel()
			fixture := createBookingFixture(t, testCase.source, testCase.options...)
			fixture.runJobsAt(t, testCase.dueAt.Add(-time.Second))
			require.Equal(t, testCase.source, fixture.loadStatus())

			fixture.runJobsAt(t, testCase.dueAt)

			assert.Equal(t, testCase.target, fixture.loadStatus())
			assert.Equal(t, testCase.expectedBookedCount, fixture.loadBookedCount())
			expectedEntry := openapi.BookingEvent{Type: openapi.BookingEventType(testCase.target), Actor: openapi.ActorSystem, CreatedAt: testCase.dueAt}
			assert.Equal(t, []openapi.BookingEvent{expectedEntry}, fixture.getActivity())
			assert.Len(t, fixture.listTravelerNotificationTypes(), 1)
		})
	}
}

func TestExpiredRequestHasDeclineCodeAndOpenThread(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, pending)

	fixture.runJobsAt(t, responseDeadlineAt)

	assert.Equal(t, new(openapi.DeclineCodeDeadlinePassed), fixture.loadBooking().DeclineCode)
	assert.Nil(t, testutil.LoadRow[model.ChatThread](fixture.server, fixture.booking.ThreadID).ClosedAt)
	assert.Empty(t, fixture.listPartnerNotificationTypes())
}

func TestLateJobRunCompletesCheckedInBookingAndKeepsFinalStatuses(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed, setCheckedIn)
	cancelled := fixture.addBooking(cancelledByPartner, setCheckedIn)
	corrected := fixture.addBooking(completed)

	fixture.runJobsAt(t, endsAt.Add(24*time.Hour))

	assert.Equal(t, completed, fixture.loadStatus())
	assert.Equal(t, cancelledByPartner, cancelled.loadStatus())
	assert.Equal(t, completed, corrected.loadStatus())
}

func TestFailingSessionDoesNotBlockJob(t *testing.T) {
	t.Parallel()
	failing := createBookingFixture(t, pending)
	other := failing.sessionFixture
	other.session = other.server.CreateSession(other.offering, endsAt)
	unaffected := other.addBooking(pending)
	// Releasing seats from a booked_count of 0 violates its CHECK constraint.
	require.NoError(t, failing.server.DB.Exec("UPDATE sessions SET booked_count = 0 WHERE id = ?", failing.session.ID).Error)
	failing.server.SetTime(responseDeadlineAt)

	err := failing.server.App.Services.Bookings.DeclineExpiredRequests(t.Context())

	assert.ErrorContains(t, err, failing.session.ID.String())
	assert.Equal(t, pending, failing.loadStatus())
	assert.Equal(t, declined, unaffected.loadStatus())
}

func (f sessionFixture) runWarningJobAt(t *testing.T, now time.Time) {
	t.Helper()
	f.server.SetTime(now)
	for _, err := range testutil.RunInParallel(3, func(int) error { return f.server.App.Services.Bookings.WarnAboutExpiringRequests(t.Context()) }) {
		require.NoError(t, err)
	}
}

func TestExpiringRequestWarnsOnce(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, pending)
	fixture.runWarningJobAt(t, responseDeadlineAt.Add(-3*time.Hour-time.Second))
	require.Empty(t, fixture.listPartnerNotificationTypes())

	fixture.runWarningJobAt(t, responseDeadlineAt.Add(-3*time.Hour))
	fixture.runWarningJobAt(t, responseDeadlineAt.Add(-time.Hour))

	assert.Equal(t, []openapi.PartnerNotificationType{openapi.PartnerNotificationTypeRequestExpiring}, fixture.listPartnerNotificationTypes())
	assert.Len(t, testutil.ListRows[model.QueuedEmail](fixture.server), 1)
}

func TestNewRequestIsNotWarnedAboutForAnHour(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	fixture.server.SetTime(startsAt.Add(-2 * time.Hour))
	fixture.addBooking(pending)

	fixture.runWarningJobAt(t, startsAt.Add(-time.Hour-time.Second))
	assert.Empty(t, fixture.listPartnerNotificationTypes())

	fixture.runWarningJobAt(t, startsAt.Add(-time.Hour))
	assert.Len(t, fixture.listPartnerNotificationTypes(), 1)
}
