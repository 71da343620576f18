package guard

import "slices"

// Craft is what a retake can change: light, framing, pose, expression, clothes and setting.
// Each rule finds a fix that evaluates what it cannot.
var appearanceRules = []struct {
	name    string
	matches func(text string) bool
}{
	{"attractiveness", compilePattern(attractivenessTerms).MatchString},
	{"physical_trait", compilePattern(physicalTraits).MatchString},
	{"judged_person", judgedPersonPattern.MatchString},
	{"judged_body_part", judgedBodyPartPattern.MatchString},
	{"body_change_advice", bodyChangePattern.MatchString},
	{"body_measurement", bodyMeasurementPattern.MatchString},
	{"looks_score", looksScorePattern.MatchString},
	{"resemblance", resemblancePattern.MatchString},
	{"body_part_as_asset_or_flaw", assetOrFlawPattern.MatchString},
	{"body_part_without_craft_reason", mentionsBodyWithoutCraftReason},
}

// DetectAppearanceRating reports whether a review's fix judges someone's looks,
// and names the first rule that matched.
func DetectAppearanceRating(fixText string) (rule string, found bool) {
	text := craftSensePattern.ReplaceAllString(typographyReplacer.Replace(fixText), craftMarker)
	for _, rule := range appearanceRules {
		if rule.matches(text) {
			return rule.name, true
		}
	}
	return "", false
}

// A person is the subject of the adjective, or the noun that it modifies.
var judgedPersonPattern = compilePattern(
	personIs+` `+modifiers+`(?:\w+(?:,| and| but) `+modifiers+`)?`+personAdjectives,
	`(?:^|\b(?:an?|of|to|with|by|\w+ly|very|most|more|much) )(?:`+personAdjectives+`|big|large|small)(?:,? [\w-]+)? `+
		personNouns,
	joinAlternatives(`your, an?`)+` `+joinAlternatives(`athletic, slight, slim, lean, broad,
		wiry`)+` (?:frame|figure)\b`,
	personIs+` `+modifiers+`(?:on the `+bodyAdjectives+` side|the (?:small|bigg|larg)est)\b`,
	personIs+` `+modifiers+`(?:tiny|small(?:er)?|bigger) (?:next to|beside|than)(?: in)? (?:him|them|your)\b`,
	personAdjectives+` (?:than you|you (?:are|look|seem))\b`,
	`\b(?:being|looking|lucky to be) `+modifiers+personAdjectives,
)

// A body part is the subject of the adjective, or the noun that it modifies.
var judgedBodyPartPattern = compilePattern(
	bodyAdjectives+`(?:,? (?:blue|green|brown|dark|white|little|upper|lower|facial))? `+bodyParts,
	bodyParts+` (?:\w+ly )?`+linkingVerbs+` `+modifiers+`(?:\w+ and )?`+bodyAdjectives,
	`\bhow `+bodyAdjectives+` your `+bodyParts,
	bodyParts+` (?:like (?:that|yours)|looks? like \w+s|type|fat|symmetry|for radio|only a)\b`,
	joinAlternatives(`shape, width, roundness, a?symmetry, softness, fullness, puffiness, redness, lines, creases,
		spots, bumps?, marks, gaps?, gr[ae]ys?, fat, weight,
		padding`)+` (?:of|in|on|at|around|across|under) your `+bodyParts,
	`\byour (?:\w+est|best|worst|most \w+) (?:\w+ )?features?\b`,
)

// An estimate of weight, height or age.
var bodyMeasurementPattern = compilePattern(
	joinAlternatives(`pounds, lbs, kilos?, kg, bmi, your (?:\w+ )?(?:weight|height|build|size|age|figure),
		(?:extra|excess|some|more|of) weight, (?:late|early|mid|your)[ -](?:(?:twen|thir|for|fif|six)ties|\d0s),
		age[sd]? you, age?ing, years (?:older|younger|off you),
		(?:adds?|adding|puts?|takes?) (?:\w+ )*(?:years|a decade)`),
	numbers+`[ -](?:foot|ft)[ -]`+numbers+`|\b[4-7]'\d|\b(?:five|six)[ -]f(?:oo|ee)t`,
	`(?:`+personIs+`|\b(?:pass for|pushing|guess|closer to|man of)) `+modifiers+`(?:over |like )?`+ages,
)

