package offering_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/apperror"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestPublishReportsEveryUnmetRequirement(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)
	fixture.saveOffering(openapi.OfferingInput{}).RequireStatus(http.StatusOK)
	expected := fieldCodes{}
	for _, field := range []string{"title", "description", "photos", "priceMinor", "minGroup", "maxGroup", "durationMin", "meetingPoint", "sessions"} {
		expected[field] = openapi.FieldErrorCodeRequired
	}

	fixture.postAction("publish").RequireFieldErrors(expected)

	assert.Equal(t, openapi.OfferingStatusDraft, fixture.loadRow().Status)
}

func TestPublishIgnoresStartedAndCancelledSessions(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.addPhoto()
	fixture.addSession(testutil.StartTime)
	fixture.addSession(sessionStart, func(session *model.Session) { session.Status = openapi.SessionStatusCancelled })

	fixture.postAction("publish").RequireFieldErrors(fieldCodes{"sessions": openapi.FieldErrorCodeRequired})

	assert.Equal(t, openapi.OfferingStatusDraft, fixture.loadRow().Status)
}

func TestRepeatedPublishEmitsNothing(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	expectedEvents := fixture.server.ListEvents(event.OfferingUpdated)

	assert.Equal(t, openapi.OfferingStatusPublished, decodeOffering(fixture.postAction("publish")).Status)
	assert.Equal(t, expectedEvents, fixture.server.ListEvents(event.OfferingUpdated))
}

func TestPauseKeepsBookings(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	booking := fixture.server.CreateBooking(session, openapi.BookingStatusPending)

	assert.Equal(t, openapi.OfferingStatusPaused, decodeOffering(fixture.postAction("pause")).Status)
	assert.Equal(t, booking, testutil.LoadRow[model.Booking](fixture.server, booking.ID))
}

func TestResumeAndEditNeedNoFutureSession(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	fixture.postAction("pause").RequireStatus(http.StatusOK)
	fixture.server.SetTime(session.EndsAt)

	fixture.saveOffering(createInput(1)).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.OfferingStatusPublished, decodeOffering(fixture.postAction("resume")).Status)
}

func TestDraftCannotBePausedOrResumed(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)

	fixture.postAction("pause").RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)
	fixture.postAction("resume").RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Equal(t, openapi.OfferingStatusDraft, fixture.loadRow().Status)
}

// The service is called directly, as by a request that passed authentication before the deletion request committed.
func TestResumeAfterADeletionRequestIsRefused(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	fixture.partner.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)

	_, err := fixture.server.App.Services.Offerings.ResumeOffering(t.Context(), fixture.partner.ID, fixture.id)

	var appError *apperror.Error
	require.ErrorAs(t, err, &appError)
	assert.Equal(t, openapi.ErrorCodeDeletionPending, appError.Code)
	assert.Equal(t, openapi.OfferingStatusPaused, fixture.loadRow().Status)
}

func TestConfirmedBookingBlocksArchiveUntilItEnds(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	fixture.server.CreateBooking(session, openapi.BookingStatusConfirmed)

	fixture.server.SetTime(session.EndsAt.Add(-time.Second))
	fixture.postAction("archive").RequireProblem(http.StatusConflict, openapi.ErrorCodeArchiveBlocked)
	assert.Equal(t, openapi.OfferingStatusPublished, fixture.loadRow().Status)

	fixture.server.SetTime(session.EndsAt)
	assert.Equal(t, openapi.OfferingStatusArchived, decodeOffering(fixture.postAction("archive")).Status)
}

func TestArchiveDeclinesPendingBookingsAndCancelsFutureSessions(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	started := fixture.addSession(testutil.StartTime)
	pending := fixture.server.CreateBooking(session, openapi.BookingStatusPending)

	fixture.postAction("archive").RequireStatus(http.StatusOK)

	assert.Equal(t, new(openapi.DeclineCodeOfferingArchived), testutil.LoadRow[model.Booking](fixture.server, pending.ID).DeclineCode)
	session.Status = openapi.SessionStatusCancelled
	assert.Equal(t, session, fixture.reloadSession(session))
	assert.Equal(t, started, fixture.reloadSession(started))
}

func TestOneOfParallelArchiveAndAcceptWins(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	pending := fixture.server.CreateBooking(session, openapi.BookingStatusPending)
	paths := []string{fixture.path + "/archive", "/bookings/" + pending.ID.String() + "/accept"}

	responses := testutil.RunInParallel(2, func(index int) testutil.Response { return fixture.partner.Post(paths[index], nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, countStatuses(responses))
}

func TestArchivedOfferingIsReadOnly(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	expected := decodeOffering(fixture.postAction("archive"))

	for _, response := range []testutil.Response{
		fixture.saveOffering(createInput(1)), fixture.postAction("publish"), fixture.postAction("resume"), fixture.partner.Delete(fixture.path),
		fixture.partner.UploadPhoto(fixture.id, "", smallJPEG), fixture.partner.Delete(fixture.path + "/photos/" + expected.PhotoDetails[0].ID.String()),
	} {
		response.RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)
	}

	assert.Equal(t, expected, fixture.getOffering())
}
