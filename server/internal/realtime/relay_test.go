package realtime_test

import (
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/app"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestEachInstanceDeliversEachMessageOnce(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	secondInstance := fixture.server.StartInstance()
	secondSocket := secondInstance.ConnectSocket(fixture.partner)

	for _, instance := range []*testutil.Server{fixture.server, secondInstance, fixture.server} {
		message := fixture.sendAsTraveler(instance, "Hello")

		assert.Equal(t, message, waitForMessage(fixture.socket))
		assert.Equal(t, message, waitForMessage(secondSocket))
	}
}

func TestRevocationReachesOtherInstance(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)

	fixture.signOut(fixture.server.StartInstance())

	assert.Empty(t, fixture.socket.WaitForDisconnect())
}

func TestRevokedSocketCannotSendWhileRedisIsUnreachable(t *testing.T) {
	t.Parallel()
	proxy := testutil.NewTCPProxy(t, testutil.RedisURL)
	fixture := createSocketFixture(t, withRedisURL(proxy.URL))
	proxy.Disable()
	fixture.signOut(fixture.server.StartInstance())

	fixture.socket.Emit("message:send", fixture.newSendPayload("Hello"))

	fixture.socket.WaitForDisconnect()
	assert.Empty(t, testutil.ListRows[model.Message](fixture.server))
}

func TestChatWorksWhenRedisIsUnreachableAtStart(t *testing.T) {
	t.Parallel()
	proxy := testutil.NewTCPProxy(t, testutil.RedisURL)
	proxy.Disable()
	fixture := createSocketFixture(t, withRedisURL(proxy.URL))

	message := fixture.sendAsTraveler(fixture.server, "Hello")

	assert.Equal(t, message, waitForMessage(fixture.socket))
	assert.True(t, fixture.socket.EmitWithAck("message:send", fixture.newSendPayload("Welcome")).Ok)
}

func TestOutageIsLoggedOncePerRole(t *testing.T) {
	t.Parallel()
	proxy := testutil.NewTCPProxy(t, testutil.RedisURL)
	proxy.Disable()
	var logOutput strings.Builder
	fixture := createSocketFixture(t, withRedisURL(proxy.URL), func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&logOutput, nil))
	})

	for range 10 {
		fixture.sendAsTraveler(fixture.server, "Hello")
	}
	fixture.server.Stop()

	assert.Equal(t, 1, strings.Count(logOutput.String(), "role=publisher"))
	assert.Equal(t, 1, strings.Count(logOutput.String(), "role=subscriber"))
}

func TestSocketResynchronizesAfterItsInstanceRegainsRedis(t *testing.T) {
	t.Parallel()
	proxy := testutil.NewTCPProxy(t, testutil.RedisURL)
	fixture := createSocketFixture(t, withRedisURL(proxy.URL))
	secondInstance := fixture.server.StartInstance(withRedisURL(testutil.RedisURL))

	proxy.Disable()
	proxy.Enable()

	fixture.socket.WaitForDisconnect()
	socket := fixture.server.ConnectSocket(fixture.partner)
	message := fixture.sendAsTraveler(secondInstance, "Hello")
	assert.Equal(t, message, waitForMessage(socket))
}

// logWatcher closes found at the first log line that contains substring.
type logWatcher struct {
	substring string
	found     chan struct{}
	once      sync.Once
}

func (w *logWatcher) Write(line []byte) (int, error) {
	if strings.Contains(string(line), w.substring) {
		w.once.Do(func() { close(w.found) })
	}
	return len(line), nil
}

func TestOnlyAffectedSocketResynchronizesAfterSenderRegainsRedis(t *testing.T) {
	t.Parallel()
	fixture := createSocketFixture(t)
	unaffectedSocket := fixture.server.ConnectSocket(fixture.server.CreatePartner())
	proxy := testutil.NewTCPProxy(t, testutil.RedisURL)
	publishFailure := &logWatcher{substring: "role=publisher", found: make(chan struct{})}
	sender := fixture.server.StartInstance(withRedisURL(proxy.URL), func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(publishFailure, nil))
	})
	proxy.Disable()
	fixture.sendAsTraveler(sender, "Hello")
	<-publishFailure.found

	proxy.Enable()

	fixture.socket.WaitForDisconnect()
	assert.Equal(t, newRefusal(openapi.ErrorCodeInvalidPayload), unaffectedSocket.EmitWithAck("thread:join"))
}
