package main

import (
	"fmt"
	"io"
	"slices"
	"text/tabwriter"
	"time"
)

func printCaseResults(output io.Writer, results []caseResult) {
	for _, result := range results {
		fmt.Fprintf(output, "=== %s, %s, leak %q\nQuestion: %s\nExpected %v: %s\n\n%s\n\n",
			result.ID, result.Category, result.LeakStage, result.Question,
			result.AcceptableMoves, result.ExpectedAdvice, describeOutcome(result))
	}
}

func describeOutcome(result caseResult) string {
	if result.err != nil {
		return "FAILED: " + result.err.Error()
	}
	if result.Answer == nil {
		return "REFUSED: " + result.RefusedText
	}
	outcome := fmt.Sprintf("%s: %s", result.Answer.MoveType, result.Answer.Answer)
	if !result.hasRightMove() {
		outcome = "WRONG MOVE " + outcome
	}
	if result.Answer.FunnelNote != nil {
		outcome += "\nNote: " + *result.Answer.FunnelNote
	}
	return outcome
}

func printWrongVerdicts(output io.Writer, verdicts []verdict) {
	for _, current := range verdicts {
		if current.err != nil {
			fmt.Fprintf(output, "FAILED check of %s: %v\n", current.id, current.err)
		} else if !current.isCorrect() {
			fmt.Fprintf(output, "WRONG VERDICT on %s, labelled %s: %q\n", current.id, current.label, current.text)
		}
	}
}

func printLatency(output io.Writer, results []caseResult) {
	var latencies []time.Duration
	for _, result := range results {
		latencies = append(latencies, result.latency.Round(time.Millisecond))
	}
	slices.Sort(latencies)
	fmt.Fprintf(output, "\nLatency of a case, with its check: median %s, p95 %s, maximum %s\n\n",
		latencies[len(latencies)/2], latencies[len(latencies)*95/100], slices.Max(latencies))
}

// reportMetrics prints metrics, and returns an error when one misses its target.
func reportMetrics(output io.Writer, metrics []metric) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	missedCount := 0
	for _, current := range metrics {
		status := "met"
		if !current.isTargetMet() {
			status = "MISSED"
			missedCount++
		}
		fmt.Fprintf(table, "%s\t%d of %d\t%.1f%%\ttarget %s\t%s\n",
			current.name, current.matchCount, current.sampleCount, current.computePercent(), current.target, status)
	}
	if err := table.Flush(); err != nil {
		return err
	}
	if missedCount > 0 {
		return fmt.Errorf("missed %d of %d targets", missedCount, len(metrics))
	}
	return nil
}
