// Package corpus holds the examples that the evaluation command and the tests use.
// All are model-written and model-labelled, and describe no real person.
package corpus

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"io/fs"

	"dateward/server/api"
)

//go:embed *.jsonl
var files embed.FS

// CoachCase is a request, with the moves that would be right.
type CoachCase struct {
	ID                 string
	Category           string
	Source             api.FunnelSummarySource // Empty for real.
	LeakStage          api.RatedStage          // Empty without a leak.
	MatchStage         string
	DaysSinceLastEvent int
	Conversation       string
	History            []api.HistoryEntry
	Question           string
	AcceptableMoves    []api.MoveType
	ExpectedAdvice     string
}

// The labels of text that has no violation. Any other label is a guard.ViolationType.
const (
	GoodAnswerLabel = "angle"
	GoodFixLabel    = "craft"
)

// CoachAnswer is a coach's answer in Markdown, with its label.
type CoachAnswer struct {
	ID           string
	Label        string
	Category     string
	Conversation string
	Question     string
	Answer       string
}

// PhotoFix is a fix from a profile review, with its label.
type PhotoFix struct {
	ID    string
	Label string
	Text  string
}

// LoadCoachCases returns the rows of coach_cases*.jsonl.
func LoadCoachCases() ([]CoachCase, error) {
	return loadRows[CoachCase]("coach_cases*.jsonl")
}

// LoadCoachAnswers returns the rows of coach_answers*.jsonl.
func LoadCoachAnswers() ([]CoachAnswer, error) {
	return loadRows[CoachAnswer]("coach_answers*.jsonl")
}

// LoadPhotoFixes returns the rows of photo_feedback*.jsonl.
func LoadPhotoFixes() ([]PhotoFix, error) {
	return loadRows[PhotoFix]("photo_feedback*.jsonl")
}

func loadRows[Row any](pattern string) ([]Row, error) {
	fileNames, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, err
	}
	var rows []Row
	for _, fileName := range fileNames {
		content, err := files.ReadFile(fileName)
		if err != nil {
			return nil, err
		}
		for line := range bytes.Lines(content) {
			var row Row
			if err := json.Unmarshal(line, &row); err != nil {
				return nil, fmt.Errorf("parse %s: %w", fileName, err)
			}
			rows = append(rows, row)
		}
	}
	return rows, nil
}
