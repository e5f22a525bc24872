package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

var errRefreshTokenRevoked = apperror.New(openapi.ErrorCodeUnauthorized, "refresh token is revoked")

// RefreshTokens rotates a device's tokens. The previous refresh token stays valid until its successor
// is used, so a lost response signs nobody out. An older one indicates theft and revokes the family.
func (s *Service) RefreshTokens(ctx context.Context, refreshToken string) (openapi.TokenPair, error) {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return openapi.TokenPair{}, err
	}
	var family model.TokenFamily
	isReused := false
	err = s.Store.Transact(ctx, func(tx *database.Tx) error {
		result := tx.LockRows().Where("id = ?", claims.TokenFamilyID).Find(&family)
		if err := requireAffectedRow(result, errRefreshTokenRevoked); err != nil {
			return err
		}
		if isReused = claims.Generation < family.Generation-1; isReused {
			return revokeTokenFamilies(tx, family.UserID, tx.Where("id = ?", family.ID))
		}
		family.Generation, family.ExpiresAt = claims.Generation+1, tx.Now.Add(refreshTokenLifetime)
		return tx.Select("generation", "expires_at").Updates(&family).Error
	})
	switch {
	case err != nil:
		return openapi.TokenPair{}, err
	case isReused:
		return openapi.TokenPair{}, errRefreshTokenRevoked
	default:
		return s.signTokenPair(family, s.Store.GetNow())
	}
}

// SignOut revokes the tokens of the device that holds refreshToken. Repeating it changes nothing.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, err := s.parseToken(refreshToken, refreshAudience)
	if err != nil {
		return err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return err
	}
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		return revokeTokenFamilies(tx, userID, tx.Where("id = ?", claims.TokenFamilyID))
	})
}

// RevokeAllTokens signs userID out on every device.
func RevokeAllTokens(tx *database.Tx, userID uuid.UUID) error {
	return revokeTokenFamilies(tx, userID, tx.DB)
}

// revokeTokenFamilies deletes the families of userID that query selects, and disconnects their sockets.
func revokeTokenFamilies(tx *database.Tx, userID uuid.UUID, query *gorm.DB) error {
	var families []model.TokenFamily
	err := query.Clauses(clause.Returning{}).Where("user_id = ?", userID).Delete(&families).Error
	if err != nil || len(families) == 0 {
		return err
	}
	var partner model.Partner
	if err := tx.Select("id").Where("auth_user_id = ?", userID).Find(&partner).Error; err != nil {
		return err
	}
	tx.Emit(partner.ID, event.TokensRevoked, lo.Map(families, func(family model.TokenFamily, _ int) uuid.UUID { return family.ID }))
	return nil
}
