package figures

import (
	"regexp"
	"strconv"
	"strings"
)

// cardinalWords has the English number words, then the common ones of Spanish, French, German and
// Portuguese. It omits those that are also pronouns or articles, such as "one", "un" and "dos".
var cardinalWords = map[int]string{
	0:    "zero none cero zéro",
	2:    "two twice double deux zwei dois duas",
	3:    "three triple tres trois drei três",
	4:    "four cuatro quatre vier quatro",
	5:    "five cinco cinq fünf",
	6:    "six seis sechs",
	7:    "seven siete sept sieben sete",
	8:    "eight ocho huit acht oito",
	9:    "nine nueve neuf neun nove",
	10:   "ten diez dix zehn dez",
	11:   "eleven onze elf",
	12:   "twelve dozen doce douze zwölf doze",
	13:   "thirteen trece treize dreizehn treze",
	14:   "fourteen catorce quatorze vierzehn catorze",
	15:   "fifteen quince quinze fünfzehn",
	16:   "sixteen",
	17:   "seventeen",
	18:   "eighteen",
	19:   "nineteen",
	20:   "twenty veinte vingt zwanzig vinte",
	30:   "thirty treinta trente dreißig trinta",
	40:   "forty cuarenta quarante vierzig quarenta",
	50:   "fifty cincuenta cinquante fünfzig cinquenta",
	60:   "sixty sesenta soixante sechzig sessenta",
	70:   "seventy setenta siebzig",
	80:   "eighty ochenta achtzig oitenta",
	90:   "ninety noventa neunzig",
	100:  "hundred cien hundert cem",
	1000: "thousand",
}

var valuesByWord = indexCardinalWords()

func indexCardinalWords() map[string]int {
	values := map[string]int{}
	for value, words := range cardinalWords {
		for word := range strings.FieldsSeq(words) {
			values[word] = value
		}
	}
	return values
}

// phraseRules apply in order, before single words are converted.
var phraseRules = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`\b(?:per ?cent|por ci?ento|pour cent|prozent)\b`), "%"},
	{regexp.MustCompile(`\b(?:half|mitad|moitié|hälfte|metade)( |$)`), "50 %$1"},
	{regexp.MustCompile(`\b(?:a|one) (third|quarter|fifth|tenth)\b`), "1 ${1}s"},
	{regexp.MustCompile(`\bthirds\b`), "/ 3"},
	{regexp.MustCompile(`\bquarters\b`), "/ 4"},
	{regexp.MustCompile(`\bfifths\b`), "/ 5"},
	{regexp.MustCompile(`\btenths\b`), "/ 10"},
	{regexp.MustCompile(`\b(?:only|just) (?:once|one)\b`), "1"},
	{regexp.MustCompile(`\bone (%|(?:good |real )?(?:match|reply|chat|conversation|date)\b)`), "1 $1"},
}

// replaceNumberWords converts the number words in text to digits. text is lower-case tokens,
// separated by single spaces.
func replaceNumberWords(text string) string {
	for _, rule := range phraseRules {
		text = rule.pattern.ReplaceAllString(text, rule.replacement)
	}
	var tokens []string
	previousValue := 0
	for token := range strings.FieldsSeq(text) {
		value, isNumberWord := valuesByWord[token]
		switch {
		case previousValue >= 20 && token == "one":
			tokens[len(tokens)-1] = strconv.Itoa(previousValue + 1)
		case !isNumberWord:
			tokens = append(tokens, token)
		case previousValue >= 20 && value < 10: // "twenty eight"
			tokens[len(tokens)-1] = strconv.Itoa(previousValue + value)
		default:
			tokens = append(tokens, strconv.Itoa(value))
		}
		previousValue = value
	}
	return strings.Join(tokens, " ")
}
