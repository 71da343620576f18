package plaintext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/internal/plaintext"
)

type conversionTest struct{ name, input, expected string }

func runConversionTests(t *testing.T, convert func(string) string, tests []conversionTest) {
	t.Helper()
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, convert(test.input))
		})
	}
}

func TestNormalize(t *testing.T) {
	runConversionTests(t, plaintext.Normalize, []conversionTest{
		{"converts every line end to LF", "a\r\nb\rc\u2028d", "a\nb\nc\nd"},
		{"trims both ends", " \n hello\t\n", "hello"},
		{"converts a no-break space", "7\u00A0pm", "7 pm"},
		{"composes an accent", "cafe\u0301", "café"},
		{"removes invisible characters", "\uFEFFhe\u200Bl\x00lo\u200E", "hello"},
		{"keeps a joined emoji", "👩\u200D🍳", "👩\u200D🍳"},
		{"empties text with no visible character", "\u200D \u2060\uFE0F\u3000", ""},
	})
}

func TestStripMarkdown(t *testing.T) {
	runConversionTests(t, plaintext.StripMarkdown, []conversionTest{
		{"keeps plain paragraphs", "Ask her.\n\nShe's keen & 2 * 3 < 7.", "Ask her.\n\nShe's keen & 2 * 3 < 7."},
		{"leaves one blank line between paragraphs", "One.\r\n\r\n\r\n\r\nTwo.", "One.\n\nTwo."},
		{"keeps a line break", "One.\nTwo.", "One.\nTwo."},
		{"removes emphasis and code marks", "**Ask** _her_ `today`.", "Ask her today."},
		{"removes heading marks and rules", "## Ask her\n\n---\n\nToday.", "Ask her\n\nToday."},
		{"removes a block quote mark", "> any plans?", "any plans?"},
		{"removes a code fence", "```text\nany plans?\n```", "any plans?"},
		{"keeps a link's text", "Try [the market](http://localhost/).", "Try the market."},
		{"keeps a list's numbers", "1. **Wait.**\n2. Ask.", "1. Wait.\n2. Ask."},
		{"converts list marks to bullets", "* Wait.\n* Ask.", "• Wait.\n• Ask."},
		{"resolves escapes", `5\* &amp; more`, "5* & more"},
		{"keeps the nickname placeholder", "[name]: hello", "[name]: hello"},
		{"keeps angle brackets", "Meet at <place> <3", "Meet at <place> <3"},
	})
}
