package notification_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func registerDevice(client *testutil.Client, token string) openapi.DeviceToken {
	response := client.Post("/devices", openapi.DeviceInput{Token: token, Platform: "ios"})
	return testutil.DecodeJSON[openapi.DeviceToken](response, http.StatusOK)
}

func TestUpdateSettingsStoresFalseAndKeepsOmittedToggles(t *testing.T) {
	t.Parallel()
	partner := testutil.NewServer(t).CreatePartner()

	partner.Patch("/notification-settings", openapi.NotificationSettingsInput{Messages: new(false)}).RequireStatus(http.StatusOK)
	partner.Patch("/notification-settings", openapi.NotificationSettingsInput{NewBookings: new(false)}).RequireStatus(http.StatusOK)

	actual := testutil.DecodeJSON[openapi.NotificationSettings](partner.Get("/notification-settings"), http.StatusOK)
	assert.Equal(t, openapi.NotificationSettings{ExpiringRequests: true, Cancellations: true, Settlements: true}, actual)
}

func TestRegisterDeviceReassignsToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	registerDevice(server.CreatePartner().Client, "push-token")
	nextPartner := server.CreatePartner()

	device := registerDevice(nextPartner.Client, "push-token")

	assert.Equal(t, nextPartner.ID, device.PartnerID)
	assert.Len(t, testutil.ListRows[model.DeviceToken](server), 1)
}

func TestRegisterDeviceReplacesPreviousTokenOfDevice(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewBearerClient(server.CreateTokens(*server.CreatePartner().AuthUserID).AccessToken)
	registerDevice(client, "previous-token")
	longToken := strings.Join(lo.Times(70, func(int) string { return rand.Text() }), "民")

	registerDevice(client, longToken)

	devices := testutil.ListRows[model.DeviceToken](server)
	require.Len(t, devices, 1)
	assert.Equal(t, longToken, devices[0].Token)
}

func TestSignOutDeletesDeviceToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	tokens := server.CreateTokens(*server.CreatePartner().AuthUserID)
	registerDevice(server.NewBearerClient(tokens.AccessToken), "push-token")

	server.NewClient(nil).Post("/auth/logout", openapi.RefreshTokenInput{RefreshToken: tokens.RefreshToken}).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testutil.ListRows[model.DeviceToken](server))
}
