package httpapi

import (
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/semaphore"

	"dateward/server/api"
	"dateward/server/internal/coach"
	"dateward/server/internal/entitlement"
	"dateward/server/internal/profile"
	"dateward/server/internal/stagecounts"
)

// Parsing a review briefly takes about four times its body's size in memory.
const maxConcurrentReviewParses = 2

// subjectKey is the key of the verified token's subject in fiber.Ctx.Locals.
type subjectKey struct{}

// The handlers pass on c.UserContext, not c.Context: shutdown cancels the latter,
// which would abort the requests that it is waiting for.
type handlers struct {
	Services

	activeReviewParses *semaphore.Weighted
}

func newHandlers(services Services) handlers {
	return handlers{Services: services, activeReviewParses: semaphore.NewWeighted(maxConcurrentReviewParses)}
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

// runAIRequest is called after validation, so an invalid request does not count toward the rate limit.
func (h handlers) runAIRequest(c *fiber.Ctx, respond func() error) error {
	return h.AILimiter.RunRequest(c.UserContext(), c.Locals(subjectKey{}).(string), respond)
}

func (h handlers) askCoach(c *fiber.Ctx) error {
	body, err := coachBodyLimit.readBody(c)
	if err != nil {
		return err
	}
	request, err := coach.ParseRequest(body)
	if err != nil {
		return err
	}
	return h.runAIRequest(c, func() error {
		result, err := h.Coach.AnswerQuestion(c.UserContext(), request)
		if err != nil {
			return err
		}
		if result.Answer == nil {
			return c.JSON(api.CoachRefusal{Refused: true})
		}
		return c.JSON(result.Answer)
	})
}

func (h handlers) reviewProfile(c *fiber.Ctx) error {
	request, err := h.readProfileRequest(c)
	if err != nil {
		return err
	}
	return h.runAIRequest(c, func() error {
		review, err := h.Reviewer.ReviewProfile(c.UserContext(), request)
		if err != nil {
			return err
		}
		return c.JSON(review)
	})
}

func (h handlers) readProfileRequest(c *fiber.Ctx) (api.ProfileRequest, error) {
	body, err := profileBodyLimit.readBody(c)
	if err != nil {
		return api.ProfileRequest{}, err
	}
	if err := h.activeReviewParses.Acquire(c.UserContext(), 1); err != nil {
		return api.ProfileRequest{}, err
	}
	defer h.activeReviewParses.Release(1)
	return profile.ParseRequest(body)
}

func (h handlers) uploadBenchmark(c *fiber.Ctx) error {
	body, err := benchmarkBodyLimit.readBody(c)
	if err != nil {
		return err
	}
	upload, err := stagecounts.ParseUpload(body, time.Now())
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
