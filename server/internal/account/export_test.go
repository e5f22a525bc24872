package account_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func TestExportHoldsEverySection(t *testing.T) {
	t.Parallel()
	fixture := createPopulatedFixture(t, testutil.NewServer(t), "+34611111111")
	settlement := fixture.CreateSettlement(fixture.completedBooking)

	sections := testutil.DecodeJSON[map[string]json.RawMessage](fixture.partner.Get("/account/export"), http.StatusOK)

	for name, expectedTexts := range map[string][]string{
		"account":              {fixture.partner.Email, fixture.partner.Phone},
		"notificationSettings": {`"messages":true`},
		"calendarFeed":         {"/calendar-feeds/"},
		"devices":              {fixture.marker + " device"},
		"savedReplies":         {fixture.marker + " saved reply"},
		"offerings":            {fixture.marker + " description", `"languages":["en"]`},
		"photos":               {`"url":"/photos/`},
		"sessions":             {fixture.session.ID.String()},
		"bookings":             {fixture.marker + " note", fixture.marker + " participant", fixture.marker + " reason"},
		"bookingActivity":      {"declined"},
		"threads":              {fixture.completedBooking.ThreadID.String()},
		"messages":             {fixture.marker + " message"},
		"settlements":          {`"grossMinor":10000`, `"periodEnd":"` + settlement.PeriodEnd.Format(time.DateOnly) + `"`},
	} {
		for _, expectedText := range expectedTexts {
			assert.Contains(t, string(sections[name]), expectedText, name)
		}
	}
}

func TestExportOmitsSecretsAndOtherAccounts(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	fixture := createPopulatedFixture(t, server, "+34611111111")
	other := createPopulatedFixture(t, server, "+34622222222")
	require.NoError(t, server.DB.Exec("UPDATE users SET password_hash = 'stored-hash'").Error)

	response := fixture.partner.Get("/account/export")

	response.RequireStatus(http.StatusOK)
	for _, text := range []string{fixture.completedBooking.QRToken, "stored-hash", other.marker, other.session.ID.String(), other.offering.ID.String()} {
		assert.NotContains(t, string(response.Body), text)
	}
}

func TestExportSpansSeveralBatches(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(testutil.NewServer(t))
	require.NoError(t, fixture.DB.Create(lo.Times(450, func(index int) model.Session {
		session, offset := fixture.session, time.Duration(index+1)*time.Hour
		session.ID, session.StartsAt, session.EndsAt = model.NewID(), session.StartsAt.Add(offset), session.EndsAt.Add(offset)
		return session
	})).Error)

	export := testutil.DecodeJSON[struct{ Sessions []struct{ ID string } }](fixture.partner.Get("/account/export"), http.StatusOK)

	assert.Len(t, export.Sessions, 451)
	assert.Empty(t, lo.FindDuplicates(export.Sessions))
}
