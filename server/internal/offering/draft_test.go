package offering_test

import (
	"net/http"
	"os"
	"path"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestDuplicateIsADraftWithoutSessions(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	source := decodeOffering(fixture.saveOffering(createInput(1)))

	duplicate := decodeOffering(fixture.postAction("duplicate"))

	assert.Equal(t, openapi.OfferingStatusDraft, duplicate.Status)
	assert.Equal(t, 1, duplicate.Version)
	assert.Equal(t, source.Title, duplicate.Title)
	assert.Nil(t, duplicate.NextSessionStartsAt)
	assert.Equal(t, source, fixture.getOffering())
}

func TestDuplicateKeepsItsPhotoWhenTheSourceIsDeleted(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	expectedContent := fixture.partner.Get(fixture.addPhoto().URL).Body
	duplicate := decodeOffering(fixture.postAction("duplicate"))

	fixture.partner.Delete(fixture.path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expectedContent, fixture.partner.Get(duplicate.Photos[0]).Body)
	assert.Equal(t, &duplicate.PhotoDetails[0].ThumbnailURL, testutil.LoadRow[model.Offering](fixture.server, duplicate.ID).ThumbnailURL)
}

func TestFailedDuplicateLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.addPhoto()
	require.NoError(t, os.Remove(filepath.Join(fixture.server.Config.PhotoDirectory, path.Base(fixture.addPhoto().URL))))

	fixture.postAction("duplicate").RequireStatus(http.StatusInternalServerError)

	assert.Len(t, testutil.ListRows[model.Offering](fixture.server), 1)
	assert.Len(t, fixture.server.ListPhotoFiles(), 3)
}

func TestDeleteRemovesADraftWithItsSessionsAndFiles(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.addPhoto()
	fixture.addSession(sessionStart)

	fixture.partner.Delete(fixture.path).RequireStatus(http.StatusNoContent)

	fixture.partner.Get(fixture.path).RequireStatus(http.StatusNotFound)
	assert.Empty(t, testutil.ListRows[model.Session](fixture.server))
	assert.Empty(t, fixture.server.ListPhotoFiles())
}

func TestPublishedOfferingCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)

	fixture.partner.Delete(fixture.path).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Equal(t, openapi.OfferingStatusPublished, fixture.loadRow().Status)
	assert.Len(t, fixture.server.ListPhotoFiles(), 2)
}
