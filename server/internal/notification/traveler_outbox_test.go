package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// createOutboxFixture queues booking_confirmed and then booking_cancelled_by_partner for one booking.
func createOutboxFixture(t *testing.T) (consumer *testutil.Client, bookingID uuid.UUID) {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	session := server.CreateSession(server.CreateOffering(partner), testutil.StartTime.Add(48*time.Hour))
	bookingID = server.CreateBooking(session, openapi.BookingStatusPending).ID
	for _, action := range []string{"/accept", "/cancel"} {
		partner.Post("/bookings/"+bookingID.String()+action, nil).RequireStatus(http.StatusOK)
	}
	return server.NewConsumerClient(), bookingID
}

func getOutboxPage(consumer *testutil.Client, query string) openapi.TravelerNotificationPage {
	return testutil.DecodeJSON[openapi.TravelerNotificationPage](consumer.Get("/consumer/notifications?"+query), http.StatusOK)
}

func TestOutboxListsOldestFirst(t *testing.T) {
	t.Parallel()
	consumer, bookingID := createOutboxFixture(t)

	firstPage := getOutboxPage(consumer, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := getOutboxPage(consumer, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []openapi.TravelerNotification{{
		ID: firstPage.Items[0].ID, Type: openapi.TravelerNotificationTypeBookingConfirmed,
		BookingID: bookingID, TravelerID: "traveler-1", CreatedAt: testutil.StartTime,
	}}, firstPage.Items)
	assert.Equal(t, openapi.TravelerNotificationTypeBookingCancelledByPartner, secondPage.Items[0].Type)
	assert.Nil(t, secondPage.NextCursor)
}

func TestAcknowledgeRemovesOnlyListedNotifications(t *testing.T) {
	t.Parallel()
	consumer, _ := createOutboxFixture(t)
	items := getOutboxPage(consumer, "").Items
	var actualCounts []int

	for _, ids := range [][]uuid.UUID{nil, {}, {items[0].ID, uuid.New()}, {items[0].ID}} {
		response := consumer.Post("/consumer/notifications/acknowledge", openapi.AcknowledgeInput{Ids: ids})
		actualCounts = append(actualCounts, testutil.DecodeJSON[openapi.UpdatedCount](response, http.StatusOK).UpdatedCount)
	}

	assert.Equal(t, []int{0, 0, 1, 0}, actualCounts)
	assert.Equal(t, items[1:], getOutboxPage(consumer, "").Items)
}
