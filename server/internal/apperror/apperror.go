// Package apperror is the one error type that clients see. httpapi maps its codes to statuses.
package apperror

import (
	"fmt"

	"daymark/server/internal/openapi"
)

// Error is a refusal with a stable code. Detail is for developers and holds no secret or message text.
type Error struct {
	Code   openapi.ErrorCode
	Detail string
	Fields []openapi.FieldError
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error with a formatted detail.
func New(code openapi.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewNotFound reports a resource that is missing or belongs to another partner.
func NewNotFound(resourceName string) *Error {
	return New(openapi.ErrorCodeNotFound, "%s not found", resourceName)
}

// NewValidation reports one or more invalid fields.
func NewValidation(detail string, fields ...openapi.FieldError) *Error {
	return &Error{Code: openapi.ErrorCodeValidationFailed, Detail: detail, Fields: fields}
}
