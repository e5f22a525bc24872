package notification

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// SettingsService stores how a partner is notified: the toggles and the device tokens.
type SettingsService struct {
	Store *database.Store
}

// GetSettings returns the partner's toggles.
func (s *SettingsService) GetSettings(ctx context.Context, partnerID uuid.UUID) (openapi.NotificationSettings, error) {
	partner, err := database.TakeRow[model.Partner](s.Store.NewQuery(ctx).Where("id = ?", partnerID), "partner")
	return openapi.NotificationSettings{
		NewBookings:      partner.NotifyNewBookings,
		ExpiringRequests: partner.NotifyExpiringRequests,
		Cancellations:    partner.NotifyCancellations,
		Messages:         partner.NotifyMessages,
		Settlements:      partner.NotifySettlements,
	}, err
}

// UpdateSettings changes the toggles that input holds and keeps the others.
func (s *SettingsService) UpdateSettings(
	ctx context.Context, partnerID uuid.UUID, input openapi.NotificationSettingsInput,
) (openapi.NotificationSettings, error) {
	err := s.Store.NewQuery(ctx).Exec(`
		UPDATE partners SET
			notify_new_bookings = coalesce(?, notify_new_bookings),
			notify_expiring_requests = coalesce(?, notify_expiring_requests),
			notify_cancellations = coalesce(?, notify_cancellations),
			notify_messages = coalesce(?, notify_messages),
			notify_settlements = coalesce(?, notify_settlements)
		WHERE id = ?`,
		input.NewBookings, input.ExpiringRequests, input.Cancellations, input.Messages, input.Settlements, partnerID).Error
	if err != nil {
		return openapi.NotificationSettings{}, err
	}
	return s.GetSettings(ctx, partnerID)
}

// RegisterDevice makes input the only token of a token family, with which it is deleted at sign-out.
// A token that an earlier sign-in on the same device registered is reassigned.
func (s *SettingsService) RegisterDevice(
	ctx context.Context, partnerID, tokenFamilyID uuid.UUID, input openapi.DeviceInput,
) (openapi.DeviceToken, error) {
	var device openapi.DeviceToken
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		if _, err := database.TakeRow[model.TokenFamily](tx.LockRows().Where("id = ?", tokenFamilyID), "token family"); err != nil {
			return err
		}
		if err := tx.Where("token_family_id = ? AND token <> ?", tokenFamilyID, input.Token).Delete(&model.DeviceToken{}).Error; err != nil {
			return err
		}
		return tx.Raw(`
			INSERT INTO device_tokens (id, partner_id, token_family_id, token, platform) VALUES (?, ?, ?, ?, ?)
			ON CONFLICT (md5(token)) DO UPDATE
			SET partner_id = excluded.partner_id, token_family_id = excluded.token_family_id, platform = excluded.platform
			RETURNING id, partner_id, token, platform`,
			model.NewID(), partnerID, tokenFamilyID, input.Token, input.Platform).Scan(&device).Error
	})
	return device, err
}
