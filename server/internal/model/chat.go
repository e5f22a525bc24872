package model

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// ChatThread is the conversation of one booking.
type ChatThread struct {
	ID               uuid.UUID
	BookingID        uuid.UUID
	PartnerID        uuid.UUID
	TravelerID       string
	LastMessageID    *uuid.UUID
	LastMessageAt    time.Time
	UnreadForPartner int
	ExpiresAt        time.Time
	ClosedAt         *time.Time
	CloseReason      *openapi.ThreadCloseReason
}

// Message is one text in a thread. Its ID is client-generated and unique within the thread.
type Message struct {
	ThreadID   uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	Sequence   int64     `gorm:"->"`
	SenderRole openapi.SenderRole
	Text       string
	SentAt     time.Time
	ReadAt     *time.Time
}
