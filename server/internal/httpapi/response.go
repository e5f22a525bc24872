package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/bytedance/sonic"
	"github.com/gin-gonic/gin"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

// responseCodec encodes a page of bookings in a third of encoding/json's time. The only custom marshalers
// are those of times and dates.
var responseCodec = sonic.Config{EscapeHTML: true, NoValidateJSONMarshaler: true}.Froze()

// respondJSON writes body with status, or the problem that err describes.
func respondJSON(c *gin.Context, status int, body any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	content, err := responseCodec.Marshal(body)
	if err != nil {
		respondError(c, err)
		return
	}
	c.Data(status, "application/json; charset=utf-8", content)
}

// respondStatus writes status with no body, or the problem that err describes.
func respondStatus(c *gin.Context, status int, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(status)
}

// classifyError returns what the client may see of err. The text of an unexpected error reaches only the log.
func classifyError(c *gin.Context, err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	_ = c.Error(err)
	// An expired deadline surfaces as various errors, such as sql.ErrTxDone.
	if errors.Is(c.Request.Context().Err(), context.DeadlineExceeded) {
		return apperror.New(openapi.ErrorCodeUnavailable, "request exceeded its timeout")
	}
	if database.IsUnavailable(err) {
		return apperror.New(openapi.ErrorCodeUnavailable, "database is unreachable")
	}
	return apperror.New(openapi.ErrorCodeInternal, "unexpected error; the log holds it under X-Request-ID")
}

// respondError writes an RFC 9457 problem.
func respondError(c *gin.Context, err error) {
	appError := classifyError(c, err)
	status := getHTTPStatus(appError.Code)
	problem := openapi.Problem{Title: http.StatusText(status), Status: status, Code: appError.Code, Detail: appError.Detail}
	if len(appError.Fields) > 0 {
		problem.Errors = &appError.Fields
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, problem)
}

func getHTTPStatus(code openapi.ErrorCode) int {
	switch code {
	case openapi.ErrorCodeMalformedRequest:
		return http.StatusBadRequest
	case openapi.ErrorCodeUnauthorized, openapi.ErrorCodeInvalidCredentials:
		return http.StatusUnauthorized
	case openapi.ErrorCodeNotFound:
		return http.StatusNotFound
	case openapi.ErrorCodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case openapi.ErrorCodeValidationFailed:
		return http.StatusUnprocessableEntity
	case openapi.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case openapi.ErrorCodeInternal:
		return http.StatusInternalServerError
	case openapi.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusConflict
	}
}
