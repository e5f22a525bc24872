package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetAccount handles GET /account.
func (s *Server) GetAccount(c *gin.Context) {
	account, err := s.Accounts.GetAccount(c.Request.Context(), getIdentity(c).UserID)
	respondJSON(c, http.StatusOK, account, err)
}
