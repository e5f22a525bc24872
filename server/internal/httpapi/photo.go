package httpapi

import (
	"errors"
	"io"
	"io/fs"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
)

const (
	// maxUploadBodyBytes leaves room for the multipart boundaries and the photoId field.
	maxUploadBodyBytes = photo.MaxFileBytes + 64<<10
	// uploadMemoryBytes is the size from which an upload waits in a temporary file instead of memory.
	uploadMemoryBytes = 512 << 10
)

// UploadPhoto handles POST /offerings/{id}/photos.
func (s *Server) UploadPhoto(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.addUploadedPhoto(c, offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// ReorderPhotos handles PUT /offerings/{id}/photo-order.
func (s *Server) ReorderPhotos(c *gin.Context, offeringID uuid.UUID) {
	input, ok := bindJSON[openapi.PhotoOrderInput](c)
	if !ok {
		return
	}
	offering, err := s.Offerings.ReorderPhotos(c.Request.Context(), getPartnerID(c), offeringID, input.PhotoIds)
	respondJSON(c, http.StatusOK, offering, err)
}

// DeletePhoto handles DELETE /offerings/{id}/photos/{photoId}.
func (s *Server) DeletePhoto(c *gin.Context, offeringID, photoID uuid.UUID) {
	respondStatus(c, http.StatusNoContent, s.Offerings.DeletePhoto(c.Request.Context(), getPartnerID(c), offeringID, photoID))
}

// GetPhotoFile handles GET /photos/{fileName}.
func (s *Server) GetPhotoFile(c *gin.Context, fileName string) {
	file, err := s.Photos.OpenFile(fileName)
	if err != nil {
		respondError(c, err)
		return
	}
	defer file.Close()
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.Header("Content-Type", "image/jpeg")
	http.ServeContent(c.Writer, c.Request, fileName, time.Time{}, file)
}

func (s *Server) addUploadedPhoto(c *gin.Context, offeringID uuid.UUID) (openapi.Offering, error) {
	if err := parseUploadForm(c); err != nil {
		return openapi.Offering{}, err
	}
	// net/http removes the temporary files only if no middleware has replaced the request.
	defer func() { _ = c.Request.MultipartForm.RemoveAll() }()

	photoID, err := getUploadPhotoID(c)
	if err != nil {
		return openapi.Offering{}, err
	}
	header, err := c.FormFile("file")
	if err != nil {
		return openapi.Offering{}, apperror.NewValidation("form has no file part named file", openapi.FieldError{Field: "file", Code: openapi.FieldErrorCodeRequired})
	}
	if header.Size > photo.MaxFileBytes {
		return openapi.Offering{}, newFileSizeError()
	}
	file, err := header.Open()
	if err != nil {
		return openapi.Offering{}, err
	}
	defer file.Close()
	return s.Offerings.AddPhoto(c.Request.Context(), getPartnerID(c), offeringID, photoID, io.NewSectionReader(file, 0, header.Size))
}

func parseUploadForm(c *gin.Context) error {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBodyBytes)
	err := c.Request.ParseMultipartForm(uploadMemoryBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newFileSizeError()
	}
	// A failure to write the temporary file is the server's, not the request's.
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError || err == nil {
		return err
	}
	return newBodyError(c, err)
}

func getUploadPhotoID(c *gin.Context) (uuid.UUID, error) {
	value := c.PostForm("photoId")
	if value == "" {
		return model.NewID(), nil
	}
	photoID, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil, newInvalidFieldError("photoId", "is not a UUID")
	}
	return photoID, nil
}

func newFileSizeError() error {
	return apperror.New(openapi.ErrorCodePayloadTooLarge, "file exceeds %d bytes", photo.MaxFileBytes)
}
