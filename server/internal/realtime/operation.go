package realtime

import (
	"context"
	"errors"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/openapi"
)

// runOperation runs a handshake or a client event with a timeout, and makes Close wait for it.
// The result is nil on success, and otherwise the code for the client.
func (s *Server) runOperation(name string, operation func(ctx context.Context) error) *openapi.ErrorCode {
	if !s.beginOperation() {
		return new(openapi.ErrorCodeUnavailable)
	}
	defer s.operations.Done()
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()

	err := operation(ctx)
	if err == nil {
		return nil
	}
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return &appError.Code
	}
	s.dependencies.Logger.Error("socket operation failed", "operation", name, "error", err)
	if database.IsUnavailable(err) {
		return new(openapi.ErrorCodeUnavailable)
	}
	return new(openapi.ErrorCodeInternal)
}

func (s *Server) beginOperation() bool {
	s.operationMutex.Lock()
	defer s.operationMutex.Unlock()
	if !s.isClosing {
		s.operations.Add(1)
	}
	return !s.isClosing
}
