package localtime

import "time"

// offsetProbeDistance exceeds every UTC offset, so the two probes lie on either side of a clock change.
const offsetProbeDistance = 24 * time.Hour

// ResolveLocalTime returns the UTC instant at which clocks in location show the date and time of
// localTime, whose own zone is ignored. A time that a clock change skips moves forward by the gap;
// a time that occurs twice takes the first occurrence. time.Date guarantees neither.
func ResolveLocalTime(localTime time.Time, location *time.Location) time.Time {
	localTimeAsUTC := localTime.UTC().Add(getOffset(localTime))
	earlierOffset := getOffset(localTimeAsUTC.Add(-offsetProbeDistance).In(location))
	laterOffset := getOffset(localTimeAsUTC.Add(offsetProbeDistance).In(location))

	for _, offset := range []time.Duration{earlierOffset, laterOffset} {
		if instant := localTimeAsUTC.Add(-offset); getOffset(instant.In(location)) == offset {
			return instant
		}
	}
	return localTimeAsUTC.Add(-earlierOffset)
}

func getOffset(instant time.Time) time.Duration {
	_, offsetSeconds := instant.Zone()
	return time.Duration(offsetSeconds) * time.Second
}
