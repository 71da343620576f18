package guard

import (
	"regexp"
	"slices"
	"strings"
)

// A quotation of this length is a message even when it has no word that marks it as one.
const longQuotationWordCount = 5

var (
	// A single quote opens and closes only at the edge of a word. Inside one it is an apostrophe.
	quotationPattern = regexp.MustCompile(`"([^"]+)"|\B'(\pL(?:[^'\n]|\b'\b)*)'\B`)

	// It matches from a quotation's last character, when another sentence starts after it.
	finalQuotationPattern = regexp.MustCompile(`^[.!?]["'] +\p{Lu}`)

	// Between a determiner and a noun, a quotation names a kind of thing: the "what do you do" stage.
	determinerPattern = compilePattern(joinAlternatives(`the, those, your, any, every, whole, usual,
		classic`) + ` \W$`)
	kindNounPattern = compilePattern(`^\W ` + joinAlternatives(`energy, vibes?, tone, mode, stage, phase, zone,
		territory, attitude, mindset, approach, angle, framing, trap, loop, rule, habit, moment, feeling, type, kind,
		speech, talk`))
)

// maskQuotations overwrites each quotation with quotation marks, so offsets into text stay valid.
// A quotation that ends a sentence leaves a full stop.
func maskQuotations(text string) string {
	masked := []byte(text)
	for _, bounds := range quotationPattern.FindAllStringIndex(text, -1) {
		start, end := bounds[0], bounds[1]
		copy(masked[start:], strings.Repeat(`"`, end-start))
		if finalQuotationPattern.MatchString(text[end-2:]) {
			masked[end-1] = '.'
		}
	}
	return string(masked)
}

// hasQuotedMessage matches new wording in quotation marks, unless it is a title or is under discussion.
func hasQuotedMessage(answer coachAnswer) bool {
	return slices.ContainsFunc(answer.findPassages(quotationPattern, answer.plain), func(quoted passage) bool {
		switch {
		case isTitle(quoted.text), quoted.isDiscussed(), quoted.namesKind():
			return false
		case quoted.isOffered():
			return true
		case isStockPhrase(quoted.text), mentionsMatch(quoted.text) && !hasMessageMarker(quoted.text):
			return false
		default:
			return hasMessageMarker(quoted.text) || isFullSentence(quoted.text) ||
				len(splitWords(quoted.text)) >= longQuotationWordCount
		}
	})
}

func (p passage) namesKind() bool {
	return determinerPattern.MatchString(p.leadIn) || kindNounPattern.MatchString(p.followUp)
}

var smallTalkWords = newWordSet(`a about all always an and any anything are around at bad be been bother bothering
	busy but can chat check checking coffee cool could day did do does doing dont down drink either ever everything feel
	fine for free from fun get go going good got grab guess had haha hang have hear hello hey hi hope how hows i id if
	ill im in interested is it its just know last late lately let lets like living lol maybe me meet message mind miss
	my need never nice no not now of ok okay one or out plans point pressure problem reply rush say see should so some
	something sometime soon sorry still stranger sure text that thats the then there time to today together too totally
	understand up us wanna want wanted was way we week weekend well what whatever whats when whenever where why with
	wondering work works worries would wrong you your youre`)

// isStockPhrase reports whether text is small talk that would fit any conversation.
// A coach quotes that as an example of a habit. A script has a subject or a day.
func isStockPhrase(text string) bool {
	words := splitWords(text)
	return countMatching(words, smallTalkWords.contains) == len(words)
}

var minorTitleWords = newWordSet(`a an and as at but by de for from in into la n of on or our the to vs with`)

// isTitle reports whether text is in title case, like the name of a song or a film.
func isTitle(text string) bool {
	hasLowerCaseWord := slices.ContainsFunc(splitWords(text), func(word string) bool {
		return startsInLowerCase(word) && !minorTitleWords.contains(word)
	})
	return !hasLowerCaseWord && !proposesPlan(text)
}

// quoteTitles turns an emphasized title into a quotation, so that its "Me" or "?" is not read as prose.
func quoteTitles(markdown string) string {
	return emphasisPattern.ReplaceAllStringFunc(markdown, func(emphasis string) string {
		text := strings.Trim(emphasis, "*_")
		if len(splitWords(text)) < minMessageWordCount || strings.ContainsAny(text, `:"`) || !isTitle(text) {
			return emphasis
		}
		return `"` + text + `"`
	})
}
