package auth_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/app"
	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const (
	email       = "kai.host@example.test"
	password    = "first password"
	newPassword = "second password"
)

type fieldErrors = map[string]openapi.FieldErrorCode

type accountFixture struct {
	*testutil.Server
	client *testutil.Client
	tokens openapi.TokenPair
}

// createAccountFixture signs up with the address as a person might type it.
func createAccountFixture(t *testing.T, options ...func(*app.Dependencies)) accountFixture {
	t.Helper()
	server := testutil.NewServer(t, options...)
	client := server.NewClient(nil)
	response := client.Post("/auth/signup", openapi.Credentials{Email: "Kai.Host@Example.test ", Password: password})
	return accountFixture{server, client, testutil.DecodeJSON[openapi.TokenPair](response, http.StatusCreated)}
}

func (f accountFixture) signIn(password string) testutil.Response {
	return f.client.Post("/auth/login", openapi.Credentials{Email: email, Password: password})
}

func (f accountFixture) getAccount(tokens openapi.TokenPair) testutil.Response {
	return f.NewBearerClient(tokens.AccessToken).Get("/account")
}

func (f accountFixture) changePassword(currentPassword string) testutil.Response {
	return f.NewBearerClient(f.tokens.AccessToken).
		Post("/account/password", openapi.ChangePasswordInput{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func setRateLimit(attemptsPerMinute int) func(*app.Dependencies) {
	return func(dependencies *app.Dependencies) { dependencies.Config.AuthRateLimitPerMinute = attemptsPerMinute }
}

func TestSignInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)

	tokens := testutil.DecodeJSON[openapi.TokenPair](fixture.signIn(password), http.StatusOK)

	account := testutil.DecodeJSON[openapi.Account](fixture.getAccount(tokens), http.StatusOK)
	assert.Equal(t, openapi.Account{ID: account.ID, Email: email}, account)
}

func TestSignUpRejectsTakenEmail(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)

	response := fixture.client.Post("/auth/signup", openapi.Credentials{Email: email, Password: newPassword})

	problem := testutil.DecodeJSON[openapi.Problem](response, http.StatusConflict)
	assert.Equal(t, openapi.ErrorCodeEmailTaken, problem.Code)
	assert.Equal(t, &[]openapi.FieldError{{Field: "email", Code: openapi.FieldErrorCodeTaken}}, problem.Errors)
	assert.Len(t, testutil.ListRows[model.User](fixture.Server), 1)
}

func TestSignUpAndSignInRejectInvalidCredentials(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	for credentials, expectedErrors := range map[openapi.Credentials]fieldErrors{
		{Email: "kai", Password: password}:                {"email": openapi.FieldErrorCodeInvalid},
		{Email: email, Password: "7 chars"}:               {"password": openapi.FieldErrorCodeTooShort},
		{Email: email, Password: strings.Repeat("é", 37)}: {"password": openapi.FieldErrorCodeTooLong},
	} {
		server.NewClient(nil).Post("/auth/signup", credentials).RequireFieldErrors(expectedErrors)
		server.NewClient(nil).Post("/auth/login", credentials).RequireFieldErrors(expectedErrors)
	}
	assert.Empty(t, testutil.ListRows[model.User](server))
}

func TestSignInAnswersUnknownEmailLikeIncorrectPassword(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)

	incorrectPassword := fixture.signIn(newPassword)
	unknownEmail := fixture.client.Post("/auth/login", openapi.Credentials{Email: "unknown@example.test", Password: password})

	incorrectPassword.RequireProblem(http.StatusUnauthorized, openapi.ErrorCodeInvalidCredentials)
	assert.Equal(t, incorrectPassword.Body, unknownEmail.Body)
	assert.Len(t, testutil.ListRows[model.TokenFamily](fixture.Server), 1)
}

func TestChangePasswordSignsOutOnlyOtherDevices(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	otherTokens := testutil.DecodeJSON[openapi.TokenPair](fixture.signIn(password), http.StatusOK)

	fixture.changePassword(password).RequireStatus(http.StatusNoContent)

	fixture.getAccount(fixture.tokens).RequireStatus(http.StatusOK)
	fixture.getAccount(otherTokens).RequireStatus(http.StatusUnauthorized)
	fixture.signIn(newPassword).RequireStatus(http.StatusOK)
	assert.Len(t, fixture.ListEvents(event.TokensRevoked), 1)
}

func TestChangePasswordRejectsIncorrectCurrentPassword(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	expectedUsers := testutil.ListRows[model.User](fixture.Server)

	fixture.changePassword("incorrect").RequireFieldErrors(fieldErrors{"currentPassword": openapi.FieldErrorCodeIncorrect})

	assert.Equal(t, expectedUsers, testutil.ListRows[model.User](fixture.Server))
}

func TestRateLimitAppliesPerEmail(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t, setRateLimit(1))

	response := fixture.signIn(password)

	response.RequireProblem(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.Positive(t, retryAfterSeconds)
	fixture.client.Post("/auth/forgot", openapi.ForgotPasswordInput{Email: "other@example.test"}).RequireStatus(http.StatusAccepted)
}

func TestRateLimitAppliesPerClientAddress(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t, setRateLimit(1)).NewClient(nil)
	for index := range 10 {
		client.Post("/auth/forgot", openapi.ForgotPasswordInput{Email: fmt.Sprintf("user%d@example.test", index)}).RequireStatus(http.StatusAccepted)
	}

	client.Post("/auth/forgot", openapi.ForgotPasswordInput{Email: email}).RequireStatus(http.StatusTooManyRequests)
}

func TestRateLimitDoesNotLockOutAnotherClientAddress(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t, setRateLimit(1), func(dependencies *app.Dependencies) {
		dependencies.Config.TrustedProxies = []string{"127.0.0.1"}
	})
	otherClient := fixture.NewClient(http.Header{"X-Forwarded-For": {"192.0.2.1"}})

	otherClient.Post("/auth/login", openapi.Credentials{Email: email, Password: password}).RequireStatus(http.StatusOK)
}
