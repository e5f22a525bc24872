// Package httpapi maps HTTP requests to service calls. Each resource has one handler file.
package httpapi

import (
	"log/slog"

	"daymark/server/internal/account"
	"daymark/server/internal/auth"
	"daymark/server/internal/booking"
	"daymark/server/internal/calendar"
	"daymark/server/internal/chat"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/earnings"
	"daymark/server/internal/home"
	"daymark/server/internal/mail"
	"daymark/server/internal/metrics"
	"daymark/server/internal/notification"
	"daymark/server/internal/offering"
	"daymark/server/internal/partner"
	"daymark/server/internal/photo"
	"daymark/server/internal/session"
	"daymark/server/internal/settlement"
)

// Server implements the Gin interface that is generated from openapi.yaml.
type Server struct {
	Config               config.Config
	Logger               *slog.Logger
	Metrics              *metrics.Registry
	Store                *database.Store
	Auth                 *auth.Service
	RateLimiter          *auth.RateLimiter
	Accounts             *account.Service
	Partners             *partner.Service
	Mail                 *mail.Service
	NotificationSettings *notification.SettingsService
	TravelerOutbox       *notification.TravelerOutbox
	Bookings             *booking.Service
	Chat                 *chat.Service
	Offerings            *offering.Service
	Photos               *photo.Store
	Sessions             *session.Service
	Calendar             *calendar.Service
	Home                 *home.Service
	Earnings             *earnings.Service
	Settlements          *settlement.Service
}
