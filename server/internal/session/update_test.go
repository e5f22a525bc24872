package session_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestCapacityBelowBookedCountIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	fixture.CreateBooking(session, openapi.BookingStatusConfirmed, setParticipants(6))
	expectedSession := fixture.loadSession(session)

	response := fixture.partner.Patch(getSessionPath(session), jsonObject{"capacity": 5, "salesStopped": true})

	problem := testutil.DecodeJSON[openapi.Problem](response, http.StatusUnprocessableEntity)
	assert.Equal(t, []openapi.FieldError{{Field: "capacity", Code: openapi.FieldErrorCodeBelowBookedCount, Limit: new(int64(6))}}, *problem.Errors)
	assert.Equal(t, expectedSession, fixture.loadSession(session))
}

func TestCapacityZeroIsRejected(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)

	fixture.partner.Patch(getSessionPath(session), jsonObject{"capacity": 0}).RequireFieldErrors(fieldErrors{"capacity": openapi.FieldErrorCodeTooSmall})

	assert.Equal(t, 10, fixture.loadSession(session).Capacity)
}

func TestCapacityDecidesBetweenFullAndOpen(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	fixture.CreateBooking(session, openapi.BookingStatusPending)

	for capacity, expectedStatus := range map[int]openapi.SessionStatus{2: openapi.SessionStatusFull, 3: openapi.SessionStatusOpen} {
		response := fixture.partner.Patch(getSessionPath(session), jsonObject{"capacity": capacity})

		assert.Equal(t, expectedStatus, testutil.DecodeJSON[openapi.Session](response, http.StatusOK).Status)
	}
}

func TestSalesStopAndResumeWithoutChangingBookings(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	booking := fixture.CreateBooking(session, openapi.BookingStatusPending)

	for _, salesStopped := range []bool{true, false} {
		response := fixture.partner.Patch(getSessionPath(session), jsonObject{"salesStopped": salesStopped})

		assert.Equal(t, salesStopped, testutil.DecodeJSON[openapi.Session](response, http.StatusOK).SalesStopped)
	}
	assert.Equal(t, openapi.BookingStatusPending, fixture.loadBookingStatus(booking))
	assert.Len(t, fixture.ListEvents(event.OfferingUpdated), 2)
}

func TestEndedSessionCannotChangeBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(-2)

	fixture.partner.Patch(getSessionPath(session), jsonObject{"capacity": 5}).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)
	fixture.partner.Post(getSessionPath(session)+"/cancel", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Equal(t, session, fixture.loadSession(session))
}

func TestCancelCancelsActiveBookingsOnce(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	pending := fixture.CreateBooking(session, openapi.BookingStatusPending)
	confirmed := fixture.CreateBooking(session, openapi.BookingStatusConfirmed)
	declined := fixture.CreateBooking(session, openapi.BookingStatusDeclined)

	responses := testutil.RunInParallel(4, func(int) testutil.Response {
		return fixture.partner.Post(getSessionPath(session)+"/cancel", jsonObject{"message": "Storm warning."})
	})

	for _, response := range responses {
		view := testutil.DecodeJSON[openapi.Session](response, http.StatusOK)
		assert.Equal(t, openapi.SessionStatusCancelled, view.Status)
		assert.Zero(t, view.BookedCount)
	}
	assert.Equal(t, openapi.BookingStatusCancelledByPartner, fixture.loadBookingStatus(pending))
	assert.Equal(t, openapi.BookingStatusCancelledByPartner, fixture.loadBookingStatus(confirmed))
	assert.Equal(t, openapi.BookingStatusDeclined, fixture.loadBookingStatus(declined))
	assert.Len(t, testutil.ListRows[model.TravelerNotification](fixture.Server), 2)
	assert.Len(t, testutil.ListRows[model.Message](fixture.Server), 2)
}

func TestDeleteRemovesSessionWithoutBookings(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session, otherSession := fixture.addSession(48), fixture.addSession(72)

	fixture.partner.Delete(getSessionPath(session)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []model.Session{otherSession}, testutil.ListRows[model.Session](fixture.Server))
	assert.Len(t, fixture.ListEvents(event.OfferingUpdated), 1)
}

func TestDeleteRejectsSessionWithDeclinedBooking(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	fixture.CreateBooking(session, openapi.BookingStatusDeclined)

	fixture.partner.Delete(getSessionPath(session)).RequireProblem(http.StatusConflict, openapi.ErrorCodeSessionHasBookings)

	assert.Equal(t, session, fixture.loadSession(session))
}

func TestOnlyOneOfParallelDeletionAndBookingSucceeds(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	for hourCount := 48; hourCount < 58; hourCount++ {
		session := fixture.addSession(hourCount)

		statuses := testutil.RunInParallel(2, func(index int) int {
			if index == 0 {
				return fixture.partner.Delete(getSessionPath(session)).Status
			}
			return fixture.NewConsumerClient().Post("/consumer/bookings", jsonObject{
				"id": uuid.New(), "sessionId": session.ID, "travelerId": "traveler-1", "travelerFirstName": "Amara", "participants": 1,
				"participantNames": []string{"Amara"}, "currency": "EUR", "totalMinor": 5000, "feeMinor": 750,
			}).Status
		})

		assert.Contains(t, [][]int{{http.StatusNoContent, http.StatusNotFound}, {http.StatusConflict, http.StatusCreated}}, statuses)
	}
}

func TestOtherPartnerGetsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(48)
	bookingIDs := jsonObject{"bookingIds": []uuid.UUID{fixture.CreateBooking(session, openapi.BookingStatusPending).ID}}
	expectedSessions := testutil.ListRows[model.Session](fixture.Server)
	other, path := fixture.CreatePartner(), getSessionPath(session)

	for _, response := range []testutil.Response{
		other.Get(path), other.Patch(path, jsonObject{"capacity": 5}), other.Delete(path), other.Post(path+"/cancel", nil),
		other.Post(path+"/accept-bookings", bookingIDs), other.Post(path+"/complete-bookings", bookingIDs), other.Get(fixture.sessionsPath),
		other.Post(fixture.sessionsPath, newWeeklyInput("10:00")), other.Post(fixture.sessionsPath+"/preview", newWeeklyInput("10:00")),
	} {
		response.RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
	assert.Equal(t, expectedSessions, testutil.ListRows[model.Session](fixture.Server))
	assert.Empty(t, testutil.ListRows[model.BookingEvent](fixture.Server))
}
