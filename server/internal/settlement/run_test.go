package settlement_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const runsPath = "/back-office/settlement-runs"

type settlementFixture struct {
	server     *testutil.Server
	partner    testutil.Partner
	backOffice *testutil.Client
}

func createSettlementFixture(t *testing.T) settlementFixture {
	t.Helper()
	server := testutil.NewServer(t)
	return settlementFixture{server, server.CreatePartner(), server.NewBackOfficeClient()}
}

func (f settlementFixture) addPartner() settlementFixture {
	f.partner = f.server.CreatePartner()
	return f
}

func (f settlementFixture) createBooking(date string, status openapi.BookingStatus, options ...func(booking *model.Booking)) model.Booking {
	startsAt := lo.Must(time.Parse(time.DateOnly, date)).Add(10 * time.Hour)
	return f.server.CreateBooking(f.server.CreateSession(f.server.CreateOffering(f.partner), startsAt), status, options...)
}

func (f settlementFixture) createCompletedBooking(options ...func(booking *model.Booking)) model.Booking {
	return f.createBooking("2027-02-28", openapi.BookingStatusCompleted, options...)
}

func (f settlementFixture) requestFebruaryRun() {
	f.backOffice.Post(runsPath, map[string]string{"periodStart": "2027-02-01", "periodEnd": "2027-02-28"}).RequireStatus(http.StatusAccepted)
}

func (f settlementFixture) settleFebruary() {
	f.requestFebruaryRun()
	f.server.RunJobs()
}

func (f settlementFixture) listSettlements() []openapi.Settlement {
	return testutil.DecodeJSON[openapi.SettlementPage](f.partner.Get("/settlements"), http.StatusOK).Items
}

func TestRunSettlesCompletedBookingsUpToPeriodEnd(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	beforePeriod := fixture.createBooking("2027-01-15", openapi.BookingStatusCompleted)
	onPeriodEnd := fixture.createCompletedBooking()
	fixture.createBooking("2027-03-01", openapi.BookingStatusCompleted)
	fixture.createBooking("2027-02-10", openapi.BookingStatusNoShow)

	fixture.settleFebruary()

	actual := fixture.listSettlements()
	require.Len(t, actual, 1)
	assert.Equal(t, openapi.Settlement{
		ID: actual[0].ID, PartnerID: fixture.partner.ID, Status: openapi.SettlementStatusScheduled, CreatedAt: testutil.StartTime,
		PeriodStart: types.Date{Time: onPeriodEnd.LocalDate.AddDate(0, 0, -27)}, PeriodEnd: types.Date{Time: onPeriodEnd.LocalDate},
		Currency: "EUR", GrossMinor: 20000, FeeMinor: 3000, NetMinor: 17000,
		BookingCount: 2, BookingIds: &[]uuid.UUID{beforePeriod.ID, onPeriodEnd.ID},
	}, actual[0])
}

func TestRunCreatesOneSettlementPerPartnerAndCurrency(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	fixture.createCompletedBooking()
	fixture.createCompletedBooking(func(booking *model.Booking) { booking.Currency = "JPY" })
	other := fixture.addPartner()
	other.createCompletedBooking()

	fixture.settleFebruary()

	assert.Len(t, fixture.listSettlements(), 2)
	assert.Len(t, other.listSettlements(), 1)
	assert.Len(t, fixture.server.ListEvents(event.SettlementUpdated), 3)
}

func TestBookingCompletedAfterRunJoinsNextRun(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	booking := fixture.createBooking("2027-02-28", openapi.BookingStatusNoShow)
	fixture.settleFebruary()
	fixture.partner.Post("/bookings/"+booking.ID.String()+"/complete", nil).RequireStatus(http.StatusOK)

	fixture.server.RunJobs()
	require.Empty(t, fixture.listSettlements())
	fixture.settleFebruary()

	assert.Len(t, fixture.listSettlements(), 1)
}

