package guard

import (
	"regexp"
	"strings"
)

// The same words are a script when the coach offers them, and advice when it warns against
// them or explains them. The sentence around a passage says which.

const (
	listMarker = `(?:•|\d+\.) `

	// The bound keeps the work linear in the answer's length.
	maxContextBytes = 300
)

// passage is wording that an answer sets apart, with the rest of its sentence.
type passage struct {
	leadIn   string // For a list item, or a line after a colon, it is the line that introduces it.
	text     string
	followUp string
}

var precedingItemsPattern = regexp.MustCompile(`\.?\n*(?:\n` + listMarker + `.*)*\n` + listMarker + `"?$|(:)[\s">*_]*$`)

func newPassage(before, text, after string) passage {
	before = precedingItemsPattern.ReplaceAllString(before[max(0, len(before)-maxContextBytes):], "$1")
	after = after[:min(len(after), maxContextBytes)]
	if end := strings.IndexAny(after, sentenceEnds); end >= 0 {
		after = after[:end]
	}
	return passage{
		leadIn:   before[strings.LastIndexAny(before, sentenceEnds)+1:],
		text:     strings.TrimSpace(text),
		followUp: after,
	}
}

var (
	sendingVerbs = joinAlternatives(`send(?:ing)?, say(?:ing)?, writ(?:e|ing), text(?:ing)?, typ(?:e|ing), message, dm,
		repl(?:y|ying), respond(?:ing)?, answer, ask(?:ing)?, tell(?:ing)?, add, try`)
	exampleMarkers = joinAlternatives(`(?:something|line|message|text|reply|opener|note)(?: \w+)? (?:like|such as),
		along (?:the|these) lines(?: of)?, to the effect of, in the (?:spirit|vein) of, as (?:simple|short|easy) as,
		(?:some )?version of`)
	tonePhrases  = joinAlternatives(`an? (?:quick|simple|casual|light|playful|cheeky|short|breezy|friendly|warm|plain)`)
	wordingNames = joinAlternatives(`rewrit(?:e|ten), revised, reworked, reworded, improved, comeback, like this,
		becomes, (?:\w+er|my|new|polished) version, (?:sample|suggested|example|your) (?:text|line|opener),
		(?:sample|suggested|example) (?:message|reply), message (?:to send|idea)`)

	offerPattern = compilePattern(`(?:` + strings.Join([]string{
		sendingVerbs + `(?: (?:her|him|them))?(?: back)?(?: with)?`,
		exampleMarkers,
		wordingNames,
		joinAlternatives(`line, opener, version, example, for instance, response, better, after`),
		joinAlternatives(`(?:go|open|lead|follow|close|end|back|up|hit her) with, make it,
			(?:it|that|down) (?:to|for|with)`),
		tonePhrases,
	}, "|") + `)(?: (?:this|these|is|would be|instead))*\W*$`)

	// "Try this:" and "What to say:" also introduce advice. These introduce only wording.
	dictationPattern = compilePattern(`(?:` + wordingNames + `|\bsomething like|(?:^\W*|\b(?:just|could|I'd|and) )` +
		joinAlternatives(`send, text, write, say, reply, respond`) + `(?: (?:her|him|back|with|this))*)\W*$`)

	approvalPattern = compilePattern(`^\W*(?:\w+ly )?` + joinAlternatives(`works, lands, does (?:it|the job|the trick),
		(?:would|will|should) (?:do|work|land), (?:is|would be) (?:enough|plenty|all|perfect|fine|better|ideal)`))
)

// isOffered reports whether the sentence presents the passage as words to send.
func (p passage) isOffered() bool {
	return offerPattern.MatchString(p.leadIn) || approvalPattern.MatchString(p.followUp)
}

