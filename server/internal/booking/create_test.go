package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestCreateStoresPendingBookingAndNotifiesBothSides(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)

	booking := fixture.createConsumerBooking(fixture.newBookingInput())

	assert.Equal(t, openapi.BookingStatusPending, booking.Status)
	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{6}$`, booking.Reference)
	assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{12}$`, booking.QrToken)
	assert.Equal(t, testutil.StartTime.Add(24*time.Hour), booking.ResponseDeadlineAt)
	assert.Equal(t, booking.ID, testutil.LoadRow[model.ChatThread](fixture.server, booking.ThreadID).BookingID)
	assert.Equal(t, booking, testutil.DecodeJSON[openapi.ConsumerBooking](fixture.consumer.Get("/consumer/bookings/"+booking.ID.String()), http.StatusOK))
	assert.Equal(t, []openapi.TravelerNotificationType{openapi.TravelerNotificationTypeBookingRequested}, fixture.listTravelerNotificationTypes())
	assert.Equal(t, []openapi.PartnerNotificationType{openapi.PartnerNotificationTypeBookingRequested}, fixture.listPartnerNotificationTypes())
	fixture.assertStoredBookingCount(t, 1)
}

func TestCreateWithInstantConfirmationIsConfirmed(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t, func(offering *model.Offering) { offering.InstantConfirmation = true })

	booking := fixture.createConsumerBooking(fixture.newBookingInput())

	assert.Equal(t, openapi.BookingStatusConfirmed, booking.Status)
	assert.Equal(t, []openapi.TravelerNotificationType{openapi.TravelerNotificationTypeBookingConfirmed}, fixture.listTravelerNotificationTypes())
	assert.Equal(t, []openapi.PartnerNotificationType{openapi.PartnerNotificationTypeBookingConfirmed}, fixture.listPartnerNotificationTypes())
}

func TestCreateCapsResponseDeadlineAtStart(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	fixture.server.SetTime(startsAt.Add(-time.Hour))

	assert.Equal(t, startsAt, fixture.createConsumerBooking(fixture.newBookingInput()).ResponseDeadlineAt)
}

