package calendar_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type feedFixture struct {
	*testutil.Server
	partner  testutil.Partner
	feedPath string
}

func createFeedFixture(t *testing.T) feedFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	feed := testutil.DecodeJSON[openapi.CalendarFeed](partner.Post("/calendar-feed", nil), http.StatusOK)
	return feedFixture{server, partner, strings.TrimPrefix(*feed.URL, server.Config.PublicURL)}
}

func (f feedFixture) addBookedSession(offering model.Offering, startsAt time.Time) model.Session {
	session := f.CreateSession(offering, startsAt)
	f.CreateBooking(session, openapi.BookingStatusConfirmed)
	return session
}

func (f feedFixture) getFile() testutil.Response {
	return f.NewClient(nil).Get(f.feedPath)
}

// parseEvents reads the feed with a parser that shares no code with the library that writes it.
func (f feedFixture) parseEvents(t *testing.T) []ical.Event {
	t.Helper()
	response := f.getFile()
	response.RequireStatus(http.StatusOK)
	file, err := ical.NewDecoder(bytes.NewReader(response.Body)).Decode()
	require.NoError(t, err)
	return file.Events()
}

func getFeedURL(partner testutil.Partner) *string {
	return testutil.DecodeJSON[openapi.CalendarFeed](partner.Get("/calendar-feed"), http.StatusOK).URL
}

func getText(event ical.Event, propertyName string) string {
	return lo.Must(event.Props.Text(propertyName))
}

func TestFeedAddressIsShownOnlyToItsPartner(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)

	assert.Equal(t, new(fixture.Config.PublicURL+fixture.feedPath), getFeedURL(fixture.partner))
	assert.Nil(t, getFeedURL(fixture.CreatePartner()))
}

func TestNewAddressRevokesThePreviousOne(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)

	feed := testutil.DecodeJSON[openapi.CalendarFeed](fixture.partner.Post("/calendar-feed", nil), http.StatusOK)

	fixture.getFile().RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	fixture.NewClient(nil).Get(strings.TrimPrefix(*feed.URL, fixture.Config.PublicURL)).RequireStatus(http.StatusOK)
}

func TestDeleteRevokesTheAddress(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)

	fixture.partner.Delete("/calendar-feed").RequireStatus(http.StatusNoContent)

	fixture.getFile().RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Nil(t, getFeedURL(fixture.partner))
}

func TestFeedIsNotFoundWhileDeletionIsPending(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)

	require.NoError(t, fixture.DB.Model(&fixture.partner.Partner).Update("deletion_requested_at", testutil.StartTime).Error)

	fixture.getFile().RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}

func TestMalformedTokenIsNotFound(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewClient(nil)

	for _, token := range []string{"UNKNOWN", "A%00", "%FF"} {
		client.Get("/calendar-feeds/"+token).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	}
}

func TestFeedHoldsInstantsAcrossClockChange(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)
	offering := fixture.CreateOffering(fixture.partner, func(offering *model.Offering) { offering.Timezone = "America/Chicago" })
	sessions := []model.Session{
		fixture.addBookedSession(offering, time.Date(2027, time.March, 7, 21, 0, 0, 0, time.UTC)),
		fixture.addBookedSession(offering, time.Date(2027, time.March, 14, 20, 0, 0, 0, time.UTC)),
	}

	events := fixture.parseEvents(t)

	require.Len(t, events, len(sessions))
	// The reader's zone must not affect an instant.
	readerLocation := time.FixedZone("UTC+9", 9*60*60)
	for index, session := range sessions {
		assert.Equal(t, session.ID.String(), getText(events[index], ical.PropUID))
		assert.Equal(t, session.StartsAt, lo.Must(events[index].DateTimeStart(readerLocation)))
		assert.Equal(t, session.EndsAt, lo.Must(events[index].DateTimeEnd(readerLocation)))
	}
}

func TestFeedHoldsOnlyOwnBookedSessionsOfItsWindow(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)
	offering, tomorrow := fixture.CreateOffering(fixture.partner), testutil.StartTime.AddDate(0, 0, 1)
	booked := fixture.addBookedSession(offering, tomorrow)
	fixture.CreateSession(offering, tomorrow)
	fixture.addBookedSession(offering, testutil.StartTime.AddDate(0, 0, -31))
	fixture.addBookedSession(offering, testutil.StartTime.AddDate(0, 0, 367))
	fixture.addBookedSession(fixture.CreateOffering(fixture.CreatePartner()), tomorrow)
	fixture.partner.Post("/sessions/"+fixture.addBookedSession(offering, tomorrow).ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	events := fixture.parseEvents(t)

	require.Len(t, events, 1)
	assert.Equal(t, booked.ID.String(), getText(events[0], ical.PropUID))
}

func TestFeedKeepsPartnersTextAsText(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)
	meetingPointLabel := strings.Repeat(`민준, Zoë; C:\new `, 12) + "gate"
	fixture.addBookedSession(fixture.CreateOffering(fixture.partner, func(offering *model.Offering) {
		offering.Title, offering.MeetingPointLabel, offering.MeetingPointLng = "Hike\r\nEND:VEVENT", meetingPointLabel, new(0.00001)
	}), testutil.StartTime)

	events := fixture.parseEvents(t)

	require.Len(t, events, 1)
	assert.Equal(t, "Hike END:VEVENT (2 guests)", getText(events[0], ical.PropSummary))
	assert.Equal(t, meetingPointLabel, getText(events[0], ical.PropLocation))
	assert.Equal(t, "43.14;0.00001", events[0].Props.Get(ical.PropGeo).Value)
}

func TestFeedEndsLinesWithCRLF(t *testing.T) {
	t.Parallel()
	content := string(createFeedFixture(t).getFile().Body)

	assert.True(t, strings.HasSuffix(content, "END:VCALENDAR\r\n"))
	assert.NotRegexp(t, `[^\r]\n`, content)
}

func TestFeedHoldsNoTravelerName(t *testing.T) {
	t.Parallel()
	fixture := createFeedFixture(t)
	fixture.addBookedSession(fixture.CreateOffering(fixture.partner), testutil.StartTime)

	content := string(fixture.getFile().Body)

	assert.Contains(t, content, "2 guests")
	assert.NotRegexp(t, "Amara|Tunde|traveler-1", content)
}
