package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/openapi"
)

// ListBookings handles GET /bookings.
func (s *Server) ListBookings(c *gin.Context, params openapi.ListBookingsParams) {
	if !validateInput(c, &params) {
		return
	}
	page, err := s.Bookings.ListBookings(c.Request.Context(), getPartnerID(c), params)
	respondJSON(c, http.StatusOK, page, err)
}

// GetBooking handles GET /bookings/{id}.
func (s *Server) GetBooking(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.GetBooking(c.Request.Context(), getPartnerID(c), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}

// UpdateBooking handles PATCH /bookings/{id}.
func (s *Server) UpdateBooking(c *gin.Context, bookingID uuid.UUID) {
	patch, ok := bindJSON[openapi.BookingPatch](c)
	if !ok {
		return
	}
	booking, err := s.Bookings.UpdateBooking(c.Request.Context(), getPartnerID(c), bookingID, patch)
	respondJSON(c, http.StatusOK, booking, err)
}

// AcceptBooking handles POST /bookings/{id}/accept.
func (s *Server) AcceptBooking(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.AcceptBooking(c.Request.Context(), getPartnerID(c), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}

// DeclineBooking handles POST /bookings/{id}/decline.
func (s *Server) DeclineBooking(c *gin.Context, bookingID uuid.UUID) {
	input, ok := bindJSON[openapi.DeclineInput](c)
	if !ok {
		return
	}
	booking, err := s.Bookings.DeclineBooking(c.Request.Context(), getPartnerID(c), bookingID, input.Reason)
	respondJSON(c, http.StatusOK, booking, err)
}

// CancelBooking handles POST /bookings/{id}/cancel.
func (s *Server) CancelBooking(c *gin.Context, bookingID uuid.UUID) {
	input, ok := bindJSON[openapi.CancellationInput](c)
	if !ok {
		return
	}
	booking, err := s.Bookings.CancelBooking(c.Request.Context(), getPartnerID(c), bookingID, lo.FromPtr(input.Message))
	respondJSON(c, http.StatusOK, booking, err)
}

// CompleteBooking handles POST /bookings/{id}/complete.
func (s *Server) CompleteBooking(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.CompleteBooking(c.Request.Context(), getPartnerID(c), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}
