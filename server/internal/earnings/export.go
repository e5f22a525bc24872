package earnings

import (
	"bufio"
	"context"
	"encoding/csv"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/money"
	"daymark/server/internal/openapi"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var csvHeader = []string{
	"Reference", "Date", "Offering", "Traveler", "Guests", "Currency", "Gross", "Fee", "Net", "Settlement", "Settlement period",
}

type exportRow struct {
	ID                uuid.UUID
	StartsAt          time.Time
	Reference         string
	LocalDate         time.Time
	OfferingTitle     string
	TravelerFirstName string
	Participants      int
	Currency          string
	TotalMinor        int64
	FeeMinor          int64
	SettlementID      *uuid.UUID
	// SettlementPeriod is how the app names a settlement; it never shows SettlementID.
	SettlementPeriod string
}

var exportKeyset = database.Keyset[exportRow, time.Time]{
	KeyColumn: "bookings.starts_at",
	IDColumn:  "bookings.id",
	GetKey:    func(row *exportRow) (time.Time, uuid.UUID) { return row.StartsAt, row.ID },
}

// ExportMonth writes the partner's completed bookings of month, given as YYYY-MM, as CSV.
func (s *Service) ExportMonth(ctx context.Context, partnerID uuid.UUID, month string, output io.Writer) error {
	firstDate, lastDate, err := localtime.ParseMonth(month)
	if err != nil {
		return err
	}
	return WriteBookingsCSV(output, s.Store.NewQuery(ctx).
		Where("bookings.partner_id = ? AND bookings.status = ?", partnerID, openapi.BookingStatusCompleted).
		Where("bookings.starts_at BETWEEN ? AND ?", localtime.GetEarliestInstant(firstDate), localtime.GetLatestInstant(lastDate)).
		Where("bookings.local_date BETWEEN ? AND ?", firstDate, lastDate))
}

// WriteBookingsCSV writes the bookings that match the conditions of filter, in order of start time.
// It buffers the header, so output stays untouched if the first query fails.
func WriteBookingsCSV(output io.Writer, filter *gorm.DB) error {
	buffer := bufio.NewWriter(output)
	if _, err := buffer.WriteString(byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	if err := writer.Write(csvHeader); err != nil {
		return err
	}
	query := filter.Table("bookings").Joins("JOIN offerings o ON o.id = bookings.offering_id AND o.partner_id = bookings.partner_id").Select(`
		bookings.id, bookings.starts_at, bookings.reference, bookings.local_date, o.title AS offering_title,
		bookings.traveler_first_name, bookings.participants, bookings.currency, bookings.total_minor,
		bookings.fee_minor, bookings.settlement_id,
		coalesce((SELECT to_char(s.period_start, 'YYYY-MM-DD') || ' to ' || to_char(s.period_end, 'YYYY-MM-DD')
			FROM settlements s WHERE s.id = bookings.settlement_id), '') AS settlement_period`)
	if err := exportKeyset.VisitRows(query, func(row *exportRow) error { return writer.Write(formatRecord(row)) }); err != nil {
		return err
	}
	writer.Flush()
	return buffer.Flush()
}

func formatRecord(row *exportRow) []string {
	settlementID := ""
	if row.SettlementID != nil {
		settlementID = row.SettlementID.String()
	}
	return []string{
		escapeTextCell(row.Reference),
		row.LocalDate.Format(time.DateOnly),
		escapeTextCell(row.OfferingTitle),
		escapeTextCell(row.TravelerFirstName),
		strconv.Itoa(row.Participants),
		row.Currency,
		money.FormatDecimal(row.TotalMinor, row.Currency),
		money.FormatDecimal(row.FeeMinor, row.Currency),
		money.FormatDecimal(row.TotalMinor-row.FeeMinor, row.Currency),
		settlementID,
		row.SettlementPeriod,
	}
}
