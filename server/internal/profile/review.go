package profile

import (
	"errors"
	"fmt"

	"dateward/server/api"
	"dateward/server/internal/plaintext"
	"dateward/server/internal/validation"
)

// parseReview reads the model's output as a plain-text review of exactly what was submitted.
func parseReview(output string, submitted submission) (api.ProfileResponse, error) {
	draft, err := validation.DecodeJSON[api.ProfileResponse]([]byte(output))
	if err != nil {
		return api.ProfileResponse{}, err
	}
	if len(draft.PhotoScores) != submitted.PhotoCount {
		return api.ProfileResponse{}, fmt.Errorf("photoScores has %d items for %d photos",
			len(draft.PhotoScores), submitted.PhotoCount)
	}
	fixes, err := parseFixes(draft.Fixes, submitted)
	if err != nil {
		return api.ProfileResponse{}, err
	}
	review := api.ProfileResponse{PhotoScores: draft.PhotoScores, Fixes: fixes}
	if !submitted.HasBio {
		return review, nil
	}

	if draft.BioScore == nil || draft.SuggestedBio == nil {
		return api.ProfileResponse{}, errors.New("bioScore or suggestedBio is null for a submitted bio")
	}
	suggestedBio := plaintext.StripMarkdown(*draft.SuggestedBio)
	if suggestedBio == "" {
		return api.ProfileResponse{}, errors.New("suggestedBio is blank for a submitted bio")
	}
	review.BioScore, review.SuggestedBio = draft.BioScore, &suggestedBio
	return review, nil
}

// parseFixes omits blank fixes, and fixes for a bio that was not submitted.
func parseFixes(drafts []api.ProfileFix, submitted submission) ([]api.ProfileFix, error) {
	var fixes []api.ProfileFix
	for _, fix := range drafts {
		isPhotoFix := fix.PhotoIndex != nil
		if isPhotoFix && *fix.PhotoIndex >= submitted.PhotoCount {
			return nil, fmt.Errorf("photoIndex is %d for %d photos", *fix.PhotoIndex, submitted.PhotoCount)
		}
		fix.Text = plaintext.StripMarkdown(fix.Text)
		if fix.Text != "" && (isPhotoFix || submitted.HasBio) {
			fixes = append(fixes, fix)
		}
	}
	return fixes, nil
}
