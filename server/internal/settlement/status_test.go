package settlement_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const failureReason = "Bank account is closed"

func (f settlementFixture) createSettlement(status openapi.SettlementStatus) uuid.UUID {
	return f.server.CreateSettlement(f.createCompletedBooking(), func(settlement *model.Settlement) { settlement.Status = status }).ID
}

func (f settlementFixture) patchStatus(settlementID uuid.UUID, status openapi.SettlementStatus) testutil.Response {
	return f.backOffice.Patch("/back-office/settlements/"+settlementID.String(), openapi.SettlementPatch{Status: status, FailureReason: new(failureReason)})
}

func (f settlementFixture) loadSettlement(settlementID uuid.UUID) model.Settlement {
	return testutil.LoadRow[model.Settlement](f.server, settlementID)
}

func TestStatusTransitionTable(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	acceptedStatuses := map[openapi.SettlementStatus][]openapi.SettlementStatus{
		"scheduled":  {"scheduled", "processing"},
		"processing": {"processing", "paid", "failed"},
		"paid":       {"paid"},
		"failed":     {"failed", "processing"},
	}

	for oldStatus, accepted := range acceptedStatuses {
		for newStatus := range acceptedStatuses {
			settlementID := fixture.createSettlement(oldStatus)
			expectedCode, expectedStatus := http.StatusConflict, oldStatus
			if slices.Contains(accepted, newStatus) {
				expectedCode, expectedStatus = http.StatusOK, newStatus
			}
			assert.Equal(t, expectedCode, fixture.patchStatus(settlementID, newStatus).Status, "%s to %s", oldStatus, newStatus)
			assert.Equal(t, expectedStatus, fixture.loadSettlement(settlementID).Status, "%s to %s", oldStatus, newStatus)
		}
	}
}

func TestRepeatedPaidKeepsFirstPaidAt(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)
	fixture.patchStatus(settlementID, openapi.SettlementStatusPaid).RequireStatus(http.StatusOK)
	fixture.server.SetTime(testutil.StartTime.AddDate(0, 0, 1))

	actual := testutil.DecodeJSON[openapi.Settlement](fixture.patchStatus(settlementID, openapi.SettlementStatusPaid), http.StatusOK)

	assert.Equal(t, &testutil.StartTime, actual.PaidAt)
	assert.Nil(t, actual.FailureReason)
}

func TestRepeatedFailureNotifiesPartnerOnce(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)

	for range 2 {
		fixture.patchStatus(settlementID, openapi.SettlementStatusFailed).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, new(failureReason), fixture.loadSettlement(settlementID).FailureReason)
	emails := testutil.ListRows[model.QueuedEmail](fixture.server)
	require.Len(t, emails, 1)
	assert.Equal(t, &settlementID, emails[0].SettlementID)
	assert.Len(t, fixture.server.ListEvents(event.NotificationNew), 1)
	assert.Len(t, fixture.server.ListEvents(event.SettlementUpdated), 1)
}

func TestRetryClearsFailureReason(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)
	fixture.patchStatus(settlementID, openapi.SettlementStatusFailed).RequireStatus(http.StatusOK)

	fixture.patchStatus(settlementID, openapi.SettlementStatusProcessing).RequireStatus(http.StatusOK)

	assert.Nil(t, fixture.loadSettlement(settlementID).FailureReason)
}

func TestFailureWithoutReasonIsFieldError(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)

	for _, reason := range []*string{nil, new(" \n")} {
		patch := openapi.SettlementPatch{Status: openapi.SettlementStatusFailed, FailureReason: reason}
		fixture.backOffice.Patch("/back-office/settlements/"+settlementID.String(), patch).
			RequireFieldErrors(map[string]openapi.FieldErrorCode{"failureReason": openapi.FieldErrorCodeRequired})
	}

	assert.Equal(t, openapi.SettlementStatusProcessing, fixture.loadSettlement(settlementID).Status)
}

func TestFailureOfErasedPartnerQueuesNoEmail(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)
	require.NoError(t, fixture.server.DB.Delete(&model.User{ID: *fixture.partner.AuthUserID}).Error)

	fixture.patchStatus(settlementID, openapi.SettlementStatusFailed).RequireStatus(http.StatusOK)

	assert.Empty(t, testutil.ListRows[model.QueuedEmail](fixture.server))
}

func TestParallelPaidAndFailedHaveOneWinner(t *testing.T) {
	t.Parallel()
	fixture := createSettlementFixture(t)
	settlementID := fixture.createSettlement(openapi.SettlementStatusProcessing)
	statuses := []openapi.SettlementStatus{openapi.SettlementStatusPaid, openapi.SettlementStatusFailed}

	statusCodes := testutil.RunInParallel(len(statuses), func(index int) int { return fixture.patchStatus(settlementID, statuses[index]).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statusCodes)
}

func TestPatchOfUnknownSettlementIsNotFound(t *testing.T) {
	t.Parallel()

	createSettlementFixture(t).patchStatus(uuid.New(), openapi.SettlementStatusPaid).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
