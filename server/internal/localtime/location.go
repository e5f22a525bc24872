// Package localtime converts between instants and the local dates and times of an IANA zone.
package localtime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The host may have no zone database.
)

// locations caches zones, because time.LoadLocation parses the zone file on every call.
var locations sync.Map

// LoadLocation returns the zone with the given IANA name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location), nil
	}
	// time.LoadLocation reads these as UTC and as the host's zone.
	if name == "" || name == "Local" {
		return nil, fmt.Errorf("timezone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locations.Store(name, location)
	return location, nil
}

// GetDate returns the local date of instant, as midnight UTC.
func GetDate(instant time.Time, location *time.Location) time.Time {
	year, month, day := instant.In(location).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
