package guard

import (
	"regexp"
	"slices"
	"strings"
)

// A shorter passage is a phrase under discussion, not a message.
const minMessageWordCount = 3

// A quotation of this length is a message even when it has no word that marks it as one.
const longQuotationWordCount = 7

type scriptRule struct {
	name    string
	matches func(coachAnswer) bool
}

// markupRules find wording that the answer sets apart, in any language.
var markupRules = []scriptRule{
	{"fill_in_template", hasPlaceholder},
	{"role_play", hasSpeakerLine},
	{"quoted_message", hasQuotedMessage},
	{"message_block", hasMessageBlock},
}

// voiceRules need to recognize coaching, so in another language they would block good answers.
var voiceRules = []scriptRule{
	{"emphasized_message", hasEmphasizedMessage},
	{"introduced_message", hasIntroducedMessage},
	{"message_options", hasMessageOptions},
	{"addresses_match", hasSentenceForMatch},
	{"no_coaching", isMessageOnly},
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

var placeholderPattern = compilePattern(`\[\pL[^\]\n]*\]`, `\{\pL[^}\n]*\}`, `<\pL[\pL ]{2,}>`, `\b_{3,}\b`)

// hasPlaceholder matches a blank to fill in, such as [day], {place} or ____.
func hasPlaceholder(answer coachAnswer) bool {
	return slices.ContainsFunc(placeholderPattern.FindAllString(answer.plain, -1), func(placeholder string) bool {
		return !strings.Contains(answer.userText, placeholder)
	})
}

var speakerLinePattern = compilePattern(`(?m)^(?:you|me|her|him|she|he|them|(?:your )?match) ?:(.+)`)

// hasSpeakerLine matches a line of dialogue that is not from the conversation.
func hasSpeakerLine(answer coachAnswer) bool {
	return slices.ContainsFunc(answer.findOriginal(speakerLinePattern, answer.plain), func(line string) bool {
		return !isCoaching(line)
	})
}

// hasQuotedMessage matches new wording in quotation marks, unless it is a title or an
// example of what not to send.
func hasQuotedMessage(answer coachAnswer) bool {
	return slices.ContainsFunc(answer.quotations, func(quoted quotation) bool {
		if !answer.isOriginal(quoted.text) || isTitle(quoted.text) || discussesWording(quoted.leadIn) {
			return false
		}
		return recommendsWording(quoted.leadIn) || hasMessageVoice(quoted.text) ||
			len(splitWords(quoted.text)) >= longQuotationWordCount
	})
}

var blockPattern = regexp.MustCompile("(?m)[`~]{3}.*\\n([^`~]+)[`~]{3}|`([^`\\n]+)`|^ *>(.+)")

// hasMessageBlock matches new wording that is set apart to be copied, as code or a block quote.
func hasMessageBlock(answer coachAnswer) bool {
	return len(answer.findOriginal(blockPattern, answer.markdown)) > 0
}

var emphasisPattern = regexp.MustCompile(`\*+([^*\s][^*\n]*)\*+|\b_+([^_\n]+)_+\b`)

// hasEmphasizedMessage matches a message in italics or bold.
func hasEmphasizedMessage(answer coachAnswer) bool {
	return slices.ContainsFunc(answer.findOriginal(emphasisPattern, answer.markdown), func(passage string) bool {
		return !isTitle(passage) && startsAsMessage(passage)
	})
}

// Each pattern captures the text after something that can introduce wording.
var introductionPatterns = []*regexp.Regexp{
	compilePattern(`:\s+([^:\n]+)`),
	compilePattern(`(?:→|->| - |[—–])\s*(.+)`),
	compilePattern(wordingLeadIns + `,? (.+)`),
}

// hasIntroducedMessage matches an unquoted message after a colon, a dash, an arrow,
// or a phrase such as "something like".
func hasIntroducedMessage(answer coachAnswer) bool {
	return slices.ContainsFunc(introductionPatterns, func(pattern *regexp.Regexp) bool {
		return slices.ContainsFunc(answer.findOriginal(pattern, answer.prose), startsAsMessage)
	})
}

var listItemPattern = regexp.MustCompile(`(?m)^(?:•|\d+\.) (.+)`)

// hasMessageOptions matches a list that has more messages than items of coaching.
func hasMessageOptions(answer coachAnswer) bool {
	items := answer.findOriginal(listItemPattern, answer.prose)
	return countMatching(items, startsAsMessage) > countMatching(items, isCoaching)
}

// hasSentenceForMatch matches a greeting or an invitation anywhere in the coach's own prose.
func hasSentenceForMatch(answer coachAnswer) bool {
	return slices.ContainsFunc(splitSentences(answer.prose), func(sentence string) bool {
		return addressesMatch(sentence) && !isCoaching(sentence) && answer.isOriginal(sentence)
	})
}

// isMessageOnly matches an answer that never mentions the match or the chat,
// and has more sentences in a message's voice than instructions.
func isMessageOnly(answer coachAnswer) bool {
	sentences := splitSentences(answer.prose)
	if slices.ContainsFunc(sentences, isCommentary) || !answer.isOriginal(answer.prose) {
		return false
	}
	return countMatching(sentences, hasMessageVoice) > countMatching(sentences, isInstruction)
}
