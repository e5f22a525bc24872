package booking

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

var errBookingNotFound = apperror.NewNotFound("booking")

type checkInAttempt struct {
	partnerID uuid.UUID
	// condition selects the booking.
	condition clause.Expr
	method    openapi.CheckInMethod
	// id is empty when the client sent none.
	id string
}

type checkInRow struct {
	Booking    bookingRow         `gorm:"embedded"`
	Attendance openapi.Attendance `gorm:"embedded"`
}

// CheckInTicket checks in the booking that a scanned or typed code stands for. A malformed code, an
// unknown one and another partner's give the same response.
func (s *Service) CheckInTicket(ctx context.Context, partnerID uuid.UUID, input openapi.CheckInInput) (openapi.CheckInResponse, error) {
	qrToken, isValid := parseCode(input.QrToken, qrTokenLength)
	if !isValid {
		return newRejection(openapi.CheckInReasonNotFound), nil
	}
	response, err := s.checkIn(ctx, checkInAttempt{
		partnerID: partnerID, condition: gorm.Expr("bookings.qr_token = ?", qrToken),
		method: openapi.CheckInMethodQr, id: lo.FromPtr(input.AttemptID),
	})
	if errors.Is(err, errBookingNotFound) {
		return newRejection(openapi.CheckInReasonNotFound), nil
	}
	return response, err
}

// CheckInBooking checks in a booking without its code, by the rules of a scan.
func (s *Service) CheckInBooking(ctx context.Context, partnerID, bookingID uuid.UUID, input openapi.ManualCheckInInput) (openapi.CheckInResponse, error) {
	return s.checkIn(ctx, checkInAttempt{
		partnerID: partnerID, condition: gorm.Expr("bookings.id = ?", bookingID),
		method: openapi.CheckInMethodManual, id: lo.FromPtr(input.AttemptID),
	})
}

// checkIn reads, decides and writes conditionally, which takes two round trips and no transaction.
// When another request has changed the booking in between, it decides again.
func (s *Service) checkIn(ctx context.Context, attempt checkInAttempt) (openapi.CheckInResponse, error) {
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	for {
		row, err := loadCheckInRow(db, attempt)
		if err != nil {
			return openapi.CheckInResponse{}, err
		}
		booking := &row.Booking.Booking
		response := evaluateCheckIn(booking, attempt.id, now)
		if canCheckIn(booking, now) {
			isStored, err := storeCheckIn(db, booking, attempt, now)
			if err != nil {
				return openapi.CheckInResponse{}, err
			}
			if !isStored {
				continue
			}
			booking.CheckedInAt, booking.ArrivedCount = &now, &booking.Participants
			row.Attendance.ArrivedGuestCount += booking.Participants
			s.Store.Publisher.Publish([]event.Event{{PartnerID: booking.PartnerID, Name: event.BookingUpdated, Payload: newUpdatedPayload(booking)}})
		}
		response.Booking, response.Attendance = new(newBookingView(&row.Booking, now)), &row.Attendance
		return response, nil
	}
}

func loadCheckInRow(db *gorm.DB, attempt checkInAttempt) (checkInRow, error) {
	return database.TakeRowOr[checkInRow](selectBookingRows(db, attempt.partnerID).
		Select(bookingRowColumns+", attendance.*").
		Joins("CROSS JOIN LATERAL (SELECT "+model.AttendanceColumns+" FROM bookings b WHERE b.session_id = bookings.session_id) attendance").
		Where(attempt.condition), errBookingNotFound)
}

// storeCheckIn reports false when booking's status or check-in has changed since it was read.
func storeCheckIn(db *gorm.DB, booking *model.Booking, attempt checkInAttempt, now time.Time) (bool, error) {
	result := db.Exec(`
		WITH checked_in AS (
			UPDATE bookings SET checked_in_at = ?, check_in_attempt_id = ?, arrived_count = participants
			WHERE id = ? AND status = ? AND checked_in_at IS NULL
			RETURNING id, checked_in_at
		)
		INSERT INTO booking_events (booking_id, type, actor, check_in_method, created_at)
		SELECT id, ?, ?, ?, checked_in_at FROM checked_in`,
		now, lo.EmptyableToPtr(attempt.id), booking.ID, booking.Status,
		openapi.BookingEventTypeCheckedIn, openapi.ActorPartner, attempt.method)
	return result.RowsAffected > 0, result.Error
}

// evaluateCheckIn returns the result and reason of an attempt on booking. The order of the cases matters.
func evaluateCheckIn(booking *model.Booking, attemptID string, now time.Time) openapi.CheckInResponse {
	isRetry := booking.CheckInAttemptID != nil && *booking.CheckInAttemptID == attemptID
	switch {
	case booking.Status != openapi.BookingStatusConfirmed && booking.Status != openapi.BookingStatusCompleted:
		return newRejection(openapi.CheckInReasonInvalidStatus)
	case isRetry || canCheckIn(booking, now):
		return openapi.CheckInResponse{Result: openapi.CheckInResultCheckedIn}
	case booking.CheckedInAt != nil:
		return openapi.CheckInResponse{Result: openapi.CheckInResultAlreadyCheckedIn}
	case booking.Status == openapi.BookingStatusCompleted:
		return newRejection(openapi.CheckInReasonInvalidStatus)
	case now.Before(booking.StartsAt):
		return newRejection(openapi.CheckInReasonTooEarly)
	default:
		return newRejection(openapi.CheckInReasonTooLate)
	}
}

func newRejection(reason openapi.CheckInReason) openapi.CheckInResponse {
	return openapi.CheckInResponse{Result: openapi.CheckInResultRejected, Reason: &reason}
}
