package session

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// summarySessionLimit bounds each list of a SessionChangeSummary.
const summarySessionLimit = 30

// PreviewChange returns what ApplyChange would affect, and the sessions that would make it fail.
func (s *Service) PreviewChange(ctx context.Context, partnerID uuid.UUID, input openapi.SessionChangeInput) (openapi.SessionChangeSummary, error) {
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	if err := validateChange(db, partnerID, input); err != nil {
		return openapi.SessionChangeSummary{}, err
	}
	sessions, err := findAffectedSessions(db, input, now)
	if err != nil {
		return openapi.SessionChangeSummary{}, err
	}
	return summarizeChange(db, sessions, input, now)
}

// ApplyChange changes every affected session or none. Its summary describes them as they were before the change.
func (s *Service) ApplyChange(ctx context.Context, partnerID uuid.UUID, input openapi.SessionChangeInput) (openapi.SessionChangeSummary, error) {
	var summary openapi.SessionChangeSummary
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		if err := validateChange(tx.DB, partnerID, input); err != nil {
			return err
		}
		sessions, err := findAffectedSessions(tx.LockRows(), input, tx.Now)
		if err != nil {
			return err
		}
		if summary, err = summarizeChange(tx.DB, sessions, input, tx.Now); err != nil {
			return err
		}
		switch input.Action {
		case openapi.SessionChangeActionCancel:
			return CancelSessions(tx, sessions, lo.FromPtr(input.Message))
		case openapi.SessionChangeActionSetCapacity:
			return setCapacity(tx, sessions, *input.Capacity)
		default:
			return updateSessions(tx, sessions, "sales_stopped", input.Action == openapi.SessionChangeActionStopSales)
		}
	})
	return summary, err
}

func validateChange(db *gorm.DB, partnerID uuid.UUID, input openapi.SessionChangeInput) error {
	if input.Action == openapi.SessionChangeActionSetCapacity && input.Capacity == nil {
		return newFieldError("capacity", openapi.FieldErrorCodeRequired, "action set_capacity requires capacity")
	}
	offeringIDs := database.UUIDArray(lo.Uniq(input.OfferingIds))
	var ownedCount int64
	if err := db.Model(&model.Offering{}).Where("partner_id = ? AND id = ANY(?)", partnerID, offeringIDs).Count(&ownedCount).Error; err != nil {
		return err
	}
	if int(ownedCount) < len(offeringIDs) {
		return apperror.NewNotFound("offering")
	}
	return nil
}

// findAffectedSessions returns, by start time, the sessions that have not ended and that the action would change.
func findAffectedSessions(query *gorm.DB, input openapi.SessionChangeInput, now time.Time) ([]model.Session, error) {
	query, err := FilterByDates(query, &input.From, &input.To)
	if err != nil {
		return nil, err
	}
	query = query.Where("offering_id = ANY(?) AND status = 'open' AND ends_at > ?", database.UUIDArray(input.OfferingIds), now)
	switch input.Action {
	case openapi.SessionChangeActionStopSales:
		query = query.Where("NOT sales_stopped")
	case openapi.SessionChangeActionResumeSales:
		query = query.Where("sales_stopped")
	case openapi.SessionChangeActionSetCapacity:
		query = query.Where("capacity <> ?", *input.Capacity)
	}
	var sessions []model.Session
	if err := query.Limit(maxSessionsPerRequest + 1).Find(&sessions).Error; err != nil {
		return nil, err
	}
	if len(sessions) > maxSessionsPerRequest {
		return nil, newSessionLimitError("to")
	}
	slices.SortFunc(sessions, func(first, second model.Session) int { return first.StartsAt.Compare(second.StartsAt) })
	return sessions, nil
}

func summarizeChange(db *gorm.DB, sessions []model.Session, input openapi.SessionChangeInput, now time.Time) (openapi.SessionChangeSummary, error) {
	summary := openapi.SessionChangeSummary{SessionCount: len(sessions)}
	err := db.Model(&model.Booking{}).Select("count(*), coalesce(sum(participants), 0)").
		Where(activeBookingCondition, getSessionIDs(sessions)).Row().Scan(&summary.BookingCount, &summary.GuestCount)
	if err != nil {
		return summary, err
	}
	if summary.Sessions, err = loadViews(db, lo.Slice(sessions, 0, summarySessionLimit), now); err != nil {
		return summary, err
	}
	blockingSessions := lo.Filter(sessions, func(session model.Session, _ int) bool {
		return input.Action == openapi.SessionChangeActionSetCapacity && session.BookedCount > *input.Capacity
	})
	summary.BlockingSessions, err = loadViews(db, lo.Slice(blockingSessions, 0, summarySessionLimit), now)
	return summary, err
}
