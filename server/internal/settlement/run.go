package settlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// dueCondition selects the bookings that a run settles. It has no lower date bound, so a booking that
// is completed late joins the next run. The status is a literal so that bookings_unsettled_idx applies.
const dueCondition = "status = 'completed' AND settlement_id IS NULL AND local_date <= @periodEnd"

// settleStatement sums and assigns one set of bookings, so one that completes meanwhile is in neither.
// The conflict is a repeat of the same run, after a partial failure or on another instance.
const settleStatement = `
	WITH due AS (
		SELECT id, total_minor, fee_minor FROM bookings
		WHERE partner_id = @partnerID AND currency = @currency AND ` + dueCondition + `
		ORDER BY id FOR NO KEY UPDATE
	), created AS (
		INSERT INTO settlements (
			id, run_id, partner_id, period_start, period_end, currency, gross_minor, fee_minor, booking_count, status, created_at
		)
		SELECT @settlementID, @runID, @partnerID, @periodStart, @periodEnd, @currency,
			sum(total_minor), sum(fee_minor), count(*), 'scheduled', @now
		FROM due HAVING count(*) > 0
		ON CONFLICT (run_id, partner_id, currency) DO NOTHING
		RETURNING id
	)
	UPDATE bookings SET settlement_id = created.id FROM created, due WHERE bookings.id = due.id`

// bookingGroup identifies the bookings of one settlement within a run.
type bookingGroup struct {
	PartnerID uuid.UUID
	Currency  string
}

// RequestRun stores a run for ProcessRuns.
func (s *Service) RequestRun(ctx context.Context, input openapi.SettlementRunInput) error {
	if input.PeriodEnd.Before(input.PeriodStart.Time) {
		return apperror.NewValidation(
			fmt.Sprintf("periodEnd %s is before periodStart %s", input.PeriodEnd.Format(time.DateOnly), input.PeriodStart.Format(time.DateOnly)),
			openapi.FieldError{Field: "periodEnd", Code: openapi.FieldErrorCodeBeforeStart},
		)
	}
	run := model.SettlementRun{ID: model.NewID(), PeriodStart: input.PeriodStart.Time, PeriodEnd: input.PeriodEnd.Time}
	return s.Store.NewQuery(ctx).Create(&run).Error
}

// ProcessRuns executes the unfinished runs in request order. A run in which one partner fails still
// settles the others, and stays unfinished for the next call.
func (s *Service) ProcessRuns(ctx context.Context) error {
	var runs []model.SettlementRun
	err := s.Store.NewQuery(ctx).Where("completed_at IS NULL").Order("id").Find(&runs).Error
	for _, run := range runs {
		err = errors.Join(err, s.processRun(ctx, run))
	}
	return err
}

func (s *Service) processRun(ctx context.Context, run model.SettlementRun) error {
	db := s.Store.NewQuery(ctx)
	var groups []bookingGroup
	err := db.Table("bookings").Distinct("partner_id", "currency").
		Where(dueCondition, map[string]any{"periodEnd": run.PeriodEnd}).Order("partner_id, currency").Find(&groups).Error
	for _, group := range groups {
		if groupErr := s.Store.Transact(ctx, func(tx *database.Tx) error { return settleGroup(tx, run, group) }); groupErr != nil {
			err = errors.Join(err, fmt.Errorf("settle %s of partner %s in run %s: %w", group.Currency, group.PartnerID, run.ID, groupErr))
		}
	}
	if err != nil {
		return err
	}
	return db.Model(&run).Update("completed_at", s.Store.GetNow()).Error
}

func settleGroup(tx *database.Tx, run model.SettlementRun, group bookingGroup) error {
	// The partner's lock serializes this transaction with other runs and with the account's erasure.
	if _, err := database.TakeRow[model.Partner](tx.LockRows().Where("id = ?", group.PartnerID), "partner"); err != nil {
		return err
	}
	settlementID := model.NewID()
	result := tx.Exec(settleStatement, map[string]any{
		"settlementID": settlementID, "runID": run.ID, "partnerID": group.PartnerID, "currency": group.Currency,
		"periodStart": run.PeriodStart, "periodEnd": run.PeriodEnd, "now": tx.Now,
	})
	if result.RowsAffected > 0 {
		tx.Emit(group.PartnerID, event.SettlementUpdated, openapi.SettlementUpdatedEvent{SettlementID: settlementID})
	}
	return result.Error
}
