package auth

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 60 * 24 * time.Hour

	accessAudience  = "access"
	refreshAudience = "refresh"
)

type tokenClaims struct {
	jwt.RegisteredClaims
	TokenFamilyID uuid.UUID `json:"family"`
	Generation    int       `json:"generation"`
}

// CreateTokenFamily signs userID in on one more device.
func (s *Service) CreateTokenFamily(tx *database.Tx, userID uuid.UUID) (openapi.TokenPair, error) {
	family := model.TokenFamily{ID: uuid.New(), UserID: userID, Generation: 1, ExpiresAt: tx.Now.Add(refreshTokenLifetime)}
	if err := tx.Create(&family).Error; err != nil {
		return openapi.TokenPair{}, err
	}
	return s.signTokenPair(family, tx.Now)
}

func (s *Service) signTokenPair(family model.TokenFamily, now time.Time) (openapi.TokenPair, error) {
	accessToken, err := s.signToken(family, accessAudience, now.Add(accessTokenLifetime))
	if err != nil {
		return openapi.TokenPair{}, err
	}
	refreshToken, err := s.signToken(family, refreshAudience, family.ExpiresAt)
	return openapi.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func (s *Service) signToken(family model.TokenFamily, audience string, expiresAt time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, tokenClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   family.UserID.String(),
			Audience:  jwt.ClaimStrings{audience},
			ExpiresAt: jwt.NewNumericDate(expiresAt),
		},
		TokenFamilyID: family.ID,
		Generation:    family.Generation,
	}).SignedString(s.JWTSecret)
}

func (s *Service) parseToken(token, audience string) (tokenClaims, error) {
	var claims tokenClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Store.GetNow),
	)
	if err != nil {
		return tokenClaims{}, apperror.New(openapi.ErrorCodeUnauthorized, "%s token is missing, invalid or expired", audience)
	}
	return claims, nil
}
