// Package geo searches the bundled towns, regions, countries and airports. The data has no streets.
package geo

import (
	"fmt"
	"math"
	"runtime/debug"
	"strings"

	"github.com/samber/lo"

	"daymark/server/internal/openapi"
)

// maxLabelKilometers is the distance within which pasted coordinates take the nearest place's label.
const maxLabelKilometers = 3

// LoadData builds the index, which the first search would otherwise wait for.
func LoadData() error {
	_, err := loadIndex()
	// Building the index takes several times the memory that it keeps.
	debug.FreeOSMemory()
	return err
}

// SearchPlaces returns the best matches for a name, an address or coordinates. origin may be nil, and only ranks.
func SearchPlaces(text string, origin *Position) ([]openapi.GeoSearchResult, error) {
	data, err := loadIndex()
	if err != nil {
		return nil, err
	}
	if position, ok := parseCoordinates(text); ok {
		return []openapi.GeoSearchResult{data.describePosition(position)}, nil
	}
	matches := ranking{index: data}
	if origin != nil {
		matches.measureDistance = NewDistanceMeasure(*origin)
	}
	if key := NormalizeName(text); key != "" {
		matches.matchWholeQuery(key)
	}
	if segments := splitSegments(text); len(matches.candidates) == 0 || len(segments) > 1 {
		matches.matchAddress(segments)
	}
	results := lo.Map(matches.candidates, func(match candidate, _ int) openapi.GeoSearchResult {
		return data.newResult(&data.places[match.placeIndex])
	})
	// The partner could not tell two results with one label apart.
	return lo.UniqBy(results, func(result openapi.GeoSearchResult) string { return result.Label }), nil
}

// describePosition returns position itself, in the timezone of the nearest place.
func (x *index) describePosition(position Position) openapi.GeoSearchResult {
	measureDistance := NewDistanceMeasure(position)
	nearestIndex, nearestKilometers := 0, math.Inf(1)
	for placeIndex := range x.places {
		other := x.places[placeIndex].getPosition()
		if math.Abs(other.Lat-position.Lat)*kilometersPerDegree >= nearestKilometers {
			continue
		}
		if kilometers := measureDistance(other); kilometers < nearestKilometers {
			nearestIndex, nearestKilometers = placeIndex, kilometers
		}
	}
	result := x.newResult(&x.places[nearestIndex])
	result.Lat, result.Lng = position.Lat, position.Lng
	if nearestKilometers > maxLabelKilometers {
		result.Label = fmt.Sprintf("%.5f, %.5f", position.Lat, position.Lng)
	}
	return result
}

func (x *index) newResult(matched *place) openapi.GeoSearchResult {
	placeArea := &x.areas[matched.areaIndex]
	return openapi.GeoSearchResult{
		Label:    strings.Join(lo.Uniq(lo.Compact([]string{x.getText(matched.name), placeArea.region, placeArea.country})), ", "),
		Lat:      roundDegrees(matched.lat),
		Lng:      roundDegrees(matched.lng),
		Timezone: placeArea.timezone,
	}
}

// roundDegrees restores the data set's four decimals from their float32 approximation.
func roundDegrees(degrees float32) float64 {
	return math.Round(float64(degrees)*1e4) / 1e4
}
