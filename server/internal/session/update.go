package session

import (
	"context"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// UpdateSession changes a session's capacity, or stops or resumes its sales.
func (s *Service) UpdateSession(ctx context.Context, partnerID, sessionID uuid.UUID, patch openapi.SessionPatch) (openapi.Session, error) {
	return s.changeSession(ctx, partnerID, sessionID, func(tx *database.Tx, session model.Session) error {
		if !isEditable(&session, tx.Now) {
			return newStatusError(session.GetStatus(tx.Now))
		}
		if patch.Capacity != nil {
			if err := setCapacity(tx, []model.Session{session}, *patch.Capacity); err != nil {
				return err
			}
		}
		if patch.SalesStopped != nil {
			return updateSessions(tx, []model.Session{session}, "sales_stopped", *patch.SalesStopped)
		}
		return nil
	})
}

// CancelSession cancels a session and its bookings. Repeating it changes nothing.
func (s *Service) CancelSession(ctx context.Context, partnerID, sessionID uuid.UUID, message string) (openapi.Session, error) {
	return s.changeSession(ctx, partnerID, sessionID, func(tx *database.Tx, session model.Session) error {
		if session.Status == openapi.SessionStatusCancelled {
			return nil
		}
		if !isEditable(&session, tx.Now) {
			return newStatusError(session.GetStatus(tx.Now))
		}
		return CancelSessions(tx, []model.Session{session}, message)
	})
}

// DeleteSession deletes a session that has never had a booking.
func (s *Service) DeleteSession(ctx context.Context, partnerID, sessionID uuid.UUID) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		session, err := takeSession(tx.DB, partnerID, sessionID)
		if err != nil {
			return err
		}
		// A new booking holds the offering FOR SHARE, so none can appear between the count and the deletion.
		if _, err := booking.LockOffering(tx, partnerID, session.OfferingID); err != nil {
			return err
		}
		var bookingCount int64
		if err := tx.Model(&model.Booking{}).Where("session_id = ?", sessionID).Count(&bookingCount).Error; err != nil {
			return err
		}
		if bookingCount > 0 {
			return apperror.New(openapi.ErrorCodeSessionHasBookings, "session has %d bookings; cancel it instead", bookingCount)
		}
		emitOfferingUpdates(tx, []model.Session{session})
		return tx.Delete(&session).Error
	})
}

// changeSession passes the locked session to applyChange and returns the committed result.
func (s *Service) changeSession(
	ctx context.Context, partnerID, sessionID uuid.UUID, applyChange func(tx *database.Tx, session model.Session) error,
) (openapi.Session, error) {
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		session, err := takeSession(tx.LockRows(), partnerID, sessionID)
		if err != nil {
			return err
		}
		return applyChange(tx, session)
	})
	if err != nil {
		return openapi.Session{}, err
	}
	return s.GetSession(ctx, partnerID, sessionID)
}
