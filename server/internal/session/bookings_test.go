package session_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func (f offeringFixture) postBookingIDs(path string, bookings ...model.Booking) int {
	bookingIDs := lo.Map(bookings, func(booking model.Booking, _ int) uuid.UUID { return booking.ID })
	return testutil.DecodeJSON[openapi.BookingCount](f.partner.Post(path, jsonObject{"bookingIds": bookingIDs}), http.StatusOK).BookingCount
}

func TestAcceptBookingsConfirmsOnlyListedAnswerableBookings(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	listed := fixture.CreateBooking(session, openapi.BookingStatusPending)
	unlisted := fixture.CreateBooking(session, openapi.BookingStatusPending)
	expired := fixture.CreateBooking(session, openapi.BookingStatusPending, func(booking *model.Booking) {
		booking.ResponseDeadlineAt = testutil.StartTime
	})
	ofOtherSession := fixture.CreateBooking(fixture.addSession(72), openapi.BookingStatusPending)

	changedCount := fixture.postBookingIDs(getSessionPath(session)+"/accept-bookings", listed, listed, expired, ofOtherSession)

	assert.Equal(t, 1, changedCount)
	assert.Equal(t, openapi.BookingStatusConfirmed, fixture.loadBookingStatus(listed))
	for _, booking := range []model.Booking{unlisted, expired, ofOtherSession} {
		assert.Equal(t, openapi.BookingStatusPending, fixture.loadBookingStatus(booking))
	}
}

func TestCompleteBookingsCorrectsNoShowsOnce(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(-24)
	noShow := fixture.CreateBooking(session, openapi.BookingStatusNoShow)
	cancelled := fixture.CreateBooking(session, openapi.BookingStatusCancelledByTraveler)
	path := getSessionPath(session) + "/complete-bookings"

	changedCounts := []int{fixture.postBookingIDs(path, noShow, cancelled), fixture.postBookingIDs(path, noShow, cancelled)}

	assert.Equal(t, []int{1, 0}, changedCounts)
	assert.Equal(t, openapi.BookingStatusCompleted, fixture.loadBookingStatus(noShow))
}

func TestCompleteBookingsChangesNothingBeforeTheStart(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(1)
	booking := fixture.CreateBooking(session, openapi.BookingStatusConfirmed)

	assert.Zero(t, fixture.postBookingIDs(getSessionPath(session)+"/complete-bookings", booking))
	assert.Equal(t, openapi.BookingStatusConfirmed, fixture.loadBookingStatus(booking))
}
