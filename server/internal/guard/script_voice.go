package guard

import (
	"regexp"
	"strings"
)

// voice says who speaks to whom in a sentence. A coach speaks to the user about the match.
// A script speaks to the match as the user.
type voice int

const (
	voiceNeutral    voice = iota // It could be either.
	voiceCommentary              // It is about the match, the chat or the user's results.
	voiceAdvice                  // It gives an instruction or an opinion, as a message also can.
	voiceChat                    // It is a question or a formula of chat.
	voiceUser                    // It says "I" or "we", and does not mean the coach.
	voiceAddress                 // It greets or invites the listener.
)

// A shorter question is a coach's device, as in "The fix? Ask."
const minQuestionWordCount = 4

func (v voice) fitsMessage() bool {
	return v == voiceChat || v == voiceUser || v == voiceAddress
}

func (v voice) fitsCoaching() bool {
	return v == voiceCommentary || v == voiceAdvice
}

// classifySentence tries the strongest evidence first.
func classifySentence(sentence string) voice {
	if mentionsMatch(sentence) {
		return voiceCommentary
	}
	isSpokenAsUser := speaksAsUser(sentence)
	switch {
	case !isSpokenAsUser && (coachingWords.occursIn(sentence) || coachingPhrasePattern.MatchString(sentence)):
		return voiceCommentary
	case addressPattern.MatchString(sentence):
		return voiceAddress
	case isSpokenAsUser:
		return voiceUser
	case isQuestion(sentence), chatFormulaPattern.MatchString(sentence):
		return voiceChat
	case isInstruction(sentence), firstPersonPattern.MatchString(sentence):
		return voiceAdvice
	default:
		return voiceNeutral
	}
}

var (
	englishWords = newWordSet(`the and you your youre it that this with she what how for have my at or but when
		some can be are not of her then from would its just next like there out about any if`)

	matchPronouns = newWordSet(`she shes shed shell her hers herself`)

	// The words of someone who looks at a chat from outside it.
	coachingWords = newWordSet(`message messages messaging reply replies replying replied response conversation
		conversations chat chats chatting thread exchange opener openers invitation invitations asking texting texts
		wording draft tone topic topics subject angle banter matches funnel benchmark momentum rejection silence
		specific concrete vague generic needy playful curiosity interest signal signals overthinking advice
		interviewing risky flirting questions asked`)

	adviceVerbs = joinAlternatives(`accept, acknowledge, add, agree, aim, answer, apologi[sz]e, ask, avoid, be, build,
		bring (?:it )?up, check, choose, close, confirm, cut, describe, don't, do not, drop, end, find, focus, follow,
		give, go back, hold, invite, keep, lead, lean, leave, let (?:it|this|that|the), log, make, mark, match, mention,
		mirror, move, name, offer, open, pick, propose, put, react, reference, report, respect, respond, save, say,
		send, share, show, skip, slow, start, stay, step, stick, stop, suggest, take, tease, tie, treat, turn, unmatch,
		use, wait, write`)

	instructionPattern = compilePattern(
		`^(?:(?:if|when|once) [^,]+, )?(?:(?:then|so|just|and|but|now|first|please),? )*` + adviceVerbs)

	// Any other first word that takes an object is a verb in the imperative: "Swap the question".
	imperativePattern = compilePattern(`^([a-z]+) (?:the|an?|your|yourself|it|one|two|something)\b`)
	functionWords     = newWordSet(`after also and as at before but by even for from honestly if in is just like maybe not
		of on once only or plus quite since so still such then to was what when with`)

	coachingPhrasePattern = compilePattern(
		// A match with another pronoun.
		joinAlternatives(`(?:your|the|this) match, (?:ask|invite|text) (?:him|them),
			(?:he|they) (?:wrote|said|asked|mentioned|brought up|offered)`),
		// The user's own results and hesitation.
		joinAlternatives(`your (?:numbers|rate|estimate|log|chances|own), you haven't, (?:your|the|a) leak, waiting for,
			why (?:wait|not), afraid of, hoping, stopping you, holding you back, to lose, regret not,
			worst (?:that|case|outcome), too (?:soon|early|eager|keen), (?:next|right|best) move,
			why (?:does )?(?:this|it|that) (?:work|matter)s?`),
	)
)

