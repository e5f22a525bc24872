package offering

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

var newestFirst = database.Keyset[offeringRow, time.Time]{
	KeyColumn: "created_at", IDColumn: "id", Descending: true,
	GetKey: func(row *offeringRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// GetOffering returns one of the partner's offerings.
func (s *Service) GetOffering(ctx context.Context, partnerID, offeringID uuid.UUID) (openapi.Offering, error) {
	return takeView(s.Store.NewQuery(ctx), s.selectPartnerRows(ctx, partnerID).Where("id = ?", offeringID), newOfferingView)
}

// ListOfferings returns a page of the partner's offerings, and how many there are of each status.
func (s *Service) ListOfferings(ctx context.Context, partnerID uuid.UUID, params openapi.ListOfferingsParams) (page openapi.OfferingPage, err error) {
	db, query := s.Store.NewQuery(ctx), s.selectPartnerRows(ctx, partnerID)
	if status := lo.FromPtr(params.Status); status != "" {
		query = query.Where("status = ?", status)
	}
	page.Items, page.NextCursor, err = findViews(db, query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit}, newOfferingView)
	if err != nil {
		return page, err
	}
	err = db.Raw(`
		SELECT count(*) FILTER (WHERE status = 'draft') AS draft, count(*) FILTER (WHERE status = 'published') AS published,
			count(*) FILTER (WHERE status = 'paused') AS paused, count(*) FILTER (WHERE status = 'archived') AS archived
		FROM offerings WHERE partner_id = ?`, partnerID).Scan(&page.Counts).Error
	return page, err
}

// GetPublishedOffering returns an offering that travelers can see.
func (s *Service) GetPublishedOffering(ctx context.Context, offeringID uuid.UUID) (openapi.ConsumerOffering, error) {
	db := s.Store.NewQuery(ctx)
	return takeView(db, selectPublishedRows(db).Where("id = ?", offeringID), newConsumerView)
}

// ListPublishedOfferings returns a page of the offerings that travelers can see.
func (s *Service) ListPublishedOfferings(ctx context.Context, request database.PageRequest) (page openapi.ConsumerOfferingPage, err error) {
	db := s.Store.NewQuery(ctx)
	page.Items, page.NextCursor, err = findViews(db, selectPublishedRows(db), request, newConsumerView)
	return page, err
}

func (s *Service) selectPartnerRows(ctx context.Context, partnerID uuid.UUID) *gorm.DB {
	now := s.Store.GetNow()
	return s.Store.NewQuery(ctx).Table("offerings").Where("partner_id = ?", partnerID).Select(`offerings.*,
		(SELECT starts_at FROM sessions WHERE offering_id = offerings.id AND sessions.status = 'open' AND starts_at > ?
			ORDER BY starts_at LIMIT 1) AS next_session_starts_at,
		(SELECT id FROM sessions WHERE offering_id = offerings.id AND ? ORDER BY starts_at LIMIT 1) IS NOT NULL AS has_bookable_session`,
		now, model.NewBookableCondition(now))
}

func selectPublishedRows(db *gorm.DB) *gorm.DB {
	return db.Table("offerings").Select("*").Where("status = 'published'")
}

func takeView[View any](db, query *gorm.DB, newView func(*offeringRow, []model.OfferingPhoto) View) (view View, err error) {
	row, err := database.TakeRow[offeringRow](query, "offering")
	if err != nil {
		return view, err
	}
	photos, err := findPhotos(db, row.ID)
	return newView(&row, photos), err
}

func findViews[View any](
	db, query *gorm.DB, request database.PageRequest, newView func(*offeringRow, []model.OfferingPhoto) View,
) ([]View, *string, error) {
	rows, nextCursor, err := newestFirst.FindPage(query, request)
	if err != nil {
		return nil, nil, err
	}
	photos, err := findPhotos(db, lo.Map(rows, func(row offeringRow, _ int) uuid.UUID { return row.ID })...)
	photosByOffering := lo.GroupBy(photos, func(photo model.OfferingPhoto) uuid.UUID { return photo.OfferingID })
	return lo.Map(rows, func(row offeringRow, _ int) View { return newView(&row, photosByOffering[row.ID]) }), nextCursor, err
}

func findPhotos(db *gorm.DB, offeringIDs ...uuid.UUID) ([]model.OfferingPhoto, error) {
	return database.FindRows[model.OfferingPhoto](db.Where("offering_id = ANY(?)", database.UUIDArray(offeringIDs)).Order("position"))
}
