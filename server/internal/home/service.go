// Package home assembles the Home screen from the other packages' views.
package home

import "daymark/server/internal/database"

// Service reads Home.
type Service struct {
	Store *database.Store
}
