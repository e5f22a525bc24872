package settlement_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func getSettlementIDs(settlements []openapi.Settlement) []uuid.UUID {
	return lo.Map(settlements, func(settlement openapi.Settlement, _ int) uuid.UUID { return settlement.ID })
}

func TestListPagesNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementIDs := lo.Times(3, func(int) uuid.UUID { return fixture.createSettlement(openapi.SettlementStatusPaid) })

	firstPage := testutil.DecodeJSON[openapi.SettlementPage](fixture.partner.Get("/settlements?limit=2"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	lastPage := testutil.DecodeJSON[openapi.SettlementPage](fixture.partner.Get("/settlements?limit=2&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, []uuid.UUID{settlementIDs[2], settlementIDs[1]}, getSettlementIDs(firstPage.Items))
	assert.Equal(t, settlementIDs[:1], getSettlementIDs(lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}

func TestDetailIncludesBookingIDsUnlessDisabled(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	booking := fixture.createCompletedBooking()
	path := "/settlements/" + fixture.server.CreateSettlement(booking).ID.String()

	assert.Equal(t, &[]uuid.UUID{booking.ID}, testutil.DecodeJSON[openapi.Settlement](fixture.partner.Get(path), http.StatusOK).BookingIds)
	assert.Nil(t, testutil.DecodeJSON[openapi.Settlement](fixture.partner.Get(path+"?includeBookingIds=false"), http.StatusOK).BookingIds)
}

func TestAnotherPartnersSettlementIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	path := "/settlements/" + fixture.addPartner().createSettlement(openapi.SettlementStatusPaid).String()

	fixture.partner.Get(path).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	fixture.partner.Get(path+"/export").RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	assert.Empty(t, fixture.listSettlements())
}

func TestBackOfficeListFiltersAllPartnersByStatus(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	fixture.createSettlement(openapi.SettlementStatusPaid)
	expectedIDs := []uuid.UUID{
		fixture.createSettlement(openapi.SettlementStatusFailed), fixture.addPartner().createSettlement(openapi.SettlementStatusFailed),
	}

	page := testutil.DecodeJSON[openapi.SettlementPage](fixture.backOffice.Get("/back-office/settlements?status=failed"), http.StatusOK)

	assert.ElementsMatch(t, expectedIDs, getSettlementIDs(page.Items))
}

func TestUnknownStatusFilterIsFieldError(t *testing.T) {
	t.Parallel()

	response := createSettlementFixture(t).backOffice.Get("/back-office/settlements?status=lost")

	response.RequireFieldErrors(map[string]openapi.FieldErrorCode{"status": openapi.FieldErrorCodeInvalid})
}

func TestExportHoldsOnlySettlementsBookings(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	fixture.createCompletedBooking()
	settlementID := fixture.createSettlement(openapi.SettlementStatusPaid).String()

	response := fixture.partner.Get("/settlements/" + settlementID + "/export")

	records := testutil.DecodeCSV(response)
	require.Len(t, records, 1)
	assert.Equal(t, []string{"EUR", "100.00", "15.00", "85.00", settlementID}, records[0][5:10])
	assert.Equal(t, "attachment; filename=daymark-settlement-"+settlementID+".csv", response.Header.Get("Content-Disposition"))
}

func TestBackOfficeSeesBusinessName(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	path := "/back-office/settlements/" + fixture.createSettlement(openapi.SettlementStatusScheduled).String()

	page := testutil.DecodeJSON[openapi.SettlementPage](fixture.backOffice.Get("/back-office/settlements"), http.StatusOK)
	updated := testutil.DecodeJSON[openapi.Settlement](fixture.backOffice.Patch(path, openapi.SettlementPatch{Status: "processing"}), http.StatusOK)

	assert.Equal(t, new("Picos Trails"), page.Items[0].BusinessName)
	assert.Equal(t, new("Picos Trails"), updated.BusinessName)
}
