package app

import (
	"context"
	"io"
	"net"
	"time"
)

// lingerTimeout is how long a client may keep sending a rejected body. It equals the app's timeout.
const lingerTimeout = 15 * time.Second

// gracefulListener wraps a TCP listener, and accepts a gracefulConnection.
type gracefulListener struct {
	net.Listener

	serveCtx context.Context // Cancelled when shutdown starts.
}

// gracefulConnection corrects two ways in which fasthttp closes connections:
//   - Its shutdown waits for a connection that has never sent a byte.
//   - It closes a socket that has unread input, and the resulting TCP reset can discard the response.
type gracefulConnection struct {
	*net.TCPConn

	serveCtx            context.Context
	stopCloseOnShutdown func() bool
}

func (l gracefulListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		return nil, err
	}
	return &gracefulConnection{
		TCPConn:             connection.(*net.TCPConn),
		serveCtx:            l.serveCtx,
		stopCloseOnShutdown: context.AfterFunc(l.serveCtx, func() { connection.Close() }),
	}, nil
}

// Read leaves the connection's shutdown to fasthttp once the first read has returned.
func (c *gracefulConnection) Read(buffer []byte) (int, error) {
	defer c.stopCloseOnShutdown()
	return c.TCPConn.Read(buffer)
}

// Close first discards input until the client closes its side, except during shutdown.
func (c *gracefulConnection) Close() error {
	if c.serveCtx.Err() == nil {
		// An error here means that the client has disconnected or that lingerTimeout has passed.
		_ = c.CloseWrite()
		_ = c.SetReadDeadline(time.Now().Add(lingerTimeout))
		_, _ = io.Copy(io.Discard, c.TCPConn)
	}
	return c.TCPConn.Close()
}
