package session

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// activeBookingCondition matches the bookings that a cancellation of the given sessions affects.
const activeBookingCondition = "session_id = ANY(?) AND status IN ('pending', 'confirmed')"

// LockSessions returns the sessions that match condition, locked. Call it before locking any of their bookings.
func LockSessions(tx *database.Tx, condition string, arguments ...any) ([]model.Session, error) {
	var sessions []model.Session
	err := tx.LockRows().Where(condition, arguments...).Find(&sessions).Error
	return sessions, err
}

// CancelSessions cancels the locked sessions and their pending and confirmed bookings. It posts message,
// unless it is empty, to each booking's thread. The caller has checked that no session has ended.
func CancelSessions(tx *database.Tx, sessions []model.Session, message string) error {
	bookings, err := booking.LockBookings(tx, activeBookingCondition, getSessionIDs(sessions))
	if err != nil {
		return err
	}
	transition := booking.Transition{Status: openapi.BookingStatusCancelledByPartner, Actor: openapi.ActorPartner, Message: message}
	if err := booking.ApplyTransition(tx, bookings, transition); err != nil {
		return err
	}
	return updateSessions(tx, sessions, "status", openapi.SessionStatusCancelled)
}

// isEditable reports whether session is neither cancelled nor over.
func isEditable(session *model.Session, now time.Time) bool {
	status := session.GetStatus(now)
	return status == openapi.SessionStatusOpen || status == openapi.SessionStatusFull
}

func setCapacity(tx *database.Tx, sessions []model.Session, capacity int) error {
	maxBookedCount := lo.Max(lo.Map(sessions, func(session model.Session, _ int) int { return session.BookedCount }))
	if capacity < maxBookedCount {
		return newCapacityError(capacity, maxBookedCount)
	}
	return updateSessions(tx, sessions, "capacity", capacity)
}

func updateSessions(tx *database.Tx, sessions []model.Session, column string, value any) error {
	emitOfferingUpdates(tx, sessions)
	return tx.Model(&model.Session{}).Where("id = ANY(?)", getSessionIDs(sessions)).Update(column, value).Error
}

func emitOfferingUpdates(tx *database.Tx, sessions []model.Session) {
	for _, session := range lo.UniqBy(sessions, func(session model.Session) uuid.UUID { return session.OfferingID }) {
		tx.Emit(session.PartnerID, event.OfferingUpdated, openapi.OfferingUpdatedEvent{OfferingID: session.OfferingID})
	}
}

func getSessionIDs(sessions []model.Session) database.UUIDArray {
	return lo.Map(sessions, func(session model.Session, _ int) uuid.UUID { return session.ID })
}
