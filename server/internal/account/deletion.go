package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/booking"
	"daymark/server/internal/calendar"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/offering"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// GetDeletionBlockers returns the partner's future confirmed bookings.
func (s *Service) GetDeletionBlockers(ctx context.Context, partnerID uuid.UUID) (openapi.DeletionBlockers, error) {
	summary, err := booking.SummarizeFutureConfirmedBookings(s.Store.NewQuery(ctx), partnerID, s.Store.GetNow())
	return openapi.DeletionBlockers{BookingCount: summary.BookingCount, Bookings: summary.Bookings}, err
}

// RequestDeletion takes the partner off sale, signs out every device and schedules the erasure.
// Repeating it does not postpone the erasure.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		partner, err := lockPartner(tx, userID)
		if err != nil {
			return err
		}
		if partner.DeletionRequestedAt == nil {
			if err := stopSales(tx, partner.ID); err != nil {
				return err
			}
			if err := tx.Model(&partner).Update("deletion_requested_at", tx.Now).Error; err != nil {
				return err
			}
		}
		if err := calendar.RevokeFeed(tx, partner.ID); err != nil {
			return err
		}
		return auth.RevokeAllTokens(tx, userID)
	})
}

// CancelDeletion withdraws a deletion request. The offerings stay paused.
func (s *Service) CancelDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		partner, err := lockPartner(tx, userID)
		if err != nil {
			return err
		}
		if erasureAt := calculateErasureTime(partner); erasureAt != nil && !tx.Now.Before(*erasureAt) {
			return apperror.New(openapi.ErrorCodeDeadlinePassed, "erasureAt %s has passed", erasureAt.Format(time.RFC3339))
		}
		return tx.Model(&partner).Update("deletion_requested_at", nil).Error
	})
}

func lockPartner(tx *database.Tx, userID uuid.UUID) (model.Partner, error) {
	var partner model.Partner
	result := tx.LockRows().Where("auth_user_id = ?", userID).Find(&partner)
	if result.Error == nil && result.RowsAffected == 0 {
		return partner, apperror.New(openapi.ErrorCodeProfileRequired, "a deletion request needs a profile; call PUT /profile")
	}
	return partner, result.Error
}

// stopSales pauses the offerings and declines the pending bookings, unless future confirmed bookings exist.
func stopSales(tx *database.Tx, partnerID uuid.UUID) error {
	if err := offering.PausePublishedOfferings(tx, partnerID); err != nil {
		return err
	}
	// Creating and accepting a booking both lock its session, so neither can follow the check below.
	if _, err := session.LockSessions(tx, "partner_id = ? AND status = 'open'", partnerID); err != nil {
		return err
	}
	blockers, err := booking.SummarizeFutureConfirmedBookings(tx.DB, partnerID, tx.Now)
	if err != nil {
		return err
	}
	if blockers.BookingCount > 0 {
		return apperror.New(openapi.ErrorCodeDeletionBlocked, "%d future confirmed bookings exist", blockers.BookingCount)
	}
	pendingBookings, err := booking.LockBookings(tx, "partner_id = ? AND status = 'pending'", partnerID)
	if err != nil {
		return err
	}
	return booking.ApplyTransition(tx, pendingBookings, booking.NewSystemDecline(openapi.DeclineCodeAccountDeletion))
}

// calculateErasureTime returns nil unless deletion is requested.
func calculateErasureTime(partner model.Partner) *time.Time {
	if partner.DeletionRequestedAt == nil {
		return nil
	}
	return new(partner.DeletionRequestedAt.Add(erasureDelay))
}
