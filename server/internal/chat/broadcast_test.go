package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/chat"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// copyBooking stores copyCount more bookings and threads in bulk, without counting their seats.
func (f chatFixture) copyBooking(t *testing.T, copyCount int) {
	t.Helper()
	bookings := lo.Times(copyCount, func(index int) model.Booking {
		booking := f.booking
		booking.ID, booking.ThreadID = model.NewID(), model.NewID()
		booking.QRToken, booking.Reference = fmt.Sprintf("%012d", index), fmt.Sprintf("%06d", index)
		return booking
	})
	require.NoError(t, f.server.DB.Create(bookings).Error)
	threads := lo.Map(bookings, func(booking model.Booking, _ int) model.ChatThread { return chat.NewThread(booking) })
	require.NoError(t, f.server.DB.Create(threads).Error)
}

func (f chatFixture) sendToGuests(input openapi.MessageInput) int {
	return testutil.DecodeJSON[openapi.BroadcastResult](f.postToGuests(input), http.StatusOK).RecipientCount
}

func TestBroadcastReachesOnlyBookingsThatHoldSeats(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	pendingBooking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)
	fixture.server.CreateBooking(fixture.session, openapi.BookingStatusDeclined)
	fixture.server.CreateBooking(fixture.session, openapi.BookingStatusCancelledByTraveler)

	assert.Equal(t, 2, fixture.sendToGuests(newMessageInput("Bring boots")))

	actualIDs := lo.Map(testutil.ListRows[model.Message](fixture.server), func(message model.Message, _ int) uuid.UUID { return message.ThreadID })
	assert.ElementsMatch(t, []uuid.UUID{fixture.booking.ThreadID, pendingBooking.ThreadID}, actualIDs)
}

func TestParallelRetriesOfBroadcastReachEachOf800ThreadsOnce(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.copyBooking(t, 799)
	input := newMessageInput("Bring boots")

	recipientCounts := testutil.RunInParallel(3, func(int) int { return fixture.sendToGuests(input) })

	assert.Equal(t, []int{800, 800, 800}, recipientCounts)
	assert.Len(t, testutil.ListRows[model.Message](fixture.server), 800)
	assert.Len(t, testutil.ListRows[model.TravelerNotification](fixture.server), 800)
}

func TestBroadcastSkipsExpiredThreads(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.server.SetTime(fixture.session.EndsAt.Add(chat.ThreadLifetime))

	assert.Zero(t, fixture.sendToGuests(newMessageInput("Thank you")))
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestBroadcastToSessionWithoutBookingsHasNoRecipients(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.session = fixture.server.CreateSession(fixture.server.CreateOffering(fixture.partner), fixture.session.StartsAt)

	assert.Zero(t, fixture.sendToGuests(newMessageInput("Bring boots")))
}

func TestBroadcastToAnotherPartnersSessionIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	fixture.partner = fixture.server.CreatePartner()

	fixture.postToGuests(newMessageInput("Hello")).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)

	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}
