package account

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"daymark/server/internal/photo"
)

// These types are the export's allowlist: a column without a field here, such as qr_token, is never exported.

type exportedDevice struct {
	ID       uuid.UUID `json:"id"`
	Token    string    `json:"token"`
	Platform string    `json:"platform"`
}

type exportedSavedReply struct {
	ID    uuid.UUID `json:"id"`
	Title string    `json:"title"`
	Text  string    `json:"text"`
}

type exportedOffering struct {
	ID                  uuid.UUID      `json:"id"`
	Kind                string         `json:"kind"`
	Title               string         `json:"title"`
	Description         string         `json:"description"`
	Category            string         `json:"category"`
	PriceMinor          int64          `json:"priceMinor"`
	Currency            string         `json:"currency"`
	MinGroup            int            `json:"minGroup"`
	MaxGroup            int            `json:"maxGroup"`
	DurationMin         int            `json:"durationMin"`
	Languages           pq.StringArray `json:"languages" gorm:"type:text[]"`
	MeetingPointLabel   string         `json:"meetingPointLabel"`
	MeetingPointLat     *float64       `json:"meetingPointLat"`
	MeetingPointLng     *float64       `json:"meetingPointLng"`
	CancelPolicy        string         `json:"cancelPolicy"`
	Timezone            string         `json:"timezone"`
	BookingCutoffMin    int            `json:"bookingCutoffMin"`
	InstantConfirmation bool           `json:"instantConfirmation"`
	Status              string         `json:"status"`
	CreatedAt           time.Time      `json:"createdAt"`
	UpdatedAt           time.Time      `json:"updatedAt"`
}

type exportedSession struct {
	ID           uuid.UUID `json:"id"`
	OfferingID   uuid.UUID `json:"offeringId"`
	StartsAt     time.Time `json:"startsAt"`
	EndsAt       time.Time `json:"endsAt"`
	Capacity     int       `json:"capacity"`
	BookedCount  int       `json:"bookedCount"`
	Status       string    `json:"status"`
	SalesStopped bool      `json:"salesStopped"`
}

type exportedBooking struct {
	ID                uuid.UUID      `json:"id"`
	Reference         string         `json:"reference"`
	SessionID         uuid.UUID      `json:"sessionId"`
	OfferingID        uuid.UUID      `json:"offeringId"`
	TravelerID        string         `json:"travelerId"`
	TravelerFirstName string         `json:"travelerFirstName"`
	Participants      int            `json:"participants"`
	ParticipantNames  pq.StringArray `json:"participantNames" gorm:"type:text[]"`
	Currency          string         `json:"currency"`
	UnitPriceMinor    int64          `json:"unitPriceMinor"`
	TotalMinor        int64          `json:"totalMinor"`
	FeeMinor          int64          `json:"feeMinor"`
	CancelPolicy      string         `json:"cancelPolicy"`
	Status            string         `json:"status"`
	DeclineReason     *string        `json:"declineReason"`
	StartsAt          time.Time      `json:"startsAt"`
	EndsAt            time.Time      `json:"endsAt"`
	CheckedInAt       *time.Time     `json:"checkedInAt"`
	ArrivedCount      *int           `json:"arrivedCount"`
	Note              string         `json:"note"`
	SettlementID      *uuid.UUID     `json:"settlementId"`
	CreatedAt         time.Time      `json:"createdAt"`
}

type exportedBookingEvent struct {
	BookingID     uuid.UUID `json:"bookingId"`
	Type          string    `json:"type"`
	Actor         string    `json:"actor"`
	CheckInMethod *string   `json:"checkInMethod"`
	CreatedAt     time.Time `json:"createdAt"`
}

type exportedThread struct {
	ID          uuid.UUID  `json:"id"`
	BookingID   uuid.UUID  `json:"bookingId"`
	ClosedAt    *time.Time `json:"closedAt"`
	CloseReason *string    `json:"closeReason"`
}

type exportedMessage struct {
	ID         uuid.UUID  `json:"id"`
	ThreadID   uuid.UUID  `json:"threadId"`
	SenderRole string     `json:"senderRole"`
	Text       string     `json:"text"`
	SentAt     time.Time  `json:"sentAt"`
	ReadAt     *time.Time `json:"readAt"`
}

type exportedSettlement struct {
	ID              uuid.UUID  `json:"id"`
	PeriodStartDate string     `json:"periodStart"`
	PeriodEndDate   string     `json:"periodEnd"`
	Currency        string     `json:"currency"`
	GrossMinor      int64      `json:"grossMinor"`
	FeeMinor        int64      `json:"feeMinor"`
	BookingCount    int        `json:"bookingCount"`
	Status          string     `json:"status"`
	PaidAt          *time.Time `json:"paidAt"`
	FailureReason   *string    `json:"failureReason"`
	CreatedAt       time.Time  `json:"createdAt"`
}

type exportedPhoto struct {
	OfferingID uuid.UUID `json:"offeringId"`
	FileKey    string    `json:"-"`
	URL        string    `json:"url" gorm:"-"`
}

// AfterFind is a GORM hook.
func (p *exportedPhoto) AfterFind(*gorm.DB) error {
	p.URL = photo.GetURL(p.FileKey)
	return nil
}
