package money_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/money"
)

func TestExponentFollowsISO4217(t *testing.T) {
	for currencyCode, expected := range map[string]int{"JPY": 0, "EUR": 2, "IDR": 2, "HUF": 2, "COP": 2, "KWD": 3, "IQD": 3} {
		assert.Equal(t, expected, money.GetExponent(currencyCode), currencyCode)
	}
}

func TestFormatIsExact(t *testing.T) {
	testCases := []struct {
		amountMinor     int64
		currencyCode    string
		expectedDecimal string
		expectedDisplay string
	}{
		{125000, "EUR", "1250.00", "EUR 1,250.00"},
		{0, "EUR", "0.00", "EUR 0.00"},
		{5, "EUR", "0.05", "EUR 0.05"},
		{-5, "EUR", "-0.05", "EUR -0.05"},
		{4500, "JPY", "4500", "JPY 4,500"},
		{1005, "KWD", "1.005", "KWD 1.005"},
		{math.MaxInt64, "USD", "92233720368547758.07", "USD 92,233,720,368,547,758.07"},
		{7, "???", "7", "??? 7"},
	}
	for _, testCase := range testCases {
		assert.Equal(t, testCase.expectedDecimal, money.FormatDecimal(testCase.amountMinor, testCase.currencyCode))
		assert.Equal(t, testCase.expectedDisplay, money.FormatDisplay(testCase.amountMinor, testCase.currencyCode))
	}
}
