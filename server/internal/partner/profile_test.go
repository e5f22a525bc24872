package partner_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func createProfileInput() openapi.ProfileInput {
	return openapi.ProfileInput{
		BusinessName: " Delta Boats ", PartnerType: openapi.PartnerTypeHost, Phone: "+34612345678", Currency: "vnd", Timezone: "Asia/Saigon",
	}
}

func TestSaveProfileActivatesAccount(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).CreateClientWithoutProfile()
	client.Get("/profile").RequireStatus(http.StatusNotFound)
	client.Get("/notification-settings").RequireProblem(http.StatusConflict, openapi.ErrorCodeProfileRequired)

	profile := testutil.DecodeJSON[openapi.PartnerProfile](client.Put("/profile", createProfileInput()), http.StatusOK)

	assert.Equal(t, []string{"Delta Boats", "VND", "Asia/Saigon"}, []string{profile.BusinessName, profile.Currency, profile.Timezone})
	assert.Equal(t, &profile, testutil.DecodeJSON[openapi.Account](client.Get("/account"), http.StatusOK).Profile)
	client.Get("/notification-settings").RequireStatus(http.StatusOK)
}

func TestParallelSavesCreateOneProfile(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.CreateClientWithoutProfile()

	statuses := testutil.RunInParallel(2, func(int) int { return client.Put("/profile", createProfileInput()).Status })

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, statuses)
	assert.Len(t, testutil.ListRows[model.Partner](server), 1)
}

func TestSaveProfileKeepsIDAndToggles(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	partner := server.CreatePartner(func(partner *model.Partner) { partner.NotifyMessages = false })

	partner.Put("/profile", createProfileInput()).RequireStatus(http.StatusOK)

	stored := testutil.LoadRow[model.Partner](server, partner.ID)
	assert.Equal(t, "Delta Boats", stored.BusinessName)
	assert.False(t, stored.NotifyMessages)
}

func TestSaveProfileNormalizesPhone(t *testing.T) {
	t.Parallel()
	partner := testutil.NewServer(t).CreatePartner()
	for phone, region := range map[string]*string{
		"+34 612 34 56 78": nil, "(+34) 612-345-678": new("US"), "612 34 56 78": new("es"),
		"0034 612345678": nil, "0034612345678": new("US"), "＋３４６１２３４５６７８": nil,
	} {
		input := createProfileInput()
		input.Phone, input.PhoneRegion = phone, region

		profile := testutil.DecodeJSON[openapi.PartnerProfile](partner.Put("/profile", input), http.StatusOK)

		assert.Equal(t, "+34612345678", profile.Phone, phone)
	}
}

func TestSaveProfileRejectsInvalidFields(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.CreateClientWithoutProfile()
	for _, testCase := range []struct {
		field  string
		modify func(input *openapi.ProfileInput)
	}{
		{"phone", func(input *openapi.ProfileInput) { input.Phone = "612 34 56 78" }},
		{"phone", func(input *openapi.ProfileInput) { input.Phone = "+34 612" }},
		{"timezone", func(input *openapi.ProfileInput) { input.Timezone = "Mars/Olympus" }},
		{"currency", func(input *openapi.ProfileInput) { input.Currency = "EURO" }},
		{"businessName", func(input *openapi.ProfileInput) { input.BusinessName = "Delta\x00" }},
	} {
		input := createProfileInput()
		testCase.modify(&input)

		client.Put("/profile", input).RequireFieldErrors(map[string]openapi.FieldErrorCode{testCase.field: openapi.FieldErrorCodeInvalid})
	}
	assert.Empty(t, testutil.ListRows[model.Partner](server))
}

func TestProfileGroupsPhoneDigitsForDisplay(t *testing.T) {
	t.Parallel()
	partner := testutil.NewServer(t).CreatePartner()

	profile := testutil.DecodeJSON[openapi.PartnerProfile](partner.Put("/profile", createProfileInput()), http.StatusOK)

	assert.Equal(t, "+34 612 34 56 78", profile.FormattedPhone)
}
