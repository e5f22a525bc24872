package calendar

import (
	"context"
	"crypto/rand"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// GetFeed returns the partner's feed address, which is null while there is none.
func (s *Service) GetFeed(ctx context.Context, partnerID uuid.UUID) (openapi.CalendarFeed, error) {
	var feeds []model.CalendarFeed
	if err := s.Store.NewQuery(ctx).Where("partner_id = ?", partnerID).Find(&feeds).Error; err != nil || len(feeds) == 0 {
		return openapi.CalendarFeed{}, err
	}
	return s.newFeedView(feeds[0]), nil
}

// CreateFeed gives the partner a new feed address, which revokes the previous one.
func (s *Service) CreateFeed(ctx context.Context, partnerID uuid.UUID) (openapi.CalendarFeed, error) {
	feed := model.CalendarFeed{PartnerID: partnerID, Token: rand.Text()}
	err := s.Store.NewQuery(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "partner_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"token", "created_at"}),
	}).Create(&feed).Error
	return s.newFeedView(feed), err
}

// DeleteFeed revokes the partner's feed address.
func (s *Service) DeleteFeed(ctx context.Context, partnerID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error { return RevokeFeed(tx, partnerID) })
}

// RevokeFeed deletes the partner's feed address, if there is one.
func RevokeFeed(tx *database.Tx, partnerID uuid.UUID) error {
	return tx.Where("partner_id = ?", partnerID).Delete(&model.CalendarFeed{}).Error
}

func (s *Service) newFeedView(feed model.CalendarFeed) openapi.CalendarFeed {
	return openapi.CalendarFeed{URL: new(s.PublicURL + "/calendar-feeds/" + feed.Token)}
}
