package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/openapi"
)

// CreateConsumerBooking handles POST /consumer/bookings.
func (s *Server) CreateConsumerBooking(c *gin.Context) {
	input, ok := bindJSON[openapi.ConsumerBookingInput](c)
	if !ok {
		return
	}
	booking, isCreated, err := s.Bookings.CreateBooking(c.Request.Context(), input)
	respondJSON(c, lo.Ternary(isCreated, http.StatusCreated, http.StatusOK), booking, err)
}

// GetConsumerBooking handles GET /consumer/bookings/{id}.
func (s *Server) GetConsumerBooking(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.GetConsumerBooking(c.Request.Context(), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}

// CancelConsumerBooking handles POST /consumer/bookings/{id}/cancel.
func (s *Server) CancelConsumerBooking(c *gin.Context, bookingID uuid.UUID) {
	booking, err := s.Bookings.CancelConsumerBooking(c.Request.Context(), bookingID)
	respondJSON(c, http.StatusOK, booking, err)
}
