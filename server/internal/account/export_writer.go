package account

import (
	"bufio"
	"encoding/json"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/database"
)

const exportBatchSize = 200

// exportWriter streams the members of one JSON object. After its first error, every method does nothing.
type exportWriter struct {
	output      *bufio.Writer
	memberCount int
	err         error
}

func (w *exportWriter) writeText(text string) {
	if w.err == nil {
		_, w.err = w.output.WriteString(text)
	}
}

func (w *exportWriter) writeValue(value any) {
	if w.err == nil {
		w.err = json.NewEncoder(w.output).Encode(value)
	}
}

func (w *exportWriter) writeName(name string) {
	if w.memberCount > 0 {
		w.writeText(",")
	}
	w.memberCount++
	w.writeText(`"` + name + `":`)
}

func (w *exportWriter) writeMember(name string, value any) {
	w.writeName(name)
	w.writeValue(value)
}

// listIDs returns the ids of the query's rows. They take 16 bytes a row, and fix the export's content
// without a connection being held while a slow client reads.
func (w *exportWriter) listIDs(query *gorm.DB) []uuid.UUID {
	var ids []uuid.UUID
	if w.err == nil {
		w.err = query.Pluck("id", &ids).Error
	}
	return ids
}

// writeRows writes an array of the query's rows whose keyColumn is among keys, one batch of keys at a time.
func writeRows[Row any](w *exportWriter, name string, query *gorm.DB, keyColumn string, keys []uuid.UUID) {
	w.writeName(name)
	w.writeText("[")
	query = query.Session(&gorm.Session{})
	separator := ""
	for batch := range slices.Chunk(keys, exportBatchSize) {
		if w.err != nil {
			return
		}
		var rows []Row
		w.err = query.Where(keyColumn+" = ANY(?)", database.UUIDArray(batch)).Find(&rows).Error
		for index := range rows {
			w.writeText(separator)
			w.writeValue(&rows[index])
			separator = ","
		}
	}
	w.writeText("]")
}
