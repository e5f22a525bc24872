package settlement_test

import (
	"flag"
	"maps"
	"net/http"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// TestMain sets rapid's defaults. The flags -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	lo.Must0(flag.Set("rapid.seed", "20270301"))
	lo.Must0(flag.Set("rapid.checks", "20"))
	lo.Must0(flag.Set("rapid.nofailfile", "true"))
	os.Exit(m.Run())
}

var (
	currencyExponents = map[string]int{"EUR": 2, "IDR": 2, "JPY": 0, "KWD": 3}
	bookingDates      = []string{"2026-12-31", "2027-01-01", "2027-01-31", "2027-02-01", "2027-02-28"}
	bookingMonths     = []string{"2026-12", "2027-01", "2027-02"}
	nextBookingStatus = map[openapi.BookingStatus][]openapi.BookingStatus{
		"pending":   {"confirmed", "declined", "cancelled_by_traveler"},
		"confirmed": {"completed", "no_show", "cancelled_by_partner"},
		"no_show":   {"completed"},
	}
)

// moneyModel is the expected state of one partner.
type moneyModel struct {
	settlementFixture
	bookings []*model.Booking
}

func TestEarningsSettlementsAndCSVAgree(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)

	rapid.Check(t, func(t *rapid.T) {
		state := &moneyModel{settlementFixture: fixture.addPartner()}
		for range rapid.IntRange(1, 3).Draw(t, "runCount") {
			for range rapid.IntRange(1, 8).Draw(t, "bookingCount") {
				state.addBooking(t)
			}
			state.changeStatuses(t)
			state.runSettlement(t, rapid.SampledFrom(bookingDates).Draw(t, "periodEnd"))
		}
		state.runSettlement(t, slices.Max(bookingDates))

		state.checkMonths(t)
		state.checkSettlements(t)
	})
}

func (m *moneyModel) addBooking(t *rapid.T) {
	date := rapid.SampledFrom(bookingDates).Draw(t, "date")
	status := rapid.SampledFrom([]openapi.BookingStatus{"completed", "confirmed", "no_show", "pending"}).Draw(t, "status")
	m.bookings = append(m.bookings, new(m.createBooking(date, status, func(row *model.Booking) {
		row.Currency = rapid.SampledFrom(slices.Sorted(maps.Keys(currencyExponents))).Draw(t, "currency")
		row.TotalMinor = rapid.Int64Range(1, 1e15).Draw(t, "totalMinor")
		row.FeeMinor = rapid.Int64Range(0, row.TotalMinor).Draw(t, "feeMinor")
		row.TravelerFirstName = rapid.StringMatching(`[=+\-@",;\r\n a-zë민0-9]{1,8}`).Draw(t, "travelerFirstName")
	})))
}

// changeStatuses runs one multi-row transition per status, all in one transaction.
func (m *moneyModel) changeStatuses(t *rapid.T) {
	bookingIDs := map[openapi.BookingStatus]database.UUIDArray{}
	for _, row := range m.bookings {
		if statuses := nextBookingStatus[row.Status]; len(statuses) > 0 && rapid.Bool().Draw(t, "changesStatus") {
			row.Status = rapid.SampledFrom(statuses).Draw(t, "nextStatus")
			bookingIDs[row.Status] = append(bookingIDs[row.Status], row.ID)
		}
	}
	require.NoError(t, m.server.App.Services.Store.Transact(t.Context(), func(tx *database.Tx) error {
		for _, status := range slices.Sorted(maps.Keys(bookingIDs)) {
			rows, err := booking.LockBookings(tx, "id = ANY(?)", bookingIDs[status])
			if err != nil {
				return err
			}
			if err := booking.ApplyTransition(tx, rows, booking.Transition{Status: status, Actor: openapi.ActorSystem}); err != nil {
				return err
			}
		}
		return nil
	}))
}

// runSettlement runs no other job, since those would change statuses behind the model.
func (m *moneyModel) runSettlement(t *rapid.T, periodEnd string) {
	m.backOffice.Post(runsPath, map[string]string{"periodStart": bookingDates[0], "periodEnd": periodEnd}).RequireStatus(http.StatusAccepted)
	require.NoError(t, m.server.App.Services.Settlements.ProcessRuns(t.Context()))
}

