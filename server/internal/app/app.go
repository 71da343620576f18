// Package app wires the server together. The production binary and the dev entry both run it.
package app

import (
	"context"
	"fmt"
	"io"
	"log"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"

	"dateward/server/internal/coach"
	"dateward/server/internal/config"
	"dateward/server/internal/database"
	"dateward/server/internal/entitlement"
	"dateward/server/internal/httpapi"
	"dateward/server/internal/llm"
	"dateward/server/internal/profile"
	"dateward/server/internal/ratelimit"
	"dateward/server/internal/stagecounts"
)

const (
	purgeInterval = 10 * time.Minute

	// Shutdown waits this much longer than the model timeout, so a running call can finish.
	shutdownMargin = 5 * time.Second
)

// App is the API with its database connection.
type App struct {
	// Router accepts further routes until Serve is called.
	Router *fiber.App

	services        httpapi.Services
	shutdownTimeout time.Duration
}

// New connects to the database, migrates it and builds the API. It disables the process's default logger.
// The caller must call Close.
func New(ctx context.Context, cfg config.Config, logger *slog.Logger, middleware ...fiber.Handler) (*App, error) {
	// net/http prints the bytes that a provider sends past its Content-Length through the default logger.
	log.SetOutput(io.Discard)

	db, err := database.Open(ctx, cfg.Database)
	if err != nil {
		return nil, fmt.Errorf("open the database at DATABASE_URL: %w", err)
	}
	model := llm.NewClient(cfg.LLM)
	services := httpapi.Services{
		Logger:      logger,
		Database:    db,
		Verifier:    entitlement.NewVerifier(cfg.Entitlement),
		AILimiter:   ratelimit.NewLimiter(db, cfg.AIRequestsPerHour, time.Now, llm.IsOutage),
		Coach:       coach.New(model, logger),
		Reviewer:    profile.NewReviewer(model, logger),
		StageCounts: stagecounts.NewStore(db),
	}
	return &App{
		Router:          httpapi.NewRouter(cfg.HTTP, services, middleware...),
		services:        services,
		shutdownTimeout: cfg.LLM.Timeout + shutdownMargin,
	}, nil
}

// Serve handles requests on a TCP listener and purges expired rate limit counts until ctx is cancelled.
// It then stops accepting connections and waits for the running requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	a.purgeRateLimits(ctx)
	serveResult := make(chan error, 1)
	go func() { serveResult <- a.Router.Listener(gracefulListener{Listener: listener, serveCtx: ctx}) }()

	purgeTicks := time.Tick(purgeInterval)
	for {
		select {
		case <-purgeTicks:
			a.purgeRateLimits(ctx)
		case err := <-serveResult:
			return err
		case <-ctx.Done():
			return a.Router.ShutdownWithTimeout(a.shutdownTimeout)
		}
	}
}

// purgeRateLimits only logs a failure, because the next purge deletes the same rows.
func (a *App) purgeRateLimits(ctx context.Context) {
	if err := a.services.AILimiter.PurgeExpired(ctx); err != nil {
		a.services.Logger.ErrorContext(ctx, "rate limit purge failed", "error", err.Error())
	}
}

// Close closes the database connections.
func (a *App) Close() error {
	return a.services.Database.Close()
}
