package booking_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// createCheckInFixture stores a confirmed booking and sets the clock to its start.
func createCheckInFixture(t *testing.T, options ...func(booking *model.Booking)) bookingFixture {
	t.Helper()
	fixture := createBookingFixture(t, confirmed, options...)
	fixture.server.SetTime(startsAt)
	return fixture
}

func (f bookingFixture) scanTicket(attemptID string) openapi.CheckInResponse {
	input := openapi.CheckInInput{QrToken: f.booking.QRToken, AttemptID: &attemptID}
	return testutil.DecodeJSON[openapi.CheckInResponse](f.partner.Post("/checkin", input), http.StatusOK)
}

func (f bookingFixture) checkInManually(attemptID string) openapi.CheckInResponse {
	input := openapi.ManualCheckInInput{AttemptID: &attemptID}
	return testutil.DecodeJSON[openapi.CheckInResponse](f.partner.Post(f.path+"/check-in", input), http.StatusOK)
}

var checkInMethods = map[openapi.CheckInMethod]func(fixture bookingFixture, attemptID string) openapi.CheckInResponse{
	openapi.CheckInMethodQr:     bookingFixture.scanTicket,
	openapi.CheckInMethodManual: bookingFixture.checkInManually,
}

func TestCheckInIsStoredWithItsMethod(t *testing.T) {
	t.Parallel()
	for method, checkIn := range checkInMethods {
		fixture := createCheckInFixture(t)

		response := checkIn(fixture, "")

		assert.Equal(t, openapi.CheckInResultCheckedIn, response.Result)
		detail := testutil.DecodeJSON[openapi.Booking](fixture.partner.Get(fixture.path), http.StatusOK)
		assert.Equal(t, &startsAt, detail.CheckedInAt)
		expectedEntry := openapi.BookingEvent{Type: openapi.BookingEventTypeCheckedIn, Actor: openapi.ActorPartner, CheckInMethod: &method, CreatedAt: startsAt}
		assert.Equal(t, []openapi.BookingEvent{expectedEntry}, *detail.Activity)
		detail.Activity = nil
		assert.Equal(t, &detail, response.Booking)
		assert.Len(t, fixture.server.ListEvents(event.BookingUpdated), 1)
	}
}

func TestCheckInResults(t *testing.T) {
	t.Parallel()
	const green, amber, red = openapi.CheckInResultCheckedIn, openapi.CheckInResultAlreadyCheckedIn, openapi.CheckInResultRejected
	cases := []struct {
		status          openapi.BookingStatus
		storedAttemptID string
		offset          time.Duration
		expectedResult  openapi.CheckInResult
		expectedReason  openapi.CheckInReason
	}{
		{pending, "", 0, red, openapi.CheckInReasonInvalidStatus},
		{declined, "", 0, red, openapi.CheckInReasonInvalidStatus},
		{cancelledByTraveler, "", 0, red, openapi.CheckInReasonInvalidStatus},
		{noShow, "", 5 * time.Hour, red, openapi.CheckInReasonInvalidStatus},
		{cancelledByPartner, "current", 0, red, openapi.CheckInReasonInvalidStatus},
		{confirmed, "current", 0, green, ""},
		{completed, "current", 5 * time.Hour, green, ""},
		{confirmed, "earlier", 0, amber, ""},
		{completed, "earlier", 5 * time.Hour, amber, ""},
		{completed, "", 0, red, openapi.CheckInReasonInvalidStatus},
		{confirmed, "", -2*time.Hour - time.Second, red, openapi.CheckInReasonTooEarly},
		{confirmed, "", -2 * time.Hour, green, ""},
		{confirmed, "", 2 * time.Hour, green, ""},
		{confirmed, "", 2*time.Hour + time.Second, red, openapi.CheckInReasonTooLate},
	}
	for method, checkIn := range checkInMethods {
		parent := createSessionFixture(t)
		require.NoError(t, parent.server.DB.Exec("UPDATE sessions SET capacity = 100").Error)
		for _, testCase := range cases {
			fixture := parent.addBooking(testCase.status, func(booking *model.Booking) {
				if testCase.storedAttemptID != "" {
					setCheckedIn(booking)
					booking.CheckInAttemptID = &testCase.storedAttemptID
				}
			})
			now := startsAt.Add(testCase.offset)
			fixture.server.SetTime(now)

			response := checkIn(fixture, "current")

			expectedCheckedInAt := fixture.booking.CheckedInAt
			if testCase.expectedResult == green && expectedCheckedInAt == nil {
				expectedCheckedInAt = &now
			}
			assert.Equal(t, testCase.expectedResult, response.Result, "%s %v", method, testCase)
			assert.Equal(t, testCase.expectedReason, lo.FromPtr(response.Reason), "%s %v", method, testCase)
			assert.Equal(t, expectedCheckedInAt, response.Booking.CheckedInAt, "%s %v", method, testCase)
			assert.Equal(t, expectedCheckedInAt, fixture.loadBooking().CheckedInAt, "%s %v", method, testCase)
		}
	}
}

