// Package chat owns the thread of each booking, its messages, and saved replies.
package chat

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

const unreadSummaryThreadCount = 5

var (
	threadKeyset = database.Keyset[threadRow, time.Time]{
		KeyColumn: "t.last_message_at", IDColumn: "t.id", Descending: true,
		GetKey: func(row *threadRow) (time.Time, uuid.UUID) { return row.LastMessageAt, row.ID },
	}
	messageKeyset = database.Keyset[model.Message, int64]{
		KeyColumn: "sequence", IDColumn: "id", Descending: true,
		GetKey: func(message *model.Message) (int64, uuid.UUID) { return message.Sequence, message.ID },
	}
)

// Service reads and changes threads, messages and saved replies.
type Service struct {
	Store *database.Store
}

// UnreadSummary is the part of Home that chat supplies.
type UnreadSummary struct {
	MessageCount int
	// Threads are the 5 most recent threads with unread messages.
	Threads []openapi.ChatThread
}

// ListThreads returns a page of the partner's threads, most recent first. A false filter selects every thread.
func (s *Service) ListThreads(ctx context.Context, partnerID uuid.UUID, params openapi.ListThreadsParams) (openapi.ChatThreadPage, error) {
	return findThreadPage(s.Store.NewQuery(ctx), partnerID, params, s.Store.GetNow())
}

func findThreadPage(db *gorm.DB, partnerID uuid.UUID, params openapi.ListThreadsParams, now time.Time) (openapi.ChatThreadPage, error) {
	query := selectThreadRows(db, partnerID)
	if lo.FromPtr(params.Unread) {
		query = query.Where("t.unread_for_partner > 0")
	}
	if lo.FromPtr(params.HasMessages) {
		query = query.Where("t.last_message_id IS NOT NULL")
	}
	rows, nextCursor, err := threadKeyset.FindPage(query, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	items := lo.Map(rows, func(row threadRow, _ int) openapi.ChatThread { return newThreadView(&row, now) })
	return openapi.ChatThreadPage{Items: items, NextCursor: nextCursor}, err
}

// GetThread returns one of the partner's threads.
func (s *Service) GetThread(ctx context.Context, partnerID, threadID uuid.UUID) (openapi.ChatThread, error) {
	row, err := database.TakeRow[threadRow](selectThreadRows(s.Store.NewQuery(ctx), partnerID).Where("t.id = ?", threadID), "thread")
	if err != nil {
		return openapi.ChatThread{}, err
	}
	return newThreadView(&row, s.Store.GetNow()), nil
}

// SummarizeUnreadThreads counts the partner's unread messages and returns the most recent threads that hold them.
func SummarizeUnreadThreads(db *gorm.DB, partnerID uuid.UUID, now time.Time) (UnreadSummary, error) {
	page, err := findThreadPage(db, partnerID, openapi.ListThreadsParams{Unread: new(true), Limit: new(unreadSummaryThreadCount)}, now)
	if err != nil {
		return UnreadSummary{}, err
	}
	summary := UnreadSummary{Threads: page.Items}
	err = db.Raw(`
		SELECT coalesce(sum(unread_for_partner), 0) FROM chat_threads
		WHERE partner_id = ? AND unread_for_partner > 0`, partnerID).Scan(&summary.MessageCount).Error
	return summary, err
}

// ListMessages returns a page of one of the partner's threads, newest first.
func (s *Service) ListMessages(ctx context.Context, partnerID, threadID uuid.UUID, page database.PageRequest) (openapi.MessagePage, error) {
	db := s.Store.NewQuery(ctx)
	return findMessagePage(db, db.Where("id = ? AND partner_id = ?", threadID, partnerID), page)
}

// ListConsumerMessages returns a page of any thread, newest first.
func (s *Service) ListConsumerMessages(ctx context.Context, threadID uuid.UUID, page database.PageRequest) (openapi.MessagePage, error) {
	db := s.Store.NewQuery(ctx)
	return findMessagePage(db, db.Where("id = ?", threadID), page)
}

func findMessagePage(db, threadQuery *gorm.DB, page database.PageRequest) (openapi.MessagePage, error) {
	thread, err := database.TakeRow[model.ChatThread](threadQuery, "thread")
	if err != nil {
		return openapi.MessagePage{}, err
	}
	messages, nextCursor, err := messageKeyset.FindPage(db.Where("thread_id = ?", thread.ID), page)
	items := lo.Map(messages, func(message model.Message, _ int) openapi.Message { return newMessageView(message) })
	return openapi.MessagePage{Items: items, NextCursor: nextCursor}, err
}
