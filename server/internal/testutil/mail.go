package testutil

import (
	"context"
	"slices"
	"sync"

	"daymark/server/internal/mail"
)

// ListSentEmails returns the e-mails that RunJobs has sent so far, oldest first.
func (s *Server) ListSentEmails() []mail.Message {
	s.mailRecorder.mutex.Lock()
	defer s.mailRecorder.mutex.Unlock()
	return slices.Clone(s.mailRecorder.messages)
}

type mailRecorder struct {
	mutex    sync.Mutex
	messages []mail.Message
}

func (r *mailRecorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}
