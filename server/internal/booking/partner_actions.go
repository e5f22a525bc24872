package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// AcceptBooking confirms a pending booking.
func (s *Service) AcceptBooking(ctx context.Context, partnerID, bookingID uuid.UUID) (openapi.Booking, error) {
	return s.changeStatus(ctx, partnerID, bookingID, CanAnswer, Transition{Status: openapi.BookingStatusConfirmed})
}

// DeclineBooking declines a pending booking and releases its seats.
func (s *Service) DeclineBooking(ctx context.Context, partnerID, bookingID uuid.UUID, reason string) (openapi.Booking, error) {
	return s.changeStatus(ctx, partnerID, bookingID, CanAnswer, Transition{Status: openapi.BookingStatusDeclined, DeclineReason: &reason})
}

// CancelBooking cancels a confirmed booking, posts message to its thread and closes the thread.
func (s *Service) CancelBooking(ctx context.Context, partnerID, bookingID uuid.UUID, message string) (openapi.Booking, error) {
	return s.changeStatus(ctx, partnerID, bookingID, canCancelAsPartner, Transition{Status: openapi.BookingStatusCancelledByPartner, Message: message})
}

// CompleteBooking marks a confirmed or no_show booking completed.
func (s *Service) CompleteBooking(ctx context.Context, partnerID, bookingID uuid.UUID) (openapi.Booking, error) {
	return s.changeStatus(ctx, partnerID, bookingID, CanComplete, Transition{Status: openapi.BookingStatusCompleted})
}

// changeStatus applies the partner's transition. Repeating one that has succeeded changes nothing.
func (s *Service) changeStatus(
	ctx context.Context, partnerID, bookingID uuid.UUID, isAllowed func(*model.Booking, time.Time) bool, transition Transition,
) (openapi.Booking, error) {
	transition.Actor = openapi.ActorPartner
	return s.changeBooking(ctx, partnerID, bookingID, func(tx *database.Tx, booking *model.Booking) error {
		switch {
		case booking.Status == transition.Status:
			return nil
		case !isAllowed(booking, tx.Now):
			return newTransitionError(booking, transition.Status, tx.Now)
		default:
			return ApplyTransition(tx, []model.Booking{*booking}, transition)
		}
	})
}

// changeBooking locks one of the partner's bookings, calls change, and returns the committed booking.
func (s *Service) changeBooking(
	ctx context.Context, partnerID, bookingID uuid.UUID, change func(tx *database.Tx, booking *model.Booking) error,
) (openapi.Booking, error) {
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		booking, err := lockBooking(tx, "id = ? AND partner_id = ?", bookingID, partnerID)
		if err != nil {
			return err
		}
		return change(tx, &booking)
	})
	if err != nil {
		return openapi.Booking{}, err
	}
	return s.GetBooking(ctx, partnerID, bookingID)
}

func newTransitionError(booking *model.Booking, status openapi.BookingStatus, now time.Time) error {
	if booking.Status == openapi.BookingStatusPending && !CanAnswer(booking, now) {
		return apperror.New(openapi.ErrorCodeDeadlinePassed, "responseDeadlineAt %s has passed", booking.ResponseDeadlineAt.Format(time.RFC3339))
	}
	return apperror.New(openapi.ErrorCodeInvalidTransition, "booking cannot change from %s to %s at %s", booking.Status, status, now.Format(time.RFC3339))
}
