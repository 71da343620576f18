package figures_test

import (
	"fmt"
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"dateward/server/internal/figures"
)

func TestExtract(t *testing.T) {
	expectedFigures := map[string][]figures.Figure{
		"You had 6 chats, 2 dates.":          {"6", "2"},
		"1,200 matches":                      {"1200"},
		"1 of 6":                             {"1 / 6"},
		"1/6":                                {"1 / 6"},
		"1 out of your last 6":               {"1 / 6"},
		"1 date out of 6 chats":              {"1 / 6"},
		"One in six":                         {"1 / 6"},
		"none of the 6":                      {"0 / 6"},
		"3 in the last 28 days":              {"3", "28"},
		"1 of 6 chats in the last 28 days":   {"1 / 6", "28"},
		"17% or 17 per cent":                 {"17 %", "17 %"},
		"16.7% or 16,7\u00A0%":               {"16.7 %", "16.7 %"},
		"SIXTY percent":                      {"60 %"},
		"twenty-eight days":                  {"28"},
		"twenty-one":                         {"21"},
		"you had one good chat":              {"1"},
		"Pick one of her days for one plan.": nil,
		"half of them":                       {"50 %"},
		"a third, two thirds or ¼":           {"1 / 3", "2 / 3", "1 / 4"},
		"twice as many, a dozen":             {"2", "12"},
		"only one date":                      {"1"},
		"you asked only once":                {"1"},
		"１７％":                                {"17 %"},
		"٣ من ٦":                             {"٣", "٦"},
		"dos de tus seis":                    {"2 / 6"},
		"une sur six, soit 17 pour cent":     {"1 / 6", "17 %"},
		"drei von fünf":                      {"3 / 5"},
		"2 dos seus 6":                       {"2 / 6"},
		"Ask this one once; someone often.":  nil,
		"Your first message, a second date.": nil,
	}
	for text, expected := range expectedFigures {
		assert.Equal(t, expected, figures.Extract(text), text)
	}
}

func TestSetContainsAnyRatioThatWasAddedAndItsRoundedRate(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 500 {
		eligible := 1 + random.IntN(5000)
		observed := random.IntN(eligible + 1)
		rate := float64(observed) / float64(eligible)
		known := figures.Set{}
		known.AddRatio(observed, eligible)
		known.AddRate(rate)

		text := fmt.Sprintf("You asked in %d of %d, or %.0f%%.", observed, eligible, math.Round(100*rate))

		assert.True(t, known.ContainsAll(figures.Extract(text)), text)
	}
}

func TestSetDoesNotContainAnInvertedRatio(t *testing.T) {
	known := figures.Set{}
	known.AddRatio(1, 6)

	assert.False(t, known.ContainsAll(figures.Extract("6 of 1")))
}
