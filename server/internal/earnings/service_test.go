package earnings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/earnings"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

type earningsFixture struct {
	server   *testutil.Server
	partner  testutil.Partner
	offering model.Offering
	session  model.Session
}

// createEarningsFixture stores a session that starts at testutil.StartTime, on 2027-03-01.
func createEarningsFixture(t *testing.T) earningsFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	offering := server.CreateOffering(partner)
	session := server.CreateSession(offering, testutil.StartTime, func(session *model.Session) { session.Capacity = 1000 })
	return earningsFixture{server, partner, offering, session}
}

func (f earningsFixture) createCompletedBooking(options ...func(booking *model.Booking)) model.Booking {
	return f.server.CreateBooking(f.session, openapi.BookingStatusCompleted, options...)
}

func (f earningsFixture) getEarnings(month string) openapi.Earnings {
	return testutil.DecodeJSON[openapi.Earnings](f.partner.Get("/earnings?month="+month), http.StatusOK)
}

func setAmounts(currency string, totalMinor, feeMinor int64) func(booking *model.Booking) {
	return func(booking *model.Booking) {
		booking.Currency, booking.TotalMinor, booking.FeeMinor = currency, totalMinor, feeMinor
	}
}

var oneBookingTotal = []openapi.MoneyTotal{{Currency: "EUR", GrossMinor: 10000, FeeMinor: 1500, NetMinor: 8500, BookingCount: 1}}

func TestTwoCompletedBookingsSumToGrossFeeAndNet(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()
	fixture.createCompletedBooking()

	expected := []openapi.MoneyTotal{{Currency: "EUR", GrossMinor: 20000, FeeMinor: 3000, NetMinor: 17000, BookingCount: 2}}
	assert.Equal(t, expected, fixture.getEarnings("2027-03").Totals)
}

func TestStoredFeesAreSummedWithoutRounding(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	for range 3 {
		fixture.createCompletedBooking(setAmounts("EUR", 1010, 152))
	}

	expected := []openapi.MoneyTotal{{Currency: "EUR", GrossMinor: 3030, FeeMinor: 456, NetMinor: 2574, BookingCount: 3}}
	assert.Equal(t, expected, fixture.getEarnings("2027-03").Totals)
}

func TestOnlyCompletedBookingsAreIncome(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	for _, status := range []openapi.BookingStatus{
		openapi.BookingStatusCompleted, openapi.BookingStatusConfirmed, openapi.BookingStatusNoShow, openapi.BookingStatusPending,
		openapi.BookingStatusDeclined, openapi.BookingStatusCancelledByPartner, openapi.BookingStatusCancelledByTraveler,
	} {
		fixture.server.CreateBooking(fixture.session, status)
	}

	actual := fixture.getEarnings("2027-03")

	assert.Equal(t, oneBookingTotal, actual.Totals)
	assert.Equal(t, oneBookingTotal, actual.Upcoming)
	assert.Equal(t, oneBookingTotal, actual.NoShows)
}

func TestCorrectedNoShowBecomesIncome(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	booking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusNoShow)

	fixture.partner.Post("/bookings/"+booking.ID.String()+"/complete", nil).RequireStatus(http.StatusOK)

	actual := fixture.getEarnings("2027-03")
	assert.Equal(t, oneBookingTotal, actual.Totals)
	assert.Empty(t, actual.NoShows)
}

func TestBookingCountsInMonthOfLocalStartDate(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	offering := fixture.server.CreateOffering(fixture.partner, func(offering *model.Offering) { offering.Timezone = "Asia/Tokyo" })
	fixture.session = fixture.server.CreateSession(offering, time.Date(2027, time.June, 30, 23, 0, 0, 0, time.UTC))
	fixture.createCompletedBooking()

	assert.Empty(t, fixture.getEarnings("2027-06").Totals)
	assert.Empty(t, fixture.exportMonth("2027-06"))
	assert.Equal(t, oneBookingTotal, fixture.getEarnings("2027-07").Totals)
	assert.Len(t, fixture.exportMonth("2027-07"), 1)
}

