package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/openapi"
)

// GetNotificationSettings handles GET /notification-settings.
func (s *Server) GetNotificationSettings(c *gin.Context) {
	settings, err := s.NotificationSettings.GetSettings(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, settings, err)
}

// UpdateNotificationSettings handles PATCH /notification-settings.
func (s *Server) UpdateNotificationSettings(c *gin.Context) {
	input, ok := bindJSON[openapi.NotificationSettingsInput](c)
	if !ok {
		return
	}
	settings, err := s.NotificationSettings.UpdateSettings(c.Request.Context(), getPartnerID(c), input)
	respondJSON(c, http.StatusOK, settings, err)
}

// RegisterDevice handles POST /devices.
func (s *Server) RegisterDevice(c *gin.Context) {
	input, ok := bindJSON[openapi.DeviceInput](c)
	if !ok {
		return
	}
	device, err := s.NotificationSettings.RegisterDevice(c.Request.Context(), getPartnerID(c), getIdentity(c).TokenFamilyID, input)
	respondJSON(c, http.StatusOK, device, err)
}
