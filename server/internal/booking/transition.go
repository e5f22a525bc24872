package booking

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/chat"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
)

// Transition is a change of status.
type Transition struct {
	Status openapi.BookingStatus
	Actor  openapi.Actor
	// DeclineReason is the partner's text; DeclineCode is the system's reason.
	DeclineReason *string
	DeclineCode   *openapi.DeclineCode
	// Message is posted to the thread before a cancellation closes it.
	Message string
}

// NewSystemDecline returns the transition by which the system declines a pending booking.
func NewSystemDecline(code openapi.DeclineCode) Transition {
	return Transition{
		Status: openapi.BookingStatusDeclined, Actor: openapi.ActorSystem, DeclineReason: new(string(code)), DeclineCode: &code,
	}
}

// LockBookings locks the sessions of the bookings that match condition, then returns those bookings,
// locked and read again.
func LockBookings(tx *database.Tx, condition string, arguments ...any) ([]model.Booking, error) {
	var sessionIDs []uuid.UUID
	err := tx.LockRows().Model(&model.Session{}).
		Where("id IN (?)", tx.Model(&model.Booking{}).Select("session_id").Where(condition, arguments...)).
		Pluck("id", &sessionIDs).Error
	if err != nil || len(sessionIDs) == 0 {
		return nil, err
	}
	var bookings []model.Booking
	err = tx.LockRows().Where("session_id = ANY(?)", database.UUIDArray(sessionIDs)).Where(condition, arguments...).Find(&bookings).Error
	return bookings, err
}

// lockBooking is LockBookings for a condition that matches one booking at most.
func lockBooking(tx *database.Tx, condition string, arguments ...any) (model.Booking, error) {
	bookings, err := LockBookings(tx, condition, arguments...)
	if err == nil && len(bookings) == 0 {
		err = apperror.NewNotFound("booking")
	}
	return lo.FirstOrEmpty(bookings), err
}

// ApplyTransition is the only writer of an existing booking's status. The caller has locked bookings
// with LockBookings and has checked that each may make the transition.
func ApplyTransition(tx *database.Tx, bookings []model.Booking, transition Transition) error {
	if len(bookings) == 0 {
		return nil
	}
	bookingIDs := getBookingIDs(bookings)
	err := tx.Model(&model.Booking{}).Where("id = ANY(?)", bookingIDs).Updates(map[string]any{
		"status": transition.Status, "decline_reason": transition.DeclineReason, "decline_code": transition.DeclineCode,
	}).Error
	if err != nil {
		return err
	}
	if !holdsSeats(transition.Status) {
		if err := releaseSeats(tx, bookingIDs); err != nil {
			return err
		}
	}
	if transition.Status == openapi.BookingStatusCancelledByPartner || transition.Status == openapi.BookingStatusCancelledByTraveler {
		if err := chat.CloseCancelledThreads(tx, bookingIDs, transition.Message); err != nil {
			return err
		}
	}
	// The activity and notification types of a transition are named after its status.
	if err := recordActivity(tx, bookings, model.BookingEvent{Type: openapi.BookingEventType(transition.Status), Actor: transition.Actor}); err != nil {
		return err
	}
	return notification.NotifyTravelers(tx, openapi.TravelerNotificationType("booking_"+transition.Status), bookings)
}

func getBookingIDs(bookings []model.Booking) database.UUIDArray {
	return lo.Map(bookings, func(booking model.Booking, _ int) uuid.UUID { return booking.ID })
}

func releaseSeats(tx *database.Tx, bookingIDs database.UUIDArray) error {
	return tx.Exec(`
		UPDATE sessions SET booked_count = booked_count - released.seat_count
		FROM (
			SELECT session_id, sum(participants) AS seat_count FROM bookings WHERE id = ANY(?) GROUP BY session_id
		) released
		WHERE sessions.id = released.session_id`, bookingIDs).Error
}

// recordActivity stores a copy of entry for each booking and tells the partner's phones.
func recordActivity(tx *database.Tx, bookings []model.Booking, entry model.BookingEvent) error {
	entries := make([]model.BookingEvent, len(bookings))
	for index, booking := range bookings {
		entry.BookingID = booking.ID
		entries[index] = entry
		tx.Emit(booking.PartnerID, event.BookingUpdated, newUpdatedPayload(&booking))
	}
	return tx.Create(entries).Error
}
