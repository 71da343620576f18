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

// funnelView is the data of the templates in prompts/.
type funnelView struct {
	Source       api.FunnelSummarySource
	WindowDays   int
	MatchedCount int
	LeakStage    api.RatedStage    // Empty without a leak.
	Results      map[string]string // Each stage's counts in words, by stage name.
}

// BuildPrompt puts the funnel in the instructions and the user's text in the material.
func BuildPrompt(request api.CoachRequest) (llm.Prompt, error) {
	var instructions strings.Builder
	view := buildFunnelView(request.FunnelSummary)
	if err := promptTemplates.ExecuteTemplate(&instructions, "coach.txt", view); err != nil {
		return llm.Prompt{}, fmt.Errorf("render the coach prompt: %w", err)
	}
	return llm.Prompt{
		Instructions: instructions.String(),
		Material:     map[string]string{"conversation": request.Conversation, "question": request.Question},
	}, nil
}

func buildFunnelView(funnel api.FunnelSummary) funnelView {
	view := funnelView{
		Source:       funnel.Source,
		WindowDays:   funnel.WindowDays,
		MatchedCount: funnel.MatchedCount,
		Results:      map[string]string{},
	}
	if funnel.LeakStage != nil {
		view.LeakStage = *funnel.LeakStage
	}
	for _, summary := range funnel.Stages {
		view.Results[string(summary.Stage)] = describeResult(summary)
	}
	return view
}

func describeResult(summary api.StageSummary) string {
	if summary.Eligible == 0 {
		return "no outcome yet"
	}
	rate := float64(summary.Observed) / float64(summary.Eligible)
	return fmt.Sprintf("%d of %d, or %.0f%%, against an estimated benchmark of %.0f%%",
		summary.Observed, summary.Eligible, math.Round(100*rate), math.Round(100*summary.BenchmarkRate))
}
