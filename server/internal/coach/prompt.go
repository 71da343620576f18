package coach

import (
	"embed"
	"fmt"
	"math"
	"strings"
	"text/template"

	"dateward/server/api"
	"dateward/server/internal/llm"
)

//go:embed prompts/*.txt
var promptFiles embed.FS

var promptTemplates = template.Must(template.ParseFS(promptFiles, "prompts/*.txt"))

// moveType is the schema's first property, so that truncated output still holds it.
//
//go:embed prompts/coach_answer.schema.json
var schemaDefinition []byte

// Schema is the format of Output.
var Schema = llm.OutputSchema{Name: "coach_answer", Definition: schemaDefinition}

// Input is the user message of the coach_answer call. History comes from the client,
// so its answers are data here, and never assistant messages.
type Input struct {
	Conversation string             `json:"conversation"`
	History      []api.HistoryEntry `json:"history,omitempty"`
	Question     string             `json:"question"`
}

func buildInput(request api.CoachRequest) Input {
	return Input{Conversation: request.Conversation, History: request.History, Question: request.Question}
}

// JoinUserText returns the conversation and every question, since a question can hold a draft message.
func (input Input) JoinUserText() string {
	parts := []string{input.Conversation}
	for _, entry := range input.History {
		parts = append(parts, entry.Question)
	}
	return strings.Join(append(parts, input.Question), "\n\n")
}

// funnelView is the data of the templates in prompts/.
type funnelView struct {
	HasNumbers    bool
	IsEstimate    bool
	WindowDays    int
	MatchedCount  int
	Results       map[string]string // Each stage's counts in words, by stage name.
	Leak          *api.StageSummary // Nil without a leak.
	LeakLossCount int
	EndReasons    api.EndReasonCounts
}

// BuildPrompt puts the funnel in the instructions, and the user's text in the untrusted input.
func BuildPrompt(request api.CoachRequest) (llm.Prompt, error) {
	var instructions strings.Builder
	view := buildFunnelView(request.FunnelSummary)
	if err := promptTemplates.ExecuteTemplate(&instructions, "coach.txt", view); err != nil {
		return llm.Prompt{}, fmt.Errorf("render the coach prompt: %w", err)
	}
	return llm.Prompt{
		Instructions:   instructions.String(),
		UntrustedInput: buildInput(request),
		Schema:         Schema,
	}, nil
}

func buildFunnelView(funnel api.FunnelSummary) funnelView {
	view := funnelView{
		HasNumbers:   hasNumbers(funnel),
		IsEstimate:   funnel.Source == api.FunnelSummarySourceEstimate,
		WindowDays:   funnel.WindowDays,
		MatchedCount: funnel.MatchedCount,
		Results:      map[string]string{},
	}
	for _, stage := range funnel.Stages {
		view.Results[string(stage.Stage)] = describeResult(stage)
	}
	if leak, hasLeak := findLeak(funnel); hasLeak {
		view.Leak, view.LeakLossCount = &leak, countLosses(leak)
	}
	if funnel.EndReasonCounts != nil {
		view.EndReasons = *funnel.EndReasonCounts
	}
	return view
}

func describeResult(stage api.StageSummary) string {
	if stage.Eligible == 0 {
		return "no outcome yet"
	}
	return fmt.Sprintf("%d of %d, or %.0f%%, against an estimated benchmark of %.0f%%",
		stage.Observed, stage.Eligible, math.Round(100*computeRate(stage)), math.Round(100*stage.BenchmarkRate))
}
