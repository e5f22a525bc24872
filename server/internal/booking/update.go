package booking

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// UndoCheckIn removes a booking's check-in. A booking without one is returned unchanged.
func (s *Service) UndoCheckIn(ctx context.Context, partnerID, bookingID uuid.UUID) (openapi.Booking, error) {
	return s.changeBooking(ctx, partnerID, bookingID, func(tx *database.Tx, booking *model.Booking) error {
		if booking.CheckedInAt == nil {
			return nil
		}
		if !canUndoCheckIn(booking, tx.Now) {
			return apperror.New(openapi.ErrorCodeInvalidTransition, "undoing a check-in requires status confirmed and a time before endsAt")
		}
		err := tx.Model(booking).Updates(map[string]any{"checked_in_at": nil, "check_in_attempt_id": nil, "arrived_count": nil}).Error
		if err != nil {
			return err
		}
		return recordActivity(tx, []model.Booking{*booking}, model.BookingEvent{Type: openapi.BookingEventTypeCheckInUndone, Actor: openapi.ActorPartner})
	})
}

// UpdateBooking sets the fields that patch holds.
func (s *Service) UpdateBooking(ctx context.Context, partnerID, bookingID uuid.UUID, patch openapi.BookingPatch) (openapi.Booking, error) {
	return s.changeBooking(ctx, partnerID, bookingID, func(tx *database.Tx, booking *model.Booking) error {
		columns := map[string]any{}
		if patch.Note != nil {
			columns["note"] = *patch.Note
		}
		if patch.ArrivedCount != nil {
			if !canSetArrivedCount(booking, tx.Now) {
				return apperror.New(openapi.ErrorCodeInvalidTransition, "arrivedCount requires a checked-in booking that is not cancelled")
			}
			if *patch.ArrivedCount > booking.Participants {
				return newBoundError("arrivedCount", openapi.FieldErrorCodeTooLarge, "exceeds participants", int64(booking.Participants))
			}
			columns["arrived_count"] = *patch.ArrivedCount
		}
		if len(columns) == 0 {
			return nil
		}
		tx.Emit(booking.PartnerID, event.BookingUpdated, newUpdatedPayload(booking))
		return tx.Model(booking).Updates(columns).Error
	})
}
