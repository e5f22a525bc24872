// Package textfold normalizes text for searches that ignore letter case and accents.
package textfold

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers the lower-case letters that Unicode does not decompose into a base and a mark.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ł", "l", "ß", "ss", "đ", "d", "ð", "d", "ı", "i", "ħ", "h", "ŧ", "t",
	"æ", "ae", "œ", "oe", "þ", "th", "ŋ", "n", "ə", "e", "ς", "σ", "’", "'", "‘", "'", "ʻ", "'", "ʼ", "'",
)

// Fold returns text in lower case, in its compatibility form, and without the accents of Latin and
// Greek letters. Other scripts keep their marks, which distinguish letters there (が and か, й and и).
func Fold(text string) string {
	var folded strings.Builder
	folded.Grow(len(text))
	dropsMarks := false
	for _, character := range norm.NFKD.String(text) {
		if !unicode.Is(unicode.Mn, character) {
			dropsMarks = unicode.In(character, unicode.Latin, unicode.Greek)
		} else if dropsMarks {
			continue
		}
		folded.WriteRune(unicode.ToLower(character))
	}
	return norm.NFC.String(letterReplacer.Replace(folded.String()))
}