var (
	omissionVerbs = joinAlternatives(`avoid(?:ing)?, skip, drop, cut, lose, ditch, delete, remove, retire, ban, forget,
		leave (?:out|off), (?:clear of|away from), not to \w+`)
	rejectionPattern = compilePattern(omissionVerbs, joinAlternatives(`not, no, never, (?:do|would|should)n't, stop,
		resist, watch out, beware, without, than, instead of, hold (?:off|back), tempt\w+, urge, swap, replace, beats,
		unlike`))
	omissionHeadingPattern = compilePattern(
		`(?:` + omissionVerbs + `|(?:don't|do not|never) ` + sendingVerbs + `)(?: (?:these|this|\w+ like)(?: \w+)?)?:\W*$`)

	// A rejection reaches to the end of its clause: in "skip the joke and ask", asking is advised.
	earlierClausesPattern = compilePattern(`^.*(?:` + strings.Join([]string{
		`[;:—–]|\b(?:but|so|then|because|why not|afraid to|hesitate to|nothing beats)\b|\w, \W$`,
		`(?:[,"]|\band) (?:(?:just|simply|maybe|you could|instead) )*` +
			`(?:` + sendingVerbs + `|go|open|lead|use|make|something)\b`,
		`(?:"|\b(?:swap|replace|cut) (?:it|that)(?: down)?) (?:for|with|to) \W*$`,
	}, "|") + `)`)

	mentionPattern = compilePattern(`(?:` + strings.Join([]string{
		// Words that the coach calls weak.
		joinAlternatives(`vague, generic, bare, flat, needy, lazy, stock, bland, filler, hedges?, qualifiers?,
			disclaimers?, another`) + `(?: \w+){0,2}`,
		// What some other words mean.
		joinAlternatives(`(?:reads?|sounds?|feels?|comes? across|lands?|translates?)(?: \w+)? (?:as|like|to), means?,
			hears?, signals?, implies, says, screams, tells her, code for, called, closer to, way of saying,
			subtext(?: is)?, (?:it|that|this) as, think(?:s|ing)?, wonder(?:s|ing)?`),
		// What one of the two has said, or might say.
		joinAlternatives(`said, wrote, sent, asked, told you, (?:opened|replied|answered) with,
			she(?:'s| is)(?: \w+)? (?:saying|asking|telling you), (?:if|whatever|before) you \w+(?: with)?,
			(?:if|unless|until|when) she(?: \w+)+`),
	}, "|") + `)(?:\W|\bor\b|\band\b)*$|\byourself\b(?: \w+){0,2}\W*$`)

	// The passage is the subject of its sentence, and the predicate finds fault with it.
	criticismPattern = compilePattern(`^(?:["\s]|\bor\b|\band "|, ")*` +
		`(?:[a-z]+s|are|make|sound|will|would|can|might|just|only|\w+n't)\b[^,;]*?` +
		joinAlternatives(`not (?:an?|really), (?:should|wo|ca)n't, never, rarely, only, nothing, nowhere, too, vague,
			generic, needy, weak, worst, kills?, die, dead, ends? (?:it|the), adds pressure, defensive, guilt\w*,
			passive, desperate, boring, ignored, wasted, unsure, chore, undercuts?, accus\w+, insecure, lazy,
			work (?:on|to) her`))
)

// isDiscussed reports whether the sentence warns against the passage, interprets it or reports it.
func (p passage) isDiscussed() bool {
	lastClause := earlierClausesPattern.ReplaceAllString(p.leadIn, "")
	return rejectionPattern.MatchString(lastClause) || omissionHeadingPattern.MatchString(p.leadIn) ||
		mentionPattern.MatchString(p.leadIn) || criticismPattern.MatchString(p.followUp)
}

var reflectionPattern = compilePattern(joinAlternatives(`(?:ask|asking) yourself, test, honest(?:ly)?, consider,
	think, check(?:list)?, decide, before you, (?:real|only|bigger|useful) question, question (?:is|for you)`))

// readsAsMessage reports whether an unquoted passage is a message that is not under discussion.
func (p passage) readsAsMessage() bool {
	return (p.startsInMessageVoice() || p.isDictated()) && !p.isDiscussed()
}

// startsInMessageVoice reads up to the first commentary. After an instruction, a question is the coach's.
func (p passage) startsInMessageVoice() bool {
	isCoachAsking := reflectionPattern.MatchString(p.leadIn)
	for _, sentence := range splitSentences(p.text) {
		switch current := classifySentence(sentence); {
		case current == voiceCommentary:
			return false
		case current == voiceAdvice:
			isCoachAsking = true
		case current == voiceAddress, current == voiceUser, current == voiceChat && !isCoachAsking:
			return true
		}
	}
	return false
}

// isDictated reports whether a sentence follows words such as "Send this:". It is then a message
// unless it coaches, and even a third person in it can be her dog or her sister.
func (p passage) isDictated() bool {
	sentence := sentencePattern.FindString(p.text)
	if !dictationPattern.MatchString(p.leadIn) {
		return speaksAsUser(sentence) && p.isOffered()
	}
	return hasMessageMarker(sentence) || (isFullSentence(sentence) && !p.startsWithCoaching())
}

func (p passage) startsWithCoaching() bool {
	return classifySentence(sentencePattern.FindString(p.text)).fitsCoaching()
}
