package settlement

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

type settledBooking struct {
	ID           uuid.UUID
	SettlementID uuid.UUID
}

func newView(row model.Settlement) openapi.Settlement {
	return openapi.Settlement{
		ID:            row.ID,
		PartnerID:     row.PartnerID,
		PeriodStart:   types.Date{Time: row.PeriodStart},
		PeriodEnd:     types.Date{Time: row.PeriodEnd},
		Currency:      row.Currency,
		GrossMinor:    row.GrossMinor,
		FeeMinor:      row.FeeMinor,
		NetMinor:      row.GrossMinor - row.FeeMinor,
		BookingCount:  row.BookingCount,
		Status:        row.Status,
		PaidAt:        row.PaidAt,
		FailureReason: row.FailureReason,
		CreatedAt:     row.CreatedAt,
	}
}

func (s *Service) loadView(ctx context.Context, row model.Settlement, includeBookingIDs *bool) (openapi.Settlement, error) {
	views, err := s.loadViews(ctx, []model.Settlement{row}, includeBookingIDs)
	return lo.FirstOrEmpty(views), err
}

// loadViews adds bookingIds unless includeBookingIDs is false; nil means true.
func (s *Service) loadViews(ctx context.Context, rows []model.Settlement, includeBookingIDs *bool) ([]openapi.Settlement, error) {
	views := lo.Map(rows, func(row model.Settlement, _ int) openapi.Settlement { return newView(row) })
	if !lo.FromPtrOr(includeBookingIDs, true) {
		return views, nil
	}
	settlementIDs := database.UUIDArray(lo.Map(rows, func(row model.Settlement, _ int) uuid.UUID { return row.ID }))
	var bookings []settledBooking
	err := s.Store.NewQuery(ctx).Model(&model.Booking{}).
		Where("settlement_id = ANY(?)", settlementIDs).Order("settlement_id, starts_at, id").Find(&bookings).Error
	if err != nil {
		return nil, err
	}
	bookingIDs := lo.GroupByMap(bookings, func(booking settledBooking) (uuid.UUID, uuid.UUID) { return booking.SettlementID, booking.ID })
	for index := range views {
		views[index].BookingIds = new(append([]uuid.UUID{}, bookingIDs[views[index].ID]...))
	}
	return views, nil
}

// addBusinessNames tells the back office whom each of views pays.
func (s *Service) addBusinessNames(ctx context.Context, views []openapi.Settlement) error {
	partnerIDs := database.UUIDArray(lo.Map(views, func(view openapi.Settlement, _ int) uuid.UUID { return view.PartnerID }))
	var partners []model.Partner
	if err := s.Store.NewQuery(ctx).Select("id", "business_name").Where("id = ANY(?)", partnerIDs).Find(&partners).Error; err != nil {
		return err
	}
	partnersByID := lo.KeyBy(partners, func(partner model.Partner) uuid.UUID { return partner.ID })
	for index := range views {
		views[index].BusinessName = new(partnersByID[views[index].PartnerID].BusinessName)
	}
	return nil
}
