// Package coach answers a question about a conversation with the next move, and never with a script.
package coach

import (
	"context"
	"log/slog"

	"dateward/server/api"
	"dateward/server/internal/guard"
	"dateward/server/internal/llm"
)

// Coach requests an answer from the model, and serves it only after the output check.
type Coach struct {
	model  *llm.Client
	logger *slog.Logger
}

// Result is an answer or a refusal.
type Result struct {
	// Answer is nil for a refusal.
	Answer *api.CoachAnswer
	// RefusedText is the answer that had a violation. Only the evaluation command reads it.
	RefusedText string
}

// New returns a Coach that calls model.
func New(model *llm.Client, logger *slog.Logger) *Coach {
	return &Coach{model: model, logger: logger}
}

// AnswerQuestion answers a request from ParseRequest. A safety move ends in neither a refusal
// nor an error: when its text cannot be served, fixed text replaces it.
func (c *Coach) AnswerQuestion(ctx context.Context, request api.CoachRequest) (Result, error) {
	prompt, err := BuildPrompt(request)
	if err != nil {
		return Result{}, err
	}
	session, err := c.model.OpenSession()
	if err != nil {
		return Result{}, err
	}
	defer session.Close()

	var result Result
	output, err := session.Complete(ctx, prompt)
	if err == nil {
		result, err = c.checkOutput(ctx, session, output, request)
	}
	if result.Answer != nil {
		return result, nil
	}
	if fallback := findSafetyFallback(output); fallback != nil {
		// The move type is not logged: get_help says something about the user's health.
		c.logger.WarnContext(ctx, "coach answer replaced by fixed text", "error", err)
		return Result{Answer: fallback}, nil
	}
	return result, err
}

func (c *Coach) checkOutput(
	ctx context.Context, session *llm.Session, output string, request api.CoachRequest,
) (Result, error) {
	answer, err := parseAnswer(output, request.FunnelSummary)
	if err != nil {
		return Result{}, err
	}
	texts := []string{answer.Answer}
	if answer.FunnelNote != nil {
		texts = append(texts, *answer.FunnelNote)
	}
	violations, err := guard.CheckCoachTexts(ctx, session, texts, buildInput(request).JoinUserText())
	if err != nil {
		return Result{}, err
	}
	if len(violations) > 0 {
		c.logger.InfoContext(ctx, "coach answer flagged", "type", violations[0].Type)
		return Result{RefusedText: answer.Answer}, nil
	}
	return Result{Answer: &answer}, nil
}
