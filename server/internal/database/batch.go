package database

import "gorm.io/gorm"

// VisitRows calls visit for each of the query's rows in the keyset's order. It reads one page at a time,
// so memory is bounded and no connection is held while visit runs.
func (k Keyset[Row, Key]) VisitRows(query *gorm.DB, visit func(row *Row) error) error {
	reusableQuery := query.Session(&gorm.Session{})
	request := PageRequest{Limit: new(maxPageSize)}
	for {
		rows, nextCursor, err := k.FindPage(reusableQuery, request)
		if err != nil {
			return err
		}
		for index := range rows {
			if err := visit(&rows[index]); err != nil {
				return err
			}
		}
		if nextCursor == nil {
			return nil
		}
		request.Cursor = nextCursor
	}
}
