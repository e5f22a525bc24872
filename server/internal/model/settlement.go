package model

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// SettlementRun is the back office's request to settle the bookings dated up to PeriodEnd.
type SettlementRun struct {
	ID          uuid.UUID
	PeriodStart time.Time
	PeriodEnd   time.Time
	CreatedAt   time.Time
	CompletedAt *time.Time
}

// Settlement is one payment to a partner in one currency. Its bookings refer to it by SettlementID.
type Settlement struct {
	ID            uuid.UUID
	RunID         uuid.UUID
	PartnerID     uuid.UUID
	PeriodStart   time.Time
	PeriodEnd     time.Time
	Currency      string
	GrossMinor    int64
	FeeMinor      int64
	BookingCount  int
	Status        openapi.SettlementStatus
	PaidAt        *time.Time
	FailureReason *string
	CreatedAt     time.Time
}
