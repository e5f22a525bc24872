package geo

import (
	"slices"
	"sort"
)

const (
	maxResultCount = 10

	// A score is a place's magnitude plus bonuses, so a bonus of 1 outweighs ten times the population.
	bonusAirportCode     = 4.5
	bonusExactName       = 3
	bonusExactAlternate  = 2.5
	bonusNamePrefix      = 0
	bonusAlternatePrefix = -2
	// bonusWholeQuery puts a match of the whole query ahead of a match of one part of it.
	bonusWholeQuery = 12
	// bonusWholeSegment prefers the town in "London Road, Oxford" to the one that the street is named after.
	bonusWholeSegment = 5
	bonusPerExtraWord = 1.5
	// bonusQualifier applies once for the place's region and once for its country.
	bonusQualifier = 7

	// maxProximityBonus applies at the caller's position, and half of it at proximityKilometers.
	maxProximityBonus   = 4
	proximityKilometers = 100
)

type candidate struct {
	placeIndex uint32
	score      float64
}

// ranking keeps the best candidates, one per place, in descending order of score.
type ranking struct {
	index *index
	// measureDistance is nil when the caller's position is unknown.
	measureDistance func(target Position) float64
	candidates      []candidate
}

func (r *ranking) addEntries(entries []nameEntry, bonus float64) {
	for _, entry := range entries {
		r.addPlace(entry.placeIndex, bonus)
	}
}

func (r *ranking) addPlace(placeIndex uint32, bonus float64) {
	matched := &r.index.places[placeIndex]
	score := float64(matched.magnitude) + bonus
	if !r.admitsScore(score + maxProximityBonus) {
		return
	}
	if r.measureDistance != nil {
		score += maxProximityBonus / (1 + r.measureDistance(matched.getPosition())/proximityKilometers)
	}
	if !r.admitsScore(score) {
		return
	}
	if previous := slices.IndexFunc(r.candidates, func(other candidate) bool { return other.placeIndex == placeIndex }); previous >= 0 {
		score = max(score, r.candidates[previous].score)
		r.candidates = slices.Delete(r.candidates, previous, previous+1)
	}
	rank := sort.Search(len(r.candidates), func(i int) bool { return r.candidates[i].score < score })
	r.candidates = slices.Insert(r.candidates, rank, candidate{placeIndex, score})
	r.candidates = r.candidates[:min(len(r.candidates), maxResultCount)]
}

func (r *ranking) admitsScore(score float64) bool {
	return len(r.candidates) < maxResultCount || score > r.candidates[maxResultCount-1].score
}
