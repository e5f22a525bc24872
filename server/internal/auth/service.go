// Package auth owns credentials: passwords, tokens and reset codes.
package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

var errAccessTokenRevoked = apperror.New(openapi.ErrorCodeUnauthorized, "access token is revoked")

// Service signs users in and authenticates their requests.
type Service struct {
	Store     *database.Store
	JWTSecret []byte
	Hasher    *PasswordHasher
}

// NewService returns a Service that signs its tokens with jwtSecret.
func NewService(store *database.Store, jwtSecret string) *Service {
	return &Service{Store: store, JWTSecret: []byte(jwtSecret), Hasher: newPasswordHasher()}
}

// Identity is the caller that an access token stands for.
type Identity struct {
	UserID        uuid.UUID
	TokenFamilyID uuid.UUID
	// PartnerID is uuid.Nil until the profile is set up.
	PartnerID         uuid.UUID
	IsDeletionPending bool
	ExpiresAt         time.Time
}

// Authenticate verifies accessToken and checks that it has not been revoked.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	claims, err := s.parseToken(accessToken, accessAudience)
	if err != nil {
		return Identity{}, err
	}
	identity, err := database.TakeRowOr[Identity](s.Store.NewQuery(ctx).Raw(`
		SELECT f.user_id, f.id AS token_family_id, coalesce(p.id, ?) AS partner_id,
			p.deletion_requested_at IS NOT NULL AS is_deletion_pending
		FROM token_families f LEFT JOIN partners p ON p.auth_user_id = f.user_id
		WHERE f.id = ?`, uuid.Nil, claims.TokenFamilyID), errAccessTokenRevoked)
	identity.ExpiresAt = claims.ExpiresAt.Time
	return identity, err
}

// RequireActivePartner refuses an account that has no profile or that awaits erasure.
func (i Identity) RequireActivePartner() error {
	switch {
	case i.PartnerID == uuid.Nil:
		return apperror.New(openapi.ErrorCodeProfileRequired, "the account has no profile; call PUT /profile")
	case i.IsDeletionPending:
		return apperror.New(openapi.ErrorCodeDeletionPending, "deletion is requested; DELETE /account/deletion withdraws it")
	default:
		return nil
	}
}
