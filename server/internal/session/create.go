package session

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/booking"
	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// schedulePlan is the outcome of a ScheduleInput: the sessions to store, and the number of start times left out.
type schedulePlan struct {
	sessions     []model.Session
	skippedCount int
}

// PreviewSessions returns the start times that CreateSessions would store for the same input.
func (s *Service) PreviewSessions(
	ctx context.Context, partnerID, offeringID uuid.UUID, input openapi.ScheduleInput,
) (openapi.SchedulePreview, error) {
	db := s.Store.NewQuery(ctx)
	offering, err := takeOffering(db, partnerID, offeringID)
	if err != nil {
		return openapi.SchedulePreview{}, err
	}
	plan, err := planSessions(db, &offering, input, s.Store.GetNow())
	return openapi.SchedulePreview{
		StartInstants: lo.Map(plan.sessions, func(session model.Session, _ int) time.Time { return session.StartsAt }),
		SkippedCount:  plan.skippedCount,
	}, err
}

// CreateSessions stores the sessions of input that are neither past nor stored already, and returns them.
func (s *Service) CreateSessions(
	ctx context.Context, partnerID, offeringID uuid.UUID, input openapi.ScheduleInput,
) (openapi.SessionList, error) {
	views := []openapi.Session{}
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		// The offering's lock makes a parallel request wait, and then skip the start times stored here.
		offering, err := booking.LockOffering(tx, partnerID, offeringID)
		if err != nil {
			return err
		}
		plan, err := planSessions(tx.DB, &offering, input, tx.Now)
		if err != nil || len(plan.sessions) == 0 {
			return err
		}
		if err := tx.Create(plan.sessions).Error; err != nil {
			return err
		}
		emitOfferingUpdates(tx, plan.sessions)
		views, err = loadViews(tx.DB, plan.sessions, tx.Now)
		return err
	})
	return openapi.SessionList{Items: views}, err
}

func planSessions(db *gorm.DB, offering *model.Offering, input openapi.ScheduleInput, now time.Time) (schedulePlan, error) {
	if offering.Status == openapi.OfferingStatusArchived {
		return schedulePlan{}, apperror.New(openapi.ErrorCodeInvalidTransition, "an offering with status archived takes no new session")
	}
	location, err := localtime.LoadLocation(offering.Timezone)
	if err != nil {
		return schedulePlan{}, err
	}
	instants, err := expandSchedule(input, location)
	if err != nil {
		return schedulePlan{}, err
	}
	futureInstants := lo.Filter(instants, func(instant time.Time, _ int) bool { return instant.After(now) })
	if input.EndDate == nil && len(futureInstants) == 0 {
		field := lo.Ternary(input.StartDate.Before(localtime.GetDate(now, location)), "startDate", "startTimes")
		return schedulePlan{}, newFieldError(field, openapi.FieldErrorCodeInPast, "startTimes on startDate %s are past", input.StartDate)
	}
	newInstants, err := removeStoredInstants(db, offering.ID, futureInstants)
	if err != nil {
		return schedulePlan{}, err
	}
	sessions := lo.Map(newInstants, func(startsAt time.Time, _ int) model.Session {
		return model.Session{
			ID:         model.NewID(),
			OfferingID: offering.ID,
			PartnerID:  offering.PartnerID,
			StartsAt:   startsAt,
			EndsAt:     startsAt.Add(time.Duration(offering.DurationMin) * time.Minute),
			LocalDate:  localtime.GetDate(startsAt, location),
			Capacity:   input.Capacity,
			Status:     openapi.SessionStatusOpen,
		}
	})
	return schedulePlan{sessions: sessions, skippedCount: len(instants) - len(sessions)}, nil
}

// removeStoredInstants drops the instants at which the offering has a session that is not cancelled.
func removeStoredInstants(db *gorm.DB, offeringID uuid.UUID, instants []time.Time) ([]time.Time, error) {
	var storedInstants []time.Time
	err := db.Model(&model.Session{}).
		Where("offering_id = ? AND status <> 'cancelled'", offeringID).
		Where("starts_at BETWEEN ? AND ?", lo.Earliest(instants...), lo.Latest(instants...)).
		Pluck("starts_at", &storedInstants).Error
	return lo.WithoutBy(instants, time.Time.Unix, lo.Map(storedInstants, func(instant time.Time, _ int) int64 { return instant.Unix() })...), err
}
