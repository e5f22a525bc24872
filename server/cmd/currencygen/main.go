// Command currencygen writes the app's currency table: each code that the server accepts, with its
// ISO 4217 exponent and its English name. "go generate ./..." runs it.
//
// cldr_en_currencies.json is main/en/currencies.json of the npm package cldr-numbers-full 48.2.0,
// unchanged, under the licence in cldr_license.txt.
package main

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"flag"
	"log"
	"os"
	"slices"

	"github.com/bojanz/currency"

	"daymark/server/internal/money"
)

//go:embed cldr_en_currencies.json
var cldrContent []byte

type cldrDocument struct {
	Main map[string]struct {
		Numbers struct {
			Currencies map[string]struct{ DisplayName string }
		}
	}
}

type currencyEntry struct {
	Code     string `json:"code"`
	Name     string `json:"name"`
	Exponent int    `json:"exponent"`
}

func main() {
	outputPath := flag.String("output", "currencies.gen.json", "path of the JSON file to write")
	flag.Parse()
	if err := writeTable(*outputPath); err != nil {
		log.Fatal(err)
	}
}

func writeTable(outputPath string) error {
	var document cldrDocument
	if err := json.Unmarshal(cldrContent, &document); err != nil {
		return err
	}
	var entries []currencyEntry
	for _, code := range slices.Sorted(slices.Values(currency.GetCurrencyCodes())) {
		// CLDR has no name yet for the newest codes, such as XAD.
		name := cmp.Or(document.Main["en"].Numbers.Currencies[code].DisplayName, code)
		entries = append(entries, currencyEntry{Code: code, Name: name, Exponent: money.GetExponent(code)})
	}
	content, err := json.MarshalIndent(entries, "", "  ")
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, append(content, '\n'), 0o644)
}
