package realtime

import (
	"encoding/json"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
)

// eventsLost is internal to the servers: the sender could not relay some of the partner's events.
const eventsLost event.Name = "events:lost"

// encodedEvent is an event.Event in the form that both sockets and Redis take.
type encodedEvent struct {
	PartnerID uuid.UUID       `json:"partnerId"`
	Name      event.Name      `json:"name"`
	Payload   json.RawMessage `json:"payload,omitempty"`
}

// connection is an authenticated socket.
type connection struct {
	socket      *socket.Socket
	identity    auth.Identity
	accessToken string
}

func (c *connection) isExpired(now time.Time) bool {
	return !now.Before(c.identity.ExpiresAt)
}

// closeTransport discards unsent packets, so it never waits for the client.
func (c *connection) closeTransport() {
	c.socket.Conn().Close(true)
}

func (c *connection) deliverEvent(published encodedEvent, now time.Time) {
	switch {
	case c.isExpired(now), published.Name == eventsLost:
		c.closeTransport()
	case published.Name == event.TokensRevoked:
		var familyIDs []uuid.UUID
		if err := json.Unmarshal(published.Payload, &familyIDs); err != nil || slices.Contains(familyIDs, c.identity.TokenFamilyID) {
			c.closeTransport()
		}
	case c.socket.Connected():
		// Emit only queues the packet, and fails only for Socket.IO's reserved event names.
		_ = c.socket.Emit(string(published.Name), published.Payload)
	}
}

// registry holds this instance's connections. It replaces Socket.IO's rooms, whose broadcast cannot
// skip an expired socket. Closing a transport calls remove, so no method closes one under the mutex.
type registry struct {
	clock       database.Clock
	mutex       sync.RWMutex
	byPartnerID map[uuid.UUID][]*connection
}

func newRegistry(clock database.Clock) *registry {
	return &registry{clock: clock, byPartnerID: map[uuid.UUID][]*connection{}}
}

func (r *registry) add(client *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	partnerID := client.identity.PartnerID
	r.byPartnerID[partnerID] = append(r.byPartnerID[partnerID], client)
}

// remove builds a new slice, since readers iterate over the previous one without the mutex.
func (r *registry) remove(client *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	partnerID := client.identity.PartnerID
	r.byPartnerID[partnerID] = lo.Without(r.byPartnerID[partnerID], client)
	if len(r.byPartnerID[partnerID]) == 0 {
		delete(r.byPartnerID, partnerID)
	}
}

// removeOnClose removes client when its transport closes, or now if it has closed during the handshake.
func (r *registry) removeOnClose(client *connection) error {
	transport := client.socket.Conn()
	err := transport.Once("close", func(...any) { r.remove(client) })
	if transport.ReadyState() == "closed" {
		r.remove(client)
	}
	return err
}

func (r *registry) listByPartner(partnerID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return r.byPartnerID[partnerID]
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return lo.Flatten(lo.Values(r.byPartnerID))
}

func (r *registry) deliverEvents(events []encodedEvent) {
	now := r.clock.Now()
	for _, published := range events {
		for _, client := range r.listByPartner(published.PartnerID) {
			client.deliverEvent(published, now)
		}
	}
}

func (r *registry) closeExpired() {
	now := r.clock.Now()
	for _, client := range r.listAll() {
		if client.isExpired(now) {
			client.closeTransport()
		}
	}
}

func (r *registry) closeAll() {
	for _, client := range r.listAll() {
		client.closeTransport()
	}
}
