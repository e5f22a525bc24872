package model

import (
	"time"

	"github.com/google/uuid"
)

// CalendarFeed is the secret address of a partner's iCalendar feed.
type CalendarFeed struct {
	PartnerID uuid.UUID `gorm:"primaryKey"`
	Token     string
	CreatedAt time.Time
}
