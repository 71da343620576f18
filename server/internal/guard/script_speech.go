package guard

import "strings"

// Advice uses indirect speech: "ask what she was making". Direct speech keeps the message's own
// grammar, even with no quotation marks: "ask what were you making".

var (
	auxiliaryVerbs = joinAlternatives(`do, does, did, is, are, was, were, have, has, can, could, would, will, should`)
	questionWords  = joinAlternatives(`what, which, who, where, when, why, how`)

	invertedQuestionOpening = `^` + questionWords + `(?:'s| ` + auxiliaryVerbs + `) (?:the|your?|it|that)\b`
	unmarkedQuestionPattern = compilePattern(invertedQuestionOpening + `[^.:]*$`)

	speechLeadInPattern = compilePattern(`(?:` + exampleMarkers + `|` + sendingVerbs + `(?: (?:her|him|them)\b)?|` +
		joinAlternatives(`with, let her know, make it, (?:it|down) to`) + `|` + tonePhrases + `),? `)

	// The coach resumes at a mention of the match, or at the next step of the instruction.
	speechEndPattern = compilePattern(`(?:[;:"]|` + joinAlternatives(`she, her, because, yourself,
		(?:and|then) (?:then|see|let|leave|wait|put|stop|keep|send)`) + `).*`)

	messageOpeningPattern = compilePattern(
		`^`+joinAlternatives(`I, hope, okay, ok, wait, oh, please,
			so (?:what|how|when|which|who|where|is|does|\w+ you)`),
		`^`+joinAlternatives(`that(?: \w+)? (?:sounds|looks|deserves), sounds, fancy an?, want to, tell me`),
	)
	// A question with its verb before its subject.
	directQuestionPattern = compilePattern(
		`(?:^|, |`+questionWords+`(?: \w+){0,2} )`+auxiliaryVerbs+` you\b`,
		invertedQuestionOpening,
	)

	indirectSpeechPattern = compilePattern(
		`^` + joinAlternatives(`about, if, whether, that, to, for, out, an?, the, this, one, your, you, it,
			something`) + `[ ,]`)

	exampleLeadInPattern = compilePattern(exampleMarkers + `,? $`)
	secondPersonPattern  = compilePattern(`^` + joinAlternatives(`you, your \w+ (?:is|sounds|looks|deserves)`))

	questionOpeningPattern = compilePattern(
		`(?:^|[,:;—–] ?)(?:(?:so|and|but|or|then) )?(?:` + questionWords + `|` + auxiliaryVerbs + `|(?:is|would|does)n't)`)
)

// hasDirectSpeech matches a message that runs on from a verb of saying, or from "something like".
func hasDirectSpeech(answer coachAnswer) bool {
	for _, sentence := range splitSentences(answer.prose) {
		for _, bounds := range speechLeadInPattern.FindAllStringIndex(sentence, -1) {
			before, after := sentence[max(0, bounds[1]-maxContextBytes):bounds[1]], sentence[bounds[1]:]
			speech := speechEndPattern.ReplaceAllString(after[:min(len(after), maxContextBytes)], "")
			if answer.isNewWording(speech) && isDirectSpeech(before, speech) && !newPassage(before, speech, "").isDiscussed() {
				return true
			}
		}
	}
	return false
}

func isDirectSpeech(leadIn, speech string) bool {
	switch {
	// In "Why not ask about the dog?", the question is the coach's own.
	case strings.Contains(speech, "?") && !questionOpeningPattern.MatchString(leadIn):
		return true
	// After "something like", advice continues with a noun phrase and a message with a clause.
	case exampleLeadInPattern.MatchString(leadIn):
		return secondPersonPattern.MatchString(speech) || hasMessageGrammar(speech)
	case indirectSpeechPattern.MatchString(speech):
		return messageOpeningPattern.MatchString(speech)
	default:
		return hasMessageGrammar(speech)
	}
}

func hasMessageGrammar(speech string) bool {
	return messageOpeningPattern.MatchString(speech) || directQuestionPattern.MatchString(speech) ||
		speaksAsUser(speech) || addressPattern.MatchString(speech) || chatFormulaPattern.MatchString(speech)
}
