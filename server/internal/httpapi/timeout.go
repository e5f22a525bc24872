package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	connectionContextKey = "connectionContext"
	// transferTimeout is enough for a photo of 1.5 MB at 20 kbit/s.
	transferTimeout = 10 * time.Minute
)

// transferRoutes take as long as the client's network needs.
var transferRoutes = []string{"/offerings/:id/photos", "/account/export", "/earnings/export", "/settlements/:id/export"}

// applyRequestTimeout cancels the request's queries after REQUEST_TIMEOUT, which makes the response a 503.
func (s *Server) applyRequestTimeout(c *gin.Context) {
	c.Set(connectionContextKey, c.Request.Context())
	runNextHandlers(c.Request.Context(), c, time.Now().Add(s.Config.RequestTimeout))
}

// applyTransferTimeout replaces the timeouts of a transfer route. It runs after authentication, so an
// anonymous client cannot hold a connection that long.
func applyTransferTimeout(c *gin.Context) {
	if !slices.Contains(transferRoutes, c.FullPath()) {
		return
	}
	deadline := time.Now().Add(transferTimeout)
	controller := http.NewResponseController(c.Writer)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		respondError(c, err)
		return
	}
	runNextHandlers(c.MustGet(connectionContextKey).(context.Context), c, deadline)
}

func runNextHandlers(parent context.Context, c *gin.Context, deadline time.Time) {
	ctx, cancel := context.WithDeadline(parent, deadline)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}
