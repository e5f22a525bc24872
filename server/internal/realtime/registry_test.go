package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const accessTokenLifetime = 15 * time.Minute

func TestIdleSocketIsClosedWhenTokenExpires(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	fixture.server.Clock.Advance(accessTokenLifetime)

	assert.Empty(t, fixture.socket.WaitForDisconnect())
}

func TestExpiredSocketReceivesNothing(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	fixture.server.Clock.Advance(accessTokenLifetime)

	fixture.sendAsTraveler(fixture.server, "Hello")

	assert.Empty(t, fixture.socket.WaitForDisconnect())
}

func TestExpiredSocketCannotSend(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	fixture.server.Clock.Advance(accessTokenLifetime)

	fixture.socket.Emit("message:send", fixture.newSendPayload("Hello"))

	fixture.socket.WaitForDisconnect()
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestSignOutClosesOnlyThatDevicesSocket(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	otherDevice := fixture.server.ConnectSocket(fixture.partner)

	fixture.signOut(fixture.server)
	message := fixture.sendAsTraveler(fixture.server, "Hello")

	assert.Empty(t, fixture.socket.WaitForDisconnect())
	assert.Equal(t, message, waitForMessage(otherDevice))
}

func TestRestartLosesAndDoublesNothing(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	acknowledgedPayload, unacknowledgedPayload := fixture.newSendPayload("one"), fixture.newSendPayload("two")
	require.True(t, fixture.socket.EmitWithAck("message:send", acknowledgedPayload).Ok)
	fixture.socket.Emit("message:send", unacknowledgedPayload)

	fixture.server.Stop()
	fixture.socket.WaitForDisconnect()
	restartedServer := fixture.server.StartInstance()
	socket := restartedServer.ConnectSocket(fixture.partner)
	require.True(t, socket.EmitWithAck("message:send", acknowledgedPayload).Ok)
	require.True(t, socket.EmitWithAck("message:send", unacknowledgedPayload).Ok)
	fixture.sendAsTraveler(restartedServer, "three")

	page := testutil.DecodeJSON[openapi.MessagePage](restartedServer.NewConsumerClient().Get(fixture.getConsumerPath()+"/messages"), http.StatusOK)
	assert.Equal(t, []string{"three", "two", "one"}, lo.Map(page.Items, func(message openapi.Message, _ int) string { return message.Text }))
}
