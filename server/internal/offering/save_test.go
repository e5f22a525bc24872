package offering_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func countStatuses(responses []testutil.Response) map[int]int {
	return lo.CountValuesBy(responses, func(response testutil.Response) int { return response.Status })
}

func TestEmptyDraftTakesTheProfileDefaults(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)

	draft := decodeOffering(fixture.partner.Put(fixture.path, map[string]int{"version": 0}))

	assert.Equal(t, openapi.OfferingStatusDraft, draft.Status)
	assert.Equal(t, 1, draft.Version)
	assert.Equal(t, "EUR", draft.Currency)
	assert.Equal(t, "Europe/Madrid", draft.Timezone)
	assert.Nil(t, draft.MeetingPoint)
}

func TestOmittedOptionalFieldsKeepTheirValues(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.editOffering(func(input *openapi.OfferingInput) {
		input.Currency, input.Timezone, input.InstantConfirmation = new(" jpy "), new("Asia/Saigon"), new(true)
	}).RequireStatus(http.StatusOK)

	saved := decodeOffering(fixture.saveOffering(createInput(2)))

	assert.Equal(t, "JPY", saved.Currency)
	assert.Equal(t, "Asia/Saigon", saved.Timezone)
	assert.True(t, saved.InstantConfirmation)
	assert.Equal(t, 3, saved.Version)
}

func TestZeroValuesAreSaved(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.editOffering(func(input *openapi.OfferingInput) {
		input.InstantConfirmation, input.BookingCutoffMin = new(true), new(60)
	}).RequireStatus(http.StatusOK)

	saved := decodeOffering(fixture.editOffering(func(input *openapi.OfferingInput) {
		input.Description, input.InstantConfirmation, input.BookingCutoffMin, input.MeetingPoint.Lat = "", new(false), new(0), new(0.0)
	}))

	assert.Empty(t, saved.Description)
	assert.False(t, saved.InstantConfirmation)
	assert.Zero(t, saved.BookingCutoffMin)
	assert.Equal(t, &openapi.MeetingPoint{Label: "Cable car station", Lat: 0, Lng: -4.81}, saved.MeetingPoint)
}

func TestInvalidFieldsAreReportedTogether(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)

	fixture.saveOffering(createInput(0, func(input *openapi.OfferingInput) {
		input.Title, input.Description, input.PriceMinor = "Ridge\x00hike", strings.Repeat("é", 4001), -1
		input.Timezone, input.Currency, input.MeetingPoint.Lat = new("Mars/Olympus"), new(""), new(91.0)
	})).RequireFieldErrors(fieldCodes{
		"title": openapi.FieldErrorCodeInvalid, "description": openapi.FieldErrorCodeTooLong, "priceMinor": openapi.FieldErrorCodeTooSmall,
		"timezone": openapi.FieldErrorCodeInvalid, "currency": openapi.FieldErrorCodeInvalid, "meetingPoint.lat": openapi.FieldErrorCodeTooLarge,
	})

	assert.Empty(t, testutil.ListRows[model.Offering](fixture.server))
}

func TestParallelCreatesStoreOneDraft(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)
	input := createInput(0, func(input *openapi.OfferingInput) { input.Languages = nil })

	responses := testutil.RunInParallel(6, func(int) testutil.Response { return fixture.saveOffering(input) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, countStatuses(responses))
	assert.Equal(t, 1, fixture.loadRow().Version)
	assert.Len(t, fixture.server.ListEvents(event.OfferingUpdated), 1)
}

func TestReplayedUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	input := createInput(1, func(input *openapi.OfferingInput) { input.Title = "Sunrise hike" })

	expected := decodeOffering(fixture.saveOffering(input))

	assert.Equal(t, expected, decodeOffering(fixture.saveOffering(input)))
}

func TestOtherVersionWithOtherContentConflicts(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	expected := fixture.loadRow()

	for _, version := range []int{0, 2} {
		fixture.saveOffering(createInput(version, func(input *openapi.OfferingInput) { input.Title = "Sunrise hike" })).
			RequireProblem(http.StatusConflict, openapi.ErrorCodeVersionConflict)
	}

	assert.Equal(t, expected, fixture.loadRow())
}

func TestOneOfParallelEditsWins(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)

	responses := testutil.RunInParallel(5, func(index int) testutil.Response {
		return fixture.saveOffering(createInput(1, func(input *openapi.OfferingInput) { input.Title = fmt.Sprint("Hike ", index) }))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, countStatuses(responses))
}

func TestOnlySavingIncrementsTheVersion(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)

	assert.Equal(t, 1, fixture.getOffering().Version)
}

func TestUpdateDoesNotRecreateAMissingOffering(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)

	fixture.saveOffering(createInput(3)).RequireStatus(http.StatusNotFound)

	assert.Empty(t, testutil.ListRows[model.Offering](fixture.server))
}

func TestPublishedAndPausedOfferingsStayComplete(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	for _, action := range []string{"resume", "pause"} {
		expected := decodeOffering(fixture.postAction(action))

		fixture.editOffering(func(input *openapi.OfferingInput) {
			input.Title, input.MinGroup, input.MeetingPoint.Label = "山の散歩", 11, " "
		}).RequireFieldErrors(fieldCodes{
			"title": openapi.FieldErrorCodeTooShort, "maxGroup": openapi.FieldErrorCodeBelowMinGroup, "meetingPoint.label": openapi.FieldErrorCodeRequired,
		})

		assert.Equal(t, expected, fixture.getOffering())
	}
}

func TestAnotherPartnersOfferingIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	photo := fixture.addPhoto()
	expected := fixture.getOffering()
	other := fixture.server.CreatePartner()

	responses := []testutil.Response{
		other.Get(fixture.path), other.Put(fixture.path, createInput(0)), other.Put(fixture.path, createInput(1)), other.Delete(fixture.path),
		other.UploadPhoto(fixture.id, "", smallJPEG), other.Delete(fixture.path + "/photos/" + photo.ID.String()),
		other.Put(fixture.path+"/photo-order", map[string][]string{"photoIds": {photo.ID.String()}}),
	}
	for _, action := range []string{"publish", "pause", "resume", "archive", "duplicate"} {
		responses = append(responses, other.Post(fixture.path+"/"+action, nil))
	}

	assert.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, countStatuses(responses))
	assert.Equal(t, expected, fixture.getOffering())
}
