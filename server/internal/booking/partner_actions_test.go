package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestAcceptConfirmsAndRecordsActivity(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)

	booking := testutil.DecodeJSON[openapi.Booking](fixture.partner.Post(fixture.path+"/accept", nil), http.StatusOK)

	assert.Equal(t, openapi.BookingStatusConfirmed, booking.Status)
	assert.Equal(t, []openapi.BookingEvent{
		{Type: openapi.BookingEventTypeConfirmed, Actor: openapi.ActorPartner, CreatedAt: testutil.StartTime},
	}, *booking.Activity)
}

func TestRepeatedAcceptNotifiesOnce(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)

	fixture.partner.Post(fixture.path+"/accept", nil).RequireStatus(http.StatusOK)
	fixture.partner.Post(fixture.path+"/accept", nil).RequireStatus(http.StatusOK)

	notifications := testutil.ListRows[model.TravelerNotification](fixture.server)
	require.Len(t, notifications, 1)
	assert.Equal(t, openapi.TravelerNotificationTypeBookingConfirmed, notifications[0].Type)
	assert.Len(t, fixture.server.ListEvents(event.BookingUpdated), 1)
}

func TestAcceptAtDeadlineIsRefusedBeforeAnyJobRuns(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)
	fixture.server.SetTime(fixture.booking.ResponseDeadlineAt)

	fixture.partner.Post(fixture.path+"/accept", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeDeadlinePassed)

	assert.Equal(t, openapi.BookingStatusPending, fixture.loadStatus())
}

func TestAcceptOfAnotherPartnersBookingIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)

	fixture.server.CreatePartner().Post(fixture.path+"/accept", nil).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	assert.Equal(t, openapi.BookingStatusPending, fixture.loadStatus())
}

func TestDeclineWithBlankReasonIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)

	response := fixture.partner.Post(fixture.path+"/decline", openapi.DeclineInput{Reason: " \n"})

	response.RequireFieldErrors(map[string]openapi.FieldErrorCode{"reason": openapi.FieldErrorCodeRequired})
	assert.Equal(t, openapi.BookingStatusPending, fixture.loadStatus())
}

func TestRepeatedDeclineReleasesSeatsOnce(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)
	fixture.server.CreateBooking(fixture.session, openapi.BookingStatusConfirmed)

	for range 2 {
		fixture.partner.Post(fixture.path+"/decline", openapi.DeclineInput{Reason: "Guide is ill"}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 2, fixture.loadBookedCount())
}

func TestParallelAcceptAndDeclineHaveOneWinner(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusPending)
	actions := []string{"/accept", "/decline"}

	statuses := testutil.RunInParallel(len(actions), func(index int) int {
		return fixture.partner.Post(fixture.path+actions[index], openapi.DeclineInput{Reason: "Guide is ill"}).Status
	})

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	expectedCounts := map[openapi.BookingStatus]int{openapi.BookingStatusConfirmed: 2, openapi.BookingStatusDeclined: 0}
	assert.Equal(t, expectedCounts[fixture.loadStatus()], fixture.loadBookedCount())
}

func TestCancelPostsMessageAndClosesThread(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, openapi.BookingStatusConfirmed)

	fixture.partner.Post(fixture.path+"/cancel", openapi.CancellationInput{Message: new("Storm warning")}).RequireStatus(http.StatusOK)

	messages := testutil.ListRows[model.Message](fixture.server)
	require.Len(t, messages, 1)
	assert.Equal(t, "Storm warning", messages[0].Text)
	assert.Equal(t, &testutil.StartTime, testutil.LoadRow[model.ChatThread](fixture.server, fixture.booking.ThreadID).ClosedAt)
}
