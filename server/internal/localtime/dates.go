package localtime

import (
	"fmt"
	"time"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

// MonthLayout is the time layout of a month parameter, such as 2027-06.
const MonthLayout = "2006-01"

// ParseMonth returns the first and last date of month, as midnight UTC, or a field error for "month".
func ParseMonth(month string) (firstDate, lastDate time.Time, err error) {
	firstDate, err = time.Parse(MonthLayout, month)
	if err != nil {
		return time.Time{}, time.Time{}, apperror.NewValidation(
			fmt.Sprintf("month %q does not match YYYY-MM", month),
			openapi.FieldError{Field: "month", Code: openapi.FieldErrorCodeInvalid},
		)
	}
	return firstDate, firstDate.AddDate(0, 1, -1), nil
}

// GetEarliestInstant returns a lower bound of the instants that have the local date in any zone.
// With GetLatestInstant, it lets a filter on local_date use an index on starts_at.
func GetEarliestInstant(date time.Time) time.Time {
	return date.AddDate(0, 0, -1)
}

// GetLatestInstant returns an upper bound of the instants that have the local date in any zone.
func GetLatestInstant(date time.Time) time.Time {
	return date.AddDate(0, 0, 2)
}
