package offering

import (
	"cmp"
	"context"
	"reflect"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"daymark/server/internal/apperror"
	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// SaveOffering creates a draft (version 0) or updates the version that input names.
// Repeating a save that has succeeded changes nothing.
func (s *Service) SaveOffering(ctx context.Context, partnerID, offeringID uuid.UUID, input openapi.OfferingInput) (openapi.Offering, error) {
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		if input.Version == 0 {
			if isCreated, err := insertDraft(tx, partnerID, offeringID, input); isCreated || err != nil {
				return err
			}
		}
		stored, err := booking.LockOffering(tx, partnerID, offeringID)
		if err != nil {
			return err
		}
		return saveChanges(tx, stored, input)
	})
	if err != nil {
		return openapi.Offering{}, err
	}
	return s.GetOffering(ctx, partnerID, offeringID)
}

// insertDraft reports false if offeringID exists, whoever owns it.
func insertDraft(tx *database.Tx, partnerID, offeringID uuid.UUID, input openapi.OfferingInput) (bool, error) {
	partner, err := database.TakeRow[model.Partner](tx.Where("id = ?", partnerID), "partner")
	if err != nil {
		return false, err
	}
	draft := applyInput(model.Offering{
		ID: offeringID, PartnerID: partnerID, Status: openapi.OfferingStatusDraft, Version: 1,
		Kind: openapi.OfferingKindExperience, CancelPolicy: openapi.CancelPolicyFlexible,
		Currency: partner.Currency, Timezone: partner.Timezone,
	}, input)
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&draft)
	if result.RowsAffected == 0 {
		return false, result.Error
	}
	emitUpdate(tx, &draft)
	return true, result.Error
}

func saveChanges(tx *database.Tx, stored model.Offering, input openapi.OfferingInput) error {
	updated := applyInput(stored, input)
	if input.Version < stored.Version && reflect.DeepEqual(stored, updated) {
		return nil
	}
	if input.Version != stored.Version {
		return apperror.New(openapi.ErrorCodeVersionConflict, "version %d is not the stored version %d", input.Version, stored.Version)
	}
	if err := cmp.Or(requireAction(&stored, openapi.OfferingActionEdit), checkContent(&updated)); err != nil {
		return err
	}
	if err := propagateChanges(tx, &stored, &updated); err != nil {
		return err
	}
	updated.Version++
	return updateOffering(tx, &updated)
}

// applyInput returns offering with the input's content. An omitted optional field keeps its value.
func applyInput(offering model.Offering, input openapi.OfferingInput) model.Offering {
	offering.Title = input.Title
	offering.Description = input.Description
	offering.Category = input.Category
	offering.PriceMinor = input.PriceMinor
	offering.MinGroup = input.MinGroup
	offering.MaxGroup = input.MaxGroup
	offering.DurationMin = input.DurationMin
	offering.Languages = pq.StringArray(lo.Uniq(input.Languages))

	meetingPoint := lo.FromPtr(input.MeetingPoint)
	offering.MeetingPointLabel, offering.MeetingPointLat, offering.MeetingPointLng = meetingPoint.Label, meetingPoint.Lat, meetingPoint.Lng

	offering.Kind = lo.FromPtrOr(input.Kind, offering.Kind)
	offering.Currency = lo.FromPtrOr(input.Currency, offering.Currency)
	offering.Timezone = lo.FromPtrOr(input.Timezone, offering.Timezone)
	offering.CancelPolicy = lo.FromPtrOr(input.CancelPolicy, offering.CancelPolicy)
	offering.BookingCutoffMin = lo.FromPtrOr(input.BookingCutoffMin, offering.BookingCutoffMin)
	offering.InstantConfirmation = lo.FromPtrOr(input.InstantConfirmation, offering.InstantConfirmation)
	return offering
}
