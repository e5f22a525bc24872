package booking_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func TestCreateRetryReturnsStoredBooking(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	input := fixture.newBookingInput()
	expected := fixture.createConsumerBooking(input)

	for _, statement := range []string{
		"UPDATE sessions SET capacity = 10",
		"UPDATE offerings SET price_minor = 6000",
		"UPDATE sessions SET capacity = booked_count",
		"UPDATE offerings SET status = 'paused'",
	} {
		require.NoError(t, fixture.server.DB.Exec(statement).Error)
		assert.Equal(t, expected, testutil.DecodeJSON[openapi.ConsumerBooking](fixture.postBooking(input), http.StatusOK), statement)
	}
	fixture.assertStoredBookingCount(t, 1)
}

func TestParallelCreateRetriesStoreOneBooking(t *testing.T) {
	t.Parallel()
	for _, capacity := range []int{2, 100} {
		fixture := createSessionFixture(t)
		require.NoError(t, fixture.server.DB.Exec("UPDATE sessions SET capacity = ?", capacity).Error)
		input := fixture.newBookingInput()

		statuses := testutil.RunInParallel(10, func(int) int { return fixture.postBooking(input).Status })

		assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, lo.CountValues(statuses), "capacity %d", capacity)
		fixture.assertStoredBookingCount(t, 1)
	}
}

func TestCreateWithUsedIDConflicts(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	input := fixture.newBookingInput()
	fixture.createConsumerBooking(input)
	otherTraveler, otherSession := input, input
	otherTraveler.TravelerID = "traveler-8"
	otherSession.SessionID = fixture.server.CreateSession(fixture.offering, endsAt).ID

	fixture.postBooking(otherTraveler).RequireProblem(http.StatusConflict, openapi.ErrorCodeIDConflict)
	fixture.postBooking(otherSession).RequireProblem(http.StatusConflict, openapi.ErrorCodeIDConflict)

	fixture.assertStoredBookingCount(t, 1)
}
