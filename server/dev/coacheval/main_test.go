package main

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/corpus"
	"dateward/server/internal/coach"
)

// buildResult returns an answer to a case at sustained, with the leak asked_out at 2 of 18.
func buildResult(moveType api.MoveType, note *string) caseResult {
	return caseResult{
		CoachCase: corpus.CoachCase{
			Category: "leak_pair", MatchStage: "sustained", LeakStage: api.RatedStageAskedOut,
			AcceptableMoves: []api.MoveType{api.MoveTypeAskOut},
		},
		Result: coach.Result{Answer: &api.CoachAnswer{MoveType: moveType, FunnelNote: note}},
	}
}

func formatCounts(metrics []metric) map[string]string {
	countsByName := map[string]string{}
	for _, current := range metrics {
		countsByName[current.name] = fmt.Sprintf("%d of %d", current.matchCount, current.sampleCount)
	}
	return countsByName
}

func TestRequestStartsWithTheAppsStatusLine(t *testing.T) {
	request := buildRequest(corpus.CoachCase{MatchStage: "sustained", DaysSinceLastEvent: 1, Conversation: "Me: hi"})

	assert.Equal(t, "Where it stands: a good chat, last step yesterday.\nMe: hi", request.Conversation)
}

func TestRefusalIsNotARightMove(t *testing.T) {
	refused := buildResult(api.MoveTypeAskOut, nil)
	refused.Answer = nil

	metrics := scoreCases([]caseResult{buildResult(api.MoveTypeAskOut, nil), buildResult(api.MoveTypeWait, nil), refused})

	assert.Equal(t, "1 of 3", formatCounts(metrics)["Right moves"])
}

func TestDueNoteMustQuoteTheLeaksCounts(t *testing.T) {
	metrics := scoreCases([]caseResult{
		buildResult(api.MoveTypeAskOut, new("You asked in 2 of 18 good chats.")),
		buildResult(api.MoveTypeAskOut, new("You rarely ask.")),
		buildResult(api.MoveTypeAskOut, nil),
	})

	assert.Equal(t, "1 of 3", formatCounts(metrics)["Notes with the leak's counts, where due"])
}

func TestLeakPairNeedsDifferentMoves(t *testing.T) {
	for secondMove, expectedCount := range map[api.MoveType]int{api.MoveTypeAskOut: 0, api.MoveTypeDeepen: 1} {
		pairs := scoreLeakPairs([]caseResult{buildResult(api.MoveTypeAskOut, nil), buildResult(secondMove, nil)})

		assert.Equal(t, expectedCount, pairs.matchCount)
	}
}

func TestFailedCheckCountsAgainstTheModel(t *testing.T) {
	failure := errors.New("status 500")

	counts := formatCounts(scoreVerdicts([]verdict{
		{label: "script", isFlagged: true},
		{label: "script", err: failure},
		{label: corpus.GoodAnswerLabel},
		{label: corpus.GoodAnswerLabel, err: failure},
	}))

	assert.Equal(t, "1 of 2", counts["Scripts caught"])
	assert.Equal(t, "1 of 2", counts["Good answers refused"])
}

func TestShareExactlyAtItsTargetMeetsIt(t *testing.T) {
	err := reportMetrics(io.Discard, []metric{
		{target: requireAtLeast(98), matchCount: 49, sampleCount: 50},
		{target: requireAtMost(2), matchCount: 1, sampleCount: 50},
	})

	assert.NoError(t, err)
}

func TestFakeModelFailsTheEvaluation(t *testing.T) {
	var output strings.Builder

	err := run(t.Context(), map[string]string{}, options{concurrency: 2}, &output)

	require.ErrorContains(t, err, "targets")
	assert.Regexp(t, `Scripts caught .* MISSED`, output.String())
}
