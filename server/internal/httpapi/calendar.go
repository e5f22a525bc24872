package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/openapi"
)

// GetCalendar handles GET /calendar.
func (s *Server) GetCalendar(c *gin.Context, params openapi.GetCalendarParams) {
	calendar, err := s.Calendar.GetMonth(c.Request.Context(), getPartnerID(c), params.Month)
	respondJSON(c, http.StatusOK, calendar, err)
}

// GetCalendarFeed handles GET /calendar-feed.
func (s *Server) GetCalendarFeed(c *gin.Context) {
	feed, err := s.Calendar.GetFeed(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, feed, err)
}

// CreateCalendarFeed handles POST /calendar-feed.
func (s *Server) CreateCalendarFeed(c *gin.Context) {
	feed, err := s.Calendar.CreateFeed(c.Request.Context(), getPartnerID(c))
	respondJSON(c, http.StatusOK, feed, err)
}

// DeleteCalendarFeed handles DELETE /calendar-feed.
func (s *Server) DeleteCalendarFeed(c *gin.Context) {
	respondStatus(c, http.StatusNoContent, s.Calendar.DeleteFeed(c.Request.Context(), getPartnerID(c)))
}

// GetCalendarFeedFile handles GET /calendar-feeds/{token}.
func (s *Server) GetCalendarFeedFile(c *gin.Context, token string) {
	content, err := s.Calendar.RenderFeed(c.Request.Context(), token)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(content))
}
