package geo_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/geo"
	"daymark/server/internal/openapi"
	"daymark/server/internal/testutil"
)

func searchFirstResult(t *testing.T, text string, origin *geo.Position) openapi.GeoSearchResult {
	t.Helper()
	results, err := geo.SearchPlaces(text, origin)
	require.NoError(t, err)
	require.NotEmpty(t, results, text)
	return results[0]
}

func TestSearchRanksTheExpectedPlaceFirst(t *testing.T) {
	t.Parallel()
	for expectedLabel, texts := range map[string][]string{
		"Paris, Île-de-France, France":           {"Paris", "  PARIS ", "Rue de Rivoli Paris"},
		"Paris, Texas, United States":            {"Paris, Texas", "paris tx", "Paris, Tex", "paris texas usa"},
		"Munich, Bavaria, Germany":               {"munchen", "München", "Muenchen", "Мюнхен"},
		"Tokyo, Japan":                           {"東京", "Tōkyō"},
		"Rome, Lazio, Italy":                     {"Roma"},
		"Bali, Indonesia":                        {"Bali"},
		"Ubud, Bali, Indonesia":                  {"Ubud Bali"},
		"St. Moritz, Grisons, Switzerland":       {"st moritz"},
		"Barcelona, Catalonia, Spain":            {"barcel"},
		"Potes, Cantabria, Spain":                {"Calle de Madrid 5, 39570 Potes, Spain", "Calle Mayor 5 Potes"},
		"Oxford, England, United Kingdom":        {"10 London Road, Oxford"},
		"New York City, New York, United States": {"New York", "350 5th Ave, New York, NY 10118, USA"},
		"Cantabria, Spain":                       {"Fuente Dé, Cantabria"},

		"London Heathrow Airport (LHR), England, United Kingdom": {"LHR", "lhr", "EGLL", "Heathrow airport"},
	} {
		for _, text := range texts {
			assert.Equal(t, expectedLabel, searchFirstResult(t, text, nil).Label, text)
		}
	}
}

func TestSearchIgnoresAccents(t *testing.T) {
	t.Parallel()
	assert.Equal(t, searchFirstResult(t, "fuente de", nil), searchFirstResult(t, "Fuente Dé", nil))
}

func TestRegionHasTheTimezoneOfItsTowns(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Asia/Makassar", searchFirstResult(t, "Bali", nil).Timezone)
}

func TestCoordinatesAreReturnedWithTheNearestTimezone(t *testing.T) {
	t.Parallel()
	expected := openapi.GeoSearchResult{Label: "43.14400, -4.81200", Lat: 43.144, Lng: -4.812, Timezone: "Europe/Madrid"}
	assert.Equal(t, expected, searchFirstResult(t, "43.144, -4.812", nil))
}

func TestCoordinatesInATownTakeItsLabel(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "Potes, Cantabria, Spain", searchFirstResult(t, "43.1535, -4.6230", nil).Label)
}

func TestSearchRouteRanksByPosition(t *testing.T) {
	t.Parallel()
	response := testutil.NewServer(t).CreatePartner().Get("/geo/search?q=paris&lat=33.6&lng=-95.5")

	first := testutil.DecodeJSON[openapi.GeoSearchResultList](response, http.StatusOK).Items[0]

	assert.Equal(t, openapi.GeoSearchResult{Label: "Paris, Texas, United States", Lat: 33.6609, Lng: -95.5555, Timezone: "America/Chicago"}, first)
}

func TestSearchRouteReturnsAnEmptyListWithoutAMatch(t *testing.T) {
	t.Parallel()
	partner := testutil.NewServer(t).CreatePartner()
	for _, encodedText := range []string{"", "%20", "%25", "zzzzqq", "91.5,200.5"} {
		assert.JSONEq(t, `{"items":[]}`, string(partner.Get("/geo/search?q="+encodedText).Body), encodedText)
	}
}

func TestSearchRouteRejectsInvalidParameters(t *testing.T) {
	t.Parallel()
	partner := testutil.NewServer(t).CreatePartner()

	partner.Get("/geo/search?lat=91&lng=0&q=" + strings.Repeat("a", 201)).RequireFieldErrors(map[string]openapi.FieldErrorCode{
		"q": openapi.FieldErrorCodeTooLong, "lat": openapi.FieldErrorCodeTooLarge,
	})
	partner.Get("/geo/search?q=paris&lat=NaN&lng=0").RequireStatus(http.StatusUnprocessableEntity)
}
