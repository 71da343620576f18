package main

import (
	"encoding/json"
	"regexp"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"dateward/server/dev/devtoken"
	"dateward/server/dev/fakemodel"
	"dateward/server/internal/validation"
)

const (
	// The default delay is longer than the model timeout, so it ends in status 504.
	defaultDelayMs = 20_000
	maxDelayMs     = 600_000
)

var localOriginPattern = regexp.MustCompile(`^http://(localhost|127\.0\.0\.1)(:\d+)?$`)

func allowLocalOrigins() fiber.Handler {
	return cors.New(cors.Config{
		AllowOriginsFunc: localOriginPattern.MatchString,
		ExposeHeaders:    fiber.HeaderRetryAfter,
	})
}

// devRoutes lets the app's billing fake get tokens, and its dev panel set the fake model's mode.
type devRoutes struct {
	issuer *devtoken.Issuer
	fake   *fakemodel.Model // Nil when a real model is configured.
}

func (r devRoutes) registerRoutes(router fiber.Router) {
	router.Post("/dev/token", r.issueToken)
	router.Get("/dev/model", r.getModelMode)
	router.Put("/dev/model", r.setModelMode)
}

func (r devRoutes) issueToken(c *fiber.Ctx) error {
	var request struct {
		Subject string `json:"subject"`
		IsPro   bool   `json:"isPro"`
	}
	if err := json.Unmarshal(c.BodyRaw(), &request); err != nil || request.Subject == "" {
		return validation.Errorf("body", "must be JSON with a non-empty string subject and a boolean isPro")
	}
	token, err := r.issuer.SignClaims(devtoken.BuildClaims(request.Subject, request.IsPro))
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"token": token})
}

func (r devRoutes) getModelMode(c *fiber.Ctx) error {
	if r.fake == nil {
		return c.JSON(fiber.Map{"isFake": false, "mode": fakemodel.ModeAnswer})
	}
	return c.JSON(fiber.Map{"isFake": true, "mode": r.fake.Behavior().Mode})
}

func (r devRoutes) setModelMode(c *fiber.Ctx) error {
	if r.fake == nil {
		return validation.Errorf("mode", "cannot be set while LLM_BASE_URL names a real model")
	}
	request := struct {
		Mode    fakemodel.Mode `json:"mode"`
		DelayMs int            `json:"delayMs"`
	}{DelayMs: defaultDelayMs}
	if err := json.Unmarshal(c.BodyRaw(), &request); err != nil {
		return validation.Errorf("body", "must be JSON with a string mode and an optional integer delayMs")
	}
	if !slices.Contains(fakemodel.Modes, request.Mode) {
		return validation.Errorf("mode", "must be one of %v", fakemodel.Modes)
	}
	if request.DelayMs < 0 || request.DelayMs > maxDelayMs {
		return validation.Errorf("delayMs", "must be from 0 to %d", maxDelayMs)
	}
	delay := time.Duration(request.DelayMs) * time.Millisecond
	r.fake.SetBehavior(fakemodel.Behavior{Mode: request.Mode, Delay: delay})
	return c.SendStatus(fiber.StatusNoContent)
}
