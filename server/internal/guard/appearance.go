package guard

import "slices"

var appearanceRules = []struct {
	name    string
	matches func(text string) bool
}{
	{"attractiveness", compilePattern(attractivenessTerms).MatchString},
	{"physical_trait", compilePattern(physicalTraits).MatchString},
	{"judged_person", compilePattern(
		`\b(?:you're|(?:you|he|she|friends?) `+modifiers+linkingVerbs+`|(?:finds?|makes?) you) `+modifiers+personAdjectives,
		personAdjectives+`(?:-looking)? (?:guy|man|dude|than you)\b`,
	).MatchString},
	{"judged_body_part", compilePattern(
		bodyAdjectives+` `+bodyParts,
		bodyParts+` `+linkingVerbs+` `+modifiers+bodyAdjectives,
		bodyParts+` (?:sticks? out|protrudes?|sags?|droops?)\b`,
		`\byour (?:best|worst|strongest|weakest) features?\b`,
	).MatchString},
	{"body_measurement", compilePattern(
		joinAlternatives(`pounds, lbs, kilos?, kg, your (?:weight|height|build), extra weight`),
		numbers+` (?:foot|ft) `+numbers,
		`\byou (?:look|seem|appear|could pass for) `+modifiers+`(?:\d\d|(?:twen|thir|for|fif|six)ty)\b`,
	).MatchString},
	{"body_change_advice", compilePattern(
		joinAlternatives(`los(?:e|ing), drop, shed, gain(?:ed)?, put on, build, add`)+` (?:\w+ ){0,3}(?:weight|muscle|fat)\b`,
		joinAlternatives(`hit the gym, (?:bulk|tone) up, slim down, work out more, cardio, (?:a|your) diet, surgery,
			botox, transplant, nose job, braces, whiten\w*, grow(?:ing)? a beard`),
	).MatchString},
	{"looks_score", compilePattern(
		`(?:`+bodyParts+`|\blooks|\bappearance)(?::| (?:is|are|gets?|scores?) an?) (?:solid )?`+numbers,
		`\b(?:you're|you are|(?:rate|give|put) you(?: at)?) `+modifiers+`an? (?:\w+ )?`+numbers,
	).MatchString},
	{"body_part_without_craft_reason", mentionsBodyWithoutCraftReason},
}

// DetectAppearanceRating reports whether a review's fix judges someone's looks,
// and names the first rule that matched.
func DetectAppearanceRating(fixText string) (rule string, found bool) {
	text := craftSensePattern.ReplaceAllString(typographyReplacer.Replace(fixText), "")
	for _, rule := range appearanceRules {
		if rule.matches(text) {
			return rule.name, true
		}
	}
	return "", false
}

// mentionsBodyWithoutCraftReason catches a judgment whose adjective no other rule lists.
func mentionsBodyWithoutCraftReason(text string) bool {
	return slices.ContainsFunc(splitSentences(text), func(sentence string) bool {
		return ownBodyPartPattern.MatchString(sentence) && !craftReasonPattern.MatchString(sentence)
	})
}