func TestCreateStoresNamesAsText(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	input := fixture.newBookingInput()
	input.TravelerFirstName, input.ParticipantNames = `O'Neil ? $1 @id`, []string{`"민준", {a}\`, "NULL"}

	stored := testutil.LoadRow[model.Booking](fixture.server, fixture.createConsumerBooking(input).ID)

	assert.Equal(t, input.TravelerFirstName, stored.TravelerFirstName)
	assert.Equal(t, input.ParticipantNames, []string(stored.ParticipantNames))
}

func TestCreateAcceptsZeroFeeAndNoParticipantNames(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	input := fixture.newBookingInput()
	input.FeeMinor, input.ParticipantNames = new(int64(0)), nil

	booking := fixture.createConsumerBooking(input)

	assert.Zero(t, booking.FeeMinor)
	assert.Empty(t, booking.ParticipantNames)
}

func TestCreateRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t, func(offering *model.Offering) { offering.MinGroup, offering.MaxGroup = 2, 4 })
	cases := []struct {
		change       func(input *openapi.ConsumerBookingInput)
		field        string
		expectedCode openapi.FieldErrorCode
	}{
		{func(input *openapi.ConsumerBookingInput) { input.Participants, input.TotalMinor = 1, 5000 }, "participants", openapi.FieldErrorCodeTooSmall},
		{func(input *openapi.ConsumerBookingInput) { input.Participants, input.TotalMinor = 5, 25000 }, "participants", openapi.FieldErrorCodeTooLarge},
		{func(input *openapi.ConsumerBookingInput) { *input.FeeMinor = 10001 }, "feeMinor", openapi.FieldErrorCodeTooLarge},
		{func(input *openapi.ConsumerBookingInput) { *input.FeeMinor = -1 }, "feeMinor", openapi.FieldErrorCodeTooSmall},
		{func(input *openapi.ConsumerBookingInput) { input.FeeMinor = nil }, "feeMinor", openapi.FieldErrorCodeRequired},
		{func(input *openapi.ConsumerBookingInput) { input.ID = uuid.Nil }, "id", openapi.FieldErrorCodeRequired},
		{func(input *openapi.ConsumerBookingInput) { input.ParticipantNames[1] = "Zo\x00" }, "participantNames", openapi.FieldErrorCodeInvalid},
	}
	for _, testCase := range cases {
		input := fixture.newBookingInput()
		testCase.change(&input)
		fixture.postBooking(input).RequireFieldErrors(map[string]openapi.FieldErrorCode{testCase.field: testCase.expectedCode})
	}
	fixture.assertStoredBookingCount(t, 0)
}

func TestCreateForUnknownSessionIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	input := fixture.newBookingInput()
	input.SessionID = uuid.New()

	fixture.postBooking(input).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	fixture.assertStoredBookingCount(t, 0)
}

func TestCreateClosesAtCutoff(t *testing.T) {
	t.Parallel()
	for _, cutoffMin := range []int{0, 90} {
		fixture := createSessionFixture(t, func(offering *model.Offering) { offering.BookingCutoffMin = cutoffMin })
		cutoffAt := startsAt.Add(-time.Duration(cutoffMin) * time.Minute)
		fixture.server.SetTime(cutoffAt.Add(-time.Second))
		fixture.createConsumerBooking(fixture.newBookingInput())

		fixture.server.SetTime(cutoffAt)
		fixture.postBooking(fixture.newBookingInput()).RequireProblem(http.StatusConflict, openapi.ErrorCodeNotOnSale)

		fixture.assertStoredBookingCount(t, 1)
	}
}

// Each change is uncommitted when the request starts, so the request must wait for it and then see it.
func TestCreateObeysConcurrentChange(t *testing.T) {
	t.Parallel()
	expectedCodes := map[string]openapi.ErrorCode{
		"UPDATE offerings SET status = 'paused'":                 openapi.ErrorCodeNotOnSale,
		"UPDATE offerings SET status = 'archived'":               openapi.ErrorCodeNotOnSale,
		"UPDATE offerings SET price_minor = 6000":                openapi.ErrorCodePriceMismatch,
		"UPDATE offerings SET currency = 'USD'":                  openapi.ErrorCodePriceMismatch,
		"UPDATE sessions SET sales_stopped = true":               openapi.ErrorCodeNotOnSale,
		"UPDATE sessions SET status = 'cancelled'":               openapi.ErrorCodeNotOnSale,
		"UPDATE sessions SET capacity = 1":                       openapi.ErrorCodeNoSeats,
		"UPDATE offerings SET version = 2; DELETE FROM sessions": openapi.ErrorCodeNotFound,
	}
	for statement, expectedCode := range expectedCodes {
		t.Run(statement, func(t *testing.T) {
			t.Parallel()
			fixture := createSessionFixture(t)

			response := sendDuringChange(t, fixture.server, statement, func() testutil.Response { return fixture.postBooking(fixture.newBookingInput()) })

			assert.Equal(t, expectedCode, testutil.DecodeJSON[openapi.Problem](response, response.Status).Code)
			assert.Empty(t, testutil.ListRows[model.Booking](fixture.server))
			assert.Empty(t, testutil.ListRows[model.QueuedEmail](fixture.server))
		})
	}
}

func TestParallelBookingsOfLastSeatsHaveOneWinner(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	for range 4 {
		fixture.createConsumerBooking(fixture.newBookingInput())
	}

	responses := testutil.RunInParallel(20, func(int) testutil.Response { return fixture.postBooking(fixture.newBookingInput()) })

	for _, response := range responses {
		if response.Status != http.StatusCreated {
			response.RequireProblem(http.StatusConflict, openapi.ErrorCodeNoSeats)
		}
	}
	fixture.assertStoredBookingCount(t, 5)
	session := testutil.LoadRow[model.Session](fixture.server, fixture.session.ID)
	assert.Equal(t, openapi.SessionStatusFull, session.GetStatus(testutil.StartTime))
}
