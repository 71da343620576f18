package coach

import (
	"regexp"
	"strings"
)

// wordsByPlaceholder covers each placeholder that the app puts in the user's text.
var wordsByPlaceholder = map[string]string{
	"name":    "your match",
	"my name": "your name",
	"phone":   "the number",
	"email":   "the email address",
	"link":    "the link",
	"handle":  "the handle",
}

// placeholderPattern captures a sentence boundary, if there is one, and the label without its number.
var placeholderPattern = regexp.MustCompile(`(\n|[.!?] )?\[([A-Za-z ]+?) ?\d*\]`)

// replacePlaceholders puts words in place of each placeholder that the model wrote despite its prompt.
func replacePlaceholders(text string) string {
	// The added line break makes the start of text a sentence boundary.
	replaced := placeholderPattern.ReplaceAllStringFunc("\n"+text, func(match string) string {
		groups := placeholderPattern.FindStringSubmatch(match)
		boundary, words := groups[1], wordsByPlaceholder[strings.ToLower(groups[2])]
		switch {
		case words == "":
			return match
		case boundary == "":
			return words
		default:
			return boundary + strings.ToUpper(words[:1]) + words[1:]
		}
	})
	return strings.TrimPrefix(replaced, "\n")
}
