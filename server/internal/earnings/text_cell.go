package earnings

import (
	"regexp"
	"strings"
)

var (
	// formulaPattern matches a formula prefix, full-width forms included, after any blanks or quotes.
	// A spreadsheet whose list separator is a semicolon or a tab also starts a cell inside a quoted field.
	formulaPattern = regexp.MustCompile(`(^|[;\t\n])([\pZ\pC"]*[-=+@－＝＋＠])`)
	// numberPattern matches text made only of the tokens of numbers, dates and times, such as 12E345 or 1DEC27.
	numberPattern = regexp.MustCompile(`(?i)^([\d\s\pZ\pP\p{Sc}+e]|[ap]m|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|` +
		`aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)+$`)
	booleanPattern = regexp.MustCompile(`(?i)^\s*(true|false)\s*$`)
)

// escapeTextCell adds an apostrophe wherever a spreadsheet would evaluate text or convert it to another type.
func escapeTextCell(text string) string {
	escaped := formulaPattern.ReplaceAllString(text, "$1'$2")
	isNumber := strings.ContainsAny(text, "0123456789") && numberPattern.MatchString(text)
	if (isNumber || booleanPattern.MatchString(text)) && !strings.HasPrefix(escaped, "'") {
		return "'" + escaped
	}
	return escaped
}
