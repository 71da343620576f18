package llm

import (
	"context"
	"io"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestTransportClosesAnHTTP2ConnectionThatAnswersNoPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		transport := newTransport(1)
		transport.Protocols = new(http.Protocols)
		transport.Protocols.SetUnencryptedHTTP2(true)
		transport.DialContext = func(context.Context, string, string) (net.Conn, error) {
			connection, unresponsivePeer := net.Pipe()
			go func() { _, _ = io.Copy(io.Discard, unresponsivePeer) }()
			return connection, nil
		}
		client := http.Client{Transport: transport, Timeout: time.Minute}

		_, err := client.Get("http://localhost/") //nolint:bodyclose // A failed request has no body.

		assert.ErrorContains(t, err, "connection lost")
	})
}
