package partner

import (
	"strings"

	"github.com/nyaruka/phonenumbers"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

// normalizePhone returns text in E.164. The region, which may be empty, is needed for a national number.
func normalizePhone(text, region string) (string, error) {
	number, err := phonenumbers.Parse(text, region)
	if rest, hasPrefix := strings.CutPrefix(text, "00"); hasPrefix && (err != nil || !phonenumbers.IsValidNumber(number)) {
		// People write the prefix 00 also in regions that dial another one.
		number, err = phonenumbers.Parse("+"+rest, region)
	}
	// The length is checked, not the range: new number ranges precede the library's metadata.
	if err != nil || phonenumbers.IsPossibleNumberWithReason(number) != phonenumbers.IS_POSSIBLE {
		return "", apperror.NewValidation(
			"phone is neither an international number nor a number of phoneRegion",
			openapi.FieldError{Field: "phone", Code: openapi.FieldErrorCodeInvalid},
		)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

// formatPhone groups the digits of an E.164 number as its country does. An erased phone stays empty.
func formatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}
