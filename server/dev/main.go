// Command dev is the server with an adjustable clock, routes that run the jobs and load the places,
// and CORS for the browser preview. It is for development and end-to-end tests only.
package main

import (
	"net/http"
	"os"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"daymark/server/internal/app"
	"daymark/server/internal/geo"
)

func main() {
	clock := &adjustableClock{}
	os.Exit(app.RunProcess(app.Dependencies{Clock: clock, AllowCrossOrigin: true}, func(instance *app.App) {
		instance.Handler = newDevRouter(instance, clock)
	}))
}

func newDevRouter(instance *app.App, clock *adjustableClock) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "X-API-Key"},
		ExposeHeaders:   []string{"Date", "Retry-After", "Content-Disposition"},
		MaxAge:          time.Hour,
	}))

	// The clock governs token expiry, so a phone on the LAN must not reach these routes.
	devRoutes := router.Group("/dev", requireLoopback)
	devRoutes.POST("/clock", func(c *gin.Context) {
		var input struct {
			Now time.Time `json:"now" binding:"required"`
		}
		if err := c.ShouldBindJSON(&input); err != nil {
			c.String(http.StatusBadRequest, "now must be an RFC 3339 instant: %v", err)
			return
		}
		clock.setTime(input.Now)
		c.JSON(http.StatusOK, gin.H{"now": clock.Now().UTC()})
	})
	devRoutes.POST("/jobs/run", func(c *gin.Context) {
		if err := instance.RunJobs(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.JSON(http.StatusOK, gin.H{"now": clock.Now().UTC()})
	})

	// Most tests search no place, so the dev server builds the place index only on demand.
	devRoutes.POST("/places/load", func(c *gin.Context) {
		if err := geo.LoadData(); err != nil {
			c.String(http.StatusInternalServerError, "%v", err)
			return
		}
		c.Status(http.StatusNoContent)
	})
	api := instance.Handler
	router.NoRoute(func(c *gin.Context) {
		// Gin presets 404 for NoRoute handlers.
		c.Status(http.StatusOK)
		api.ServeHTTP(c.Writer, c.Request)
	})
	return router
}

func requireLoopback(c *gin.Context) {
	if address := c.RemoteIP(); address != "127.0.0.1" && address != "::1" {
		c.AbortWithStatus(http.StatusForbidden)
	}
}
