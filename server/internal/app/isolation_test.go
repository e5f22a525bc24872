package app_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/testutil"
)

func TestOnlyListedOperationsArePublic(t *testing.T) {
	t.Parallel()

	actualIDs := lo.Map(listOperations(""), func(public operation, _ int) string { return public.OperationID })

	assert.ElementsMatch(t, []string{
		"getHealth", "headHealth", "getReadiness", "signUp", "signIn", "refreshTokens", "signOut", "requestPasswordReset",
		"getPasswordResetPage", "resetPassword", "getPhotoFile", "getCalendarFeedFile",
	}, actualIDs)
	assert.ElementsMatch(t, []string{partnerScheme, consumerScheme, backOfficeScheme},
		lo.Keys(testutil.LoadOpenAPIDocument().Components.SecuritySchemes))
}

// createCredentials returns the valid credential of each scheme under the scheme's name, and invalid ones.
func createCredentials(server *testutil.Server, owner tenant) map[string]http.Header {
	userID := *owner.partner.AuthUserID
	server.Clock.Advance(-15 * time.Minute)
	expired := server.CreateTokens(userID)
	server.Clock.Advance(15 * time.Minute)
	valid, revoked := server.CreateTokens(userID), server.CreateTokens(userID)
	server.NewClient(nil).Post("/auth/logout", jsonObject{"refreshToken": revoked.RefreshToken}).RequireStatus(http.StatusNoContent)
	otherSigner := server.StartInstance(func(dependencies *app.Dependencies) { dependencies.Config.JWTSecret = strings.Repeat("x", 32) })
	unsignedToken := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"none"}`)) + "." + strings.Split(valid.AccessToken, ".")[1] + "."

	return map[string]http.Header{
		partnerScheme:              newBearerHeader(valid.AccessToken),
		consumerScheme:             newAPIKeyHeader(server.Config.ConsumerAPIKey),
		backOfficeScheme:           newAPIKeyHeader(server.Config.BackOfficeAPIKey),
		"no credential":            nil,
		"expired token":            newBearerHeader(expired.AccessToken),
		"revoked token":            newBearerHeader(revoked.AccessToken),
		"wrongly signed token":     newBearerHeader(otherSigner.CreateTokens(userID).AccessToken),
		"unsigned token":           newBearerHeader(unsignedToken),
		"refresh token":            newBearerHeader(valid.RefreshToken),
		"consumer key as token":    newBearerHeader(server.Config.ConsumerAPIKey),
		"back-office key as token": newBearerHeader(server.Config.BackOfficeAPIKey),
		"token as key":             newAPIKeyHeader(valid.AccessToken),
	}
}

func TestEveryOperationRefusesEveryOtherCredential(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	owner := createTenant(server)
	credentials := createCredentials(server, owner)
	expectedChecksums := computeChecksums(t, server)

	for _, protected := range listOperations(partnerScheme, consumerScheme, backOfficeScheme) {
		valid := protected.buildRequest(t, owner, owner, nil)
		for name, header := range lo.OmitByKeys(credentials, []string{protected.scheme}) {
			response := valid.send(server, header)

			assert.Equal(t, http.StatusUnauthorized, response.Status, "%s with %s", protected.OperationID, name)
			assert.NotContains(t, string(response.Body), owner.values["privateText"], "%s with %s", protected.OperationID, name)
		}
	}
	assert.Equal(t, expectedChecksums, computeChecksums(t, server))
}

func TestNoOperationReadsOrChangesAnotherPartnersResource(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	caller, other := createTenant(server), createTenant(server)
	expectedChecksums, expectedFileCount := computeChecksums(t, server), len(server.ListPhotoFiles())

	for _, protected := range listOperations(partnerScheme) {
		for _, foreign := range protected.listForeignRequests(t, caller, other) {
			response := foreign.send(server, caller.header)

			description := protected.OperationID + " " + foreign.path
			if strings.Contains(protected.pathTemplate, "{id}") && foreign == protected.buildRequest(t, other, other, nil) {
				assert.Equal(t, http.StatusNotFound, response.Status, description)
			}
			for name, value := range other.values {
				isEchoed := response.Status >= http.StatusBadRequest && strings.Contains(foreign.path+foreign.body, value)
				assert.True(t, isEchoed || !strings.Contains(string(response.Body), value), "%s reveals %s", description, name)
			}
			require.Equal(t, expectedChecksums, computeChecksums(t, server), description)
		}
	}
	assert.Len(t, server.ListPhotoFiles(), expectedFileCount)
}

// A request that validation refuses would pass the test above without reaching the ownership check.
func TestOwnersWritesPassValidation(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	caller, other := createTenant(server), createTenant(server)

	for _, protected := range listOperations(partnerScheme) {
		if protected.method == http.MethodGet || len(protected.listForeignRequests(t, caller, other)) == 0 {
			continue
		}
		owner := createTenant(server)

		response := protected.buildRequest(t, owner, owner, nil).send(server, owner.header)

		isLastPhoto := protected.OperationID == "deletePhoto" && response.Status == http.StatusUnprocessableEntity
		isAccepted := response.Status < http.StatusMultipleChoices || response.Status == http.StatusConflict
		assert.True(t, isAccepted || isLastPhoto, "%s: %s", protected.OperationID, response.Body)
	}
}

func TestAnotherPartnersDataChangesNoResponse(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	caller := createTenant(server)
	readEverything := func() map[string]string {
		bodies := map[string]string{}
		for _, protected := range listOperations(partnerScheme) {
			if protected.method == http.MethodGet {
				response := protected.buildRequest(t, caller, caller, nil).send(server, caller.header)
				response.RequireStatus(http.StatusOK)
				bodies[protected.OperationID] = string(response.Body)
			}
		}
		return bodies
	}
	expectedBodies := readEverything()

	createTenant(server)

	assert.Equal(t, expectedBodies, readEverything())
}

func TestResponsesAreNeitherCachedNorSniffed(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, client := range []*testutil.Client{server.CreatePartner().Client, server.NewClient(nil)} {
		header := client.Get("/bookings").Header

		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	}
}
