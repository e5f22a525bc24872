package earnings_test

import (
	"errors"
	"io"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const (
	exportPath = "/earnings/export?month=2027-03"
	// twoPageBookingCount is one more than a page of database.Keyset.VisitRows.
	twoPageBookingCount = 201
)

func (f earningsFixture) exportMonth(month string) [][]string {
	return testutil.DecodeCSV(f.partner.Get("/earnings/export?month=" + month))
}

func (f earningsFixture) createTwoPagesOfBookings() []model.Booking {
	return lo.Times(twoPageBookingCount, func(int) model.Booking { return f.createCompletedBooking() })
}

// failBookingQuery makes the query on bookings with the given 1-based number fail.
func (f earningsFixture) failBookingQuery(t *testing.T, queryNumber int32) {
	t.Helper()
	var queryCount atomic.Int32
	require.NoError(t, f.server.DB.Callback().Query().Before("gorm:query").Register("test:fail", func(db *gorm.DB) {
		if db.Statement.Table == "bookings" && queryCount.Add(1) == queryNumber {
			_ = db.AddError(errors.New("injected query failure"))
		}
	}))
}

func TestExportIsUTF8WithByteOrderMarkAndCRLF(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	settlement := fixture.server.CreateSettlement(fixture.createCompletedBooking(func(booking *model.Booking) {
		booking.Reference, booking.TravelerFirstName = "7K2M9Q", `Zoë, "민준"`
	}))

	response := fixture.partner.Get(exportPath)

	assert.Equal(t, "\uFEFFReference,Date,Offering,Traveler,Guests,Currency,Gross,Fee,Net,Settlement,Settlement period\r\n"+
		`7K2M9Q,2027-03-01,High Ridge Guided Hike,"Zoë, ""민준""",2,EUR,100.00,15.00,85.00,`+settlement.ID.String()+
		",2027-03-01 to 2027-03-01\r\n", string(response.Body))
	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "attachment; filename=daymark-earnings-2027-03.csv", response.Header.Get("Content-Disposition"))
}

func TestExportKeepsTextAsTextAndAmountsAsNumbers(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	require.NoError(t, fixture.server.DB.Model(&fixture.offering).Update("title", "@home tour").Error)
	fixture.createCompletedBooking(func(booking *model.Booking) { booking.Reference, booking.TravelerFirstName = "12E345", "=2+3" })

	expected := [][]string{{"'12E345", "2027-03-01", "'@home tour", "'=2+3", "2", "EUR", "100.00", "15.00", "85.00", "", ""}}
	assert.Equal(t, expected, fixture.exportMonth("2027-03"))
}

func TestExportUsesEachCurrencysExponent(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createCompletedBooking(setAmounts("JPY", 4500, 675))
	fixture.createCompletedBooking(setAmounts("KWD", 1005, 5))

	amounts := lo.Map(fixture.exportMonth("2027-03"), func(record []string, _ int) []string { return record[5:9] })

	assert.Equal(t, [][]string{{"JPY", "4500", "675", "3825"}, {"KWD", "1.005", "0.005", "1.000"}}, amounts)
}

func TestExportListsEachBookingOnceAcrossPages(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createTwoPagesOfBookings()

	assert.Len(t, fixture.exportMonth("2027-03"), twoPageBookingCount)
}

type writerFunc func(content []byte) (int, error)

func (write writerFunc) Write(content []byte) (int, error) { return write(content) }

func TestExportHoldsNoConnectionWhileWriting(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createTwoPagesOfBookings()
	pool := lo.Must(fixture.server.DB.DB())
	var connectionCounts []int

	err := fixture.server.App.Services.Earnings.ExportMonth(t.Context(), fixture.partner.ID, "2027-03", writerFunc(func(content []byte) (int, error) {
		connectionCounts = append(connectionCounts, pool.Stats().InUse)
		return len(content), nil
	}))

	require.NoError(t, err)
	assert.Greater(t, len(connectionCounts), 1)
	assert.Zero(t, lo.Sum(connectionCounts))
}

func TestExportFailureBeforeFirstRowIsProblem(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.failBookingQuery(t, 1)

	fixture.partner.Get(exportPath).RequireProblem(http.StatusInternalServerError, openapi.ErrorCodeInternal)
}

func TestExportFailureMidwayFailsDownload(t *testing.T) {
	t.Parallel()
	fixture := createEarningsFixture(t)
	fixture.createTwoPagesOfBookings()
	fixture.failBookingQuery(t, 2)
	request := lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, fixture.server.URL+exportPath, nil))
	request.Header.Set("Authorization", "Bearer "+fixture.server.CreateTokens(*fixture.partner.AuthUserID).AccessToken)

	// Whether the status line precedes the abort depends on the server's buffers.
	response, err := http.DefaultClient.Do(request)
	if err == nil {
		defer response.Body.Close()
		_, err = io.ReadAll(response.Body)
	}

	assert.ErrorContains(t, err, "EOF")
}
