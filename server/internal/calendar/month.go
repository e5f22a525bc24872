package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// dayColumns counts each session exactly once; one that is both full and stopped counts as stopped.
const dayColumns = `local_date,
	count(*) FILTER (WHERE is_editable AND NOT sales_stopped AND booked_count < capacity) AS open_count,
	count(*) FILTER (WHERE is_editable AND NOT sales_stopped AND booked_count = capacity) AS full_count,
	count(*) FILTER (WHERE is_editable AND sales_stopped) AS stopped_count,
	count(*) FILTER (WHERE status = 'cancelled') AS cancelled_count,
	count(*) FILTER (WHERE status <> 'cancelled' AND NOT is_editable) AS completed_count,
	sum(booked_count) AS booked_count`

type dayRow struct {
	LocalDate      time.Time
	OpenCount      int
	FullCount      int
	StoppedCount   int
	CancelledCount int
	CompletedCount int
	BookedCount    int
}

// GetMonth returns the session counts of each local date of month (YYYY-MM) that has a session.
func (s *Service) GetMonth(ctx context.Context, partnerID uuid.UUID, month string) (openapi.Calendar, error) {
	firstDate, lastDate, err := localtime.ParseMonth(month)
	if err != nil {
		return openapi.Calendar{}, err
	}
	db := s.Store.NewQuery(ctx)
	sessionQuery := db.Table("sessions").
		Select("*, status = 'open' AND ends_at > ? AS is_editable", s.Store.GetNow()).Where("partner_id = ?", partnerID)
	sessionQuery, err = session.FilterByDates(sessionQuery, &types.Date{Time: firstDate}, &types.Date{Time: lastDate})
	if err != nil {
		return openapi.Calendar{}, err
	}
	var rows []dayRow
	err = db.Table("(?) AS sessions", sessionQuery).Select(dayColumns).Group("local_date").Order("local_date").Find(&rows).Error
	return openapi.Calendar{Days: lo.Map(rows, func(row dayRow, _ int) openapi.CalendarDay {
		return openapi.CalendarDay{
			Date: types.Date{Time: row.LocalDate}, OpenCount: row.OpenCount, FullCount: row.FullCount, StoppedCount: row.StoppedCount,
			CancelledCount: row.CancelledCount, CompletedCount: row.CompletedCount, BookedCount: row.BookedCount,
		}
	})}, err
}