func TestParallelRunsSettleEachBookingOnce(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	partners := lo.Times(5, func(int) settlementFixture { return fixture.addPartner() })
	for _, partner := range partners {
		partner.createCompletedBooking()
		partner.createCompletedBooking()
		fixture.requestFebruaryRun()
	}

	runErrors := testutil.RunInParallel(4, func(int) error { return fixture.server.App.Services.Settlements.ProcessRuns(t.Context()) })

	assert.Equal(t, make([]error, 4), runErrors)
	for _, partner := range partners {
		settlements := partner.listSettlements()
		require.Len(t, settlements, 1)
		assert.Equal(t, int64(20000), settlements[0].GrossMinor)
		assert.Len(t, *settlements[0].BookingIds, 2)
	}
	assert.Len(t, fixture.server.ListEvents(event.SettlementUpdated), len(partners))
}

func TestDatabaseRejectsSecondSettlementOfBooking(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	booking := fixture.createCompletedBooking()
	first := fixture.server.CreateSettlement(booking)
	second := fixture.server.CreateSettlement(fixture.createCompletedBooking())

	err := fixture.server.DB.Model(&booking).Update("settlement_id", second.ID).Error

	require.ErrorContains(t, err, "already belongs to settlement")
	assert.Equal(t, &first.ID, testutil.LoadRow[model.Booking](fixture.server, booking.ID).SettlementID)
}

func TestFailingPartnerDoesNotBlockOthersAndIsRetried(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	fixture.createCompletedBooking(func(booking *model.Booking) { booking.Currency = "JPY" })
	other := fixture.addPartner()
	other.createCompletedBooking()
	fixture.requestFebruaryRun()
	require.NoError(t, fixture.server.DB.Exec("ALTER TABLE settlements ADD CONSTRAINT injected_failure CHECK (currency <> 'JPY')").Error)

	require.ErrorContains(t, fixture.server.App.Services.Settlements.ProcessRuns(t.Context()), "injected_failure")
	require.Len(t, other.listSettlements(), 1)
	lateBooking := other.createCompletedBooking()
	require.NoError(t, fixture.server.DB.Exec("ALTER TABLE settlements DROP CONSTRAINT injected_failure").Error)
	fixture.server.RunJobs()

	assert.Len(t, fixture.listSettlements(), 1)
	assert.Len(t, other.listSettlements(), 1)
	assert.Nil(t, testutil.LoadRow[model.Booking](fixture.server, lateBooking.ID).SettlementID)
}

func TestErasedPartnerIsSettled(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	booking := fixture.createCompletedBooking()
	require.NoError(t, fixture.server.DB.Delete(&model.User{ID: *fixture.partner.AuthUserID}).Error)

	fixture.settleFebruary()

	assert.NotNil(t, testutil.LoadRow[model.Booking](fixture.server, booking.ID).SettlementID)
}

func TestInvalidPeriodIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)

	fixture.backOffice.Post(runsPath, map[string]string{"periodStart": "2027-02-02", "periodEnd": "2027-02-01"}).
		RequireFieldErrors(map[string]openapi.FieldErrorCode{"periodEnd": openapi.FieldErrorCodeBeforeStart})
	fixture.backOffice.Post(runsPath, nil).
		RequireFieldErrors(map[string]openapi.FieldErrorCode{"periodStart": openapi.FieldErrorCodeRequired, "periodEnd": openapi.FieldErrorCodeRequired})

	assert.Empty(t, testutil.ListRows[model.SettlementRun](fixture.server))
}

func TestRunRequiresBackOfficeKey(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)

	for _, client := range []*testutil.Client{fixture.partner.Client, fixture.server.NewConsumerClient()} {
		client.Post(runsPath, map[string]string{"periodStart": "2027-02-01", "periodEnd": "2027-02-28"}).
			RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
	}

	assert.Empty(t, testutil.ListRows[model.SettlementRun](fixture.server))
}
