package session

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/chat"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// sessionRow is a session with its offering's columns and the totals of its bookings.
type sessionRow struct {
	model.Session
	OfferingTitle         string
	ThumbnailURL          *string
	Timezone              string
	BookingCount          int
	ActiveBookingCount    int
	PendingBookingCount   int
	UncheckedBookingCount int
	ExpectedGuestCount    int
	ArrivedGuestCount     int
}

const bookingTotalsJoin = `CROSS JOIN LATERAL (
	SELECT count(*) AS booking_count,
		count(*) FILTER (WHERE status IN ('pending', 'confirmed')) AS active_booking_count,
		count(*) FILTER (WHERE status = 'pending') AS pending_booking_count,
		count(*) FILTER (WHERE status IN ('confirmed', 'no_show') AND checked_in_at IS NULL) AS unchecked_booking_count,
		` + model.AttendanceColumns + `
	FROM bookings WHERE bookings.session_id = sessions.id
) totals`

// FindViews returns the sessions that sessionQuery selects, by start time, in one round trip.
// sessionQuery is a subquery so that its limit applies before any booking is counted.
func FindViews(db, sessionQuery *gorm.DB, now time.Time) ([]openapi.Session, error) {
	rows, err := database.FindRows[sessionRow](db.Table("(?) AS sessions", sessionQuery).
		Select("sessions.*, offerings.title AS offering_title, offerings.thumbnail_url, offerings.timezone, totals.*").
		Joins("JOIN offerings ON offerings.id = sessions.offering_id").
		Joins(bookingTotalsJoin).
		Order("sessions.starts_at, sessions.id"))
	return lo.Map(rows, func(row sessionRow, _ int) openapi.Session { return newSessionView(&row, now) }), err
}

func loadViews(db *gorm.DB, sessions []model.Session, now time.Time) ([]openapi.Session, error) {
	return FindViews(db, db.Table("sessions").Where("id = ANY(?)", getSessionIDs(sessions)), now)
}

func newSessionView(row *sessionRow, now time.Time) openapi.Session {
	return openapi.Session{
		ID:                    row.ID,
		OfferingID:            row.OfferingID,
		StartsAt:              row.StartsAt,
		EndsAt:                row.EndsAt,
		LocalDate:             types.Date{Time: row.LocalDate},
		Capacity:              row.Capacity,
		BookedCount:           row.BookedCount,
		Status:                row.GetStatus(now),
		SalesStopped:          row.SalesStopped,
		OfferingTitle:         row.OfferingTitle,
		ThumbnailURL:          row.ThumbnailURL,
		Timezone:              row.Timezone,
		ActiveBookingCount:    row.ActiveBookingCount,
		PendingBookingCount:   row.PendingBookingCount,
		UncheckedBookingCount: row.UncheckedBookingCount,
		ExpectedGuestCount:    row.ExpectedGuestCount,
		ArrivedGuestCount:     row.ArrivedGuestCount,
		AllowedActions:        listAllowedActions(row, now),
	}
}

func listAllowedActions(row *sessionRow, now time.Time) []openapi.SessionAction {
	actions := []openapi.SessionAction{}
	if isEditable(&row.Session, now) {
		salesAction := lo.Ternary(row.SalesStopped, openapi.SessionActionResumeSales, openapi.SessionActionStopSales)
		actions = append(actions, openapi.SessionActionEditCapacity, salesAction, openapi.SessionActionCancel)
	}
	if row.BookingCount == 0 {
		actions = append(actions, openapi.SessionActionDelete)
	}
	if row.BookedCount > 0 && now.Before(row.EndsAt.Add(chat.ThreadLifetime)) {
		actions = append(actions, openapi.SessionActionMessage)
	}
	return actions
}
