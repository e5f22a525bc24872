package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type chatFixture struct {
	server   *testutil.Server
	partner  testutil.Partner
	consumer *testutil.Client
	session  model.Session
	booking  model.Booking
}

// createChatFixture stores one confirmed booking in a session that starts in 48 hours.
func createChatFixture(t *testing.T) chatFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	session := server.CreateSession(server.CreateOffering(partner), testutil.StartTime.Add(48*time.Hour),
		func(session *model.Session) { session.Capacity = 100 })
	return chatFixture{server, partner, server.NewConsumerClient(), session, server.CreateBooking(session, openapi.BookingStatusConfirmed)}
}

func newMessageInput(text string) openapi.MessageInput {
	return openapi.MessageInput{ID: uuid.New(), Text: text}
}

func getThreadPath(booking model.Booking) string {
	return "/threads/" + booking.ThreadID.String()
}

func (f chatFixture) postAsTraveler(booking model.Booking, input openapi.MessageInput) testutil.Response {
	return f.consumer.Post("/consumer"+getThreadPath(booking)+"/messages", input)
}

func (f chatFixture) sendAsTraveler(booking model.Booking, text string) openapi.Message {
	return testutil.DecodeJSON[openapi.Message](f.postAsTraveler(booking, newMessageInput(text)), http.StatusOK)
}

func (f chatFixture) postToGuests(input openapi.MessageInput) testutil.Response {
	return f.partner.Post("/sessions/"+f.session.ID.String()+"/messages", input)
}

func (f chatFixture) getThread() openapi.ChatThread {
	return testutil.DecodeJSON[openapi.ChatThread](f.partner.Get(getThreadPath(f.booking)), http.StatusOK)
}

func (f chatFixture) listMessages(query string) openapi.MessagePage {
	return testutil.DecodeJSON[openapi.MessagePage](f.partner.Get(getThreadPath(f.booking)+"/messages"+query), http.StatusOK)
}

func getTexts(page openapi.MessagePage) []string {
	return lo.Map(page.Items, func(message openapi.Message, _ int) string { return message.Text })
}
