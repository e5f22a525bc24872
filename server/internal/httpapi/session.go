package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/openapi"
)

// ListSessions handles GET /sessions.
func (s *Server) ListSessions(c *gin.Context, params openapi.ListSessionsParams) {
	page, err := s.Sessions.ListSessions(c.Request.Context(), getPartnerID(c), params)
	respondJSON(c, http.StatusOK, page, err)
}

// ListOfferingSessions handles GET /offerings/{id}/sessions.
func (s *Server) ListOfferingSessions(c *gin.Context, offeringID uuid.UUID, params openapi.ListOfferingSessionsParams) {
	page, err := s.Sessions.ListOfferingSessions(c.Request.Context(), getPartnerID(c), offeringID, params)
	respondJSON(c, http.StatusOK, page, err)
}

// ListConsumerSessions handles GET /consumer/offerings/{id}/sessions.
func (s *Server) ListConsumerSessions(c *gin.Context, offeringID uuid.UUID, params openapi.ListConsumerSessionsParams) {
	page, err := s.Sessions.ListBookableSessions(c.Request.Context(), offeringID, openapi.ListSessionsParams(params))
	respondJSON(c, http.StatusOK, page, err)
}

// CreateSessions handles POST /offerings/{id}/sessions.
func (s *Server) CreateSessions(c *gin.Context, offeringID uuid.UUID) {
	input, ok := bindJSON[openapi.ScheduleInput](c)
	if !ok {
		return
	}
	sessions, err := s.Sessions.CreateSessions(c.Request.Context(), getPartnerID(c), offeringID, input)
	respondJSON(c, http.StatusOK, sessions, err)
}

// PreviewSessions handles POST /offerings/{id}/sessions/preview.
func (s *Server) PreviewSessions(c *gin.Context, offeringID uuid.UUID) {
	input, ok := bindJSON[openapi.ScheduleInput](c)
	if !ok {
		return
	}
	preview, err := s.Sessions.PreviewSessions(c.Request.Context(), getPartnerID(c), offeringID, input)
	respondJSON(c, http.StatusOK, preview, err)
}

// GetSession handles GET /sessions/{id}.
func (s *Server) GetSession(c *gin.Context, sessionID uuid.UUID) {
	session, err := s.Sessions.GetSession(c.Request.Context(), getPartnerID(c), sessionID)
	respondJSON(c, http.StatusOK, session, err)
}

// UpdateSession handles PATCH /sessions/{id}.
func (s *Server) UpdateSession(c *gin.Context, sessionID uuid.UUID) {
	input, ok := bindJSON[openapi.SessionPatch](c)
	if !ok {
		return
	}
	session, err := s.Sessions.UpdateSession(c.Request.Context(), getPartnerID(c), sessionID, input)
	respondJSON(c, http.StatusOK, session, err)
}

// DeleteSession handles DELETE /sessions/{id}.
func (s *Server) DeleteSession(c *gin.Context, sessionID uuid.UUID) {
	respondStatus(c, http.StatusNoContent, s.Sessions.DeleteSession(c.Request.Context(), getPartnerID(c), sessionID))
}

// CancelSession handles POST /sessions/{id}/cancel.
func (s *Server) CancelSession(c *gin.Context, sessionID uuid.UUID) {
	input, ok := bindJSON[openapi.CancellationInput](c)
	if !ok {
		return
	}
	session, err := s.Sessions.CancelSession(c.Request.Context(), getPartnerID(c), sessionID, lo.FromPtr(input.Message))
	respondJSON(c, http.StatusOK, session, err)
}

// AcceptSessionBookings handles POST /sessions/{id}/accept-bookings.
func (s *Server) AcceptSessionBookings(c *gin.Context, sessionID uuid.UUID) {
	input, ok := bindJSON[openapi.BookingIdsInput](c)
	if !ok {
		return
	}
	count, err := s.Sessions.AcceptBookings(c.Request.Context(), getPartnerID(c), sessionID, input.BookingIds)
	respondJSON(c, http.StatusOK, count, err)
}

// CompleteSessionBookings handles POST /sessions/{id}/complete-bookings.
func (s *Server) CompleteSessionBookings(c *gin.Context, sessionID uuid.UUID) {
	input, ok := bindJSON[openapi.BookingIdsInput](c)
	if !ok {
		return
	}
	count, err := s.Sessions.CompleteBookings(c.Request.Context(), getPartnerID(c), sessionID, input.BookingIds)
	respondJSON(c, http.StatusOK, count, err)
}
