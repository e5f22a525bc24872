package booking

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// bookingRow is a booking with the offering's columns that every screen shows beside it.
type bookingRow struct {
	model.Booking
	OfferingTitle     string
	ThumbnailURL      *string
	MeetingPointLabel string
	Timezone          string
}

const bookingRowColumns = "bookings.*, o.title AS offering_title, o.thumbnail_url, o.meeting_point_label, o.timezone"

func selectBookingRows(db *gorm.DB, partnerID uuid.UUID) *gorm.DB {
	return joinOfferings(db.Table("bookings")).Where("bookings.partner_id = ?", partnerID)
}

// joinOfferings turns a query on a relation named bookings into one that returns bookingRow.
func joinOfferings(query *gorm.DB) *gorm.DB {
	return query.Select(bookingRowColumns).Joins("JOIN offerings o ON o.id = bookings.offering_id")
}

func newBookingView(row *bookingRow, now time.Time) openapi.Booking {
	return openapi.Booking{
		ID:                 row.ID,
		Reference:          row.Reference,
		SessionID:          row.SessionID,
		OfferingID:         row.OfferingID,
		PartnerID:          row.PartnerID,
		ThreadID:           row.ThreadID,
		TravelerID:         row.TravelerID,
		TravelerFirstName:  row.TravelerFirstName,
		Participants:       row.Participants,
		ParticipantNames:   row.ParticipantNames,
		Currency:           row.Currency,
		UnitPriceMinor:     row.UnitPriceMinor,
		TotalMinor:         row.TotalMinor,
		FeeMinor:           row.FeeMinor,
		CancelPolicy:       row.CancelPolicy,
		Status:             row.Status,
		DeclineReason:      row.DeclineReason,
		DeclineCode:        row.DeclineCode,
		StartsAt:           row.StartsAt,
		EndsAt:             row.EndsAt,
		LocalDate:          types.Date{Time: row.LocalDate},
		ResponseDeadlineAt: row.ResponseDeadlineAt,
		CheckedInAt:        row.CheckedInAt,
		ArrivedCount:       row.ArrivedCount,
		Note:               row.Note,
		SettlementID:       row.SettlementID,
		CreatedAt:          row.CreatedAt,
		OfferingTitle:      row.OfferingTitle,
		ThumbnailURL:       row.ThumbnailURL,
		MeetingPointLabel:  row.MeetingPointLabel,
		Timezone:           row.Timezone,
		AllowedActions:     listAllowedActions(&row.Booking, now),
	}
}

func newBookingViews(rows []bookingRow, now time.Time) []openapi.Booking {
	views := make([]openapi.Booking, len(rows))
	for index := range rows {
		views[index] = newBookingView(&rows[index], now)
	}
	return views
}
