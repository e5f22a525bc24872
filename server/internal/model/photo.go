package model

import "github.com/google/uuid"

// OfferingPhoto is one photo of an offering. The lowest Position is the cover.
type OfferingPhoto struct {
	OfferingID uuid.UUID
	ID         uuid.UUID
	FileKey    string
	Position   int
}
