package coach

import (
	"slices"

	"dateward/server/api"
	"dateward/server/internal/figures"
)

func hasNumbers(funnel api.FunnelSummary) bool {
	hasOutcome := slices.ContainsFunc(funnel.Stages, func(stage api.StageSummary) bool { return stage.Eligible > 0 })
	return funnel.Source != api.FunnelSummarySourceNone && (funnel.MatchedCount > 0 || hasOutcome)
}

func findLeak(funnel api.FunnelSummary) (leak api.StageSummary, hasLeak bool) {
	for _, stage := range funnel.Stages {
		if funnel.LeakStage != nil && stage.Stage == *funnel.LeakStage {
			return stage, true
		}
	}
	return api.StageSummary{}, false
}

func countLosses(stage api.StageSummary) int {
	return stage.Eligible - stage.Observed
}

// computeRate requires that stage.Eligible is not 0.
func computeRate(stage api.StageSummary) float64 {
	return float64(stage.Observed) / float64(stage.Eligible)
}

func listEndReasonCounts(funnel api.FunnelSummary) []int {
	counts := funnel.EndReasonCounts
	if counts == nil {
		return nil
	}
	return []int{counts.NoResponse, counts.Declined, counts.Cancelled, counts.Unspecified}
}

// hasUnknownFigure reports whether note has a count, ratio or percentage that funnel does not give.
func hasUnknownFigure(note string, funnel api.FunnelSummary) bool {
	known := figures.Set{}
	known.AddCount(funnel.WindowDays)
	known.AddCount(funnel.MatchedCount)
	for _, stage := range funnel.Stages {
		known.AddRate(stage.BenchmarkRate)
		if stage.Eligible > 0 {
			known.AddRatio(stage.Observed, stage.Eligible)
			known.AddRate(computeRate(stage))
		}
	}
	if leak, hasLeak := findLeak(funnel); hasLeak {
		known.AddRatio(countLosses(leak), leak.Eligible)
		for _, count := range listEndReasonCounts(funnel) {
			if count > 0 {
				known.AddRatio(count, countLosses(leak))
				known.AddRatio(count, leak.Eligible)
			}
		}
	}
	return !known.ContainsAll(figures.Extract(note))
}
