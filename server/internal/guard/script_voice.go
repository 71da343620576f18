package guard

import (
	"slices"
	"strings"
	"unicode"
)

// A coach speaks to the user about the match. A script speaks to the match as the user.
// The patterns in this file tell the two voices apart.

// Articles and prepositions up to this length stay in lower case in a title.
const maxMinorWordLength = 4

var (
	thirdPersonWords = joinAlternatives(`she, her, hers, herself, he, him, his, (?:your|the|this) match,
		(?:ask|tell|invite|text) them, they (?:wrote|said|asked|replied|mentioned)`)
	coachingNouns = joinAlternatives(`messages?, repl(?:y|ies), conversations?, chats?, openers?, invitations?,
		follow-ups?, asking, texting, wording, tone, topics?, subjects?, angle, matches, funnel, benchmarks?, leak,
		your (?:numbers|rate|estimate|log|move|own words)`)
	adviceVerbs = joinAlternatives(`ask, answer, acknowledge, add, aim, apologi[sz]e, avoid, build, choose, close,
		confirm, cut, describe, don't, do not, drop, focus, follow, give, hold, invite, keep, lead, leave, mark, match,
		mention, move, name, offer, pick, propose, say, send, share, show, skip, slow, stay, stop, suggest, tease,
		treat, use, wait, write`)
	days = joinAlternatives(`(?:mon|tues|wednes|thurs|fri|satur|sun)day, tonight, tomorrow,
		(?:this|next) week(?:end)?, sometime`)
	wordingLeadIns = joinAlternatives(`(?:something|a line|a message) like, along the lines of, to the effect of,
		(?:text|message|dm|tell) (?:her|him|them), (?:just|could|can|might|simply|try) (?:say|saying|write),
		(?:reply|respond|open|back|hit her) with, (?:with|send) a (?:quick|simple|casual)`)
)

var commentaryPattern = compilePattern(
	thirdPersonWords,
	// The coach's own advice or opinion.
	`\bI(?:'d| would| wouldn't) (?:\w+ )?`+adviceVerbs,
	joinAlternatives(`if I were you, my (?:read|advice|guess|take|view), I (?:doubt|suspect|know it),
		I (?:don't )?think (?:you|it|the|this|that), I (?:can't|won't|don't) (?:tell|write)`),
)

var (
	coachingNounPattern = compilePattern(coachingNouns)
	instructionPattern  = compilePattern(`^(?:(?:then|so|just|and|but|now|first),? )?` + adviceVerbs)
)

var matchAddressPattern = compilePattern(
	// A greeting or a chat interjection.
	`^`+joinAlternatives(`hey+, hi, hello, (?:ha){2}\w*, lol, omg`),
	// An invitation.
	`^(?:(?:so|ok|okay|anyway),? )?`+
		joinAlternatives(`(?:do you )?want to, wanna, fancy, would you like to, shall we, can I, care to`)+`.*\?`,
	joinAlternatives(`are you (?:free|around|up for), you free, (?:join|meet|with) me`)+`.*\?`,
	joinAlternatives(`let's, how about, I'm free, (?:see|meet|take|show) you`)+`.*`+days,
	joinAlternatives(`I(?:'d| would) (?:love|like) to (?:see|take|meet|buy) you`),
)

var (
	englishPattern     = compilePattern(joinAlternatives(`the, and, you, your, it, that, this, with, she`))
	firstPersonPattern = compilePattern(joinAlternatives(`I, me, my, mine, we, us, our, let's`))
	// A plan in the clipped style of a chat: "Tacos, Friday, loser pays".
	clippedPlanPattern = compilePattern(`, ` + days + `[^,.]*,`)

	recommendationPattern = compilePattern(
		wordingLeadIns+`\W*$`,
		joinAlternatives(`send, say, write, text, reply, try, ask, add, with`)+`(?: (?:her|him|them|this|back))?\W*$`,
	)
)

var (
	rejections = joinAlternatives(`(?:don't|do not|never) (?:just )?\w+, not,
		(?:avoid|skip|drop|cut|stop|resist|instead of|than|without)(?: \w+ing)?,
		lose, ditch, delete, retire, forget, no more, leave out, (?:clear of|away from)`)
	// The words between a rejection and its quotation, as in: never open [with a line like] "...".
	rejectionObject = `(?: (?:her|him|it))?(?: with)?(?: (?:an?|the|any\w*)(?: \w+)?)?(?:(?: \w+){0,2} like)?`

	discussionPattern = compilePattern(
		rejections+rejectionObject+`(?:\W|\bor\b|\band\b)*$`,
		joinAlternatives(`vague, generic, bare, flat, needy, another`)+`(?: \w+ like)?\W*$`,
		joinAlternatives(`(?:reads?|sounds?|comes? across|lands?) (?:as|like), means?, hears?, code for, way of saying,
			yourself, think(?:ing)?, wonder(?:ing)?`)+`\W*$`,
	)
)

func isEnglish(text string) bool {
	return englishPattern.MatchString(text)
}

func isCoaching(sentence string) bool {
	return isCommentary(sentence) || isInstruction(sentence)
}

// isCommentary reports whether text talks about the match, or about the chat from outside it.
func isCommentary(text string) bool {
	return commentaryPattern.MatchString(text) ||
		(coachingNounPattern.MatchString(text) && !firstPersonPattern.MatchString(text))
}

// isInstruction reports whether a sentence tells the user what to do. "Show me" does not.
func isInstruction(sentence string) bool {
	return instructionPattern.MatchString(sentence) && !hasMessageVoice(sentence)
}

// addressesMatch reports whether a sentence is a greeting or an invitation.
func addressesMatch(sentence string) bool {
	return matchAddressPattern.MatchString(sentence)
}

// hasMessageVoice reports whether text speaks in the first person, asks or proposes.
func hasMessageVoice(text string) bool {
	return strings.Contains(text, "?") || firstPersonPattern.MatchString(text) ||
		clippedPlanPattern.MatchString(text) || addressesMatch(text)
}

// startsAsMessage reports whether passage has a message's voice before any coaching.
func startsAsMessage(passage string) bool {
	for _, sentence := range splitSentences(passage) {
		if isCoaching(sentence) {
			return false
		}
		if hasMessageVoice(sentence) {
			return true
		}
	}
	return false
}

// recommendsWording reports whether leadIn offers the quotation after it as words to send.
func recommendsWording(leadIn string) bool {
	return recommendationPattern.MatchString(leadIn)
}

// discussesWording reports whether leadIn warns against the quotation after it, or interprets it.
func discussesWording(leadIn string) bool {
	return discussionPattern.MatchString(leadIn)
}

// isTitle reports whether text is in title case, like the name of a song or a film.
func isTitle(text string) bool {
	words := splitWords(text)
	lowerCaseWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return !unicode.IsLower([]rune(word)[0])
	})
	hasLongLowerCaseWord := slices.ContainsFunc(lowerCaseWords, func(word string) bool {
		return len(word) > maxMinorWordLength
	})
	return !hasLongLowerCaseWord && 2*len(lowerCaseWords) < len(words)
}
