// Package httpapi serves the routes in openapi.yaml.
package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"

	"dateward/server/internal/coach"
	"dateward/server/internal/config"
	"dateward/server/internal/database"
	"dateward/server/internal/entitlement"
	"dateward/server/internal/profile"
	"dateward/server/internal/ratelimit"
	"dateward/server/internal/stagecounts"
)

const (
	readTimeout  = 15 * time.Second
	writeTimeout = 15 * time.Second
	idleTimeout  = 75 * time.Second
)

// Services holds the dependencies of the handlers.
type Services struct {
	Logger      *slog.Logger
	Database    *database.Database
	Verifier    *entitlement.Verifier
	AILimiter   *ratelimit.Limiter
	Coach       *coach.Coach
	Reviewer    *profile.Reviewer
	StageCounts *stagecounts.Store
}

// NewRouter returns the API. The extra middleware runs before every route.
func NewRouter(cfg config.HTTP, services Services, extraMiddleware ...fiber.Handler) *fiber.App {
	router := fiber.New(buildFiberConfig(cfg))
	wrapServerHandlers(router.Server())
	router.Use(logRequests(services.Logger), recoverPanics)
	for _, middleware := range extraMiddleware {
		router.Use(middleware)
	}

	h := newHandlers(services)
	limitReviewBytes := profileBodyLimit.limitTotalBytes(cfg.ReviewBufferMiB << 20)
	router.Post("/ai/coach", h.requirePro, coachBodyLimit.checkHeaders, h.askCoach)
	router.Post("/ai/profile", h.requirePro, profileBodyLimit.checkHeaders, limitReviewBytes, h.reviewProfile)
	router.Post("/benchmarks", limitUploadRate(cfg.UploadsPerMinute), benchmarkBodyLimit.checkHeaders, h.uploadBenchmark)
	router.Get("/healthz", h.checkHealth)
	return router
}

func buildFiberConfig(cfg config.HTTP) fiber.Config {
	var trustedProxies []string
	for _, prefix := range cfg.TrustedProxies {
		trustedProxies = append(trustedProxies, prefix.String())
	}
	return fiber.Config{
		ErrorHandler:                 sendError,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,

		// Without streaming, Fiber buffers the whole body before any middleware runs. With it, Fiber
		// reads at most the first 8 KiB and enforces no limit, so each route needs a bodyLimit.
		StreamRequestBody: true,

		// Without the proxy check, any client could spoof its address with ProxyHeader.
		EnableTrustedProxyCheck: true,
		TrustedProxies:          trustedProxies,
		ProxyHeader:             cfg.ClientIPHeader,
		EnableIPValidation:      true,
	}
}
