package httpapi

import (
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

// SignUp handles POST /auth/signup.
func (s *Server) SignUp(c *gin.Context) {
	input, ok := bindJSON[openapi.Credentials](c)
	if !ok || !s.allowAttempt(c, input.Email) {
		return
	}
	tokens, err := s.Auth.SignUp(c.Request.Context(), input)
	respondJSON(c, http.StatusCreated, tokens, err)
}

// SignIn handles POST /auth/login.
func (s *Server) SignIn(c *gin.Context) {
	input, ok := bindJSON[openapi.Credentials](c)
	if !ok || !s.allowAttempt(c, input.Email) {
		return
	}
	tokens, err := s.Auth.SignIn(c.Request.Context(), input)
	respondJSON(c, http.StatusOK, tokens, err)
}

// RefreshTokens handles POST /auth/refresh.
func (s *Server) RefreshTokens(c *gin.Context) {
	input, ok := bindJSON[openapi.RefreshTokenInput](c)
	if !ok {
		return
	}
	tokens, err := s.Auth.RefreshTokens(c.Request.Context(), input.RefreshToken)
	respondJSON(c, http.StatusOK, tokens, err)
}

// SignOut handles POST /auth/logout.
func (s *Server) SignOut(c *gin.Context) {
	input, ok := bindJSON[openapi.RefreshTokenInput](c)
	if !ok {
		return
	}
	respondStatus(c, http.StatusNoContent, s.Auth.SignOut(c.Request.Context(), input.RefreshToken))
}

// ChangePassword handles POST /account/password.
func (s *Server) ChangePassword(c *gin.Context) {
	input, ok := bindJSON[openapi.ChangePasswordInput](c)
	if !ok || !s.allowAttempt(c, getIdentity(c).UserID.String()) {
		return
	}
	respondStatus(c, http.StatusNoContent, s.Auth.ChangePassword(c.Request.Context(), getIdentity(c), input))
}

// allowAttempt applies the rate limit. When it returns false it has written the error response.
func (s *Server) allowAttempt(c *gin.Context, subject string) bool {
	err := s.checkRateLimit(c, subject)
	if err != nil {
		respondError(c, err)
	}
	return err == nil
}

// checkRateLimit counts an attempt on subject. Past the limit it sets Retry-After and returns rate_limited.
func (s *Server) checkRateLimit(c *gin.Context, subject string) error {
	retryAfter, err := s.RateLimiter.RecordAttempt(c.Request.Context(), c.ClientIP(), subject)
	if err != nil || retryAfter == 0 {
		return err
	}
	retryAfterSeconds := int(math.Ceil(retryAfter.Seconds()))
	c.Header("Retry-After", strconv.Itoa(retryAfterSeconds))
	return apperror.New(openapi.ErrorCodeRateLimited, "AUTH_RATE_LIMIT_PER_MINUTE is exceeded; retry after %d s", retryAfterSeconds)
}