func TestProfileCurrencyComesFirst(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	for _, currency := range []string{"JPY", "EUR", "AUD"} {
		fixture.createCompletedBooking(setAmounts(currency, 4500, 0))
	}

	currencies := lo.Map(fixture.getEarnings("2027-03").Totals, func(total openapi.MoneyTotal, _ int) string { return total.Currency })

	assert.Equal(t, []string{"EUR", "AUD", "JPY"}, currencies)
}

func TestOfferingsAreSortedByNetIncome(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()
	kayak := fixture.server.CreateOffering(fixture.partner, func(offering *model.Offering) {
		offering.Title, offering.ThumbnailURL = "Kayak Tour", new("/photos/kayak.jpg")
	})
	fixture.server.CreateBooking(fixture.server.CreateSession(kayak, testutil.StartTime), openapi.BookingStatusCompleted, setAmounts("EUR", 9000, 0))

	assert.Equal(t, []openapi.OfferingTotal{
		{OfferingID: kayak.ID, Title: "Kayak Tour", ThumbnailURL: kayak.ThumbnailURL, Currency: "EUR", GrossMinor: 9000, NetMinor: 9000, BookingCount: 1},
		{OfferingID: fixture.offering.ID, Title: fixture.offering.Title, Currency: "EUR", GrossMinor: 10000, FeeMinor: 1500, NetMinor: 8500, BookingCount: 1},
	}, fixture.getEarnings("2027-03").Offerings)
}

func TestHistoryIsSixMonthBlockThatContainsMonth(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)

	for month, expectedRange := range map[string][]string{
		"2027-03": {"2026-10", "2027-03"},
		"2026-10": {"2026-10", "2027-03"},
		"2026-09": {"2026-04", "2026-09"},
		"2027-04": {"2027-04", "2027-09"},
	} {
		history := fixture.getEarnings(month).History
		require.Len(t, history, 6)
		assert.Equal(t, expectedRange, []string{history[0].Month, history[5].Month}, month)
	}
}

func TestHistoryEndsAtCurrentMonthInProfileTimezone(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()
	fixture.server.SetTime(time.Date(2027, time.March, 31, 22, 30, 0, 0, time.UTC))

	assert.Equal(t, []openapi.MonthTotals{
		{Month: "2027-03", Totals: oneBookingTotal}, {Month: "2027-04", Totals: []openapi.MoneyTotal{}},
	}, fixture.getEarnings("2027-04").History[4:])
}

func TestAnotherPartnersBookingsAreExcluded(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()
	fixture.partner = fixture.server.CreatePartner()

	actual := fixture.getEarnings("2027-03")

	assert.Empty(t, actual.Totals)
	assert.Empty(t, actual.Offerings)
	assert.Empty(t, fixture.exportMonth("2027-03"))
}

func TestInvalidMonthIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)

	for _, path := range []string{"/earnings?month=2027-13", "/earnings?month=March", "/earnings/export?month=2027-03%0D%0Ax"} {
		response := fixture.partner.Get(path)
		response.RequireFieldErrors(map[string]openapi.FieldErrorCode{"month": openapi.FieldErrorCodeInvalid})
		assert.Empty(t, response.Header.Get("Content-Disposition"))
	}
}

func TestFirstAndLastParsableMonthsAreEmpty(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)

	for _, month := range []string{"0000-01", "9999-12"} {
		assert.Empty(t, fixture.getEarnings(month).Totals)
		assert.Empty(t, fixture.exportMonth(month))
	}
}

func TestListMonthTotalsAcceptsAnyDateOfMonth(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()

	actual, err := earnings.ListMonthTotals(fixture.server.DB, fixture.partner.Partner, time.Date(2027, time.March, 31, 0, 0, 0, 0, time.UTC))

	require.NoError(t, err)
	assert.Equal(t, oneBookingTotal, actual)
}
