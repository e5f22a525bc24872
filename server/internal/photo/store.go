// Package photo converts uploaded images and keeps their files.
package photo

import (
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"

	"daymark/server/internal/apperror"
)

const (
	urlPrefix       = "/photos/"
	displaySuffix   = ".jpg"
	thumbnailSuffix = "-thumbnail.jpg"
)

var fileNamePattern = regexp.MustCompile(`^[A-Z2-7]{26,52}(-thumbnail)?\.jpg$`)

// Store keeps the two files of each photo under a random file key. A file never changes.
type Store struct {
	directory string
}

// NewStore creates directory if it does not exist.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create PHOTO_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// GetURL returns the URL path of a photo's display size.
func GetURL(fileKey string) string {
	return urlPrefix + fileKey + displaySuffix
}

// GetThumbnailURL returns the URL path of a photo's thumbnail.
func GetThumbnailURL(fileKey string) string {
	return urlPrefix + fileKey + thumbnailSuffix
}

// GenerateFileKey returns a file key that cannot be guessed.
func GenerateFileKey() string {
	return rand.Text()
}

// WriteFiles stores renditions under fileKey and returns once they are durable. An error leaves no file.
func (s *Store) WriteFiles(fileKey string, renditions Renditions) error {
	err := errors.Join(
		s.writeFile(fileKey+displaySuffix, renditions.Display),
		s.writeFile(fileKey+thumbnailSuffix, renditions.Thumbnail),
		s.syncDirectory(),
	)
	if err != nil {
		return fmt.Errorf("write to PHOTO_DIRECTORY: %w", errors.Join(err, s.DeleteFiles([]string{fileKey})))
	}
	return nil
}

// CopyFiles stores a copy of a photo under copyFileKey.
func (s *Store) CopyFiles(fileKey, copyFileKey string) error {
	display, displayErr := os.ReadFile(s.getPath(fileKey + displaySuffix))
	thumbnail, thumbnailErr := os.ReadFile(s.getPath(fileKey + thumbnailSuffix))
	if err := errors.Join(displayErr, thumbnailErr); err != nil {
		return fmt.Errorf("read from PHOTO_DIRECTORY: %w", err)
	}
	return s.WriteFiles(copyFileKey, Renditions{Display: display, Thumbnail: thumbnail})
}

// DeleteFiles deletes the files of each photo. A file that is already gone is not an error.
func (s *Store) DeleteFiles(fileKeys []string) error {
	var failures []error
	for _, fileKey := range fileKeys {
		for _, suffix := range []string{displaySuffix, thumbnailSuffix} {
			if err := os.Remove(s.getPath(fileKey + suffix)); !errors.Is(err, fs.ErrNotExist) {
				failures = append(failures, err)
			}
		}
	}
	return errors.Join(failures...)
}

// OpenFile opens the file that the last segment of a photo's URL names.
func (s *Store) OpenFile(fileName string) (*os.File, error) {
	if !fileNamePattern.MatchString(fileName) {
		return nil, apperror.NewNotFound("photo")
	}
	file, err := os.Open(s.getPath(fileName))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NewNotFound("photo")
	}
	return file, err
}

func (s *Store) getPath(fileName string) string {
	return filepath.Join(s.directory, fileName)
}

// writeFile needs no temporary name, because no client knows fileName before the photo's row commits.
func (s *Store) writeFile(fileName string, content []byte) error {
	file, err := os.OpenFile(s.getPath(fileName), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (s *Store) syncDirectory() error {
	directory, err := os.Open(s.directory)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
