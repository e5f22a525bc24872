package realtime_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestJoinOfOwnThreadSucceeds(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	ack := fixture.socket.EmitWithAck("thread:join", openapi.ThreadJoinPayload{ThreadID: fixture.booking.ThreadID})

	assert.Equal(t, openapi.SocketAck{Ok: true}, ack)
}

func TestSendReachesEachDeviceAndNotifiesTraveler(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	otherDevice := fixture.server.ConnectSocket(fixture.partner)
	payload := fixture.newSendPayload(" See you at 9 🥾 ")

	ack := fixture.socket.EmitWithAck("message:send", payload)

	expectedMessage := openapi.Message{
		ID: payload.ID, ThreadID: payload.ThreadID, SenderRole: openapi.SenderRolePartner, Text: "See you at 9 🥾", SentAt: testutil.StartTime,
	}
	assert.Equal(t, openapi.SocketAck{Ok: true, Message: &expectedMessage}, ack)
	assert.Equal(t, expectedMessage, waitForMessage(otherDevice))
	notifications := testutil.ListRows[model.TravelerNotification](fixture.server)
	require.Len(t, notifications, 1)
	assert.Equal(t, openapi.TravelerNotificationTypeMessageReceived, notifications[0].Type)
}

func TestResendStoresNothingNew(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	payload := fixture.newSendPayload("Hello")
	firstAck := fixture.socket.EmitWithAck("message:send", payload)
	fixture.server.Clock.Advance(time.Minute)

	assert.Equal(t, firstAck, fixture.socket.EmitWithAck("message:send", payload))

	assert.Len(t, testutil.ListRows[model.Message](fixture.server), 1)
	assert.Len(t, testutil.ListRows[model.TravelerNotification](fixture.server), 1)
}

func TestCancellationClosesThreadAndRefusesSend(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	fixture.partner.Post("/bookings/"+fixture.booking.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, fixture.booking.ThreadID, testutil.WaitForEvent[openapi.ThreadClosedEvent](fixture.socket, event.ThreadClosed).ThreadID)
	assert.Equal(t, newRefusal(openapi.ErrorCodeThreadClosed), fixture.socket.EmitWithAck("message:send", fixture.newSendPayload("Hello")))
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestReadLeavesLaterMessagesUnread(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	fixture.sendAsTraveler(fixture.server, "one")
	message := fixture.sendAsTraveler(fixture.server, "two")
	fixture.sendAsTraveler(fixture.server, "three")

	for range 2 {
		require.True(t, fixture.socket.EmitWithAck("message:read", openapi.MessageReadPayload{ThreadID: message.ThreadID, MessageID: message.ID}).Ok)
	}

	assert.Equal(t, 1, testutil.LoadRow[model.ChatThread](fixture.server, message.ThreadID).UnreadForPartner)
	assert.Equal(t, openapi.MessageReadEvent{
		ThreadID: message.ThreadID, MessageID: message.ID, ReaderRole: openapi.SenderRolePartner, ReadAt: testutil.StartTime,
	}, testutil.WaitForEvent[openapi.MessageReadEvent](fixture.socket, event.MessageRead))
}

func TestTravelersReadReachesSocket(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	payload := fixture.newSendPayload("Hello")
	require.True(t, fixture.socket.EmitWithAck("message:send", payload).Ok)

	fixture.server.NewConsumerClient().Post(fixture.getConsumerPath()+"/read", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.MessageReadEvent{
		ThreadID: payload.ThreadID, MessageID: payload.ID, ReaderRole: openapi.SenderRoleTraveler, ReadAt: testutil.StartTime,
	}, testutil.WaitForEvent[openapi.MessageReadEvent](fixture.socket, event.MessageRead))
}

func TestAnotherPartnersThreadIsNotFoundOnEachEvent(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	message := fixture.sendAsTraveler(fixture.server, "Hello")
	otherSocket := fixture.server.ConnectSocket(fixture.server.CreatePartner())

	for name, payload := range map[string]any{
		"thread:join":  openapi.ThreadJoinPayload{ThreadID: message.ThreadID},
		"message:send": fixture.newSendPayload("Hello"),
		"message:read": openapi.MessageReadPayload{ThreadID: message.ThreadID, MessageID: message.ID},
	} {
		assert.Equal(t, newRefusal(openapi.ErrorCodeNotFound), otherSocket.EmitWithAck(name, payload), name)
	}

	messages := testutil.ListRows[model.Message](fixture.server)
	require.Len(t, messages, 1)
	assert.Nil(t, messages[0].ReadAt)
}

func TestAnotherPartnerReceivesNoEvent(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	otherSocket := fixture.server.ConnectSocket(fixture.server.CreatePartner())

	fixture.sendAsTraveler(fixture.server, "Hello")
	// The acknowledgement follows any event that the message has queued on this socket.
	otherSocket.EmitWithAck("thread:join", openapi.ThreadJoinPayload{ThreadID: fixture.booking.ThreadID})
	fixture.server.Stop()

	assert.Empty(t, otherSocket.WaitForDisconnect())
}

func TestMalformedPayloadIsRefusedOnEachEvent(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	argumentLists := [][]any{{}, {nil}, {"text"}, {7}, {[]int{1}}, {map[string]any{}}, {map[string]any{"threadId": "not-a-uuid"}}}

	for _, name := range []string{"thread:join", "message:send", "message:read"} {
		for _, arguments := range argumentLists {
			assert.Equal(t, newRefusal(openapi.ErrorCodeInvalidPayload), fixture.socket.EmitWithAck(name, arguments...), "%s %v", name, arguments)
		}
	}

	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestInvalidTextIsRefused(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	for _, text := range []string{" ", "a\x00b", strings.Repeat("a", 2001)} {
		assert.Equal(t, newRefusal(openapi.ErrorCodeInvalidPayload), fixture.socket.EmitWithAck("message:send", fixture.newSendPayload(text)))
	}

	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestEventsWithoutCallbackAreHandled(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	fixture.socket.Emit("message:send")
	fixture.socket.Emit("message:send", fixture.newSendPayload("Hello"))

	assert.Equal(t, "Hello", waitForMessage(fixture.socket).Text)
}

func TestFrameAboveLimitClosesSocket(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	fixture.socket.Emit("message:send", fixture.newSendPayload(strings.Repeat("a", 64<<10)))

	assert.Empty(t, fixture.socket.WaitForDisconnect())
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}
