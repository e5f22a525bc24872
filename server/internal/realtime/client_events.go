package realtime

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"daymark/server/internal/apperror"
	"daymark/server/internal/openapi"
	"daymark/server/internal/validation"
)

// eventHandler returns the message, if any, that the acknowledgement carries.
type eventHandler[Payload any] func(ctx context.Context, partnerID uuid.UUID, payload Payload) (*openapi.Message, error)

func (s *Server) addListeners(client *connection) error {
	return errors.Join(
		addEventHandler(s, client, "thread:join", s.joinThread),
		addEventHandler(s, client, "message:send", s.sendMessage),
		addEventHandler(s, client, "message:read", s.readMessage),
		// A transport serves only this socket.
		client.socket.On("disconnect", func(...any) { client.closeTransport() }),
		s.connections.removeOnClose(client),
	)
}

// joinThread only checks ownership: a socket receives the events of all its partner's threads.
func (s *Server) joinThread(ctx context.Context, partnerID uuid.UUID, payload openapi.ThreadJoinPayload) (*openapi.Message, error) {
	_, err := s.dependencies.Chat.GetThread(ctx, partnerID, payload.ThreadID)
	return nil, err
}

func (s *Server) sendMessage(ctx context.Context, partnerID uuid.UUID, payload openapi.MessageSendPayload) (*openapi.Message, error) {
	message, err := s.dependencies.Chat.SendPartnerMessage(ctx, partnerID, payload.ThreadID, openapi.MessageInput{ID: payload.ID, Text: payload.Text})
	if err != nil {
		return nil, err
	}
	return &message, nil
}

func (s *Server) readMessage(ctx context.Context, partnerID uuid.UUID, payload openapi.MessageReadPayload) (*openapi.Message, error) {
	return nil, s.dependencies.Chat.MarkReadByPartner(ctx, partnerID, payload.ThreadID, payload.MessageID)
}

func addEventHandler[Payload any](server *Server, client *connection, name string, handle eventHandler[Payload]) error {
	return client.socket.On(name, func(arguments ...any) {
		acknowledge, hasCallback := lo.LastOrEmpty(arguments).(socket.Ack)
		var message *openapi.Message
		code := server.runOperation(name, func(ctx context.Context) error {
			// The database knows of a revocation even when Redis is away.
			identity, err := server.authenticatePartner(ctx, client.accessToken)
			if err != nil {
				return err
			}
			payload, err := decodePayload[Payload](ctx, lo.FirstOrEmpty(arguments))
			if err != nil {
				return apperror.New(openapi.ErrorCodeInvalidPayload, "%s payload is invalid: %v", name, err)
			}
			message, err = handle(ctx, identity.PartnerID, payload)
			return err
		})
		switch {
		case lo.FromPtr(code) == openapi.ErrorCodeUnauthorized:
			client.closeTransport()
		case hasCallback:
			acknowledge([]any{openapi.SocketAck{Ok: code == nil, Code: code, Message: message}}, nil)
		}
	})
}

// decodePayload converts the library's untyped JSON value, then normalizes and validates it.
func decodePayload[Payload any](ctx context.Context, argument any) (Payload, error) {
	var payload Payload
	content, err := json.Marshal(argument)
	if err != nil {
		return payload, err
	}
	if err := json.Unmarshal(content, &payload); err != nil {
		return payload, err
	}
	err = validation.NormalizeAndValidate(ctx, &payload)
	return payload, err
}
