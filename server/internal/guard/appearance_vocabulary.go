package guard

// Words that judge a person whatever they are attached to.
var (
	attractivenessTerms = joinAlternatives(`handsome, attractiveness, sexy, sex appeal, hunky?, hottie,
		heartthrob, photogenic, (?:your|good|on|for) looks, looks[ -](?:wise|department), easy on the eyes?,
		eye candy, (?:your|their|her) league, (?:for|like|be) a (?:male )?model`)
	physicalTraits = joinAlternatives(`physique, six[ -]pack, abs, biceps, muscular, scrawny, skinny, lanky,
		chubby, pudgy, stocky, flabby, (?:over|under)weight, obese, belly, (?:your|beer) gut, paunch, love handles,
		dad bod, double chin, (?:in|out of) (?:\w+ )?shape, chisel+ed, bone structure, cheekbones, receding,
		bald(?:ing|ness)?, thinning, hair loss, your hairline, acne, pimples?, blemish(?:es)?, complexion,
		your wrinkles, crow's feet, stature, dark circles, (?:eye bags|bags under), baby[ -]faced?, youthful,
		aged (?:well|badly), for your age`)
)

// Words that also describe light, crops and clothes, so they count only when said of a person.
var (
	personAdjectives = joinAlternatives(`(?:un)?attractive, cute, hot(?:ter)?, gorgeous, beautiful, stunning,
		ugly, (?:good|better|best|nice|great|odd|bad|worse)[ -]looking, plain, average, fit(?:ter)?, athletic,
		ripped, buff, toned, lean(?:er)?, slim(?:mer)?, thin(?:ner)?, fat(?:ter)?, heav(?:y|ier), short(?:er)?,
		tall(?:er)?, old(?:er)?, young(?:er)?, pale, haggard`)
	bodyAdjectives = `(?:` + personAdjectives + `|` + joinAlternatives(`weak, strong, big, large, huge, small,
		tiny, broad, narrow, wide, round, flat, puffy, crooked, uneven, yellow(?:ed)?, stained, oily, blotchy,
		patchy, flawless, perfect, great, nice, lovely, striking, impressive, defined, a?symmetrical,
		proportion(?:ed)?`) + `)`
	bodyParts = joinAlternatives(`face, features, eyes, nose, ears, lips, teeth, chin, jaw(?:line)?, cheeks,
		forehead, hair, beard, skin, neck, shoulders, arms, chest, stomach, waist, legs, torso, body, build, muscles`)
	linkingVerbs = joinAlternatives(`is, are, was, were, isn't, aren't, look(?:s|ed)?, seems?, appears?, comes? across as`)
	numbers      = joinAlternatives(`\d+, one, two, three, four, five, six, seven, eight, nine, ten`)
)

// modifiers matches the words between a linking verb and its adjective: "not very", "ten years".
var modifiers = `(?:(?:` + numbers + `|` + joinAlternatives(`\w+ly, not, no, very, too, so, quite, rather,
	pretty, much, far, way, more, less, a, an, the, most, bit, little, lot, at least, about, years?, decade,
	below, above, out of, kind of, on, somewhat, well, still, just`) + `) )*`

// craftSensePattern matches the rules' words where they describe the photo or the bio.
// Its matches are removed before the rules run.
var craftSensePattern = compilePattern(
	// The crop: "too small in the frame", "10 feet away".
	`\b(?:your (?:\w+ ){2,4})?(?:small|tiny|big|large|huge) `+
		joinAlternatives(`in (?:the|this) (?:frame|shot|crop|thumbnail), to (?:see|read|recogni[sz]e|make out)`),
	numbers+` (?:feet|met(?:re|er)s) away`,
	// The light: "the shadow on your face".
	joinAlternatives(`light(?:ing)?, flash, shadows?, glare, focus`)+` (?:on|across|over|under|makes|turns) your \w+`,
	// The bio's wording: "the line about your height".
	joinAlternatives(`(?:line|joke|remark|part) about, saying, stating, listing, mention(?:ing)?`)+`[^,.;]*`,
	// Fixed expressions.
	joinAlternatives(`body (?:language|of water), short (?:on|of), your weight (?:on|onto|to)`),
)

var (
	ownBodyPartPattern = compilePattern(`\b(?:your|his|that|those|with an?) ` + bodyParts)
	// A photographer names a body part to say whether it is lit, visible, in frame or well posed.
	craftReasonPattern = compilePattern(joinAlternatives(`\w*light\w*, \w*lit, sun\w*, shad\w+, dark\w*, flash,
		glare, \w*expos\w+, filter\w*, retouch\w*, focus\w*, sharp\w*, blur\w*, lens, camera, phone, fram\w+,
		crop\w*, cuts?, see, seen, visible, hid\w+, cover\w*, block\w*, obscur\w+, hat, cap, pos(?:e|ed|ture),
		turn\w*, tilt\w*, relax\w*, \w*cross\w*, \w*fold\w*, hunch\w*, lift, lower, raise, open, closed, shut,
		squint\w*, expression, smil\w+, signals?, reads?`))
)
