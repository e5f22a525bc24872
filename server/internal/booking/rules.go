package booking

import (
	"slices"
	"time"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	// responsePeriod is how long the partner has to answer a request, unless the session starts earlier.
	responsePeriod = 24 * time.Hour
	// NoShowDelay is how long after endsAt a confirmed booking without a check-in becomes no_show.
	NoShowDelay = 2 * time.Hour
	// correctionPeriod is how long after endsAt the partner can still mark a booking completed.
	correctionPeriod = 7 * 24 * time.Hour
	// checkInWindow is how far from startsAt, in both directions and inclusive, a check-in is valid.
	checkInWindow = 2 * time.Hour
)

// CanAnswer reports whether the partner can accept or decline booking at now.
func CanAnswer(booking *model.Booking, now time.Time) bool {
	return booking.Status == openapi.BookingStatusPending && now.Before(booking.ResponseDeadlineAt)
}

// CanComplete reports whether the partner can mark booking completed at now.
func CanComplete(booking *model.Booking, now time.Time) bool {
	hasStatus := booking.Status == openapi.BookingStatusConfirmed || booking.Status == openapi.BookingStatusNoShow
	return hasStatus && !now.Before(booking.StartsAt) && !now.After(booking.EndsAt.Add(correctionPeriod))
}

func canCancelAsPartner(booking *model.Booking, now time.Time) bool {
	return booking.Status == openapi.BookingStatusConfirmed && now.Before(booking.EndsAt)
}

func canCancelAsTraveler(booking *model.Booking, now time.Time) bool {
	hasStatus := booking.Status == openapi.BookingStatusPending || booking.Status == openapi.BookingStatusConfirmed
	return hasStatus && booking.CheckedInAt == nil && now.Before(booking.StartsAt)
}

func canCheckIn(booking *model.Booking, now time.Time) bool {
	return booking.Status == openapi.BookingStatusConfirmed && booking.CheckedInAt == nil &&
		now.Sub(booking.StartsAt).Abs() <= checkInWindow
}

// canUndoCheckIn ends at endsAt, when a checked-in booking is due to become completed.
func canUndoCheckIn(booking *model.Booking, now time.Time) bool {
	return booking.Status == openapi.BookingStatusConfirmed && booking.CheckedInAt != nil && now.Before(booking.EndsAt)
}

func canSetArrivedCount(booking *model.Booking, _ time.Time) bool {
	return booking.CheckedInAt != nil && holdsSeats(booking.Status)
}

func holdsSeats(status openapi.BookingStatus) bool {
	return slices.Contains(model.SeatHoldingStatuses, status)
}

var partnerActions = []struct {
	name      openapi.BookingAction
	isAllowed func(booking *model.Booking, now time.Time) bool
}{
	{openapi.BookingActionAccept, CanAnswer},
	{openapi.BookingActionDecline, CanAnswer},
	{openapi.BookingActionCancel, canCancelAsPartner},
	{openapi.BookingActionComplete, CanComplete},
	{openapi.BookingActionCheckIn, canCheckIn},
	{openapi.BookingActionUndoCheckIn, canUndoCheckIn},
	{openapi.BookingActionSetArrivedCount, canSetArrivedCount},
}

func listAllowedActions(booking *model.Booking, now time.Time) []openapi.BookingAction {
	allowedActions := []openapi.BookingAction{}
	for _, action := range partnerActions {
		if action.isAllowed(booking, now) {
			allowedActions = append(allowedActions, action.name)
		}
	}
	return allowedActions
}
