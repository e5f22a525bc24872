// Package earnings reports a partner's income from the monthly_totals table and exports its bookings as CSV.
package earnings

import "daymark/server/internal/database"

// Service reads earnings.
type Service struct {
	Store *database.Store
}
