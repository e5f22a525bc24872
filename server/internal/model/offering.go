package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"daymark/server/internal/openapi"
)

// Offering is an experience or an event.
type Offering struct {
	ID                  uuid.UUID
	PartnerID           uuid.UUID
	Kind                openapi.OfferingKind
	Title               string
	Description         string
	Category            string
	PriceMinor          int64
	Currency            string
	MinGroup            int
	MaxGroup            int
	DurationMin         int
	Languages           pq.StringArray `gorm:"type:text[]"`
	MeetingPointLabel   string
	MeetingPointLat     *float64
	MeetingPointLng     *float64
	ThumbnailURL        *string
	CancelPolicy        openapi.CancelPolicy
	Timezone            string
	BookingCutoffMin    int
	InstantConfirmation bool
	Status              openapi.OfferingStatus
	Version             int
	CreatedAt           time.Time
	UpdatedAt           time.Time
}

// Session is one scheduled occurrence of an offering.
type Session struct {
	ID         uuid.UUID
	OfferingID uuid.UUID
	PartnerID  uuid.UUID
	StartsAt   time.Time
	EndsAt     time.Time
	// LocalDate is the start date in the offering's timezone, at midnight UTC.
	LocalDate    time.Time
	Capacity     int
	BookedCount  int
	Status       openapi.SessionStatus
	SalesStopped bool
}

// GetStatus returns the status at now, including the derived states full and completed.
func (s *Session) GetStatus(now time.Time) openapi.SessionStatus {
	switch {
	case s.Status != openapi.SessionStatusOpen:
		return s.Status
	case !now.Before(s.EndsAt):
		return openapi.SessionStatusCompleted
	case s.BookedCount == s.Capacity:
		return openapi.SessionStatusFull
	default:
		return openapi.SessionStatusOpen
	}
}
