package earnings

import (
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const sumColumns = `
	sum(t.booking_count) AS booking_count, sum(t.gross_minor) AS gross_minor, sum(t.fee_minor) AS fee_minor,
	sum(t.gross_minor - t.fee_minor) AS net_minor`

// currencyOrder sorts the bound currency first and the others by code.
const currencyOrder = "t.currency <> ?, t.currency"

// statusTotal is the sum of a partner's bookings of one month, status and currency.
type statusTotal struct {
	openapi.MoneyTotal
	Month  time.Time
	Status openapi.BookingStatus
}

// ListMonthTotals returns the income per currency in the month that contains date, the profile's currency first.
func ListMonthTotals(db *gorm.DB, partner model.Partner, date time.Time) ([]openapi.MoneyTotal, error) {
	month := truncateToMonth(date)
	totals, err := listStatusTotals(db, partner, month, month)
	return filterTotals(totals, month, openapi.BookingStatusCompleted), err
}

func listStatusTotals(db *gorm.DB, partner model.Partner, firstMonth, lastMonth time.Time) ([]statusTotal, error) {
	return database.FindRows[statusTotal](selectTotals(db, partner, "t.month, t.status, t.currency").
		Where("t.month BETWEEN ? AND ?", firstMonth, lastMonth).
		Order(clause.OrderBy{Expression: gorm.Expr(currencyOrder, partner.Currency)}))
}

// listOfferingTotals returns the month's income per offering and currency, highest net first within a currency.
func listOfferingTotals(db *gorm.DB, partner model.Partner, month time.Time) ([]openapi.OfferingTotal, error) {
	return database.FindRows[openapi.OfferingTotal](selectTotals(db, partner, "t.offering_id, t.currency, o.title, o.thumbnail_url").
		Joins("JOIN offerings o ON o.id = t.offering_id AND o.partner_id = t.partner_id").
		Where("t.month = ? AND t.status = ?", month, openapi.BookingStatusCompleted).
		Order(clause.OrderBy{Expression: gorm.Expr(currencyOrder+", net_minor DESC, t.offering_id", partner.Currency)}))
}

// selectTotals sums the partner's rows of monthly_totals, aliased t, by groupColumns.
func selectTotals(db *gorm.DB, partner model.Partner, groupColumns string) *gorm.DB {
	return db.Table("monthly_totals t").Select(groupColumns+","+sumColumns).
		Where("t.partner_id = ?", partner.ID).
		Group(groupColumns).Having("sum(t.booking_count) > 0")
}

func filterTotals(totals []statusTotal, month time.Time, status openapi.BookingStatus) []openapi.MoneyTotal {
	return lo.FilterMap(totals, func(total statusTotal, _ int) (openapi.MoneyTotal, bool) {
		return total.MoneyTotal, total.Month.Equal(month) && total.Status == status
	})
}

func truncateToMonth(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), 1, 0, 0, 0, 0, time.UTC)
}
