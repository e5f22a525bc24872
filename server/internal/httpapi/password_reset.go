package httpapi

import (
	"crypto/rand"
	_ "embed"
	"errors"
	"html/template"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/binding"
	"github.com/gin-gonic/gin/render"
	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/auth"
	"daymark/server/internal/openapi"
	"daymark/server/internal/validation"
)

// resetRateLimitSubject replaces the e-mail address, which a reset request does not hold.
const resetRateLimitSubject = "reset"

var (
	//go:embed templates/password_reset.html
	resetPageSource   string
	resetPageTemplate = template.Must(template.New("page").Parse(resetPageSource))
)

// resetPage shows the form unless IsComplete or IsExpired is set.
type resetPage struct {
	IsComplete bool
	IsExpired  bool
	Code       string
	Email      string
	// ErrorCode is the password's FieldErrorCode, or the ErrorCode of any other failure.
	ErrorCode  string
	StyleNonce string
}

// RequestPasswordReset handles POST /auth/forgot.
func (s *Server) RequestPasswordReset(c *gin.Context) {
	input, ok := bindJSON[openapi.ForgotPasswordInput](c)
	if !ok || !s.allowAttempt(c, input.Email) {
		return
	}
	respondStatus(c, http.StatusAccepted, s.Auth.RequestPasswordReset(c.Request.Context(), input.Email))
}

// GetPasswordResetPage handles GET /auth/reset.
func (s *Server) GetPasswordResetPage(c *gin.Context, params openapi.GetPasswordResetPageParams) {
	page := resetPage{Code: strings.TrimSpace(lo.FromPtr(params.Code))}
	user, err := s.Auth.FindResetUser(c.Request.Context(), page.Code)
	page.Email, page.IsExpired = user.Email, errors.Is(err, auth.ErrInvalidResetCode)
	respondResetPage(c, page, lo.Ternary(page.IsExpired, nil, err))
}

// ResetPassword handles POST /auth/reset.
func (s *Server) ResetPassword(c *gin.Context) {
	if c.ContentType() == binding.MIMEPOSTForm {
		s.submitResetForm(c)
		return
	}
	input, ok := bindJSON[openapi.ResetPasswordInput](c)
	if !ok || !s.allowAttempt(c, resetRateLimitSubject) {
		return
	}
	respondStatus(c, http.StatusNoContent, s.Auth.ResetPassword(c.Request.Context(), input))
}

func (s *Server) submitResetForm(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes)
	if err := c.Request.ParseForm(); err != nil {
		respondError(c, newBodyError(c, err))
		return
	}
	input := openapi.ResetPasswordInput{Code: strings.TrimSpace(c.PostForm("code")), Password: c.PostForm("password")}
	email, err := s.applyResetForm(c, input)
	page := resetPage{Code: input.Code, Email: email, IsComplete: err == nil, IsExpired: errors.Is(err, auth.ErrInvalidResetCode)}
	respondResetPage(c, page, err)
}

// applyResetForm checks the code before the password, so that nobody corrects a password for an expired link.
func (s *Server) applyResetForm(c *gin.Context, input openapi.ResetPasswordInput) (email string, err error) {
	if err := s.checkRateLimit(c, resetRateLimitSubject); err != nil {
		return "", err
	}
	ctx := c.Request.Context()
	user, err := s.Auth.FindResetUser(ctx, input.Code)
	if err != nil {
		return "", err
	}
	if err := validation.NormalizeAndValidate(ctx, &input); err != nil {
		return user.Email, err
	}
	return user.Email, s.Auth.ResetPassword(ctx, input)
}

func respondResetPage(c *gin.Context, page resetPage, err error) {
	status := http.StatusOK
	if err != nil {
		appError := classifyError(c, err)
		status, page.ErrorCode = getHTTPStatus(appError.Code), getResetPageErrorCode(appError)
	}
	page.StyleNonce = rand.Text()
	c.Header("Content-Security-Policy",
		"default-src 'none'; style-src 'nonce-"+page.StyleNonce+"'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Render(status, render.HTML{Template: resetPageTemplate, Data: page})
}

func getResetPageErrorCode(appError *apperror.Error) string {
	if len(appError.Fields) > 0 {
		return string(appError.Fields[0].Code)
	}
	return string(appError.Code)
}
