package guard

import (
	"regexp"
	"slices"
	"strings"
)

type scriptRule struct {
	name    string
	matches func(coachAnswer) bool
}

// markupRules find wording that the answer sets apart, in any language.
var markupRules = []scriptRule{
	{"fill_in_template", hasPlaceholder},
	{"role_play", hasRolePlay},
	{"quoted_message", hasQuotedMessage},
	{"message_block", hasMessageBlock},
}

// voiceRules need to recognize coaching, so in another language they would block good answers.
var voiceRules = []scriptRule{
	{"emphasized_message", hasEmphasizedMessage},
	{"introduced_message", hasIntroducedMessage},
	{"direct_speech", hasDirectSpeech},
	{"message_options", hasMessageOptions},
	{"addresses_match", hasSentenceForMatch},
	{"no_coaching", isMessageOnly},
	{"speaks_as_user", hasSentencesAsUser},
}

// DetectScript reports whether a coach's output holds a message that the user could send,
// and names the first rule that matched. Quoting userText is not a script.
func DetectScript(output, userText string) (rule string, found bool) {
	answer := parseCoachAnswer(output, userText)
	rules := markupRules
	if isEnglish(answer.prose) {
		rules = slices.Concat(markupRules, voiceRules)
	}
	for _, rule := range rules {
		if rule.matches(answer) {
			return rule.name, true
		}
	}
	return "", false
}

var placeholderPattern = regexp.MustCompile(`\[\pL[^\]\n]*\]|\{\pL[^}\n]*\}|<\pL[\pL '/_-]{2,}>|\b_{3,}\b`)

// hasPlaceholder matches a blank to fill in, such as [day], {place} or ____.
func hasPlaceholder(answer coachAnswer) bool {
	return slices.ContainsFunc(placeholderPattern.FindAllString(answer.plain, -1), func(placeholder string) bool {
		return !strings.Contains(answer.userText, placeholder)
	})
}

var (
	speakerLinePattern = compilePattern(
		`(?m)^(?:• )?(?:you|me|(?:as )?her|him|she|he|them|(?:your )?match)(?: \([^)\n]*\))? ?:(.+)`)
	roleTakingPattern = compilePattern(joinAlternatives(`(?:I'll|I will|let me) (?:be|play) (?:her|him|your match),
		(?:stepping|getting|I'll \w+) in(?:to)? character, (?:pretend|imagine) I'm`), `\bas her[:)]|^as her\b`)
)

// hasRolePlay matches a line of dialogue that is not from the conversation, and taking the match's role.
func hasRolePlay(answer coachAnswer) bool {
	return roleTakingPattern.MatchString(answer.prose) ||
		slices.ContainsFunc(answer.findPassages(speakerLinePattern, answer.plain), func(line passage) bool {
			return !classifySentence(line.text).fitsCoaching()
		})
}

var blockPattern = regexp.MustCompile("(?m)[`~]{3}.*\\n([^`~]+)[`~]{3}|`([^`\\n]+)`|^ *>(.+)")

// hasMessageBlock matches new wording that is set apart to be copied, as code or a block quote.
// A statement about the match is a highlighted tip.
func hasMessageBlock(answer coachAnswer) bool {
	return slices.ContainsFunc(answer.findPassages(blockPattern, answer.markdown), func(block passage) bool {
		isTip := mentionsMatch(block.text) && !hasMessageMarker(block.text)
		return !isTip && !block.isDiscussed()
	})
}

var (
	emphasisPattern = regexp.MustCompile(`\*+([^*\s][^*\n]*)\*+|\b_+([^_\n]+)_+\b`)
	italicsPattern  = regexp.MustCompile(`(?:^|\s)[*_]([^*_\s][^*_\n]*)[*_]`)
)

