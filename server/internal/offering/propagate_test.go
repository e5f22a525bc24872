package offering_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestNewDurationAppliesOnlyToFutureSessionsWithoutBookings(t *testing.T) {
	t.Parallel()
	fixture, unbooked := createPublishedFixture(t)
	started, booked := fixture.addSession(testutil.StartTime), fixture.addSession(sessionStart.Add(time.Hour))
	fixture.server.CreateBooking(booked, openapi.BookingStatusDeclined)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.DurationMin = 45 }).RequireStatus(http.StatusOK)

	assert.Equal(t, sessionStart.Add(45*time.Minute), fixture.reloadSession(unbooked).EndsAt)
	assert.Equal(t, started, fixture.reloadSession(started))
	assert.Equal(t, booked, fixture.reloadSession(booked))
}

func TestClearedDurationKeepsTheSessions(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	session := fixture.addSession(sessionStart)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.DurationMin = 0 }).RequireStatus(http.StatusOK)

	assert.Equal(t, session, fixture.reloadSession(session))
}

func TestNewTimezoneKeepsTheLocalTimeOfASessionWithoutBookings(t *testing.T) {
	t.Parallel()
	fixture, expected := createPublishedFixture(t)
	expected.StartsAt = time.Date(2027, time.March, 3, 0, 0, 0, 0, time.UTC)
	expected.EndsAt = expected.StartsAt.Add(2 * time.Hour)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.Timezone = new("Asia/Tokyo") }).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, fixture.reloadSession(expected))
}

func TestNewTimezoneKeepsTheInstantsOfOtherSessions(t *testing.T) {
	t.Parallel()
	fixture, booked := createPublishedFixture(t)
	past := fixture.addSession(testutil.StartTime.Add(-24 * time.Hour))
	booking := fixture.server.CreateBooking(booked, openapi.BookingStatusCancelledByTraveler)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.Timezone = new("Pacific/Honolulu") }).RequireStatus(http.StatusOK)

	for _, expected := range []model.Session{booked, past} {
		expected.LocalDate = expected.LocalDate.AddDate(0, 0, -1)
		assert.Equal(t, expected, fixture.reloadSession(expected))
	}
	assert.Equal(t, booking.LocalDate, testutil.LoadRow[model.Booking](fixture.server, booking.ID).LocalDate)
}

func TestActiveBookingBlocksACurrencyOrTimezoneChange(t *testing.T) {
	t.Parallel()
	for _, status := range []openapi.BookingStatus{openapi.BookingStatusPending, openapi.BookingStatusConfirmed} {
		fixture, session := createPublishedFixture(t)
		fixture.server.CreateBooking(session, status)
		expected := fixture.loadRow()

		fixture.editOffering(func(input *openapi.OfferingInput) { input.Currency = new("USD") }).
			RequireProblem(http.StatusConflict, openapi.ErrorCodeHasActiveBookings)
		fixture.editOffering(func(input *openapi.OfferingInput) { input.Timezone = new("Asia/Tokyo") }).
			RequireProblem(http.StatusConflict, openapi.ErrorCodeHasActiveBookings)

		assert.Equal(t, expected, fixture.loadRow())
	}
}

func TestNewMeetingPointNotifiesFutureActiveBookings(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	pending := fixture.server.CreateBooking(session, openapi.BookingStatusPending)
	confirmed := fixture.server.CreateBooking(session, openapi.BookingStatusConfirmed)
	fixture.server.CreateBooking(session, openapi.BookingStatusDeclined)
	fixture.server.CreateBooking(fixture.addSession(testutil.StartTime.Add(-3*time.Hour)), openapi.BookingStatusConfirmed)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.MeetingPoint.Lng = new(-4.9) }).RequireStatus(http.StatusOK)

	actual := lo.SliceToMap(testutil.ListRows[model.TravelerNotification](fixture.server),
		func(row model.TravelerNotification) (uuid.UUID, openapi.TravelerNotificationType) {
			return row.BookingID, row.Type
		})
	assert.Equal(t, map[uuid.UUID]openapi.TravelerNotificationType{
		pending.ID: openapi.TravelerNotificationTypeMeetingPointChanged, confirmed.ID: openapi.TravelerNotificationTypeMeetingPointChanged,
	}, actual)
}

func TestNewPriceChangesNoBookingAndSendsNoNotification(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	booking := fixture.server.CreateBooking(session, openapi.BookingStatusConfirmed)

	fixture.editOffering(func(input *openapi.OfferingInput) { input.PriceMinor = 9000 }).RequireStatus(http.StatusOK)

	assert.Equal(t, booking, testutil.LoadRow[model.Booking](fixture.server, booking.ID))
	assert.Empty(t, testutil.ListRows[model.TravelerNotification](fixture.server))
}
