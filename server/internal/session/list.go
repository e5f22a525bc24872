package session

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

var viewKeyset = database.Keyset[openapi.Session, time.Time]{
	KeyColumn: "sessions.starts_at", IDColumn: "sessions.id",
	GetKey: func(view *openapi.Session) (time.Time, uuid.UUID) { return view.StartsAt, view.ID },
}

var rowKeyset = database.Keyset[model.Session, time.Time]{
	KeyColumn: "sessions.starts_at", IDColumn: "sessions.id",
	GetKey: func(session *model.Session) (time.Time, uuid.UUID) { return session.StartsAt, session.ID },
}

// ListSessions returns a page of the sessions of all the partner's offerings.
func (s *Service) ListSessions(ctx context.Context, partnerID uuid.UUID, params openapi.ListSessionsParams) (openapi.SessionPage, error) {
	db := s.Store.NewQuery(ctx)
	return s.findPage(db, db.Table("sessions").Where("partner_id = ?", partnerID), viewKeyset, params)
}

// ListOfferingSessions returns a page of the sessions of one of the partner's offerings.
func (s *Service) ListOfferingSessions(
	ctx context.Context, partnerID, offeringID uuid.UUID, params openapi.ListOfferingSessionsParams,
) (openapi.SessionPage, error) {
	db := s.Store.NewQuery(ctx)
	if _, err := takeOffering(db.Select("id"), partnerID, offeringID); err != nil {
		return openapi.SessionPage{}, err
	}
	keyset := viewKeyset
	keyset.Descending = lo.FromPtr(params.Descending)
	pageParams := openapi.ListSessionsParams{From: params.From, To: params.To, Cursor: params.Cursor, Limit: params.Limit}
	return s.findPage(db, db.Table("sessions").Where("offering_id = ?", offeringID), keyset, pageParams)
}

// ListBookableSessions returns a page of the sessions of a published offering that a traveler can book now.
func (s *Service) ListBookableSessions(
	ctx context.Context, offeringID uuid.UUID, params openapi.ListSessionsParams,
) (openapi.ConsumerSessionPage, error) {
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	offeringQuery := db.Select("id").Where("id = ? AND status = ?", offeringID, openapi.OfferingStatusPublished)
	if _, err := database.TakeRow[model.Offering](offeringQuery, "offering"); err != nil {
		return openapi.ConsumerSessionPage{}, err
	}
	query := db.Joins("JOIN offerings ON offerings.id = sessions.offering_id").
		Where("sessions.offering_id = ?", offeringID).Where(model.NewBookableCondition(now))
	query, err := FilterByDates(query, params.From, params.To)
	if err != nil {
		return openapi.ConsumerSessionPage{}, err
	}
	sessions, nextCursor, err := rowKeyset.FindPage(query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	items := lo.Map(sessions, func(session model.Session, _ int) openapi.ConsumerSession {
		return openapi.ConsumerSession{
			ID: session.ID, OfferingID: session.OfferingID, StartsAt: session.StartsAt, EndsAt: session.EndsAt,
			Capacity: session.Capacity, BookedCount: session.BookedCount, Status: session.GetStatus(now),
		}
	})
	return openapi.ConsumerSessionPage{Items: items, NextCursor: nextCursor}, err
}

func (s *Service) findPage(
	db, sessionQuery *gorm.DB, keyset database.Keyset[openapi.Session, time.Time], params openapi.ListSessionsParams,
) (openapi.SessionPage, error) {
	sessionQuery, err := FilterByDates(sessionQuery, params.From, params.To)
	if err != nil {
		return openapi.SessionPage{}, err
	}
	sessionQuery, pageSize, err := keyset.ApplyPage(sessionQuery, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return openapi.SessionPage{}, err
	}
	views, err := FindViews(db, sessionQuery, s.Store.GetNow())
	if err != nil {
		return openapi.SessionPage{}, err
	}
	// FindViews always sorts in ascending order.
	if keyset.Descending {
		slices.Reverse(views)
	}
	views, nextCursor, err := keyset.SplitPage(views, pageSize)
	return openapi.SessionPage{Items: views, NextCursor: nextCursor}, err
}

// FilterByDates restricts a query on sessions to the inclusive range of local dates; a nil bound is open.
func FilterByDates(query *gorm.DB, from, to *types.Date) (*gorm.DB, error) {
	if from != nil && to != nil && to.Before(from.Time) {
		return nil, newFieldError("to", openapi.FieldErrorCodeBeforeStart, "to %s is before from %s", to, from)
	}
	if from != nil {
		query = query.Where("sessions.local_date >= ? AND sessions.starts_at > ?", from.Time, localtime.GetEarliestInstant(from.Time))
	}
	if to != nil {
		query = query.Where("sessions.local_date <= ? AND sessions.starts_at < ?", to.Time, localtime.GetLatestInstant(to.Time))
	}
	return query, nil
}
