package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/offering"
)

// erasureStatements leave only the financial records: the amounts, dates and references of bookings and
// settlements, the rows that their foreign keys need, and the business name. Each binds the partner's id.
var erasureStatements = []string{
	"DELETE FROM messages WHERE thread_id IN (SELECT id FROM chat_threads WHERE partner_id = ?)",
	"DELETE FROM chat_threads WHERE partner_id = ?",
	"DELETE FROM saved_replies WHERE partner_id = ?",
	"DELETE FROM calendar_feeds WHERE partner_id = ?",
	"DELETE FROM traveler_notifications WHERE booking_id IN (SELECT id FROM bookings WHERE partner_id = ?)",
	"DELETE FROM booking_events WHERE booking_id IN (SELECT id FROM bookings WHERE partner_id = ?)",
	// qr_token is unique and not null, so it becomes a value that no ticket code can equal.
	`UPDATE bookings SET
		traveler_id = '', traveler_first_name = '', participant_names = '{}', search_text = '', note = '',
		decline_reason = NULL, check_in_attempt_id = NULL, qr_token = id::text
	WHERE partner_id = ?`,
	"DELETE FROM sessions WHERE partner_id = ? AND NOT EXISTS (SELECT FROM bookings WHERE session_id = sessions.id)",
	"DELETE FROM offerings WHERE partner_id = ? AND NOT EXISTS (SELECT FROM sessions WHERE offering_id = offerings.id)",
	`UPDATE offerings SET
		title = '', description = '', category = '', languages = '{}', timezone = 'UTC', status = 'archived',
		meeting_point_label = '', meeting_point_lat = NULL, meeting_point_lng = NULL
	WHERE partner_id = ?`,
	"UPDATE partners SET phone = '', timezone = 'UTC' WHERE id = ?",
	// This cascades to reset codes and queued e-mail, and clears partners.auth_user_id.
	"DELETE FROM users WHERE id = (SELECT auth_user_id FROM partners WHERE id = ?)",
}

// EraseDueAccounts is the job that erases each account whose deletion request is erasureDelay old.
func (s *Service) EraseDueAccounts(ctx context.Context) error {
	var partnerIDs []uuid.UUID
	if err := s.selectDuePartners(s.Store.NewQuery(ctx)).Pluck("id", &partnerIDs).Error; err != nil {
		return err
	}
	var failures []error
	for _, partnerID := range partnerIDs {
		if err := s.Store.Transact(ctx, func(tx *database.Tx) error { return s.eraseAccount(tx, partnerID) }); err != nil {
			failures = append(failures, fmt.Errorf("erase partner %s: %w", partnerID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) selectDuePartners(db *gorm.DB) *gorm.DB {
	return db.Model(&model.Partner{}).Where("deletion_requested_at <= ? AND auth_user_id IS NOT NULL", s.Store.GetNow().Add(-erasureDelay))
}

func (s *Service) eraseAccount(tx *database.Tx, partnerID uuid.UUID) error {
	var partner model.Partner
	if result := s.selectDuePartners(tx.LockRows()).Where("id = ?", partnerID).Find(&partner); result.RowsAffected == 0 {
		return result.Error
	}
	// A password change locks the user before its token families; the same order avoids a deadlock.
	if err := tx.LockRows().Where("id = ?", partner.AuthUserID).Take(&model.User{}).Error; err != nil {
		return err
	}
	if err := auth.RevokeAllTokens(tx, *partner.AuthUserID); err != nil {
		return err
	}
	fileKeys, err := offering.DeletePartnerPhotos(tx, partnerID)
	if err != nil {
		return err
	}
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, partnerID).Error; err != nil {
			return err
		}
	}
	// The files go before the commit, so that a failure keeps their keys for the next run.
	// A rollback loses nothing, because the request can no longer be withdrawn.
	return s.Photos.DeleteFiles(fileKeys)
}
