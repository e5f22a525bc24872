// Package notification tells travelers and partners what changed.
package notification

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// NotifyTravelers queues one notification per booking for the consumer backend.
func NotifyTravelers(tx *database.Tx, notificationType openapi.TravelerNotificationType, bookings []model.Booking) error {
	return tx.Create(lo.Map(bookings, func(booking model.Booking, _ int) model.TravelerNotification {
		return NewTravelerNotification(notificationType, &booking)
	})).Error
}

// NewTravelerNotification returns the outbox row that notifies booking's traveler.
func NewTravelerNotification(notificationType openapi.TravelerNotificationType, booking *model.Booking) model.TravelerNotification {
	return model.TravelerNotification{ID: model.NewID(), Type: notificationType, BookingID: booking.ID, TravelerID: booking.TravelerID}
}

// NotifyPartner sends content to the partner's running apps and, except for chat messages, queues it as
// an e-mail. The partner's toggle governs both channels.
func NotifyPartner(tx *database.Tx, partnerID uuid.UUID, content openapi.PartnerNotification) error {
	partner, err := database.TakeRow[model.Partner](tx.Where("id = ?", partnerID), "partner")
	if err != nil || !IsEnabled(partner, content.Type) {
		return err
	}
	tx.Emit(partnerID, event.NotificationNew, content)
	if content.Type == openapi.PartnerNotificationTypeMessageReceived {
		return nil
	}
	return tx.Create(&model.QueuedEmail{
		ID:            model.NewID(),
		UserID:        *partner.AuthUserID,
		Kind:          string(content.Type),
		BookingID:     content.BookingID,
		SettlementID:  content.SettlementID,
		NextAttemptAt: tx.Now,
	}).Error
}

// IsEnabled reports whether partner receives notifications of notificationType.
func IsEnabled(partner model.Partner, notificationType openapi.PartnerNotificationType) bool {
	if partner.AuthUserID == nil {
		return false
	}
	switch notificationType {
	case openapi.PartnerNotificationTypeBookingRequested, openapi.PartnerNotificationTypeBookingConfirmed:
		return partner.NotifyNewBookings
	case openapi.PartnerNotificationTypeRequestExpiring:
		return partner.NotifyExpiringRequests
	case openapi.PartnerNotificationTypeBookingCancelled:
		return partner.NotifyCancellations
	case openapi.PartnerNotificationTypeMessageReceived:
		return partner.NotifyMessages
	case openapi.PartnerNotificationTypeSettlementFailed:
		return partner.NotifySettlements
	default:
		return false
	}
}
