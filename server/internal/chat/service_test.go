package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/chat"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func (f chatFixture) listThreadIDs(query string) ([]uuid.UUID, *string) {
	page := testutil.DecodeJSON[openapi.ChatThreadPage](f.partner.Get("/threads"+query), http.StatusOK)
	return lo.Map(page.Items, func(thread openapi.ChatThread, _ int) uuid.UUID { return thread.ID }), page.NextCursor
}

func TestThreadShowsLastMessageAndBookingContext(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	message := fixture.sendAsTraveler(fixture.booking, "Where do we meet?")

	assert.Equal(t, openapi.ChatThread{
		ID: fixture.booking.ThreadID, BookingID: fixture.booking.ID, PartnerID: fixture.partner.ID, TravelerID: "traveler-1",
		LastMessage: &message, LastMessageAt: testutil.StartTime, UnreadForPartner: 1, TravelerFirstName: "Amara", Participants: 2,
		BookingStatus: openapi.BookingStatusConfirmed, OfferingTitle: "High Ridge Guided Hike",
		StartsAt: fixture.session.StartsAt, Timezone: "Europe/Madrid",
	}, fixture.getThread())
}

func TestThreadsArePagedMostRecentFirst(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	laterBooking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)
	fixture.server.Clock.Advance(time.Minute)
	fixture.sendAsTraveler(fixture.booking, "Hello")

	firstIDs, cursor := fixture.listThreadIDs("?limit=1")
	secondIDs, lastCursor := fixture.listThreadIDs("?limit=1&cursor=" + *cursor)

	assert.Equal(t, []uuid.UUID{fixture.booking.ThreadID, laterBooking.ThreadID}, append(firstIDs, secondIDs...))
	assert.Nil(t, lastCursor)
}

func TestThreadFilters(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.postToGuests(newMessageInput("Bring boots")).RequireStatus(http.StatusOK)
	unreadBooking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)
	fixture.sendAsTraveler(unreadBooking, "Hello")
	emptyBooking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)

	for query, expectedIDs := range map[string][]uuid.UUID{
		"?unread=true":                    {unreadBooking.ThreadID},
		"?hasMessages=true":               {unreadBooking.ThreadID, fixture.booking.ThreadID},
		"?unread=false&hasMessages=false": {unreadBooking.ThreadID, fixture.booking.ThreadID, emptyBooking.ThreadID},
	} {
		actualIDs, _ := fixture.listThreadIDs(query)
		assert.ElementsMatch(t, expectedIDs, actualIDs, query)
	}
}

func TestMessagesOfOneInstantArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	for _, text := range []string{"one", "two", "three"} {
		fixture.sendAsTraveler(fixture.booking, text)
	}

	firstPage := fixture.listMessages("?limit=2")
	secondPage := fixture.listMessages("?limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"three", "two"}, getTexts(firstPage))
	assert.Equal(t, []string{"one"}, getTexts(secondPage))
}

func TestAnotherPartnerCannotReadThread(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	otherPartner := fixture.server.CreatePartner()

	otherPartner.Get(getThreadPath(fixture.booking)).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	otherPartner.Get(getThreadPath(fixture.booking)+"/messages").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Empty(t, testutil.DecodeJSON[openapi.ChatThreadPage](otherPartner.Get("/threads"), http.StatusOK).Items)
}

func TestUnreadSummaryCountsAllMessagesAndListsFiveThreads(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.sendAsTraveler(fixture.booking, "one")
	for range 5 {
		fixture.sendAsTraveler(fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending), "Hello")
	}
	fixture.server.Clock.Advance(time.Minute)
	fixture.sendAsTraveler(fixture.booking, "two")

	summary, err := chat.SummarizeUnreadThreads(fixture.server.DB, fixture.partner.ID, fixture.server.Clock.Now())

	require.NoError(t, err)
	assert.Equal(t, 7, summary.MessageCount)
	require.Len(t, summary.Threads, 5)
	assert.Equal(t, fixture.booking.ThreadID, summary.Threads[0].ID)
}
