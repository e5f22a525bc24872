package settlement

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
)

var nextStatuses = map[openapi.SettlementStatus][]openapi.SettlementStatus{
	openapi.SettlementStatusScheduled:  {openapi.SettlementStatusProcessing},
	openapi.SettlementStatusProcessing: {openapi.SettlementStatusPaid, openapi.SettlementStatusFailed},
	openapi.SettlementStatusFailed:     {openapi.SettlementStatusProcessing},
}

// UpdateStatus applies the back office's change. Repeating one that has succeeded changes nothing.
func (s *Service) UpdateStatus(ctx context.Context, settlementID uuid.UUID, patch openapi.SettlementPatch) (openapi.Settlement, error) {
	if patch.Status == openapi.SettlementStatusFailed && lo.FromPtr(patch.FailureReason) == "" {
		return openapi.Settlement{}, apperror.NewValidation(
			"failureReason is required when status is failed",
			openapi.FieldError{Field: "failureReason", Code: openapi.FieldErrorCodeRequired},
		)
	}
	var row model.Settlement
	err := s.Store.Transact(ctx, func(tx *database.Tx) (err error) {
		row, err = database.TakeRow[model.Settlement](tx.LockRows().Where("id = ?", settlementID), "settlement")
		if err != nil || row.Status == patch.Status {
			return err
		}
		if !slices.Contains(nextStatuses[row.Status], patch.Status) {
			return apperror.New(openapi.ErrorCodeInvalidTransition, "settlement cannot change from %s to %s", row.Status, patch.Status)
		}
		return applyPatch(tx, &row, patch)
	})
	if err != nil {
		return openapi.Settlement{}, err
	}
	views, err := s.loadViews(ctx, []model.Settlement{row}, nil)
	if err != nil {
		return openapi.Settlement{}, err
	}
	err = s.addBusinessNames(ctx, views)
	return views[0], err
}

func applyPatch(tx *database.Tx, row *model.Settlement, patch openapi.SettlementPatch) error {
	isFailed := patch.Status == openapi.SettlementStatusFailed
	row.Status = patch.Status
	row.PaidAt = lo.Ternary(patch.Status == openapi.SettlementStatusPaid, &tx.Now, nil)
	row.FailureReason = lo.Ternary(isFailed, patch.FailureReason, nil)
	if err := tx.Select("status", "paid_at", "failure_reason").Updates(row).Error; err != nil {
		return err
	}
	tx.Emit(row.PartnerID, event.SettlementUpdated, openapi.SettlementUpdatedEvent{SettlementID: row.ID})
	if !isFailed {
		return nil
	}
	return notification.NotifyPartner(tx, row.PartnerID, openapi.PartnerNotification{
		Type: openapi.PartnerNotificationTypeSettlementFailed, SettlementID: &row.ID, Text: row.FailureReason,
	})
}
