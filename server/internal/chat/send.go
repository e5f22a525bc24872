package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
)

// SendPartnerMessage posts input to one of the partner's threads.
func (s *Service) SendPartnerMessage(ctx context.Context, partnerID, threadID uuid.UUID, input openapi.MessageInput) (openapi.Message, error) {
	var message model.Message
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		thread, err := lockPartnerThread(tx, partnerID, threadID)
		if err == nil {
			message, err = sendMessage(tx, thread, openapi.SenderRolePartner, input)
		}
		return err
	})
	return newMessageView(message), err
}

// SendTravelerMessage posts input to a thread as its traveler.
func (s *Service) SendTravelerMessage(ctx context.Context, threadID uuid.UUID, input openapi.MessageInput) (openapi.Message, error) {
	var message model.Message
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		thread, err := lockThread(tx, threadID)
		if err == nil {
			message, err = sendMessage(tx, thread, openapi.SenderRoleTraveler, input)
		}
		return err
	})
	return newMessageView(message), err
}

// sendMessage looks for a stored copy first, so that a resend succeeds after the locked thread has closed.
func sendMessage(tx *database.Tx, thread model.ChatThread, senderRole openapi.SenderRole, input openapi.MessageInput) (model.Message, error) {
	threads := []model.ChatThread{thread}
	storedCopies, err := findStoredCopies(tx, threads, senderRole, input)
	switch {
	case err != nil:
		return model.Message{}, err
	case len(storedCopies) > 0:
		return storedCopies[0], nil
	case !thread.IsOpen(tx.Now):
		return model.Message{}, apperror.New(openapi.ErrorCodeThreadClosed, "thread %s is closed", thread.ID)
	}
	if err := appendMessage(tx, threads, senderRole, input); err != nil {
		return model.Message{}, err
	}
	if senderRole == openapi.SenderRolePartner {
		err = notifyTravelers(tx, threads)
	} else {
		err = notifyPartner(tx, thread, input.Text)
	}
	return newMessage(tx, thread, senderRole, input), err
}

// findStoredCopies returns the messages of threads that have input.ID. A message with that id and other
// content is a conflict, since acknowledging it would lose input.Text.
func findStoredCopies(tx *database.Tx, threads []model.ChatThread, senderRole openapi.SenderRole, input openapi.MessageInput) ([]model.Message, error) {
	var messages []model.Message
	if err := tx.Where("thread_id = ANY(?) AND id = ?", getThreadIDs(threads), input.ID).Find(&messages).Error; err != nil {
		return nil, err
	}
	for _, message := range messages {
		if message.SenderRole != senderRole || message.Text != input.Text {
			return nil, apperror.New(openapi.ErrorCodeIDConflict, "id %s belongs to a message with another sender or text", input.ID)
		}
	}
	return messages, nil
}

// appendMessage stores input in each of the locked threads, none of which holds input.ID yet.
func appendMessage(tx *database.Tx, threads []model.ChatThread, senderRole openapi.SenderRole, input openapi.MessageInput) error {
	messages := make([]model.Message, len(threads))
	for index, thread := range threads {
		messages[index] = newMessage(tx, thread, senderRole, input)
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

func newMessage(tx *database.Tx, thread model.ChatThread, senderRole openapi.SenderRole, input openapi.MessageInput) model.Message {
	return model.Message{ThreadID: thread.ID, ID: input.ID, SenderRole: senderRole, Text: input.Text, SentAt: tx.Now}
}

func notifyTravelers(tx *database.Tx, threads []model.ChatThread) error {
	bookings := lo.Map(threads, func(thread model.ChatThread, _ int) model.Booking {
		return model.Booking{ID: thread.BookingID, TravelerID: thread.TravelerID}
	})
	return notification.NotifyTravelers(tx, openapi.TravelerNotificationTypeMessageReceived, bookings)
}

func notifyPartner(tx *database.Tx, thread model.ChatThread, text string) error {
	row, err := database.TakeRow[threadRow](selectThreadRows(tx.DB, thread.PartnerID).Where("t.id = ?", thread.ID), "thread")
	if err != nil {
		return err
	}
	return notification.NotifyPartner(tx, thread.PartnerID, openapi.PartnerNotification{
		Type:              openapi.PartnerNotificationTypeMessageReceived,
		BookingID:         &thread.BookingID,
		ThreadID:          &thread.ID,
		TravelerFirstName: &row.TravelerFirstName,
		OfferingTitle:     &row.OfferingTitle,
		Text:              &text,
	})
}
