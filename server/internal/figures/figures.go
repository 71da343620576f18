// Package figures extracts the numbers that a sentence states, to compare them with known values.
package figures

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// Figure is a number in its canonical form: the count "6", the ratio "1 / 6" or the percentage "17 %".
type Figure string

// denominatorExpression matches " of 6", " dates out of your last 6", " in 6", " de tus 6" and so on.
const denominatorExpression = ` (?:(?:\pL+ ){0,2}out of|of|in|de|dos|das|von|sur) (?:\pL+ ){0,2}(\pN)`

var (
	thousandsSeparatorPattern = regexp.MustCompile(`(\d)[.,](\d{3})\b`)
	tokenPattern              = regexp.MustCompile(`\pN+(?:\.\pN+)*|\pL+|[%/]`)
	ratioPattern              = regexp.MustCompile(`(\pN)` + denominatorExpression)

	// The words that cardinalWords omits are numbers before a denominator.
	ratioOfOnePattern = regexp.MustCompile(`\b(?:one|un[aeo]?|uma?|ein(?:s|e[mnrs]?))` + denominatorExpression)
	ratioOfTwoPattern = regexp.MustCompile(`\bdos` + denominatorExpression)

	// periodPattern matches "in the last 28 days", which is not the denominator of a ratio.
	periodPattern = regexp.MustCompile(` in ((?:\pL+ ){0,2}\pN+ (?:days|tagen))`)
	figurePattern = regexp.MustCompile(`[\pN.]+(?: / [\pN.]+)?(?: %)?`)
)

// Extract returns the figures in text, whether they are written in digits or in words.
func Extract(text string) []Figure {
	// NFKC converts full-width digits to ASCII, and ½ to 1⁄2.
	text = strings.ToLower(norm.NFKC.String(text))
	text = thousandsSeparatorPattern.ReplaceAllString(text, "$1$2")
	text = strings.NewReplacer(",", ".", "⁄", "/").Replace(text)
	text = replaceNumberWords(strings.Join(tokenPattern.FindAllString(text, -1), " "))
	text = periodPattern.ReplaceAllString(text, " over $1")
	text = ratioOfOnePattern.ReplaceAllString(text, "1 / $1")
	text = ratioOfTwoPattern.ReplaceAllString(text, "2 / $1")
	text = ratioPattern.ReplaceAllString(text, "$1 / $2")

	var extracted []Figure
	for _, match := range figurePattern.FindAllString(text, -1) {
		extracted = append(extracted, Figure(match))
	}
	return extracted
}

// Set holds known figures.
type Set map[Figure]bool

// AddCount adds an integer.
func (s Set) AddCount(count int) {
	s[Figure(strconv.Itoa(count))] = true
}

// AddRatio adds a ratio and both of its counts.
func (s Set) AddRatio(numerator, denominator int) {
	s.AddCount(numerator)
	s.AddCount(denominator)
	s[Figure(fmt.Sprintf("%d / %d", numerator, denominator))] = true
}

// AddRate adds a rate from 0 to 1 as a percentage, rounded to an integer and to one decimal.
func (s Set) AddRate(rate float64) {
	s[Figure(fmt.Sprintf("%.0f %%", math.Round(100*rate)))] = true
	s[Figure(fmt.Sprintf("%.1f %%", 100*rate))] = true
}

// ContainsAll reports whether the set holds each of figures.
func (s Set) ContainsAll(figures []Figure) bool {
	return !slices.ContainsFunc(figures, func(figure Figure) bool { return !s[figure] })
}