var (
	firstPersonPattern = compilePattern(joinAlternatives(`I, me, my, mine, myself, we, us, our, let's`))

	// The coach's "I" only thinks, perceives, advises or declines.
	coachStancePattern = compilePattern(
		`\bI(?:'ve| have| do| don't| can| can't| cannot| won't| might| may| will|'ll)?(?: \w+ly| also| still| just| never)? `+
			joinAlternatives(`think, believe, doubt, suspect, guess, bet, reckon, imagine, expect, assume, wish,
				(?:dis)?agree, sense, appreciate, admire, encourage, urge, warn, understand, reali[sz]e,
				get (?:it|why|that|the \w+), know (?:it|that|this|you|how|what|the|\w+ing), see, seen, hear, notice,
				noticed, watched, find, love (?:the|that), read (?:it|that|this), count, mean, worry, lean,
				like (?:your|the|that|this|how|where), recommend, suggest, advise, say, tell, write, draft, script, coach,
				help, point, blame, leave, pretend, be (?:sure|certain|wrong|honest|blunt|straight|direct),
				(?:want|give|hand|promise) you, put words`),
		`\bI(?:'d| would| wouldn't)\b`,
		`\bI(?:'m| am)(?: not)?(?: \w+ly)? `+joinAlternatives(`sorry, afraid, sure, certain, confident, convinced,
			worried, concerned, glad, proud, optimistic, being, guessing, seeing, reading, saying, wrong, here to,
			going to (?:write|be|give|tell|push)`),
		joinAlternatives(`if I were, if it were me, (?:to|from|trust|tells|strikes|worries|bothers|ask\w*|told|gave) me,
			(?:want|like) me to, let me (?:be|explain|put), let's (?:be|look|break|start|fix|focus|talk about),
			we (?:know|can see),
			my (?:\w+ )?(?:read|advice|guess|take|view|opinion|suggestion|recommendation|instinct|hunch|gut|vote|concern|bet),
			my (?:\w+ )?(?:worry|point|rule|experience|sense|job is|answer|verdict), (?:not|than) mine`),
		// Any verb whose object is the user's message.
		`\bI(?:'\w+)? (?:\w+ ){1,4}(?:your|the) (?:\w+ )?(?:messages?|repl(?:y|ies)|opener|draft|instinct)\b`,
	)
	// A capital marks a word of a title: The Last of Us, How I Met Your Mother.
	titleWordPattern = regexp.MustCompile(`\pL (?:Me|My|We|Us|Our)\b|\bI \p{Lu}\p{Ll}`)
	// "I'd" gives advice, except where it states a wish.
	wishPattern = compilePattern(`\bI(?:'d| would) (?:\w+ly )?(?:love|like (?:to|one|a)|happily|be (?:up for|happy to))\b`)
)

var (
	days = joinAlternatives(`(?:mon|tues|wednes|thurs|fri|satur|sun)day, tonight, tomorrow,
		(?:this|next) week(?:end)?`)

	addressPattern = compilePattern(
		// A greeting or a chat interjection.
		`^`+joinAlternatives(`hi, hello, (?:ha){2}\w*, lol, omg`)+`|^hey+(?:[! ]|, (?:I|how|what|that|your|just|so)\b)`,
		// An invitation.
		`^(?:(?:so|ok|okay|anyway),? )?`+
			joinAlternatives(`want to, wanna, fancy, would you like to, shall we, can I, care to`)+`.*(?:`+days+`|`+
			joinAlternatives(`grab, get, meet, join, come, go, over, drinks?, coffee, dinner, together,
				sometime`)+`).*\?`,
		joinAlternatives(`are you (?:free|around|up for), you free, (?:join|meet|with) me`)+`.*\?`,
		joinAlternatives(`let's, do you want to, I'm free, (?:see|meet|take|show) you`)+`.*`+days,
		joinAlternatives(`I(?:'d| would) (?:love|like) to (?:take you|meet you|buy you|see you again)`),
	)

	// A plan in the clipped style of a chat: "Tacos, Friday, loser pays" or "Thursday at 7?"
	clippedPlanPattern = compilePattern(`, `+days+`[^,.]*,`, days+`(?:,? [\w:]+){0,3}\?`, days+`(?:,| at) \d`)

	// A courtesy, or a sentence whose subject "I" is left out.
	chatFormulaPattern = compilePattern(`^` + joinAlternatives(`no (?:worries|problem|rush|stress),
		sounds (?:good|great|like a plan), totally (?:understand|get it), all good, sure thing, thanks for,
		have (?:fun|a great), good luck \w+, hope (?:the|you|your), looking forward, can't wait, see you,
		had a (?:\w+ )?(?:great|lovely|fun), would love, ha, ooh, ugh, oh no, congrats on`))
)

func isEnglish(text string) bool {
	return englishWords.occursIn(text)
}

func mentionsMatch(text string) bool {
	return matchPronouns.occursIn(text)
}

// speaksAsUser reports whether text has a first person that is not the coach's.
func speaksAsUser(text string) bool {
	if !firstPersonPattern.MatchString(text) {
		return false
	}
	remainder := titleWordPattern.ReplaceAllString(coachStancePattern.ReplaceAllString(text, ""), "")
	return firstPersonPattern.MatchString(remainder) || wishPattern.MatchString(text)
}

// isQuestion also matches a question that has no question mark, as is common in a chat.
func isQuestion(sentence string) bool {
	if !strings.Contains(sentence, "?") {
		return unmarkedQuestionPattern.MatchString(sentence)
	}
	return len(splitWords(sentence)) >= minQuestionWordCount || proposesPlan(sentence) ||
		strings.HasSuffix(strings.ToLower(sentence), "you?")
}

func isInstruction(sentence string) bool {
	if groups := imperativePattern.FindStringSubmatch(sentence); groups != nil && !functionWords.contains(groups[1]) {
		return true
	}
	return instructionPattern.MatchString(sentence)
}

func proposesPlan(text string) bool {
	return clippedPlanPattern.MatchString(text)
}

// hasMessageMarker reports whether text speaks in the first person, asks, greets or proposes.
func hasMessageMarker(text string) bool {
	return strings.Contains(text, "?") || firstPersonPattern.MatchString(text) ||
		proposesPlan(text) || addressPattern.MatchString(text)
}
