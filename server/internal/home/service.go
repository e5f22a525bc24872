// Package home assembles the Home screen from the other packages' views.
package home

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/booking"
	"daymark/server/internal/chat"
	"daymark/server/internal/database"
	"daymark/server/internal/earnings"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// Service reads Home.
type Service struct {
	Store *database.Store
}

type partnerRow struct {
	model.Partner
	OfferingTimezones pq.StringArray `gorm:"type:text[]"`
}

// GetHome returns all that the partner's Home screen shows.
func (s *Service) GetHome(ctx context.Context, partnerID uuid.UUID) (openapi.Home, error) {
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	partner, err := database.TakeRow[partnerRow](db.Table("partners").
		Select("*, ARRAY(SELECT DISTINCT timezone FROM offerings WHERE partner_id = partners.id) AS offering_timezones").
		Where("id = ?", partnerID), "partner")
	if err != nil {
		return openapi.Home{}, err
	}
	location, err := localtime.LoadLocation(partner.Timezone)
	if err != nil {
		return openapi.Home{}, err
	}
	today := localtime.GetDate(now, location)

	sections, err := loadSessionSections(db, partnerID, lo.Union(partner.OfferingTimezones, []string{partner.Timezone}), now)
	if err != nil {
		return openapi.Home{}, err
	}
	pending, err := booking.SummarizePendingBookings(db, partnerID, now)
	if err != nil {
		return openapi.Home{}, err
	}
	unread, err := chat.SummarizeUnreadThreads(db, partnerID, now)
	if err != nil {
		return openapi.Home{}, err
	}
	monthEarnings, err := earnings.ListMonthTotals(db, partner.Partner, today)
	if err != nil {
		return openapi.Home{}, err
	}
	unbookableOfferings, err := listUnbookableOfferings(db, partnerID, now)
	if err != nil {
		return openapi.Home{}, err
	}
	return openapi.Home{
		Today:               types.Date{Time: today},
		HasOfferings:        len(partner.OfferingTimezones) > 0,
		TodaySessions:       sections.today,
		TodayGuestCount:     lo.SumBy(sections.today, func(view openapi.Session) int { return view.ExpectedGuestCount }),
		NextSession:         sections.next,
		UncheckedSessions:   sections.unchecked,
		PendingBookingCount: pending.BookingCount,
		PendingBookings:     pending.Bookings,
		UnreadMessageCount:  unread.MessageCount,
		UnreadThreads:       unread.Threads,
		MonthEarnings:       monthEarnings,
		UnbookableOfferings: unbookableOfferings,
	}, nil
}

func listUnbookableOfferings(db *gorm.DB, partnerID uuid.UUID, now time.Time) ([]openapi.OfferingSummary, error) {
	// Unlike NOT EXISTS, which may become a hash join over all future sessions, this stops at each offering's first match.
	firstBookableSession := db.Table("sessions").Select("sessions.id").
		Where("sessions.offering_id = offerings.id").Where(model.NewBookableCondition(now)).Order("sessions.starts_at").Limit(1)
	return database.FindRows[openapi.OfferingSummary](db.Table("offerings").Select("id, title, thumbnail_url").
		Where("partner_id = ? AND status = 'published' AND (?) IS NULL", partnerID, firstBookableSession).
		Order("created_at, id"))
}
