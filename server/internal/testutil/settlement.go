package testutil

import (
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// CreateSettlement stores a scheduled settlement, in a finished run of its own, that holds one completed booking.
func (s *Server) CreateSettlement(booking model.Booking, options ...func(settlement *model.Settlement)) model.Settlement {
	s.t.Helper()
	run := insertRow(s, model.SettlementRun{
		ID: model.NewID(), PeriodStart: booking.LocalDate, PeriodEnd: booking.LocalDate, CompletedAt: new(s.Clock.Now()),
	}, nil)
	settlement := insertRow(s, model.Settlement{
		ID: model.NewID(), RunID: run.ID, PartnerID: booking.PartnerID, PeriodStart: run.PeriodStart, PeriodEnd: run.PeriodEnd,
		Currency: booking.Currency, GrossMinor: booking.TotalMinor, FeeMinor: booking.FeeMinor, BookingCount: 1,
		Status: openapi.SettlementStatusScheduled,
	}, options)
	require.NoError(s.t, s.DB.Model(&booking).Update("settlement_id", settlement.ID).Error)
	return settlement
}
