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

// GetClosure returns when and why the thread has closed, or nils while it is open at now.
// An expired thread is closed whether or not the job has recorded it.
func (t *ChatThread) GetClosure(now time.Time) (*time.Time, *openapi.ThreadCloseReason) {
	if t.ClosedAt == nil && !now.Before(t.ExpiresAt) {
		return &t.ExpiresAt, new(openapi.ThreadCloseReasonExpired)
	}
	return t.ClosedAt, t.CloseReason
}

// IsOpen reports whether the thread accepts messages at now.
func (t *ChatThread) IsOpen(now time.Time) bool {
	closedAt, _ := t.GetClosure(now)
	return closedAt == nil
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

// SavedReply is a text that a partner keeps for reuse.
type SavedReply struct {
	ID        uuid.UUID
	PartnerID uuid.UUID
	Sequence  int64 `gorm:"->"`
	Title     string
	Text      string
}
