package offering_test

import (
	"bytes"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
	"daymark/server/internal/testutil"
)

func padJPEG(byteCount int) []byte {
	return append(bytes.Clone(smallJPEG), make([]byte, byteCount-len(smallJPEG))...)
}

func TestPhotoFilesArePublicAndImmutable(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	uploaded := fixture.addPhoto()

	for _, url := range []string{uploaded.URL, uploaded.ThumbnailURL} {
		response := fixture.server.NewClient(nil).Get(url)

		response.RequireStatus(http.StatusOK)
		assert.Equal(t, "image/jpeg", http.DetectContentType(response.Body))
		assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
	}
}

func TestOtherFileNamesAreNotFound(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)
	require.NoError(t, os.WriteFile(fixture.server.Config.PhotoDirectory+"/notes.txt", nil, 0o600))

	for _, fileName := range []string{"notes.txt", "%00.jpg", "AAAAAAAAAAAAAAAAAAAAAAAAAA.jpg"} {
		response := fixture.partner.Get("/photos/" + fileName)

		response.RequireStatus(http.StatusNotFound)
		assert.NotContains(t, response.Header.Get("Cache-Control"), "immutable")
	}
}

func TestParallelRetriesStoreOnePhoto(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	photoID := uuid.NewString()

	responses := testutil.RunInParallel(5, func(int) testutil.Response { return fixture.partner.UploadPhoto(fixture.id, photoID, smallJPEG) })

	assert.Equal(t, map[int]int{http.StatusOK: 5}, countStatuses(responses))
	assert.Len(t, fixture.getOffering().Photos, 1)
	assert.Len(t, fixture.server.ListPhotoFiles(), 2)
}

func TestParallelUploadsStopAtTenPhotos(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)

	responses := testutil.RunInParallel(14, func(int) testutil.Response { return fixture.partner.UploadPhoto(fixture.id, "", smallJPEG) })

	assert.Equal(t, map[int]int{http.StatusOK: 10, http.StatusUnprocessableEntity: 4}, countStatuses(responses))
	assert.Len(t, fixture.getOffering().Photos, 10)
	assert.Len(t, fixture.server.ListPhotoFiles(), 20)
}

func TestRetryOfTheTenthPhotoSucceeds(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	for range 9 {
		fixture.addPhoto()
	}

	assert.Len(t, decodeOffering(fixture.partner.UploadPhoto(fixture.id, fixture.addPhoto().ID.String(), smallJPEG)).Photos, 10)
}

func TestFileAtTheSizeLimitIsAccepted(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)

	assert.Len(t, decodeOffering(fixture.partner.UploadPhoto(fixture.id, uuid.NewString(), padJPEG(photo.MaxFileBytes))).Photos, 1)
}

func TestInvalidUploadsStoreNothing(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	partner, photosPath := fixture.partner, fixture.path+"/photos"

	partner.UploadPhoto(fixture.id, "", []byte("\x00\x00\x00\x18ftypheic")).RequireFieldErrors(fieldCodes{"file": openapi.FieldErrorCodeUnsupportedImage})
	partner.UploadPhoto(fixture.id, "first", smallJPEG).RequireFieldErrors(fieldCodes{"photoId": openapi.FieldErrorCodeInvalid})
	partner.UploadPhoto(fixture.id, "", padJPEG(photo.MaxFileBytes+1)).RequireProblem(http.StatusRequestEntityTooLarge, openapi.ErrorCodePayloadTooLarge)
	partner.SendBytes(http.MethodPost, photosPath, "multipart/form-data; boundary=b", []byte("--b--\r\n")).
		RequireFieldErrors(fieldCodes{"file": openapi.FieldErrorCodeRequired})
	partner.SendBytes(http.MethodPost, photosPath, "image/jpeg", smallJPEG).RequireProblem(http.StatusBadRequest, openapi.ErrorCodeMalformedRequest)

	assert.Empty(t, fixture.getOffering().Photos)
	assert.Empty(t, fixture.server.ListPhotoFiles())
}

// The directory is removed instead of made read-only, because permissions do not restrict root.
func TestUnwritableDirectoryLeavesTheOfferingUnchanged(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	expected := fixture.getOffering()
	require.NoError(t, os.Remove(fixture.server.Config.PhotoDirectory))

	fixture.partner.UploadPhoto(fixture.id, "", smallJPEG).RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternal)

	assert.Equal(t, expected, fixture.getOffering())
}

func TestReorderMovesPhotosToTheFrontAndUpdatesTheThumbnail(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	first, second, third := fixture.addPhoto(), fixture.addPhoto(), fixture.addPhoto()

	reordered := decodeOffering(fixture.partner.Put(fixture.path+"/photo-order", openapi.PhotoOrderInput{PhotoIds: []uuid.UUID{third.ID}}))

	assert.Equal(t, []openapi.Photo{third, first, second}, reordered.PhotoDetails)
	assert.Equal(t, &third.ThumbnailURL, fixture.loadRow().ThumbnailURL)
}

func TestReorderRejectsAnUnknownOrRepeatedID(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	first, second := fixture.addPhoto(), fixture.addPhoto()

	for _, photoIDs := range [][]uuid.UUID{{second.ID, uuid.New()}, {second.ID, second.ID}} {
		fixture.partner.Put(fixture.path+"/photo-order", openapi.PhotoOrderInput{PhotoIds: photoIDs}).
			RequireFieldErrors(fieldCodes{"photoIds": openapi.FieldErrorCodeInvalid})
	}

	assert.Equal(t, []openapi.Photo{first, second}, fixture.getOffering().PhotoDetails)
}

func TestDeletingPhotosUpdatesTheThumbnailAndRemovesTheFiles(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	first, second := fixture.addPhoto(), fixture.addPhoto()

	fixture.partner.Delete(fixture.path + "/photos/" + first.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Equal(t, &second.ThumbnailURL, fixture.loadRow().ThumbnailURL)

	fixture.partner.Delete(fixture.path + "/photos/" + second.ID.String()).RequireStatus(http.StatusNoContent)
	assert.Nil(t, fixture.loadRow().ThumbnailURL)
	assert.Empty(t, fixture.server.ListPhotoFiles())
}

func TestPublishedOfferingKeepsItsLastPhoto(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	expected := fixture.getOffering()

	fixture.partner.Delete(fixture.path + "/photos/" + expected.PhotoDetails[0].ID.String()).
		RequireFieldErrors(fieldCodes{"photos": openapi.FieldErrorCodeRequired})

	assert.Equal(t, expected, fixture.getOffering())
	assert.Len(t, fixture.server.ListPhotoFiles(), 2)
}
