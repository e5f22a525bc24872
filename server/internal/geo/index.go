package geo

import (
	"bufio"
	"bytes"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"math"
	"slices"
	"sort"
	"strconv"
	"strings"
	"sync"

	"github.com/samber/lo"
)

// placesData is written by cmd/geogen. It derives from GeoNames (CC BY 4.0) and OurAirports (public domain).
//
//go:embed places.tsv.gz
var placesData []byte

// The columns of places.tsv.gz. The last two hold normalized names, separated by commas.
const (
	columnName = iota
	columnLat
	columnLng
	columnPopulation
	columnRegion
	columnRegionCode
	columnCountry
	columnCountryCode
	columnTimezone
	columnAirportCodes
	columnAlternateNames
	columnCount
)

// countryAliases are the usual short names that are neither a country's name nor its code.
var countryAliases = map[string][]string{"US": {"usa"}, "GB": {"uk", "great britain"}, "AE": {"uae"}}

// textRange addresses index.text. It is half the size of a string header, and holds no pointer to scan.
type textRange struct {
	offset uint32
	length uint16
}

type place struct {
	name     textRange
	lat, lng float32
	// magnitude is the decimal logarithm of the population.
	magnitude float32
	areaIndex uint32
}

// area is what the places of one region and timezone share.
type area struct {
	region, country, timezone string
	// regionKeys and countryKeys are normalized names and codes.
	regionKeys, countryKeys []string
}

type nameEntry struct {
	key        textRange
	placeIndex uint32
}

// index holds the places and, sorted by normalized name, three lists of references to them.
type index struct {
	text           string
	places         []place
	areas          []area
	names          []nameEntry
	alternateNames []nameEntry
	airportCodes   []nameEntry
}

var loadIndex = sync.OnceValues(func() (*index, error) {
	reader, err := gzip.NewReader(bytes.NewReader(placesData))
	if err != nil {
		return nil, fmt.Errorf("read places.tsv.gz: %w", err)
	}
	builder := indexBuilder{areaIndexes: map[string]uint32{}}
	scanner := bufio.NewScanner(reader)
	for scanner.Scan() {
		if err := builder.addRow(strings.Split(scanner.Text(), "\t")); err != nil {
			return nil, fmt.Errorf("read places.tsv.gz, row %d: %w", len(builder.index.places)+1, err)
		}
	}
	return builder.buildIndex(), scanner.Err()
})

func (x *index) getText(location textRange) string {
	return x.text[location.offset : location.offset+uint32(location.length)]
}

// findEntries returns the entries whose key equals key, and those whose key is longer and starts with it.
func (x *index) findEntries(entries []nameEntry, key string) (exact, longer []nameEntry) {
	entries = entries[sort.Search(len(entries), func(i int) bool { return x.getText(entries[i].key) >= key }):]
	entries = entries[:sort.Search(len(entries), func(i int) bool { return !strings.HasPrefix(x.getText(entries[i].key), key) })]
	exactCount := sort.Search(len(entries), func(i int) bool { return int(entries[i].key.length) > len(key) })
	return entries[:exactCount], entries[exactCount:]
}

func (p *place) getPosition() Position {
	return Position{Lat: float64(p.lat), Lng: float64(p.lng)}
}

type indexBuilder struct {
	index       index
	text        bytes.Buffer
	areaIndexes map[string]uint32
}

func (b *indexBuilder) addRow(row []string) error {
	if len(row) != columnCount {
		return fmt.Errorf("column count is %d, expected %d", len(row), columnCount)
	}
	lat, latErr := strconv.ParseFloat(row[columnLat], 32)
	lng, lngErr := strconv.ParseFloat(row[columnLng], 32)
	population, populationErr := strconv.ParseFloat(row[columnPopulation], 32)

	b.addEntries(&b.index.names, NormalizeName(row[columnName]))
	b.addEntries(&b.index.alternateNames, row[columnAlternateNames])
	b.addEntries(&b.index.airportCodes, row[columnAirportCodes])
	b.index.places = append(b.index.places, place{
		name: b.addText(row[columnName]), lat: float32(lat), lng: float32(lng),
		magnitude: float32(math.Log10(population)), areaIndex: b.addArea(row),
	})
	return errors.Join(latErr, lngErr, populationErr)
}

// addEntries refers each of the comma-separated keys to the place that is added next.
func (b *indexBuilder) addEntries(entries *[]nameEntry, keys string) {
	for key := range strings.SplitSeq(keys, ",") {
		if key != "" {
			*entries = append(*entries, nameEntry{key: b.addText(key), placeIndex: uint32(len(b.index.places))})
		}
	}
}

func (b *indexBuilder) addText(text string) textRange {
	location := textRange{offset: uint32(b.text.Len()), length: uint16(len(text))}
	b.text.WriteString(text)
	return location
}

func (b *indexBuilder) addArea(row []string) uint32 {
	areaKey := strings.Join(row[columnRegion:columnAirportCodes], "\t")
	if _, exists := b.areaIndexes[areaKey]; !exists {
		b.areaIndexes[areaKey] = uint32(len(b.index.areas))
		// Without the copies, each area would keep its whole row in memory.
		b.index.areas = append(b.index.areas, area{
			region: strings.Clone(row[columnRegion]), country: strings.Clone(row[columnCountry]), timezone: strings.Clone(row[columnTimezone]),
			regionKeys:  lo.Compact([]string{NormalizeName(row[columnRegion]), NormalizeName(row[columnRegionCode])}),
			countryKeys: append([]string{NormalizeName(row[columnCountry]), NormalizeName(row[columnCountryCode])}, countryAliases[row[columnCountryCode]]...),
		})
	}
	return b.areaIndexes[areaKey]
}

// buildIndex copies the slices to release the spare capacity that append has reserved.
func (b *indexBuilder) buildIndex() *index {
	built := &index{text: b.text.String(), places: slices.Clone(b.index.places), areas: b.index.areas}
	sortEntries := func(entries []nameEntry) []nameEntry {
		slices.SortFunc(entries, func(first, second nameEntry) int {
			return strings.Compare(built.getText(first.key), built.getText(second.key))
		})
		return slices.Clone(entries)
	}
	built.names = sortEntries(b.index.names)
	built.alternateNames = sortEntries(b.index.alternateNames)
	built.airportCodes = sortEntries(b.index.airportCodes)
	return built
}
