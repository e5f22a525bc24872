package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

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
	respondStatus(c, http.StatusOK, s.Store.NewQuery(c.Request.Context()).Exec("SELECT 1").Error)
}
