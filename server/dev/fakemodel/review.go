package fakemodel

import (
	"fmt"
	"strings"

	"dateward/server/api"
)

var photoReviews = []struct {
	score int
	fix   string
}{
	{81, "Soft window light, a clean background and a real smile. Lead with this one."},
	{38, "The sun is behind you, so your face is in shadow. Turn toward the light and reshoot."},
	{54, "Nobody can tell which of the four people is you. Crop in, or move it to the end."},
	{72, "The activity gives people something to ask about. Straighten the horizon and keep it."},
	{24, "A bathroom mirror signals no effort. Drop it, and have a friend take one outdoors."},
	{47, "The view is good, but you are a speck in it. Crop to the waist up."},
}

// buildReview reads what was submitted from the wording of instructions.
// The fake's tests fail when that wording changes.
func buildReview(instructions string) api.ProfileResponse {
	review := api.ProfileResponse{PhotoScores: []int{}, Fixes: []api.ProfileFix{}}
	if strings.Contains(instructions, "He sent a bio.") {
		review.BioScore = new(42)
		review.SuggestedBio = new("Slow cyclist, ambitious cook, nine attempts into one dumpling recipe. " +
			"Taking suggestions for the tenth.")
		review.Fixes = append(review.Fixes,
			api.ProfileFix{Text: "Swap the list of hobbies for one real detail."},
			api.ProfileFix{Text: "End on something that is easy to answer."},
		)
	}
	for index, photo := range photoReviews[:readPhotoCount(instructions)] {
		review.PhotoScores = append(review.PhotoScores, photo.score)
		review.Fixes = append(review.Fixes, api.ProfileFix{Text: photo.fix, PhotoIndex: &index})
	}
	return review
}

func readPhotoCount(instructions string) int {
	for photoCount := len(photoReviews); photoCount > 0; photoCount-- {
		if strings.Contains(instructions, fmt.Sprintf("Number of photos: %d.", photoCount)) {
			return photoCount
		}
	}
	return 0
}
