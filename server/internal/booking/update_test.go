package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestRepeatedUndoRemovesCheckInOnce(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t)
	fixture.scanTicket("attempt-1")

	for range 2 {
		fixture.partner.Post(fixture.path+"/undo-check-in", nil).RequireStatus(http.StatusOK)
	}

	stored := fixture.loadBooking()
	assert.Nil(t, stored.CheckedInAt)
	assert.Nil(t, stored.ArrivedCount)
	assert.Nil(t, stored.CheckInAttemptID)
	activity := fixture.getActivity()
	assert.Len(t, activity, 2)
	assert.Equal(t, openapi.BookingEventTypeCheckInUndone, activity[0].Type)
}

func TestUndoOfCompletedBookingConflicts(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, completed, setCheckedIn)

	fixture.partner.Post(fixture.path+"/undo-check-in", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.NotNil(t, fixture.loadBooking().CheckedInAt)
}

func TestUndoAtEndConflictsBeforeAnyJobRuns(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed, setCheckedIn)
	fixture.server.SetTime(endsAt)

	fixture.partner.Post(fixture.path+"/undo-check-in", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.NotNil(t, fixture.loadBooking().CheckedInAt)
}

func TestNoteIsSavedAndHiddenFromTraveler(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, pending)

	booking := testutil.DecodeJSON[openapi.Booking](fixture.partner.Patch(fixture.path, openapi.BookingPatch{Note: new(" Nut allergy ")}), http.StatusOK)

	assert.Equal(t, "Nut allergy", booking.Note)
	assert.Len(t, fixture.server.ListEvents(event.BookingUpdated), 1)
	consumerResponse := fixture.consumer.Get("/consumer" + fixture.path)
	consumerResponse.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(consumerResponse.Body), "Nut allergy")
}

func TestNoteCanBeCleared(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, pending, func(booking *model.Booking) { booking.Note = "Nut allergy" })

	fixture.partner.Patch(fixture.path, openapi.BookingPatch{Note: new("")}).RequireStatus(http.StatusOK)

	assert.Empty(t, fixture.loadBooking().Note)
}

func TestArrivedCountChangesNothingElse(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed, setCheckedIn, func(booking *model.Booking) { booking.Note = "Nut allergy" })
	expected := fixture.loadBooking()
	expected.ArrivedCount = new(1)

	fixture.partner.Patch(fixture.path, openapi.BookingPatch{ArrivedCount: new(1)}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, fixture.loadBooking())
	assert.Equal(t, 2, fixture.loadBookedCount())
}

func TestArrivedCountOutsideGroupSizeIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed, setCheckedIn)
	expected := fixture.loadBooking()

	for arrivedCount, expectedCode := range map[int]openapi.FieldErrorCode{0: openapi.FieldErrorCodeTooSmall, 3: openapi.FieldErrorCodeTooLarge} {
		response := fixture.partner.Patch(fixture.path, openapi.BookingPatch{ArrivedCount: &arrivedCount, Note: new("Late")})
		response.RequireFieldErrors(map[string]openapi.FieldErrorCode{"arrivedCount": expectedCode})
	}

	assert.Equal(t, expected, fixture.loadBooking())
}

func TestArrivedCountWithoutCheckInConflicts(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed)

	fixture.partner.Patch(fixture.path, openapi.BookingPatch{ArrivedCount: new(1)}).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Nil(t, fixture.loadBooking().ArrivedCount)
}

func TestChangeOfAnotherPartnersBookingIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createCheckInFixture(t, setCheckedIn)
	expected, otherPartner := fixture.loadBooking(), fixture.server.CreatePartner()

	otherPartner.Patch(fixture.path, openapi.BookingPatch{Note: new("Late")}).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	otherPartner.Post(fixture.path+"/check-in", nil).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	otherPartner.Post(fixture.path+"/undo-check-in", nil).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	assert.Equal(t, expected, fixture.loadBooking())
}
