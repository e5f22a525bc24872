package session

import (
	"context"

	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const completionBatchSize = 500

// CompleteEndedSessions stores the status completed for every open session whose endsAt has passed.
// It leaves a session that another transaction has locked to the next run.
func (s *Service) CompleteEndedSessions(ctx context.Context) error {
	for {
		var sessions []model.Session
		err := s.Store.Transact(ctx, func(tx *database.Tx) error {
			err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Options: clause.LockingOptionsSkipLocked}).
				Where("status = 'open' AND ends_at <= ?", tx.Now).Order("ends_at").Limit(completionBatchSize).Find(&sessions).Error
			if err != nil || len(sessions) == 0 {
				return err
			}
			return updateSessions(tx, sessions, "status", openapi.SessionStatusCompleted)
		})
		if err != nil || len(sessions) < completionBatchSize {
			return err
		}
	}
}
