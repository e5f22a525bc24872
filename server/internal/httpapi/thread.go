package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

// ListThreads handles GET /threads.
func (s *Server) ListThreads(c *gin.Context, params openapi.ListThreadsParams) {
	page, err := s.Chat.ListThreads(c.Request.Context(), getPartnerID(c), params)
	respondJSON(c, http.StatusOK, page, err)
}

// GetThread handles GET /threads/{id}.
func (s *Server) GetThread(c *gin.Context, threadID uuid.UUID) {
	thread, err := s.Chat.GetThread(c.Request.Context(), getPartnerID(c), threadID)
	respondJSON(c, http.StatusOK, thread, err)
}

// ListMessages handles GET /threads/{id}/messages.
func (s *Server) ListMessages(c *gin.Context, threadID uuid.UUID, params openapi.ListMessagesParams) {
	page, err := s.Chat.ListMessages(c.Request.Context(), getPartnerID(c), threadID, database.PageRequest(params))
	respondJSON(c, http.StatusOK, page, err)
}

// MessageSessionGuests handles POST /sessions/{id}/messages.
func (s *Server) MessageSessionGuests(c *gin.Context, sessionID uuid.UUID) {
	input, ok := bindJSON[openapi.MessageInput](c)
	if !ok {
		return
	}
	result, err := s.Chat.MessageSessionGuests(c.Request.Context(), getPartnerID(c), sessionID, input)
	respondJSON(c, http.StatusOK, result, err)
}

// ListConsumerMessages handles GET /consumer/threads/{id}/messages.
func (s *Server) ListConsumerMessages(c *gin.Context, threadID uuid.UUID, params openapi.ListConsumerMessagesParams) {
	page, err := s.Chat.ListConsumerMessages(c.Request.Context(), threadID, database.PageRequest(params))
	respondJSON(c, http.StatusOK, page, err)
}

// SendConsumerMessage handles POST /consumer/threads/{id}/messages.
func (s *Server) SendConsumerMessage(c *gin.Context, threadID uuid.UUID) {
	input, ok := bindJSON[openapi.MessageInput](c)
	if !ok {
		return
	}
	message, err := s.Chat.SendTravelerMessage(c.Request.Context(), threadID, input)
	respondJSON(c, http.StatusOK, message, err)
}

// ReadConsumerThread handles POST /consumer/threads/{id}/read.
func (s *Server) ReadConsumerThread(c *gin.Context, threadID uuid.UUID) {
	result, err := s.Chat.MarkReadByTraveler(c.Request.Context(), threadID)
	respondJSON(c, http.StatusOK, result, err)
}
