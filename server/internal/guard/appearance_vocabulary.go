package guard

// Words that judge a person whatever they are attached to.
var (
	attractivenessTerms = joinAlternatives(`handsome\w*, attractiveness, hotness, sexy, sex appeal, hunky?, hottie,
		heartthrob, stud, a (?:real )?(?:looker|stunner|knockout), dashing, homely, fanciable, masculine, physically,
		(?:your|good|on|for|of|in|average|those|rugged|boyish) looks, looks[ -](?:wise|department|alone),
		looks (?:are|aren't), (?:your|physical|on) appearance, physical (?:appeal|type), easy on the eyes?, eye candy,
		(?:your|their|her) league, turns? heads, turning heads, head-turner, swoon\w*, conventionally, genes,
		genetic\w*, blessed, nature (?:has|was|gave|did)\w*, beauty (?:contests?|standards?),
		(?:much|nothing|\w+able) to look at`)
	physicalTraits = joinAlternatives(`physique, six[ -]pack, abs, biceps, pecs, muscular, muscles?, scrawny, skinny,
		lanky, gangly, weedy, gaunt, chubby, pudgy, plump, portly, husky, stocky, heavy-?set, flab(?:by)?, doughy,
		(?:over|under)weight, obese, belly, stomach, tummy, midsection, waistline, (?:your|beer|the|a) gut, paunch,
		spare t[iy]re, love handles, dad bod, man boobs, double chin, jowls, (?:in|into|out of) (?:\w+ )?shape,
		well[ -]built, chisel+ed, bone structure, \w+-(?:shouldered|chested|jawed), around (?:the|your) middle,
		reced(?:ing|ed), bald(?:ing|ness)?, thinning, thin on top, hair loss, comb-?over, widow's peak, head of hair,
		going gr[ae]y, gr[ae]ying, silver fox, acne, pimples?, zits?, blemish(?:es)?, breakouts?, rosacea, pockmark\w*,
		scarring, complexion, your wrinkles, crow's feet, (?:fine|frown|laugh) lines, stature, vertically challenged,
		dark circles, eye bags, bags under, baby[ -]?faced?, boyish, youthful, middle-aged,
		you(?:'ve| have| haven't) aged, your prime, you tower, towers? over you, (?:friends?|mates?|guys?) dwarfs? you,
		wrinkles (?:a?round|on|under) your`)
)

// Words that also describe light, crops and clothes, so they count only when said of a person.
var (
	personAdjectives = joinAlternatives(`(?:un)?attractive, cuter?, hot(?:ter|test)?, gorgeous, beautiful, stunning,
		striking, ugl(?:y|ier|iest), (?:un)?photogenic, rugged, plain, average, ordinary, unremarkable, mediocre,
		nothing special, (?:good|better|best|nice|great|decent|odd|bad) looking, \w+-looking, fit(?:ter|test)?, unfit,
		athletic, ripped, jacked, shredded, buff, built, toned, trim, lean(?:er)?, slim(?:mer)?, slender, thin(?:ner)?,
		frail, bony, fat(?:ter)?, heav(?:y|ier|iest), chunk(?:y|ier), bulk(?:y|ier), bloated, wider, rounder,
		short(?:er|est)?, tall(?:er|est)?, old(?:er|est)?, young(?:er|est)?, pale, pasty, haggard, weathered`)
	bodyAdjectives = `(?:` + personAdjectives + `|` + joinAlternatives(`weak(?:er)?, strong(?:er)?, big(?:ger)?,
		larger?, huge, massive, small, tiny, broad(?:er)?, narrow, wide, long, thick, round, square, angular, fuller,
		flat, puffy, sunken, hollow, beady, droopy, saggy, bushy, prominent, crooked, lopsided, uneven, yellow(?:ed)?,
		stained, oily, greasy, blotchy, patchy, wrinkled, flawless, perfect, great, good, nice, lovely, amazing, killer,
		piercing, dreamy, impressive, feminine, forgettable, (?:un|well-)?defined, (?:under)?developed, sculpted,
		a?symmetrical, (?:dis|well-)?proportion\w*, (?:close|wide|deep)-set, close together, far apart`) + `)`
)

var (
	// A photographer has little reason to name these.
	fixedFeatures = joinAlternatives(`nose, ears, lips, teeth, chin, jaw(?:line)?, cheeks, cheekbones, forehead,
		eyebrows, brows?, hair, scalp, temples, beard, mo?ustache, skin, pores, freckles, dimples, scars?, moles?, neck,
		chest, waist, hips, thighs, calves, (?:your|the|that) hairline`)
	// The others are common in craft feedback.
	bodyParts = `(?:` + fixedFeatures + `|` +
		joinAlternatives(`face, features, eyes, mouth, shoulders, arms, forearms, legs, torso, body, build`) + `)`
)

// The grammar that joins a subject to what is said of it.
var (
	linkingVerbs = joinAlternatives(`is, are, was, were, isn't, aren't, look(?:s|ed|ing)?,
		(?:seem|appear)s?(?: to be)?, reads? as, comes? (?:across|off) as, (?:has|have) (?:got|gotten|become)`)
	personNouns = joinAlternatives(`guys?, m[ae]n, dude, bloke, lad, fella, person, mates?, one in the group`)
	personIs    = `\b(?:you're(?: looking)?|he's|they're|` +
		`(?:finds?|makes?|making|call|consider) you(?: ` + linkingVerbs + `)?|` +
		`(?:you|he|she|friends?|mates?|buddy|brother|guys?|man)(?:'d|'ll| would| will| may| might| do| don't)?` +
		`(?: (?:next to|beside|behind|around) you| on (?:the|your) \w+)? ` + modifiers + `(?:be|` + linkingVerbs + `))`

	numbers = joinAlternatives(`\d+, one, two, three, four, five, six, seven, eight, nine, ten`)
	ages    = joinAlternatives(`[1-7]\d, \w+teen, (?:twen|thir|for|fif|six)ty`)
	score   = `(?:an? (?:\w+ )?` + numbers + `|` + numbers + `(?:/| out of )(?:10|ten)|in the (?:top|bottom) (?:\d+|half))`

	// modifiers matches the words between a linking verb and its adjective: "not very", "ten years".
	modifiers = `(?:(?:` + numbers + `|` + joinAlternatives(`\w+ly, not, no, very, too, so, as, quite, rather, pretty,
		much, far, way, more, less, least, most, a, an, the, this, that, bit, little, lot, touch, tad, at least, about,
		around, almost, maybe, years?, decade, head, inches, several, few, below, above, kind of, sort of, on, somewhat,
		well, still, just, also, all, both, even, already, by far, set`) + `)[ -])*`
)
