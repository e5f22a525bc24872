// Package httpapi maps HTTP requests to service calls. Each resource has one handler file.
package httpapi

import (
	"log/slog"

	"daymark/server/internal/auth"
	"daymark/server/internal/booking"
	"daymark/server/internal/calendar"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/home"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// Server implements the Gin interface that is generated from openapi.yaml.
type Server struct {
	// Operations without a handler answer 500.
	openapi.ServerInterface

	Config   config.Config
	Logger   *slog.Logger
	Store    *database.Store
	Auth     *auth.Service
	Bookings *booking.Service
	Sessions *session.Service
	Calendar *calendar.Service
	Home     *home.Service
}
