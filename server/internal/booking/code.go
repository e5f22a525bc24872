package booking

import (
	"crypto/rand"
	"strings"
	"unicode"

	"daymark/server/internal/textfold"
)

const (
	crockfordAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	qrTokenLength     = 12
	referenceLength   = 6
)

// generateCode returns length random Crockford base32 characters.
func generateCode(length int) string {
	code := make([]byte, length)
	rand.Read(code)
	for index, value := range code {
		code[index] = crockfordAlphabet[int(value)%len(crockfordAlphabet)]
	}
	return string(code)
}

// parseCode returns the canonical form of a scanned or typed code of length characters. It ignores
// letter case, spaces and hyphens, and reads O as 0, and I and L as 1.
func parseCode(text string, length int) (code string, isValid bool) {
	code = strings.Map(normalizeCodeCharacter, textfold.Fold(text))
	if len(code) != length || strings.Trim(code, crockfordAlphabet) != "" {
		return "", false
	}
	return code, true
}

func normalizeCodeCharacter(character rune) rune {
	switch {
	// Category Cf holds the zero-width characters that pasted text carries.
	case unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf):
		return -1
	case character == 'o':
		return '0'
	case character == 'i' || character == 'l':
		return '1'
	default:
		return unicode.ToUpper(character)
	}
}
