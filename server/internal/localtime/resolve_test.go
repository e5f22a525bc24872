package localtime_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/server/internal/localtime"
)

func TestResolveLocalTime(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ timezone, localTime, expectedInstant string }{
		"ordinary":                    {"Asia/Singapore", "2027-06-04 09:00:00", "2027-06-04T01:00:00Z"},
		"old zone name":               {"Asia/Saigon", "2027-06-04 09:00:00", "2027-06-04T02:00:00Z"},
		"repeated, east of UTC":       {"Europe/Berlin", "2027-10-31 02:30:00", "2027-10-31T00:30:00Z"},
		"repeated, west of UTC":       {"America/New_York", "2027-11-07 01:30:00", "2027-11-07T05:30:00Z"},
		"first after a repeat":        {"Europe/Berlin", "2027-10-31 03:00:00", "2027-10-31T02:00:00Z"},
		"skipped, east of UTC":        {"Europe/Berlin", "2027-03-28 02:30:00", "2027-03-28T01:30:00Z"},
		"skipped, west of UTC":        {"America/New_York", "2027-03-14 02:30:00", "2027-03-14T07:30:00Z"},
		"skipped by a 30-minute gap":  {"Australia/Lord_Howe", "2027-10-03 02:15:00", "2027-10-02T15:45:00Z"},
		"skipped midnight":            {"America/Havana", "2027-03-14 00:00:00", "2027-03-14T05:00:00Z"},
		"skipped with its whole date": {"Pacific/Apia", "2011-12-30 12:00:00", "2011-12-30T22:00:00Z"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			localTime := lo.Must(time.Parse(time.DateTime, testCase.localTime))

			actualInstant := localtime.ResolveLocalTime(localTime, lo.Must(localtime.LoadLocation(testCase.timezone)))

			assert.Equal(t, testCase.expectedInstant, actualInstant.Format(time.RFC3339))
		})
	}
}

// drawInstant returns an instant, in a random zone, within 26 hours of that zone's next clock change if it has one.
func drawInstant(t *rapid.T) time.Time {
	timezone := rapid.SampledFrom([]string{
		"UTC", "Europe/Berlin", "Europe/Dublin", "America/New_York", "America/Havana", "America/Santiago", "America/St_Johns",
		"Africa/Casablanca", "Asia/Kathmandu", "Australia/Lord_Howe", "Antarctica/Troll", "Pacific/Chatham", "Pacific/Kiritimati",
		"Pacific/Pago_Pago",
	}).Draw(t, "timezone")
	instant := time.Date(2020, time.January, rapid.IntRange(1, 15*365).Draw(t, "day"), 0, 0, 0, 0, lo.Must(localtime.LoadLocation(timezone)))
	if _, nextChange := instant.ZoneBounds(); !nextChange.IsZero() {
		instant = nextChange
	}
	return instant.Add(time.Duration(rapid.IntRange(-26*60, 26*60).Draw(t, "minutes")) * time.Minute)
}

func TestExistingLocalTimeResolvesToItsFirstOccurrence(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		instant := drawInstant(t)

		resolved := localtime.ResolveLocalTime(instant, instant.Location()).In(instant.Location())

		require.Equal(t, instant.Format(time.DateTime), resolved.Format(time.DateTime))
		require.False(t, resolved.After(instant))
	})
}

func TestLocalTimeMovesOnlyForwardByTheGap(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		instant := drawInstant(t)
		location := instant.Location()
		// Reading the instant with the offset of two days earlier also produces the times that a clock change skips.
		localTime := instant.In(time.FixedZone(instant.Add(-48 * time.Hour).Zone()))

		resolved := localtime.ResolveLocalTime(localTime, location).In(location)

		isUnchanged := resolved.Format(time.DateTime) == localTime.Format(time.DateTime)
		isMovedByGap := resolved.Equal(instant) && resolved.Format(time.DateTime) > localTime.Format(time.DateTime)
		require.True(t, isUnchanged || isMovedByGap, "%s resolved to %s", localTime, resolved)
	})
}

func TestInstantBoundsContainEveryInstantOfTheDate(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		instant := drawInstant(t)

		date := localtime.GetDate(instant, instant.Location())

		require.True(t, localtime.GetEarliestInstant(date).Before(instant))
		require.True(t, localtime.GetLatestInstant(date).After(instant))
	})
}
