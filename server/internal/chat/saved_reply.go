package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
	"daymark/server/internal/openapi"
)

const maxSavedReplyCount = 50

// ListSavedReplies returns the partner's saved replies, oldest first.
func (s *Service) ListSavedReplies(ctx context.Context, partnerID uuid.UUID) (openapi.SavedReplyList, error) {
	list := openapi.SavedReplyList{Items: []openapi.SavedReply{}}
	err := s.Store.NewQuery(ctx).Model(&model.SavedReply{}).Where("partner_id = ?", partnerID).Order("sequence").Find(&list.Items).Error
	return list, err
}

// SaveSavedReply creates or updates the saved reply with the client-generated replyID.
func (s *Service) SaveSavedReply(ctx context.Context, partnerID, replyID uuid.UUID, input openapi.SavedReplyInput) (openapi.SavedReply, error) {
	err := s.Store.Transact(ctx, func(tx *database.Tx) error {
		// The partner's lock keeps parallel requests within maxSavedReplyCount.
		if _, err := database.TakeRow[model.Partner](tx.LockRows().Where("id = ?", partnerID), "partner"); err != nil {
			return err
		}
		if err := checkSavedReplyLimit(tx, partnerID, replyID); err != nil {
			return err
		}
		upsert := tx.Exec(`
			INSERT INTO saved_replies (id, partner_id, title, text) VALUES (?, ?, ?, ?)
			ON CONFLICT (id) DO UPDATE SET title = excluded.title, text = excluded.text
			WHERE saved_replies.partner_id = excluded.partner_id`, replyID, partnerID, input.Title, input.Text)
		if upsert.Error == nil && upsert.RowsAffected == 0 {
			return apperror.NewNotFound("saved reply")
		}
		return upsert.Error
	})
	return openapi.SavedReply{ID: replyID, Title: input.Title, Text: input.Text}, err
}

// DeleteSavedReply deletes one of the partner's saved replies.
func (s *Service) DeleteSavedReply(ctx context.Context, partnerID, replyID uuid.UUID) error {
	deletion := s.Store.NewQuery(ctx).Where("id = ? AND partner_id = ?", replyID, partnerID).Delete(&model.SavedReply{})
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		return apperror.NewNotFound("saved reply")
	}
	return deletion.Error
}

func checkSavedReplyLimit(tx *database.Tx, partnerID, replyID uuid.UUID) error {
	var otherReplyCount int64
	err := tx.Model(&model.SavedReply{}).Where("partner_id = ? AND id <> ?", partnerID, replyID).Count(&otherReplyCount).Error
	if err != nil || otherReplyCount < maxSavedReplyCount {
		return err
	}
	return apperror.NewValidation(
		fmt.Sprintf("a partner has at most %d saved replies", maxSavedReplyCount),
		openapi.FieldError{Field: "savedReplies", Code: openapi.FieldErrorCodeTooMany, Limit: new(int64(maxSavedReplyCount))},
	)
}
