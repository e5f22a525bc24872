// Package booking owns bookings: their statuses, the seats that they hold, and check-in.
package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// Service reads and changes bookings.
type Service struct {
	Store *database.Store
}

// GetBooking returns one of the partner's bookings with its activity.
func (s *Service) GetBooking(ctx context.Context, partnerID, bookingID uuid.UUID) (openapi.Booking, error) {
	db := s.Store.NewQuery(ctx)
	row, err := database.TakeRow[bookingRow](selectBookingRows(db, partnerID).Where("bookings.id = ?", bookingID), "booking")
	if err != nil {
		return openapi.Booking{}, err
	}
	var entries []model.BookingEvent
	if err := db.Where("booking_id = ?", bookingID).Order("id DESC").Find(&entries).Error; err != nil {
		return openapi.Booking{}, err
	}
	view := newBookingView(&row, s.Store.GetNow())
	view.Activity = new(lo.Map(entries, func(entry model.BookingEvent, _ int) openapi.BookingEvent {
		return openapi.BookingEvent{Type: entry.Type, Actor: entry.Actor, CheckInMethod: entry.CheckInMethod, CreatedAt: entry.CreatedAt}
	}))
	return view, nil
}
