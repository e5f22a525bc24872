package geo

import (
	"math"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/localtime"
)

func TestParseCoordinatesReadsCommonNotations(t *testing.T) {
	for _, text := range []string{
		"43.144,-4.812", " 43.144  -4.812 ", "(43.144, −4.812)", "43,144; -4,812", "43,144, -4,812", "43.144N 4.812w",
		"43.144° N, 4.812° W", `43°08'38.4"N 4°48'43.2"W`, "43° 8.64′ N 4° 48.72′ W",
		"https://maps.example.test/place/Fuente/@43.144,-4.812,15z", "geo:43.144,-4.812",
	} {
		position, ok := parseCoordinates(text)

		require.True(t, ok, text)
		assert.InDelta(t, 43.144, position.Lat, 1e-9, text)
		assert.InDelta(t, -4.812, position.Lng, 1e-9, text)
	}
}

func TestParseCoordinatesRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "43.144", "39570", "91, 0", "0, 181", "NaN, Inf", "Calle 5, 12"} {
		_, ok := parseCoordinates(text)
		assert.False(t, ok, text)
	}
}

func TestSplitSegmentsDropsNumbers(t *testing.T) {
	assert.Equal(t, [][]string{{"calle", "mayor"}, {"potes"}, {"espana"}}, splitSegments("Calle Mayor 5b 39570 Potes,, España"))
}

func TestEveryTimezoneOfTheDataSetIsValid(t *testing.T) {
	data, err := loadIndex()
	require.NoError(t, err)
	for _, placeArea := range data.areas {
		_, err := localtime.LoadLocation(placeArea.timezone)
		assert.NoError(t, err, placeArea.country)
	}
}

func FuzzParseQuery(f *testing.F) {
	for _, text := range []string{"Fuente Dé", "Paris, Texas", "東京", "43,144; -4,812", `43°08'38.4"N 4°48'43.2"W`, "@1.0,2.0", "\x00\xff,"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if position, ok := parseCoordinates(text); ok {
			assert.LessOrEqual(t, math.Abs(position.Lat), 90.0)
			assert.LessOrEqual(t, math.Abs(position.Lng), 180.0)
		}
		key := NormalizeName(text)
		assert.True(t, utf8.ValidString(key))
		assert.Equal(t, strings.Join(strings.Fields(key), " "), key)
		assert.NotContains(t, key, ",")
		for _, segment := range splitSegments(text) {
			assert.NotEmpty(t, segment)
			assert.NotContains(t, segment, "")
		}
	})
}
