package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

// ListTravelerNotifications handles GET /consumer/notifications.
func (s *Server) ListTravelerNotifications(c *gin.Context, params openapi.ListTravelerNotificationsParams) {
	page, err := s.TravelerOutbox.ListNotifications(c.Request.Context(), database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	respondJSON(c, http.StatusOK, page, err)
}

// AcknowledgeTravelerNotifications handles POST /consumer/notifications/acknowledge.
func (s *Server) AcknowledgeTravelerNotifications(c *gin.Context) {
	input, ok := bindJSON[openapi.AcknowledgeInput](c)
	if !ok {
		return
	}
	count, err := s.TravelerOutbox.AcknowledgeNotifications(c.Request.Context(), input.Ids)
	respondJSON(c, http.StatusOK, count, err)
}
