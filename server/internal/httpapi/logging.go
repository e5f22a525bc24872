package httpapi

import (
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest writes one line and one sample per request. It uses the route template, since URLs hold
// codes, search text and positions.
func (s *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-ID", requestID)

	c.Next()

	duration := time.Since(startedAt)
	s.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("requestId", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", duration),
	}
	if err := c.Errors.Last(); err != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
