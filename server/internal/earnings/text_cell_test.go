package earnings

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormulaOrNumberTextIsPrefixed(t *testing.T) {
	for _, text := range []string{
		"=2+3", "+2", "-2", "@SUM(A1)", "  =2+3", "\t=2+3", "\r\n=2+3", "\u00a0\u200b=2+3", `"=2+3`, "＝2+3",
		"12E345", "012345", "123456", "1e+5", "1DEC27", "MAR123", "3/4", "10:30 PM", "50%", "€5", "True",
	} {
		assert.Equal(t, "'"+text, escapeTextCell(text))
	}
}

func TestFormulaAfterAlternativeSeparatorIsPrefixed(t *testing.T) {
	assert.Equal(t, "Ana;'=2+3", escapeTextCell("Ana;=2+3"))
	assert.Equal(t, "Ana\t'=2+3", escapeTextCell("Ana\t=2+3"))
}

func TestOrdinaryTextIsUnchanged(t *testing.T) {
	for _, text := range []string{"", "Zoë", "민준", "May", "Jean-Luc", "O'Neil", "7K2M9Q", "3 Peaks + Lunch", `Hike, "sunset"`} {
		assert.Equal(t, text, escapeTextCell(text))
	}
}
