// Package partner owns the business profile.
package partner

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// Service reads and saves profiles.
type Service struct {
	Store *database.Store
}

// GetProfile returns the profile of userID, or not_found before set-up.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (openapi.PartnerProfile, error) {
	partner, err := database.TakeRow[model.Partner](s.Store.NewQuery(ctx).Where("auth_user_id = ?", userID), "profile")
	return NewProfileView(partner), err
}

// SaveProfile creates the profile of userID, with every notification on, or updates it.
func (s *Service) SaveProfile(ctx context.Context, userID uuid.UUID, input openapi.ProfileInput) (openapi.PartnerProfile, error) {
	phone, err := normalizePhone(input.Phone, lo.FromPtr(input.PhoneRegion))
	if err != nil {
		return openapi.PartnerProfile{}, err
	}
	partner := model.Partner{
		ID: model.NewID(), AuthUserID: &userID, BusinessName: input.BusinessName, PartnerType: input.PartnerType,
		Phone: phone, Currency: input.Currency, Timezone: input.Timezone,
		NotifyNewBookings: true, NotifyExpiringRequests: true, NotifyCancellations: true, NotifyMessages: true, NotifySettlements: true,
	}
	result := s.Store.NewQuery(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "auth_user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"business_name", "partner_type", "phone", "currency", "timezone"}),
		Where:     clause.Where{Exprs: []clause.Expression{clause.Expr{SQL: "partners.deletion_requested_at IS NULL"}}},
	}).Create(&partner)
	if result.Error != nil {
		return openapi.PartnerProfile{}, result.Error
	}
	if result.RowsAffected == 0 {
		return openapi.PartnerProfile{}, apperror.New(openapi.ErrorCodeDeletionPending, "the profile is read-only while deletion is requested")
	}
	return s.GetProfile(ctx, userID)
}

// NewProfileView returns partner as the API shows it.
func NewProfileView(partner model.Partner) openapi.PartnerProfile {
	return openapi.PartnerProfile{
		ID: partner.ID, AuthUserID: lo.FromPtr(partner.AuthUserID), BusinessName: partner.BusinessName, PartnerType: partner.PartnerType,
		Phone: partner.Phone, FormattedPhone: formatPhone(partner.Phone), Currency: partner.Currency, Timezone: partner.Timezone,
		CreatedAt: partner.CreatedAt, DeletionRequestedAt: partner.DeletionRequestedAt,
	}
}
