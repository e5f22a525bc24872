package session

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// AcceptBookings confirms those of bookingIDs that belong to the session and can still be accepted.
func (s *Service) AcceptBookings(ctx context.Context, partnerID, sessionID uuid.UUID, bookingIDs []uuid.UUID) (openapi.BookingCount, error) {
	return s.changeBookings(ctx, partnerID, sessionID, bookingIDs, booking.CanAnswer, openapi.BookingStatusConfirmed)
}

// CompleteBookings completes those of bookingIDs that belong to the session and can still be completed.
func (s *Service) CompleteBookings(ctx context.Context, partnerID, sessionID uuid.UUID, bookingIDs []uuid.UUID) (openapi.BookingCount, error) {
	return s.changeBookings(ctx, partnerID, sessionID, bookingIDs, booking.CanComplete, openapi.BookingStatusCompleted)
}

func (s *Service) changeBookings(
	ctx context.Context, partnerID, sessionID uuid.UUID, bookingIDs database.UUIDArray,
	isAllowed func(*model.Booking, time.Time) bool, status openapi.BookingStatus,
) (openapi.BookingCount, error) {
	var result openapi.BookingCount
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		if _, err := takeSession(tx.DB, partnerID, sessionID); err != nil {
			return err
		}
		bookings, err := booking.LockBookings(tx, "session_id = ? AND id = ANY(?)", sessionID, bookingIDs)
		if err != nil {
			return err
		}
		bookings = lo.Filter(bookings, func(candidate model.Booking, _ int) bool { return isAllowed(&candidate, tx.Now) })
		result.BookingCount = len(bookings)
		return booking.ApplyTransition(tx, bookings, booking.Transition{Status: status, Actor: openapi.ActorPartner})
	})
	return result, err
}
