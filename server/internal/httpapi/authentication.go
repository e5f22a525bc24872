package httpapi

import (
	"crypto/subtle"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/openapi"
)

const identityKey = "identity"

// authenticate denies by default: a route that is not listed here needs an active partner's token.
func (s *Server) authenticate(c *gin.Context) {
	var err error
	switch firstSegment, _, _ := strings.Cut(c.FullPath()[1:], "/"); firstSegment {
	case "auth", "healthz", "readyz", "photos", "calendar-feeds":
	case "consumer":
		err = checkAPIKey(c, s.Config.ConsumerAPIKey)
	case "back-office":
		err = checkAPIKey(c, s.Config.BackOfficeAPIKey)
	case "account", "profile", "geo":
		err = s.storeIdentity(c)
	default:
		if err = s.storeIdentity(c); err == nil {
			err = getIdentity(c).RequireActivePartner()
		}
	}
	if err != nil {
		respondError(c, err)
	}
}

func checkAPIKey(c *gin.Context, expectedKey string) error {
	if subtle.ConstantTimeCompare([]byte(c.GetHeader("X-API-Key")), []byte(expectedKey)) != 1 {
		return apperror.New(openapi.ErrorCodeUnauthorized, "X-API-Key is missing or invalid")
	}
	return nil
}

func (s *Server) storeIdentity(c *gin.Context) error {
	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return apperror.New(openapi.ErrorCodeUnauthorized, "Authorization holds no Bearer token")
	}
	identity, err := s.Auth.Authenticate(c.Request.Context(), accessToken)
	if err == nil {
		c.Set(identityKey, identity)
	}
	return err
}

func getIdentity(c *gin.Context) auth.Identity {
	return c.MustGet(identityKey).(auth.Identity)
}

func getPartnerID(c *gin.Context) uuid.UUID {
	return getIdentity(c).PartnerID
}
