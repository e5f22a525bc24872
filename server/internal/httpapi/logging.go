package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// statusClientClosedRequest is nginx's status for a client that left. It appears only in logs and metrics.
const statusClientClosedRequest = 499

// logRequest writes one line and one sample per request. It uses the route template, since URLs hold
// codes, search text and positions.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	connectionCtx := c.Request.Context()
	requestID := uuid.NewString()
	c.Header("X-Request-ID", requestID)

	c.Next()

	duration := time.Since(startedAt)
	status, level, err := c.Writer.Status(), slog.LevelInfo, c.Errors.Last()
	switch {
	case err != nil && connectionCtx.Err() != nil:
		status = statusClientClosedRequest
	case err != nil:
		level = slog.LevelError
	}
	s.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), status, duration)
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", status),
		slog.Duration("duration", duration),
	}
	if err != nil {
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(connectionCtx, level, "request", attributes...)
}
