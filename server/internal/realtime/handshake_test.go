package realtime_test

import (
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/app"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/socketclient"
	"daymark/server/internal/testutil"
)

func TestHandshakeWithoutAccessTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	for _, token := range []string{"", "not-a-token", fixture.tokens.RefreshToken} {
		_, err := fixture.server.DialSocket(token)
		assert.EqualError(t, err, string(openapi.ErrorCodeUnauthorized))
	}
}

func TestHandshakeIsRefusedWhileDeletionIsPending(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	partner := server.CreatePartner(func(partner *model.Partner) { partner.DeletionRequestedAt = &testutil.StartTime })

	_, err := server.DialSocket(server.CreateTokens(*partner.AuthUserID).AccessToken)

	assert.EqualError(t, err, string(openapi.ErrorCodeDeletionPending))
}

func TestDatabaseOutageIsUnavailableAndKeepsSocketOpen(t *testing.T) {
	t.Parallel()
	var proxy *testutil.TCPProxy
	fixture := createSocketFixture(t, func(dependencies *app.Dependencies) {
		proxy = testutil.NewTCPProxy(t, dependencies.Config.DatabaseURL)
		dependencies.Config.DatabaseURL = proxy.URL
	})
	payload := fixture.newSendPayload("Hello")

	proxy.Disable()
	_, err := fixture.server.DialSocket(fixture.tokens.AccessToken)

	assert.EqualError(t, err, string(openapi.ErrorCodeUnavailable))
	assert.Equal(t, newRefusal(openapi.ErrorCodeUnavailable), fixture.socket.EmitWithAck("message:send", payload))
	proxy.Enable()
	assert.True(t, fixture.socket.EmitWithAck("message:send", payload).Ok)
}

// connectFromOrigin completes the handshake, since the library has a data race when a transport closes while it opens.
func (f socketFixture) connectFromOrigin(t *testing.T, origin string) error {
	t.Helper()
	client, err := socketclient.Dial(t.Context(), f.server.URL, http.Header{"Origin": {origin}})
	if err != nil {
		return err
	}
	defer client.Close()
	return client.Authenticate(f.tokens.AccessToken)
}

func TestHandshakeAcceptsOnlyOwnOrigin(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	for origin, expectedError := range map[string]error{
		fixture.server.URL:                       nil,
		fixture.server.Config.PublicURL:          nil,
		fixture.server.Config.PublicURL + ":443": nil,
		"https://other.example.test":             websocket.ErrBadHandshake,
	} {
		assert.ErrorIs(t, fixture.connectFromOrigin(t, origin), expectedError, origin)
	}
}

func TestAllowCrossOriginAcceptsAnyOrigin(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t, func(dependencies *app.Dependencies) { dependencies.AllowCrossOrigin = true })

	assert.NoError(t, fixture.connectFromOrigin(t, "https://other.example.test"))
}

func TestRevocationDuringHandshakeRefusesSocket(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	var queryCount atomic.Int32
	// The callback runs when a query is built, so the second call follows the check that found the token valid.
	// Deleting the rows publishes no event, like a revocation that preceded the socket's registration.
	require.NoError(t, fixture.server.DB.Callback().Query().After("gorm:query").Register("revoke_token", func(*gorm.DB) {
		if queryCount.Add(1) == 2 {
			assert.NoError(t, fixture.server.DB.Exec("DELETE FROM token_families").Error)
		}
	}))

	_, err := fixture.server.DialSocket(fixture.tokens.AccessToken)

	assert.EqualError(t, err, string(openapi.ErrorCodeUnauthorized))
}

func TestSecondHandshakeClosesTransport(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	client := fixture.server.DialTransport()

	for range 2 {
		require.NoError(t, client.WritePacket(socketclient.Connect, "", map[string]string{"token": fixture.tokens.AccessToken}))
	}

	assert.Empty(t, testutil.NewSocket(t, client).WaitForDisconnect())
}
