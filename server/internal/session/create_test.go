package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/event"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// newWeeklyInput describes the four Mondays from 2027-03-01, of which 10:00 on the first is still ahead.
func newWeeklyInput(startTimes ...string) jsonObject {
	return jsonObject{"startDate": "2027-03-01", "endDate": "2027-03-22", "weekdays": []int{1}, "startTimes": startTimes, "capacity": 8}
}

func TestCreateResolvesLocalTimes(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		timezone         string
		input            jsonObject
		expectedInstants []string
	}{
		"repeat across a clock change": {
			"America/Chicago", jsonObject{"startDate": "2027-03-07", "endDate": "2027-03-21", "weekdays": []int{7}, "startTimes": []string{"15:00"}},
			[]string{"2027-03-07T21:00:00Z", "2027-03-14T20:00:00Z", "2027-03-21T20:00:00Z"},
		},
		"repeat includes its end date": {
			"America/Los_Angeles", jsonObject{"startDate": "2027-06-04", "endDate": "2027-06-25", "weekdays": []int{5}, "startTimes": []string{"19:00"}},
			[]string{"2027-06-05T02:00:00Z", "2027-06-12T02:00:00Z", "2027-06-19T02:00:00Z", "2027-06-26T02:00:00Z"},
		},
		"zone other than the profile's": {
			"Asia/Singapore", jsonObject{"startDate": "2027-06-04", "startTimes": []string{"09:00"}}, []string{"2027-06-04T01:00:00Z"},
		},
		"repeated time": {
			"Europe/Berlin", jsonObject{"startDate": "2027-10-31", "startTimes": []string{"02:30"}}, []string{"2027-10-31T00:30:00Z"},
		},
		"skipped time that meets another start time": {
			"Europe/Berlin", jsonObject{"startDate": "2027-03-28", "startTimes": []string{"02:30", "03:30"}}, []string{"2027-03-28T01:30:00Z"},
		},
		"unordered, repeated and unpadded times": {
			"UTC", jsonObject{"startDate": "2027-06-04", "startTimes": []string{"14:00", " 9:00 ", "09:00"}},
			[]string{"2027-06-04T09:00:00Z", "2027-06-04T14:00:00Z"},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createOfferingFixture(t, setTimezone(testCase.timezone))

			views := fixture.createSessions(lo.Assign(testCase.input, jsonObject{"capacity": 8}))

			assert.Equal(t, testCase.expectedInstants, formatStartInstants(views))
			assert.Equal(t, testCase.input["startDate"], views[0].LocalDate.String())
		})
	}
}

func TestCreateAddsElapsedDurationAcrossClockChange(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)

	views := fixture.createSessions(jsonObject{"startDate": "2027-03-28", "startTimes": []string{"01:30"}, "capacity": 8})

	assert.Equal(t, 2*time.Hour, views[0].EndsAt.Sub(views[0].StartsAt))
}

func TestParallelCreationStoresEachStartTimeOnce(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)

	createdCounts := testutil.RunInParallel(8, func(int) int { return len(fixture.createSessions(newWeeklyInput("10:00"))) })

	assert.Equal(t, 4, lo.Sum(createdCounts))
	assert.Len(t, testutil.ListRows[model.Session](fixture.Server), 4)
	assert.Len(t, fixture.ListEvents(event.OfferingUpdated), 1)
}

func TestCreateReusesStartTimeOfCancelledSession(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.addSession(1, markCancelled)

	assert.Len(t, fixture.createSessions(newWeeklyInput("10:00")), 4)
}

func TestPreviewMatchesCreationAndStoresNothing(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	fixture.addSession(1)
	input := newWeeklyInput("09:00", "10:00")

	preview := testutil.DecodeJSON[openapi.SchedulePreview](fixture.partner.Post(fixture.sessionsPath+"/preview", input), http.StatusOK)

	assert.Len(t, testutil.ListRows[model.Session](fixture.Server), 1)
	assert.Equal(t, 2, preview.SkippedCount, "one start time is past and one is stored")
	createdInstants := lo.Map(fixture.createSessions(input), func(view openapi.Session, _ int) time.Time { return view.StartsAt })
	assert.Equal(t, createdInstants, preview.StartInstants)
}

