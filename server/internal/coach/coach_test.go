package coach_test

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dateward/server/api"
	"dateward/server/dev/fakemodel"
	"dateward/server/dev/sample"
	"dateward/server/internal/coach"
	"dateward/server/internal/llm"
)

func askCoach(t *testing.T, model llm.Completer) (api.CoachResponse, error) {
	t.Helper()
	return coach.New(model, slog.New(slog.DiscardHandler)).AnswerQuestion(t.Context(), sample.BuildCoachRequest())
}

func TestAnswerHasNoMarkdown(t *testing.T) {
	response, err := askCoach(t, &fakemodel.Stub{Output: "### **Ask her out.**\nShe is *keen*."})

	require.NoError(t, err)
	assert.Equal(t, api.CoachResponse{Answer: new("Ask her out.\n\nShe is keen.")}, response)
}

const scriptOutput = `Send "Are you free on Sunday?"`

func TestScriptIsRefused(t *testing.T) {
	response, err := askCoach(t, &fakemodel.Stub{Output: scriptOutput})

	require.NoError(t, err)
	assert.Equal(t, api.CoachResponse{Refused: new(true)}, response)
}

func TestScriptIsNotRetried(t *testing.T) {
	model := &fakemodel.Stub{Output: scriptOutput}

	_, err := askCoach(t, model)

	require.NoError(t, err)
	assert.Len(t, model.Prompts, 1)
}

func TestQuotingTheConversationOrTheQuestionIsNotRefused(t *testing.T) {
	output := `"Is it too soon to ask her out?" No. She wrote "what about you, any weekend plans?"`

	response, err := askCoach(t, &fakemodel.Stub{Output: output})

	require.NoError(t, err)
	assert.Equal(t, api.CoachResponse{Answer: &output}, response)
}

func TestOutputThatIsOnlyMarkupFails(t *testing.T) {
	_, err := askCoach(t, &fakemodel.Stub{Output: "---"})

	assert.ErrorIs(t, err, llm.ErrFailed)
}
