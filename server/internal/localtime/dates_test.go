package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/apperror"
	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
)

func TestParseMonthIncludesTheLeapDay(t *testing.T) {
	t.Parallel()
	firstDate, lastDate, err := localtime.ParseMonth("2028-02")

	require.NoError(t, err)
	assert.Equal(t, "2028-02-01", firstDate.Format(time.DateOnly))
	assert.Equal(t, "2028-02-29", lastDate.Format(time.DateOnly))
}

func TestParseMonthRejectsOtherFormats(t *testing.T) {
	t.Parallel()
	for _, month := range []string{"", "2027", "2027-6", "2027-00", "2027-13", "2027-06-01", "June"} {
		_, _, err := localtime.ParseMonth(month)

		var appError *apperror.Error
		require.ErrorAs(t, err, &appError, month)
		assert.Equal(t, []openapi.FieldError{{Field: "month", Code: openapi.FieldErrorCodeInvalid}}, appError.Fields)
	}
}