func (m *moneyModel) checkMonths(t *rapid.T) {
	for _, month := range bookingMonths {
		sumMonth := func(status openapi.BookingStatus) []openapi.MoneyTotal {
			return m.sumBookings(func(row *model.Booking) bool {
				return row.Status == status && row.LocalDate.Format(localtime.MonthLayout) == month
			})
		}
		actual := testutil.DecodeJSON[openapi.Earnings](m.partner.Get("/earnings?month="+month), http.StatusOK)
		offeringTotals := lo.Map(actual.Offerings, func(total openapi.OfferingTotal, _ int) openapi.MoneyTotal {
			return openapi.MoneyTotal{
				Currency: total.Currency, GrossMinor: total.GrossMinor, FeeMinor: total.FeeMinor, NetMinor: total.NetMinor, BookingCount: total.BookingCount,
			}
		})
		require.ElementsMatch(t, sumMonth("completed"), actual.Totals)
		require.ElementsMatch(t, sumMonth("confirmed"), actual.Upcoming)
		require.ElementsMatch(t, sumMonth("no_show"), actual.NoShows)
		require.ElementsMatch(t, actual.Totals, sumByCurrency(offeringTotals))
		require.ElementsMatch(t, actual.Totals, m.sumCSV(t, "/earnings/export?month="+month))
	}
}

func (m *moneyModel) checkSettlements(t *rapid.T) {
	var totals []openapi.MoneyTotal
	for _, settlement := range m.listSettlements() {
		total := []openapi.MoneyTotal{{
			Currency: settlement.Currency, GrossMinor: settlement.GrossMinor, FeeMinor: settlement.FeeMinor,
			NetMinor: settlement.NetMinor, BookingCount: settlement.BookingCount,
		}}
		require.Equal(t, total, m.sumBookings(func(row *model.Booking) bool {
			return slices.Contains(*settlement.BookingIds, row.ID) && !row.LocalDate.After(settlement.PeriodEnd.Time)
		}))
		require.Equal(t, total, m.sumCSV(t, "/settlements/"+settlement.ID.String()+"/export"))
		totals = append(totals, total...)
	}
	require.ElementsMatch(t, m.sumBookings(func(row *model.Booking) bool { return row.Status == "completed" }), sumByCurrency(totals))
}

func (m *moneyModel) sumBookings(isIncluded func(row *model.Booking) bool) []openapi.MoneyTotal {
	return sumByCurrency(lo.FilterMap(m.bookings, func(row *model.Booking, _ int) (openapi.MoneyTotal, bool) {
		return openapi.MoneyTotal{
			Currency: row.Currency, GrossMinor: row.TotalMinor, FeeMinor: row.FeeMinor, NetMinor: row.TotalMinor - row.FeeMinor, BookingCount: 1,
		}, isIncluded(row)
	}))
}

func (m *moneyModel) sumCSV(t *rapid.T, path string) []openapi.MoneyTotal {
	return sumByCurrency(lo.Map(testutil.DecodeCSV(m.partner.Get(path)), func(record []string, _ int) openapi.MoneyTotal {
		currency := record[5]
		parseMinor := func(cell string) int64 {
			integerDigits, fractionDigits, _ := strings.Cut(cell, ".")
			require.Len(t, fractionDigits, currencyExponents[currency])
			return lo.Must(strconv.ParseInt(integerDigits+fractionDigits, 10, 64))
		}
		return openapi.MoneyTotal{
			Currency: currency, GrossMinor: parseMinor(record[6]), FeeMinor: parseMinor(record[7]), NetMinor: parseMinor(record[8]), BookingCount: 1,
		}
	}))
}

func sumByCurrency(totals []openapi.MoneyTotal) []openapi.MoneyTotal {
	sums := map[string]openapi.MoneyTotal{}
	for _, total := range totals {
		sum := sums[total.Currency]
		sums[total.Currency] = openapi.MoneyTotal{
			Currency: total.Currency, GrossMinor: sum.GrossMinor + total.GrossMinor, FeeMinor: sum.FeeMinor + total.FeeMinor,
			NetMinor: sum.NetMinor + total.NetMinor, BookingCount: sum.BookingCount + total.BookingCount,
		}
	}
	return lo.Values(sums)
}
