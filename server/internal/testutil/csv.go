package testutil

import (
	"bytes"
	"encoding/csv"
	"net/http"

	"github.com/stretchr/testify/require"
)

// DecodeCSV requires status 200 and returns the records after the header.
func DecodeCSV(response Response) [][]string {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	records, err := csv.NewReader(bytes.NewReader(response.Body)).ReadAll()
	require.NoError(response.t, err)
	require.NotEmpty(response.t, records)
	return records[1:]
}
