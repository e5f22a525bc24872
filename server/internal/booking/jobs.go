package booking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	// expiryWarningLeadTime is how long before responseDeadlineAt the partner is warned.
	expiryWarningLeadTime = 3 * time.Hour
	// expiryWarningMinAge keeps a warning from following the notification of a new request at once.
	expiryWarningMinAge = time.Hour
	scanBatchSize       = 500
)

// DeclineExpiredRequests declines the pending bookings whose response deadline has passed.
func (s *Service) DeclineExpiredRequests(ctx context.Context) error {
	isDue := gorm.Expr("status = 'pending' AND response_deadline_at <= ?", s.Store.GetNow())
	return s.transitionDueBookings(ctx, isDue, "response_deadline_at", NewSystemDecline(openapi.DeclineCodeDeadlinePassed))
}

// CompleteCheckedInBookings completes the checked-in bookings whose session has ended.
func (s *Service) CompleteCheckedInBookings(ctx context.Context) error {
	isDue := gorm.Expr("status = 'confirmed' AND checked_in_at IS NOT NULL AND ends_at <= ?", s.Store.GetNow())
	return s.transitionDueBookings(ctx, isDue, "ends_at", Transition{Status: openapi.BookingStatusCompleted, Actor: openapi.ActorSystem})
}

// MarkNoShows marks the confirmed bookings that have no check-in NoShowDelay after their session ended.
func (s *Service) MarkNoShows(ctx context.Context) error {
	isDue := gorm.Expr("status = 'confirmed' AND checked_in_at IS NULL AND ends_at <= ?", s.Store.GetNow().Add(-NoShowDelay))
	return s.transitionDueBookings(ctx, isDue, "ends_at", Transition{Status: openapi.BookingStatusNoShow, Actor: openapi.ActorSystem})
}

// WarnAboutExpiringRequests notifies the partner once of each pending booking that is about to expire.
func (s *Service) WarnAboutExpiringRequests(ctx context.Context) error {
	now := s.Store.GetNow()
	isDue := gorm.Expr(
		"status = 'pending' AND NOT expiry_warning_sent AND response_deadline_at > ? AND response_deadline_at <= ? AND created_at <= ?",
		now, now.Add(expiryWarningLeadTime), now.Add(-expiryWarningMinAge))
	return s.processDueBookings(ctx, isDue, "response_deadline_at", func(tx *database.Tx, bookings []model.Booking) error {
		if err := tx.Model(&model.Booking{}).Where("id = ANY(?)", getBookingIDs(bookings)).Update("expiry_warning_sent", true).Error; err != nil {
			return err
		}
		return notifyPartnerOfBookings(tx, openapi.PartnerNotificationTypeRequestExpiring, bookings)
	})
}

func (s *Service) transitionDueBookings(ctx context.Context, isDue clause.Expr, dueColumn string, transition Transition) error {
	return s.processDueBookings(ctx, isDue, dueColumn, func(tx *database.Tx, bookings []model.Booking) error {
		return ApplyTransition(tx, bookings, transition)
	})
}

// processDueBookings uses one transaction per session, so locks are short and a failure affects no
// other session. Ordering by dueColumn makes the planner use that column's partial index.
func (s *Service) processDueBookings(
	ctx context.Context, isDue clause.Expr, dueColumn string, process func(tx *database.Tx, bookings []model.Booking) error,
) error {
	var failures []error
	failedSessionIDs := database.UUIDArray{}
	for {
		var sessionIDs []uuid.UUID
		err := s.Store.NewQuery(ctx).Model(&model.Booking{}).Where(isDue).Where("session_id <> ALL(?)", failedSessionIDs).
			Order(dueColumn).Limit(scanBatchSize).Pluck("session_id", &sessionIDs).Error
		if err != nil || len(sessionIDs) == 0 {
			return errors.Join(append(failures, err)...)
		}
		for _, sessionID := range lo.Uniq(sessionIDs) {
			err := s.Store.Transact(ctx, func(tx *database.Tx) error {
				bookings, err := LockBookings(tx, "session_id = ? AND ?", sessionID, isDue)
				if err != nil || len(bookings) == 0 {
					return err
				}
				return process(tx, bookings)
			})
			if database.IsUnavailable(err) {
				return err
			}
			if err != nil {
				failedSessionIDs = append(failedSessionIDs, sessionID)
				failures = append(failures, fmt.Errorf("process bookings of session %s: %w", sessionID, err))
			}
		}
	}
}
