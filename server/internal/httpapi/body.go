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

// getMaxBytes returns the body's declared size, or the route's limit for a chunked body.
func (limit bodyLimit) getMaxBytes(c *fiber.Ctx) int {
	if contentLength := c.Request().Header.ContentLength(); contentLength != chunkedContentLength {
		return contentLength
	}
	return int(limit)
}

// readBody reads the request's body stream. c.Body and c.BodyRaw would read it with no limit.
func (limit bodyLimit) readBody(c *fiber.Ctx) ([]byte, error) {
	request := c.Request()
	if !request.IsBodyStream() {
		return nil, nil
	}
	// With bytes.MinRead to spare, ReadFrom does not reallocate the buffer.
	body := bytes.NewBuffer(make([]byte, 0, limit.getMaxBytes(c)+1+bytes.MinRead))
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
func (limit bodyLimit) limitTotalBytes(maxTotalBytes int) fiber.Handler {
	reservedBytes := semaphore.NewWeighted(int64(maxTotalBytes))
	return func(c *fiber.Ctx) error {
		bodyBytes := int64(limit.getMaxBytes(c))
		if !reservedBytes.TryAcquire(bodyBytes) {
			return errBufferFull
		}
		defer reservedBytes.Release(bodyBytes)
		return c.Next()
	}
}
