package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// CheckInTicket handles POST /checkin.
func (s *Server) CheckInTicket(c *gin.Context) {
	input, ok := bindJSON[openapi.CheckInInput](c)
	if !ok {
		return
	}
	response, err := s.Bookings.CheckInTicket(c.Request.Context(), getPartnerID(c), input)
	respondJSON(c, http.StatusOK, response, err)
}

// CheckInBooking handles POST /bookings/{id}/check-in.
func (s *Server) CheckInBooking(c *gin.Context, bookingID uuid.UUID) {
	input, ok := bindJSON[openapi.ManualCheckInInput](c)
	if !ok {
		return
	}
	response, err := s.Bookings.CheckInBooking(c.Request.Context(), getPartnerID(c), bookingID, input)
	respondJSON(c, http.StatusOK, response, err)
}

// UndoCheckIn handles POST /bookings/{id}/undo-check-in.
func (s *Server) UndoCheckIn(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.UndoCheckIn(c.Request.Context(), getPartnerID(c), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}
