// Package session owns the scheduled occurrences of offerings: their creation, capacity, sales and cancellation.
package session

import "daymark/server/internal/database"

// Service reads and changes sessions.
type Service struct {
	Store *database.Store
}
