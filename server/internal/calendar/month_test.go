package calendar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func getDays(partner testutil.Partner, month string) []openapi.CalendarDay {
	return testutil.DecodeJSON[openapi.Calendar](partner.Get("/calendar?month="+month), http.StatusOK).Days
}

func TestMonthCountsEachSessionOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner)
	startsAt := testutil.StartTime.Add(time.Hour)
	server.CreateSession(offering, startsAt)
	server.CreateSession(offering, startsAt, func(session *model.Session) { session.BookedCount = 10 })
	server.CreateSession(offering, startsAt, func(session *model.Session) { session.BookedCount, session.SalesStopped = 10, true })
	server.CreateSession(offering, startsAt, func(session *model.Session) { session.Status = openapi.SessionStatusCancelled })
	server.CreateSession(offering, testutil.StartTime.Add(-2*time.Hour), func(session *model.Session) { session.BookedCount = 3 })
	server.CreateSession(server.CreateOffering(server.CreatePartner()), startsAt)

	days := getDays(partner, "2027-03")

	require.Len(t, days, 1)
	assert.Equal(t, openapi.CalendarDay{
		Date: days[0].Date, OpenCount: 1, FullCount: 1, StoppedCount: 1, CancelledCount: 1, CompletedCount: 1, BookedCount: 23,
	}, days[0])
}

func TestMonthUsesTheOfferingsLocalDate(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner, func(offering *model.Offering) { offering.Timezone = "Asia/Tokyo" })
	server.CreateSession(offering, time.Date(2027, time.June, 30, 23, 0, 0, 0, time.UTC))

	assert.Empty(t, getDays(partner, "2027-06"))
	assert.Equal(t, "2027-07-01", getDays(partner, "2027-07")[0].Date.String())
}

func TestMonthRejectsInvalidMonth(t *testing.T) {
	t.Parallel()
	response := testutil.NewServer(t).CreatePartner().Get("/calendar?month=2027-13")

	response.RequireFieldErrors(map[string]openapi.FieldErrorCode{"month": openapi.FieldErrorCodeInvalid})
}
