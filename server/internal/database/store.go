package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"daymark/server/internal/event"
)

// Clock decides every deadline.
type Clock interface {
	Now() time.Time
}

// Publisher delivers committed events. It must not block on the network.
type Publisher interface {
	Publish(events []event.Event)
}

// Store is what every service needs: the database, the clock and the event publisher.
type Store struct {
	DB        *gorm.DB
	Clock     Clock
	Publisher Publisher
}

// GetNow returns the clock's time in UTC at PostgreSQL's precision.
func (s *Store) GetNow() time.Time {
	return s.Clock.Now().UTC().Truncate(time.Microsecond)
}

// NewQuery starts a query outside a transaction.
func (s *Store) NewQuery(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx)
}

// Transact runs operation in one transaction and publishes its events after the commit.
func (s *Store) Transact(ctx context.Context, operation func(tx *Tx) error) error {
	tx := &Tx{Now: s.GetNow()}
	err := s.NewQuery(ctx).Transaction(func(db *gorm.DB) error {
		tx.DB = db
		return operation(tx)
	})
	if err == nil && len(tx.events) > 0 {
		s.Publisher.Publish(tx.events)
	}
	return err
}

// Tx is an open transaction. Functions that take one are steps that services compose.
type Tx struct {
	*gorm.DB
	// Now is the time of the whole transaction.
	Now    time.Time
	events []event.Event
}

// Emit queues an event, which is dropped if the transaction rolls back.
func (tx *Tx) Emit(partnerID uuid.UUID, name event.Name, payload any) {
	tx.events = append(tx.events, event.Event{PartnerID: partnerID, Name: name, Payload: payload})
}

// LockRows starts a query that locks its rows in id order.
//
// Lock tables in this order: partners, offerings, sessions, bookings, chat_threads.
// FOR UPDATE would deadlock with foreign-key checks, so the strength is NO KEY UPDATE.
func (tx *Tx) LockRows() *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Order("id")
}
