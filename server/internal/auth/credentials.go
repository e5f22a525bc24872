package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

var (
	errInvalidCredentials = apperror.New(openapi.ErrorCodeInvalidCredentials, "email or password is incorrect")
	errIncorrectPassword  = apperror.NewValidation(
		"currentPassword is incorrect", openapi.FieldError{Field: "currentPassword", Code: openapi.FieldErrorCodeIncorrect},
	)
	errEmailTaken = &apperror.Error{
		Code: openapi.ErrorCodeEmailTaken, Detail: "email is already registered",
		Fields: []openapi.FieldError{{Field: "email", Code: openapi.FieldErrorCodeTaken}},
	}
)

// SignUp creates an account and signs it in.
func (s *Service) SignUp(ctx context.Context, credentials openapi.Credentials) (tokens openapi.TokenPair, err error) {
	passwordHash, err := s.Hasher.hashPassword(ctx, credentials.Password)
	if err != nil {
		return tokens, err
	}
	err = s.Store.Transact(ctx, func(tx *database.Tx) error {
		user := model.User{ID: model.NewID(), Email: credentials.Email, PasswordHash: passwordHash}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user)
		if err := requireAffectedRow(result, errEmailTaken); err != nil {
			return err
		}
		tokens, err = s.CreateTokenFamily(tx, user.ID)
		return err
	})
	return tokens, err
}

// SignIn verifies credentials and signs the account in on one more device.
func (s *Service) SignIn(ctx context.Context, credentials openapi.Credentials) (tokens openapi.TokenPair, err error) {
	var user model.User
	if err := s.Store.NewQuery(ctx).Where("email = ?", credentials.Email).Find(&user).Error; err != nil {
		return tokens, err
	}
	if err := s.requirePassword(ctx, user, credentials.Password, errInvalidCredentials); err != nil {
		return tokens, err
	}
	err = s.Store.Transact(ctx, func(tx *database.Tx) error {
		if err := lockUnchangedUser(tx, user, errInvalidCredentials); err != nil {
			return err
		}
		tokens, err = s.CreateTokenFamily(tx, user.ID)
		return err
	})
	return tokens, err
}

// ChangePassword replaces the caller's password and signs out the account's other devices.
func (s *Service) ChangePassword(ctx context.Context, identity Identity, input openapi.ChangePasswordInput) error {
	user, err := database.TakeRow[model.User](s.Store.NewQuery(ctx).Where("id = ?", identity.UserID), "account")
	if err != nil {
		return err
	}
	if err := s.requirePassword(ctx, user, input.CurrentPassword, errIncorrectPassword); err != nil {
		return err
	}
	passwordHash, err := s.Hasher.hashPassword(ctx, input.NewPassword)
	if err != nil {
		return err
	}
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		if err := lockUnchangedUser(tx, user, errIncorrectPassword); err != nil {
			return err
		}
		if err := storePasswordHash(tx, user.ID, passwordHash); err != nil {
			return err
		}
		return revokeTokenFamilies(tx, user.ID, tx.Where("id <> ?", identity.TokenFamilyID))
	})
}

func (s *Service) requirePassword(ctx context.Context, user model.User, password string, mismatchError error) error {
	isMatch, err := s.Hasher.verifyPassword(ctx, user.PasswordHash, password)
	if err == nil && !isMatch {
		return mismatchError
	}
	return err
}

// lockUnchangedUser returns mismatchError if the password was replaced while bcrypt verified the old one.
func lockUnchangedUser(tx *database.Tx, user model.User, mismatchError error) error {
	result := tx.LockRows().Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash).Find(&model.User{})
	return requireAffectedRow(result, mismatchError)
}

// storePasswordHash also deletes the account's reset codes, so that an old link cannot undo the change.
func storePasswordHash(tx *database.Tx, userID uuid.UUID, passwordHash string) error {
	if err := tx.Model(&model.User{}).Where("id = ?", userID).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return tx.Where("user_id = ?", userID).Delete(&model.PasswordResetCode{}).Error
}

func requireAffectedRow(result *gorm.DB, noRowError error) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return noRowError
	}
	return result.Error
}
