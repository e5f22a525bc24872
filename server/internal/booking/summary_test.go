package booking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/booking"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func TestPendingSummaryListsNearestOpenDeadlines(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed)
	session := fixture.server.CreateSession(fixture.offering, endsAt, func(session *model.Session) { session.Capacity = 100 })
	idsByHoursLeft := make([]uuid.UUID, 7)
	for _, hoursLeft := range []int{6, 0, 5, 1, 4, 2, 3} {
		idsByHoursLeft[hoursLeft] = fixture.server.CreateBooking(session, pending, func(stored *model.Booking) {
			stored.ResponseDeadlineAt = testutil.StartTime.Add(time.Duration(hoursLeft) * time.Hour)
		}).ID
	}

	summary, err := booking.SummarizePendingBookings(fixture.server.DB, fixture.partner.ID, testutil.StartTime)

	require.NoError(t, err)
	assert.Equal(t, 6, summary.BookingCount)
	assert.Equal(t, idsByHoursLeft[1:6], getIDs(summary.Bookings))
}

func TestFutureSummaryIncludesRunningSessionOnly(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed)
	fixture.addBooking(pending)
	fixture.server.CreateBooking(fixture.server.CreateSession(fixture.offering, startsAt.Add(-time.Hour)), confirmed)

	summary, err := booking.SummarizeFutureConfirmedBookings(fixture.server.DB, fixture.partner.ID, endsAt.Add(-time.Hour))

	require.NoError(t, err)
	assert.Equal(t, 1, summary.BookingCount)
	assert.Equal(t, []uuid.UUID{fixture.booking.ID}, getIDs(summary.Bookings))
}
