package httpapi

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/openapi"
)

// ListSettlements handles GET /settlements.
func (s *Server) ListSettlements(c *gin.Context, params openapi.ListSettlementsParams) {
	page, err := s.Settlements.ListSettlements(c.Request.Context(), getPartnerID(c), params)
	respondJSON(c, http.StatusOK, page, err)
}

// GetSettlement handles GET /settlements/{id}.
func (s *Server) GetSettlement(c *gin.Context, settlementID uuid.UUID, params openapi.GetSettlementParams) {
	settlement, err := s.Settlements.GetSettlement(c.Request.Context(), getPartnerID(c), settlementID, params)
	respondJSON(c, http.StatusOK, settlement, err)
}

// ExportSettlement handles GET /settlements/{id}/export.
func (s *Server) ExportSettlement(c *gin.Context, settlementID uuid.UUID) {
	respondDownload(c, csvContentType, "daymark-settlement-"+settlementID.String()+".csv", func(output io.Writer) error {
		return s.Settlements.ExportSettlement(c.Request.Context(), getPartnerID(c), settlementID, output)
	})
}

// RequestSettlementRun handles POST /back-office/settlement-runs.
func (s *Server) RequestSettlementRun(c *gin.Context) {
	input, ok := bindJSON[openapi.SettlementRunInput](c)
	if !ok {
		return
	}
	respondStatus(c, http.StatusAccepted, s.Settlements.RequestRun(c.Request.Context(), input))
}

// ListBackOfficeSettlements handles GET /back-office/settlements.
func (s *Server) ListBackOfficeSettlements(c *gin.Context, params openapi.ListBackOfficeSettlementsParams) {
	if !validateInput(c, &params) {
		return
	}
	page, err := s.Settlements.ListAllSettlements(c.Request.Context(), params)
	respondJSON(c, http.StatusOK, page, err)
}

// UpdateSettlement handles PATCH /back-office/settlements/{id}.
func (s *Server) UpdateSettlement(c *gin.Context, settlementID uuid.UUID) {
	patch, ok := bindJSON[openapi.SettlementPatch](c)
	if !ok {
		return
	}
	settlement, err := s.Settlements.UpdateStatus(c.Request.Context(), settlementID, patch)
	respondJSON(c, http.StatusOK, settlement, err)
}
