// Package calendar shows a partner's sessions by month and as a private iCalendar feed.
package calendar

import "daymark/server/internal/database"

// Service reads the calendar and manages its feed.
type Service struct {
	Store *database.Store
	// PublicURL is the origin of feed addresses.
	PublicURL string
}
