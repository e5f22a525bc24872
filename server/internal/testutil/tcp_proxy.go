package testutil

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// TCPProxy is a loopback proxy that a test puts in front of Redis, PostgreSQL or SMTP to simulate an outage.
type TCPProxy struct {
	// URL is the target's URL with the proxy's address.
	URL string

	t             testing.TB
	targetAddress string
	mutex         sync.Mutex
	isDisabled    bool
	connections   []net.Conn
	pauseMutex    sync.RWMutex
}

// NewTCPProxy forwards to the host and port of targetURL until the test ends.
func NewTCPProxy(t testing.TB, targetURL string) *TCPProxy {
	t.Helper()
	parsedURL, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &TCPProxy{t: t, targetAddress: parsedURL.Host}
	parsedURL.Host = listener.Addr().String()
	proxy.URL = parsedURL.String()

	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client)
		}
	}()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Disable()
	})
	return proxy
}

// Disable closes the open connections, and each new one until Enable.
func (p *TCPProxy) Disable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisabled = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Enable forwards new connections again.
func (p *TCPProxy) Enable() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisabled = false
}

// Pause keeps the connections open and accepts new ones, but forwards nothing until resume is called.
func (p *TCPProxy) Pause() (resume func()) {
	p.pauseMutex.Lock()
	resume = sync.OnceFunc(p.pauseMutex.Unlock)
	p.t.Cleanup(resume)
	return resume
}

func (p *TCPProxy) forwardConnection(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisabled {
		_ = client.Close()
		return
	}
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go p.copyAndClose(client, target)
	go p.copyAndClose(target, client)
}

func (p *TCPProxy) copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, pausableReader{source: source, pauseMutex: &p.pauseMutex})
	_ = destination.Close()
}

type pausableReader struct {
	source     io.Reader
	pauseMutex *sync.RWMutex
}

func (r pausableReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	r.pauseMutex.RLock()
	defer r.pauseMutex.RUnlock()
	return byteCount, err
}
