package session_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const (
	changePath        = "/session-changes"
	changePreviewPath = "/session-changes/preview"
)

// postChange sends a change of the fixture's offering from 2027-03-01 to 2027-03-03.
func (f offeringFixture) postChange(path string, overrides jsonObject) testutil.Response {
	return f.partner.Post(path, lo.Assign(jsonObject{"offeringIds": []uuid.UUID{f.offering.ID}, "from": "2027-03-01", "to": "2027-03-03"}, overrides))
}

func decodeSummary(response testutil.Response) openapi.SessionChangeSummary {
	return testutil.DecodeJSON[openapi.SessionChangeSummary](response, http.StatusOK)
}

func TestPreviewSelectsSessionsThatTheActionWouldChange(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	onLastDate, inProgress := fixture.addSession(62), fixture.addSession(-1)
	stopped := fixture.addSession(24, stopSales, func(session *model.Session) { session.Capacity = 5 })
	fixture.addSession(-2)
	fixture.addSession(25, markCancelled)
	fixture.addSession(63)
	fixture.CreateSession(fixture.CreateOffering(fixture.partner), stopped.StartsAt)
	expectedSessions := testutil.ListRows[model.Session](fixture.Server)

	for action, expectedIDs := range map[string][]uuid.UUID{
		"cancel":       {inProgress.ID, stopped.ID, onLastDate.ID},
		"stop_sales":   {inProgress.ID, onLastDate.ID},
		"resume_sales": {stopped.ID},
		"set_capacity": {inProgress.ID, onLastDate.ID},
	} {
		summary := decodeSummary(fixture.postChange(changePreviewPath, jsonObject{"action": action, "capacity": 5}))

		assert.Equal(t, expectedIDs, getViewIDs(summary.Sessions), action)
	}
	assert.Equal(t, expectedSessions, testutil.ListRows[model.Session](fixture.Server))
}

func TestBulkCancelPostsOneMessageToEachBookingOnce(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	otherOffering := fixture.CreateOffering(fixture.partner)
	first := fixture.addSession(24)
	second := fixture.CreateSession(otherOffering, first.StartsAt)
	fixture.CreateBooking(first, openapi.BookingStatusConfirmed, setParticipants(3))
	fixture.CreateBooking(first, openapi.BookingStatusDeclined)
	fixture.CreateBooking(second, openapi.BookingStatusPending)
	input := jsonObject{"action": "cancel", "message": "Storm warning.", "offeringIds": []uuid.UUID{fixture.offering.ID, otherOffering.ID, otherOffering.ID}}

	summary := decodeSummary(fixture.postChange(changePath, input))
	retrySummary := decodeSummary(fixture.postChange(changePath, input))

	assert.Equal(t, []int{2, 2, 5}, []int{summary.SessionCount, summary.BookingCount, summary.GuestCount})
	assert.Zero(t, retrySummary.SessionCount)
	assert.Equal(t, openapi.SessionStatusCancelled, fixture.loadSession(second).Status)
	assert.Len(t, testutil.ListRows[model.Message](fixture.Server), 2)
	assert.Len(t, fixture.ListEvents(event.OfferingUpdated), 2)
}

func TestBulkStopAndResumeSales(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(24)

	fixture.postChange(changePath, jsonObject{"action": "stop_sales"}).RequireStatus(http.StatusOK)
	assert.True(t, fixture.loadSession(session).SalesStopped)

	fixture.postChange(changePath, jsonObject{"action": "resume_sales"}).RequireStatus(http.StatusOK)
	assert.False(t, fixture.loadSession(session).SalesStopped)
}

func TestBulkCapacityIsAllOrNothing(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	unbooked, booked := fixture.addSession(24), fixture.addSession(48)
	fixture.CreateBooking(booked, openapi.BookingStatusConfirmed, setParticipants(6))
	input := jsonObject{"action": "set_capacity", "capacity": 5}

	assert.Equal(t, []uuid.UUID{booked.ID}, getViewIDs(decodeSummary(fixture.postChange(changePreviewPath, input)).BlockingSessions))
	fixture.postChange(changePath, input).RequireFieldErrors(fieldErrors{"capacity": openapi.FieldErrorCodeBelowBookedCount})
	assert.Equal(t, 10, fixture.loadSession(unbooked).Capacity)

	fixture.postChange(changePath, jsonObject{"action": "set_capacity", "capacity": 6}).RequireStatus(http.StatusOK)
	assert.Equal(t, []int{6, 6}, []int{fixture.loadSession(unbooked).Capacity, fixture.loadSession(booked).Capacity})
}

func TestBulkChangeRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(24)

	for _, path := range []string{changePath, changePreviewPath} {
		fixture.postChange(path, jsonObject{"action": "set_capacity"}).RequireFieldErrors(fieldErrors{"capacity": openapi.FieldErrorCodeRequired})
		fixture.postChange(path, jsonObject{"action": "delete"}).RequireFieldErrors(fieldErrors{"action": openapi.FieldErrorCodeInvalid})
		fixture.postChange(path, jsonObject{"action": "cancel", "to": "2027-02-28"}).RequireFieldErrors(fieldErrors{"to": openapi.FieldErrorCodeBeforeStart})
	}
	assert.Equal(t, session, fixture.loadSession(session))
}

func TestBulkChangeRejectsOtherPartnersOffering(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	ownSession := fixture.addSession(24)
	otherSession := fixture.CreateSession(fixture.CreateOffering(fixture.CreatePartner()), ownSession.StartsAt)
	input := jsonObject{"action": "cancel", "offeringIds": []uuid.UUID{ownSession.OfferingID, otherSession.OfferingID}}

	fixture.postChange(changePreviewPath, input).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	fixture.postChange(changePath, input).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	assert.ElementsMatch(t, []model.Session{ownSession, otherSession}, testutil.ListRows[model.Session](fixture.Server))
}

func TestBulkChangeRejectsMoreThanTheSessionLimit(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.createDailySessions("10:00")
	fixture.createDailySessions("15:00")

	response := fixture.postChange(changePath, jsonObject{"action": "stop_sales", "to": "9999-12-31"})

	response.RequireFieldErrors(fieldErrors{"to": openapi.FieldErrorCodeTooMany})
	assert.Zero(t, lo.CountBy(testutil.ListRows[model.Session](fixture.Server), func(session model.Session) bool { return session.SalesStopped }))
}

func TestSummaryCountsAllSessionsAndListsTheFirst(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.createDailySessions("10:00")

	summary := decodeSummary(fixture.postChange(changePath, jsonObject{"action": "stop_sales", "to": "2029-01-01"}))

	assert.Equal(t, 600, summary.SessionCount)
	require.Len(t, summary.Sessions, 30)
	assert.Equal(t, "2027-04-01", summary.Sessions[0].LocalDate.String())
}
