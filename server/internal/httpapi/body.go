package httpapi

import (
	"bytes"
	"errors"
	"io"
	"os"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/semaphore"

	"dateward/server/internal/config"
)

// bodyLimit is the maximum size of a route's request body, in bytes.
type bodyLimit int

// Each limit fits the route's largest valid request with its text in \u escapes.
const (
	coachBodyLimit     bodyLimit = 160 << 10
	profileBodyLimit   bodyLimit = config.MaxReviewBodyMiB << 20
	benchmarkBodyLimit bodyLimit = 4 << 10
)

// chunkedContentLength is fasthttp's ContentLength for a body of unknown size.
const chunkedContentLength = -1

// checkHeaders rejects a request before its body is read. An encoded body's decoded size has no bound.
func (limit bodyLimit) checkHeaders(c *fiber.Ctx) error {
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return errContentEncoding
	}
	if c.Request().Header.ContentLength() > int(limit) {
		return newBodyTooLargeError(limit)
	}
	return c.Next()
}

// readBody reads the request's body stream. c.Body and c.BodyRaw would read it with no limit.
func (limit bodyLimit) readBody(c *fiber.Ctx) ([]byte, error) {
	request := c.Request()
	if !request.IsBodyStream() {
		return nil, nil
	}
	// With bytes.MinRead to spare, ReadFrom does not reallocate the buffer.
	body := bytes.NewBuffer(make([]byte, 0, request.Header.ContentLength()+bytes.MinRead))
	_, err := body.ReadFrom(io.LimitReader(request.BodyStream(), int64(limit)+1))
	switch {
	case errors.Is(err, os.ErrDeadlineExceeded):
		return nil, fiber.ErrRequestTimeout
	case err != nil, body.Len() < request.Header.ContentLength():
		return nil, errIncompleteBody
	case body.Len() > int(limit):
		return nil, newBodyTooLargeError(limit)
	default:
		return body.Bytes(), request.CloseBodyStream()
	}
}

// limitTotalBytes bounds the sum of the body sizes of a route's running requests.
// A chunked body counts as the route's limit.
func (limit bodyLimit) limitTotalBytes(maxTotalBytes int) fiber.Handler {
	reservedBytes := semaphore.NewWeighted(int64(maxTotalBytes))
	return func(c *fiber.Ctx) error {
		bodyBytes := int64(c.Request().Header.ContentLength())
		if bodyBytes == chunkedContentLength {
			bodyBytes = int64(limit)
		}
		if !reservedBytes.TryAcquire(bodyBytes) {
			return errBufferFull
		}
		defer reservedBytes.Release(bodyBytes)
		return c.Next()
	}
}
