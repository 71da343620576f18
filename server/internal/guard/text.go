// Package guard reads a model's output with deterministic rules, and detects what the prompts
// forbid: a message for the user to send, and a rating of someone's appearance.
// Their vocabulary is English.
package guard

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const sentenceEnds = ".!?\n"

var (
	typographyReplacer = strings.NewReplacer(
		"‘", "'", "’", "'", "“", `"`, "”", `"`, "„", `"`, "«", `"`, "»", `"`, "…", "...",
	)
	sentencePattern     = regexp.MustCompile(`[^.!?\n]+[.!?]*`)
	fullSentencePattern = regexp.MustCompile(`^\p{Lu}.* .*[.!?]$`)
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

func startsInLowerCase(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return unicode.IsLower(first)
}

func isFullSentence(text string) bool {
	return fullSentencePattern.MatchString(text)
}

// wordSet holds lower-case words in the form that splitWords gives them, with no apostrophe.
type wordSet map[string]bool

func newWordSet(list string) wordSet {
	set := wordSet{}
	for word := range strings.FieldsSeq(list) {
		set[word] = true
	}
	return set
}

func (s wordSet) contains(word string) bool {
	return s[strings.ToLower(word)]
}

func (s wordSet) occursIn(text string) bool {
	return slices.ContainsFunc(splitWords(text), s.contains)
}

func countMatching[T any](items []T, matches func(T) bool) int {
	count := 0
	for _, item := range items {
		if matches(item) {
			count++
		}
	}
	return count
}
