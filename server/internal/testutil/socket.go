package testutil

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	socketclient "github.com/zishang520/socket.io/clients/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"daymark/server/internal/event"
	"daymark/server/internal/openapi"
)

const (
	// socketTimeout only ends a test that would otherwise hang.
	socketTimeout        = 20 * time.Second
	socketEventCapacity  = 4096
	transportOpenTimeout = 2 * time.Second
	maxDialCount         = 5
)

// Socket is a Socket.IO client that does not reconnect.
type Socket struct {
	t            testing.TB
	client       *socketclient.Socket
	events       chan socketEvent
	disconnected chan struct{}
}

type socketEvent struct {
	name    event.Name
	payload any
}

// ConnectSocket connects as partner on a new device.
func (s *Server) ConnectSocket(partner Partner) *Socket {
	s.t.Helper()
	socket, err := s.DialSocket(s.CreateTokens(*partner.AuthUserID).AccessToken)
	require.NoError(s.t, err)
	return socket
}

// DialSocket performs a handshake. The error of a refused one has the ErrorCode as its text.
func (s *Server) DialSocket(accessToken string) (socket *Socket, err error) {
	s.t.Helper()
	// The client library dials before it adds its listeners, so under load it can miss the transport's
	// open event and time out. The server has seen no token by then, which makes a retry safe.
	for range maxDialCount {
		if socket, err = s.dialSocketOnce(accessToken); err == nil || err.Error() != "timeout" {
			break
		}
	}
	return socket, err
}

func (s *Server) dialSocketOnce(accessToken string) (*Socket, error) {
	s.t.Helper()
	options := socketclient.DefaultOptions()
	options.SetTransports(types.NewSet(socketclient.WebSocket))
	options.SetAutoConnect(false)
	options.SetReconnection(false)
	options.SetTimeout(transportOpenTimeout)
	options.SetAuth(map[string]any{"token": accessToken})
	client := socketclient.NewManager(s.URL, options).Socket("/", options)
	socket := &Socket{t: s.t, client: client, events: make(chan socketEvent, socketEventCapacity), disconnected: make(chan struct{})}

	results := make(chan error, 2)
	require.NoError(s.t, client.Once("connect", func(...any) { results <- nil }))
	require.NoError(s.t, client.Once("connect_error", func(arguments ...any) { results <- arguments[0].(error) }))
	require.NoError(s.t, client.Once("disconnect", func(...any) { close(socket.disconnected) }))
	client.OnAny(func(arguments ...any) {
		socket.events <- socketEvent{name: event.Name(arguments[0].(string)), payload: arguments[1]}
	})
	client.Connect()
	s.t.Cleanup(func() { client.Disconnect() })
	return socket, receiveValue(s.t, results, "the handshake")
}

// Emit sends an event without an acknowledgement callback.
func (s *Socket) Emit(name string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.client.Emit(name, arguments...))
}

// EmitWithAck sends an event and returns its acknowledgement.
func (s *Socket) EmitWithAck(name string, arguments ...any) openapi.SocketAck {
	s.t.Helper()
	replies := make(chan any, 1)
	s.client.EmitWithAck(name, arguments...)(func(values []any, _ error) { replies <- lo.FirstOrEmpty(values) })
	return decodeSocketValue[openapi.SocketAck](s.t, receiveValue(s.t, replies, "the acknowledgement of "+name))
}

// WaitForDisconnect returns, once the server has closed the socket, the names of the events not yet consumed.
func (s *Socket) WaitForDisconnect() []event.Name {
	s.t.Helper()
	receiveValue(s.t, s.disconnected, "the disconnect")
	return lo.Times(len(s.events), func(int) event.Name { return (<-s.events).name })
}

// WaitForEvent returns the payload of the next event called name, and discards the events before it.
func WaitForEvent[Payload any](socket *Socket, name event.Name) Payload {
	socket.t.Helper()
	for {
		if received := receiveValue(socket.t, socket.events, string(name)); received.name == name {
			return decodeSocketValue[Payload](socket.t, received.payload)
		}
	}
}

func receiveValue[Value any](t testing.TB, values <-chan Value, description string) (value Value) {
	t.Helper()
	select {
	case value = <-values:
	case <-time.After(socketTimeout):
		t.Fatalf("timeout of %s while waiting for %s", socketTimeout, description)
	}
	return value
}

func decodeSocketValue[Value any](t testing.TB, untyped any) (value Value) {
	t.Helper()
	require.NotNil(t, untyped, "the socket received no value")
	content, err := json.Marshal(untyped)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, &value))
	return value
}
