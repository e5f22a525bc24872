package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const day = 24 * time.Hour

type tokenFixture struct {
	accountFixture
	partner testutil.Partner
}

func createTokenFixture(t *testing.T) tokenFixture {
	t.Helper()
	server := testutil.NewServer(t)
	partner := server.CreatePartner()
	return tokenFixture{accountFixture{server, server.NewClient(nil), server.CreateTokens(*partner.AuthUserID)}, partner}
}

func (f accountFixture) postRefreshToken(path string, tokens openapi.TokenPair) testutil.Response {
	return f.client.Post(path, openapi.RefreshTokenInput{RefreshToken: tokens.RefreshToken})
}

func (f accountFixture) rotateTokens(tokens openapi.TokenPair) openapi.TokenPair {
	return testutil.DecodeJSON[openapi.TokenPair](f.postRefreshToken("/auth/refresh", tokens), http.StatusOK)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)
	fixture.Clock.Advance(15 * time.Minute)

	fixture.getAccount(fixture.tokens).RequireStatus(http.StatusUnauthorized)
	fixture.getAccount(fixture.rotateTokens(fixture.tokens)).RequireStatus(http.StatusOK)
}

func TestPreviousRefreshTokenIsValidUntilSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)

	successors := testutil.RunInParallel(3, func(int) openapi.TokenPair { return fixture.rotateTokens(fixture.tokens) })

	fixture.getAccount(fixture.rotateTokens(successors[0])).RequireStatus(http.StatusOK)
	assert.Empty(t, fixture.ListEvents(event.TokensRevoked))
}

func TestRefreshTokenReuseRevokesOnlyItsFamily(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)
	familyID := testutil.ListRows[model.TokenFamily](fixture.Server)[0].ID
	otherTokens := fixture.CreateTokens(*fixture.partner.AuthUserID)
	newestTokens := fixture.rotateTokens(fixture.rotateTokens(fixture.tokens))

	fixture.postRefreshToken("/auth/refresh", fixture.tokens).RequireStatus(http.StatusUnauthorized)

	fixture.getAccount(newestTokens).RequireStatus(http.StatusUnauthorized)
	fixture.postRefreshToken("/auth/refresh", newestTokens).RequireStatus(http.StatusUnauthorized)
	fixture.getAccount(otherTokens).RequireStatus(http.StatusOK)
	expectedEvent := event.Event{PartnerID: fixture.partner.ID, Name: event.TokensRevoked, Payload: []uuid.UUID{familyID}}
	assert.Equal(t, []event.Event{expectedEvent}, fixture.ListEvents(event.TokensRevoked))
}

func TestRefreshTokenExpires60DaysAfterRotation(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)
	tokens := fixture.tokens
	for range 2 {
		fixture.Clock.Advance(59 * day)
		fixture.RunJobs()
		tokens = fixture.rotateTokens(tokens)
	}

	fixture.Clock.Advance(60 * day)

	fixture.postRefreshToken("/auth/refresh", tokens).RequireStatus(http.StatusUnauthorized)
	fixture.RunJobs()
	assert.Empty(t, testutil.ListRows[model.TokenFamily](fixture.Server))
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)
	swappedTokens := openapi.TokenPair{AccessToken: fixture.tokens.RefreshToken, RefreshToken: fixture.tokens.AccessToken}

	fixture.getAccount(swappedTokens).RequireStatus(http.StatusUnauthorized)
	fixture.postRefreshToken("/auth/refresh", swappedTokens).RequireStatus(http.StatusUnauthorized)
}

func TestSignOutRevokesOneDeviceAndIsIdempotent(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)
	otherTokens := fixture.CreateTokens(*fixture.partner.AuthUserID)

	for range 2 {
		fixture.postRefreshToken("/auth/logout", fixture.tokens).RequireStatus(http.StatusNoContent)
	}

	fixture.getAccount(fixture.tokens).RequireStatus(http.StatusUnauthorized)
	fixture.getAccount(otherTokens).RequireStatus(http.StatusOK)
	assert.Len(t, fixture.ListEvents(event.TokensRevoked), 1)
}
