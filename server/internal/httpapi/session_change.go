package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/openapi"
)

// PreviewSessionChange handles POST /session-changes/preview.
func (s *Server) PreviewSessionChange(c *gin.Context) {
	input, ok := bindJSON[openapi.SessionChangeInput](c)
	if !ok {
		return
	}
	summary, err := s.Sessions.PreviewChange(c.Request.Context(), getPartnerID(c), input)
	respondJSON(c, http.StatusOK, summary, err)
}

// ApplySessionChange handles POST /session-changes.
func (s *Server) ApplySessionChange(c *gin.Context) {
	input, ok := bindJSON[openapi.SessionChangeInput](c)
	if !ok {
		return
	}
	summary, err := s.Sessions.ApplyChange(c.Request.Context(), getPartnerID(c), input)
	respondJSON(c, http.StatusOK, summary, err)
}
