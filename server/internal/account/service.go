// Package account covers an account as a whole: its state, its data export and its deletion.
package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/calendar"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
	"daymark/server/internal/partner"
	"daymark/server/internal/photo"
)

// erasureDelay is how long a deletion request can be withdrawn.
const erasureDelay = 30 * 24 * time.Hour

// Service reads, exports and deletes accounts.
type Service struct {
	Store                *database.Store
	Photos               *photo.Store
	Calendar             *calendar.Service
	NotificationSettings *notification.SettingsService
}

// GetAccount returns the account of userID with its profile, if it has one.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (openapi.Account, error) {
	db := s.Store.NewQuery(ctx)
	user, err := database.TakeRow[model.User](db.Where("id = ?", userID), "account")
	if err != nil {
		return openapi.Account{}, err
	}
	account := openapi.Account{ID: user.ID, Email: user.Email}
	var profile model.Partner
	if result := db.Where("auth_user_id = ?", userID).Find(&profile); result.RowsAffected == 0 {
		return account, result.Error
	}
	account.Profile = new(partner.NewProfileView(profile))
	account.ErasureAt = calculateErasureTime(profile)
	return account, nil
}
