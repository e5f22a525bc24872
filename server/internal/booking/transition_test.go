package booking_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

const (
	pending             = openapi.BookingStatusPending
	confirmed           = openapi.BookingStatusConfirmed
	declined            = openapi.BookingStatusDeclined
	cancelledByTraveler = openapi.BookingStatusCancelledByTraveler
	cancelledByPartner  = openapi.BookingStatusCancelledByPartner
	completed           = openapi.BookingStatusCompleted
	noShow              = openapi.BookingStatusNoShow
)

var (
	allStatuses        = []openapi.BookingStatus{pending, confirmed, declined, cancelledByTraveler, cancelledByPartner, completed, noShow}
	responseDeadlineAt = testutil.StartTime.Add(24 * time.Hour)
	correctionEndsAt   = endsAt.Add(7 * 24 * time.Hour)
)

type transitionCase struct {
	action       string
	actor        openapi.Actor
	sources      []openapi.BookingStatus
	target       openapi.BookingStatus
	holdsSeats   bool
	allowedTimes []time.Time
	refusedTimes []time.Time
}

var transitionCases = []transitionCase{
	{
		action: "accept", actor: openapi.ActorPartner, sources: []openapi.BookingStatus{pending}, target: confirmed, holdsSeats: true,
		allowedTimes: []time.Time{responseDeadlineAt.Add(-time.Second)}, refusedTimes: []time.Time{responseDeadlineAt},
	},
	{
		action: "decline", actor: openapi.ActorPartner, sources: []openapi.BookingStatus{pending}, target: declined,
		allowedTimes: []time.Time{responseDeadlineAt.Add(-time.Second)}, refusedTimes: []time.Time{responseDeadlineAt},
	},
	{
		action: "cancel", actor: openapi.ActorTraveler, sources: []openapi.BookingStatus{pending, confirmed}, target: cancelledByTraveler,
		allowedTimes: []time.Time{testutil.StartTime, startsAt.Add(-time.Second)}, refusedTimes: []time.Time{startsAt},
	},
	{
		action: "cancel", actor: openapi.ActorPartner, sources: []openapi.BookingStatus{confirmed}, target: cancelledByPartner,
		allowedTimes: []time.Time{testutil.StartTime, endsAt.Add(-time.Second)}, refusedTimes: []time.Time{endsAt},
	},
	{
		action: "complete", actor: openapi.ActorPartner, sources: []openapi.BookingStatus{confirmed, noShow}, target: completed, holdsSeats: true,
		allowedTimes: []time.Time{startsAt, correctionEndsAt}, refusedTimes: []time.Time{startsAt.Add(-time.Second), correctionEndsAt.Add(time.Second)},
	},
}

// requestTransition adds a booking with status source and requests the transition at now.
func requestTransition(parent sessionFixture, testCase transitionCase, source openapi.BookingStatus, now time.Time) (bookingFixture, int) {
	parent.server.SetTime(testutil.StartTime)
	parent.session = parent.server.CreateSession(parent.server.CreateOffering(parent.partner), startsAt)
	fixture := parent.addBooking(source)
	fixture.server.SetTime(now)
	if testCase.actor == openapi.ActorTraveler {
		return fixture, fixture.consumer.Post("/consumer"+fixture.path+"/"+testCase.action, nil).Status
	}
	return fixture, fixture.partner.Post(fixture.path+"/"+testCase.action, openapi.DeclineInput{Reason: "Guide is ill"}).Status
}

func runTransitionCases(t *testing.T, check func(t *testing.T, parent sessionFixture, testCase transitionCase)) {
	t.Helper()
	for _, testCase := range transitionCases {
		t.Run(string(testCase.target), func(t *testing.T) {
			t.Parallel()
			check(t, createSessionFixture(t), testCase)
		})
	}
}

