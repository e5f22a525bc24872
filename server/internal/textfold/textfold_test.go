package textfold_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/textfold"
)

func TestFoldRemovesCaseAndAccents(t *testing.T) {
	for text, expected := range map[string]string{
		"ÉLODIE": "elodie", "E\u0301lodie": "elodie", "Søren": "soren", "Łódź": "lodz", "Straße": "strasse",
		"Đặng": "dang", "İstanbul": "istanbul", "Işık": "isik", "Ægir Þór": "aegir thor", "O’Brien": "o'brien",
		"ＡＢＣ１": "abc1", "Νίκος": "νικοσ", "ΝΙΚΟΣ": "νικοσ", "": "",
	} {
		assert.Equal(t, expected, textfold.Fold(text), text)
	}
}

func TestFoldKeepsMarksOfOtherScripts(t *testing.T) {
	for _, text := range []string{"민준", "東京", "がっこう", "андрей", "हिन्दी", "เชียงใหม่", "محمد"} {
		assert.Equal(t, text, textfold.Fold(text))
	}
}
