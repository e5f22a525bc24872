package auth_test

import (
	"net/http"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

var (
	resetLinkPattern = regexp.MustCompile(`https://api\.daymark\.test/auth/reset\?code=(\w+)`)
	invalidCodeError = fieldErrors{"code": openapi.FieldErrorCodeInvalid}
)

func (f accountFixture) requestReset(address string) {
	f.client.Post("/auth/forgot", openapi.ForgotPasswordInput{Email: address}).RequireStatus(http.StatusAccepted)
	f.RunJobs()
}

func (f accountFixture) receiveResetCode() string {
	f.requestReset(" KAI.host@example.test")
	return resetLinkPattern.FindStringSubmatch(lo.LastOrEmpty(f.ListSentEmails()).Text)[1]
}

func (f accountFixture) resetPassword(code string) testutil.Response {
	return f.client.Post("/auth/reset", openapi.ResetPasswordInput{Code: code, Password: newPassword})
}

func (f accountFixture) submitResetForm(code, password string) testutil.Response {
	form := url.Values{"code": {code}, "password": {password}}
	return f.client.SendBytes(http.MethodPost, "/auth/reset", "application/x-www-form-urlencoded", []byte(form.Encode()))
}

func TestResetReplacesPasswordAndRevokesTokens(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)

	fixture.resetPassword(fixture.receiveResetCode()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, email, fixture.ListSentEmails()[0].To)
	fixture.getAccount(fixture.tokens).RequireStatus(http.StatusUnauthorized)
	fixture.signIn(password).RequireStatus(http.StatusUnauthorized)
	fixture.signIn(newPassword).RequireStatus(http.StatusOK)
}

func TestParallelResetsConsumeCodeOnce(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	code := fixture.receiveResetCode()

	statuses := testutil.RunInParallel(2, func(int) int { return fixture.resetPassword(code).Status })

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusUnprocessableEntity}, statuses)
}

func TestPasswordChangeInvalidatesResetCodes(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	code := fixture.receiveResetCode()

	fixture.changePassword(password).RequireStatus(http.StatusNoContent)

	fixture.resetPassword(code).RequireFieldErrors(invalidCodeError)
}

func TestResetCodeExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	code := fixture.receiveResetCode()

	fixture.Clock.Advance(time.Hour)

	fixture.resetPassword(code).RequireFieldErrors(invalidCodeError)
	assert.Contains(t, string(fixture.client.Get("/auth/reset?code="+code).Body), "This link has expired")
	assert.Contains(t, string(fixture.submitResetForm(code, newPassword).Body), "This link has expired")
	fixture.signIn(password).RequireStatus(http.StatusOK)
	fixture.RunJobs()
	assert.Empty(t, testutil.ListRows[model.PasswordResetCode](fixture.Server))
}

func TestResetRequestForUnknownEmailSendsNothing(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)

	fixture.requestReset("unknown@example.test")

	assert.Empty(t, fixture.ListSentEmails())
}

func TestResetEmailsAreLimitedToFivePerHour(t *testing.T) {
	t.Parallel()
	fixture := createTokenFixture(t)

	for range 6 {
		fixture.requestReset(fixture.partner.Email)
	}
	assert.Len(t, fixture.ListSentEmails(), 5)

	fixture.Clock.Advance(time.Hour)
	fixture.requestReset(fixture.partner.Email)
	assert.Len(t, fixture.ListSentEmails(), 6)
}

func TestOpeningResetPageDoesNotConsumeCode(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	code := fixture.receiveResetCode()

	form := fixture.client.Get("/auth/reset?code=" + code)
	result := fixture.submitResetForm(code, newPassword)

	assert.Contains(t, string(form.Body), `value="`+code+`"`)
	result.RequireStatus(http.StatusOK)
	assert.Contains(t, string(result.Body), "Password changed")
	fixture.signIn(newPassword).RequireStatus(http.StatusOK)
}

func TestResetFormKeepsCodeAfterShortPassword(t *testing.T) {
	t.Parallel()
	fixture := createAccountFixture(t)
	code := fixture.receiveResetCode()

	response := fixture.submitResetForm(code, "short")

	response.RequireStatus(http.StatusUnprocessableEntity)
	assert.Contains(t, string(response.Body), "Use at least 8 characters")
	assert.Contains(t, string(response.Body), `value="`+code+`"`)
	assert.Len(t, testutil.ListRows[model.PasswordResetCode](fixture.Server), 1)
}

func TestResetPageRestrictsCachingReferrerAndContent(t *testing.T) {
	t.Parallel()

	response := testutil.NewServer(t).NewClient(nil).Get("/auth/reset?code=" + url.QueryEscape(`"><script>`))

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'")
	assert.NotContains(t, string(response.Body), "<script>")
}
