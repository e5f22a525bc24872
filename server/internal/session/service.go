// Package session owns the scheduled occurrences of offerings: their creation, capacity, sales and cancellation.
package session

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// maxSessionsPerRequest bounds a repeat and a bulk change.
const maxSessionsPerRequest = 1000

// Service reads and changes sessions.
type Service struct {
	Store *database.Store
}

// GetSession returns one of the partner's sessions.
func (s *Service) GetSession(ctx context.Context, partnerID, sessionID uuid.UUID) (openapi.Session, error) {
	db := s.Store.NewQuery(ctx)
	views, err := FindViews(db, db.Table("sessions").Where("id = ? AND partner_id = ?", sessionID, partnerID), s.Store.GetNow())
	if err != nil {
		return openapi.Session{}, err
	}
	if len(views) == 0 {
		return openapi.Session{}, apperror.NewNotFound("session")
	}
	return views[0], nil
}

func takeSession(query *gorm.DB, partnerID, sessionID uuid.UUID) (model.Session, error) {
	return database.TakeRow[model.Session](query.Where("id = ? AND partner_id = ?", sessionID, partnerID), "session")
}

func takeOffering(query *gorm.DB, partnerID, offeringID uuid.UUID) (model.Offering, error) {
	return database.TakeRow[model.Offering](query.Where("id = ? AND partner_id = ?", offeringID, partnerID), "offering")
}
