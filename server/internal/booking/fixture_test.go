package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// The times of the fixtures' session.
var (
	startsAt = testutil.StartTime.Add(48 * time.Hour)
	endsAt   = startsAt.Add(2 * time.Hour)
)

type sessionFixture struct {
	server   *testutil.Server
	partner  testutil.Partner
	consumer *testutil.Client
	offering model.Offering
	session  model.Session
}

// createSessionFixture stores an empty session of 10 seats at EUR 50.00 that starts in 48 hours.
func createSessionFixture(t *testing.T, options ...func(offering *model.Offering)) sessionFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner, options...)
	return sessionFixture{server, partner, server.NewConsumerClient(), offering, server.CreateSession(offering, startsAt)}
}

func (f sessionFixture) newBookingInput() openapi.ConsumerBookingInput {
	return openapi.ConsumerBookingInput{
		ID: uuid.New(), SessionID: f.session.ID, TravelerID: "traveler-7", TravelerFirstName: "Élodie", Participants: 2,
		ParticipantNames: []string{"Élodie", "Zoë"}, Currency: "EUR", TotalMinor: 10000, FeeMinor: new(int64(1500)),
	}
}

func (f sessionFixture) postBooking(input openapi.ConsumerBookingInput) testutil.Response {
	return f.consumer.Post("/consumer/bookings", input)
}

func (f sessionFixture) createConsumerBooking(input openapi.ConsumerBookingInput) openapi.ConsumerBooking {
	return testutil.DecodeJSON[openapi.ConsumerBooking](f.postBooking(input), http.StatusCreated)
}

func (f sessionFixture) loadBookedCount() int {
	return testutil.LoadRow[model.Session](f.server, f.session.ID).BookedCount
}

func (f sessionFixture) listTravelerNotificationTypes() []openapi.TravelerNotificationType {
	return lo.Map(testutil.ListRows[model.TravelerNotification](f.server), func(row model.TravelerNotification, _ int) openapi.TravelerNotificationType {
		return row.Type
	})
}

func (f sessionFixture) listPartnerNotificationTypes() []openapi.PartnerNotificationType {
	return lo.Map(f.server.ListEvents(event.NotificationNew), func(published event.Event, _ int) openapi.PartnerNotificationType {
		return published.Payload.(openapi.PartnerNotification).Type
	})
}

// assertStoredBookingCount checks every table that a new booking of 2 participants writes.
func (f sessionFixture) assertStoredBookingCount(t *testing.T, expectedCount int) {
	t.Helper()
	assert.Equal(t, 2*expectedCount, f.loadBookedCount())
	assert.Len(t, testutil.ListRows[model.Booking](f.server), expectedCount)
	assert.Len(t, testutil.ListRows[model.ChatThread](f.server), expectedCount)
	assert.Len(t, testutil.ListRows[model.BookingEvent](f.server), expectedCount)
	assert.Len(t, testutil.ListRows[model.TravelerNotification](f.server), expectedCount)
	assert.Len(t, testutil.ListRows[model.QueuedEmail](f.server), expectedCount)
	assert.Len(t, f.server.ListEvents(event.BookingUpdated), expectedCount)
}

type bookingFixture struct {
	sessionFixture
	booking model.Booking
	path    string
}

// createBookingFixture stores one booking of 2 participants in a session that starts in 48 hours.
func createBookingFixture(t *testing.T, status openapi.BookingStatus, options ...func(booking *model.Booking)) bookingFixture {
	t.Helper()
	return createSessionFixture(t).addBooking(status, options...)
}

func (f sessionFixture) addBooking(status openapi.BookingStatus, options ...func(booking *model.Booking)) bookingFixture {
	booking := f.server.CreateBooking(f.session, status, options...)
	return bookingFixture{f, booking, "/bookings/" + booking.ID.String()}
}

// setCheckedIn records a check-in of the whole group one hour before the start.
func setCheckedIn(booking *model.Booking) {
	booking.CheckedInAt, booking.ArrivedCount = new(booking.StartsAt.Add(-time.Hour)), new(booking.Participants)
}

func (f bookingFixture) loadBooking() model.Booking {
	return testutil.LoadRow[model.Booking](f.server, f.booking.ID)
}

func (f bookingFixture) loadStatus() openapi.BookingStatus {
	return f.loadBooking().Status
}

func (f bookingFixture) getActivity() []openapi.BookingEvent {
	return *testutil.DecodeJSON[openapi.Booking](f.partner.Get(f.path), http.StatusOK).Activity
}
