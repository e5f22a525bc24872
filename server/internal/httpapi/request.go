package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
	"daymark/server/internal/validation"
)

const maxJSONBodyBytes = 1 << 20

// bindJSON decodes, normalizes and validates the request body; an empty body is an empty object.
// When it returns false it has written the error response.
func bindJSON[Input any](c *gin.Context) (Input, bool) {
	var input Input
	content, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		respondError(c, newBodyError(c, err))
		return input, false
	}
	if len(content) > 0 {
		if err := json.Unmarshal(content, &input); err != nil {
			respondError(c, newDecodeError[Input](content, err))
			return input, false
		}
	}
	return input, validateInput(c, &input)
}

// validateInput validates the struct that input points to, such as a route's query parameters.
// When it returns false it has written the error response.
func validateInput(c *gin.Context, input any) bool {
	err := validation.NormalizeAndValidate(c.Request.Context(), input)
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

// newBodyError classifies a failure to read the request body.
func newBodyError(c *gin.Context, err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(openapi.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	if c.Request.Context().Err() != nil {
		// The client stalled or left. It repeats a request whose connection failed, but not one that got a 4xx.
		c.Set(incompleteResponseKey, true)
		return fmt.Errorf("read request body: %w", err)
	}
	return newUnparsableError(err)
}

func newDecodeError[Input any](content []byte, err error) error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return newInvalidFieldError(typeError.Field, "cannot hold a JSON "+typeError.Value)
	}
	// encoding/json names no field in the error of a UUID or a date, so each member is decoded alone.
	var members map[string]json.RawMessage
	if json.Unmarshal(content, &members) == nil {
		for _, name := range slices.Sorted(maps.Keys(members)) {
			member := lo.Must(json.Marshal(map[string]json.RawMessage{name: members[name]}))
			if json.Unmarshal(member, new(Input)) != nil {
				return newInvalidFieldError(name, "does not have the format that its schema requires")
			}
		}
	}
	return newUnparsableError(err)
}

func newInvalidFieldError(field, violation string) error {
	return apperror.NewValidation(field+" "+violation, openapi.FieldError{Field: field, Code: openapi.FieldErrorCodeInvalid})
}

func newUnparsableError(err error) error {
	return apperror.New(openapi.ErrorCodeMalformedRequest, "request body is unparsable: %v", err)
}
