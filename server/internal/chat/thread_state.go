package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	// ThreadLifetime is how long a thread stays open after its session ends.
	ThreadLifetime = 7 * 24 * time.Hour

	expiryBatchSize = 500
)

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
	return closeThreads(tx, threads, openapi.ThreadCloseReasonCancelled)
}

// CloseExpiredThreads is the job that closes each thread whose lifetime has ended.
func (s *Service) CloseExpiredThreads(ctx context.Context) error {
	for {
		var threads []model.ChatThread
		err := s.Store.Transact(ctx, func(tx *database.Tx) error {
			// SKIP LOCKED never waits, so the scan can follow the expires_at index instead of the lock order.
			err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
				Where("closed_at IS NULL AND expires_at <= ?", tx.Now).Order("expires_at").Limit(expiryBatchSize).Find(&threads).Error
			if err != nil || len(threads) == 0 {
				return err
			}
			return closeThreads(tx, threads, openapi.ThreadCloseReasonExpired)
		})
		if err != nil || len(threads) < expiryBatchSize {
			return err
		}
	}
}

func closeThreads(tx *database.Tx, threads []model.ChatThread, reason openapi.ThreadCloseReason) error {
	for _, thread := range threads {
		tx.Emit(thread.PartnerID, event.ThreadClosed, openapi.ThreadClosedEvent{ThreadID: thread.ID})
	}
	return tx.Exec("UPDATE chat_threads SET closed_at = least(expires_at, ?), close_reason = ? WHERE id = ANY(?)",
		tx.Now, reason, getThreadIDs(threads)).Error
}

func lockThread(tx *database.Tx, threadID uuid.UUID) (model.ChatThread, error) {
	return database.TakeRow[model.ChatThread](tx.LockRows().Where("id = ?", threadID), "thread")
}

func lockPartnerThread(tx *database.Tx, partnerID, threadID uuid.UUID) (model.ChatThread, error) {
	return database.TakeRow[model.ChatThread](tx.LockRows().Where("id = ? AND partner_id = ?", threadID, partnerID), "thread")
}

func getThreadIDs(threads []model.ChatThread) database.UUIDArray {
	return lo.Map(threads, func(thread model.ChatThread, _ int) uuid.UUID { return thread.ID })
}
