package booking

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

const (
	pendingSummarySize = 5
	futureSummarySize  = 30
)

// Summary is the number of bookings that match a condition, and the first of them.
type Summary struct {
	BookingCount int
	Bookings     []openapi.Booking
}

// SummarizePendingBookings returns the requests that the partner can still answer, nearest deadline first.
func SummarizePendingBookings(db *gorm.DB, partnerID uuid.UUID, now time.Time) (Summary, error) {
	const condition = "bookings.status = 'pending' AND bookings.response_deadline_at > ?"
	return summarizeBookings(db, partnerID, now, condition, "bookings.response_deadline_at, bookings.id", pendingSummarySize)
}

// SummarizeFutureConfirmedBookings returns the confirmed bookings that have not ended, earliest first.
func SummarizeFutureConfirmedBookings(db *gorm.DB, partnerID uuid.UUID, now time.Time) (Summary, error) {
	const condition = "bookings.status = 'confirmed' AND bookings.ends_at > ?"
	return summarizeBookings(db, partnerID, now, condition, "bookings.starts_at, bookings.id", futureSummarySize)
}

// summarizeBookings binds now to the one parameter of condition.
func summarizeBookings(db *gorm.DB, partnerID uuid.UUID, now time.Time, condition, order string, limit int) (Summary, error) {
	rows, err := database.FindRows[bookingRow](selectBookingRows(db, partnerID).Where(condition, now).Order(order).Limit(limit))
	if err != nil {
		return Summary{}, err
	}
	bookingCount := int64(len(rows))
	if len(rows) == limit {
		if err := db.Table("bookings").Where("partner_id = ?", partnerID).Where(condition, now).Count(&bookingCount).Error; err != nil {
			return Summary{}, err
		}
	}
	return Summary{BookingCount: int(bookingCount), Bookings: newBookingViews(rows, now)}, nil
}
