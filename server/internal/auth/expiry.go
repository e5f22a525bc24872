package auth

import (
	"context"
	"errors"

	"daymark/server/internal/model"
)

// DeleteExpiredCredentials is the job that deletes expired reset codes, reset requests and token families.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	return errors.Join(
		db.Where("expires_at <= ?", now).Delete(&model.PasswordResetCode{}).Error,
		db.Where("created_at <= ?", now.Add(-resetRequestWindow)).Delete(&model.PasswordResetRequest{}).Error,
		db.Where("expires_at <= ?", now).Delete(&model.TokenFamily{}).Error,
	)
}
