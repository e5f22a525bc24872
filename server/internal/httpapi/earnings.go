package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"daymark/server/internal/openapi"
)

const csvContentType = "text/csv; charset=utf-8"

// GetEarnings handles GET /earnings.
func (s *Server) GetEarnings(c *gin.Context, params openapi.GetEarningsParams) {
	earnings, err := s.Earnings.GetEarnings(c.Request.Context(), getPartnerID(c), params.Month)
	respondJSON(c, http.StatusOK, earnings, err)
}

// ExportEarnings handles GET /earnings/export.
func (s *Server) ExportEarnings(c *gin.Context, params openapi.ExportEarningsParams) {
	respondDownload(c, csvContentType, "daymark-earnings-"+params.Month+".csv", func(output io.Writer) error {
		return s.Earnings.ExportMonth(c.Request.Context(), getPartnerID(c), params.Month, output)
	})
}
