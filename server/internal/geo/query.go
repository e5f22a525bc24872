package geo

import (
	"slices"
	"strings"
	"unicode"

	"daymark/server/internal/textfold"
)

// apostropheRemover makes "L'Aquila" and "Laquila" one name.
var apostropheRemover = strings.NewReplacer("'", "")

// NormalizeName returns the form in which names are compared: folded words, separated by one space.
// The data set holds alternate names in this form, so a change here needs a run of cmd/geogen.
func NormalizeName(name string) string {
	return strings.Join(splitWords(name), " ")
}

func splitWords(text string) []string {
	return strings.FieldsFunc(apostropheRemover.Replace(textfold.Fold(text)), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark, unicode.Number)
	})
}

// splitSegments returns the words of each part of an address. Commas separate the parts, and so do
// house numbers and postal codes, which are dropped.
func splitSegments(text string) [][]string {
	var segments [][]string
	for part := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(",;\n，、،", character) }) {
		var segment []string
		for _, word := range splitWords(part) {
			if strings.ContainsFunc(word, unicode.IsDigit) {
				segments, segment = append(segments, segment), nil
			} else {
				segment = append(segment, word)
			}
		}
		segments = append(segments, segment)
	}
	return slices.DeleteFunc(segments, func(segment []string) bool { return len(segment) == 0 })
}
