package offering

import (
	"time"

	"github.com/samber/lo"

	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
	"daymark/server/internal/photo"
)

// offeringRow is an offering with what the partner's screens show of its sessions.
type offeringRow struct {
	model.Offering
	NextSessionStartsAt *time.Time
	HasBookableSession  bool
}

func newOfferingView(row *offeringRow, photos []model.OfferingPhoto) openapi.Offering {
	return openapi.Offering{
		ID: row.ID, PartnerID: row.PartnerID, Kind: row.Kind, Status: row.Status, UpdatedAt: row.UpdatedAt,
		Title: row.Title, Description: row.Description, Category: row.Category, Languages: row.Languages,
		PriceMinor: row.PriceMinor, Currency: row.Currency, CancelPolicy: row.CancelPolicy,
		MinGroup: row.MinGroup, MaxGroup: row.MaxGroup, DurationMin: row.DurationMin,
		MeetingPoint: getMeetingPoint(&row.Offering), Timezone: row.Timezone,
		BookingCutoffMin: row.BookingCutoffMin, InstantConfirmation: row.InstantConfirmation,
		Photos: listPhotoURLs(photos),
		PhotoDetails: lo.Map(photos, func(item model.OfferingPhoto, _ int) openapi.Photo {
			return openapi.Photo{ID: item.ID, URL: photo.GetURL(item.FileKey), ThumbnailURL: photo.GetThumbnailURL(item.FileKey)}
		}),
		Version:             row.Version,
		NextSessionStartsAt: row.NextSessionStartsAt,
		HasBookableSession:  row.HasBookableSession,
		AllowedActions:      allowedActions[row.Status],
	}
}

func newConsumerView(row *offeringRow, photos []model.OfferingPhoto) openapi.ConsumerOffering {
	view := newOfferingView(row, photos)
	return openapi.ConsumerOffering{
		ID: view.ID, PartnerID: view.PartnerID, Kind: view.Kind, Status: view.Status, UpdatedAt: view.UpdatedAt,
		Title: view.Title, Description: view.Description, Category: view.Category, Languages: view.Languages,
		PriceMinor: view.PriceMinor, Currency: view.Currency, CancelPolicy: view.CancelPolicy,
		MinGroup: view.MinGroup, MaxGroup: view.MaxGroup, DurationMin: view.DurationMin,
		MeetingPoint: view.MeetingPoint, Timezone: view.Timezone,
		BookingCutoffMin: view.BookingCutoffMin, InstantConfirmation: view.InstantConfirmation,
		Photos: view.Photos,
	}
}

func getMeetingPoint(offering *model.Offering) *openapi.MeetingPoint {
	if offering.MeetingPointLat == nil || offering.MeetingPointLng == nil {
		return nil
	}
	return &openapi.MeetingPoint{Label: offering.MeetingPointLabel, Lat: *offering.MeetingPointLat, Lng: *offering.MeetingPointLng}
}

func listPhotoURLs(photos []model.OfferingPhoto) []string {
	return lo.Map(photos, func(item model.OfferingPhoto, _ int) string { return photo.GetURL(item.FileKey) })
}
