package booking

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// GetConsumerBooking returns a booking with its qrToken and without the partner's note.
func (s *Service) GetConsumerBooking(ctx context.Context, bookingID uuid.UUID) (openapi.ConsumerBooking, error) {
	booking, err := database.TakeRow[model.Booking](s.Store.NewQuery(ctx).Where("id = ?", bookingID), "booking")
	return newConsumerView(&booking), err
}

// CancelConsumerBooking cancels a booking as its traveler. Repeating it changes nothing.
func (s *Service) CancelConsumerBooking(ctx context.Context, bookingID uuid.UUID) (openapi.ConsumerBooking, error) {
	transition := Transition{Status: openapi.BookingStatusCancelledByTraveler, Actor: openapi.ActorTraveler}
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		booking, err := lockBooking(tx, "id = ?", bookingID)
		switch {
		case err != nil:
			return err
		case booking.Status == transition.Status:
			return nil
		case !canCancelAsTraveler(&booking, tx.Now):
			return newTransitionError(&booking, transition.Status, tx.Now)
		}
		if err := ApplyTransition(tx, []model.Booking{booking}, transition); err != nil {
			return err
		}
		return notifyPartnerOfBookings(tx, openapi.PartnerNotificationTypeBookingCancelled, []model.Booking{booking})
	})
	if err != nil {
		return openapi.ConsumerBooking{}, err
	}
	return s.GetConsumerBooking(ctx, bookingID)
}

func newConsumerView(booking *model.Booking) openapi.ConsumerBooking {
	return openapi.ConsumerBooking{
		ID:                 booking.ID,
		Reference:          booking.Reference,
		SessionID:          booking.SessionID,
		OfferingID:         booking.OfferingID,
		PartnerID:          booking.PartnerID,
		ThreadID:           booking.ThreadID,
		TravelerID:         booking.TravelerID,
		TravelerFirstName:  booking.TravelerFirstName,
		Participants:       booking.Participants,
		ParticipantNames:   booking.ParticipantNames,
		Currency:           booking.Currency,
		UnitPriceMinor:     booking.UnitPriceMinor,
		TotalMinor:         booking.TotalMinor,
		FeeMinor:           booking.FeeMinor,
		CancelPolicy:       booking.CancelPolicy,
		Status:             booking.Status,
		DeclineReason:      booking.DeclineReason,
		DeclineCode:        booking.DeclineCode,
		StartsAt:           booking.StartsAt,
		EndsAt:             booking.EndsAt,
		ResponseDeadlineAt: booking.ResponseDeadlineAt,
		CheckedInAt:        booking.CheckedInAt,
		CreatedAt:          booking.CreatedAt,
		QrToken:            booking.QRToken,
	}
}
