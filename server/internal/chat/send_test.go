package chat_test

import (
	"net/http"
	"strings"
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

func TestTravelerMessageNotifiesPartner(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)

	fixture.sendAsTraveler(fixture.booking, "Hello")

	events := fixture.server.ListEvents(event.NotificationNew)
	require.Len(t, events, 1)
	assert.Equal(t, openapi.PartnerNotification{
		Type: openapi.PartnerNotificationTypeMessageReceived, BookingID: &fixture.booking.ID, ThreadID: &fixture.booking.ThreadID,
		TravelerFirstName: new("Amara"), OfferingTitle: new("High Ridge Guided Hike"), Text: new("Hello"),
	}, events[0].Payload)
	assert.Empty(t, testutil.ListRows[model.TravelerNotification](fixture.server))
}

func TestMessageTextIsTrimmedAndOtherwiseUnchanged(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	texts := []string{"<b>Zoë</b> '; -- ? @id\n민준", strings.Repeat("🥾", 2000)}

	for _, text := range texts {
		fixture.sendAsTraveler(fixture.booking, " "+text+"\n")
	}

	assert.ElementsMatch(t, texts, getTexts(fixture.listMessages("")))
}

func TestInvalidTextIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)

	for text, expectedCode := range map[string]openapi.FieldErrorCode{
		strings.Repeat(" \n", 2):  openapi.FieldErrorCodeRequired,
		"a\x00b":                  openapi.FieldErrorCodeInvalid,
		strings.Repeat("a", 2001): openapi.FieldErrorCodeTooLong,
	} {
		fixture.postAsTraveler(fixture.booking, newMessageInput(text)).RequireFieldErrors(map[string]openapi.FieldErrorCode{"text": expectedCode})
	}

	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestParallelResendsStoreOneMessage(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	input := newMessageInput("Hello")

	statuses := testutil.RunInParallel(8, func(int) int { return fixture.postAsTraveler(fixture.booking, input).Status })

	assert.Equal(t, []int{http.StatusOK}, lo.Uniq(statuses))
	assert.Equal(t, 1, fixture.getThread().UnreadForPartner)
	assert.Len(t, fixture.server.ListEvents(event.MessageNew), 1)
}

func TestResendSucceedsAfterThreadHasClosed(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	message := fixture.sendAsTraveler(fixture.booking, "Hello")
	fixture.partner.Post("/bookings/"+fixture.booking.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	response := fixture.postAsTraveler(fixture.booking, openapi.MessageInput{ID: message.ID, Text: "Hello"})

	assert.Equal(t, message, testutil.DecodeJSON[openapi.Message](response, http.StatusOK))
}

func TestIDOfDifferentMessageIsConflict(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	message := fixture.sendAsTraveler(fixture.booking, "Hello")

	fixture.postAsTraveler(fixture.booking, openapi.MessageInput{ID: message.ID, Text: "Edited"}).
		RequireProblem(http.StatusConflict, openapi.ErrorCodeIDConflict)
	fixture.postToGuests(openapi.MessageInput{ID: message.ID, Text: "Hello"}).
		RequireProblem(http.StatusConflict, openapi.ErrorCodeIDConflict)

	assert.Equal(t, []openapi.Message{message}, fixture.listMessages("").Items)
}

func TestDeclinedBookingsThreadStaysOpen(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	booking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)
	fixture.partner.Post("/bookings/"+booking.ID.String()+"/decline", openapi.DeclineInput{Reason: "Full"}).RequireStatus(http.StatusOK)

	fixture.postAsTraveler(booking, newMessageInput("Another date?")).RequireStatus(http.StatusOK)
}

func TestUnknownThreadIsNotFoundForConsumer(t *testing.T) {
	t.Parallel()
	fixture := createChatFixture(t)
	path := "/consumer/threads/" + uuid.NewString()

	fixture.consumer.Get(path+"/messages").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	fixture.consumer.Post(path+"/messages", newMessageInput("Hello")).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	fixture.consumer.Post(path+"/read", nil).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
