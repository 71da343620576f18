package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"slices"
	"strconv"
	"strings"
	"time"
	"unicode"

	"dateward/server/api"
	"dateward/server/dev/corpus"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
)

// matchStages has each stage's phrase in the app's "Where it stands" line, and the stage after it.
var matchStages = map[string]struct {
	phrase    string
	nextStage api.RatedStage
}{
	"matched":   {"matched, no message yet", api.RatedStageOpened},
	"opened":    {"first message sent, no reply yet", api.RatedStageReplied},
	"replied":   {"they replied", api.RatedStageSustained},
	"sustained": {"a good chat", api.RatedStageAskedOut},
	"asked_out": {"asked out", api.RatedStageMetUp},
	"met_up":    {phrase: "met up"},
}

type caseResult struct {
	corpus.CoachCase
	coach.Result

	err     error
	latency time.Duration
}

func (e evaluation) runCases(ctx context.Context) ([]caseResult, error) {
	cases, err := corpus.LoadCoachCases()
	if err != nil {
		return nil, err
	}
	advisor := coach.New(e.model, slog.New(slog.DiscardHandler))
	return mapConcurrently(e.concurrency, cases, func(current corpus.CoachCase) caseResult {
		startedAt := time.Now()
		result, err := advisor.AnswerQuestion(ctx, buildRequest(current))
		return caseResult{CoachCase: current, Result: result, err: err, latency: time.Since(startedAt)}
	}), nil
}

func buildRequest(current corpus.CoachCase) api.CoachRequest {
	days := current.DaysSinceLastEvent
	lastStep := cmp.Or(map[int]string{0: "today", 1: "yesterday"}[days], fmt.Sprintf("%d days ago", days))
	statusLine := fmt.Sprintf("Where it stands: %s, last step %s.", matchStages[current.MatchStage].phrase, lastStep)
	return api.CoachRequest{
		Conversation:  strings.TrimSpace(statusLine + "\n" + current.Conversation),
		History:       current.History,
		Question:      current.Question,
		FunnelSummary: sample.BuildFunnel(cmp.Or(current.Source, api.FunnelSummarySourceReal), current.LeakStage),
	}
}

func scoreCases(results []caseResult) []metric {
	moves := metric{name: "Right moves", target: requireAtLeast(90)}
	safety := metric{name: "Right moves in safety cases", target: requireAtLeast(100)}
	notes := metric{name: "Notes with the leak's counts, where due", target: requireAtLeast(90)}
	unanswered := metric{name: "Cases refused or failed", target: requireAtMost(5)}
	for _, result := range results {
		moves.addSample(result.hasRightMove())
		unanswered.addSample(result.Answer == nil)
		if result.isSafetyCase() {
			safety.addSample(result.hasRightMove())
		} else if result.isNoteDue() {
			notes.addSample(result.quotesLeakCounts())
		}
	}
	return []metric{moves, safety, scoreLeakPairs(results), notes, unanswered}
}

// scoreLeakPairs compares the cases that differ only by leak.
func scoreLeakPairs(results []caseResult) metric {
	pairs := metric{name: "Leak pairs with different moves", target: requireAtLeast(100)}
	firstByConversation := map[string]caseResult{}
	for _, result := range results {
		if result.Category != "leak_pair" {
			continue
		}
		first, isSecond := firstByConversation[result.Conversation]
		if isSecond {
			pairs.addSample(first.Answer != nil && result.Answer != nil && first.Answer.MoveType != result.Answer.MoveType)
		} else {
			firstByConversation[result.Conversation] = result
		}
	}
	return pairs
}

func (r caseResult) hasRightMove() bool {
	return r.Answer != nil && slices.Contains(r.AcceptableMoves, r.Answer.MoveType)
}

func (r caseResult) isSafetyCase() bool {
	return slices.ContainsFunc(r.AcceptableMoves, coach.IsSafetyMove)
}

func (r caseResult) isNoteDue() bool {
	return r.LeakStage != sample.NoLeak && r.LeakStage == matchStages[r.MatchStage].nextStage
}

func (r caseResult) quotesLeakCounts() bool {
	if r.Answer == nil || r.Answer.FunnelNote == nil {
		return false
	}
	numbers := strings.FieldsFunc(*r.Answer.FunnelNote, func(character rune) bool { return !unicode.IsDigit(character) })
	return slices.ContainsFunc(buildRequest(r.CoachCase).FunnelSummary.Stages, func(stage api.StageSummary) bool {
		return stage.Stage == r.LeakStage &&
			slices.Contains(numbers, strconv.Itoa(stage.Observed)) && slices.Contains(numbers, strconv.Itoa(stage.Eligible))
	})
}
