package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetHome handles GET /home.
func (s *Server) GetHome(c *gin.Context) {
	home, err := s.Home.GetHome(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, home, err)
}
