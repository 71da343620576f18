// Package coach gives the next move in a conversation: an angle, never a script.
package coach

import (
	"context"
	"fmt"
	"log/slog"

	"dateward/server/api"
	"dateward/server/internal/guard"
	"dateward/server/internal/llm"
	"dateward/server/internal/plaintext"
)

// Coach asks the model for advice and withholds an answer that holds a script.
type Coach struct {
	model  llm.Completer
	logger *slog.Logger
}

// New returns a Coach that asks model.
func New(model llm.Completer, logger *slog.Logger) *Coach {
	return &Coach{model: model, logger: logger}
}

// AnswerQuestion returns a plain-text answer to a request from ParseRequest, or a refusal.
func (c *Coach) AnswerQuestion(ctx context.Context, request api.CoachRequest) (api.CoachResponse, error) {
	prompt, err := BuildPrompt(request)
	if err != nil {
		return api.CoachResponse{}, err
	}
	output, err := c.model.Complete(ctx, prompt)
	if err != nil {
		return api.CoachResponse{}, err
	}
	if rule, found := guard.DetectScript(output, request.Conversation+"\n"+request.Question); found {
		c.logger.InfoContext(ctx, "coach answer refused", "rule", rule)
		return api.CoachResponse{Refused: new(true)}, nil
	}
	answer := plaintext.StripMarkdown(output)
	if answer == "" {
		return api.CoachResponse{}, fmt.Errorf("%w: the answer has no text", llm.ErrFailed)
	}
	return api.CoachResponse{Answer: &answer}, nil
}
