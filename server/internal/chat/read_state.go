package chat

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// MarkReadByPartner marks the traveler's messages up to messageID as read. Later messages stay unread.
func (s *Service) MarkReadByPartner(ctx context.Context, partnerID, threadID, messageID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		thread, err := lockPartnerThread(tx, partnerID, threadID)
		if err != nil {
			return err
		}
		readCount, err := markRead(tx, thread, openapi.SenderRolePartner, messageID)
		if err != nil || readCount == 0 {
			return err
		}
		return tx.Exec("UPDATE chat_threads SET unread_for_partner = unread_for_partner - ? WHERE id = ?", readCount, threadID).Error
	})
}

// MarkReadByTraveler marks all of the partner's messages in a thread as read.
func (s *Service) MarkReadByTraveler(ctx context.Context, threadID uuid.UUID) (openapi.UpdatedCount, error) {
	var result openapi.UpdatedCount
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		thread, err := lockThread(tx, threadID)
		if err != nil || thread.LastMessageID == nil {
			return err
		}
		result.UpdatedCount, err = markRead(tx, thread, openapi.SenderRoleTraveler, *thread.LastMessageID)
		return err
	})
	return result, err
}

// markRead marks the other side's messages up to messageID in the locked thread, and returns how many were unread.
func markRead(tx *database.Tx, thread model.ChatThread, readerRole openapi.SenderRole, messageID uuid.UUID) (int, error) {
	message, err := database.TakeRow[model.Message](tx.Where("thread_id = ? AND id = ?", thread.ID, messageID), "message")
	if err != nil {
		return 0, err
	}
	update := tx.Exec(`
		UPDATE messages SET read_at = ? WHERE thread_id = ? AND sequence <= ? AND sender_role <> ? AND read_at IS NULL`,
		tx.Now, thread.ID, message.Sequence, readerRole)
	if update.RowsAffected > 0 {
		tx.Emit(thread.PartnerID, event.MessageRead, openapi.MessageReadEvent{
			ThreadID: thread.ID, MessageID: messageID, ReaderRole: readerRole, ReadAt: tx.Now,
		})
	}
	return int(update.RowsAffected), update.Error
}
