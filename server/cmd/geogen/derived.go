package main

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"daymark/server/internal/geo"
)

const (
	// minPopulation stands for a population that is lower or unknown.
	minPopulation = 100
	// sameTownKilometers is the distance within which two exports' towns of one name are the same town.
	sameTownKilometers = 15
	// Airports have no population; these values rank them among towns.
	largeAirportPopulation = 100_000
	otherAirportPopulation = 5_000
)

// genericAirportWords do not identify an airport, so no alternate name starts with one.
var genericAirportWords = []string{"airport", "international", "regional", "municipal", "air", "base", "field", "de", "del", "la", "of"}

// listNewerTowns returns the towns and city districts that only the later export has.
func listNewerTowns(input *sources, townsByCountry map[string][]place) []place {
	positionsByName := map[string][]geo.Position{}
	for _, town := range input.towns {
		for _, name := range slices.Concat(town.alternateNames, []string{geo.NormalizeName(town.name)}) {
			positionsByName[name] = append(positionsByName[name], town.position)
		}
	}
	var places []place
	for _, town := range input.newerTowns {
		position := geo.Position{Lat: town.Lat, Lng: town.Lng}
		measureDistance := geo.NewDistanceMeasure(position)
		isKnown := slices.ContainsFunc(positionsByName[geo.NormalizeName(town.Name)], func(other geo.Position) bool {
			return measureDistance(other) < sameTownKilometers
		})
		if !isKnown {
			nearest := findNearestTown(input, townsByCountry[town.Country], position)
			places = append(places, place{name: town.Name, position: position, countryCode: town.Country, regionCode: town.Admin1, timezone: nearest.timezone})
		}
	}
	return places
}

// listAreas returns a row for each region and country.
func listAreas(input *sources) []place {
	var places []place
	for _, towns := range lo.PartitionBy(input.towns, func(town place) string { return town.countryCode + "." + town.regionCode }) {
		places = append(places, newArea(input.regionNames[towns[0].countryCode+"."+towns[0].regionCode], towns[0].regionCode, towns))
	}
	for _, towns := range lo.PartitionBy(input.towns, func(town place) string { return town.countryCode }) {
		places = append(places, newArea(input.countryNames[towns[0].countryCode], "", towns))
	}
	return slices.DeleteFunc(places, func(area place) bool { return area.name == "" })
}

// newArea lies at the largest of towns, which unlike their centroid is on land. It ranks behind a town
// that it is named after.
func newArea(name, regionCode string, towns []place) place {
	largest := lo.MaxBy(towns, func(first, second place) bool { return first.population > second.population })
	area := place{
		name: name, position: largest.position, countryCode: largest.countryCode, regionCode: regionCode, timezone: largest.timezone,
		population: lo.SumBy(towns, func(town place) int { return town.population }),
	}
	if key := geo.NormalizeName(name); strings.HasPrefix(geo.NormalizeName(largest.name)+" ", key+" ") {
		area.population = largest.population / 10
	}
	return area
}

func listAirports(input *sources, townsByCountry map[string][]place) []place {
	var places []place
	for _, airport := range input.airports {
		if airport.IATACode == "" {
			continue
		}
		position := geo.Position{Lat: airport.Lat, Lng: airport.Lng}
		nearest := findNearestTown(input, townsByCountry[airport.CountryCode], position)
		code := geo.NormalizeName(airport.IATACode)
		places = append(places, place{
			name: airport.Name + " (" + airport.IATACode + ")", position: position,
			countryCode: airport.CountryCode, regionCode: nearest.regionCode, timezone: nearest.timezone,
			population:     lo.Ternary(airport.Type == "large_airport", largeAirportPopulation, otherAirportPopulation),
			airportCodes:   []string{code},
			alternateNames: append(listAirportNames(airport.Name), code+" airport", geo.NormalizeName(airport.ICAOCode)),
		})
	}
	return places
}

// listAirportNames lets "Heathrow" and "Madrid airport" match names that hold further words.
func listAirportNames(name string) []string {
	var names []string
	words := strings.Fields(geo.NormalizeName(name))
	for index, word := range words {
		if !slices.Contains(genericAirportWords, word) {
			names = append(names, strings.Join(words[index:], " "), word+" airport")
		}
	}
	return names
}

// findNearestTown searches the whole world only for a country without towns.
func findNearestTown(input *sources, countryTowns []place, position geo.Position) place {
	measureDistance := geo.NewDistanceMeasure(position)
	return lo.MinBy(lo.CoalesceSliceOrEmpty(countryTowns, input.towns), func(first, second place) bool {
		return measureDistance(first.position) < measureDistance(second.position)
	})
}
