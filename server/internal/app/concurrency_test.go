package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/mail"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// runJobScenario makes rows due for the jobs, runs them on instanceCount instances at once, and counts the effects.
func runJobScenario(t *testing.T, instanceCount int) map[string]int {
	t.Helper()
	server := testutil.NewServer(t)
	instances := append(lo.Times(instanceCount-1, func(int) *testutil.Server { return server.StartInstance() }), server)
	runJobsAfter := func(elapsed time.Duration) {
		server.Clock.Advance(elapsed)
		for _, err := range testutil.RunInParallel(instanceCount, func(index int) error { return instances[index].App.RunJobs(t.Context()) }) {
			require.NoError(t, err)
		}
	}
	offering := server.CreateOffering(server.CreatePartner())
	for index := range 5 {
		session := server.CreateSession(offering, server.Clock.Now().Add(time.Duration(30+index)*time.Hour))
		server.CreateBooking(session, openapi.BookingStatusPending)
		server.CreateBooking(session, openapi.BookingStatusConfirmed)
		server.CreateBooking(session, openapi.BookingStatusConfirmed, func(booking *model.Booking) {
			booking.CheckedInAt, booking.ArrivedCount = &session.StartsAt, new(2)
		})
	}
	server.CreatePartner().Post("/account/deletion", nil).RequireStatus(http.StatusAccepted)

	runJobsAfter(23*time.Hour + 30*time.Minute)
	runJobsAfter(24 * time.Hour)
	server.NewBackOfficeClient().Post("/back-office/settlement-runs", jsonObject{"periodStart": "2027-03-01", "periodEnd": "2027-03-02"}).
		RequireStatus(http.StatusAccepted)
	runJobsAfter(61 * 24 * time.Hour)

	requireConsistentSeats(t, server)
	effectCounts := lo.CountValuesBy(server.ListSentEmails(), func(message mail.Message) string { return "e-mail: " + message.Subject })
	for _, source := range []string{"booking_events", "traveler_notifications", "settlements", "users", "sessions WHERE status = 'completed'"} {
		effectCounts[source] = countRows(t, server, source)
	}
	for _, instance := range instances {
		for _, name := range []event.Name{event.BookingUpdated, event.ThreadClosed, event.SettlementUpdated} {
			effectCounts[string(name)] += len(instance.ListEvents(name))
		}
	}
	return effectCounts
}

func TestJobsOnTwoInstancesHaveEffectOfOne(t *testing.T) {
	t.Parallel()
	expectedCounts := runJobScenario(t, 1)
	require.Empty(t, lo.PickByValues(expectedCounts, []int{0}), "the scenario must cause every effect")

	assert.Equal(t, expectedCounts, runJobScenario(t, 2))
}

func TestLaterBookingDoesNotOvertakeWaitingPause(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	onSale := createSale(server)
	unlock := lockRows(t, server, "SELECT FROM sessions FOR NO KEY UPDATE")
	earlierBooking := runInBackground(onSale.sendBooking)
	waitForBlockedQueries(t, server, 1)
	pause := runInBackground(func() testutil.Response {
		return onSale.partner.Post("/offerings/"+onSale.offering.ID.String()+"/pause", nil)
	})
	waitForBlockedQueries(t, server, 2)
	laterBooking := runInBackground(onSale.sendBooking)
	waitForBlockedQueries(t, server, 3)

	unlock()

	assert.Equal(t, http.StatusCreated, (<-earlierBooking).Status)
	assert.Equal(t, http.StatusOK, (<-pause).Status)
	(<-laterBooking).RequireProblem(http.StatusConflict, openapi.ErrorCodeNotOnSale)
}
