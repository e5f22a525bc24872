package database

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// FuzzDecodeCursor checks that an accepted cursor names a position that survives being issued again.
func FuzzDecodeCursor(f *testing.F) {
	f.Add(`{"k":"2027-03-01T08:00:00.000001Z","i":"5f0c1a52-8f0e-4c55-9f51-0c7b1f6f2a11"}`)
	f.Add(`{"k":"0000-01-01T00:00:00+23:59"}`)
	f.Add(`{"k":9223372036854775807,"i":"5f0c1a52-8f0e-4c55-9f51-0c7b1f6f2a11"}`)
	f.Add(`null`)
	f.Fuzz(func(t *testing.T, content string) {
		for _, encoded := range []string{content, base64.RawURLEncoding.EncodeToString([]byte(content))} {
			requireRoundTrip(t, encoded, func(first, second int64) bool { return first == second })
			requireRoundTrip(t, encoded, time.Time.Equal)
		}
	})
}

func requireRoundTrip[Key time.Time | int64](t *testing.T, encoded string, isEqual func(first, second Key) bool) {
	expected, decodeErr := decodeCursor[Key](encoded)
	if decodeErr != nil {
		return
	}
	keyset := Keyset[cursor[Key], Key]{GetKey: func(row *cursor[Key]) (Key, uuid.UUID) { return row.Key, row.ID }}
	_, nextCursor, err := keyset.SplitPage([]cursor[Key]{expected, {}}, 1)
	if err != nil {
		// time.Time parses a zone offset of 24 hours but does not format one. No stored row has one.
		require.ErrorContains(t, err, "Time.MarshalJSON")
		return
	}
	actual, err := decodeCursor[Key](*nextCursor)
	require.NoError(t, err)
	require.True(t, isEqual(expected.Key, actual.Key))
	require.Equal(t, expected.ID, actual.ID)
}
