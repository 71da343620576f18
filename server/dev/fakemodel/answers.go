package fakemodel

import (
	"embed"
	"encoding/json"
	"regexp"
	"strconv"
	"strings"

	"dateward/server/api"
)

// coachAnswers has one file for each leak stage, plus no_leak.txt and script.txt.
//
//go:embed answers/*.txt
var coachAnswers embed.FS

// The fake reads these facts from the prompts' wording. Its tests fail when that wording changes.
var (
	leakStagePattern  = regexp.MustCompile(`loses him the most people, is "(\w+)"`)
	photoCountPattern = regexp.MustCompile(`Number of photos: ([0-6])\.`)
)

const hasBioSentence = "He sent a bio."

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

func chooseAnswer(instructions string, mode Mode) (string, error) {
	if match := photoCountPattern.FindStringSubmatch(instructions); match != nil {
		photoCount, err := strconv.Atoi(match[1])
		if err != nil {
			return "", err
		}
		return buildReview(photoCount, strings.Contains(instructions, hasBioSentence))
	}
	if mode == ModeScript {
		return readCoachAnswer("script")
	}
	if match := leakStagePattern.FindStringSubmatch(instructions); match != nil {
		return readCoachAnswer(match[1])
	}
	return readCoachAnswer("no_leak")
}

func readCoachAnswer(name string) (string, error) {
	answer, err := coachAnswers.ReadFile("answers/" + name + ".txt")
	return string(answer), err
}

func buildReview(photoCount int, hasBio bool) (string, error) {
	review := api.ProfileResponse{PhotoScores: []int{}, Fixes: []api.ProfileFix{}}
	if hasBio {
		review.BioScore = new(42)
		review.SuggestedBio = new("Slow cyclist, ambitious cook, nine attempts into one dumpling recipe. " +
			"Taking suggestions for the tenth.")
		review.Fixes = append(review.Fixes,
			api.ProfileFix{Text: "Swap the list of hobbies for one real detail."},
			api.ProfileFix{Text: "End on something that is easy to answer."},
		)
	}
	for index, photo := range photoReviews[:photoCount] {
		review.PhotoScores = append(review.PhotoScores, photo.score)
		review.Fixes = append(review.Fixes, api.ProfileFix{Text: photo.fix, PhotoIndex: &index})
	}
	content, err := json.Marshal(review)
	return string(content), err
}
