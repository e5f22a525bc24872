// Package realtime is the Socket.IO server. It delivers each event to the partner's sockets on this
// instance directly, and to those on other instances through Redis.
//
// A socket that may no longer receive events, or that may have missed some, has its transport closed.
// The client then reconnects by itself, authenticates again and refetches over REST.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"daymark/server/internal/auth"
	"daymark/server/internal/chat"
	"daymark/server/internal/config"
	"daymark/server/internal/database"
	"daymark/server/internal/event"
)

const (
	maxFrameBytes = 64 << 10
	// operationTimeout bounds a handshake or a client event. One socket's events run in order.
	operationTimeout = 10 * time.Second
	// expiryCheckInterval is a poll rather than a timer per socket, since the injected clock can jump.
	expiryCheckInterval = time.Second
)

// Dependencies are what a Server needs.
type Dependencies struct {
	Config config.Config
	Clock  database.Clock
	Logger *slog.Logger
	Auth   *auth.Service
	Chat   *chat.Service
	// AllowCrossOrigin accepts handshakes from any origin.
	AllowCrossOrigin bool
}

// Server accepts partners' sockets and implements database.Publisher.
type Server struct {
	// Handler serves /socket.io.
	Handler http.Handler

	dependencies Dependencies
	socketServer *socket.Server
	connections  *registry
	relay        *relay

	stopWorkers context.CancelFunc
	workers     sync.WaitGroup

	operationMutex sync.Mutex
	isClosing      bool
	operations     sync.WaitGroup
}

// NewServer starts the background work, which runs until Close. Redis need not be reachable.
func NewServer(dependencies Dependencies) (*Server, error) {
	server := &Server{dependencies: dependencies, connections: newRegistry(dependencies.Clock)}
	var err error
	if server.relay, err = newRelay(dependencies.Config, dependencies.Logger, server.connections); err != nil {
		return nil, err
	}

	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetMaxHttpBufferSize(maxFrameBytes)
	// Without CORS the library accepts only an Origin equal to Host; checkOrigin decides instead.
	options.SetCors(&types.Cors{Origin: "*"})
	options.SetAllowRequest(server.checkOrigin)
	server.socketServer = socket.NewServer(nil, options)
	server.socketServer.Use(server.handleHandshake)
	server.Handler = server.socketServer.ServeHandler(nil)

	ctx, stopWorkers := context.WithCancel(context.Background())
	server.stopWorkers = stopWorkers
	server.workers.Go(func() { server.closeExpiredConnections(ctx) })
	server.relay.start(ctx, &server.workers)
	return server, nil
}

// Publish delivers committed events. It waits for neither Redis nor a socket.
func (s *Server) Publish(events []event.Event) {
	encodedEvents := make([]encodedEvent, 0, len(events))
	for _, published := range events {
		payload, err := json.Marshal(published.Payload)
		if err != nil {
			s.dependencies.Logger.Error("encode event payload", "event", published.Name, "error", err)
			continue
		}
		encodedEvents = append(encodedEvents, encodedEvent{PartnerID: published.PartnerID, Name: published.Name, Payload: payload})
	}
	s.connections.deliverEvents(encodedEvents)
	s.relay.enqueueEvents(encodedEvents)
}

// Close finishes the client events in flight, closes every socket and sends the queued events to Redis.
func (s *Server) Close() error {
	s.operationMutex.Lock()
	s.isClosing = true
	s.operationMutex.Unlock()
	s.operations.Wait()

	s.socketServer.Close(nil)
	s.stopWorkers()
	s.workers.Wait()
	if err := s.relay.client.Close(); err != nil {
		return fmt.Errorf("close Redis client: %w", err)
	}
	return nil
}

func (s *Server) closeExpiredConnections(ctx context.Context) {
	ticker := time.NewTicker(expiryCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			s.connections.closeExpired()
		}
	}
}
