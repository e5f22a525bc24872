package session

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// LockSessions returns the sessions that match condition, locked. Call it before locking any of their bookings.
func LockSessions(tx *database.Tx, condition string, arguments ...any) ([]model.Session, error) {
	var sessions []model.Session
	err := tx.LockRows().Where(condition, arguments...).Find(&sessions).Error
	return sessions, err
}

// CancelSessions cancels the locked sessions and their pending and confirmed bookings. It posts message,
// unless it is empty, to each booking's thread. The caller has checked that no session has ended.
func CancelSessions(tx *database.Tx, sessions []model.Session, message string) error {
	bookings, err := booking.LockBookings(tx, "session_id = ANY(?) AND status IN ('pending', 'confirmed')", getSessionIDs(sessions))
	if err != nil {
		return err
	}
	transition := booking.Transition{Status: openapi.BookingStatusCancelledByPartner, Actor: openapi.ActorPartner, Message: message}
	if err := booking.ApplyTransition(tx, bookings, transition); err != nil {
		return err
	}
	return updateSessions(tx, sessions, "status", openapi.SessionStatusCancelled)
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
