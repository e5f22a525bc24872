// Package chat owns the thread of each booking, its messages, and saved replies.
package chat

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// ThreadLifetime is how long a thread stays open after its session ends.
const ThreadLifetime = 7 * 24 * time.Hour

// NewThread returns the thread that opens with booking.
func NewThread(booking model.Booking) model.ChatThread {
	return model.ChatThread{
		ID:            booking.ThreadID,
		BookingID:     booking.ID,
		PartnerID:     booking.PartnerID,
		TravelerID:    booking.TravelerID,
		LastMessageAt: booking.CreatedAt,
		ExpiresAt:     booking.EndsAt.Add(ThreadLifetime),
	}
}

// CloseCancelledThreads posts the partner's text, unless it is empty, to the open threads of
// bookingIDs and closes them.
func CloseCancelledThreads(tx *database.Tx, bookingIDs []uuid.UUID, text string) error {
	var threads []model.ChatThread
	err := tx.LockRows().Where("booking_id = ANY(?) AND closed_at IS NULL", database.UUIDArray(bookingIDs)).Find(&threads).Error
	if err != nil || len(threads) == 0 {
		return err
	}
	if text != "" {
		if err := appendMessage(tx, threads, openapi.SenderRolePartner, openapi.MessageInput{ID: model.NewID(), Text: text}); err != nil {
			return err
		}
	}
	for _, thread := range threads {
		tx.Emit(thread.PartnerID, event.ThreadClosed, openapi.ThreadClosedEvent{ThreadID: thread.ID})
	}
	return tx.Model(&model.ChatThread{}).Where("id = ANY(?)", getThreadIDs(threads)).
		Updates(map[string]any{"closed_at": tx.Now, "close_reason": openapi.ThreadCloseReasonCancelled}).Error
}

// appendMessage stores input in each of the locked threads, none of which holds input.ID yet.
func appendMessage(tx *database.Tx, threads []model.ChatThread, senderRole openapi.SenderRole, input openapi.MessageInput) error {
	messages := make([]model.Message, len(threads))
	for index, thread := range threads {
		messages[index] = model.Message{ThreadID: thread.ID, ID: input.ID, SenderRole: senderRole, Text: input.Text, SentAt: tx.Now}
		tx.Emit(thread.PartnerID, event.MessageNew, newMessageView(messages[index]))
	}
	if err := tx.Create(messages).Error; err != nil {
		return err
	}
	unreadIncrement := lo.Ternary(senderRole == openapi.SenderRoleTraveler, 1, 0)
	return tx.Exec(`
		UPDATE chat_threads SET last_message_id = ?, last_message_at = ?, unread_for_partner = unread_for_partner + ?
		WHERE id = ANY(?)`, input.ID, tx.Now, unreadIncrement, getThreadIDs(threads)).Error
}

func getThreadIDs(threads []model.ChatThread) database.UUIDArray {
	return lo.Map(threads, func(thread model.ChatThread, _ int) uuid.UUID { return thread.ID })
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
