// Package model declares the GORM rows. The schema itself is in the migrations.
package model

import (
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// NewID returns a time-ordered UUID, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// User holds the credentials of an account.
type User struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// TokenFamily is the sign-in state of one device.
type TokenFamily struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Generation is the number of the newest refresh token.
	Generation int
	ExpiresAt  time.Time
}

// PasswordResetRequest records that a reset e-mail was queued.
type PasswordResetRequest struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
}

// PasswordResetCode is the SHA-256 hash of the code in a reset link.
type PasswordResetCode struct {
	CodeHash  []byte `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Partner is a business profile.
type Partner struct {
	ID                     uuid.UUID
	AuthUserID             *uuid.UUID
	BusinessName           string
	PartnerType            openapi.PartnerType
	Phone                  string
	Currency               string
	Timezone               string
	NotifyNewBookings      bool
	NotifyExpiringRequests bool
	NotifyCancellations    bool
	NotifyMessages         bool
	NotifySettlements      bool
	CreatedAt              time.Time
	DeletionRequestedAt    *time.Time
}

// DeviceToken is the push address of one signed-in device.
type DeviceToken struct {
	ID            uuid.UUID
	PartnerID     uuid.UUID
	TokenFamilyID uuid.UUID
	Token         string
	Platform      openapi.DevicePlatform
}

// EmailKindPasswordReset is the only QueuedEmail.Kind that is not a PartnerNotificationType.
const EmailKindPasswordReset = "password_reset"

// QueuedEmail is an e-mail that has not been sent yet.
type QueuedEmail struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// Kind selects the template.
	Kind          string
	BookingID     *uuid.UUID
	SettlementID  *uuid.UUID
	AttemptCount  int
	NextAttemptAt time.Time
	CreatedAt     time.Time
}
