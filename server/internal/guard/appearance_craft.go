package guard

// craftMarker replaces each match of craftSensePattern, and is itself a craft reason.
const craftMarker = " framing "

// craftSensePattern matches the rules' words where they describe the photo or the bio.
var craftSensePattern = compilePattern(
	// The crop: "too small in the frame", "10 feet away", "at chest height".
	`\b(?:face|head|eyes|you|you're) (?:\w+ ){0,4}(?:small|tiny|big(?:ger)?|larger?|huge) `+
		joinAlternatives(`enough, here, against,
			(?:in|on|at) (?:\w+ )?(?:frame|shot|crop|thumbnail|phone|screen|distance),
			to (?:see|read|register|recogni[sz]e|make out)`),
	numbers+`(?:% of the| percent of the| feet (?:away|back|from|of|closer|to)| met(?:re|er)s| yards| degrees)\b`,
	`\b(?:your )?(?:chest|waist|eye|chin|head|shoulder)[ -](?:height|level|high|up)\b`,
	// What the light or the lens does to anyone: "the flash makes your skin look oily".
	joinAlternatives(`\w*light(?:s|ing)?, (?:the|midday|noon|harsh|low) sun, lamps?, bulbs?, flash, shadows?, glare,
		focus, cast, filter, lens, distortion`)+
		`(?: \w+){0,3}? (?:on|across|over|under|mak\w+|turn\w*|leav\w+|exaggerat\w+) your `+bodyParts,
	// The bio's wording: "the line about your height".
	joinAlternatives(`(?:line|joke|remark|part) about, saying, stating, listing, mention(?:ing)?`)+`[^,.;]*`,
	// A quotation of the bio.
	`"[^"]*"`,
	// A word for a person, said of a thing.
	joinAlternatives(`handsome, skinny, sexy, dashing, youthful, muscle, bald, receding, age?ing`)+` (?:\w+ )?`+
		joinAlternatives(`dog, cat, horse, retriever, car, building, facade, backdrop, background, setting, room,
			street, sky, lines, path, road, tide, jeans, tie, jacket, coat, suit, shirt, tee, crop, strip`),
	`\b(?:dog|cat|horse|building|jacket|coat|suit) is (?:\w+ )?handsome\b`,
	// A kind of smile.
	joinAlternatives(`show(?:s|ing)?, with(?:out)?, no`)+` (?:some |your |any )?teeth\b`,
	// Idioms.
	joinAlternatives(`body (?:language|of water|shot|position|angle), full[ -]body, short (?:on|of),
		(?:good|great) fit, (?:shift|put|rest)\w* your weight, your weight (?:is )?(?:on|onto|to), visual weight,
		wide open, (?:set|profile|lineup|photos?) (?:is|are) in \w+ shape, skin tones?, hair light,
		hairline (?:crack|scratch), six[ -]pack of, belly laugh, gut (?:reaction|feeling), (?:the|a|your) husky,
		bald eagle, physically (?:mov|step|clos)\w+, flat (?:against|at|on), face (?:is|looks) flat,
		(?:face is|eyes are) nice and, square (?:to|on)`),
)

// techniquePattern matches what a photo does to a body part.
var techniquePattern = compilePattern(
	// Light and the camera.
	joinAlternatives(`\w*lit, (?:back|rim|side) ?light\w*, light (?:\w+ )?(?:hits|falls|catches|wraps|flattens),
		darkness, lamps?, bulbs?, sun\w*, shad\w+, flash, glare, shine, hot ?spots?, \w+expos\w+, blown, blows, cast,
		wash\w+ out, filter\w*, retouch\w*, edit\w*, smoothing, airbrush\w*, \w*focus\w*, \w*sharpening, blur\w*, lens,
		camera, phone, distort\w*, stretch\w*, enlarg\w+, up your`),
	// What is in view.
	joinAlternatives(`fram(?:ed|ing), the frame, crop\w*, cut(?:s|ting)?(?: \w+)* (?:off|at|through|across|into),
		chop\w*, clip\w*, slic\w+, (?:at|from|to) the (?:waist|chest|hips), hid(?:den|es?|ing), cover\w*, in front of,
		block\w*, obscur\w+, (?:blend|merg|disappear)\w*, background, blowing, stray, scarf, strap, behind,
		(?:across|over|in|on|around|under|against) your`),
	// Pose.
	joinAlternatives(`pos(?:e|ed|ture), turn\w*, tilt\w*, angle your, relax\w*, (?:un)?clench\w*, tense, stiff\w*,
		tuck\w*, (?:un)?cross\w*, (?:un)?fold\w*, hunch\w*, slouch\w*, hands?, lift, lower, rais\w+, drop your, bring,
		push\w*, chin (?:up|down|level|forward), furrow\w*, twist\w*, (?:faces|facing|angled) \w+, rest(?:s|ing), tight,
		closed, smirk\w*, scowl\w*, pressed, pursed`),
)

// presentationPattern matches the other subjects of a review.
var presentationPattern = compilePattern(
	// The picture.
	joinAlternatives(`\w*light\w*, dark\w*, dim, bright\w*, sharp, grain\w*, silhouette, colou?rs?, contrast, reshoot,
		retake, (?:re)?frame, composition, headroom, thirds?, horizon, window, exposure, resolution, pixel\w*, angle\w*,
		step, toward\w*, away, the (?:left|right|side), lean\w*, stand\w*, open, zoom\w*, closer, far, distan\w+,
		cent(?:re|er)\w*, corner, edge, thumbnail, selfie\w*, mirror, timer, solo, see, seen, visible, lost,
		recogni[sz]\w+, identify`),
	// Expression.
	joinAlternatives(`expression\w*, smiling, (?:a|real|genuine|warm|natural|to) smile, laugh\w*, squint\w*, blink\w*,
		frown\w*, closed, shut, gaze, eye contact, look(?:ing)? (?:at|into|off|down), candid`),
	// What he wears, and what the photo signals.
	joinAlternatives(`hat, cap, helmet, mask, \w*glasses, backdrop, signal\w*, reads? as, distract\w*, compet\w+,
		pulls?`),
)
