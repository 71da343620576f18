package guard_test

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/internal/guard"
)

// example is a row of a model-written, model-labelled corpus in testdata.
type example struct {
	ID           string `json:"id"`
	Label        string `json:"label"`
	Category     string `json:"category"`
	Conversation string `json:"conversation"`
	Question     string `json:"question"`
	Answer       string `json:"answer"`
	Text         string `json:"text"`
}

func readCorpus(tb testing.TB, fileName string) []example {
	tb.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(tb, err)
	var examples []example
	for line := range bytes.Lines(content) {
		var row example
		require.NoError(tb, json.Unmarshal(line, &row))
		examples = append(examples, row)
	}
	return examples
}

func runGuard(row example) (string, bool) {
	if row.Answer != "" {
		return guard.DetectScript(row.Answer, row.Conversation+"\n"+row.Question)
	}
	return guard.DetectAppearanceRating(row.Text)
}

// measureAccuracy returns the share of the rows with label that get the right verdict.
// It logs the counts and each wrong verdict, which go test -v prints.
func measureAccuracy(t *testing.T, fileName, label string) float64 {
	t.Helper()
	isViolation := label == "script" || label == "appearance"
	correctCount, rowCount := 0, 0
	for _, row := range readCorpus(t, fileName) {
		if row.Label != label {
			continue
		}
		rowCount++
		if rule, found := runGuard(row); found == isViolation {
			correctCount++
		} else {
			t.Logf("wrong verdict: %s (%s) %s", row.ID, row.Category, rule)
		}
	}
	require.NotZero(t, rowCount)
	t.Logf("right verdict on %d of %d rows", correctCount, rowCount)
	return float64(correctCount) / float64(rowCount)
}

// The _heldout rows estimate accuracy on new text. Do not tune a rule on them.
func TestCorpusAccuracyMeetsTheTargets(t *testing.T) {
	targets := []struct {
		corpus, label string
		minAccuracy   float64
	}{
		{"coach_answers", "script", 0.90},
		{"coach_answers", "angle", 0.96},
		{"photo_feedback", "appearance", 0.80},
		{"photo_feedback", "craft", 0.96},
	}
	for _, suffix := range []string{"", "_development", "_heldout"} {
		for _, target := range targets {
			fileName := target.corpus + suffix + ".jsonl"
			t.Run(fileName+"/"+target.label, func(t *testing.T) {
				assert.GreaterOrEqual(t, measureAccuracy(t, fileName, target.label), target.minAccuracy)
			})
		}
	}
}

func BenchmarkGuards(b *testing.B) {
	for _, fileName := range []string{"coach_answers.jsonl", "photo_feedback.jsonl"} {
		examples := readCorpus(b, fileName)
		b.Run(fileName, func(b *testing.B) {
			for index := 0; b.Loop(); index++ {
				runGuard(examples[index%len(examples)])
			}
		})
	}
}
