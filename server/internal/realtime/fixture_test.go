package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type socketFixture struct {
	server  *testutil.Server
	partner testutil.Partner
	booking model.Booking
	tokens  openapi.TokenPair
	socket  *testutil.Socket
}

// createSocketFixture stores one confirmed booking and connects its partner.
func createSocketFixture(t *testing.T, options ...func(*app.Dependencies)) socketFixture {
	t.Helper()
	server := testutil.NewServer(t, options...)
	partner := server.CreatePartner()
	session := server.CreateSession(server.CreateOffering(partner), testutil.StartTime.Add(48*time.Hour))
	tokens := server.CreateTokens(*partner.AuthUserID)
	socket, err := server.DialSocket(tokens.AccessToken)
	require.NoError(t, err)
	return socketFixture{server, partner, server.CreateBooking(session, openapi.BookingStatusConfirmed), tokens, socket}
}

func (f socketFixture) newSendPayload(text string) openapi.MessageSendPayload {
	return openapi.MessageSendPayload{ThreadID: f.booking.ThreadID, ID: uuid.New(), Text: text}
}

func (f socketFixture) getConsumerPath() string {
	return "/consumer/threads/" + f.booking.ThreadID.String()
}

func (f socketFixture) sendAsTraveler(instance *testutil.Server, text string) openapi.Message {
	response := instance.NewConsumerClient().Post(f.getConsumerPath()+"/messages", openapi.MessageInput{ID: uuid.New(), Text: text})
	return testutil.DecodeJSON[openapi.Message](response, http.StatusOK)
}

func (f socketFixture) signOut(instance *testutil.Server) {
	instance.NewClient(nil).Post("/auth/logout", map[string]string{"refreshToken": f.tokens.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func waitForMessage(socket *testutil.Socket) openapi.Message {
	return testutil.WaitForEvent[openapi.Message](socket, event.MessageNew)
}

func newRefusal(code openapi.ErrorCode) openapi.SocketAck {
	return openapi.SocketAck{Code: &code}
}

func withRedisURL(redisURL string) func(*app.Dependencies) {
	return func(dependencies *app.Dependencies) { dependencies.Config.RedisURL = redisURL }
}
