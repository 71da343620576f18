package coach

import (
	"encoding/json"
	"fmt"
	"strings"
	"unicode/utf8"

	"dateward/server/api"
	"dateward/server/internal/plaintext"
)

// The limits of CoachAnswer in openapi.yaml, in code points.
const (
	maxAnswerLength = 2000
	maxNoteLength   = 300
)

// Output is the output of the coach_answer call.
type Output struct {
	MoveType    api.MoveType `json:"moveType"`
	Move        string       `json:"move"`
	Explanation string       `json:"explanation"`
	FunnelNote  *string      `json:"funnelNote"`
}

var errAnswerTooLong = Schema.NewError(fmt.Sprintf("the answer is longer than %d code points", maxAnswerLength))

func parseAnswer(encoded string, funnel api.FunnelSummary) (api.CoachAnswer, error) {
	var output Output
	if err := json.Unmarshal([]byte(encoded), &output); err != nil || !output.MoveType.Valid() {
		return api.CoachAnswer{}, Schema.NewError("the output is not a JSON object with a valid moveType")
	}
	// Parsing Markdown takes quadratic time in the worst case, so the length is also checked before it.
	if utf8.RuneCountInString(output.Move+output.Explanation) > maxAnswerLength {
		return api.CoachAnswer{}, errAnswerTooLong
	}
	move := joinLines(cleanText(output.Move))
	if move == "" {
		return api.CoachAnswer{}, Schema.NewError("move is blank")
	}
	answer := api.CoachAnswer{
		Answer:   strings.TrimSpace(move + "\n\n" + cleanText(output.Explanation)),
		MoveType: output.MoveType,
	}
	if utf8.RuneCountInString(answer.Answer) > maxAnswerLength {
		return api.CoachAnswer{}, errAnswerTooLong
	}
	if output.FunnelNote != nil && hasNumbers(funnel) && !IsSafetyMove(output.MoveType) {
		answer.FunnelNote = parseNote(*output.FunnelNote, funnel)
	}
	return answer, nil
}

// parseNote returns nil for a note that is blank, too long, or has a figure that funnel does not give.
func parseNote(markdown string, funnel api.FunnelSummary) *string {
	if utf8.RuneCountInString(markdown) > maxNoteLength {
		return nil
	}
	note := joinLines(cleanText(markdown))
	if note == "" || utf8.RuneCountInString(note) > maxNoteLength || hasUnknownFigure(note, funnel) {
		return nil
	}
	return &note
}

func cleanText(markdown string) string {
	return replacePlaceholders(plaintext.StripMarkdown(markdown))
}

func joinLines(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
