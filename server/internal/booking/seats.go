package booking

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/chat"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
)

// loadAvailableSession returns the session, without a lock, if it is on sale and has seatCount free seats.
func loadAvailableSession(tx *database.Tx, sessionID uuid.UUID, seatCount int) (model.Session, error) {
	type sessionRow struct {
		model.Session
		IsOnSale bool
	}
	row, err := database.TakeRow[sessionRow](tx.Raw(`
		SELECT sessions.*, ? AS is_on_sale FROM sessions JOIN offerings ON offerings.id = sessions.offering_id
		WHERE sessions.id = ?`, model.NewOnSaleCondition(tx.Now), sessionID), "session")
	switch {
	case err != nil:
		return model.Session{}, err
	case !row.IsOnSale:
		return model.Session{}, apperror.New(openapi.ErrorCodeNotOnSale, "session %s is not on sale", sessionID)
	case row.BookedCount+seatCount > row.Capacity:
		return model.Session{}, newNoSeatsError(seatCount)
	default:
		return row.Session, nil
	}
}

// insertBooking takes booking's seats and stores it with its thread, activity and traveler notification.
//
// It is one statement, so that a busy session stays locked for this round trip and the commit only.
// The inserts are unconditional: when the UPDATE matches no row, the returned error rolls them back.
// Triggers and foreign-key checks run at the end of the statement, after the session is locked.
func insertBooking(tx *database.Tx, booking *model.Booking) error {
	notificationType := lo.Ternary(booking.Status == openapi.BookingStatusPending,
		openapi.TravelerNotificationTypeBookingRequested, openapi.TravelerNotificationTypeBookingConfirmed)
	builder := tx.Session(&gorm.Session{DryRun: true})
	result := tx.Exec(`
		WITH booking AS (?), thread AS (?), activity AS (?), notification AS (?)
		UPDATE sessions SET booked_count = booked_count + ?
		FROM offerings
		WHERE sessions.id = ? AND offerings.id = sessions.offering_id AND ? AND booked_count + ? <= capacity`,
		builder.Create(booking),
		builder.Create(new(chat.NewThread(*booking))),
		builder.Create(&model.BookingEvent{BookingID: booking.ID, Type: openapi.BookingEventTypeCreated, Actor: openapi.ActorTraveler}),
		builder.Create(new(notification.NewTravelerNotification(notificationType, booking))),
		booking.Participants, booking.SessionID, model.NewOnSaleCondition(tx.Now), booking.Participants)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		_, err := loadAvailableSession(tx, booking.SessionID, booking.Participants)
		return cmp.Or(err, newNoSeatsError(booking.Participants))
	}
	tx.Emit(booking.PartnerID, event.BookingUpdated, newUpdatedPayload(booking))
	return nil
}

func newNoSeatsError(seatCount int) error {
	return apperror.New(openapi.ErrorCodeNoSeats, "participants %d exceeds the session's free seats", seatCount)
}
