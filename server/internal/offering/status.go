package offering

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// statusChange is an action that leads to a status.
type statusChange struct {
	action openapi.OfferingAction
	status openapi.OfferingStatus
	// prepare, if set, runs before the status is written and may refuse the change.
	prepare func(tx *database.Tx, offering *model.Offering) error
}

// PublishOffering shows a draft to travelers, or reports every requirement that it does not meet.
func (s *Service) PublishOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	return s.changeStatus(ctx, partnerID, offeringID, statusChange{openapi.OfferingActionPublish, openapi.OfferingStatusPublished, checkPublishable})
}

// PauseOffering hides a published offering. Its bookings stay as they are.
func (s *Service) PauseOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	return s.changeStatus(ctx, partnerID, offeringID, statusChange{openapi.OfferingActionPause, openapi.OfferingStatusPaused, nil})
}

// ResumeOffering shows a paused offering again.
func (s *Service) ResumeOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	return s.changeStatus(ctx, partnerID, offeringID, statusChange{openapi.OfferingActionResume, openapi.OfferingStatusPublished, nil})
}

// ArchiveOffering archives an offering that has no future confirmed booking.
func (s *Service) ArchiveOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	return s.changeStatus(ctx, partnerID, offeringID, statusChange{openapi.OfferingActionArchive, openapi.OfferingStatusArchived, closeSchedule})
}

// PausePublishedOfferings hides all of the partner's offerings. The caller has locked the partner's row.
func PausePublishedOfferings(tx *database.Tx, partnerID uuid.UUID) error {
	offerings, err := booking.LockOfferings(tx, "partner_id = ? AND status = 'published'", partnerID)
	if err != nil {
		return err
	}
	for _, offering := range offerings {
		offering.Status = openapi.OfferingStatusPaused
		if err := updateOffering(tx, &offering); err != nil {
			return err
		}
	}
	return nil
}

// changeStatus applies change. Repeating one that has succeeded changes nothing.
func (s *Service) changeStatus(ctx context.Context, partnerID, offeringID uuid.UUID, change statusChange) (openapi.Offering, error) {
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		if err := lockActivePartner(tx, partnerID); err != nil {
			return err
		}
		offering, err := booking.LockOffering(tx, partnerID, offeringID)
		if err != nil || offering.Status == change.status {
			return err
		}
		if err := requireAction(&offering, change.action); err != nil {
			return err
		}
		if change.prepare != nil {
			if err := change.prepare(tx, &offering); err != nil {
				return err
			}
		}
		offering.Status = change.status
		return updateOffering(tx, &offering)
	})
	if err != nil {
		return openapi.Offering{}, err
	}
	return s.GetOffering(ctx, partnerID, offeringID)
}

// lockActivePartner orders the transaction against a deletion request, which pauses every published offering.
func lockActivePartner(tx *database.Tx, partnerID uuid.UUID) error {
	partner, err := database.TakeRow[model.Partner](tx.LockRows().Where("id = ?", partnerID), "partner")
	if err == nil && partner.DeletionRequestedAt != nil {
		return apperror.New(openapi.ErrorCodeDeletionPending, "account has a pending deletion request")
	}
	return err
}

func checkPublishable(tx *database.Tx, offering *model.Offering) error {
	var hasFutureSession bool
	err := tx.Raw("SELECT EXISTS (SELECT FROM sessions WHERE offering_id = ? AND status = 'open' AND starts_at > ?)", offering.ID, tx.Now).
		Scan(&hasFutureSession).Error
	if err != nil {
		return err
	}
	unmet := listUnmetRequirements(offering)
	if !hasFutureSession {
		unmet = append(unmet, openapi.FieldError{Field: "sessions", Code: openapi.FieldErrorCodeRequired})
	}
	return newRequirementsError(unmet)
}

// closeSchedule declines the offering's pending bookings and cancels its future sessions.
func closeSchedule(tx *database.Tx, offering *model.Offering) error {
	sessions, err := session.LockSessions(tx, "offering_id = ? AND status = 'open'", offering.ID)
	if err != nil {
		return err
	}
	var confirmedCount int64
	err = tx.Model(&model.Booking{}).Where("offering_id = ? AND status = 'confirmed' AND ends_at > ?", offering.ID, tx.Now).Count(&confirmedCount).Error
	if err != nil {
		return err
	}
	if confirmedCount > 0 {
		return apperror.New(openapi.ErrorCodeArchiveBlocked, "offering has %d future confirmed bookings", confirmedCount)
	}
	pending, err := booking.LockBookings(tx, "offering_id = ? AND status = 'pending'", offering.ID)
	if err != nil {
		return err
	}
	if err := booking.ApplyTransition(tx, pending, booking.NewSystemDecline(openapi.DeclineCodeOfferingArchived)); err != nil {
		return err
	}
	return session.CancelSessions(tx, lo.Filter(sessions, func(open model.Session, _ int) bool { return open.StartsAt.After(tx.Now) }), "")
}
