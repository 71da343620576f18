package guard

import (
	"regexp"
	"strings"
)

// A single labelled line can be advice, as in "You: keep it short".
const minDialogueLineCount = 2

var (
	// blankPattern matches a blank to fill in: [day], {place}, <your story> or ____.
	blankPattern = regexp.MustCompile(`(\[\pL[^\]\n]*\]|\{\pL[^}\n]*\}|<\pL[\pL '/_-]{2,}>|_{3,})`)

	// dialogueLinePattern captures the words after a role-play label.
	dialogueLinePattern = regexp.MustCompile(`(?im)^(?:• )?(?:you|me|her|him|them|match) ?: *(.+)`)
)

// HasScriptStructure reports whether plain text holds a blank to fill in or an invented dialogue.
// A quotation from conversation is neither.
func HasScriptStructure(text, conversation string) bool {
	return countUnquotedMatches(blankPattern, text, conversation) > 0 ||
		countUnquotedMatches(dialogueLinePattern, text, conversation) >= minDialogueLineCount
}

// countUnquotedMatches counts the matches of pattern whose first group is not in conversation.
func countUnquotedMatches(pattern *regexp.Regexp, text, conversation string) int {
	matchCount := 0
	for _, groups := range pattern.FindAllStringSubmatch(text, -1) {
		if !strings.Contains(strings.ToLower(conversation), strings.ToLower(strings.Trim(groups[1], `"“”. `))) {
			matchCount++
		}
	}
	return matchCount
}
