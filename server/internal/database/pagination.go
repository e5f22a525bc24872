package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
)

const (
	defaultPageSize = 30
	maxPageSize     = 200
)

// PageRequest holds a list's cursor and limit query parameters.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// Keyset is the sort order of a list: a time or sequence column, then the id.
type Keyset[Row any, Key time.Time | int64] struct {
	KeyColumn  string
	IDColumn   string
	Descending bool
	GetKey     func(row *Row) (Key, uuid.UUID)
}

type cursor[Key time.Time | int64] struct {
	Key Key       `json:"k"`
	ID  uuid.UUID `json:"i"`
}

// FindPage returns one page of the query's rows and the cursor of the next page, if there is one.
func (k Keyset[Row, Key]) FindPage(query *gorm.DB, request PageRequest) ([]Row, *string, error) {
	query, pageSize, err := k.ApplyPage(query, request)
	if err != nil {
		return nil, nil, err
	}
	rows, err := FindRows[Row](query)
	if err != nil {
		return nil, nil, err
	}
	return k.SplitPage(rows, pageSize)
}

// ApplyPage adds the cursor condition, the order, and a limit of one row more than the page size.
func (k Keyset[Row, Key]) ApplyPage(query *gorm.DB, request PageRequest) (*gorm.DB, int, error) {
	pageSize := lo.FromPtrOr(request.Limit, defaultPageSize)
	if pageSize < 1 || pageSize > maxPageSize {
		return nil, 0, apperror.NewValidation(
			fmt.Sprintf("limit %d is not between 1 and %d", pageSize, maxPageSize),
			openapi.FieldError{Field: "limit", Code: openapi.FieldErrorCodeInvalid, Limit: new(int64(maxPageSize))},
		)
	}
	operator, direction := ">", "ASC"
	if k.Descending {
		operator, direction = "<", "DESC"
	}
	if encoded := lo.FromPtr(request.Cursor); encoded != "" {
		position, err := decodeCursor[Key](encoded)
		if err != nil {
			return nil, 0, apperror.NewValidation(
				"cursor is not a nextCursor of this list",
				openapi.FieldError{Field: "cursor", Code: openapi.FieldErrorCodeInvalid},
			)
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", k.KeyColumn, k.IDColumn, operator), position.Key, position.ID)
	}
	order := fmt.Sprintf("%s %s, %s %s", k.KeyColumn, direction, k.IDColumn, direction)
	return query.Order(order).Limit(pageSize + 1), pageSize, nil
}

// SplitPage turns the rows of an ApplyPage query into a page and its next cursor.
func (k Keyset[Row, Key]) SplitPage(rows []Row, pageSize int) ([]Row, *string, error) {
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	key, id := k.GetKey(&rows[pageSize-1])
	content, err := json.Marshal(cursor[Key]{Key: key, ID: id})
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(content)), err
}

func decodeCursor[Key time.Time | int64](encoded string) (cursor[Key], error) {
	var position cursor[Key]
	content, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return position, err
	}
	err = json.Unmarshal(content, &position)
	return position, err
}
