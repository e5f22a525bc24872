package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

// GetAccount handles GET /account.
func (s *Server) GetAccount(c *gin.Context) {
	account, err := s.Accounts.GetAccount(c.Request.Context(), getIdentity(c).UserID)
	respondJSON(c, http.StatusOK, account, err)
}

// ExportAccount handles GET /account/export.
func (s *Server) ExportAccount(c *gin.Context) {
	respondDownload(c, "application/json", "daymark-account.json", func(output io.Writer) error {
		return s.Accounts.ExportAccount(c.Request.Context(), getIdentity(c).UserID, output)
	})
}

// GetDeletionBlockers handles GET /account/deletion.
func (s *Server) GetDeletionBlockers(c *gin.Context) {
	blockers, err := s.Accounts.GetDeletionBlockers(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, blockers, err)
}

// RequestDeletion handles POST /account/deletion.
func (s *Server) RequestDeletion(c *gin.Context) {
	respondStatus(c, http.StatusAccepted, s.Accounts.RequestDeletion(c.Request.Context(), getIdentity(c).UserID))
}

// CancelDeletion handles DELETE /account/deletion.
func (s *Server) CancelDeletion(c *gin.Context) {
	respondStatus(c, http.StatusNoContent, s.Accounts.CancelDeletion(c.Request.Context(), getIdentity(c).UserID))
}
