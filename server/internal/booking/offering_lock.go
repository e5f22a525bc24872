package booking

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

// offeringLockKey is the key of an offering's advisory lock, which both sides take before the row lock.
// FOR SHARE overtakes a waiting writer, so overlapping bookings would starve a pause; advisory locks are
// granted in order of arrival.
const offeringLockKey = "hashtextextended(offering_id::text, 0)"

// LockOfferings locks the offerings that match condition against changes and new bookings.
func LockOfferings(tx *database.Tx, condition string, arguments ...any) ([]model.Offering, error) {
	offeringIDs := tx.Model(&model.Offering{}).Select("id AS offering_id").Where(condition, arguments...).Order("id")
	if err := tx.Exec("SELECT pg_advisory_xact_lock("+offeringLockKey+") FROM (?) AS matches", offeringIDs).Error; err != nil {
		return nil, err
	}
	var offerings []model.Offering
	err := tx.LockRows().Where(condition, arguments...).Find(&offerings).Error
	return offerings, err
}

// LockOffering is LockOfferings for one of the partner's offerings.
func LockOffering(tx *database.Tx, partnerID, offeringID uuid.UUID) (model.Offering, error) {
	offerings, err := LockOfferings(tx, "id = ? AND partner_id = ?", offeringID, partnerID)
	if err == nil && len(offerings) == 0 {
		err = apperror.NewNotFound("offering")
	}
	return lo.FirstOrEmpty(offerings), err
}

// lockOfferingForShare excludes a pause, an archive, an edit and a session deletion, but not other bookings.
func lockOfferingForShare(tx *database.Tx, sessionID uuid.UUID) (model.Offering, error) {
	query := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id = (SELECT offering_id FROM sessions, pg_advisory_xact_lock_shared("+offeringLockKey+") WHERE id = ?)", sessionID)
	return database.TakeRow[model.Offering](query, "session")
}
