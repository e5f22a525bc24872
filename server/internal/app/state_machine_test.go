package app_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// bookingMachine applies random operations to one partner's sessions and bookings.
type bookingMachine struct {
	server    *testutil.Server
	partner   testutil.Partner
	offerings []model.Offering
	sessions  []model.Session
	// bookings are the inputs that the server acknowledged.
	bookings []openapi.ConsumerBookingInput
}

var actionPaths = map[openapi.BookingAction]string{
	openapi.BookingActionAccept: "/accept", openapi.BookingActionDecline: "/decline", openapi.BookingActionCancel: "/cancel",
	openapi.BookingActionComplete: "/complete", openapi.BookingActionCheckIn: "/check-in", openapi.BookingActionUndoCheckIn: "/undo-check-in",
}

func TestRandomOperationsKeepSeatsAndMoneyConsistent(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	rapid.Check(t, func(t *rapid.T) {
		server.SetTime(testutil.StartTime)
		machine := &bookingMachine{server: server, partner: server.CreatePartner()}
		for _, isInstant := range []bool{true, false} {
			machine.offerings = append(machine.offerings,
				server.CreateOffering(machine.partner, func(offering *model.Offering) { offering.InstantConfirmation = isInstant }))
			machine.addSession(t)
			machine.addBookings(t)
		}
		t.Repeat(map[string]func(*rapid.T){
			"addSession": machine.addSession, "changeSession": machine.changeSession, "addBookings": machine.addBookings,
			"applyPartnerActions": machine.applyPartnerActions, "cancelAsTraveler": machine.cancelAsTraveler,
			"advanceClock": machine.advanceClock, "runJobs": machine.runJobs, "": machine.checkInvariants,
		})

		server.Clock.Advance(48 * time.Hour)
		machine.runJobs(t)
		machine.checkInvariants(t)
		require.Zero(t, countRows(t, server, `bookings WHERE partner_id = ?
			AND (status IN ('pending', 'confirmed') OR (status = 'completed') <> (settlement_id IS NOT NULL))`, machine.partner.ID))
	})
	require.Positive(t, countRows(t, server, "settlements"), "no sequence reached a settlement")
}

func (m *bookingMachine) addSession(t *rapid.T) {
	// The offset in seconds keeps the start times of an offering distinct.
	delay := time.Duration(rapid.SampledFrom([]int{1, 3, 30}).Draw(t, "hours"))*time.Hour + time.Duration(len(m.sessions))*time.Second
	m.sessions = append(m.sessions, m.server.CreateSession(rapid.SampledFrom(m.offerings).Draw(t, "offering"), m.server.Clock.Now().Add(delay)))
}

func (m *bookingMachine) drawSession(t *rapid.T) model.Session {
	session := m.sessions[len(m.sessions)-1-rapid.IntRange(0, len(m.sessions)-1).Draw(t, "sessionAge")]
	return testutil.LoadRow[model.Session](m.server, session.ID)
}

func (m *bookingMachine) drawBookingID(t *rapid.T) string {
	return m.bookings[rapid.IntRange(0, len(m.bookings)-1).Draw(t, "bookingIndex")].ID.String()
}

func (m *bookingMachine) changeSession(t *rapid.T) {
	path := "/sessions/" + m.drawSession(t).ID.String()
	var response testutil.Response
	switch rapid.SampledFrom([]string{"capacity", "salesStopped", "cancel"}).Draw(t, "change") {
	case "capacity":
		response = m.partner.Patch(path, jsonObject{"capacity": rapid.IntRange(1, 12).Draw(t, "capacity")})
	case "salesStopped":
		response = m.partner.Patch(path, jsonObject{"salesStopped": rapid.Bool().Draw(t, "salesStopped")})
	default:
		response = m.partner.Post(path+"/cancel", nil)
	}
	require.Contains(t, []int{http.StatusOK, http.StatusConflict, http.StatusUnprocessableEntity}, response.Status)
}

