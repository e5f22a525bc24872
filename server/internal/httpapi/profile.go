package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/openapi"
)

// GetProfile handles GET /profile.
func (s *Server) GetProfile(c *gin.Context) {
	profile, err := s.Partners.GetProfile(c.Request.Context(), getIdentity(c).UserID)
	respondJSON(c, http.StatusOK, profile, err)
}

// SaveProfile handles PUT /profile.
func (s *Server) SaveProfile(c *gin.Context) {
	input, ok := bindJSON[openapi.ProfileInput](c)
	if !ok {
		return
	}
	profile, err := s.Partners.SaveProfile(c.Request.Context(), getIdentity(c).UserID, input)
	respondJSON(c, http.StatusOK, profile, err)
}
