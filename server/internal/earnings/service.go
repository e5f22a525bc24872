// Package earnings reports a partner's income from the monthly_totals table and exports its bookings as CSV.
package earnings

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const historyMonthCount = 6

// Service reads earnings.
type Service struct {
	Store *database.Store
}

// GetEarnings returns the partner's figures for month, given as YYYY-MM.
func (s *Service) GetEarnings(ctx context.Context, partnerID uuid.UUID, month string) (openapi.Earnings, error) {
	selectedMonth, _, err := localtime.ParseMonth(month)
	if err != nil {
		return openapi.Earnings{}, err
	}
	db := s.Store.NewQuery(ctx)
	partner, err := database.TakeRow[model.Partner](db.Where("id = ?", partnerID), "partner")
	if err != nil {
		return openapi.Earnings{}, err
	}
	location, err := localtime.LoadLocation(partner.Timezone)
	if err != nil {
		return openapi.Earnings{}, err
	}
	historyMonths := listHistoryMonths(selectedMonth, truncateToMonth(s.Store.GetNow().In(location)))
	totals, err := listStatusTotals(db, partner, historyMonths[0], historyMonths[historyMonthCount-1])
	if err != nil {
		return openapi.Earnings{}, err
	}
	offerings, err := listOfferingTotals(db, partner, selectedMonth)
	if err != nil {
		return openapi.Earnings{}, err
	}
	return openapi.Earnings{
		Month:     month,
		Totals:    filterTotals(totals, selectedMonth, openapi.BookingStatusCompleted),
		Upcoming:  filterTotals(totals, selectedMonth, openapi.BookingStatusConfirmed),
		NoShows:   filterTotals(totals, selectedMonth, openapi.BookingStatusNoShow),
		Offerings: offerings,
		History: lo.Map(historyMonths, func(historyMonth time.Time, _ int) openapi.MonthTotals {
			return openapi.MonthTotals{
				Month:  historyMonth.Format(localtime.MonthLayout),
				Totals: filterTotals(totals, historyMonth, openapi.BookingStatusCompleted),
			}
		}),
	}, nil
}

// listHistoryMonths returns the block that contains selectedMonth, oldest first. Blocks are aligned to
// end at currentMonth, so the chart does not shift when one of its bars is selected.
func listHistoryMonths(selectedMonth, currentMonth time.Time) []time.Time {
	monthOffset := (selectedMonth.Year()-currentMonth.Year())*12 + int(selectedMonth.Month()-currentMonth.Month())
	blockIndex := int(math.Ceil(float64(monthOffset) / historyMonthCount))
	firstMonth := currentMonth.AddDate(0, (blockIndex-1)*historyMonthCount+1, 0)
	return lo.Times(historyMonthCount, func(index int) time.Time { return firstMonth.AddDate(0, index, 0) })
}