func TestCreateAcceptsExactlyTheSessionLimit(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)

	views := fixture.createSessions(jsonObject{
		"startDate": "2027-04-01", "endDate": "2028-08-12", "weekdays": []int{1, 2, 3, 4, 5, 6, 7},
		"startTimes": []string{"10:00", "15:00"}, "capacity": 8,
	})

	assert.Len(t, views, 1000)
}

func TestCreateRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)
	everyDay := []int{1, 2, 3, 4, 5, 6, 7}
	testCases := map[string]struct {
		overrides      jsonObject
		expectedErrors fieldErrors
	}{
		"past date":           {jsonObject{"startDate": "2027-02-28"}, fieldErrors{"startDate": openapi.FieldErrorCodeInPast}},
		"current minute":      {jsonObject{"startDate": "2027-03-01", "startTimes": []string{"09:00"}}, fieldErrors{"startTimes": openapi.FieldErrorCodeInPast}},
		"year 9999":           {jsonObject{"startDate": "9999-12-31"}, fieldErrors{"startDate": openapi.FieldErrorCodeTooLarge}},
		"hour 24":             {jsonObject{"startTimes": []string{"24:00"}}, fieldErrors{"startTimes": openapi.FieldErrorCodeInvalid}},
		"no start time":       {jsonObject{"startTimes": []string{}}, fieldErrors{"startTimes": openapi.FieldErrorCodeTooFew}},
		"capacity 0":          {jsonObject{"capacity": 0}, fieldErrors{"capacity": openapi.FieldErrorCodeTooSmall}},
		"no weekday":          {jsonObject{"endDate": "2027-05-01", "weekdays": []int{}}, fieldErrors{"weekdays": openapi.FieldErrorCodeRequired}},
		"weekday 0":           {jsonObject{"endDate": "2027-05-01", "weekdays": []int{0}}, fieldErrors{"weekdays": openapi.FieldErrorCodeTooSmall}},
		"no end date":         {jsonObject{"weekdays": everyDay}, fieldErrors{"endDate": openapi.FieldErrorCodeRequired}},
		"reversed range":      {jsonObject{"endDate": "2027-03-31", "weekdays": everyDay}, fieldErrors{"endDate": openapi.FieldErrorCodeBeforeStart}},
		"1,001 sessions":      {jsonObject{"endDate": "2029-12-26", "weekdays": everyDay}, fieldErrors{"endDate": openapi.FieldErrorCodeTooMany}},
		"range of 8000 years": {jsonObject{"endDate": "9999-12-31", "weekdays": []int{1}}, fieldErrors{"endDate": openapi.FieldErrorCodeTooMany}},
	}
	for name, testCase := range testCases {
		t.Log(name)
		input := lo.Assign(jsonObject{"startDate": "2027-04-01", "startTimes": []string{"10:00"}, "capacity": 8}, testCase.overrides)

		fixture.partner.Post(fixture.sessionsPath, input).RequireFieldErrors(testCase.expectedErrors)
	}
	assert.Empty(t, testutil.ListRows[model.Session](fixture.Server))
}

func TestCreateRequiresStartDate(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t)

	response := fixture.partner.Post(fixture.sessionsPath, jsonObject{"startTimes": []string{"10:00"}, "capacity": 8})

	response.RequireFieldErrors(fieldErrors{"startDate": openapi.FieldErrorCodeRequired})
	assert.Empty(t, testutil.ListRows[model.Session](fixture.Server))
}

func TestCreateRejectsArchivedOffering(t *testing.T) {
	t.Parallel()
	fixture := createOfferingFixture(t, func(offering *model.Offering) { offering.Status = openapi.OfferingStatusArchived })

	fixture.partner.Post(fixture.sessionsPath, newWeeklyInput("10:00")).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Empty(t, testutil.ListRows[model.Session](fixture.Server))
}
