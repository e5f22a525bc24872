package calendar

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const (
	feedPastWindow   = 30 * 24 * time.Hour
	feedFutureWindow = 366 * 24 * time.Hour
	maxFeedEvents    = 5000
)

var (
	// tokenPattern is the alphabet of rand.Text. Other input may hold bytes that PostgreSQL refuses.
	tokenPattern = regexp.MustCompile(`^[A-Z2-7]+$`)
	// controlPattern matches what RFC 5545 forbids in text, and line feeds. golang-ical leaves a carriage return unescaped.
	controlPattern = regexp.MustCompile(`\p{Cc}+`)
)

type eventRow struct {
	model.Session
	Title             string
	MeetingPointLabel string
	MeetingPointLat   *float64
	MeetingPointLng   *float64
}

// RenderFeed returns the iCalendar file of the booked sessions of the partner that token identifies.
// Anyone with the address can read it, so it holds nothing about a traveler.
func (s *Service) RenderFeed(ctx context.Context, token string) (string, error) {
	if !tokenPattern.MatchString(token) {
		return "", apperror.NewNotFound("calendar feed")
	}
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	partner, err := database.TakeRow[model.Partner](
		db.Where("id = (SELECT partner_id FROM calendar_feeds WHERE token = ?) AND deletion_requested_at IS NULL", token), "calendar feed",
	)
	if err != nil {
		return "", err
	}
	var rows []eventRow
	err = db.Table("sessions").
		Select("sessions.*, o.title, o.meeting_point_label, o.meeting_point_lat, o.meeting_point_lng").
		Joins("JOIN offerings o ON o.id = sessions.offering_id").
		Where("sessions.partner_id = ? AND sessions.status <> 'cancelled' AND booked_count > 0", partner.ID).
		Where("starts_at BETWEEN ? AND ?", now.Add(-feedPastWindow), now.Add(feedFutureWindow)).
		Order("starts_at, sessions.id").Limit(maxFeedEvents).Find(&rows).Error
	if err != nil {
		return "", err
	}

	file := ics.NewCalendarFor("Daymark")
	file.SetMethod(ics.MethodPublish)
	file.SetName(replaceControlCharacters(partner.BusinessName))
	for _, row := range rows {
		file.AddVEvent(newEvent(row, now))
	}
	return file.Serialize(ics.WithNewLineWindows), nil
}

func newEvent(row eventRow, now time.Time) *ics.VEvent {
	event := ics.NewEvent(row.ID.String())
	event.SetDtStampTime(now)
	event.SetStartAt(row.StartsAt)
	event.SetEndAt(row.EndsAt)
	guestNoun := lo.Ternary(row.BookedCount == 1, "guest", "guests")
	event.SetSummary(fmt.Sprintf("%s (%d %s)", replaceControlCharacters(row.Title), row.BookedCount, guestNoun))
	event.SetDescription(fmt.Sprintf("%d of %d booked", row.BookedCount, row.Capacity))
	event.SetLocation(replaceControlCharacters(row.MeetingPointLabel))
	if row.MeetingPointLat != nil && row.MeetingPointLng != nil {
		// The library's default formatting writes an exponent for values near 0, which RFC 5545 does not allow.
		event.SetGeo(strconv.FormatFloat(*row.MeetingPointLat, 'f', -1, 64), strconv.FormatFloat(*row.MeetingPointLng, 'f', -1, 64))
	}
	return event
}

func replaceControlCharacters(text string) string {
	return controlPattern.ReplaceAllString(text, " ")
}
