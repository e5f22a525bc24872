package account

import (
	"bufio"
	"context"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ExportAccount streams all data of the account as one JSON object.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	account, err := s.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	writer := &exportWriter{output: bufio.NewWriter(output)}
	writer.writeText("{")
	writer.writeMember("exportedAt", s.Store.GetNow())
	writer.writeMember("account", account)
	if account.Profile != nil {
		if err := s.writeSettings(ctx, writer, account.Profile.ID); err != nil {
			return err
		}
		writeTables(writer, s.Store.NewQuery(ctx), account.Profile.ID)
	}
	writer.writeText("}")
	if writer.err != nil {
		return writer.err
	}
	return writer.output.Flush()
}

func (s *Service) writeSettings(ctx context.Context, writer *exportWriter, partnerID uuid.UUID) error {
	settings, err := s.NotificationSettings.GetSettings(ctx, partnerID)
	if err != nil {
		return err
	}
	feed, err := s.Calendar.GetFeed(ctx, partnerID)
	if err != nil {
		return err
	}
	writer.writeMember("notificationSettings", settings)
	writer.writeMember("calendarFeed", feed)
	return nil
}

func writeTables(writer *exportWriter, db *gorm.DB, partnerID uuid.UUID) {
	listIDs := func(table, order string) []uuid.UUID {
		return writer.listIDs(db.Table(table).Where("partner_id = ?", partnerID).Order(order))
	}
	partnerIDs := []uuid.UUID{partnerID}
	offeringIDs := listIDs("offerings", "created_at")
	sessionIDs := listIDs("sessions", "starts_at")
	bookingIDs := listIDs("bookings", "starts_at")
	threadIDs := listIDs("chat_threads", "id")
	settlements := db.Table("settlements").Select("*, period_start::text AS period_start_date, period_end::text AS period_end_date")

	writeRows[exportedDevice](writer, "devices", db.Table("device_tokens"), "partner_id", partnerIDs)
	writeRows[exportedSavedReply](writer, "savedReplies", db.Table("saved_replies").Order("sequence"), "partner_id", partnerIDs)
	writeRows[exportedOffering](writer, "offerings", db.Table("offerings").Order("created_at"), "id", offeringIDs)
	writeRows[exportedPhoto](writer, "photos", db.Table("offering_photos").Order("offering_id, position"), "offering_id", offeringIDs)
	writeRows[exportedSession](writer, "sessions", db.Table("sessions").Order("starts_at"), "id", sessionIDs)
	writeRows[exportedBooking](writer, "bookings", db.Table("bookings").Order("starts_at"), "id", bookingIDs)
	writeRows[exportedBookingEvent](writer, "bookingActivity", db.Table("booking_events").Order("booking_id, id"), "booking_id", bookingIDs)
	writeRows[exportedThread](writer, "threads", db.Table("chat_threads").Order("id"), "id", threadIDs)
	writeRows[exportedMessage](writer, "messages", db.Table("messages").Order("thread_id, sequence"), "thread_id", threadIDs)
	writeRows[exportedSettlement](writer, "settlements", settlements.Order("created_at"), "partner_id", partnerIDs)
}
