package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"
	"github.com/valyala/fasthttp"

	"dateward/server/api"
)

// wrapServerHandlers applies what every response needs. Middleware cannot: Fiber runs none
// for an unknown method, or for a request that is not valid HTTP.
func wrapServerHandlers(server *fasthttp.Server) {
	handleRequest, handleError := server.Handler, server.ErrorHandler
	server.Handler = func(ctx *fasthttp.RequestCtx) {
		handleRequest(ctx)
		finalizeResponse(ctx)
	}
	server.ErrorHandler = func(ctx *fasthttp.RequestCtx, err error) {
		handleError(ctx, err)
		finalizeResponse(ctx)
	}
}

func finalizeResponse(ctx *fasthttp.RequestCtx) {
	ctx.Response.Header.Set(fiber.HeaderCacheControl, "no-store")
	// fasthttp would parse the rest of an unread body as the connection's next request.
	if ctx.Request.IsBodyStream() && ctx.Request.Header.ContentLength() != 0 {
		ctx.SetConnectionClose()
	}
}

// logRequests writes one line for each request. It logs the route's pattern instead of the
// URL, and no header, body or address, so no client-controlled value reaches the log.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()

		fields := []any{"method", c.Method(), "route", c.Route().Path, "duration_ms", time.Since(startedAt).Milliseconds()}
		if err == nil {
			logger.Info("request", append(fields, "status", c.Response().StatusCode())...)
			return nil
		}
		mapped := mapError(err)
		fields = append(fields, "status", mapped.status, "code", mapped.code)
		if mapped.status >= fiber.StatusInternalServerError {
			logger.Error("request", append(fields, "error", err.Error())...)
		} else {
			logger.Info("request", fields...)
		}
		return err
	}
}

// recoverPanics reports a panic's type and stack. Fiber's own middleware reports
// the panic's value, which can hold a user's text.
func recoverPanics(c *fiber.Ctx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic of type %T\n%s", value, debug.Stack())
		}
	}()
	return c.Next()
}

// limitUploadRate counts in memory, so that no client address is stored.
// Fiber's limiter sets Retry-After.
func limitUploadRate(uploadsPerMinute int) fiber.Handler {
	message := fmt.Sprintf("an address may send at most %d uploads a minute", uploadsPerMinute)
	return limiter.New(limiter.Config{
		Max:        uploadsPerMinute,
		Expiration: time.Minute,
		LimitReached: func(*fiber.Ctx) error {
			return &statusError{fiber.StatusTooManyRequests, api.ErrorCodeRateLimited, message}
		},
	})
}
