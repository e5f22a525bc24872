package account

import (
	"context"
	"errors"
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

var errNoProfile = apperror.New(openapi.ErrorCodeProfileRequired, "the account has no profile, and so no deletion request")

// GetDeletionBlockers returns the partner's future confirmed bookings.
func (s *Service) GetDeletionBlockers(ctx context.Context, partnerID uuid.UUID) (openapi.DeletionBlockers, error) {
	summary, err := booking.SummarizeFutureConfirmedBookings(s.Store.NewQuery(ctx), partnerID, s.Store.GetNow())
	return openapi.DeletionBlockers{BookingCount: summary.BookingCount, Bookings: summary.Bookings}, err
}

// RequestDeletion takes the partner off sale, signs out every device and schedules the erasure.
// Repeating it does not postpone the erasure. An account without a profile is deleted at once.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		partner, err := lockPartner(tx, userID)
		if errors.Is(err, errNoProfile) {
			return deleteUser(tx, userID)
		}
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
		return partner, errNoProfile
	}
	return partner, result.Error
}

// deleteUser deletes an account that has no profile, with its tokens, reset codes and queued e-mail.
func deleteUser(tx *database.Tx, userID uuid.UUID) error {
	// FOR UPDATE waits for a profile that is being inserted, which the DELETE would otherwise not see.
	if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", userID).Error; err != nil {
		return err
	}
	result := tx.Exec("DELETE FROM users WHERE id = ? AND NOT EXISTS (SELECT FROM partners WHERE auth_user_id = users.id)", userID)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(openapi.ErrorCodeInvalidTransition, "the account has changed during the request; repeat it")
	}
	return result.Error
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
