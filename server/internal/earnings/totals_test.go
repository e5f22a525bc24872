package earnings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// listRowVersions returns system columns that change when a row of monthly_totals is written or locked.
func listRowVersions(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	var versions []string
	require.NoError(t, db.Raw("SELECT concat_ws(' ', ctid, xmin, xmax) FROM monthly_totals ORDER BY id").Scan(&versions).Error)
	return versions
}

func TestPendingInsertAndCheckInNeitherWriteNorLockTotals(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	booking := fixture.server.CreateBooking(fixture.session, openapi.BookingStatusConfirmed)
	expectedVersions := listRowVersions(t, fixture.server.DB)

	fixture.server.CreateBooking(fixture.session, openapi.BookingStatusPending)
	require.NoError(t, fixture.server.DB.Model(&booking).Update("checked_in_at", testutil.StartTime).Error)

	assert.Equal(t, expectedVersions, listRowVersions(t, fixture.server.DB))
}

func TestSequentialWritersShareOneTotalsRow(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)

	for range 3 {
		fixture.createCompletedBooking()
	}

	assert.Len(t, listRowVersions(t, fixture.server.DB), 1)
}

func TestTransactionsThatChangeTotalsInOppositeOrderDoNotWait(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	var bookings []model.Booking
	for _, currency := range []string{"EUR", "JPY", "JPY", "EUR"} {
		bookings = append(bookings, fixture.server.CreateBooking(fixture.session, openapi.BookingStatusConfirmed, setAmounts(currency, 1000, 100)))
	}
	transactions := []*gorm.DB{fixture.server.DB.WithContext(t.Context()).Begin(), fixture.server.DB.WithContext(t.Context()).Begin()}

	for index, booking := range bookings {
		transaction := transactions[index%2]
		// One goroutine drives both transactions, so any wait for a lock would never end.
		require.NoError(t, transaction.Exec("SET LOCAL lock_timeout = '10s'").Error)
		require.NoError(t, transaction.Model(&booking).Update("status", openapi.BookingStatusCompleted).Error)
	}
	for _, transaction := range transactions {
		require.NoError(t, transaction.Commit().Error)
	}

	actual := fixture.getEarnings("2027-03")
	assert.Empty(t, actual.Upcoming)
	assert.Equal(t, []openapi.MoneyTotal{
		{Currency: "EUR", GrossMinor: 2000, FeeMinor: 200, NetMinor: 1800, BookingCount: 2},
		{Currency: "JPY", GrossMinor: 2000, FeeMinor: 200, NetMinor: 1800, BookingCount: 2},
	}, actual.Totals)
}

func TestDeletedBookingIsSubtracted(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking()
	booking := fixture.createCompletedBooking()

	require.NoError(t, fixture.server.DB.Delete(&model.ChatThread{ID: booking.ThreadID}).Error)
	require.NoError(t, fixture.server.DB.Delete(&booking).Error)

	assert.Equal(t, oneBookingTotal, fixture.getEarnings("2027-03").Totals)
}
