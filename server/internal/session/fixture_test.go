package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type (
	jsonObject  = map[string]any
	fieldErrors = map[string]openapi.FieldErrorCode
)

type offeringFixture struct {
	*testutil.Server
	partner      testutil.Partner
	offering     model.Offering
	sessionsPath string
}

// createOfferingFixture stores one published offering in Europe/Madrid, without sessions.
func createOfferingFixture(t *testing.T, options ...func(offering *model.Offering)) offeringFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner, options...)
	return offeringFixture{server, partner, offering, "/offerings/" + offering.ID.String() + "/sessions"}
}

// addSession stores a session with 10 seats that starts hourCount hours after testutil.StartTime.
func (f offeringFixture) addSession(hourCount int, options ...func(session *model.Session)) model.Session {
	return f.CreateSession(f.offering, testutil.StartTime.Add(time.Duration(hourCount)*time.Hour), options...)
}

func (f offeringFixture) createSessions(input jsonObject) []openapi.Session {
	return testutil.DecodeJSON[openapi.SessionList](f.partner.Post(f.sessionsPath, input), http.StatusOK).Items
}

// createDailySessions stores 600 sessions, one a day from 2027-04-01.
func (f offeringFixture) createDailySessions(startTime string) {
	f.createSessions(jsonObject{
		"startDate": "2027-04-01", "endDate": "2028-11-20", "weekdays": []int{1, 2, 3, 4, 5, 6, 7}, "startTimes": []string{startTime}, "capacity": 8,
	})
}

func (f offeringFixture) getView(session model.Session) openapi.Session {
	return testutil.DecodeJSON[openapi.Session](f.partner.Get(getSessionPath(session)), http.StatusOK)
}

func (f offeringFixture) loadSession(session model.Session) model.Session {
	return testutil.LoadRow[model.Session](f.Server, session.ID)
}

func (f offeringFixture) loadBookingStatus(booking model.Booking) openapi.BookingStatus {
	return testutil.LoadRow[model.Booking](f.Server, booking.ID).Status
}

func getSessionPath(session model.Session) string {
	return "/sessions/" + session.ID.String()
}

func getViewIDs(views []openapi.Session) []uuid.UUID {
	return lo.Map(views, func(view openapi.Session, _ int) uuid.UUID { return view.ID })
}

func formatStartInstants(views []openapi.Session) []string {
	return lo.Map(views, func(view openapi.Session, _ int) string { return view.StartsAt.Format(time.RFC3339) })
}

func setTimezone(timezone string) func(offering *model.Offering) {
	return func(offering *model.Offering) { offering.Timezone = timezone }
}

func setParticipants(participantCount int) func(booking *model.Booking) {
	return func(booking *model.Booking) { booking.Participants = participantCount }
}

func markCancelled(session *model.Session) { session.Status = openapi.SessionStatusCancelled }

func stopSales(session *model.Session) { session.SalesStopped = true }
