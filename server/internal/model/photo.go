package model

import (
	"time"

	"github.com/google/uuid"
)

// OfferingPhoto is one photo of an offering. The lowest Position is the cover.
type OfferingPhoto struct {
	OfferingID uuid.UUID
	ID         uuid.UUID
	FileKey    string
	Position   int
}

// PhotoFileCheck asks a job to delete the files of FileKey unless an OfferingPhoto refers to them.
type PhotoFileCheck struct {
	ID        int64
	FileKey   string
	CreatedAt time.Time
}