func (m *bookingMachine) addBookings(t *rapid.T) {
	for _, participantCount := range rapid.SliceOfN(rapid.IntRange(1, 6), 1, 3).Draw(t, "participantCounts") {
		session := m.drawSession(t)
		isBookable := session.Status == openapi.SessionStatusOpen && !session.SalesStopped &&
			m.server.Clock.Now().Before(session.StartsAt) && session.BookedCount+participantCount <= session.Capacity
		input := newBookingInput(session.ID, participantCount)

		response := m.server.NewConsumerClient().Post("/consumer/bookings", input)

		require.Equal(t, lo.Ternary(isBookable, http.StatusCreated, http.StatusConflict), response.Status, "%s", response.Body)
		if isBookable {
			m.bookings = append(m.bookings, input)
		}
	}
}

func (m *bookingMachine) applyPartnerActions(t *rapid.T) {
	path := "/bookings/" + m.drawBookingID(t)
	for _, action := range rapid.SliceOfN(rapid.SampledFrom(slices.Sorted(slices.Values(lo.Keys(actionPaths)))), 1, 4).Draw(t, "actions") {
		before := testutil.DecodeJSON[openapi.Booking](m.partner.Get(path), http.StatusOK)

		response := m.partner.Post(path+actionPaths[action], jsonObject{"reason": "Storm"})

		after := testutil.DecodeJSON[openapi.Booking](m.partner.Get(path), http.StatusOK)
		isChanged := before.Status != after.Status || (before.CheckedInAt == nil) != (after.CheckedInAt == nil)
		require.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.Status)
		require.Equal(t, slices.Contains(before.AllowedActions, action), isChanged, "%s from %s", action, before.Status)
	}
}

func (m *bookingMachine) cancelAsTraveler(t *rapid.T) {
	response := m.server.NewConsumerClient().Post("/consumer/bookings/"+m.drawBookingID(t)+"/cancel", nil)
	require.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.Status)
}

func (m *bookingMachine) advanceClock(t *rapid.T) {
	m.server.Clock.Advance(time.Duration(rapid.SampledFrom([]int{30, 61, 120, 1440}).Draw(t, "minutes")) * time.Minute)
}

func (m *bookingMachine) runJobs(*rapid.T) {
	m.server.NewBackOfficeClient().Post("/back-office/settlement-runs", jsonObject{"periodStart": "2027-03-01", "periodEnd": "2027-12-31"}).
		RequireStatus(http.StatusAccepted)
	m.server.RunJobs()
}

func (m *bookingMachine) checkInvariants(t *rapid.T) {
	requireConsistentSeats(t, m.server)
	var stored []model.Booking
	require.NoError(t, m.server.DB.Where("partner_id = ?", m.partner.ID).Find(&stored).Error)
	require.ElementsMatch(t,
		lo.Map(m.bookings, func(input openapi.ConsumerBookingInput, _ int) []any {
			return []any{input.ID, input.TotalMinor, *input.FeeMinor}
		}),
		lo.Map(stored, func(row model.Booking, _ int) []any { return []any{row.ID, row.TotalMinor, row.FeeMinor} }))

	require.Zero(t, countRows(t, m.server, `(
		SELECT FROM (
			SELECT status, 1 AS booking_count, total_minor AS gross_minor, fee_minor FROM bookings
			WHERE status IN ('confirmed', 'completed', 'no_show')
			UNION ALL SELECT status, -booking_count, -gross_minor, -fee_minor FROM monthly_totals
		) terms GROUP BY status HAVING sum(booking_count) <> 0 OR sum(gross_minor) <> 0 OR sum(fee_minor) <> 0
	) differences`), "monthly_totals differs from the bookings")
	require.Zero(t, countRows(t, m.server, `settlements WHERE NOT EXISTS (
		SELECT FROM bookings WHERE settlement_id = settlements.id
		HAVING bool_and(bookings.status = 'completed') AND count(*) = settlements.booking_count
			AND sum(total_minor) = settlements.gross_minor AND sum(bookings.fee_minor) = settlements.fee_minor
	)`), "a settlement differs from its bookings")
}
