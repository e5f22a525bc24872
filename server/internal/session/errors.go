package session

import (
	"fmt"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

func newFieldError(field string, code openapi.FieldErrorCode, format string, arguments ...any) error {
	return apperror.NewValidation(fmt.Sprintf(format, arguments...), openapi.FieldError{Field: field, Code: code})
}

func newSessionLimitError(field string) error {
	return apperror.NewValidation(
		fmt.Sprintf("the range up to %s holds more than %d sessions", field, maxSessionsPerRequest),
		openapi.FieldError{Field: field, Code: openapi.FieldErrorCodeTooMany, Limit: new(int64(maxSessionsPerRequest))},
	)
}

func newCapacityError(capacity, bookedCount int) error {
	return apperror.NewValidation(
		fmt.Sprintf("capacity %d is less than bookedCount %d", capacity, bookedCount),
		openapi.FieldError{Field: "capacity", Code: openapi.FieldErrorCodeBelowBookedCount, Limit: new(int64(bookedCount))},
	)
}

func newStatusError(status openapi.SessionStatus) error {
	return apperror.New(openapi.ErrorCodeInvalidTransition, "a session with status %s cannot change", status)
}
