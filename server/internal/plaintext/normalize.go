// Package plaintext converts pasted text and a model's Markdown to normalized plain text.
package plaintext

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	byteOrderMark  = '\uFEFF'
	zeroWidthSpace = '\u200B'
)

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u0085", "\n", "\u2028", "\n", "\u2029", "\n")

// Normalize returns text trimmed and in NFC, with LF line ends, ordinary spaces and no
// control characters. Text with no visible character becomes empty.
func Normalize(text string) string {
	text = strings.Map(normalizeRune, lineEndReplacer.Replace(text))
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	return norm.NFC.String(strings.TrimSpace(text))
}

// normalizeRune keeps zero-width joiners, which emoji and some scripts need.
func normalizeRune(r rune) rune {
	switch {
	case r == '\n':
		return r
	case unicode.IsSpace(r):
		return ' '
	case r == byteOrderMark, r == zeroWidthSpace, unicode.In(r, unicode.Cc, unicode.Bidi_Control):
		return -1
	default:
		return r
	}
}

func isVisible(r rune) bool {
	return !unicode.In(r, unicode.White_Space, unicode.Cf, unicode.Variation_Selector)
}
