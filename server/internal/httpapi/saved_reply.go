package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// ListSavedReplies handles GET /saved-replies.
func (s *Server) ListSavedReplies(c *gin.Context) {
	list, err := s.Chat.ListSavedReplies(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, list, err)
}

// SaveSavedReply handles PUT /saved-replies/{id}.
func (s *Server) SaveSavedReply(c *gin.Context, replyID uuid.UUID) {
	input, ok := bindJSON[openapi.SavedReplyInput](c)
	if !ok {
		return
	}
	reply, err := s.Chat.SaveSavedReply(c.Request.Context(), getPartnerID(c), replyID, input)
	respondJSON(c, http.StatusOK, reply, err)
}

// DeleteSavedReply handles DELETE /saved-replies/{id}.
func (s *Server) DeleteSavedReply(c *gin.Context, replyID uuid.UUID) {
	respondStatus(c, http.StatusNoContent, s.Chat.DeleteSavedReply(c.Request.Context(), getPartnerID(c), replyID))
}
