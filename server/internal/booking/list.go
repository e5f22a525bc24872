package booking

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
)

var tabStatuses = map[openapi.BookingTab][]openapi.BookingStatus{
	openapi.BookingTabPending:   {openapi.BookingStatusPending},
	openapi.BookingTabConfirmed: {openapi.BookingStatusConfirmed},
	openapi.BookingTabPast:      {openapi.BookingStatusCompleted, openapi.BookingStatusNoShow},
	openapi.BookingTabCancelled: {
		openapi.BookingStatusDeclined, openapi.BookingStatusCancelledByTraveler, openapi.BookingStatusCancelledByPartner,
	},
}

// allStatuses is sorted so that the list without a tab is always the same prepared statement.
var allStatuses = slices.Sorted(slices.Values(lo.Flatten(lo.Values(tabStatuses))))

// ListBookings returns one page of the partner's bookings.
func (s *Service) ListBookings(ctx context.Context, partnerID uuid.UUID, params openapi.ListBookingsParams) (openapi.BookingPage, error) {
	db := s.Store.NewQuery(ctx)
	tab := lo.FromPtr(params.Tab)
	// Ascending order would list every past namesake before the guest who is still to come.
	isSearchOfAllTabs := tab == "" && lo.FromPtr(params.Q) != ""
	keyset := database.Keyset[bookingRow, time.Time]{
		KeyColumn:  "bookings.starts_at",
		IDColumn:   "bookings.id",
		Descending: tab == openapi.BookingTabPast || tab == openapi.BookingTabCancelled || isSearchOfAllTabs,
		GetKey:     func(row *bookingRow) (time.Time, uuid.UUID) { return row.StartsAt, row.ID },
	}
	request := database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}

	// An index yields start-time order for one status only, so each status has its own limited subquery.
	var subqueries []any
	for _, statuses := range groupStatuses(params) {
		subquery, _, err := keyset.ApplyPage(filterBookings(db, partnerID, params).Where("status IN ?", statuses), request)
		if err != nil {
			return openapi.BookingPage{}, err
		}
		subqueries = append(subqueries, subquery)
	}
	union := strings.Join(slices.Repeat([]string{"(?)"}, len(subqueries)), " UNION ALL ")
	query := joinOfferings(db.Table("("+union+") AS bookings", subqueries...))
	if lo.FromPtr(params.Q) != "" {
		// A rare term needs the trigram index and a common one the ordered index, so no cached plan fits both.
		query = database.UseCustomPlan(query)
	}
	rows, nextCursor, err := keyset.FindPage(query, database.PageRequest{Limit: params.Limit})
	return openapi.BookingPage{Items: newBookingViews(rows, s.Store.GetNow()), NextCursor: nextCursor}, err
}

// groupStatuses returns the statuses of each subquery; there is always at least one group.
func groupStatuses(params openapi.ListBookingsParams) [][]openapi.BookingStatus {
	statuses, hasTab := tabStatuses[lo.FromPtr(params.Tab)]
	if !hasTab {
		statuses = allStatuses
	}
	if status := lo.FromPtr(params.Status); status != "" {
		statuses = lo.Intersect(statuses, []openapi.BookingStatus{status})
	}
	// The indexes on (partner_id, starts_at), session_id and settlement_id serve all statuses in one scan.
	isUnfiltered := len(statuses) == len(allStatuses) && params.OfferingID == nil
	if isUnfiltered || len(statuses) == 0 || params.SessionID != nil || params.SettlementID != nil {
		return [][]openapi.BookingStatus{statuses}
	}
	return lo.Chunk(statuses, 1)
}

func filterBookings(db *gorm.DB, partnerID uuid.UUID, params openapi.ListBookingsParams) *gorm.DB {
	query := db.Table("bookings").Where("partner_id = ?", partnerID)
	if params.OfferingID != nil {
		query = query.Where("offering_id = ?", *params.OfferingID)
	}
	if params.SessionID != nil {
		query = query.Where("session_id = ?", *params.SessionID)
	}
	if params.SettlementID != nil {
		query = query.Where("settlement_id = ?", *params.SettlementID)
	}
	if params.Currency != nil {
		query = query.Where("currency = ?", *params.Currency)
	}
	// The bounds on starts_at restrict the index scan; local_date decides.
	if params.From != nil {
		query = query.Where("starts_at >= ? AND local_date >= ?", localtime.GetEarliestInstant(params.From.Time), params.From.Time)
	}
	if params.To != nil {
		query = query.Where("starts_at <= ? AND local_date <= ?", localtime.GetLatestInstant(params.To.Time), params.To.Time)
	}
	if condition := newSearchCondition(lo.FromPtr(params.Q)); condition != nil {
		query = query.Where(condition)
	}
	return query
}
