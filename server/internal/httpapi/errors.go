package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"dateward/server/api"
	"dateward/server/internal/database"
	"dateward/server/internal/entitlement"
	"dateward/server/internal/llm"
	"dateward/server/internal/ratelimit"
	"dateward/server/internal/validation"
)

// statusError is an error as the client receives it.
type statusError struct {
	status  int
	code    api.ErrorCode
	message string
}

func (e *statusError) Error() string {
	return e.message
}

var (
	errContentEncoding = &statusError{
		fiber.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedEncoding, "Content-Encoding: must not be set",
	}
	errIncompleteBody = &statusError{
		fiber.StatusBadRequest, api.ErrorCodeInvalidRequest, "body: must match its Content-Length or chunk sizes",
	}
	errBufferFull = &statusError{
		fiber.StatusServiceUnavailable, api.ErrorCodeServerBusy, "the buffer for request bodies is full",
	}
)

func newBodyTooLargeError(limit bodyLimit) *statusError {
	message := fmt.Sprintf("body: must be at most %d bytes", limit)
	return &statusError{fiber.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge, message}
}

// The client receives a sentinel's own text, without the cause that it wraps.
var sentinelStatuses = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{entitlement.ErrInvalidToken, fiber.StatusUnauthorized, api.ErrorCodeInvalidToken},
	{entitlement.ErrNotPro, fiber.StatusForbidden, api.ErrorCodeProRequired},
	{llm.ErrFailed, fiber.StatusBadGateway, api.ErrorCodeModelFailed},
	{llm.ErrBusy, fiber.StatusServiceUnavailable, api.ErrorCodeModelBusy},
	{llm.ErrTimeout, fiber.StatusGatewayTimeout, api.ErrorCodeModelTimeout},
	{database.ErrUnavailable, fiber.StatusServiceUnavailable, api.ErrorCodeDatabaseUnavailable},
}

func mapError(err error) *statusError {
	for _, entry := range sentinelStatuses {
		if errors.Is(err, entry.sentinel) {
			return &statusError{entry.status, entry.code, entry.sentinel.Error()}
		}
	}
	if mapped, ok := errors.AsType[*statusError](err); ok {
		return mapped
	}
	if invalid, ok := errors.AsType[*validation.Error](err); ok {
		return &statusError{fiber.StatusBadRequest, api.ErrorCodeInvalidRequest, invalid.Error()}
	}
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		return &statusError{fiber.StatusTooManyRequests, api.ErrorCodeRateLimited, exceeded.Error()}
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return mapFiberStatus(fiberError.Code)
	}
	return &statusError{fiber.StatusInternalServerError, api.ErrorCodeInternalError, "internal server error"}
}

// mapFiberStatus replaces Fiber's own messages, which quote the request.
func mapFiberStatus(status int) *statusError {
	if status == fiber.StatusNotFound || status == fiber.StatusMethodNotAllowed {
		return &statusError{status, api.ErrorCodeNotFound, "no route has this method and path"}
	}
	return &statusError{status, api.ErrorCodeInvalidRequest, http.StatusText(status)}
}

func sendError(c *fiber.Ctx, err error) error {
	if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
	}
	if errors.Is(err, entitlement.ErrInvalidToken) {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	mapped := mapError(err)
	return c.Status(mapped.status).JSON(api.Error{Code: mapped.code, Message: mapped.message})
}
