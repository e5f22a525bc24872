package account_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// searchTables returns the name of every table that has a row containing text.
func searchTables(t *testing.T, server *testutil.Server, text string) []string {
	t.Helper()
	var tables []string
	require.NoError(t, server.DB.Raw(`
		SELECT table_name FROM information_schema.tables
		WHERE table_schema = 'public' AND table_type = 'BASE TABLE' ORDER BY table_name`).Scan(&tables).Error)
	return lo.Filter(tables, func(table string, _ int) bool {
		var rowCount int64
		require.NoError(t, server.DB.Table(table).Where("strpos("+table+"::text, ?) > 0", text).Count(&rowCount).Error)
		return rowCount > 0
	})
}

func (f accountFixture) eraseAccount() {
	f.requestDeletion()
	f.Clock.Advance(erasureDelay)
	f.RunJobs()
}

func TestErasureLeavesNoPersonalDataInAnyTable(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	fixture := createPopulatedFixture(t, server, "+34611111111")
	fixture.requestDeletion()
	server.Clock.Advance(erasureDelay)
	server.NewClient(nil).Post("/auth/forgot", openapi.ForgotPasswordInput{Email: fixture.partner.Email}).RequireStatus(http.StatusAccepted)
	personalValues := []string{
		fixture.marker, fixture.partner.Email, fixture.partner.Phone, fixture.partner.AuthUserID.String(),
		fixture.completedBooking.QRToken, "43.14,-4.81", "/photos/",
	}
	for _, value := range personalValues {
		require.NotEmpty(t, searchTables(t, server, value), value)
	}

	server.RunJobs()

	for _, value := range personalValues {
		assert.Empty(t, searchTables(t, server, value), value)
	}
	assert.Equal(t, []string{"bookings", "monthly_totals", "offerings", "partners", "sessions"}, searchTables(t, server, fixture.partner.ID.String()))
	assert.Empty(t, lo.Must(os.ReadDir(server.Config.PhotoDirectory)))
	assert.Empty(t, server.ListSentEmails())
}

func TestErasureKeepsOtherAccounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	other := createPopulatedFixture(t, server, "+34622222222")
	expectedTables := searchTables(t, server, other.marker)
	expectedFileCount := len(lo.Must(os.ReadDir(server.Config.PhotoDirectory)))

	createPopulatedFixture(t, server, "+34611111111").eraseAccount()

	assert.Equal(t, expectedTables, searchTables(t, server, other.marker))
	assert.Len(t, lo.Must(os.ReadDir(server.Config.PhotoDirectory)), expectedFileCount)
	other.partner.Get("/profile").RequireStatus(http.StatusOK)
}

func TestMoneyOwedIsSettledAfterErasure(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	fixture := createPopulatedFixture(t, server, "+34611111111")
	server.CreateSettlement(fixture.completedBooking)
	server.CreateBooking(fixture.session, openapi.BookingStatusCompleted)
	fixture.eraseAccount()

	server.NewBackOfficeClient().Post("/back-office/settlement-runs", map[string]string{"periodStart": "2027-03-01", "periodEnd": "2027-03-30"}).
		RequireStatus(http.StatusAccepted)
	server.RunJobs()

	settlements := testutil.ListRows[model.Settlement](server)
	require.Len(t, settlements, 2)
	for _, settlement := range settlements {
		var booking model.Booking
		require.NoError(t, server.DB.Where("settlement_id = ?", settlement.ID).Take(&booking).Error)
		assert.Equal(t, []int64{10000, 1500, 10000, 1500}, []int64{booking.TotalMinor, booking.FeeMinor, settlement.GrossMinor, settlement.FeeMinor})
		assert.NotEmpty(t, booking.Reference)
	}
	assert.Equal(t, fixture.partner.BusinessName, testutil.LoadRow[model.Partner](server, fixture.partner.ID).BusinessName)
}

func TestErasedBookingRemainsReadableForConsumerBackend(t *testing.T) {
	t.Parallel()
	fixture := createPopulatedFixture(t, testutil.NewServer(t), "+34611111111")
	fixture.eraseAccount()

	response := fixture.NewConsumerClient().Get("/consumer/bookings/" + fixture.completedBooking.ID.String())

	assert.Equal(t, fixture.completedBooking.Reference, testutil.DecodeJSON[openapi.ConsumerBooking](response, http.StatusOK).Reference)
}

func TestErasedEmailCanSignUpAgain(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	fixture.eraseAccount()

	response := fixture.NewClient(nil).Post("/auth/signup", openapi.Credentials{Email: fixture.partner.Email, Password: "a new password"})

	client := fixture.NewBearerClient(testutil.DecodeJSON[openapi.TokenPair](response, http.StatusCreated).AccessToken)
	assert.Nil(t, testutil.DecodeJSON[openapi.Account](client.Get("/account"), http.StatusOK).Profile)
}
