package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func (f offeringFixture) getPage(path string) openapi.SessionPage {
	return testutil.DecodeJSON[openapi.SessionPage](f.partner.Get(path), http.StatusOK)
}

func TestListPagesThroughEqualStartTimes(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	last, first := fixture.addSession(72), fixture.addSession(24)
	second := fixture.CreateSession(fixture.CreateOffering(fixture.partner), first.StartsAt)
	fixture.CreateSession(fixture.CreateOffering(fixture.CreatePartner()), first.StartsAt)

	firstPage := fixture.getPage("/sessions?limit=1")
	secondPage := fixture.getPage("/sessions?limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{first.ID}, getViewIDs(firstPage.Items))
	assert.Equal(t, []uuid.UUID{second.ID, last.ID}, getViewIDs(secondPage.Items))
	assert.Nil(t, secondPage.NextCursor)
}

func TestListPagesInDescendingOrder(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	first, second, third := fixture.addSession(24), fixture.addSession(48), fixture.addSession(72)
	path := "/offerings/" + fixture.offering.ID.String() + "/sessions?descending=true&limit=2"

	firstPage := fixture.getPage(path)
	secondPage := fixture.getPage(path + "&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{third.ID, second.ID}, getViewIDs(firstPage.Items))
	assert.Equal(t, []uuid.UUID{first.ID}, getViewIDs(secondPage.Items))
}

func TestListFiltersByEachOfferingsLocalDate(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t, setTimezone("Pacific/Kiritimati"))
	westernOffering := fixture.CreateOffering(fixture.partner, setTimezone("Pacific/Pago_Pago"))
	firstInstant, lastInstant := time.Date(2027, time.June, 3, 10, 0, 0, 0, time.UTC), time.Date(2027, time.June, 5, 10, 59, 0, 0, time.UTC)
	first, last := fixture.CreateSession(fixture.offering, firstInstant), fixture.CreateSession(westernOffering, lastInstant)
	fixture.CreateSession(fixture.offering, firstInstant.Add(-time.Minute))
	fixture.CreateSession(westernOffering, lastInstant.Add(time.Minute))

	assert.Equal(t, []uuid.UUID{first.ID, last.ID}, getViewIDs(fixture.getPage("/sessions?from=2027-06-04&to=2027-06-04").Items))
}

func TestListAcceptsTheWidestRange(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.addSession(24)

	assert.Len(t, fixture.getPage("/sessions?from=0000-01-01&to=9999-12-31").Items, 1)
}

func TestListRejectsReversedRange(t *testing.T) {
	t.Parallel()
	response := createOfferingFixture(t).partner.Get("/sessions?from=2027-06-05&to=2027-06-04")

	response.RequireFieldErrors(fieldErrors{"to": openapi.FieldErrorCodeBeforeStart})
}

func TestOfferingListExcludesOtherOfferings(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(24)
	fixture.CreateSession(fixture.CreateOffering(fixture.partner), session.StartsAt)

	assert.Equal(t, []uuid.UUID{session.ID}, getViewIDs(fixture.getPage(fixture.sessionsPath).Items))
}

func TestConsumerListHoldsOnlyBookableSessions(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t, func(offering *model.Offering) { offering.BookingCutoffMin = 120 })
	bookable := fixture.addSession(3)
	fixture.addSession(-1)
	fixture.addSession(2)
	fixture.addSession(24, markCancelled)
	fixture.addSession(25, stopSales)
	fixture.CreateBooking(fixture.addSession(26), openapi.BookingStatusPending, setParticipants(10))

	page := testutil.DecodeJSON[openapi.ConsumerSessionPage](fixture.NewConsumerClient().Get("/consumer"+fixture.sessionsPath), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, bookable.ID, page.Items[0].ID)
}

func TestConsumerListHidesPausedOffering(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t, func(offering *model.Offering) { offering.Status = openapi.OfferingStatusPaused })
	fixture.addSession(24)

	fixture.NewConsumerClient().Get("/consumer"+fixture.sessionsPath).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestViewTotalsItsBookings(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	session := fixture.addSession(1)
	fixture.CreateBooking(session, openapi.BookingStatusPending, setParticipants(1))
	fixture.CreateBooking(session, openapi.BookingStatusConfirmed)
	fixture.CreateBooking(session, openapi.BookingStatusDeclined)
	fixture.CreateBooking(session, openapi.BookingStatusConfirmed, setParticipants(5), func(booking *model.Booking) {
		booking.CheckedInAt, booking.ArrivedCount = &testutil.StartTime, new(3)
	})

	view := fixture.getView(session)

	assert.Equal(t, 8, view.BookedCount)
	assert.Equal(t, 3, view.ActiveBookingCount)
	assert.Equal(t, 1, view.PendingBookingCount)
	assert.Equal(t, 1, view.UncheckedBookingCount)
	assert.Equal(t, 7, view.ExpectedGuestCount)
	assert.Equal(t, 3, view.ArrivedGuestCount)
}

func TestViewListsAllowedActions(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	unbooked, cancelled := fixture.addSession(24), fixture.addSession(25, markCancelled)
	stopped, ended, endedLastWeek := fixture.addSession(26, stopSales), fixture.addSession(-2), fixture.addSession(-170)
	for _, session := range []model.Session{stopped, ended, endedLastWeek} {
		fixture.CreateBooking(session, openapi.BookingStatusConfirmed)
	}

	assert.Equal(t, []openapi.SessionAction{"edit_capacity", "stop_sales", "cancel", "delete"}, fixture.getView(unbooked).AllowedActions)
	assert.Equal(t, []openapi.SessionAction{"edit_capacity", "resume_sales", "cancel", "message"}, fixture.getView(stopped).AllowedActions)
	assert.Equal(t, []openapi.SessionAction{"delete"}, fixture.getView(cancelled).AllowedActions)
	assert.Equal(t, []openapi.SessionAction{"message"}, fixture.getView(ended).AllowedActions)
	assert.Empty(t, fixture.getView(endedLastWeek).AllowedActions)
}
