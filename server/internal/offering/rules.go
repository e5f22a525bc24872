package offering

import (
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/samber/lo"

	"daymark/server/internal/apperror"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const (
	minTitleLength = 5
	maxPhotoCount  = 10
)

var allowedActions = map[openapi.OfferingStatus][]openapi.OfferingAction{
	openapi.OfferingStatusDraft: {
		openapi.OfferingActionEdit, openapi.OfferingActionAddSessions, openapi.OfferingActionPublish,
		openapi.OfferingActionDuplicate, openapi.OfferingActionArchive, openapi.OfferingActionDelete,
	},
	openapi.OfferingStatusPublished: {
		openapi.OfferingActionEdit, openapi.OfferingActionAddSessions, openapi.OfferingActionPause,
		openapi.OfferingActionDuplicate, openapi.OfferingActionArchive,
	},
	openapi.OfferingStatusPaused: {
		openapi.OfferingActionEdit, openapi.OfferingActionAddSessions, openapi.OfferingActionResume,
		openapi.OfferingActionDuplicate, openapi.OfferingActionArchive,
	},
	openapi.OfferingStatusArchived: {openapi.OfferingActionDuplicate},
}

func requireAction(offering *model.Offering, action openapi.OfferingAction) error {
	if !slices.Contains(allowedActions[offering.Status], action) {
		return apperror.New(openapi.ErrorCodeInvalidTransition, "status %s does not allow the action %s", offering.Status, action)
	}
	return nil
}

// listUnmetRequirements returns what the offering's content lacks for travelers to see it.
func listUnmetRequirements(offering *model.Offering) []openapi.FieldError {
	var unmet []openapi.FieldError
	for _, field := range []struct {
		name    string
		isUnset bool
	}{
		{"title", offering.Title == ""},
		{"description", offering.Description == ""},
		{"photos", offering.ThumbnailURL == nil},
		{"priceMinor", offering.PriceMinor == 0},
		{"minGroup", offering.MinGroup == 0},
		{"maxGroup", offering.MaxGroup == 0},
		{"durationMin", offering.DurationMin == 0},
		{"meetingPoint", offering.MeetingPointLat == nil},
		{"meetingPoint.label", offering.MeetingPointLat != nil && offering.MeetingPointLabel == ""},
	} {
		if field.isUnset {
			unmet = append(unmet, openapi.FieldError{Field: field.name, Code: openapi.FieldErrorCodeRequired})
		}
	}
	if offering.Title != "" && utf8.RuneCountInString(offering.Title) < minTitleLength {
		unmet = append(unmet, openapi.FieldError{Field: "title", Code: openapi.FieldErrorCodeTooShort, Limit: new(int64(minTitleLength))})
	}
	if offering.MaxGroup != 0 && offering.MaxGroup < offering.MinGroup {
		unmet = append(unmet, openapi.FieldError{Field: "maxGroup", Code: openapi.FieldErrorCodeBelowMinGroup, Limit: new(int64(offering.MinGroup))})
	}
	return unmet
}

// checkContent lets only a draft be incomplete.
func checkContent(offering *model.Offering) error {
	if offering.Status == openapi.OfferingStatusDraft {
		return nil
	}
	return newRequirementsError(listUnmetRequirements(offering))
}

// newRequirementsError returns nil if unmet is empty.
func newRequirementsError(unmet []openapi.FieldError) error {
	if len(unmet) == 0 {
		return nil
	}
	details := lo.Map(unmet, func(field openapi.FieldError, _ int) string { return field.Field + " (" + string(field.Code) + ")" })
	return apperror.NewValidation("unmet publishing requirements: "+strings.Join(details, ", "), unmet...)
}
