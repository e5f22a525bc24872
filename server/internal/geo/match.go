package geo

import (
	"slices"
	"strings"

	"github.com/samber/lo"
)

const (
	// minPrefixBytes is the length from which a prefix also matches alternate names and qualifiers.
	minPrefixBytes = 3
	// maxNameWordCount bounds the phrases of an address that are looked up.
	maxNameWordCount = 6
)

// matchWholeQuery adds the places with a name that equals or starts with key.
func (r *ranking) matchWholeQuery(key string) {
	codes, _ := r.index.findEntries(r.index.airportCodes, key)
	names, longerNames := r.index.findEntries(r.index.names, key)
	alternates, longerAlternates := r.index.findEntries(r.index.alternateNames, key)
	r.addEntries(codes, bonusWholeQuery+bonusAirportCode)
	r.addEntries(names, bonusWholeQuery+bonusExactName)
	r.addEntries(longerNames, bonusWholeQuery+bonusNamePrefix)
	// Shorter alternates are abbreviations, and shorter prefixes match a large part of the index.
	if len(key) >= minPrefixBytes {
		r.addEntries(alternates, bonusWholeQuery+bonusExactAlternate)
		r.addEntries(longerAlternates, bonusWholeQuery+bonusAlternatePrefix)
	}
}

// matchAddress adds the places that any run of words names. The text after the run qualifies it.
func (r *ranking) matchAddress(segments [][]string) {
	segmentTexts := lo.Map(segments, func(words []string, _ int) string { return strings.Join(words, " ") })
	for segmentIndex, words := range segments {
		for start := range words {
			for end := start + 1; end <= min(len(words), start+maxNameWordCount); end++ {
				qualifiers := append([]string{strings.Join(words[end:], " ")}, segmentTexts[segmentIndex+1:]...)
				r.matchPhrase(words[start:end], end-start == len(words), qualifiers)
			}
		}
	}
}

func (r *ranking) matchPhrase(words []string, isWholeSegment bool, qualifiers []string) {
	key := strings.Join(words, " ")
	if len(key) < minPrefixBytes {
		return
	}
	phraseBonus := bonusPerExtraWord*float64(len(words)-1) + lo.Ternary[float64](isWholeSegment, bonusWholeSegment, 0)
	addExactMatches := func(entries []nameEntry, matchBonus float64) {
		exact, _ := r.index.findEntries(entries, key)
		for _, entry := range exact {
			placeArea := &r.index.areas[r.index.places[entry.placeIndex].areaIndex]
			qualifierBonus := scoreQualifiers(placeArea.regionKeys, qualifiers) + scoreQualifiers(placeArea.countryKeys, qualifiers)
			r.addPlace(entry.placeIndex, matchBonus+phraseBonus+qualifierBonus)
		}
	}
	addExactMatches(r.index.names, bonusExactName)
	// Inside a street name, a short word such as "rue" or "del" is not an airport code or an abbreviation.
	if isWholeSegment || len(key) > minPrefixBytes {
		addExactMatches(r.index.alternateNames, bonusExactAlternate)
	}
	if isWholeSegment {
		addExactMatches(r.index.airportCodes, bonusAirportCode)
	}
}

func scoreQualifiers(areaKeys, qualifiers []string) float64 {
	for _, key := range areaKeys {
		if slices.ContainsFunc(qualifiers, func(qualifier string) bool { return matchesQualifier(key, qualifier) }) {
			return bonusQualifier
		}
	}
	return 0
}

// matchesQualifier accepts the key, its start ("tex"), and a name among other words ("texas usa").
func matchesQualifier(key, qualifier string) bool {
	return qualifier == key ||
		len(qualifier) >= minPrefixBytes && strings.HasPrefix(key, qualifier) ||
		len(key) >= minPrefixBytes && strings.Contains(" "+qualifier+" ", " "+key+" ")
}