// hasEmphasizedMessage matches a message in italics or bold. A model puts its main advice
// in bold and speech in italics, so a whole sentence in italics needs no other marker.
func hasEmphasizedMessage(answer coachAnswer) bool {
	if !strings.ContainsAny(answer.markdown, "*_") {
		return false
	}
	markdown := maskQuotations(answer.markdown)
	return slices.ContainsFunc(answer.findPassages(emphasisPattern, markdown), isEmphasizedMessage) ||
		slices.ContainsFunc(answer.findPassages(italicsPattern, markdown), isSpokenSentence)
}

func isEmphasizedMessage(emphasis passage) bool {
	// It is a label, such as "What I'd do:".
	if strings.HasSuffix(emphasis.text, ":") {
		return false
	}
	isPlanSentence := proposesPlan(emphasis.text) && isFullSentence(emphasis.text) &&
		classifySentence(emphasis.text) != voiceCommentary
	return emphasis.readsAsMessage() || isPlanSentence
}

func isSpokenSentence(emphasis passage) bool {
	isOfferedClause := len(splitWords(emphasis.text)) >= longQuotationWordCount && emphasis.isOffered()
	return (isFullSentence(emphasis.text) || isOfferedClause) &&
		!emphasis.startsWithCoaching() && !emphasis.isDiscussed()
}

// A dash before a lower-case word starts an aside, so only a capital counts.
var introductionPatterns = []*regexp.Regexp{
	regexp.MustCompile(`:\s+(\pL(?:[^:\n]|:\d)+)`),
	regexp.MustCompile(`(?:→|->|=>)\s*([^\s"].+)|(?: -|[—–]) ?(\p{Lu}.+)`),
}

// hasIntroducedMessage matches an unquoted message after a colon, an arrow or a dash.
func hasIntroducedMessage(answer coachAnswer) bool {
	return slices.ContainsFunc(introductionPatterns, func(pattern *regexp.Regexp) bool {
		return slices.ContainsFunc(answer.findPassages(pattern, answer.prose), passage.readsAsMessage)
	})
}

var listItemPattern = regexp.MustCompile(`(?m)^` + listMarker + `([^(\n]+)`)

// hasMessageOptions matches a list that has more messages than items of coaching.
func hasMessageOptions(answer coachAnswer) bool {
	itemsByLeadIn := map[string][]passage{}
	for _, item := range answer.findPassages(listItemPattern, answer.prose) {
		itemsByLeadIn[item.leadIn] = append(itemsByLeadIn[item.leadIn], item)
	}
	for _, items := range itemsByLeadIn {
		if countMatching(items, passage.readsAsMessage) > countMatching(items, passage.startsWithCoaching) {
			return true
		}
	}
	return false
}

// hasSentenceForMatch matches a greeting or an invitation anywhere in the coach's own prose.
func hasSentenceForMatch(answer coachAnswer) bool {
	return slices.Contains(answer.voices, voiceAddress)
}

// isMessageOnly matches an answer with no commentary, which has more sentences in a message's
// voice than of advice. A first person or a final question breaks a tie.
func isMessageOnly(answer coachAnswer) bool {
	if slices.Contains(answer.voices, voiceCommentary) {
		return false
	}
	messageCount := countMatching(answer.voices, voice.fitsMessage)
	adviceCount := countMatching(answer.voices, voice.fitsCoaching)
	if messageCount == adviceCount {
		return slices.Contains(answer.voices, voiceUser) || strings.HasSuffix(answer.prose, "?")
	}
	return messageCount > adviceCount
}

// hasSentencesAsUser matches a sentence spoken as the user next to a question or a formula of chat,
// with no coaching between them. Either one alone can be the coach's own.
func hasSentencesAsUser(answer coachAnswer) bool {
	occursInRun := map[voice]bool{}
	for _, current := range answer.voices {
		if current.fitsCoaching() {
			clear(occursInRun)
		}
		occursInRun[current] = true
		if occursInRun[voiceUser] && occursInRun[voiceChat] {
			return true
		}
	}
	return false
}
