package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const erasureDelay = 30 * 24 * time.Hour

type accountFixture struct {
	*testutil.Server
	partner  testutil.Partner
	offering model.Offering
	session  model.Session
}

// createAccountFixture stores a partner with a published offering and a session that starts in 48 hours.
func createAccountFixture(server *testutil.Server) accountFixture {
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner)
	return accountFixture{server, partner, offering, server.CreateSession(offering, testutil.StartTime.Add(48*time.Hour))}
}

func (f accountFixture) requestDeletion() {
	f.partner.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)
}

func (f accountFixture) getErasureTime() *time.Time {
	return testutil.DecodeJSON[openapi.Account](f.partner.Get("/account"), http.StatusOK).ErasureAt
}

// raceWithDeletion returns the statuses of a deletion request and of operation, run in parallel.
func (f accountFixture) raceWithDeletion(operation func() testutil.Response) (deletionStatus, operationStatus int) {
	statuses := testutil.RunInParallel(2, func(index int) int {
		if index == 0 {
			return f.partner.Post("/account/deletion", nil).Status
		}
		return operation().Status
	})
	return statuses[0], statuses[1]
}

func TestDeletionRequestStopsSalesAndSignsOut(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	booking := fixture.CreateBooking(fixture.session, openapi.BookingStatusPending)
	client := fixture.NewBearerClient(fixture.CreateTokens(*fixture.partner.AuthUserID).AccessToken)
	client.Post("/calendar-feed", nil)
	assert.Len(t, testutil.ListRows[model.CalendarFeed](fixture.Server), 1)

	fixture.requestDeletion()

	client.Get("/account").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, new(openapi.DeclineCodeAccountDeletion), testutil.LoadRow[model.Booking](fixture.Server, booking.ID).DeclineCode)
	assert.Equal(t, openapi.OfferingStatusPaused, testutil.LoadRow[model.Offering](fixture.Server, fixture.offering.ID).Status)
	assert.Empty(t, testutil.ListRows[model.CalendarFeed](fixture.Server))
}

func TestFutureConfirmedBookingBlocksDeletionUntilItEnds(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	booking := fixture.CreateBooking(fixture.session, openapi.BookingStatusConfirmed)
	fixture.SetTime(fixture.session.EndsAt.Add(-time.Second))

	fixture.partner.Post("/account/deletion", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeDeletionBlocked)

	blockers := testutil.DecodeJSON[openapi.DeletionBlockers](fixture.partner.Get("/account/deletion"), http.StatusOK)
	assert.Equal(t, 1, blockers.BookingCount)
	assert.Equal(t, booking.ID, blockers.Bookings[0].ID)
	assert.Nil(t, fixture.getErasureTime())
	assert.Equal(t, openapi.OfferingStatusPublished, testutil.LoadRow[model.Offering](fixture.Server, fixture.offering.ID).Status)
	fixture.SetTime(fixture.session.EndsAt)
	fixture.requestDeletion()
}

func TestPendingDeletionAllowsOnlyAccountRoutes(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	profile := openapi.ProfileInput{BusinessName: "Renamed", PartnerType: "host", Phone: "+34612345678", Currency: "EUR", Timezone: "UTC"}

	fixture.requestDeletion()

	fixture.partner.Get("/offerings").RequireProblem(http.StatusConflict, openapi.ErrorCodeDeletionPending)
	fixture.partner.Put("/profile", profile).RequireProblem(http.StatusConflict, openapi.ErrorCodeDeletionPending)
	fixture.partner.Get("/account/export").RequireStatus(http.StatusOK)
	assert.Equal(t, fixture.partner.BusinessName, testutil.LoadRow[model.Partner](fixture.Server, fixture.partner.ID).BusinessName)
}

func TestRepeatedDeletionRequestKeepsErasureTime(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	fixture.requestDeletion()
	fixture.Clock.Advance(time.Hour)

	fixture.requestDeletion()

	assert.Equal(t, new(testutil.StartTime.Add(erasureDelay)), fixture.getErasureTime())
}

func TestCancelledDeletionErasesNothing(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	fixture.requestDeletion()
	fixture.Clock.Advance(erasureDelay - time.Second)
	fixture.RunJobs()

	fixture.partner.Delete("/account/deletion").RequireStatus(http.StatusNoContent)

	fixture.Clock.Advance(time.Hour)
	fixture.RunJobs()
	assert.Nil(t, fixture.getErasureTime())
	fixture.partner.Get("/offerings/" + fixture.offering.ID.String()).RequireStatus(http.StatusOK)
}

func TestDeletionCannotBeCancelledFromErasureTime(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	fixture.requestDeletion()
	fixture.Clock.Advance(erasureDelay)

	fixture.partner.Delete("/account/deletion").RequireProblem(http.StatusConflict, openapi.ErrorCodeDeadlinePassed)

	assert.NotNil(t, fixture.getErasureTime())
}

func TestDeletionRequestAndAcceptExcludeEachOther(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for range 10 {
		fixture := createAccountFixture(server)
		booking := server.CreateBooking(fixture.session, openapi.BookingStatusPending)

		deletionStatus, acceptStatus := fixture.raceWithDeletion(func() testutil.Response {
			return fixture.partner.Post("/bookings/"+booking.ID.String()+"/accept", nil)
		})

		isAccepted := acceptStatus == http.StatusOK
		assert.Equal(t, lo.Ternary(isAccepted, http.StatusConflict, http.StatusAccepted), deletionStatus)
		assert.Equal(t, lo.Ternary(isAccepted, openapi.BookingStatusConfirmed, openapi.BookingStatusDeclined),
			testutil.LoadRow[model.Booking](server, booking.ID).Status)
	}
}

func TestDeletionRequestLeavesNoParallelBookingActive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for range 10 {
		fixture := createAccountFixture(server)

		deletionStatus, bookingStatus := fixture.raceWithDeletion(func() testutil.Response {
			return server.NewConsumerClient().Post("/consumer/bookings", map[string]any{
				"id": uuid.New(), "sessionId": fixture.session.ID, "travelerId": "traveler-1", "travelerFirstName": "Amara",
				"participants": 1, "participantNames": []string{"Amara"}, "currency": "EUR", "totalMinor": 5000, "feeMinor": 750,
			})
		})

		assert.Equal(t, http.StatusAccepted, deletionStatus)
		assert.Contains(t, []int{http.StatusCreated, http.StatusConflict}, bookingStatus)
		assert.Zero(t, testutil.LoadRow[model.Session](server, fixture.session.ID).BookedCount)
	}
}

func TestAccountWithoutProfileIsDeletedAtOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.CreateClientWithoutProfile()

	client.Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)

	assert.Empty(t, testutil.ListRows[model.User](server))
	client.Get("/account").RequireStatus(http.StatusUnauthorized)
}
