package offering

import (
	"context"
	"errors"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/photo"
)

// fileCheckDelay exceeds the timeout of every request that writes photo files.
const fileCheckDelay = time.Hour

// DeleteUnreferencedFiles is the job that deletes the files that a crash has left without a row: one
// between writing a file and the commit, or between a photo's deletion and that of its files.
func (s *Service) DeleteUnreferencedFiles(ctx context.Context) error {
	var checks []struct {
		model.PhotoFileCheck
		IsReferenced bool
	}
	err := s.Store.NewQuery(ctx).Raw(`
		SELECT *, EXISTS (SELECT FROM offering_photos WHERE file_key = photo_file_checks.file_key) AS is_referenced
		FROM photo_file_checks WHERE created_at <= ?`, s.Store.GetNow().Add(-fileCheckDelay)).Scan(&checks).Error
	if err != nil {
		return err
	}
	var failures []error
	for _, check := range checks {
		if !check.IsReferenced {
			if err := s.Photos.DeleteFiles([]string{check.FileKey}); err != nil {
				failures = append(failures, err)
				continue
			}
		}
		if err := s.Store.NewQuery(ctx).Delete(&check.PhotoFileCheck).Error; err != nil {
			return err
		}
	}
	return errors.Join(failures...)
}

// reserveFileKeys returns new file keys whose checks are committed.
func (s *Service) reserveFileKeys(ctx context.Context, keyCount int) ([]string, error) {
	fileKeys := lo.Times(keyCount, func(int) string { return photo.GenerateFileKey() })
	return fileKeys, scheduleFileChecks(s.Store.NewQuery(ctx), fileKeys)
}

func scheduleFileChecks(db *gorm.DB, fileKeys []string) error {
	if len(fileKeys) == 0 {
		return nil
	}
	return db.Create(lo.Map(fileKeys, func(fileKey string, _ int) model.PhotoFileCheck { return model.PhotoFileCheck{FileKey: fileKey} })).Error
}
