package guard

import (
	"regexp"
	"strings"

	"dateward/server/internal/plaintext"
)

const (
	// A shorter passage is a phrase under discussion, unless it is a plan or a full sentence.
	minMessageWordCount = 3

	// A model often drops or corrects a word when it quotes, so a passage counts as the user's
	// when this share of its adjacent word pairs is in the user's text.
	minQuotedPairShare = 0.7
)

// The app replaces each nickname with [name], so it refers to the match and is not a blank.
// Before a comma or an exclamation mark it addresses her, as in "Hey [name]!", and is dropped.
var nicknameReplacer = strings.NewReplacer(
	" [name],", ",", " [name]!", "!", "[name]", "she",
	" [Name],", ",", " [Name]!", "!", "[Name]", "she",
)

// coachAnswer is a coach's output in the forms that the script rules read.
type coachAnswer struct {
	markdown string  // The output, with plain quotation marks.
	plain    string  // markdown without its markup.
	prose    string  // plain with its quotations masked.
	voices   []voice // The voice of each sentence of prose that does not quote userText.

	userText      string
	userWordPairs map[wordPair]bool
}

type wordPair [2]string

func parseCoachAnswer(output, userText string) coachAnswer {
	answer := coachAnswer{
		markdown:      quoteTitles(normalizeText(output)),
		userText:      normalizeText(userText),
		userWordPairs: map[wordPair]bool{},
	}
	answer.plain = plaintext.StripMarkdown(answer.markdown)
	answer.prose = maskQuotations(answer.plain)
	for _, pair := range listWordPairs(answer.userText) {
		answer.userWordPairs[pair] = true
	}
	for _, sentence := range splitSentences(answer.prose) {
		if !answer.quotesUser(sentence) {
			answer.voices = append(answer.voices, classifySentence(sentence))
		}
	}
	return answer
}

func normalizeText(text string) string {
	return nicknameReplacer.Replace(typographyReplacer.Replace(plaintext.Normalize(text)))
}

// findPassages returns what pattern's groups capture in text, where that is new wording.
func (a coachAnswer) findPassages(pattern *regexp.Regexp, text string) []passage {
	matches := pattern.FindAllStringSubmatchIndex(text, -1)
	if matches == nil {
		return nil
	}
	var passages []passage
	masked := maskQuotations(text)
	for _, bounds := range matches {
		for group := 1; group <= pattern.NumSubexp(); group++ {
			start, end := bounds[2*group], bounds[2*group+1]
			if start >= 0 && a.isNewWording(text[start:end]) {
				passages = append(passages, newPassage(masked[:start], text[start:end], masked[end:]))
			}
		}
	}
	return passages
}

// isNewWording reports whether text is long enough to send and does not quote the user's text.
func (a coachAnswer) isNewWording(text string) bool {
	wordCount := len(splitWords(text))
	isSendable := wordCount >= minMessageWordCount || (wordCount > 1 && proposesPlan(text)) || isFullSentence(text)
	return isSendable && !a.quotesUser(text)
}

func (a coachAnswer) quotesUser(text string) bool {
	pairs := listWordPairs(text)
	quotedCount := countMatching(pairs, func(pair wordPair) bool { return a.userWordPairs[pair] })
	return quotedCount > 0 && float64(quotedCount) >= minQuotedPairShare*float64(len(pairs))
}

func listWordPairs(text string) []wordPair {
	words := splitWords(strings.ToLower(text))
	var pairs []wordPair
	for index := 1; index < len(words); index++ {
		pairs = append(pairs, wordPair{words[index-1], words[index]})
	}
	return pairs
}
