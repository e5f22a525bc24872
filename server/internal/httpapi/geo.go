package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/geo"
	"daymark/server/internal/openapi"
)

// SearchGeo handles GET /geo/search.
func (s *Server) SearchGeo(c *gin.Context, params openapi.SearchGeoParams) {
	if !validateInput(c, &params) {
		return
	}
	var origin *geo.Position
	if params.Lat != nil && params.Lng != nil {
		origin = &geo.Position{Lat: *params.Lat, Lng: *params.Lng}
	}
	results, err := geo.SearchPlaces(params.Q, origin)
	respondJSON(c, http.StatusOK, openapi.GeoSearchResultList{Items: results}, err)
}
