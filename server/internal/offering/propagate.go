package offering

import (
	"cmp"
	"reflect"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/localtime"
	"daymark/server/internal/model"
	"daymark/server/internal/notification"
	"daymark/server/internal/openapi"
	"daymark/server/internal/session"
)

// propagateChanges applies an edit of the locked offering to its sessions and travelers.
func propagateChanges(tx *database.Tx, stored, updated *model.Offering) error {
	if updated.Currency != stored.Currency || updated.Timezone != stored.Timezone {
		if err := requireNoActiveBookings(tx, stored.ID); err != nil {
			return err
		}
	}
	if updated.Timezone != stored.Timezone || updated.DurationMin != stored.DurationMin {
		if err := rescheduleSessions(tx, stored, updated); err != nil {
			return err
		}
	}
	if reflect.DeepEqual(getMeetingPoint(stored), getMeetingPoint(updated)) {
		return nil
	}
	var bookings []model.Booking
	err := selectActiveBookings(tx, stored.ID).Where("ends_at > ?", tx.Now).Find(&bookings).Error
	if err != nil || len(bookings) == 0 {
		return err
	}
	return notification.NotifyTravelers(tx, openapi.TravelerNotificationTypeMeetingPointChanged, bookings)
}

func selectActiveBookings(tx *database.Tx, offeringID uuid.UUID) *gorm.DB {
	return tx.Model(&model.Booking{}).Where("offering_id = ? AND status IN ('pending', 'confirmed')", offeringID)
}

func requireNoActiveBookings(tx *database.Tx, offeringID uuid.UUID) error {
	var bookingCount int64
	if err := selectActiveBookings(tx, offeringID).Count(&bookingCount).Error; err != nil || bookingCount == 0 {
		return err
	}
	return apperror.New(openapi.ErrorCodeHasActiveBookings, "currency and timezone cannot change while %d bookings are pending or confirmed", bookingCount)
}

// rescheduleSessions gives each future session without a booking row the new duration, at the same
// local time in the new zone. Every other session keeps its instants, and only its local date may change.
func rescheduleSessions(tx *database.Tx, stored, updated *model.Offering) error {
	oldZone, oldZoneErr := localtime.LoadLocation(stored.Timezone)
	newZone, newZoneErr := localtime.LoadLocation(updated.Timezone)
	if err := cmp.Or(oldZoneErr, newZoneErr); err != nil {
		return err
	}
	affectedFrom := lo.Ternary(stored.Timezone == updated.Timezone, tx.Now, time.Time{})
	sessions, err := session.LockSessions(tx, "offering_id = ? AND starts_at > ?", stored.ID, affectedFrom)
	if err != nil {
		return err
	}
	var movableIDs []uuid.UUID
	err = tx.Model(&model.Session{}).Where("offering_id = ? AND starts_at > ?", stored.ID, tx.Now).
		Where("NOT EXISTS (SELECT FROM bookings WHERE session_id = sessions.id)").Pluck("id", &movableIDs).Error
	if err != nil {
		return err
	}
	movableIDSet := lo.Keyify(movableIDs)
	for index := range sessions {
		current := &sessions[index]
		if lo.HasKey(movableIDSet, current.ID) {
			// A draft's durationMin of 0 means "not set".
			duration := cmp.Or(time.Duration(updated.DurationMin)*time.Minute, current.EndsAt.Sub(current.StartsAt))
			if stored.Timezone != updated.Timezone {
				current.StartsAt = localtime.ResolveLocalTime(current.StartsAt.In(oldZone), newZone)
			}
			current.EndsAt = current.StartsAt.Add(duration)
		}
		current.LocalDate = localtime.GetDate(current.StartsAt, newZone)
	}
	return updateSessionTimes(tx, sessions)
}

func updateSessionTimes(tx *database.Tx, sessions []model.Session) error {
	var (
		ids                         database.UUIDArray
		startTimes, endTimes, dates pq.StringArray
	)
	for _, current := range sessions {
		ids = append(ids, current.ID)
		startTimes = append(startTimes, current.StartsAt.Format(time.RFC3339Nano))
		endTimes = append(endTimes, current.EndsAt.Format(time.RFC3339Nano))
		dates = append(dates, current.LocalDate.Format(time.DateOnly))
	}
	return tx.Exec(`
		UPDATE sessions SET starts_at = target.starts_at, ends_at = target.ends_at, local_date = target.local_date
		FROM unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[], ?::date[]) AS target (id, starts_at, ends_at, local_date)
		WHERE sessions.id = target.id`, ids, startTimes, endTimes, dates).Error
}
