package offering

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// DuplicateOffering returns a new draft with the offering's content, its own photo files and no sessions.
func (s *Service) DuplicateOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	if _, err := s.GetOffering(ctx, partnerID, offeringID); err != nil {
		return openapi.Offering{}, err
	}
	// The number of photos is final only under the lock, and the keys must be committed before that.
	fileKeys, err := s.reserveFileKeys(ctx, maxPhotoCount)
	if err != nil {
		return openapi.Offering{}, err
	}
	draftID := model.NewID()
	var (
		copies       []model.OfferingPhoto
		isReferenced bool
	)
	// The source's lock keeps its files from being deleted during the copy.
	err = s.transactOnOffering(ctx, partnerID, offeringID, func(tx *database.Tx, source *model.Offering) error {
		photos, err := findPhotos(tx.DB, source.ID)
		if err != nil {
			return err
		}
		for index, original := range photos {
			if err := s.Photos.CopyFiles(original.FileKey, fileKeys[index]); err != nil {
				return err
			}
			copies = append(copies, model.OfferingPhoto{OfferingID: draftID, ID: model.NewID(), FileKey: fileKeys[index]})
		}
		draft := *source
		draft.ID, draft.Status, draft.Version, draft.CreatedAt = draftID, openapi.OfferingStatusDraft, 1, time.Time{}
		if err := tx.Create(&draft).Error; err != nil {
			return err
		}
		err = replacePhotos(tx, &draft, copies)
		// A commit that reports an error may still have succeeded, so the files stay from here on.
		isReferenced = err == nil
		return err
	})
	if !isReferenced {
		s.deleteFiles(ctx, listFileKeys(copies)...)
	}
	if err != nil {
		return openapi.Offering{}, err
	}
	return s.GetOffering(ctx, partnerID, draftID)
}

// DeleteDraft deletes a draft with its sessions and photos. A draft has never been on sale, so it has no bookings.
func (s *Service) DeleteDraft(ctx context.Context, partnerID, offeringID uuid.UUID) error {
	var photos []model.OfferingPhoto
	err := s.transactOnOffering(ctx, partnerID, offeringID, func(tx *database.Tx, draft *model.Offering) (err error) {
		if err := requireAction(draft, openapi.OfferingActionDelete); err != nil {
			return err
		}
		if photos, err = findPhotos(tx.DB, draft.ID); err != nil {
			return err
		}
		// DELETE alone would lock the sessions in scan order instead of id order.
		if _, err := session.LockSessions(tx, "offering_id = ?", draft.ID); err != nil {
			return err
		}
		if err := tx.Where("offering_id = ?", draft.ID).Delete(&model.Session{}).Error; err != nil {
			return err
		}
		if err := scheduleFileChecks(tx.DB, listFileKeys(photos)); err != nil {
			return err
		}
		emitUpdate(tx, draft)
		return tx.Where("id = ?", draft.ID).Delete(&model.Offering{}).Error
	})
	if err == nil {
		s.deleteFiles(ctx, listFileKeys(photos)...)
	}
	return err
}
