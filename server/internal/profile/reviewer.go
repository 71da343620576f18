// Package profile reviews the craft of a dating profile's bio and photos, with no appearance rating.
package profile

import (
	"context"
	"log/slog"

	"dateward/server/api"
	"dateward/server/internal/guard"
	"dateward/server/internal/llm"
)

// Reviewer requests a review from the model, and removes the texts that the output check flags.
type Reviewer struct {
	model  *llm.Client
	logger *slog.Logger
}

// submission records which parts of a profile were sent. The review must cover exactly these.
type submission struct {
	HasBio     bool
	PhotoCount int
}

// NewReviewer returns a Reviewer that calls model.
func NewReviewer(model *llm.Client, logger *slog.Logger) *Reviewer {
	return &Reviewer{model: model, logger: logger}
}

// ReviewProfile returns the review of a request from ParseRequest.
func (r *Reviewer) ReviewProfile(ctx context.Context, request api.ProfileRequest) (api.ProfileResponse, error) {
	submitted := submission{HasBio: request.Bio != "", PhotoCount: len(request.Photos)}
	prompt, err := buildPrompt(request, submitted)
	if err != nil {
		return api.ProfileResponse{}, err
	}
	session, err := r.model.OpenSession()
	if err != nil {
		return api.ProfileResponse{}, err
	}
	defer session.Close()

	output, err := session.Complete(ctx, prompt)
	if err != nil {
		return api.ProfileResponse{}, err
	}
	review, err := parseReview(output, submitted)
	if err != nil {
		return api.ProfileResponse{}, Schema.NewError(err.Error())
	}
	violations, err := guard.CheckReviewTexts(ctx, session, listTexts(review))
	if err != nil {
		return api.ProfileResponse{}, err
	}
	for _, violation := range violations {
		r.logger.InfoContext(ctx, "review text flagged", "type", violation.Type)
	}
	return removeFlaggedTexts(review, violations), nil
}

// listTexts returns the fixes in order, then the suggested bio.
func listTexts(review api.ProfileResponse) []string {
	var texts []string
	for _, fix := range review.Fixes {
		texts = append(texts, fix.Text)
	}
	if review.SuggestedBio != nil {
		texts = append(texts, *review.SuggestedBio)
	}
	return texts
}

// removeFlaggedTexts takes violations whose indexes refer to listTexts(review).
func removeFlaggedTexts(review api.ProfileResponse, violations []guard.Violation) api.ProfileResponse {
	bioIndex := len(review.Fixes)
	isFlagged := map[int]bool{}
	for _, violation := range violations {
		isFlagged[violation.Index] = true
		// The suggested bio is meant to be copied, so it cannot be a script.
		if violation.Index == bioIndex && violation.Type != guard.Script {
			review.SuggestedBio = nil
		}
	}
	keptFixes := []api.ProfileFix{}
	for index, fix := range review.Fixes {
		if !isFlagged[index] {
			keptFixes = append(keptFixes, fix)
		}
	}
	review.Fixes = keptFixes
	return review
}
