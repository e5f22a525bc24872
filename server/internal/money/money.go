// Package money formats amounts that are held as integer minor units.
package money

import (
	"strconv"

	"github.com/bojanz/currency"
	"github.com/cockroachdb/apd/v3"
)

//go:generate go run ../../cmd/currencygen -output ../../../src/constants/currencies.gen.json

// GetExponent returns the ISO 4217 number of fraction digits: 0 for JPY, 2 for EUR, 3 for KWD.
// It is 0 for an unknown currencyCode, which validation never lets into the database.
func GetExponent(currencyCode string) int {
	digitCount, _ := currency.GetDigits(currencyCode)
	return int(digitCount)
}

// FormatDecimal returns amountMinor in major units with a decimal point and no grouping, such as "1250.00".
func FormatDecimal(amountMinor int64, currencyCode string) string {
	return apd.New(amountMinor, -int32(GetExponent(currencyCode))).Text('f')
}

// FormatDisplay returns amountMinor for English text, such as "EUR 1,250.00". It shows the code
// because many currencies share a symbol.
func FormatDisplay(amountMinor int64, currencyCode string) string {
	amount, err := currency.NewAmountFromInt64(amountMinor, currencyCode)
	if err != nil {
		return currencyCode + " " + strconv.FormatInt(amountMinor, 10)
	}
	formatter := currency.NewFormatter(currency.NewLocale("en"))
	formatter.CurrencyDisplay = currency.DisplayNone
	return currencyCode + " " + formatter.Format(amount)
}
