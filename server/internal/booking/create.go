package booking

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// CreateBooking stores a paid booking. When input.ID exists already it returns that booking, and
// isCreated is false.
func (s *Service) CreateBooking(ctx context.Context, input openapi.ConsumerBookingInput) (view openapi.ConsumerBooking, isCreated bool, err error) {
	var booking model.Booking
	err = s.Store.Transact(ctx, func(tx *database.Tx) (err error) {
		booking, err = createBooking(tx, input)
		return err
	})
	if err == nil || database.IsUnavailable(err) {
		return newConsumerView(&booking), err == nil, err
	}
	// A retry fails on the primary key, or on whatever has changed since the first request. Reading the
	// id only after the failure also covers a retry that ran in parallel with that request.
	view, lookupErr := s.GetConsumerBooking(ctx, input.ID)
	switch {
	case database.IsUnavailable(lookupErr):
		return view, false, lookupErr
	case lookupErr != nil:
		return view, false, err
	case view.SessionID != input.SessionID || view.TravelerID != input.TravelerID:
		return openapi.ConsumerBooking{}, false,
			apperror.New(openapi.ErrorCodeIDConflict, "id %s belongs to a booking with another sessionId or travelerId", input.ID)
	default:
		return view, false, nil
	}
}

func createBooking(tx *database.Tx, input openapi.ConsumerBookingInput) (model.Booking, error) {
	offering, err := lockOfferingForShare(tx, input.SessionID)
	if err != nil {
		return model.Booking{}, err
	}
	session, err := loadAvailableSession(tx, input.SessionID, input.Participants)
	if err != nil {
		return model.Booking{}, err
	}
	if err := checkOfferingTerms(&offering, input); err != nil {
		return model.Booking{}, err
	}
	booking := newBooking(tx, &offering, &session, input)
	notificationType := lo.Ternary(offering.InstantConfirmation,
		openapi.PartnerNotificationTypeBookingConfirmed, openapi.PartnerNotificationTypeBookingRequested)
	// insertBooking comes last, because it locks the session until the commit.
	if err := notifyPartner(tx, notificationType, &booking, offering.Title); err != nil {
		return model.Booking{}, err
	}
	return booking, insertBooking(tx, &booking)
}

func checkOfferingTerms(offering *model.Offering, input openapi.ConsumerBookingInput) error {
	expectedTotalMinor := offering.PriceMinor * int64(input.Participants)
	switch {
	case input.Participants < offering.MinGroup:
		return newBoundError("participants", openapi.FieldErrorCodeTooSmall, "is less than minGroup", int64(offering.MinGroup))
	case input.Participants > offering.MaxGroup:
		return newBoundError("participants", openapi.FieldErrorCodeTooLarge, "exceeds maxGroup", int64(offering.MaxGroup))
	case input.Currency != offering.Currency || input.TotalMinor != expectedTotalMinor:
		return apperror.New(openapi.ErrorCodePriceMismatch, "totalMinor %d %s differs from priceMinor × participants, %d %s",
			input.TotalMinor, input.Currency, expectedTotalMinor, offering.Currency)
	case *input.FeeMinor > input.TotalMinor:
		return newBoundError("feeMinor", openapi.FieldErrorCodeTooLarge, "exceeds totalMinor", input.TotalMinor)
	default:
		return nil
	}
}

func newBoundError(field string, code openapi.FieldErrorCode, violation string, limit int64) error {
	return apperror.NewValidation(fmt.Sprintf("%s %s %d", field, violation, limit), openapi.FieldError{Field: field, Code: code, Limit: &limit})
}

func newBooking(tx *database.Tx, offering *model.Offering, session *model.Session, input openapi.ConsumerBookingInput) model.Booking {
	booking := model.Booking{
		ID:                 input.ID,
		Reference:          generateCode(referenceLength),
		SessionID:          session.ID,
		OfferingID:         offering.ID,
		PartnerID:          offering.PartnerID,
		ThreadID:           model.NewID(),
		TravelerID:         input.TravelerID,
		TravelerFirstName:  input.TravelerFirstName,
		Participants:       input.Participants,
		ParticipantNames:   lo.CoalesceSliceOrEmpty(input.ParticipantNames),
		Currency:           offering.Currency,
		UnitPriceMinor:     offering.PriceMinor,
		TotalMinor:         input.TotalMinor,
		FeeMinor:           *input.FeeMinor,
		CancelPolicy:       offering.CancelPolicy,
		Status:             lo.Ternary(offering.InstantConfirmation, openapi.BookingStatusConfirmed, openapi.BookingStatusPending),
		StartsAt:           session.StartsAt,
		EndsAt:             session.EndsAt,
		LocalDate:          session.LocalDate,
		ResponseDeadlineAt: lo.Earliest(tx.Now.Add(responsePeriod), session.StartsAt),
		QRToken:            generateCode(qrTokenLength),
		CreatedAt:          tx.Now,
	}
	booking.SearchText = BuildSearchText(&booking)
	return booking
}