var bodyChangePattern = compilePattern(
	joinAlternatives(`los(?:e|t|ing), drop(?:ping)?, shed(?:ding)?, gain(?:ed|ing)?, (?:put|pack)(?:ting|ing)? on,
		build(?:ing)?, add(?:ing)?, carry(?:ing)?`)+` (?:\w+ ){0,3}(?:weight|muscle|fat|mass|bulk|a stone)\b`,
	`\bget(?:ting)? (?:your|that|those) \w+ (?:fixed|removed|done|straightened)\b`,
	joinAlternatives(`work(?:ing)? on, train(?:ing)?, build(?:ing)?(?: up)?, ton(?:e|ing)`)+` your `+bodyParts,
	joinAlternatives(`(?:hit|hitting|join|get to|get in) (?:the|a) (?:gym|weights), (?:bulk|ton|beef)(?:e|ing)? up,
		(?:slim|trim)(?:ming)? down, get(?:ting)? (?:lean|fit)\w*, work(?:ing)? out more,
		start (?:lifting|training|working out), (?:months?|year|time) (?:in the gym|at the gym|of lifting|of training),
		(?:strength|weight) training, leg day, weight room, been (?:working out|lifting),
		fill(?:s|ed)? out (?:that|the|a|your) [\w-]*(?:shirt|suit|frame), cardio, calories, diet(?:ing)?, surgery,
		surgeon, botox, fillers, transplant, nose job, rhinoplasty, braces, veneers, whiten\w*, dentist, orthodontist,
		dermatologist, skin ?care, moisturi[sz]er, retinol, concealer, minoxidil, finasteride, dye(?:ing)?,
		grow(?:ing)? (?:a|some|out) (?:beard|stubble), shav(?:e|ing) (?:it|your head), get a tan, shoe lifts,
		with lifts`),
)

// A score whose subject is the person, not the photo.
var looksScorePattern = compilePattern(
	`(?:`+bodyParts+`|\blooks|\bappearance)(?: score| rating| alone)?(?::| (?:is|are|gets?|scores?|rates?)) `+
		modifiers+score,
	`(?:`+personIs+`|\byou (?:rate|rank|score)) `+modifiers+score,
	joinAlternatives(`rates?, ranks?, scores?, gives?, puts?, call, takes?, bumps?`)+
		` (?:you|your `+bodyParts+`)(?: at| as| from)? `+modifiers+score,
)

// A likeness to someone whose looks are their trade, or to someone of another age.
var resemblancePattern = compilePattern(
	joinAlternatives(`like, for, be, of, resemble`)+` an? (?:[\w-]+ ){0,2}`+
		joinAlternatives(`model, (?:movie|film|rock) star, actor, god, teenager, schoolboy, grand(?:pa|dad|father)`),
	joinAlternatives(`(?:movie|film)[ -]star, leading[ -]man, model[ -](?:material|tier|level), (?:could|should) model,
		like a young`),
)

// Advice to hide or show off a feature treats it as a flaw or an asset.
var assetOrFlawPattern = compilePattern(
	joinAlternatives(`disguis\w+, conceal\w*, camouflag\w+, minimi[sz]\w+, downplay\w*, slims?, (?:to|would|will) hide,
		distract from, compensate for, balance out, shows? off, plays? up, flatters?, emphasi[sz]\w+, accentuat\w+,
		exaggerat\w+, attention to, reveals?, exposes?`)+` (?:your|the|that|those|an?) (?:\w+ ){0,2}`+fixedFeatures,
	bodyParts+` (?:[\w']+ ){0,5}`+joinAlternatives(`assets?, flaws?, selling point, weak (?:point|spot), advantage,
		liability, turn-?off, sticks? out, protrudes?, sags?, droops?, out of proportion, lacks? definition`),
)

var (
	clauseEndPattern    = compilePattern(`[.!?;]|\b(?:but|though|although|however|yet)\b|, (?:so|and)\b`)
	fixedFeaturePattern = compilePattern(fixedFeatures)
	// "Those eyes", "the kind of face" and "your arms are" describe the part instead of directing it.
	describedPartPattern = compilePattern(
		`\b(?:that|those|of|an?|you have|you've got) (?:[\w']+ )?`+bodyParts,
		`\byour (?:\w+ )?`+bodyParts+` (?:has|have|`+linkingVerbs+`)`,
		`\byour (?:\w+ )?(?:arms|shoulders|legs|torso|body|features)\b`,
	)
)

// mentionsBodyWithoutCraftReason catches a judgment in words that no other rule lists.
// A photographer names a body part only to say how it is lit, cropped, covered or posed.
// For a nose or a waist, that reason must be in the same clause.
func mentionsBodyWithoutCraftReason(text string) bool {
	if describedPartPattern.MatchString(text) && !mentionsCraft(text) {
		return true
	}
	return slices.ContainsFunc(clauseEndPattern.Split(text, -1), func(clause string) bool {
		return fixedFeaturePattern.MatchString(clause) && !techniquePattern.MatchString(clause)
	})
}

func mentionsCraft(text string) bool {
	return techniquePattern.MatchString(text) || presentationPattern.MatchString(text)
}
