// Package socketclient is a minimal Socket.IO client for the tests and the load test: WebSocket transport,
// default namespace, no reconnection.
//
// The server library's own client is not used because its Connect races with its read loop: it can miss
// the transport's open packet, or send the CONNECT packet twice.
package socketclient

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"sync"

	"github.com/gorilla/websocket"
)

// PacketType is an Engine.IO packet type, followed for a message ("4") by the Socket.IO packet type.
type PacketType string

// The packet types that Daymark exchanges.
const (
	Connect         PacketType = "40"
	Event           PacketType = "42"
	Acknowledgement PacketType = "43"

	open         PacketType = "0"
	ping         PacketType = "2"
	pong         PacketType = "3"
	connectError PacketType = "44"
)

var packetPattern = regexp.MustCompile(`(?s)^(4\d|\d)(\d*)(.*)$`)

// Packet is one WebSocket text frame.
type Packet struct {
	Type PacketType
	// AckID pairs an Event with its Acknowledgement. It is empty for an Event without a callback.
	AckID string
	Data  json.RawMessage
}

// Client allows one goroutine in ReadPacket and any number in WritePacket.
type Client struct {
	connection *websocket.Conn
	writeMutex sync.Mutex
}

// Dial opens the transport at the server's http:// URL. Authenticate completes the handshake.
func Dial(ctx context.Context, serverURL string, header http.Header) (*Client, error) {
	socketURL := "ws" + strings.TrimPrefix(serverURL, "http") + "/socket.io/?EIO=4&transport=websocket"
	connection, response, err := websocket.DefaultDialer.DialContext(ctx, socketURL, header)
	if err != nil {
		return nil, fmt.Errorf("dial %s: %w", socketURL, err)
	}
	defer response.Body.Close()
	client := &Client{connection: connection}
	return client, client.requirePacket(open)
}

// Authenticate returns an error with the ErrorCode as its text when the server refuses accessToken.
func (c *Client) Authenticate(accessToken string) error {
	if err := c.WritePacket(Connect, "", map[string]string{"token": accessToken}); err != nil {
		return err
	}
	return c.requirePacket(Connect)
}

// WritePacket sends data as JSON.
func (c *Client) WritePacket(packetType PacketType, ackID string, data any) error {
	content, err := json.Marshal(data)
	if err != nil {
		return err
	}
	return c.writeFrame(string(packetType) + ackID + string(content))
}

// ReadPacket returns the next packet other than a ping, which it answers.
func (c *Client) ReadPacket() (Packet, error) {
	for {
		_, frame, err := c.connection.ReadMessage()
		if err != nil {
			return Packet{}, err
		}
		fields := packetPattern.FindSubmatch(frame)
		if fields == nil {
			return Packet{}, fmt.Errorf("frame %q has no packet type", frame)
		}
		if packetType := PacketType(fields[1]); packetType != ping {
			return Packet{Type: packetType, AckID: string(fields[2]), Data: fields[3]}, nil
		}
		if err := c.writeFrame(string(pong)); err != nil {
			return Packet{}, err
		}
	}
}

// Close closes the transport, which also ends a blocked ReadPacket.
func (c *Client) Close() error {
	return c.connection.Close()
}

func (c *Client) writeFrame(frame string) error {
	c.writeMutex.Lock()
	defer c.writeMutex.Unlock()
	return c.connection.WriteMessage(websocket.TextMessage, []byte(frame))
}

func (c *Client) requirePacket(expectedType PacketType) error {
	packet, err := c.ReadPacket()
	switch {
	case err != nil:
		return err
	case packet.Type == connectError:
		var refusal struct{ Message string }
		if err := json.Unmarshal(packet.Data, &refusal); err != nil {
			return err
		}
		return errors.New(refusal.Message)
	case packet.Type != expectedType:
		return fmt.Errorf("packet type is %s, expected %s", packet.Type, expectedType)
	}
	return nil
}

// DecodeEvent returns the name and the first argument of an Event packet.
func (p Packet) DecodeEvent() (name string, payload json.RawMessage, err error) {
	err = json.Unmarshal(p.Data, &[]any{&name, &payload})
	return name, payload, err
}
