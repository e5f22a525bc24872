package chat

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// threadRow is a thread with its last message and the booking's context.
type threadRow struct {
	model.ChatThread
	LastMessageSenderRole *openapi.SenderRole
	LastMessageText       *string
	LastMessageReadAt     *time.Time
	TravelerFirstName     string
	Participants          int
	BookingStatus         openapi.BookingStatus
	StartsAt              time.Time
	OfferingTitle         string
	ThumbnailURL          *string
	Timezone              string
}

func selectThreadRows(db *gorm.DB, partnerID uuid.UUID) *gorm.DB {
	return db.Table("chat_threads t").
		Select(`t.*, m.sender_role AS last_message_sender_role, m.text AS last_message_text, m.read_at AS last_message_read_at,
			b.traveler_first_name, b.participants, b.status AS booking_status, b.starts_at,
			o.title AS offering_title, o.thumbnail_url, o.timezone`).
		Joins("JOIN bookings b ON b.id = t.booking_id").
		Joins("JOIN offerings o ON o.id = b.offering_id").
		Joins("LEFT JOIN messages m ON m.thread_id = t.id AND m.id = t.last_message_id").
		Where("t.partner_id = ?", partnerID)
}

func newThreadView(row *threadRow, now time.Time) openapi.ChatThread {
	view := openapi.ChatThread{
		ID:                row.ID,
		BookingID:         row.BookingID,
		PartnerID:         row.PartnerID,
		TravelerID:        row.TravelerID,
		LastMessageAt:     row.LastMessageAt,
		UnreadForPartner:  row.UnreadForPartner,
		TravelerFirstName: row.TravelerFirstName,
		Participants:      row.Participants,
		BookingStatus:     row.BookingStatus,
		StartsAt:          row.StartsAt,
		OfferingTitle:     row.OfferingTitle,
		ThumbnailURL:      row.ThumbnailURL,
		Timezone:          row.Timezone,
	}
	view.ClosedAt, view.CloseReason = row.GetClosure(now)
	if row.LastMessageID != nil {
		view.LastMessage = &openapi.Message{
			ID:         *row.LastMessageID,
			ThreadID:   row.ID,
			SenderRole: *row.LastMessageSenderRole,
			Text:       *row.LastMessageText,
			SentAt:     row.LastMessageAt,
			ReadAt:     row.LastMessageReadAt,
		}
	}
	return view
}

func newMessageView(message model.Message) openapi.Message {
	return openapi.Message{
		ID:         message.ID,
		ThreadID:   message.ThreadID,
		SenderRole: message.SenderRole,
		Text:       message.Text,
		SentAt:     message.SentAt,
		ReadAt:     message.ReadAt,
	}
}
