package offering_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestListPagesThroughOneStatusNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := createDraftFixture(t)
	fixture.server.CreateOffering(fixture.server.CreatePartner())
	var expectedIDs []uuid.UUID
	for range 3 {
		fixture.server.Clock.Advance(time.Minute)
		expectedIDs = append([]uuid.UUID{fixture.server.CreateOffering(fixture.partner).ID}, expectedIDs...)
	}

	const path = "/offerings?status=published&limit=2"
	first := testutil.DecodeJSON[openapi.OfferingPage](fixture.partner.Get(path), http.StatusOK)
	second := testutil.DecodeJSON[openapi.OfferingPage](fixture.partner.Get(path+"&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, expectedIDs, lo.Map(append(first.Items, second.Items...), func(item openapi.Offering, _ int) uuid.UUID { return item.ID }))
	assert.Nil(t, second.NextCursor)
	assert.Equal(t, openapi.OfferingCounts{Draft: 1, Published: 3}, first.Counts)
}

func TestListOfANewPartnerIsEmpty(t *testing.T) {
	t.Parallel()
	fixture := createEmptyFixture(t)

	assert.Empty(t, testutil.DecodeJSON[openapi.OfferingPage](fixture.partner.Get("/offerings"), http.StatusOK).Items)
}

func TestListRejectsAnUnknownStatus(t *testing.T) {
	t.Parallel()
	createEmptyFixture(t).partner.Get("/offerings?status=live").RequireFieldErrors(fieldCodes{"status": openapi.FieldErrorCodeInvalid})
}

func TestFullSessionIsNextButNotBookable(t *testing.T) {
	t.Parallel()
	fixture, session := createPublishedFixture(t)
	fixture.addSession(sessionStart.Add(-time.Hour), func(session *model.Session) { session.Status = openapi.SessionStatusCancelled })
	require.True(t, fixture.getOffering().HasBookableSession)

	fixture.server.CreateBooking(session, openapi.BookingStatusConfirmed, func(booking *model.Booking) { booking.Participants = session.Capacity })

	actual := fixture.getOffering()
	assert.Equal(t, &sessionStart, actual.NextSessionStartsAt)
	assert.False(t, actual.HasBookableSession)
}

func TestConsumerSeesOnlyPublishedOfferings(t *testing.T) {
	t.Parallel()
	fixture, _ := createPublishedFixture(t)
	consumer := fixture.server.NewConsumerClient()
	for _, status := range []openapi.OfferingStatus{openapi.OfferingStatusDraft, openapi.OfferingStatusPaused, openapi.OfferingStatusArchived} {
		hidden := fixture.server.CreateOffering(fixture.partner, func(offering *model.Offering) { offering.Status = status })
		consumer.Get("/consumer/offerings/" + hidden.ID.String()).RequireStatus(http.StatusNotFound)
	}

	published := testutil.DecodeJSON[openapi.ConsumerOffering](consumer.Get("/consumer"+fixture.path), http.StatusOK)
	page := testutil.DecodeJSON[openapi.ConsumerOfferingPage](consumer.Get("/consumer/offerings"), http.StatusOK)

	assert.Equal(t, fixture.getOffering().Photos, published.Photos)
	assert.Equal(t, []openapi.ConsumerOffering{published}, page.Items)
}
