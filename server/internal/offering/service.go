// Package offering owns what partners sell: its content, status and photos.
package offering

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
)

// Service reads and changes offerings.
type Service struct {
	Store  *database.Store
	Photos *photo.Store
	Logger *slog.Logger
}

// changeOffering runs change on the partner's locked offering and returns the offering as committed.
func (s *Service) changeOffering(
	ctx context.Context, partnerID, offeringID uuid.UUID, change func(tx *database.Tx, offering *model.Offering) error,
) (openapi.Offering, error) {
	if err := s.transactOnOffering(ctx, partnerID, offeringID, change); err != nil {
		return openapi.Offering{}, err
	}
	return s.GetOffering(ctx, partnerID, offeringID)
}

func (s *Service) transactOnOffering(
	ctx context.Context, partnerID, offeringID uuid.UUID, operation func(tx *database.Tx, offering *model.Offering) error,
) error {
	return s.Store.Transact(ctx, func(tx *database.Tx) error {
		offering, err := booking.LockOffering(tx, partnerID, offeringID)
		if err != nil {
			return err
		}
		return operation(tx, &offering)
	})
}

// deleteFiles removes files that no row refers to. The request's outcome stands if that fails.
func (s *Service) deleteFiles(ctx context.Context, fileKeys ...string) {
	if err := s.Photos.DeleteFiles(fileKeys); err != nil {
		s.Logger.ErrorContext(ctx, "delete unreferenced photo files", "error", err)
	}
}

// updateOffering writes every column of an offering that the caller has locked and read.
func updateOffering(tx *database.Tx, offering *model.Offering) error {
	emitUpdate(tx, offering)
	return tx.Where("id = ?", offering.ID).Select("*").Omit("id", "partner_id", "created_at").Updates(offering).Error
}

func emitUpdate(tx *database.Tx, offering *model.Offering) {
	tx.Emit(offering.PartnerID, event.OfferingUpdated, openapi.OfferingUpdatedEvent{OfferingID: offering.ID})
}
