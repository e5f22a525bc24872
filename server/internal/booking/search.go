package booking

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/model"
	"daymark/server/internal/textfold"
)

const (
	// searchCondition uses the predicate and expression of the trigram index. The leading space lets a
	// pattern match the start of the first word.
	searchCondition = "(search_text <> '' AND ' ' || search_text LIKE ?)"
	trigramLength   = 3
)

var wildcardEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// BuildSearchText returns the value of booking's search_text column.
func BuildSearchText(booking *model.Booking) string {
	values := append([]string{booking.Reference, booking.TravelerFirstName}, booking.ParticipantNames...)
	terms := splitSearchTerms(strings.Join(values, " "))
	return strings.Join(lo.Uniq(append(terms, lo.FlatMap(terms, listCaselessBigrams)...)), " ")
}

// listCaselessBigrams supports scripts that put no space between names: 민준 must find 김민준, but a
// term that short matches only the start of a word.
func listCaselessBigrams(term string, _ int) []string {
	var bigrams []string
	characters := []rune(term)
	for index := 1; index < len(characters); index++ {
		if unicode.Is(unicode.Lo, characters[index]) {
			bigrams = append(bigrams, string(characters[index:min(index+2, len(characters))]))
		}
	}
	return bigrams
}

func splitSearchTerms(text string) []string {
	return lo.Uniq(strings.Fields(textfold.Fold(text)))
}

// newSearchCondition matches the bookings that contain every term of searchText, or whose reference
// it is. It returns nil when searchText is blank.
func newSearchCondition(searchText string) clause.Expression {
	terms := splitSearchTerms(searchText)
	if len(terms) == 0 {
		return nil
	}
	// Punctuation has no trigrams, so the query would read all of the partner's bookings.
	if !strings.ContainsFunc(searchText, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Number) }) {
		return gorm.Expr("false")
	}
	condition := clause.And(lo.Map(terms, func(term string, _ int) clause.Expression { return newTermCondition(term) })...)
	if reference, isValid := parseCode(searchText, referenceLength); isValid {
		return gorm.Expr("(? OR ?)", condition, newTermCondition(strings.ToLower(reference)))
	}
	return condition
}

// newTermCondition matches term anywhere. A term shorter than a trigram matches only the start of a
// word, which the index can answer.
func newTermCondition(term string) clause.Expression {
	if utf8.RuneCountInString(term) < trigramLength {
		term = " " + term
	}
	return gorm.Expr(searchCondition, "%"+wildcardEscaper.Replace(term)+"%")
}
