package httpapi

import (
	"strings"

	"github.com/gofiber/fiber/v2"

	"dateward/server/api"
	"dateward/server/internal/coach"
	"dateward/server/internal/entitlement"
	"dateward/server/internal/profile"
	"dateward/server/internal/stagecounts"
)

// subjectKey is the key of the verified token's subject in fiber.Ctx.Locals.
type subjectKey struct{}

// The handlers pass on c.UserContext, not c.Context: shutdown cancels the latter,
// which would abort the requests that it is waiting for.
type handlers struct {
	Services
}

func (h handlers) requirePro(c *fiber.Ctx) error {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return entitlement.ErrInvalidToken
	}
	subject, err := h.Verifier.VerifyPro(strings.TrimSpace(token))
	if err != nil {
		return err
	}
	c.Locals(subjectKey{}, subject)
	return c.Next()
}

// countAIRequest runs after validation, so an invalid request does not use up the limit.
func (h handlers) countAIRequest(c *fiber.Ctx) error {
	return h.AILimiter.CountRequest(c.UserContext(), c.Locals(subjectKey{}).(string))
}

func (h handlers) askCoach(c *fiber.Ctx) error {
	request, err := coach.ParseRequest(c.BodyRaw())
	if err != nil {
		return err
	}
	if err := h.countAIRequest(c); err != nil {
		return err
	}
	result, err := h.Coach.AnswerQuestion(c.UserContext(), request)
	if err != nil {
		return err
	}
	if result.Answer == nil {
		return c.JSON(api.CoachRefusal{Refused: true})
	}
	return c.JSON(result.Answer)
}

func (h handlers) reviewProfile(c *fiber.Ctx) error {
	request, err := profile.ParseRequest(c.BodyRaw())
	// The connection would otherwise hold this copy of the photos until it closes.
	c.Request().ReleaseBody(0)
	if err != nil {
		return err
	}
	if err := h.countAIRequest(c); err != nil {
		return err
	}
	response, err := h.Reviewer.ReviewProfile(c.UserContext(), request)
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func (h handlers) uploadBenchmark(c *fiber.Ctx) error {
	upload, err := stagecounts.ParseUpload(c.BodyRaw())
	if err != nil {
		return err
	}
	if err := h.StageCounts.SaveUpload(c.UserContext(), upload); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) checkHealth(c *fiber.Ctx) error {
	if err := h.Database.Ping(c.UserContext()); err != nil {
		return err
	}
	return c.JSON(api.Health{Status: api.HealthStatusOk})
}
