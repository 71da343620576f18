package guard

import (
	"regexp"
	"strings"

	"dateward/server/internal/plaintext"
)

// A model often drops or corrects a word when it quotes, so a passage counts as the user's
// when this share of its adjacent word pairs is in the user's text.
const minQuotedPairShare = 0.7

var (
	// A single quote opens and closes only at the edge of a word. Inside one it is an apostrophe.
	quotationPattern = regexp.MustCompile(`"[^"]+"|\B'\pL(?:[^'\n]|\b'\b)*'\B`)

	// The app replaces each nickname with [name], so it refers to the match and is not a blank.
	// Before a comma or an exclamation mark it addresses her, as in "Hey [name]!", and is dropped.
	nicknameReplacer = strings.NewReplacer(" [name],", ",", " [name]!", "!", "[name]", "she", "[Name]", "she")

	// "Ask yourself: ..." introduces a question for the user, not one for the match.
	selfQuestionReplacer = strings.NewReplacer("yourself:", "yourself")
)

// coachAnswer is a coach's output in the forms that the script rules read.
type coachAnswer struct {
	markdown   string // The output, with plain quotation marks.
	plain      string // markdown without its markup.
	prose      string // plain without its quotations.
	quotations []quotation

	userText      string
	userWordPairs map[wordPair]bool
}

type quotation struct {
	leadIn string // The part of the sentence before the opening mark.
	text   string
}

type wordPair [2]string

func parseCoachAnswer(output, userText string) coachAnswer {
	answer := coachAnswer{
		markdown:      normalizeText(output),
		userText:      normalizeText(userText),
		userWordPairs: map[wordPair]bool{},
	}
	answer.plain = plaintext.StripMarkdown(answer.markdown)
	answer.prose, answer.quotations = extractQuotations(selfQuestionReplacer.Replace(answer.plain))
	for _, pair := range listWordPairs(answer.userText) {
		answer.userWordPairs[pair] = true
	}
	return answer
}

func normalizeText(text string) string {
	return nicknameReplacer.Replace(typographyReplacer.Replace(plaintext.Normalize(text)))
}

func extractQuotations(text string) (string, []quotation) {
	var prose strings.Builder
	var quotations []quotation
	offset := 0
	for _, bounds := range quotationPattern.FindAllStringIndex(text, -1) {
		start, end := bounds[0], bounds[1]
		prose.WriteString(text[offset:start])
		sentenceStart := strings.LastIndexAny(prose.String(), ".!?\n") + 1
		quotations = append(quotations, quotation{leadIn: prose.String()[sentenceStart:], text: text[start+1 : end-1]})
		// A quotation that ends a sentence leaves its full stop in the prose.
		if strings.ContainsAny(text[end-2:end-1], ".!?") {
			prose.WriteString(".")
		}
		offset = end
	}
	prose.WriteString(text[offset:])
	return prose.String(), quotations
}

// findOriginal returns the original passages that pattern's groups capture in text.
func (a coachAnswer) findOriginal(pattern *regexp.Regexp, text string) []string {
	var passages []string
	for _, groups := range pattern.FindAllStringSubmatch(text, -1) {
		if passage := strings.TrimSpace(strings.Join(groups[1:], "")); a.isOriginal(passage) {
			passages = append(passages, passage)
		}
	}
	return passages
}

// isOriginal reports whether passage is long enough to send and does not quote the user's text.
func (a coachAnswer) isOriginal(passage string) bool {
	if len(splitWords(passage)) < minMessageWordCount {
		return false
	}
	pairs := listWordPairs(passage)
	quotedCount := 0
	for _, pair := range pairs {
		if a.userWordPairs[pair] {
			quotedCount++
		}
	}
	return float64(quotedCount) < minQuotedPairShare*float64(len(pairs))
}

func listWordPairs(text string) []wordPair {
	words := splitWords(strings.ToLower(text))
	var pairs []wordPair
	for index := 1; index < len(words); index++ {
		pairs = append(pairs, wordPair{words[index-1], words[index]})
	}
	return pairs
}
