package booking

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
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
	isAnswerable := gorm.Expr("bookings.status = 'pending' AND bookings.response_deadline_at > ?", now)
	count := db.Table("bookings").Select("count(*)").Where("partner_id = ?", partnerID).Where(isAnswerable)
	query := selectBookingRows(db, partnerID).Where(isAnswerable).Order("bookings.response_deadline_at, bookings.id")
	return summarizeBookings(query.Limit(pendingSummarySize), count, now)
}

// SummarizeFutureConfirmedBookings returns the confirmed bookings that have not ended, earliest first.
func SummarizeFutureConfirmedBookings(db *gorm.DB, partnerID uuid.UUID, now time.Time) (Summary, error) {
	// A large partner has tens of thousands of these, but few confirmed bookings that have ended.
	count := db.Raw(`
		SELECT sum(booking_count) - (
			SELECT count(*) FROM bookings WHERE partner_id = ? AND status = 'confirmed' AND starts_at <= ? AND ends_at <= ?)
		FROM monthly_totals WHERE partner_id = ? AND status = 'confirmed'`, partnerID, now, now, partnerID)
	query := selectBookingRows(db, partnerID).Where("bookings.status = 'confirmed' AND bookings.ends_at > ?", now)
	return summarizeBookings(query.Order("bookings.starts_at, bookings.id").Limit(futureSummarySize), count, now)
}

// summarizeBookings reads the rows of query and the scalar subquery count in one statement.
func summarizeBookings(query, count *gorm.DB, now time.Time) (Summary, error) {
	type summaryRow struct {
		Booking      bookingRow `gorm:"embedded"`
		BookingCount int
	}
	rows, err := database.FindRows[summaryRow](query.Select(bookingRowColumns+", (?)::bigint AS booking_count", count))
	bookings := lo.Map(rows, func(row summaryRow, _ int) openapi.Booking { return newBookingView(&row.Booking, now) })
	return Summary{BookingCount: lo.FirstOrEmpty(rows).BookingCount, Bookings: bookings}, err
}
