// Package validation applies the mod and binding tags that openapi.yaml puts on request types.
package validation

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/bojanz/currency"
	"github.com/go-playground/mold/v4/modifiers"
	"github.com/go-playground/validator/v10"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/localtime"
	"daymark/server/internal/openapi"
)

// maxPasswordBytes is bcrypt's input limit.
const maxPasswordBytes = 72

var (
	normalizer = modifiers.New()
	validate   = newValidator()
)

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.SetTagName("binding")
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	stringRules := map[string]func(value string) bool{
		// PostgreSQL stores neither U+0000 nor invalid UTF-8.
		"text":     func(value string) bool { return utf8.ValidString(value) && !strings.ContainsRune(value, 0) },
		"password": func(value string) bool { return len(value) <= maxPasswordBytes },
		"currency": func(value string) bool { return value != "" && currency.IsValid(value) },
		"timezone": func(value string) bool {
			_, err := localtime.LoadLocation(value)
			return err == nil
		},
	}
	for tag, isValid := range stringRules {
		lo.Must0(instance.RegisterValidation(tag, func(field validator.FieldLevel) bool {
			return isValid(field.Field().String())
		}))
	}
	return instance
}

// NormalizeAndValidate trims and case-folds the struct that input points to, then reports every invalid field.
func NormalizeAndValidate(ctx context.Context, input any) error {
	if err := normalizer.Struct(ctx, input); err != nil {
		return fmt.Errorf("normalize %T: %w", input, err)
	}
	err := validate.Struct(input)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := make([]openapi.FieldError, len(violations))
	details := make([]string, len(violations))
	for index, violation := range violations {
		fields[index] = newFieldError(violation)
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		details[index] = fmt.Sprintf("%s violates %s", fields[index].Field, rule)
	}
	return apperror.NewValidation(strings.Join(details, "; "), fields...)
}

func newFieldError(violation validator.FieldError) openapi.FieldError {
	// The namespace is "Type.field[index]"; an element's error belongs to its list.
	_, path, _ := strings.Cut(violation.Namespace(), ".")
	path, _, _ = strings.Cut(path, "[")
	field := openapi.FieldError{Field: path, Code: openapi.FieldErrorCodeInvalid}

	switch violation.Tag() {
	case "required":
		field.Code = openapi.FieldErrorCodeRequired
	case "password":
		field.Code, field.Limit = openapi.FieldErrorCodeTooLong, new(int64(maxPasswordBytes))
	case "min", "max":
		minCode, maxCode := getBoundCodes(violation.Kind())
		field.Code = lo.Ternary(violation.Tag() == "min", minCode, maxCode)
		field.Limit = new(lo.Must(strconv.ParseInt(violation.Param(), 10, 64)))
	}
	return field
}

func getBoundCodes(kind reflect.Kind) (minCode, maxCode openapi.FieldErrorCode) {
	switch kind {
	case reflect.String:
		return openapi.FieldErrorCodeTooShort, openapi.FieldErrorCodeTooLong
	case reflect.Slice:
		return openapi.FieldErrorCodeTooFew, openapi.FieldErrorCodeTooMany
	default:
		return openapi.FieldErrorCodeTooSmall, openapi.FieldErrorCodeTooLarge
	}
}
