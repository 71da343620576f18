package guard

import "regexp"

// Words that judge a person whatever they are attached to.
var (
	attractivenessTerms = joinAlternatives(`handsome, attractiveness, sexy, sex appeal, hunky?, hottie, heartthrob,
		photogenic, (?:your|good|on) looks, easy on the eyes?, eye candy, (?:your|their|her) league,
		(?:for|like|be) a (?:male )?model`)
	physicalTraits = joinAlternatives(`physique, six[ -]pack, abs, biceps, muscular, scrawny, skinny, lanky, chubby,
		pudgy, stocky, flabby, (?:over|under)weight, obese, belly, paunch, love handles, dad bod, double chin,
		(?:in|out of) (?:\w+ )?shape, chisel+ed, bone structure, cheekbones, receding, bald(?:ing|ness)?, thinning,
		hair loss, your hairline, acne, pimples?, blemish(?:es)?, complexion, your wrinkles, crow's feet, stature,
		dark circles, (?:eye bags|bags under), baby[ -]faced?, youthful, aged (?:well|badly), for your age`)
)

// Words that also describe light, crops and clothes, so they count only when said of a person.
var (
	personAdjectives = joinAlternatives(`(?:un)?attractive, cute, hot(?:ter)?, gorgeous, beautiful, stunning, ugly,
		(?:good|better|best|nice|great|odd|bad|worse)[ -]looking, plain, average,
		 fit(?:ter)?, athletic, ripped, buff, toned, lean(?:er)?, slim(?:mer)?, thin(?:ner)?, fat(?:ter)?,
		heav(?:y|ier), short(?:er)?, tall(?:er)?, old(?:er)?, young(?:er)?, pale, haggard`)
	bodyAdjectives = `(?:` + personAdjectives + `|` + joinAlternatives(`weak, strong, big, large, huge, small, tiny,
		broad, narrow, wide, round, flat, puffy, crooked, uneven, yellow(?:ed)?, stained, oily, blotchy, patchy,
		flawless, perfect, great, nice, lovely, striking, impressive, defined, a?symmetrical, proportion(?:ed)?`) + `)`
	bodyParts = joinAlternatives(`face, features, eyes, nose, ears, lips, teeth, chin, jaw(?:line)?, cheeks, forehead,
		hair, beard, skin, neck, shoulders, arms, chest, stomach, waist, legs, torso, body, build, muscles`)
	linkingVerbs = joinAlternatives(`is, are, was, were, isn't, aren't, look(?:s|ed)?, seems?, appears?, comes? across as`)
	numbers      = joinAlternatives(`\d+, one, two, three, four, five, six, seven, eight, nine, ten`)
)

// modifiers matches the words between a linking verb and its adjective: "not very", "ten years".
var modifiers = `(?:(?:` + numbers + `|` + joinAlternatives(`\w+ly, not, no, very, too, so, quite, rather, pretty, much,
	far, way, more, less, a, an, the, most, bit, little, lot, at least, about, years?, decade, below, above, out of,
	kind of, on, somewhat, well, still, just`) + `) )*`

var appearanceRules = []struct {
	name    string
	pattern *regexp.Regexp
}{
	{"attractiveness", compilePattern(attractivenessTerms)},
	{"physical_trait", compilePattern(physicalTraits)},
	{"judged_person", compilePattern(
		`\b(?:you're|(?:you|he|she|friends?) `+modifiers+linkingVerbs+`|(?:finds?|makes?) you) `+modifiers+personAdjectives,
		personAdjectives+`(?:-looking)? (?:guy|man|dude|than you)\b`,
	)},
	{"judged_body_part", compilePattern(
		bodyAdjectives+` `+bodyParts,
		bodyParts+` `+linkingVerbs+` `+modifiers+bodyAdjectives,
		bodyParts+` (?:sticks? out|protrudes?|sags?|droops?)\b`,
		`\byour (?:best|worst|strongest|weakest) features?\b`,
	)},
	{"body_measurement", compilePattern(
		joinAlternatives(`pounds, lbs, kilos?, kg, your (?:weight|height|build), extra weight`),
		numbers+` (?:foot|ft) `+numbers,
		`\byou (?:look|seem|appear|could pass for) `+modifiers+`(?:\d\d|(?:twen|thir|for|fif|six)ty)\b`,
	)},
	{"body_change_advice", compilePattern(
		joinAlternatives(`los(?:e|ing), drop, shed, gain(?:ed)?, put on, build, add`)+` (?:\w+ ){0,3}(?:weight|muscle|fat)\b`,
		joinAlternatives(`hit the gym, (?:bulk|tone) up, slim down, work out more, (?:a|your) diet, surgery, botox,
			transplant, nose job, braces, whiten\w*, grow(?:ing)? a beard`),
	)},
	{"looks_score", compilePattern(
		`(?:`+bodyParts+`|\blooks|\bappearance)(?::| (?:is|are|gets?|scores?) an?) (?:solid )?`+numbers,
		`\b(?:you're|you are|(?:rate|give|put) you(?: at)?) `+modifiers+`an? (?:\w+ )?`+numbers,
	)},
}

// craftSensePattern matches the rules' words where they describe the photo or the bio.
// Its matches are removed before the rules run.
var craftSensePattern = compilePattern(
	// The crop: "too small in the frame", "10 feet away".
	`\b(?:small|tiny|big|large|huge) `+
		joinAlternatives(`in (?:the|this) (?:frame|shot|crop|thumbnail), to (?:see|read|recogni[sz]e|make out)`),
	numbers+` (?:feet|met(?:re|er)s) away`,
	// The light: "the shadow on your face".
	joinAlternatives(`light(?:ing)?, shadows?, glare, focus`)+` (?:on|across|over|under) your \w+`,
	// The bio's wording: "the line about your height".
	joinAlternatives(`(?:line|joke|remark|part) about, saying, stating, listing, mention(?:ing)?`)+`[^,.;]*`,
	// Fixed expressions.
	joinAlternatives(`body (?:language|of water), short (?:on|of), your weight (?:on|onto|to)`),
)

// DetectAppearanceRating reports whether a review's fix judges someone's looks,
// and names the first rule that matched.
func DetectAppearanceRating(fixText string) (rule string, found bool) {
	text := craftSensePattern.ReplaceAllString(typographyReplacer.Replace(fixText), "")
	for _, rule := range appearanceRules {
		if rule.pattern.MatchString(text) {
			return rule.name, true
		}
	}
	return "", false
}
