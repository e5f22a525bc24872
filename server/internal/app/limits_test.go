package app_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
	"daymark/server/internal/testutil"
)

func TestOversizedBodyIsRefusedBeforeItsEnd(t *testing.T) {
	t.Parallel()
	const declaredBytes, excessBytes = 1 << 30, 72 << 10
	server := testutil.NewServer(t)
	jsonRequest, form := openConnection(t, server.URL), openConnection(t, server.URL)

	jsonRequest.sendPostHeader("/auth/login", nil, declaredBytes)
	jsonRequest.sendText(strings.Repeat(" ", 1<<20+1))
	assert.Equal(t, http.StatusRequestEntityTooLarge, jsonRequest.readStatus())

	form.sendPostHeader("/auth/reset", http.Header{"Content-Type": {"application/x-www-form-urlencoded"}}, declaredBytes)
	form.sendText(strings.Repeat("x", 1<<20+1))
	assert.Equal(t, http.StatusRequestEntityTooLarge, form.readStatus())

	upload := startUpload(t, server, createSale(server), declaredBytes)
	upload.sendText(uploadPrefix + strings.Repeat("x", photo.MaxFileBytes+excessBytes))
	assert.Equal(t, http.StatusRequestEntityTooLarge, upload.readStatus())
	assert.Empty(t, server.ListPhotoFiles())
}

// listInvalidValues returns a value past each upper limit of schema, and one that breaks its format.
func listInvalidValues(schema *openapi3.Schema) []any {
	var values []any
	if schema.Max != nil {
		values = append(values, int64(*schema.Max)+1)
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("x", int(*schema.MaxLength)+1))
	}
	if schema.Format == "uuid" || schema.Format == "date" {
		values = append(values, "2027-02-30")
	}
	if schema.Items != nil {
		for _, item := range listInvalidValues(schema.Items.Value) {
			values = append(values, []any{item})
		}
	}
	return values
}

func TestValuePastLimitOrOutOfFormatNamesItsField(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	owner := createTenant(server)
	credentials := createCredentials(server, owner)
	expectedChecksums := computeChecksums(t, server)
	var checkedFields []string
	assertFieldError := func(protected operation, invalid request, field string) {
		checkedFields = append(checkedFields, field)
		response := invalid.send(server, credentials[protected.scheme])
		if assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s %s", protected.OperationID, field) {
			fieldErrors := *testutil.DecodeJSON[openapi.Problem](response, response.Status).Errors
			assert.Equal(t, field, fieldErrors[0].Field, protected.OperationID)
		}
	}

	for _, protected := range listOperations(partnerScheme, consumerScheme, backOfficeScheme) {
		if slices.ContainsFunc(protected.queryParameters, func(parameter *openapi3.Parameter) bool { return parameter.Name == "limit" }) {
			assertFieldError(protected, protected.buildRequest(t, owner, owner, url.Values{"limit": {"201"}}), "limit")
		}
		valid := protected.buildRequest(t, owner, owner, nil)
		if valid.contentType != "application/json" {
			continue
		}
		var body jsonObject
		require.NoError(t, json.Unmarshal([]byte(valid.body), &body))
		for field, schema := range protected.RequestBody.Value.Content[valid.contentType].Schema.Value.Properties {
			for _, value := range listInvalidValues(schema.Value) {
				invalid := valid
				invalid.body = string(lo.Must(json.Marshal(lo.Assign(body, jsonObject{field: value}))))
				assertFieldError(protected, invalid, field)
			}
		}
	}

	assert.Subset(t, checkedFields, []string{"capacity", "durationMin", "priceMinor", "limit", "sessionId", "startDate", "bookingIds"})
	assert.Equal(t, expectedChecksums, computeChecksums(t, server))
}
