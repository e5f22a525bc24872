// Package event declares what the server pushes to a partner's sockets.
package event

import "github.com/google/uuid"

// Name is a Socket.IO event name. openapi.yaml holds each payload's schema.
type Name string

// The events that the app receives.
const (
	BookingUpdated    Name = "booking:updated"
	OfferingUpdated   Name = "offering:updated"
	SettlementUpdated Name = "settlement:updated"
	MessageNew        Name = "message:new"
	MessageRead       Name = "message:read"
	ThreadClosed      Name = "thread:closed"
	NotificationNew   Name = "notification:new"
)

// TokensRevoked is internal to the servers. Its payload is the []uuid.UUID of the deleted token families.
const TokensRevoked Name = "tokens:revoked"

// Event is addressed to every socket of one partner.
type Event struct {
	PartnerID uuid.UUID
	Name      Name
	Payload   any
}