func TestScanRetryIsRecordedOnce(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)

	assert.Equal(t, fixture.scanTicket("attempt-1"), fixture.scanTicket("attempt-1"))

	assert.Len(t, fixture.getActivity(), 1)
}

func TestParallelScansCheckInOnce(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)

	results := testutil.RunInParallel(10, func(int) openapi.CheckInResult { return fixture.scanTicket("").Result })

	expectedCounts := map[openapi.CheckInResult]int{openapi.CheckInResultCheckedIn: 1, openapi.CheckInResultAlreadyCheckedIn: 9}
	assert.Equal(t, expectedCounts, lo.CountValues(results))
	assert.Len(t, fixture.getActivity(), 1)
}

func TestScanDuringCancellationIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)

	response := sendDuringChange(t, fixture.server, "UPDATE bookings SET status = 'cancelled_by_partner'", func() testutil.Response {
		return fixture.partner.Post("/checkin", openapi.CheckInInput{QrToken: fixture.booking.QRToken})
	})

	assert.Equal(t, new(openapi.CheckInReasonInvalidStatus), testutil.DecodeJSON[openapi.CheckInResponse](response, http.StatusOK).Reason)
	assert.Nil(t, fixture.loadBooking().CheckedInAt)
}

func TestScanAcceptsTypedCode(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t, func(booking *model.Booking) { booking.QRToken = "0A1B1C2D3E4Z" })
	fixture.booking.QRToken = " oaib-Lc2d 3e4z "

	assert.Equal(t, openapi.CheckInResultCheckedIn, fixture.scanTicket("").Result)
}

func TestScanOfUnknownOrForeignCodeRevealsNothing(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)
	otherPartner := fixture.server.CreatePartner()

	for _, qrToken := range []string{fixture.booking.QRToken, "000000000000", "hello", "", "00000\x00000000", strings.Repeat("A", 5000)} {
		response := otherPartner.Post("/checkin", openapi.CheckInInput{QrToken: qrToken})
		response.RequireStatus(http.StatusOK)
		assert.JSONEq(t, `{"result": "rejected", "reason": "not_found"}`, string(response.Body))
	}
	assert.Nil(t, fixture.loadBooking().CheckedInAt)
}

func TestCheckInReturnsSessionAttendance(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)
	fixture.addBooking(confirmed, setCheckedIn, func(booking *model.Booking) { booking.ArrivedCount = new(1) })
	fixture.addBooking(confirmed)
	fixture.addBooking(pending)
	fixture.addBooking(cancelledByPartner, setCheckedIn)
	fixture.server.CreateBooking(fixture.server.CreateSession(fixture.offering, endsAt), confirmed, setCheckedIn)

	expected := &openapi.Attendance{ArrivedGuestCount: 3, ExpectedGuestCount: 6}
	assert.Equal(t, expected, fixture.scanTicket("attempt-1").Attendance)
	assert.Equal(t, expected, fixture.scanTicket("attempt-2").Attendance)
}

func TestPartnerResponsesHoldNoQRToken(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)

	for _, response := range []testutil.Response{
		fixture.partner.Post(fixture.path+"/check-in", nil), fixture.partner.Get(fixture.path), fixture.partner.Get("/bookings"),
	} {
		assert.Contains(t, string(response.Body), fixture.booking.Reference)
		assert.NotContains(t, string(response.Body), fixture.booking.QRToken)
	}
}
