package booking

import (
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
)

func notifyPartner(tx *database.Tx, notificationType openapi.PartnerNotificationType, booking *model.Booking, offeringTitle string) error {
	return notification.NotifyPartner(tx, booking.PartnerID, openapi.PartnerNotification{
		Type:              notificationType,
		BookingID:         &booking.ID,
		TravelerFirstName: &booking.TravelerFirstName,
		OfferingTitle:     &offeringTitle,
		Participants:      &booking.Participants,
	})
}

func notifyPartnerOfBookings(tx *database.Tx, notificationType openapi.PartnerNotificationType, bookings []model.Booking) error {
	for _, booking := range bookings {
		offering, err := database.TakeRow[model.Offering](tx.Select("title").Where("id = ?", booking.OfferingID), "offering")
		if err != nil {
			return err
		}
		if err := notifyPartner(tx, notificationType, &booking, offering.Title); err != nil {
			return err
		}
	}
	return nil
}

func newUpdatedPayload(booking *model.Booking) openapi.BookingUpdatedEvent {
	return openapi.BookingUpdatedEvent{BookingID: booking.ID, SessionID: booking.SessionID}
}
