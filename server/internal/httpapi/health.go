package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const readinessTimeout = 2 * time.Second

// GetHealth handles GET /healthz.
func (s *Server) GetHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// HeadHealth handles HEAD /healthz, the app's connectivity probe.
func (s *Server) HeadHealth(c *gin.Context) {
	c.Status(http.StatusNoContent)
}

// GetReadiness handles GET /readyz.
func (s *Server) GetReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	respondStatus(c, http.StatusOK, s.Store.NewQuery(ctx).Exec("SELECT 1").Error)
}
