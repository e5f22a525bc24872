// Package settlement groups completed bookings into payments to partners and tracks their status.
package settlement

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/earnings"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// Service creates, reads and changes settlements.
type Service struct {
	Store *database.Store
}

var newestFirst = database.Keyset[model.Settlement, time.Time]{
	KeyColumn:  "created_at",
	IDColumn:   "id",
	Descending: true,
	GetKey:     func(row *model.Settlement) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListSettlements returns one page of the partner's settlements.
func (s *Service) ListSettlements(ctx context.Context, partnerID uuid.UUID, params openapi.ListSettlementsParams) (openapi.SettlementPage, error) {
	query := s.Store.NewQuery(ctx).Where("partner_id = ?", partnerID)
	return s.findPage(ctx, query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}, params.IncludeBookingIds)
}

// ListAllSettlements returns one page of every partner's settlements, for the back office.
func (s *Service) ListAllSettlements(ctx context.Context, params openapi.ListBackOfficeSettlementsParams) (openapi.SettlementPage, error) {
	query := s.Store.NewQuery(ctx)
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	page, err := s.findPage(ctx, query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}, params.IncludeBookingIds)
	if err != nil {
		return page, err
	}
	return page, s.addBusinessNames(ctx, page.Items)
}

// GetSettlement returns one of the partner's settlements.
func (s *Service) GetSettlement(ctx context.Context, partnerID, settlementID uuid.UUID, params openapi.GetSettlementParams) (openapi.Settlement, error) {
	row, err := s.takeOwnSettlement(ctx, partnerID, settlementID)
	if err != nil {
		return openapi.Settlement{}, err
	}
	return s.loadView(ctx, row, params.IncludeBookingIds)
}

// ExportSettlement writes the bookings of one of the partner's settlements as CSV.
func (s *Service) ExportSettlement(ctx context.Context, partnerID, settlementID uuid.UUID, output io.Writer) error {
	if _, err := s.takeOwnSettlement(ctx, partnerID, settlementID); err != nil {
		return err
	}
	return earnings.WriteBookingsCSV(output, s.Store.NewQuery(ctx).Where("bookings.settlement_id = ?", settlementID))
}

func (s *Service) takeOwnSettlement(ctx context.Context, partnerID, settlementID uuid.UUID) (model.Settlement, error) {
	return database.TakeRow[model.Settlement](s.Store.NewQuery(ctx).Where("id = ? AND partner_id = ?", settlementID, partnerID), "settlement")
}

func (s *Service) findPage(ctx context.Context, query *gorm.DB, request database.PageRequest, includeBookingIDs *bool) (openapi.SettlementPage, error) {
	rows, nextCursor, err := newestFirst.FindPage(query, request)
	if err != nil {
		return openapi.SettlementPage{}, err
	}
	items, err := s.loadViews(ctx, rows, includeBookingIDs)
	return openapi.SettlementPage{Items: items, NextCursor: nextCursor}, err
}
