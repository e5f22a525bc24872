package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

// ListOfferings handles GET /offerings.
func (s *Server) ListOfferings(c *gin.Context, params openapi.ListOfferingsParams) {
	if !validateInput(c, &params) {
		return
	}
	page, err := s.Offerings.ListOfferings(c.Request.Context(), getPartnerID(c), params)
	respondJSON(c, http.StatusOK, page, err)
}

// GetOffering handles GET /offerings/{id}.
func (s *Server) GetOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.GetOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// SaveOffering handles PUT /offerings/{id}.
func (s *Server) SaveOffering(c *gin.Context, offeringID uuid.UUID) {
	input, ok := bindJSON[openapi.OfferingInput](c)
	if !ok {
		return
	}
	offering, err := s.Offerings.SaveOffering(c.Request.Context(), getPartnerID(c), offeringID, input)
	respondJSON(c, http.StatusOK, offering, err)
}

// DeleteOffering handles DELETE /offerings/{id}.
func (s *Server) DeleteOffering(c *gin.Context, offeringID uuid.UUID) {
	respondStatus(c, http.StatusNoContent, s.Offerings.DeleteDraft(c.Request.Context(), getPartnerID(c), offeringID))
}

// PublishOffering handles POST /offerings/{id}/publish.
func (s *Server) PublishOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.PublishOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// PauseOffering handles POST /offerings/{id}/pause.
func (s *Server) PauseOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.PauseOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// ResumeOffering handles POST /offerings/{id}/resume.
func (s *Server) ResumeOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.ResumeOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// ArchiveOffering handles POST /offerings/{id}/archive.
func (s *Server) ArchiveOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.ArchiveOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// DuplicateOffering handles POST /offerings/{id}/duplicate.
func (s *Server) DuplicateOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.DuplicateOffering(c.Request.Context(), getPartnerID(c), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}

// ListConsumerOfferings handles GET /consumer/offerings.
func (s *Server) ListConsumerOfferings(c *gin.Context, params openapi.ListConsumerOfferingsParams) {
	page, err := s.Offerings.ListPublishedOfferings(c.Request.Context(), database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	respondJSON(c, http.StatusOK, page, err)
}

// GetConsumerOffering handles GET /consumer/offerings/{id}.
func (s *Server) GetConsumerOffering(c *gin.Context, offeringID uuid.UUID) {
	offering, err := s.Offerings.GetPublishedOffering(c.Request.Context(), offeringID)
	respondJSON(c, http.StatusOK, offering, err)
}
