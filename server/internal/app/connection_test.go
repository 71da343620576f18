package app_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

const healthRequest = "GET /healthz HTTP/1.1\r\nHost: api\r\n\r\n"

// rawConnection sends requests that net/http's client cannot, such as partial ones.
type rawConnection struct {
	writer io.Writer
	reader *bufio.Reader
}

func (s *testServer) openConnection(t *testing.T) rawConnection {
	t.Helper()
	connection, err := net.Dial("tcp", strings.TrimPrefix(s.url, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	return rawConnection{writer: connection, reader: bufio.NewReader(connection)}
}

// sendRaw writes all of data before it reads the response.
func (c rawConnection) sendRaw(t *testing.T, data string) response {
	t.Helper()
	_, err := io.WriteString(c.writer, data)
	require.NoError(t, err)
	received, err := http.ReadResponse(c.reader, nil)
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	return response{status: received.StatusCode, header: received.Header, body: body}
}

func formatPostHeaders(path, token string, contentLength int) string {
	const format = "POST %s HTTP/1.1\r\nHost: api\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n"
	return fmt.Sprintf(format, path, token, contentLength)
}

func formatChunkedPost(path, token, body string) string {
	const format = "POST %s HTTP/1.1\r\nHost: api\r\nAuthorization: Bearer %s\r\nTransfer-Encoding: chunked\r\n\r\n"
	return fmt.Sprintf(format+"%x\r\n%s\r\n0\r\n\r\n", path, token, len(body), body)
}
