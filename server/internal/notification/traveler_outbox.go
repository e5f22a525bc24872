package notification

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

// TravelerOutbox hands the queued traveler notifications to the consumer backend.
type TravelerOutbox struct {
	Store *database.Store
}

var outboxKeyset = database.Keyset[model.TravelerNotification, int64]{
	KeyColumn: "sequence",
	IDColumn:  "id",
	GetKey:    func(row *model.TravelerNotification) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// ListNotifications returns the unacknowledged notifications, oldest first.
func (o *TravelerOutbox) ListNotifications(ctx context.Context, request database.PageRequest) (openapi.TravelerNotificationPage, error) {
	rows, nextCursor, err := outboxKeyset.FindPage(o.Store.NewQuery(ctx), request)
	items := lo.Map(rows, func(row model.TravelerNotification, _ int) openapi.TravelerNotification {
		return openapi.TravelerNotification{ID: row.ID, Type: row.Type, BookingID: row.BookingID, TravelerID: row.TravelerID, CreatedAt: row.CreatedAt}
	})
	return openapi.TravelerNotificationPage{Items: items, NextCursor: nextCursor}, err
}

// AcknowledgeNotifications deletes the listed notifications and ignores unknown ids.
func (o *TravelerOutbox) AcknowledgeNotifications(ctx context.Context, notificationIDs []uuid.UUID) (openapi.UpdatedCount, error) {
	result := o.Store.NewQuery(ctx).Where("id = ANY(?)", database.UUIDArray(notificationIDs)).Delete(&model.TravelerNotification{})
	return openapi.UpdatedCount{UpdatedCount: int(result.RowsAffected)}, result.Error
}
