package home_test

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

type homeFixture struct {
	*testutil.Server
	partner  testutil.Partner
	offering model.Offering
}

func createHomeFixture(t *testing.T) homeFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	return homeFixture{server, partner, server.CreateOffering(partner)}
}

// addSession stores a two-hour session that starts hourCount hours after testutil.StartTime.
func (f homeFixture) addSession(hourCount int, options ...func(session *model.Session)) model.Session {
	return f.CreateSession(f.offering, testutil.StartTime.Add(time.Duration(hourCount)*time.Hour), options...)
}

func (f homeFixture) addOffering(status openapi.OfferingStatus, timezone string) model.Offering {
	return f.CreateOffering(f.partner, func(offering *model.Offering) { offering.Status, offering.Timezone = status, timezone })
}

func getHome(partner testutil.Partner) openapi.Home {
	return testutil.DecodeJSON[openapi.Home](partner.Get("/home"), http.StatusOK)
}

func getViewIDs(views []openapi.Session) []uuid.UUID {
	return lo.Map(views, func(view openapi.Session, _ int) uuid.UUID { return view.ID })
}

func markCancelled(session *model.Session) { session.Status = openapi.SessionStatusCancelled }

func TestNewPartnerSeesNothingOfOtherPartners(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	fixture.CreateBooking(fixture.addSession(1), openapi.BookingStatusPending)
	fixture.CreateBooking(fixture.addSession(-3), openapi.BookingStatusConfirmed)
	fixture.addOffering(openapi.OfferingStatusPublished, "UTC")

	response := fixture.CreatePartner().Get("/home")

	assert.JSONEq(t, `{
		"today": "2027-03-01", "hasOfferings": false, "todaySessions": [], "todayGuestCount": 0, "nextSession": null,
		"pendingBookingCount": 0, "pendingBookings": [], "unreadMessageCount": 0, "unreadThreads": [], "monthEarnings": [],
		"uncheckedSessions": [], "unbookableOfferings": []
	}`, string(response.Body))
}

func TestTodayIsEachOfferingsLocalDate(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	// At testutil.StartTime it is 22:00 on 28 February in Honolulu, and 15:00 on 1 March in Saigon.
	honolulu := fixture.addOffering(openapi.OfferingStatusPublished, "Pacific/Honolulu")
	saigon := fixture.addOffering(openapi.OfferingStatusPaused, "Asia/Saigon")
	inHonolulu := fixture.CreateSession(honolulu, testutil.StartTime.Add(-22*time.Hour))
	fixture.CreateSession(honolulu, testutil.StartTime.Add(2*time.Hour))
	inSaigon := fixture.CreateSession(saigon, testutil.StartTime.Add(8*time.Hour))
	fixture.CreateSession(saigon, testutil.StartTime.Add(9*time.Hour))
	inMadrid := fixture.addSession(14)

	assert.Equal(t, []uuid.UUID{inHonolulu.ID, inSaigon.ID, inMadrid.ID}, getViewIDs(getHome(fixture.partner).TodaySessions))
}

func TestHomeHidesCancelledAndDraftSessions(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	fixture.addSession(1, markCancelled)
	fixture.CreateSession(fixture.addOffering(openapi.OfferingStatusDraft, "Europe/Madrid"), testutil.StartTime.Add(time.Hour))

	home := getHome(fixture.partner)

	assert.True(t, home.HasOfferings)
	assert.Empty(t, home.TodaySessions)
	assert.Nil(t, home.NextSession)
}

func TestNextSessionAppearsWhenNoneIsLeftToday(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	inProgress := fixture.addSession(-1)
	fixture.addSession(24, markCancelled)
	fixture.addSession(72)
	next := fixture.addSession(48)
	assert.Nil(t, getHome(fixture.partner).NextSession)

	fixture.SetTime(inProgress.EndsAt)

	assert.Equal(t, next.ID, lo.FromPtr(getHome(fixture.partner).NextSession).ID)
}

func TestUncheckedSessionsEndedInTheLast48Hours(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	earliest, latest := fixture.addSession(-50), fixture.addSession(-2)
	fixture.CreateBooking(earliest, openapi.BookingStatusNoShow)
	fixture.CreateBooking(latest, openapi.BookingStatusConfirmed)
	fixture.CreateBooking(fixture.addSession(-51), openapi.BookingStatusNoShow)
	fixture.CreateBooking(fixture.addSession(-24), openapi.BookingStatusCompleted)
	fixture.CreateBooking(fixture.addSession(-1), openapi.BookingStatusConfirmed)

	assert.Equal(t, []uuid.UUID{earliest.ID, latest.ID}, getViewIDs(getHome(fixture.partner).UncheckedSessions))
}

func TestPublishedOfferingWithoutBookableSessionIsReported(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	fixture.addSession(-1)
	fixture.addSession(24, func(session *model.Session) { session.BookedCount = session.Capacity })
	fixture.addSession(48, func(session *model.Session) { session.SalesStopped = true })
	fixture.addOffering(openapi.OfferingStatusPaused, "UTC")
	fixture.CreateSession(fixture.addOffering(openapi.OfferingStatusPublished, "UTC"), testutil.StartTime.Add(time.Hour))

	actualOfferings := getHome(fixture.partner).UnbookableOfferings

	assert.Equal(t, []openapi.OfferingSummary{{ID: fixture.offering.ID, Title: fixture.offering.Title}}, actualOfferings)
}

func TestHomeSummarizesGuestsRequestsChatsAndEarnings(t *testing.T) {
	t.Parallel()
	fixture := createHomeFixture(t)
	fixture.CreateBooking(fixture.addSession(-3), openapi.BookingStatusCompleted)
	fixture.CreateBooking(fixture.addSession(1), openapi.BookingStatusConfirmed)
	pending := fixture.CreateBooking(fixture.addSession(2), openapi.BookingStatusPending)
	message := openapi.MessageInput{ID: uuid.New(), Text: "Is there parking?"}
	fixture.NewConsumerClient().Post("/consumer/threads/"+pending.ThreadID.String()+"/messages", message).RequireStatus(http.StatusOK)

	home := getHome(fixture.partner)

	assert.Equal(t, 4, home.TodayGuestCount)
	assert.Equal(t, 1, home.PendingBookingCount)
	assert.Equal(t, pending.ID, home.PendingBookings[0].ID)
	assert.Equal(t, 1, home.UnreadMessageCount)
	assert.Equal(t, pending.ThreadID, home.UnreadThreads[0].ID)
	assert.Equal(t, int64(8500), home.MonthEarnings[0].NetMinor)
}
