package realtime_test

import (
	"net/http"
	"sync/atomic"
	"testing"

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

// requestUpgrade returns the status of a WebSocket upgrade request with the given Origin.
func requestUpgrade(t *testing.T, server *testutil.Server, origin string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(t, err)
	request.Header = http.Header{
		"Origin": {origin}, "Connection": {"Upgrade"}, "Upgrade": {"websocket"},
		"Sec-Websocket-Version": {"13"}, "Sec-Websocket-Key": {"AAAAAAAAAAAAAAAAAAAAAA=="},
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestHandshakeAcceptsOnlyOwnOrigin(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	for origin, isAccepted := range map[string]bool{
		fixture.server.URL:                       true,
		fixture.server.Config.PublicURL:          true,
		fixture.server.Config.PublicURL + ":443": true,
		"https://other.example.test":             false,
	} {
		actualStatus := requestUpgrade(t, fixture.server, origin)
		assert.Equal(t, isAccepted, actualStatus == http.StatusSwitchingProtocols, "origin %s: status %d", origin, actualStatus)
	}
}

func TestAllowCrossOriginAcceptsAnyOrigin(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t, func(dependencies *app.Dependencies) { dependencies.AllowCrossOrigin = true })

	assert.Equal(t, http.StatusSwitchingProtocols, requestUpgrade(t, fixture.server, "https://other.example.test"))
}

func TestRevocationDuringHandshakeRefusesSocket(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	var hasRevoked atomic.Bool
	// The callback runs after the handshake's first query has found the token valid.
	require.NoError(t, fixture.server.DB.Callback().Query().After("gorm:query").Register("revoke_token", func(*gorm.DB) {
		if hasRevoked.CompareAndSwap(false, true) {
			fixture.signOut(fixture.server)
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
