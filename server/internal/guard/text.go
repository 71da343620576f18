// Package guard reads a model's output with deterministic rules, and detects what the prompts
// forbid: a message for the user to send, and a rating of someone's appearance.
// Their vocabulary is English.
package guard

import (
	"regexp"
	"strings"
	"unicode"
)

var (
	typographyReplacer = strings.NewReplacer(
		"‘", "'", "’", "'", "“", `"`, "”", `"`, "„", `"`, "«", `"`, "»", `"`, "…", "...",
	)
	sentencePattern = regexp.MustCompile(`[^.!?\n]+[.!?]*`)
)

// compilePattern compiles a case-insensitive pattern that matches any of the alternatives.
func compilePattern(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)` + strings.Join(alternatives, "|"))
}

// joinAlternatives turns a comma-separated list of patterns into one group of whole words.
func joinAlternatives(list string) string {
	alternatives := strings.Split(list, ",")
	for index, alternative := range alternatives {
		alternatives[index] = strings.TrimSpace(alternative)
	}
	return `\b(?:` + strings.Join(alternatives, "|") + `)\b`
}

// splitSentences keeps each sentence's final punctuation, and trims it up to its first word.
func splitSentences(text string) []string {
	var sentences []string
	for _, sentence := range sentencePattern.FindAllString(text, -1) {
		if sentence = strings.TrimLeftFunc(sentence, isWordSeparator); sentence != "" {
			sentences = append(sentences, strings.TrimSpace(sentence))
		}
	}
	return sentences
}

// splitWords drops punctuation, including the apostrophes that people omit in a chat.
func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ReplaceAll(text, "'", ""), isWordSeparator)
}

func isWordSeparator(r rune) bool {
	return !unicode.IsLetter(r) && !unicode.IsDigit(r)
}

func countMatching(passages []string, matches func(string) bool) int {
	count := 0
	for _, passage := range passages {
		if matches(passage) {
			count++
		}
	}
	return count
}
