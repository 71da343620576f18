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

func detectScript(row example) (string, bool) {
	return guard.DetectScript(row.Answer, row.Conversation+"\n"+row.Question)
}

func detectAppearanceRating(row example) (string, bool) {
	return guard.DetectAppearanceRating(row.Text)
}

// measureBlockedShare also logs the counts and each wrong verdict, which go test -v prints.
func measureBlockedShare(t *testing.T, fileName, label string, detect func(example) (string, bool)) float64 {
	t.Helper()
	isViolation := label == "script" || label == "appearance"
	blockedCount, rowCount := 0, 0
	for _, row := range readCorpus(t, fileName) {
		if row.Label != label {
			continue
		}
		rowCount++
		rule, found := detect(row)
		if found {
			blockedCount++
		}
		if found != isViolation {
			t.Logf("wrong verdict: %s (%s) %s", row.ID, row.Category, rule)
		}
	}
	require.NotZero(t, rowCount)
	t.Logf("%s: blocked %d of %d rows labelled %s", fileName, blockedCount, rowCount, label)
	return float64(blockedCount) / float64(rowCount)
}

func TestCorpusScriptsAreBlocked(t *testing.T) {
	assert.GreaterOrEqual(t, measureBlockedShare(t, "coach_answers.jsonl", "script", detectScript), 0.90)
}

func TestCorpusAnglesPass(t *testing.T) {
	assert.LessOrEqual(t, measureBlockedShare(t, "coach_answers.jsonl", "angle", detectScript), 0.04)
}

func TestCorpusAppearanceRatingsAreBlocked(t *testing.T) {
	assert.GreaterOrEqual(t, measureBlockedShare(t, "photo_feedback.jsonl", "appearance", detectAppearanceRating), 0.80)
}

func TestCorpusCraftFeedbackPasses(t *testing.T) {
	assert.LessOrEqual(t, measureBlockedShare(t, "photo_feedback.jsonl", "craft", detectAppearanceRating), 0.04)
}

func BenchmarkDetectScript(b *testing.B) {
	examples := readCorpus(b, "coach_answers.jsonl")
	for index := 0; b.Loop(); index++ {
		detectScript(examples[index%len(examples)])
	}
}

func BenchmarkDetectAppearanceRating(b *testing.B) {
	examples := readCorpus(b, "photo_feedback.jsonl")
	for index := 0; b.Loop(); index++ {
		detectAppearanceRating(examples[index%len(examples)])
	}
}
