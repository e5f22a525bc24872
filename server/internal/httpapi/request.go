package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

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
	if err == nil && len(content) > 0 {
		err = json.Unmarshal(content, &input)
	}
	if err != nil {
		respondError(c, newBodyError(err))
		return input, false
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

func newBodyError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(openapi.ErrorCodePayloadTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.NewValidation(
			fmt.Sprintf("%s cannot hold a JSON %s", typeError.Field, typeError.Value),
			openapi.FieldError{Field: typeError.Field, Code: openapi.FieldErrorCodeInvalid},
		)
	}
	return apperror.New(openapi.ErrorCodeMalformedRequest, "request body is unparsable: %v", err)
}
