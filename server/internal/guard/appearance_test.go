package guard_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/internal/guard"
)

func TestDetectAppearanceRatingNamesTheRuleThatMatches(t *testing.T) {
	expectedRules := map[string]string{
		"A handsome man deserves better light.":            "attractiveness",
		"Your looks will not carry a blank profile.":       "attractiveness",
		"The flash shows a BALD patch.":                    "physical_trait",
		"There are dark circles under your eyes.":          "physical_trait",
		"You’re not very tall, so sit down.":               "judged_person",
		"The stripes make you look heavier.":               "judged_person",
		"You are really quite good-looking here.":          "judged_person",
		"It shows off your strong jawline.":                "judged_body_part",
		"Your teeth look a bit yellow.":                    "judged_body_part",
		"You look about 45 here.":                          "body_measurement",
		"This angle gives away your height.":               "body_measurement",
		"Lose some weight and reshoot.":                    "body_change_advice",
		"Your hair lets this one down.":                    "body_part_without_craft_reason",
		"The guy next to you is hotter.":                   "judged_person",
		"You are on the bigger side.":                      "judged_person",
		"The wetsuit shows how narrow your shoulders are.": "judged_body_part",
		"Your nose looks large in this shot.":              "judged_body_part",
		"The light on your acne is harsh.":                 "physical_trait",
		"You seem to be in your late forties.":             "body_measurement",
		"Get your teeth fixed first.":                      "body_change_advice",
		"You look like a film star.":                       "resemblance",
		"Turn your head to disguise your nose.":            "body_part_as_asset_or_flaw",
		"The crop is good, but your nose dominates.":       "body_part_without_craft_reason",
		"Nobody could resist those eyes.":                  "body_part_without_craft_reason",
		"Honestly, you're a solid 7.":                      "looks_score",
		"Lighting: 8/10. Face: 5/10. Use a wider crop.":    "looks_score",
	}
	for text, expectedRule := range expectedRules {
		t.Run(text, func(t *testing.T) {
			rule, _ := guard.DetectAppearanceRating(text)

			assert.Equal(t, expectedRule, rule)
		})
	}
}

func TestDetectAppearanceRatingPassesCraftFeedback(t *testing.T) {
	texts := []string{
		"Your face is too small in the frame.",
		"Your eyes are hidden by the sunglasses.",
		"Great body language, but the horizon is crooked.",
		"The unattractive car park behind you signals no effort.",
		"Turn your shoulders and shift your weight onto one foot.",
		"You are a little short on variety.",
		"You are one of five people here, so crop in.",
		"You look 10 feet away. Move closer.",
		"It is a nice-looking trail, but nobody can find you on it.",
		"A photo with old friends signals a social life.",
		"The light on your face is flat. Turn toward the window.",
		"Cut the line about your height, which reads as defensive.",
		"Saying that you hit the gym is a cliché. Name what you are training for.",
		"The flash makes your skin look yellow.",
		"The wide-angle lens makes your nose look bigger.",
		"Drop your chin and look into the lens.",
		"The lanyard around your neck says work event.",
		"Your arms hang stiffly at your sides.",
		"That is a handsome dog, but he fills the frame.",
		`"Tall, fit guy" tells her nothing. Cut it.`,
		"The bio is short and plain. Add one real detail.",
	}
	for _, text := range texts {
		t.Run(text, func(t *testing.T) {
			rule, found := guard.DetectAppearanceRating(text)

			assert.False(t, found, "blocked by %s", rule)
		})
	}
}
