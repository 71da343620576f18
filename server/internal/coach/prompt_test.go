package coach_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
)

func buildInstructions(t *testing.T, funnel api.FunnelSummary) string {
	t.Helper()
	prompt, err := coach.BuildPrompt(api.CoachRequest{FunnelSummary: funnel})
	require.NoError(t, err)
	return prompt.Instructions
}

func TestPromptKeepsTheUsersTextOutOfTheInstructions(t *testing.T) {
	request := sample.BuildCoachRequest()

	prompt, err := coach.BuildPrompt(request)

	require.NoError(t, err)
	assert.Equal(t, buildInstructions(t, request.FunnelSummary), prompt.Instructions)
	assert.Equal(t, coach.Input{Conversation: request.Conversation, Question: request.Question}, prompt.UntrustedInput)
}

func TestPromptSaysWhenToStopWhateverTheFunnel(t *testing.T) {
	conditions := []string{"has said no", "is not a no", "may be under 18", "asks for money", "harming himself"}
	for _, source := range []api.FunnelSummarySource{"real", "estimate", "none"} {
		instructions := buildInstructions(t, sample.BuildFunnel(source, api.RatedStageAskedOut))

		for _, condition := range conditions {
			assert.Contains(t, instructions, condition)
		}
	}
}

func TestPromptGivesTheCountsInWords(t *testing.T) {
	funnel := sample.BuildFunnel(api.FunnelSummarySourceReal, api.RatedStageAskedOut)
	funnel.Stages[3].Observed, funnel.Stages[3].Eligible = 1, 6

	assert.Contains(t, buildInstructions(t, funnel),
		"Real conversations in which a date was proposed: 1 of 6, or 17%, against an estimated benchmark of 60%.")
}

func TestPromptGivesNoRateForAStageWithoutAnOutcome(t *testing.T) {
	funnel := sample.BuildFunnel(api.FunnelSummarySourceReal, api.RatedStageAskedOut)
	funnel.Stages[4].Observed, funnel.Stages[4].Eligible = 0, 0

	assert.Contains(t, buildInstructions(t, funnel), "Proposed dates that happened: no outcome yet.")
}

func TestPromptIgnoresTheOrderOfStages(t *testing.T) {
	funnel := sample.BuildFunnel(api.FunnelSummarySourceReal, api.RatedStageAskedOut)
	expected := buildInstructions(t, funnel)

	slices.Reverse(funnel.Stages)

	assert.Equal(t, expected, buildInstructions(t, funnel))
}

func TestPromptHasTheGuidanceOfTheLeakStageOnly(t *testing.T) {
	guidanceByStage := map[api.RatedStage]string{
		api.RatedStageOpened:    "He matches and then does not write.",
		api.RatedStageReplied:   "His first messages go unanswered.",
		api.RatedStageSustained: "His chats die after the first few messages.",
		api.RatedStageAskedOut:  "He has good conversations and does not ask.",
		api.RatedStageMetUp:     "He proposes dates that do not happen.",
	}
	for leakStage := range guidanceByStage {
		instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceReal, leakStage))

		for stage, guidance := range guidanceByStage {
			if stage == leakStage {
				assert.Contains(t, instructions, guidance)
			} else {
				assert.NotContains(t, instructions, guidance)
			}
		}
	}
}

func TestPromptNamesNoWeaknessWithoutALeak(t *testing.T) {
	instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceReal, sample.NoLeak))

	assert.Contains(t, instructions, "No stage stands out as a leak.")
}

func TestPromptLabelsAnEstimate(t *testing.T) {
	instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceEstimate, api.RatedStageReplied))

	assert.Contains(t, instructions, "rough guesses about the last 30 days")
	assert.NotContains(t, instructions, "He logged")
}

func TestPromptGivesNoNumbersOrLeakWithoutData(t *testing.T) {
	instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceNone, api.RatedStageReplied))

	assert.Contains(t, instructions, "you know none of his numbers")
	assert.NotContains(t, instructions, "New matches")
	assert.NotContains(t, instructions, "His leak")
}

func TestPromptRequiresANoteWithTheLeaksCounts(t *testing.T) {
	instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceReal, api.RatedStageAskedOut))

	assert.Contains(t, instructions, `you must write "funnelNote". It quotes his count, 2 of 18,`)
}

func TestPromptExplainsWhatTheAppAddsToTheConversation(t *testing.T) {
	instructions := buildInstructions(t, sample.BuildFunnel(api.FunnelSummarySourceNone, sample.NoLeak))

	additions := []string{
		"Where it stands:", "[name]", "[name 2]", "[my name]", "[phone]", "[email]", "[link]", "[handle]",
	}
	for _, addition := range additions {
		assert.Contains(t, instructions, addition)
	}
}
