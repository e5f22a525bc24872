// Package mail renders and sends the queued e-mails.
package mail

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"daymark/server/internal/auth"
	"daymark/server/internal/database"
	"daymark/server/internal/model"
)

const (
	// leaseDuration hides a claimed row from other instances. It exceeds the longest SMTP exchange.
	leaseDuration     = 5 * time.Minute
	initialRetryDelay = 5 * time.Second
	// maxBackoffExponent caps the retry delay at 320 s.
	maxBackoffExponent = 6
	// maxQueueAge is the age from which a failed e-mail is dropped.
	maxQueueAge = 3 * 24 * time.Hour
)

// ErrRecipientRejected is a Sender's permanent failure: the e-mail is not retried.
var ErrRecipientRejected = errors.New("recipient is rejected")

// Message is a rendered e-mail.
type Message struct {
	To      string
	Subject string
	Text    string
	HTML    string
}

// Sender delivers a message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Service sends the rows of queued_emails.
type Service struct {
	Store     *database.Store
	Auth      *auth.Service
	Sender    Sender
	Logger    *slog.Logger
	PublicURL string
}

// SendQueuedEmails is the job that attempts each due e-mail once. A failed attempt is logged and
// rescheduled; it is not an error of the job.
func (s *Service) SendQueuedEmails(ctx context.Context) error {
	dueAt := s.Store.GetNow()
	for {
		var email model.QueuedEmail
		result := s.Store.NewQuery(ctx).Raw(`
			UPDATE queued_emails SET attempt_count = attempt_count + 1, next_attempt_at = ?
			WHERE id = (
				SELECT id FROM queued_emails WHERE next_attempt_at <= ?
				ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED
			) RETURNING *`, s.Store.GetNow().Add(leaseDuration), dueAt).Scan(&email)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		// Cancellation between the delivery and the row's deletion would cause a duplicate.
		if err := s.attemptDelivery(context.WithoutCancel(ctx), email); err != nil {
			return err
		}
	}
}

func (s *Service) attemptDelivery(ctx context.Context, email model.QueuedEmail) error {
	err := s.sendEmail(ctx, email)
	db, now := s.Store.NewQuery(ctx), s.Store.GetNow()
	if err == nil || errors.Is(err, errObsolete) {
		return db.Delete(&email).Error
	}
	logger := s.Logger.With("emailId", email.ID, "kind", email.Kind, "attemptCount", email.AttemptCount, "error", err)
	if errors.Is(err, ErrRecipientRejected) || now.Sub(email.CreatedAt) >= maxQueueAge {
		logger.Error("e-mail delivery failed permanently")
		return db.Delete(&email).Error
	}
	retryDelay := initialRetryDelay << min(email.AttemptCount-1, maxBackoffExponent)
	logger.Warn("e-mail delivery failed", "retryDelay", retryDelay.String())
	return db.Model(&email).Update("next_attempt_at", now.Add(retryDelay)).Error
}

func (s *Service) sendEmail(ctx context.Context, email model.QueuedEmail) error {
	user, err := database.TakeRow[model.User](s.Store.NewQuery(ctx).Where("id = ?", email.UserID), "recipient")
	if err != nil {
		return err
	}
	body, err := s.buildContent(ctx, email)
	if err != nil {
		return err
	}
	message, err := renderMessage(user.Email, body)
	if err != nil {
		return err
	}
	return s.Sender.Send(ctx, message)
}
