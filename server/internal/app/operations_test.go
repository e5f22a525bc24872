package app_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

const (
	partnerScheme    = "bearerToken"
	consumerScheme   = "consumerApiKey"
	backOfficeScheme = "backOfficeApiKey"

	messageBody       = `{"id": "5f0c1a52-8f0e-4c55-9f51-0c7b1f6f2a11", "text": "Hello"}`
	scheduleBody      = `{"startDate": "2027-04-01", "startTimes": ["10:00"], "capacity": 5}`
	sessionChangeBody = `{"action": "cancel", "offeringIds": ["{offeringId}"], "from": "2027-03-01", "to": "2027-03-31"}`
	bookingIDsBody    = `{"bookingIds": ["{pendingBookingId}", "{bookingId}", "{noShowBookingId}"]}`
)

// requestBodies holds a valid body for each protected operation that takes one. A name in braces stands
// for a value of a tenant.
var requestBodies = map[string]string{
	"changePassword":             `{"currentPassword": "current password", "newPassword": "new password"}`,
	"saveProfile":                `{"businessName": "New", "partnerType": "host", "phone": "+34612345678", "currency": "EUR", "timezone": "UTC"}`,
	"updateNotificationSettings": `{"messages": false}`,
	"registerDevice":             `{"token": "device", "platform": "ios"}`,
	"saveOffering": `{"version": 1, "title": "New title", "description": "New", "category": "", "priceMinor": 1, "minGroup": 1,
		"maxGroup": 2, "durationMin": 60, "languages": [], "meetingPoint": {"label": "Pier", "lat": 1, "lng": 1}}`,
	"uploadPhoto":             smallUploadBody,
	"reorderPhotos":           `{"photoIds": ["{photoId}"]}`,
	"createSessions":          scheduleBody,
	"previewSessions":         scheduleBody,
	"updateSession":           `{"capacity": 50}`,
	"cancelSession":           `{"message": "Storm"}`,
	"acceptSessionBookings":   bookingIDsBody,
	"completeSessionBookings": bookingIDsBody,
	"messageSessionGuests":    messageBody,
	"previewSessionChange":    sessionChangeBody,
	"applySessionChange":      sessionChangeBody,
	"updateBooking":           `{"note": "Note"}`,
	"declineBooking":          `{"reason": "Storm"}`,
	"cancelBooking":           `{"message": "Storm"}`,
	"checkInBooking":          `{}`,
	"checkInTicket":           `{"qrToken": "{qrToken}"}`,
	"saveSavedReply":          `{"title": "New title", "text": "New text"}`,
	"createConsumerBooking": `{"id": "5f0c1a52-8f0e-4c55-9f51-0c7b1f6f2a11", "sessionId": "{sessionId}", "travelerId": "t",
		"travelerFirstName": "Kai", "participants": 1, "participantNames": [], "currency": "EUR", "totalMinor": 5000, "feeMinor": 0}`,
	"sendConsumerMessage":              messageBody,
	"acknowledgeTravelerNotifications": `{"ids": ["{bookingId}"]}`,
	"requestSettlementRun":             `{"periodStart": "2027-02-01", "periodEnd": "2027-02-28"}`,
	"updateSettlement":                 `{"status": "processing"}`,
}

// pathValueNames maps the segment before {id} to the name of a tenant's value.
var pathValueNames = map[string]string{
	"offerings": "offeringId", "sessions": "sessionId", "bookings": "bookingId", "threads": "threadId",
	"saved-replies": "savedReplyId", "settlements": "settlementId",
}

var requiredQueryValues = map[string]string{"month": "2027-03", "q": "Potes"}

// operation is an operation of openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, pathTemplate string
	// scheme is empty for a public operation.
	scheme          string
	queryParameters []*openapi3.Parameter
}

type request struct {
	method, path, contentType, body string
}

// listOperations returns the operations that require one of schemes.
func listOperations(schemes ...string) []operation {
	document := testutil.LoadOpenAPIDocument()
	var operations []operation
	for pathTemplate, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			listed := operation{Operation: definition, method: method, pathTemplate: pathTemplate}
			listed.scheme = lo.FirstOrEmpty(lo.Keys(lo.FirstOrEmpty(lo.FromPtrOr(definition.Security, document.Security))))
			for _, parameter := range slices.Concat(item.Parameters, definition.Parameters) {
				if parameter.Value.In == openapi3.ParameterInQuery {
					listed.queryParameters = append(listed.queryParameters, parameter.Value)
				}
			}
			if slices.Contains(schemes, listed.scheme) {
				operations = append(operations, listed)
			}
		}
	}
	return operations
}

// buildRequest returns a valid request whose {id} is owner's, and whose other references are referenced's.
// It fails the test for an operation that the tables above do not cover.
func (o operation) buildRequest(t *testing.T, owner, referenced tenant, query url.Values) request {
	t.Helper()
	segments := strings.Split(o.pathTemplate, "/")
	if index := slices.Index(segments, "{id}"); index > 0 {
		require.Contains(t, pathValueNames, segments[index-1], "add %s to pathValueNames", o.pathTemplate)
		segments[index] = owner.values[pathValueNames[segments[index-1]]]
	}
	path := referenced.replaceNames(strings.Join(segments, "/"))
	require.NotContains(t, path, "{", "add the parameter of %s to tenant.values", o.pathTemplate)

	query = lo.Assign(query)
	for _, parameter := range o.queryParameters {
		if parameter.Required {
			require.Contains(t, requiredQueryValues, parameter.Name, "add the parameter of %s to requiredQueryValues", o.OperationID)
			query.Set(parameter.Name, requiredQueryValues[parameter.Name])
		}
	}
	built := request{method: o.method, path: strings.TrimSuffix(path+"?"+query.Encode(), "?")}
	if o.RequestBody != nil {
		require.Contains(t, requestBodies, o.OperationID, "add a valid body to requestBodies")
		built.body = referenced.replaceNames(requestBodies[o.OperationID])
		built.contentType = lo.Ternary(o.RequestBody.Value.Content["application/json"] != nil, "application/json", uploadContentType)
	}
	return built
}

// listForeignRequests returns the operation's requests that name something of other, in any position.
func (o operation) listForeignRequests(t *testing.T, caller, other tenant) []request {
	t.Helper()
	requests := []request{o.buildRequest(t, other, other, nil), o.buildRequest(t, caller, other, nil)}
	for _, parameter := range o.queryParameters {
		if parameter.Schema.Value.Format == "uuid" {
			require.Contains(t, other.values, parameter.Name, "add the parameter of %s to tenant.values", o.OperationID)
			requests = append(requests, o.buildRequest(t, caller, caller, url.Values{parameter.Name: {other.values[parameter.Name]}}))
		}
	}
	return lo.Without(lo.Uniq(requests), o.buildRequest(t, caller, caller, nil))
}

func (r request) send(server *testutil.Server, header http.Header) testutil.Response {
	return server.NewClient(header).SendBytes(r.method, r.path, r.contentType, []byte(r.body))
}
