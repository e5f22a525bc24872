package chat

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// MessageSessionGuests posts input to the open thread of each booking that holds seats in the session.
// A retry skips the threads that hold the message, and counts them.
func (s *Service) MessageSessionGuests(ctx context.Context, partnerID, sessionID uuid.UUID, input openapi.MessageInput) (openapi.BroadcastResult, error) {
	var result openapi.BroadcastResult
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		threads, err := lockGuestThreads(tx, partnerID, sessionID)
		if err != nil {
			return err
		}
		storedCopies, err := findStoredCopies(tx, threads, openapi.SenderRolePartner, input)
		if err != nil {
			return err
		}
		copiesByThreadID := lo.KeyBy(storedCopies, func(message model.Message) uuid.UUID { return message.ThreadID })
		targetThreads := lo.Filter(threads, func(thread model.ChatThread, _ int) bool {
			return thread.IsOpen(tx.Now) && !lo.HasKey(copiesByThreadID, thread.ID)
		})
		result.RecipientCount = len(storedCopies) + len(targetThreads)
		if len(targetThreads) == 0 {
			return nil
		}
		if err := appendMessage(tx, targetThreads, openapi.SenderRolePartner, input); err != nil {
			return err
		}
		return notifyTravelers(tx, targetThreads)
	})
	return result, err
}

func lockGuestThreads(tx *database.Tx, partnerID, sessionID uuid.UUID) ([]model.ChatThread, error) {
	if _, err := database.TakeRow[model.Session](tx.Where("id = ? AND partner_id = ?", sessionID, partnerID), "session"); err != nil {
		return nil, err
	}
	var threads []model.ChatThread
	err := tx.LockRows().Where(`booking_id = ANY(ARRAY(
		SELECT id FROM bookings WHERE session_id = ? AND status IN ?
	))`, sessionID, model.SeatHoldingStatuses).Find(&threads).Error
	return threads, err
}