func TestAllowedTransitionIsRecordedAndNotified(t *testing.T) {
	t.Parallel()
	runTransitionCases(t, func(t *testing.T, parent sessionFixture, testCase transitionCase) {
		var expectedTypes []openapi.TravelerNotificationType
		for _, source := range testCase.sources {
			for _, now := range testCase.allowedTimes {
				fixture, status := requestTransition(parent, testCase, source, now)

				description := fmt.Sprintf("from %s at %s", source, now)
				assert.Equal(t, http.StatusOK, status, description)
				assert.Equal(t, testCase.target, fixture.loadStatus(), description)
				assert.Equal(t, testCase.holdsSeats, fixture.loadBookedCount() == 2, description)
				expectedEntry := openapi.BookingEvent{Type: openapi.BookingEventType(testCase.target), Actor: testCase.actor, CreatedAt: now}
				assert.Equal(t, []openapi.BookingEvent{expectedEntry}, fixture.getActivity(), description)
				expectedTypes = append(expectedTypes, openapi.TravelerNotificationType("booking_"+testCase.target))
			}
		}
		assert.Equal(t, expectedTypes, parent.listTravelerNotificationTypes())
	})
}

func TestTransitionOutsideItsPeriodConflicts(t *testing.T) {
	t.Parallel()
	runTransitionCases(t, func(t *testing.T, parent sessionFixture, testCase transitionCase) {
		for _, source := range testCase.sources {
			for _, now := range testCase.refusedTimes {
				fixture, status := requestTransition(parent, testCase, source, now)

				assert.Equal(t, http.StatusConflict, status, "from %s at %s", source, now)
				assert.Equal(t, source, fixture.loadStatus())
			}
		}
		assert.Empty(t, parent.listTravelerNotificationTypes())
	})
}

func TestTransitionFromAnyOtherStatusConflicts(t *testing.T) {
	t.Parallel()
	runTransitionCases(t, func(t *testing.T, parent sessionFixture, testCase transitionCase) {
		for _, source := range allStatuses {
			if source == testCase.target || slices.Contains(testCase.sources, source) {
				continue
			}
			fixture, status := requestTransition(parent, testCase, source, testCase.allowedTimes[0])

			assert.Equal(t, http.StatusConflict, status, "from %s", source)
			assert.Equal(t, source, fixture.loadStatus())
		}
		assert.Empty(t, parent.listTravelerNotificationTypes())
	})
}

func TestRepeatedTransitionChangesNothingEvenAfterItsPeriod(t *testing.T) {
	t.Parallel()
	runTransitionCases(t, func(t *testing.T, parent sessionFixture, testCase transitionCase) {
		fixture, status := requestTransition(parent, testCase, testCase.target, correctionEndsAt.Add(time.Hour))

		assert.Equal(t, http.StatusOK, status)
		assert.Empty(t, fixture.getActivity())
		assert.Empty(t, fixture.listTravelerNotificationTypes())
		assert.Empty(t, fixture.listPartnerNotificationTypes())
	})
}

func TestTravelerCancellationClosesThreadAndNotifiesPartner(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed)

	fixture.consumer.Post("/consumer"+fixture.path+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.NotNil(t, testutil.LoadRow[model.ChatThread](fixture.server, fixture.booking.ThreadID).ClosedAt)
	assert.Equal(t, []openapi.PartnerNotificationType{openapi.PartnerNotificationTypeBookingCancelled}, fixture.listPartnerNotificationTypes())
}

func TestTravelerCannotCancelAfterCheckIn(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed, setCheckedIn)

	fixture.consumer.Post("/consumer"+fixture.path+"/cancel", nil).RequireProblem(http.StatusConflict, openapi.ErrorCodeInvalidTransition)

	assert.Equal(t, confirmed, fixture.loadStatus())
}

func TestUnknownConsumerBookingIsNotFound(t *testing.T) {
	t.Parallel()
	consumer, path := testutil.NewServer(t).NewConsumerClient(), "/consumer/bookings/"+uuid.NewString()

	consumer.Get(path).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
	consumer.Post(path+"/cancel", nil).RequireProblem(http.StatusNotFound, openapi.ErrorCodeNotFound)
}
