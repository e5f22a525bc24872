package realtime

import (
	"context"
	"errors"
	"net/url"
	"strings"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"daymark/server/internal/auth"
	"daymark/server/internal/openapi"
)

// checkOrigin accepts the API's own host name. React Native derives Origin from the URL that it opens,
// and a TLS proxy may rewrite Host, so PUBLIC_URL counts too and schemes and ports are ignored.
func (s *Server) checkOrigin(request *types.HttpContext) error {
	origin := request.Request().Header.Get("Origin")
	if origin == "" || s.dependencies.AllowCrossOrigin ||
		haveSameHostname(origin, "//"+request.Request().Host) || haveSameHostname(origin, s.dependencies.Config.PublicURL) {
		return nil
	}
	return errors.New("the Origin header matches neither Host nor PUBLIC_URL")
}

func haveSameHostname(firstURL, secondURL string) bool {
	first, firstErr := url.Parse(firstURL)
	second, secondErr := url.Parse(secondURL)
	return firstErr == nil && secondErr == nil && strings.EqualFold(first.Hostname(), second.Hostname())
}

// handleHandshake refuses with an ErrorCode as the error's message, and a SocketAck as its data.
func (s *Server) handleHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	if code := s.runOperation("handshake", func(ctx context.Context) error { return s.acceptSocket(ctx, client) }); code != nil {
		next(socket.NewExtendedError(string(*code), openapi.SocketAck{Code: code}))
		return
	}
	next(nil)
	waitUntilConnected(client)
}

// waitUntilConnected blocks the transport's read loop until the library has registered client, which it does on
// another goroutine and after it has sent its reply. An event read before then would close the transport, and a
// second CONNECT packet would create a second socket.
func waitUntilConnected(client *socket.Socket) {
	connected := make(chan struct{})
	client.Enqueue(func() { close(connected) })
	select {
	case <-connected:
	case <-time.After(operationTimeout):
		// The queue of a socket that has closed runs no further task.
	}
}

// acceptSocket registers client before it learns that it is connected, so that no event falls between
// its refetch and its first delivery.
func (s *Server) acceptSocket(ctx context.Context, client *socket.Socket) error {
	accessToken, _ := client.Handshake().Auth["token"].(string)
	identity, err := s.authenticatePartner(ctx, accessToken)
	if err != nil {
		return err
	}
	accepted := &connection{socket: client, identity: identity, accessToken: accessToken}
	s.connections.add(accepted)
	// A revocation published between the first check and the registration has found no socket to close.
	if _, err := s.authenticatePartner(ctx, accessToken); err != nil {
		s.connections.remove(accepted)
		return err
	}
	return s.addListeners(accepted)
}

func (s *Server) authenticatePartner(ctx context.Context, accessToken string) (auth.Identity, error) {
	identity, err := s.dependencies.Auth.Authenticate(ctx, accessToken)
	if err != nil {
		return auth.Identity{}, err
	}
	return identity, identity.RequireActivePartner()
}
