package database

import (
	"database/sql/driver"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// UUIDArray binds as one array parameter, for "id = ANY(?)". GORM expands a plain slice into one
// parameter per element, which fails above 65,535 and prepares a new statement for each length.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.GenericArray{A: []uuid.UUID(a)}.Value()
}
