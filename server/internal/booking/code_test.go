package booking

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseCodeNormalizesTypedText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"0A1B1C2D3E4Z", "0a1b1c2d3e4z", " 0A1B-1C2D-3E4Z\n", "OAIB LC2D 3E4Z", "oaib–lc2d—3e4z", "0A1B\u00a01C2D\u200b3E4Z", "０Ａ１Ｂ1C2D3E4Z", "0AİBıC2D3E4Z",
	} {
		code, isValid := parseCode(text, qrTokenLength)
		assert.True(t, isValid, text)
		assert.Equal(t, "0A1B1C2D3E4Z", code, text)
	}
}

func TestParseCodeRefusesOtherText(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "hello", "0A1B1C2D3E4", "0A1B1C2D3E4ZZ", "0A1B1U2D3E4Z", "0A1B1\x002D3E4Z", "0A1B\xffD3E4Z", "0A1B1%2D3E4Z"} {
		_, isValid := parseCode(text, qrTokenLength)
		assert.False(t, isValid, text)
	}
}

func FuzzParseCode(f *testing.F) {
	for _, text := range []string{generateCode(qrTokenLength), "oaib-lc2d 3e4z", "https://example.test/ticket", "0A1B1\x002D3E4Z", "\xff", "민준"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		code, isValid := parseCode(text, qrTokenLength)
		if !isValid {
			require.Empty(t, code)
			return
		}
		require.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{12}$`, code)
		typedText := strings.NewReplacer("0", "o", "1", "l").Replace(strings.ToLower(code[:4] + "-" + code[4:8] + " " + code[8:]))
		for _, variant := range []string{code, typedText} {
			actualCode, _ := parseCode(variant, qrTokenLength)
			require.Equal(t, code, actualCode)
		}
	})
}
