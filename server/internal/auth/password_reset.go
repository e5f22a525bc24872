package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	resetCodeLifetime    = time.Hour
	resetRequestWindow   = time.Hour
	maxResetRequestCount = 5
)

// ErrInvalidResetCode reports a reset code that is unknown, used or expired.
var ErrInvalidResetCode = apperror.NewValidation(
	"code is unknown, used or expired", openapi.FieldError{Field: "code", Code: openapi.FieldErrorCodeInvalid},
)

// RequestPasswordReset queues a reset e-mail. An unknown address and an account past its hourly limit
// get no e-mail and no error, so the result does not reveal whether email is registered.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		var user model.User
		if result := tx.LockRows().Where("email = ?", email).Find(&user); result.RowsAffected == 0 {
			return result.Error
		}
		var requestCount int64
		err := tx.Model(&model.PasswordResetRequest{}).
			Where("user_id = ? AND created_at > ?", user.ID, tx.Now.Add(-resetRequestWindow)).Count(&requestCount).Error
		if err != nil || requestCount >= maxResetRequestCount {
			return err
		}
		if err := tx.Create(&model.PasswordResetRequest{ID: model.NewID(), UserID: user.ID}).Error; err != nil {
			return err
		}
		return tx.Create(&model.QueuedEmail{ID: model.NewID(), UserID: user.ID, Kind: model.EmailKindPasswordReset, NextAttemptAt: tx.Now}).Error
	})
}

// CreateResetCode returns a new single-use code for userID. Only its hash is stored.
func (s *Service) CreateResetCode(ctx context.Context, userID uuid.UUID) (string, error) {
	code := rand.Text()
	row := model.PasswordResetCode{CodeHash: hashResetCode(code), UserID: userID, ExpiresAt: s.Store.GetNow().Add(resetCodeLifetime)}
	return code, s.Store.NewQuery(ctx).Create(&row).Error
}

// FindResetUser returns the account that code resets, or ErrInvalidResetCode. It does not consume code,
// since mail scanners open links.
func (s *Service) FindResetUser(ctx context.Context, code string) (model.User, error) {
	db := s.Store.NewQuery(ctx)
	var user model.User
	result := db.Where("id = (?)", selectResetCode(db, code, s.Store.GetNow()).Select("user_id")).Find(&user)
	return user, requireAffectedRow(result, ErrInvalidResetCode)
}

// ResetPassword consumes a reset code, replaces the password and signs out every device.
func (s *Service) ResetPassword(ctx context.Context, input openapi.ResetPasswordInput) error {
	user, err := s.FindResetUser(ctx, input.Code)
	if err != nil {
		return err
	}
	passwordHash, err := s.Hasher.hashPassword(ctx, input.Password)
	if err != nil {
		return err
	}
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		if err := lockUnchangedUser(tx, user, ErrInvalidResetCode); err != nil {
			return err
		}
		result := selectResetCode(tx.DB, input.Code, tx.Now).Delete(&model.PasswordResetCode{})
		if err := requireAffectedRow(result, ErrInvalidResetCode); err != nil {
			return err
		}
		if err := storePasswordHash(tx, user.ID, passwordHash); err != nil {
			return err
		}
		return RevokeAllTokens(tx, user.ID)
	})
}

func selectResetCode(db *gorm.DB, code string, now time.Time) *gorm.DB {
	return db.Model(&model.PasswordResetCode{}).Where("code_hash = ? AND expires_at > ?", hashResetCode(code), now)
}

// hashResetCode needs no salt or work factor, because a code has 130 random bits.
func hashResetCode(code string) []byte {
	hash := sha256.Sum256([]byte(code))
	return hash[:]
}
