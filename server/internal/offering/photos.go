package offering

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
)

// AddPhoto appends the image in source to the offering's photos. Repeating photoID stores nothing new.
func (s *Service) AddPhoto(ctx context.Context, partnerID, offeringID, photoID uuid.UUID, source *io.SectionReader) (openapi.Offering, error) {
	// This first check spares a refused or repeated upload the conversion, which runs outside any transaction.
	var isStored bool
	current, err := s.changeOffering(ctx, partnerID, offeringID, func(tx *database.Tx, offering *model.Offering) (err error) {
		_, isStored, err = checkUpload(tx.DB, offering, photoID)
		return err
	})
	if err != nil || isStored {
		return current, err
	}
	renditions, err := photo.ConvertImage(ctx, source)
	if err != nil {
		return openapi.Offering{}, err
	}
	fileKeys, err := s.reserveFileKeys(ctx, 1)
	if err != nil {
		return openapi.Offering{}, err
	}
	fileKey := fileKeys[0]
	if err := s.Photos.WriteFiles(fileKey, renditions); err != nil {
		return openapi.Offering{}, err
	}

	isReferenced := false
	updated, err := s.changeOffering(ctx, partnerID, offeringID, func(tx *database.Tx, offering *model.Offering) error {
		photos, isStored, err := checkUpload(tx.DB, offering, photoID)
		if err != nil || isStored {
			return err
		}
		err = replacePhotos(tx, offering, append(photos, model.OfferingPhoto{OfferingID: offeringID, ID: photoID, FileKey: fileKey}))
		// A commit that reports an error may still have succeeded, so the files stay from here on.
		isReferenced = err == nil
		return err
	})
	if !isReferenced {
		s.deleteFiles(ctx, fileKey)
	}
	return updated, err
}

// ReorderPhotos moves the photos with photoIDs to the front, in that order.
func (s *Service) ReorderPhotos(ctx context.Context, partnerID, offeringID uuid.UUID, photoIDs []uuid.UUID) (openapi.Offering, error) {
	return s.changeOffering(ctx, partnerID, offeringID, func(tx *database.Tx, offering *model.Offering) error {
		remaining, err := findEditablePhotos(tx.DB, offering)
		if err != nil {
			return err
		}
		var moved []model.OfferingPhoto
		for _, photoID := range photoIDs {
			index := findPhotoIndex(remaining, photoID)
			if index < 0 {
				return apperror.NewValidation(
					fmt.Sprintf("photoIds holds %s, which is repeated or not a photo of the offering", photoID),
					openapi.FieldError{Field: "photoIds", Code: openapi.FieldErrorCodeInvalid},
				)
			}
			moved = append(moved, remaining[index])
			remaining = slices.Delete(remaining, index, index+1)
		}
		return replacePhotos(tx, offering, slices.Concat(moved, remaining))
	})
}

// DeletePhoto deletes a photo and its files. Only a draft can lose its last photo.
func (s *Service) DeletePhoto(ctx context.Context, partnerID, offeringID, photoID uuid.UUID) error {
	var fileKey string
	err := s.transactOnOffering(ctx, partnerID, offeringID, func(tx *database.Tx, offering *model.Offering) error {
		photos, err := findEditablePhotos(tx.DB, offering)
		if err != nil {
			return err
		}
		index := findPhotoIndex(photos, photoID)
		if index < 0 {
			return apperror.NewNotFound("photo")
		}
		fileKey = photos[index].FileKey
		if err := replacePhotos(tx, offering, slices.Delete(photos, index, index+1)); err != nil {
			return err
		}
		if err := checkContent(offering); err != nil {
			return err
		}
		return scheduleFileChecks(tx.DB, []string{fileKey})
	})
	if err == nil {
		s.deleteFiles(ctx, fileKey)
	}
	return err
}

// DeletePartnerPhotos deletes the photo rows of all of the partner's offerings. It returns the file keys
// for photo.Store.DeleteFiles.
func DeletePartnerPhotos(tx *database.Tx, partnerID uuid.UUID) ([]string, error) {
	if err := tx.Exec("UPDATE offerings SET thumbnail_url = NULL WHERE partner_id = ?", partnerID).Error; err != nil {
		return nil, err
	}
	var fileKeys []string
	err := tx.Raw(`
		DELETE FROM offering_photos WHERE offering_id IN (SELECT id FROM offerings WHERE partner_id = ?)
		RETURNING file_key`, partnerID).Scan(&fileKeys).Error
	return fileKeys, err
}

// checkUpload returns the offering's photos and whether photoID is among them, or why it cannot be added.
func checkUpload(db *gorm.DB, offering *model.Offering, photoID uuid.UUID) (photos []model.OfferingPhoto, isStored bool, err error) {
	photos, err = findEditablePhotos(db, offering)
	isStored = findPhotoIndex(photos, photoID) >= 0
	if !isStored && len(photos) >= maxPhotoCount {
		err = apperror.NewValidation(
			fmt.Sprintf("offering already has %d photos", maxPhotoCount),
			openapi.FieldError{Field: "photos", Code: openapi.FieldErrorCodeTooMany, Limit: new(int64(maxPhotoCount))},
		)
	}
	return photos, isStored, err
}

func findEditablePhotos(db *gorm.DB, offering *model.Offering) ([]model.OfferingPhoto, error) {
	if err := requireAction(offering, openapi.OfferingActionEdit); err != nil {
		return nil, err
	}
	return findPhotos(db, offering.ID)
}

// replacePhotos makes photos, in their order, the photos of the locked offering, and updates its thumbnail.
func replacePhotos(tx *database.Tx, offering *model.Offering, photos []model.OfferingPhoto) error {
	if err := tx.Where("offering_id = ?", offering.ID).Delete(&model.OfferingPhoto{}).Error; err != nil {
		return err
	}
	offering.ThumbnailURL = nil
	if len(photos) > 0 {
		for index := range photos {
			photos[index].Position = index
		}
		if err := tx.Create(photos).Error; err != nil {
			return err
		}
		offering.ThumbnailURL = new(photo.GetThumbnailURL(photos[0].FileKey))
	}
	return updateOffering(tx, offering)
}

func findPhotoIndex(photos []model.OfferingPhoto, photoID uuid.UUID) int {
	return slices.IndexFunc(photos, func(item model.OfferingPhoto) bool { return item.ID == photoID })
}

func listFileKeys(photos []model.OfferingPhoto) []string {
	return lo.Map(photos, func(item model.OfferingPhoto, _ int) string { return item.FileKey })
}
