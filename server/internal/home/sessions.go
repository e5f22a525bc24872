package home

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// uncheckedWindow is how long after its end a session with unchecked bookings stays on Home.
const uncheckedWindow = 48 * time.Hour

// sessionSections are the parts of Home that show sessions. A session may be in more than one.
type sessionSections struct {
	today     []openapi.Session
	next      *openapi.Session
	unchecked []openapi.Session
}

// loadSessionSections reads all sections in one query. timezones are those of the partner's offerings.
func loadSessionSections(db *gorm.DB, partnerID uuid.UUID, timezones []string, now time.Time) (sessionSections, error) {
	// The dates are computed here because PostgreSQL may not know every zone name that Go accepts.
	todayByTimezone := map[string]time.Time{}
	for _, timezone := range timezones {
		location, err := localtime.LoadLocation(timezone)
		if err != nil {
			return sessionSections{}, err
		}
		todayByTimezone[timezone] = localtime.GetDate(now, location)
	}
	views, err := session.FindViews(db, db.Raw("(?) UNION (?) UNION (?)",
		selectTodaySessions(db, partnerID, todayByTimezone),
		selectVisibleSessions(db, partnerID).Where("sessions.starts_at > ?", now).Order("sessions.starts_at, sessions.id").Limit(1),
		selectRecentlyEndedSessions(db, partnerID, now),
	), now)
	if err != nil {
		return sessionSections{}, err
	}
	return splitSections(views, todayByTimezone, now), nil
}

func splitSections(views []openapi.Session, todayByTimezone map[string]time.Time, now time.Time) sessionSections {
	sections := sessionSections{
		today: lo.Filter(views, func(view openapi.Session, _ int) bool {
			return view.LocalDate.Equal(todayByTimezone[view.Timezone])
		}),
		unchecked: lo.Filter(views, func(view openapi.Session, _ int) bool {
			return !view.EndsAt.After(now) && view.UncheckedBookingCount > 0
		}),
	}
	hasSessionLeftToday := slices.ContainsFunc(sections.today, func(view openapi.Session) bool { return view.EndsAt.After(now) })
	if next, ok := lo.Find(views, func(view openapi.Session) bool { return view.StartsAt.After(now) }); ok && !hasSessionLeftToday {
		sections.next = &next
	}
	return sections
}

func selectVisibleSessions(db *gorm.DB, partnerID uuid.UUID) *gorm.DB {
	return db.Table("sessions").Select("sessions.*").
		Joins("JOIN offerings ON offerings.id = sessions.offering_id").
		Where("sessions.partner_id = ? AND sessions.status <> 'cancelled' AND offerings.status <> 'draft'", partnerID)
}

func selectTodaySessions(db *gorm.DB, partnerID uuid.UUID, todayByTimezone map[string]time.Time) *gorm.DB {
	dates := lo.Values(todayByTimezone)
	timezoneDatePairs := lo.MapToSlice(todayByTimezone, func(timezone string, date time.Time) []any { return []any{timezone, date} })
	return selectVisibleSessions(db, partnerID).
		Where("sessions.starts_at BETWEEN ? AND ?", localtime.GetEarliestInstant(lo.Earliest(dates...)), localtime.GetLatestInstant(lo.Latest(dates...))).
		Where("(offerings.timezone, sessions.local_date) IN ?", timezoneDatePairs)
}

func selectRecentlyEndedSessions(db *gorm.DB, partnerID uuid.UUID, now time.Time) *gorm.DB {
	return selectVisibleSessions(db, partnerID).
		Where("sessions.ends_at BETWEEN ? AND ? AND sessions.booked_count > 0", now.Add(-uncheckedWindow), now)
}
