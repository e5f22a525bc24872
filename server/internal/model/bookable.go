package model

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// NewOnSaleCondition matches the sessions that are on sale at now, whether or not they have a free seat.
// The query must join the tables sessions and offerings under those names.
func NewOnSaleCondition(now time.Time) clause.Expr {
	// The cut-off term implies the starts_at term, which is there for the index.
	return gorm.Expr(`(offerings.status = 'published' AND sessions.status = 'open' AND NOT sessions.sales_stopped
		AND sessions.starts_at > ? AND sessions.starts_at - make_interval(mins => offerings.booking_cutoff_min) > ?)`, now, now)
}

// NewBookableCondition matches the sessions that are on sale at now and have a free seat.
// The query must join the tables sessions and offerings under those names.
func NewBookableCondition(now time.Time) clause.Expr {
	return gorm.Expr("(? AND sessions.booked_count < sessions.capacity)", NewOnSaleCondition(now))
}
