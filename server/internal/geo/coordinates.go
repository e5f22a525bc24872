package geo

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	kilometersPerDegree = 111.2

	numberPattern = `(\d{1,3}(?:[.,]\d+)?)`
	// anglePattern captures a sign, degrees, minutes and seconds.
	anglePattern = `([+\-−]?)` + numberPattern + `(?:\s*[°º](?:\s*` + numberPattern + `\s*['′’](?:\s*` + numberPattern + `\s*(?:["″”]|''))?)?)?`
)

var (
	coordinatesPattern = regexp.MustCompile(`(?i)^[\s(\[]*` + anglePattern + `(?:\s*([NS]))?[\s,;/]+` + anglePattern + `(?:\s*([EW]))?[\s)\]]*$`)
	// mapLinkPattern finds the position in a map's URL or a geo: URI.
	mapLinkPattern = regexp.MustCompile(`[@=:](-?\d{1,2}\.\d+,-?\d{1,3}\.\d+)`)
)

// Position is a point in degrees.
type Position struct {
	Lat, Lng float64
}

// parseCoordinates reads a latitude and a longitude in decimal degrees or in degrees, minutes and seconds.
func parseCoordinates(text string) (Position, bool) {
	if link := mapLinkPattern.FindStringSubmatch(text); link != nil {
		text = link[1]
	}
	groups := coordinatesPattern.FindStringSubmatch(text)
	if groups == nil {
		return Position{}, false
	}
	position := Position{Lat: parseAngle(groups[1:6]), Lng: parseAngle(groups[6:11])}
	return position, math.Abs(position.Lat) <= 90 && math.Abs(position.Lng) <= 180
}

// parseAngle takes the groups sign, degrees, minutes, seconds and hemisphere.
func parseAngle(groups []string) float64 {
	degrees := parseNumber(groups[1]) + parseNumber(groups[2])/60 + parseNumber(groups[3])/3600
	if strings.ContainsAny(groups[0]+groups[4], "-−SsWw") {
		return -degrees
	}
	return degrees
}

// parseNumber returns 0 for a group that did not match, the only text that ParseFloat can reject here.
func parseNumber(text string) float64 {
	number, _ := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	return number
}

// NewDistanceMeasure returns a function that approximates the distance from origin in kilometers.
// It is accurate within a region, which is all that ranking needs.
func NewDistanceMeasure(origin Position) func(target Position) float64 {
	lngScale := math.Cos(origin.Lat * math.Pi / 180)
	return func(target Position) float64 {
		lngDifference := math.Abs(target.Lng - origin.Lng)
		if lngDifference > 180 {
			lngDifference = 360 - lngDifference
		}
		x, y := lngDifference*lngScale, target.Lat-origin.Lat
		return math.Sqrt(x*x+y*y) * kilometersPerDegree
	}
}
