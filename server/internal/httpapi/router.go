package httpapi

import (
	"fmt"
	"io"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

// NewRouter returns the API's routes behind logging, panic recovery, timeouts and authentication.
func NewRouter(server *Server) (*gin.Engine, error) {
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("apply TRUSTED_PROXIES: %w", err)
	}
	// Gin's own panic output contains the request URL, which may hold a reset code.
	router.Use(abortIncompleteResponse, server.logRequest, setDefaultHeaders, gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, recovered any) {
		respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	}))
	router.NoRoute(func(c *gin.Context) { respondError(c, apperror.NewNotFound("route")) })

	api := router.Group("", server.applyRequestTimeout, server.authenticate, applyTransferTimeout)
	openapi.RegisterHandlersWithOptions(api, server, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			respondError(c, apperror.New(openapi.ErrorCodeMalformedRequest, "%v", err))
		},
	})
	return router, nil
}

// setDefaultHeaders keeps responses out of caches, where they would outlive a sign-out or a revocation.
func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
