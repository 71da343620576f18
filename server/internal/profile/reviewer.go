// Package profile reviews a dating profile's bio and photos on craft, never on looks.
package profile

import (
	"context"
	"fmt"
	"log/slog"

	"dateward/server/api"
	"dateward/server/internal/guard"
	"dateward/server/internal/llm"
)

// Reviewer asks the model for a review and drops the fixes that rate appearance.
type Reviewer struct {
	model  llm.Completer
	logger *slog.Logger
}

// submission says which parts of a profile were sent. The review must cover exactly these.
type submission struct {
	HasBio     bool
	PhotoCount int
}

// NewReviewer returns a Reviewer that asks model.
func NewReviewer(model llm.Completer, logger *slog.Logger) *Reviewer {
	return &Reviewer{model: model, logger: logger}
}

// ReviewProfile returns the review of a request from ParseRequest.
func (r *Reviewer) ReviewProfile(ctx context.Context, request api.ProfileRequest) (api.ProfileResponse, error) {
	submitted := submission{HasBio: request.Bio != "", PhotoCount: len(request.Photos)}
	prompt, err := buildPrompt(request, submitted)
	if err != nil {
		return api.ProfileResponse{}, err
	}
	output, err := r.model.Complete(ctx, prompt)
	if err != nil {
		return api.ProfileResponse{}, err
	}
	review, err := parseReview(output, submitted)
	if err != nil {
		// err is not wrapped: a *validation.Error in the chain would blame the request.
		return api.ProfileResponse{}, fmt.Errorf("%w: %s", llm.ErrFailed, err.Error())
	}
	review.Fixes = r.dropAppearanceRatings(ctx, review.Fixes)
	return review, nil
}

func (r *Reviewer) dropAppearanceRatings(ctx context.Context, fixes []api.ProfileFix) []api.ProfileFix {
	keptFixes := []api.ProfileFix{}
	for _, fix := range fixes {
		if rule, found := guard.DetectAppearanceRating(fix.Text); found {
			r.logger.InfoContext(ctx, "profile fix dropped", "rule", rule)
			continue
		}
		keptFixes = append(keptFixes, fix)
	}
	return keptFixes
}
