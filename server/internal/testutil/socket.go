package testutil

import (
	"encoding/json"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/openapi"
	"daymark/server/internal/socketclient"
)

const (
	// socketTimeout only ends a test that would otherwise hang.
	socketTimeout        = 20 * time.Second
	socketPacketCapacity = 4096
)

// Socket is a partner's connected socket. Its channels are closed when the server closes the transport.
type Socket struct {
	t                testing.TB
	client           *socketclient.Client
	events           chan socketclient.Packet
	acknowledgements chan socketclient.Packet
	lastAckID        int
}

// ConnectSocket connects as partner on a new device.
func (s *Server) ConnectSocket(partner Partner) *Socket {
	s.t.Helper()
	socket, err := s.DialSocket(s.CreateTokens(*partner.AuthUserID).AccessToken)
	require.NoError(s.t, err)
	return socket
}

// DialTransport opens a transport that has not authenticated yet.
func (s *Server) DialTransport() *socketclient.Client {
	s.t.Helper()
	client, err := socketclient.Dial(s.t.Context(), s.URL, nil)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = client.Close() })
	return client
}

// DialSocket performs a handshake. The error of a refused one has the ErrorCode as its text.
func (s *Server) DialSocket(accessToken string) (*Socket, error) {
	s.t.Helper()
	client := s.DialTransport()
	if err := client.Authenticate(accessToken); err != nil {
		return nil, err
	}
	return NewSocket(s.t, client), nil
}

// NewSocket starts to read the packets of client.
func NewSocket(t testing.TB, client *socketclient.Client) *Socket {
	socket := &Socket{
		t:                t,
		client:           client,
		events:           make(chan socketclient.Packet, socketPacketCapacity),
		acknowledgements: make(chan socketclient.Packet, socketPacketCapacity),
	}
	go socket.readPackets()
	return socket
}

func (s *Socket) readPackets() {
	defer close(s.events)
	defer close(s.acknowledgements)
	for {
		packet, err := s.client.ReadPacket()
		switch {
		case err != nil:
			return
		case packet.Type == socketclient.Event:
			s.events <- packet
		case packet.Type == socketclient.Acknowledgement:
			s.acknowledgements <- packet
		}
	}
}

// Emit sends an event without an acknowledgement callback.
func (s *Socket) Emit(name string, arguments ...any) {
	s.t.Helper()
	require.NoError(s.t, s.client.WritePacket(socketclient.Event, "", append([]any{name}, arguments...)))
}

// EmitWithAck sends an event and returns its acknowledgement.
func (s *Socket) EmitWithAck(name string, arguments ...any) (acknowledgement openapi.SocketAck) {
	s.t.Helper()
	s.lastAckID++
	ackID := strconv.Itoa(s.lastAckID)
	require.NoError(s.t, s.client.WritePacket(socketclient.Event, ackID, append([]any{name}, arguments...)))

	packet, isOpen := s.receivePacket(s.acknowledgements, "the acknowledgement of "+name)
	require.True(s.t, isOpen, "the socket closed before the acknowledgement of %s", name)
	require.Equal(s.t, ackID, packet.AckID)
	require.NoError(s.t, json.Unmarshal(packet.Data, &[]any{&acknowledgement}))
	return acknowledgement
}

// WaitForDisconnect returns, once the server has closed the socket, the names of the events not yet consumed.
func (s *Socket) WaitForDisconnect() []event.Name {
	s.t.Helper()
	var names []event.Name
	for {
		name, _, isOpen := s.receiveEvent("the disconnect")
		if !isOpen {
			return names
		}
		names = append(names, name)
	}
}

// WaitForEvent returns the payload of the next event called expectedName, and discards the events before it.
func WaitForEvent[Payload any](socket *Socket, expectedName event.Name) (payload Payload) {
	socket.t.Helper()
	for {
		name, content, isOpen := socket.receiveEvent(string(expectedName))
		require.True(socket.t, isOpen, "the socket closed before %s", expectedName)
		if name == expectedName {
			require.NoError(socket.t, json.Unmarshal(content, &payload))
			return payload
		}
	}
}

func (s *Socket) receiveEvent(description string) (name event.Name, payload json.RawMessage, isOpen bool) {
	s.t.Helper()
	packet, isOpen := s.receivePacket(s.events, description)
	if !isOpen {
		return "", nil, false
	}
	eventName, payload, err := packet.DecodeEvent()
	require.NoError(s.t, err)
	return event.Name(eventName), payload, true
}

func (s *Socket) receivePacket(packets <-chan socketclient.Packet, description string) (packet socketclient.Packet, isOpen bool) {
	s.t.Helper()
	select {
	case packet, isOpen = <-packets:
	case <-time.After(socketTimeout):
		s.t.Fatalf("timeout of %s while waiting for %s", socketTimeout, description)
	}
	return packet, isOpen
}
