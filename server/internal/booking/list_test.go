package booking_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"daymark/server/internal/booking"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

// listBookings follows nextCursor through pages of two bookings.
func (f sessionFixture) listBookings(query string) []openapi.Booking {
	bookings := []openapi.Booking{}
	for cursor := new(""); cursor != nil; {
		page := testutil.DecodeJSON[openapi.BookingPage](f.partner.Get("/bookings?limit=2&cursor="+*cursor+"&"+query), http.StatusOK)
		bookings, cursor = append(bookings, page.Items...), page.NextCursor
	}
	return bookings
}

func (f sessionFixture) listBookingIDs(query string) []uuid.UUID {
	return getIDs(f.listBookings(query))
}

func getIDs(bookings []openapi.Booking) []uuid.UUID {
	return lo.Map(bookings, func(view openapi.Booking, _ int) uuid.UUID { return view.ID })
}

func TestListPagesThroughEachTabInOrder(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	var ascending []model.Booking
	for _, offset := range []time.Duration{3 * time.Hour, 2 * time.Hour, time.Hour} {
		session := fixture.server.CreateSession(fixture.offering, startsAt.Add(offset))
		ascending = append(lo.Map(allStatuses, func(status openapi.BookingStatus, _ int) model.Booking {
			return fixture.server.CreateBooking(session, status)
		}), ascending...)
	}
	cases := []struct {
		query        string
		statuses     []openapi.BookingStatus
		isDescending bool
	}{
		{"", allStatuses, false},
		{"q=amara", allStatuses, true},
		{"tab=pending", []openapi.BookingStatus{pending}, false},
		{"tab=confirmed", []openapi.BookingStatus{confirmed}, false},
		{"tab=past", []openapi.BookingStatus{completed, noShow}, true},
		{"tab=cancelled", []openapi.BookingStatus{declined, cancelledByTraveler, cancelledByPartner}, true},
		{"status=no_show", []openapi.BookingStatus{noShow}, false},
		{"tab=past&status=no_show", []openapi.BookingStatus{noShow}, true},
		{"tab=pending&status=no_show", nil, false},
	}
	for _, testCase := range cases {
		expectedIDs := lo.FilterMap(ascending, func(stored model.Booking, _ int) (uuid.UUID, bool) {
			return stored.ID, slices.Contains(testCase.statuses, stored.Status)
		})
		if testCase.isDescending {
			slices.Reverse(expectedIDs)
		}
		assert.Equal(t, expectedIDs, fixture.listBookingIDs(testCase.query), testCase.query)
	}
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, completed)
	session := fixture.server.CreateSession(fixture.server.CreateOffering(fixture.partner), startsAt)
	expected := fixture.server.CreateBooking(session, completed, func(stored *model.Booking) { stored.Currency = "JPY" })
	settlement := fixture.server.CreateSettlement(expected)

	for _, query := range []string{
		"offeringId=" + session.OfferingID.String(), "sessionId=" + session.ID.String(), "settlementId=" + settlement.ID.String(), "currency=JPY",
	} {
		assert.Equal(t, []uuid.UUID{expected.ID}, fixture.listBookingIDs(query), query)
	}
}

func TestListExcludesOtherPartners(t *testing.T) {
	t.Parallel()
	fixture := createBookingFixture(t, confirmed)
	fixture.partner = fixture.server.CreatePartner()

	for _, query := range []string{
		"", "offeringId=" + fixture.offering.ID.String(), "sessionId=" + fixture.session.ID.String(), "q=amara", "q=amara+t",
	} {
		assert.Empty(t, fixture.listBookingIDs(query), query)
	}
}

func TestDateFilterUsesLocalDateAndIncludesBothBounds(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	var expectedIDs []uuid.UUID
	for _, timezone := range []string{"Pacific/Kiritimati", "Pacific/Pago_Pago"} {
		offering := fixture.server.CreateOffering(fixture.partner, func(offering *model.Offering) { offering.Timezone = timezone })
		for localTime, isIncluded := range map[string]bool{
			"2027-06-30 23:59:00": false, "2027-07-01 00:00:00": true, "2027-07-02 23:59:00": true, "2027-07-03 00:00:00": false,
		} {
			instant := lo.Must(time.ParseInLocation(time.DateTime, localTime, lo.Must(time.LoadLocation(timezone))))
			if stored := fixture.server.CreateBooking(fixture.server.CreateSession(offering, instant), confirmed); isIncluded {
				expectedIDs = append(expectedIDs, stored.ID)
			}
		}
	}

	assert.ElementsMatch(t, expectedIDs, fixture.listBookingIDs("from=2027-07-01&to=2027-07-02"))
}

func TestListRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)

	for field, value := range map[string]string{"tab": "future", "status": "paid", "currency": "euro", "q": "a%00", "cursor": "abc", "limit": "201"} {
		fixture.partner.Get("/bookings?" + field + "=" + value).RequireFieldErrors(map[string]openapi.FieldErrorCode{field: openapi.FieldErrorCodeInvalid})
	}
}

func TestSearch(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	for reference, names := range map[string][]string{
		"7K0M1Q": {"Élodie", "Zoë García López"}, "222222": {"Søren", "김민준"}, "333333": {`100%_A\B`, "O’Neil"},
	} {
		fixture.addBooking(confirmed, func(stored *model.Booking) {
			stored.Reference, stored.TravelerFirstName, stored.ParticipantNames = reference, names[0], names[1:]
			stored.SearchText = booking.BuildSearchText(stored)
		})
	}
	searchTexts := map[string][]string{
		"7K0M1Q": {"élo", "ÉLO", "elo", "e\u0301lo", "lodie", "el", " zoe  lopez ", "7K0M1Q", "7k0m1q", "7k0 m1q", "7 k o-m l q", "7k", "k0m1"},
		"222222": {"soren", "민준"},
		"333333": {"0%_", `a\b`, "o'neil"},
		"":       {"%", "%%%", "___", "e_o", "el%ie", `\`, "' OR 1=1 --", "elodie soren", "nobody"},
	}
	for expectedReference, texts := range searchTexts {
		for _, text := range texts {
			actualReferences := lo.Map(fixture.listBookings("q="+url.QueryEscape(text)), func(view openapi.Booking, _ int) string { return view.Reference })
			assert.Equal(t, lo.Compact([]string{expectedReference}), actualReferences, text)
		}
	}
	assert.Len(t, fixture.listBookings("q=+"), 3)
}

func TestSearchByReferenceObeysOtherFilters(t *testing.T) {
	t.Parallel()
	fixture := createSessionFixture(t)
	created := fixture.createConsumerBooking(fixture.newBookingInput())
	otherPartner := fixture
	otherPartner.partner = fixture.server.CreatePartner()

	assert.Equal(t, []uuid.UUID{created.ID}, fixture.listBookingIDs("tab=pending&q="+created.Reference))
	assert.Empty(t, fixture.listBookingIDs("tab=confirmed&q="+created.Reference))
	assert.Empty(t, otherPartner.listBookingIDs("q="+created.Reference))
}
